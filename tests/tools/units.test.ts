import * as fc from 'fast-check';

import { UNIT_CATEGORIES } from '@/constants/units';
import { Decimal } from '@/lib/decimal';
import { calculateShort, convertUnit, readingRule } from '@/lib/tools/units';

import { sum, valueOf } from './support';

const d = Decimal.from;
const UNITS = UNIT_CATEGORIES.flatMap(({ units }) => units);
const unit = (symbol) => UNITS.find((each) => each.symbol === symbol);

// Each unit appears in at least one line.
const FACTS = `
  1 in = 0.0254 m; 1 mi = 5280 ft; 1 mi = 1.609344 km; 1 yd = 91.44 cm; 1 ft = 304.8 mm; 1 nmi = 1852 m
  1 lb = 0.45359237 kg; 1 oz = 28.349523125 g; 1 g = 1000 mg; 1 st = 6.35029318 kg
  1 US ton = 0.90718474 t; 1 imp ton = 1016.0469088 kg
  1 US gal = 231 in³; 1 US gal = 3.785411784 L; 1 imp gal = 4.54609 L; 1 ft³ = 0.028316846592 m³
  1 US fl oz = 29.5735295625 mL; 1 US pt = 473.176473 mL; 1 US qt = 946.352946 mL
  1 imp fl oz = 28.4130625 mL; 1 imp pt = 568.26125 mL; 1 imp qt = 1136.5225 mL
  -40 °C = -40 °F; 100 °C = 212 °F; 98.6 °F = 37 °C; 0 K = -459.67 °F; 0 °C = 273.15 K; 0 °F = -160/9 °C
  1 ac = 4046.8564224 m²; 1 mi² = 640 ac; 1 km² = 100 ha; 1 ha = 10000 m²; 1 yd² = 9 ft²; 1 ft² = 144 in²; 1 in² = 6.4516 cm²
  1 kn = 1.852 km/h; 1 mph = 0.44704 m/s; 60 mph = 88 ft/s; 1 m/s = 3.6 km/h
  1 US cup = 236.5882365 mL; 1 US tbsp = 3 US tsp; 1 US tsp = 4.92892159375 mL
  1 metric cup = 250 mL; 1 metric tbsp = 15 mL; 1 metric tsp = 5 mL`
  .trim()
  .split(/[;\n]\s*/)
  .map((fact) => /^(\S+) (.+) = (\S+) (.+)$/.exec(fact).slice(1));

test.each(FACTS)('%s %s is exactly %s %s', (value, from, expected, to) => {
  expect(valueOf(convertUnit(sum(value), unit(from), unit(to))).toString()).toBe(expected);
});

test('every unit has a fact above', () => {
  expect(UNITS.map(({ symbol }) => symbol).filter((symbol) => !FACTS.flat().includes(symbol))).toEqual([]);
});

test('a measure that differs by country says whose it is', () => {
  const ambiguous = UNITS.filter(({ name }) => /gallon|pint|quart|fluid|cup|spoon|\bton/i.test(name));
  expect(ambiguous.filter(({ name }) => !/^(US|Imperial|Metric) /.test(name))).toEqual([]);
});

test.each([
  ['350', '°F', '°C', 10, '176.667', true],
  ['350', '°F', '°C', 1, '176.7', true],
  ['1', 'mi', 'ft', 10, '5280', false],
  ['1000', 'km', 'ft', 10, '3280840', true],
  ['1000', 'km', 'mm', 10, '1000000000', false],
  ['999999.6', 'm', 'm', 10, '1000000', true],
  ['1', 'mm', 'mi', 10, '6.21371E-7', true],
  ['1E25', 'km', 'mi', 10, '6.21371E24', true],
  ['π×3²', 'm²', 'ft²', 10, '304.342', true],
])('%s %s in %s, at %i decimals, is %s for short', (value, from, to, decimals, text, rounded) => {
  const converted = convertUnit(sum(value), unit(from), unit(to));
  expect(calculateShort(converted, { angle: 'deg', decimals }).value).toEqual({ text, rounded });
});

test('converting there and back loses nothing', () => {
  const pairs = fc
    .constantFrom(...UNIT_CATEGORIES)
    .chain(({ units }) => fc.tuple(fc.constantFrom(...units), fc.constantFrom(...units)));
  fc.assert(
    fc.property(pairs, fc.bigInt(0n, 10n ** 30n), ([from, to], digits) => {
      const text = `${digits}E-12`;
      expect(valueOf(convertUnit(convertUnit(sum(text), from, to), to, from)).equals(d(text))).toBe(true);
    }),
  );
});

test.each([
  ['-273.15', '°C', undefined],
  ['-273.1500001', '°C', 'Below absolute zero'],
  ['-459.67', '°F', undefined],
  ['-459.68', '°F', 'Below absolute zero'],
  ['-0.01', 'K', 'Below absolute zero'],
  ['-1', 'kg', 'Cannot be negative'],
])('%s %s: %s', (value, symbol, message) => expect(readingRule(unit(symbol))(d(value))).toBe(message));
