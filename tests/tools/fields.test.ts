import * as fc from 'fast-check';

import { readNumber, readQuantity } from '@/lib/calculator/read-number';
import { changeSign } from '@/lib/tools/change-sign';
import { principalRule, rateRule, termRule } from '@/lib/tools/loan';
import { baseRule } from '@/lib/tools/percentage';
import { readDuration } from '@/lib/tools/read-duration';
import { readField } from '@/lib/tools/read-field';

const OPTIONS = { groupMark: ',' };
const NO_FRACTION = expect.stringMatching(/^This cannot be worked out exactly/);

function read(text, options = {}) {
  const reading = readNumber(text, { ...OPTIONS, ...options });
  return reading.ok ? reading.value.toString() : reading.message;
}

test.each([
  ['1,200', '1200'],
  ['12,5', '12.5'],
  [' − 40 ', '-40'],
  ['€1.299,99', '1299.99'],
  ['1/2', '0.5'],
  ['1 1/2', '1.5'],
  ['½', '0.5'],
  ['⅓', '1/3'],
  ['12*10', '120'],
  ['3 x $19.99 + 10%', '65.967'],
  ['√2×√8', '4'],
  ['sin 30', '0.5'],
  ['√2', NO_FRACTION],
  ['2pi', NO_FRACTION],
  ['', 'Enter a number'],
  ['1/0', 'Division by zero'],
  ['9'.repeat(30), '9'.repeat(30)],
  ['10^30', 'Too large: over 30 digits'],
  ['1E999999', 'Too large'],
  ['1E−31', 'Over 30 decimal places'],
])('a field reads %j as %s', (text, expected) => expect(read(text)).toEqual(expected));

test('a field follows the angle setting', () => expect(read('cos(π)', { angle: 'rad' })).toBe('-1'));

test.each([
  ['12.5 %', '12.5'],
  ['33 1/3%', '100/3'],
  ['10%*2', expect.stringContaining('in percent already')],
  ['10%+5%', expect.stringContaining('in percent already')],
])('a field in percent reads %j as %s', (text, expected) => expect(read(text, { percent: true })).toEqual(expected));

test.each([
  ['5 km', 'km', '5'],
  ['350°f ', '°F', '350'],
  ['2½ m²', 'm²', '2.5'],
  ['$5 + 2 usd', 'USD', '7'],
  ['R$ 5', 'BRL', '5'],
  ['2 x cos 0', 'km', '2'],
  ['5 km', 'm', '“km” is not a word that the calculator knows.'],
  // The calculator would pass over each of these as money: ft is the forint.
  ['5 ft', 'km', 'This field is in km, not “ft”.'],
  ['$100', 'EUR', 'This field is in EUR, not “$”.'],
  ['$100 CAD', 'USD', 'This field is in USD, not “CAD”.'],
])('%j in a field of %s reads as %s', (text, unit, expected) => expect(read(text, { unit })).toBe(expected));

test('a value that is no fraction is never called exact', () => {
  expect(['√2', '1+1E-40×π', '√4'].map((text) => readQuantity(text, OPTIONS).isExact)).toEqual([false, false, true]);
});

test('a value that is no fraction is rounded once, to the digits that its field shows', () => {
  expect(readQuantity('1.00000000005−1E-40×π', OPTIONS).value.toString()).toBe('1');
});

describe.each([
  [
    'a sum',
    readQuantity,
    undefined,
    [
      '−12.5',
      '.5',
      '12 15/16',
      '1,234,567.89',
      '1 234,5',
      '12,34,567',
      '$5',
      '3*(4+5)',
      'sqrt(2)*pi',
      '5% of 80',
      '|−3|',
      '100/0.025',
    ],
    ['abc', 'ten', '1.2.3', '2+×3', '5)', '1/0+2'],
  ],
  [
    'a duration',
    readDuration,
    undefined,
    ['8:30:15', '-:45', '1 hour, 30 minutes', '2 hrs. and 5 secs', '1 1/2 h', '.5'],
    ['soon', '1:75', '9-5', '5*7:30', '1:30 pm'],
  ],
  ['a principal', readNumber, principalRule(2), ['0.5', '0,05', '250,000'], ['−5', '0.001']],
  ['a rate', readNumber, rateRule, ['0.9', '6 1/8'], ['101']],
  ['a term in years', readNumber, termRule('years'), ['0.5', '1.25', '2.75', '1 1/12'], ['51', '1.3']],
  ['a base', readQuantity, baseRule, ['0.002', '−0.5'], ['0×1']],
])('%s', (_, reader, rule, good, bad) => {
  const reading = (text) => readField(text, (typed) => reader(typed, OPTIONS), rule);
  const isError = (text) => !!reading(text).error;
  test.each(good)('%j is no error at any key', (text) => {
    expect([...text].map((_, last) => text.slice(0, last + 1)).filter(isError)).toEqual([]);
    expect(reading(text).read).toBeDefined();
  });
  test.each(bad)('%j is an error at once', (text) => expect(isError(text)).toBe(true));
});

test.each([
  ['', '−'],
  ['−', ''],
  ['40', '−40'],
  ['-1 1/2', '1 1/2'],
  ['5+3', '−(5+3)'],
  ['−(5+3)', '5+3'],
])('± makes %j into %j', (text, expected) => expect(changeSign(text)).toBe(expected));

test('± negates whatever sum the field holds', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'2233557+-−*/()^%½'), minLength: 1, maxLength: 7 });
  fc.assert(
    fc.property(texts, (text) => {
      const reading = readNumber(text, OPTIONS);
      fc.pre(reading.ok);
      expect(read(changeSign(text))).toBe(reading.value.negate().toString());
    }),
  );
});
