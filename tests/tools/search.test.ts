import { UNIT_CATEGORIES } from '@/constants/units';
import { currencyChoice } from '@/lib/currency/choice';
import { NAME_OF_CURRENCY } from '@/lib/currency/names';
import { REPLACED_BY_EURO } from '@/lib/currency/replaced';
import { searchOf } from '@/lib/search';
import { unitChoice } from '@/lib/tools/unit-choice';

const rowsOf = (table) =>
  Object.entries(table).flatMap(([value, queries]) => queries.split(', ').map((query) => [query, value]));

const CODES = Object.keys({ ...NAME_OF_CURRENCY, ...REPLACED_BY_EURO }).sort();
const findCurrency = searchOf(CODES.map(currencyChoice));

test.each(
  rowsOf({
    'm²': 'm2, M², m^2, sqm, sq m, sq. meters, square metres, meters squared',
    'ft²': 'sqft, sq ft, ft2, square feet',
    'km/h': 'kph, kmh, KM/H, km/hr, kilometers per hour',
    mph: 'miles an hour',
    'm/s': 'm/s, meters per second',
    kn: 'knots, kts',
    lb: 'lbs, pounds',
    kg: 'kilos, kgs, kilogrammes',
    g: 'g, grams, gms',
    '°C': 'centigrade, C, degrees c, celcius, ºC',
    '°F': 'f, °F',
    m: 'm, meters, metre, mtrs',
    mi: 'miles',
    ft: 'FEET',
    in: 'in, inches',
    L: 'l, liters',
    mL: 'ml, cc, milliliters',
    'm³': 'm3, cu m',
    'US cup': 'cup, cups',
    'US tbsp': 'tbsp, tablespoons',
    'US fl oz': 'fl oz, floz',
    'imp pt': 'UK pints, british pint',
  }),
)('%j finds the unit %s first', (query, symbol) => {
  const { units } = UNIT_CATEGORIES.find((category) => category.units.some((unit) => unit.symbol === symbol));
  expect(searchOf(units.map(unitChoice))(query)[0]?.value).toBe(symbol);
});

test.each(
  rowsOf({
    USD: 'dollars, $, USA, U.S.A., us, united states, american dollars, bucks, Ecuador',
    GBP: 'pounds, sterling, UK, £, england, english pounds',
    EUR: 'euros, €, Spain, germany, Croatia',
    MXN: 'Mexico, México, pesos',
    SEK: 'Sweden, swedish kronor',
    CAD: 'canada, canadian dollars',
    JPY: 'Japan, yen, ¥',
    CHF: 'switzerland, francs',
    TRY: 'turkiye',
    PLN: 'zł, zlotys',
    HKD: 'hongkong',
    NZD: 'newzealand',
    KES: 'kenya',
    HRK: 'kuna',
    BGN: 'lev',
  }),
)('%j finds the currency %s first', (query, code) => expect(findCurrency(query)[0]?.value).toBe(code));

test('every code and symbol finds its own first', () => {
  expect(CODES.filter((code) => findCurrency(code)[0].value !== code)).toEqual([]);
  for (const { units } of UNIT_CATEGORIES) {
    const find = searchOf(units.map(unitChoice));
    expect(units.filter(({ symbol }) => find(symbol)[0].value !== symbol)).toEqual([]);
  }
});

test('a shared name finds all that have it, a blank finds all, and nonsense none', () => {
  expect(findCurrency('dollars').map(({ value }) => value)).toEqual(expect.arrayContaining(['AUD', 'CAD', 'SGD']));
  expect([' ', 'zzz', '('].map((query) => findCurrency(query).length)).toEqual([CODES.length, 0, 0]);
});
