/** Every size is exact, and is written as its definition. */
import { Decimal } from '@/lib/decimal';
import type { Unit } from '@/lib/tools/units';

export interface UnitCategory {
  name: string;
  /** It opens on the first two. */
  units: readonly [Unit, Unit, ...Unit[]];
}

const times = (count: string, size = Decimal.ONE) => Decimal.from(count).multiply(size).reduced();
const unit = (symbol: string, name: string, size: Decimal): Unit => ({ symbol, name, size });
const scale = (symbol: string, name: string, size: string, offset: string): Unit => ({
  ...unit(symbol, name, times(size)),
  offset: Decimal.from(offset),
});

// Metres
const INCH = times('0.0254');
const FOOT = times('12', INCH);
const YARD = times('3', FOOT);
const MILE = times('5280', FOOT);
const NAUTICAL_MILE = times('1852');
// Kilograms
const POUND = times('0.45359237');
// Litres
const CUBIC_METRE = times('1000');
const cube = (side: Decimal) => side.pow(3).multiply(CUBIC_METRE);
const US_GALLON = times('231', cube(INCH));
const IMPERIAL_GALLON = times('4.54609');

const LITRE = unit('L', 'Litre', Decimal.ONE);
const MILLILITRE = unit('mL', 'Millilitre', times('0.001'));
const US_CUP = unit('US cup', 'US cup', times('1/16', US_GALLON));
const KITCHEN = [
  unit('US tsp', 'US teaspoon', times('1/48', US_CUP.size)),
  unit('US tbsp', 'US tablespoon', times('1/16', US_CUP.size)),
  unit('metric cup', 'Metric cup', times('250', MILLILITRE.size)),
  unit('metric tsp', 'Metric teaspoon', times('5', MILLILITRE.size)),
  unit('metric tbsp', 'Metric tablespoon', times('15', MILLILITRE.size)),
];
const US_LIQUID = [
  unit('US fl oz', 'US fluid ounce', times('1/128', US_GALLON)),
  unit('US pt', 'US pint', times('1/8', US_GALLON)),
  unit('US qt', 'US quart', times('1/4', US_GALLON)),
];
const IMPERIAL_LIQUID = [
  unit('imp fl oz', 'Imperial fluid ounce', times('1/160', IMPERIAL_GALLON)),
  unit('imp pt', 'Imperial pint', times('1/8', IMPERIAL_GALLON)),
  unit('imp qt', 'Imperial quart', times('1/4', IMPERIAL_GALLON)),
];

export const UNIT_CATEGORIES: readonly [UnitCategory, ...UnitCategory[]] = [
  {
    name: 'Length',
    units: [
      unit('km', 'Kilometre', times('1000')),
      unit('mi', 'Mile', MILE),
      unit('m', 'Metre', Decimal.ONE),
      unit('cm', 'Centimetre', times('0.01')),
      unit('mm', 'Millimetre', times('0.001')),
      unit('yd', 'Yard', YARD),
      unit('ft', 'Foot', FOOT),
      unit('in', 'Inch', INCH),
      unit('nmi', 'Nautical mile', NAUTICAL_MILE),
    ],
  },
  {
    name: 'Mass',
    units: [
      unit('kg', 'Kilogram', Decimal.ONE),
      unit('lb', 'Pound', POUND),
      unit('g', 'Gram', times('0.001')),
      unit('mg', 'Milligram', times('0.000001')),
      unit('oz', 'Ounce', times('1/16', POUND)),
      unit('st', 'Stone', times('14', POUND)),
      unit('t', 'Metric tonne', times('1000')),
      unit('US ton', 'US (short) ton', times('2000', POUND)),
      unit('imp ton', 'Imperial (long) ton', times('2240', POUND)),
    ],
  },
  {
    name: 'Volume',
    units: [
      LITRE,
      unit('US gal', 'US gallon', US_GALLON),
      ...US_LIQUID,
      unit('imp gal', 'Imperial gallon', IMPERIAL_GALLON),
      ...IMPERIAL_LIQUID,
      MILLILITRE,
      US_CUP,
      ...KITCHEN,
      unit('m³', 'Cubic metre', CUBIC_METRE),
      unit('ft³', 'Cubic foot', cube(FOOT)),
      unit('in³', 'Cubic inch', cube(INCH)),
    ],
  },
  {
    name: 'Area',
    units: [
      unit('m²', 'Square metre', Decimal.ONE),
      unit('ft²', 'Square foot', FOOT.pow(2)),
      unit('cm²', 'Square centimetre', times('0.0001')),
      unit('ha', 'Hectare', times('10000')),
      unit('km²', 'Square kilometre', times('1000000')),
      unit('in²', 'Square inch', INCH.pow(2)),
      unit('yd²', 'Square yard', YARD.pow(2)),
      unit('ac', 'Acre', times('43560', FOOT.pow(2))),
      unit('mi²', 'Square mile', MILE.pow(2)),
    ],
  },
  {
    name: 'Temperature',
    units: [
      scale('°C', 'Celsius', '1', '273.15'),
      scale('°F', 'Fahrenheit', '5/9', '459.67'),
      scale('K', 'Kelvin', '1', '0'),
    ],
  },
  {
    name: 'Speed',
    units: [
      unit('km/h', 'Kilometres per hour', times('1000/3600')),
      unit('mph', 'Miles per hour', times('1/3600', MILE)),
      unit('m/s', 'Metres per second', Decimal.ONE),
      unit('ft/s', 'Feet per second', FOOT),
      unit('kn', 'Knot', times('1/3600', NAUTICAL_MILE)),
    ],
  },
  {
    name: 'Cooking',
    units: [US_CUP, MILLILITRE, LITRE, ...KITCHEN, ...US_LIQUID, ...IMPERIAL_LIQUID],
  },
];
