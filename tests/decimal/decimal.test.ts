import bigInt from 'big-integer';
import * as fc from 'fast-check';

import { Decimal, localize, styleOfLocale } from '@/lib/decimal';
import { bitLength, digitsOf, floorRoot, integer, quotient, remainder } from '@/lib/decimal/integer';

const huge = fc.bigInt({ min: -(2n ** 3000n), max: 2n ** 3000n });
const anyDecimal = fc.tuple(fc.bigInt(), fc.bigInt({ min: 1n })).map(([num, den]) => Decimal.from(`${num}/${den}`));

test('sums and products obey the laws of a field', () => {
  fc.assert(
    fc.property(anyDecimal, anyDecimal, anyDecimal, (a, b, c) => {
      expect(a.add(b).add(c).equals(c.add(b).add(a))).toBe(true);
      expect(a.multiply(b.subtract(c)).equals(a.multiply(b).subtract(a.multiply(c)))).toBe(true);
      if (b.sign !== 0) expect(a.divide(b).multiply(b).equals(a)).toBe(true);
    }),
  );
});

test('its text reads back as the same number', () => {
  fc.assert(fc.property(anyDecimal, (a) => void expect(Decimal.from(a.toString()).equals(a)).toBe(true)));
  expect(['12.50', '-1/8', '2/6', '1E3', '100', '-0.0'].map((text) => Decimal.from(text).toString())).toEqual([
    '12.5',
    '-0.125',
    '1/3',
    '1000',
    '100',
    '0',
  ]);
});

test.each([
  ['2.675', 2, '2.68'],
  ['-2.5', 0, '-3'],
  ['-0.004', 2, '0.00'],
  ['2/3', 3, '0.667'],
])('%s to %i places is %s', (text, places, expected) => expect(Decimal.from(text).toFixed(places)).toBe(expected));

test('a long sum of amounts stays short', () => {
  const total = Decimal.sum(Array.from({ length: 3000 }, (_, i) => Decimal.from(['1', '1.5', '1.25'][i % 3])));
  expect(total.toString()).toBe('3750');
  expect(bitLength(total.den)).toBeLessThan(270);
});

test('a float or stray text is refused', () => {
  expect(() => Decimal.from(0.1)).toThrow();
  expect(() => Decimal.from('1,5')).toThrow('Not a decimal');
});

test('bit lengths are exact, next to powers of two as well', () => {
  const nearPower = fc
    .tuple(fc.nat(3000), fc.bigInt({ min: -1n, max: 1n }))
    .map(([k, step]) => (1n << BigInt(k)) + step);
  fc.assert(
    fc.property(fc.oneof(huge, nearPower), (n) => {
      expect(bitLength(bigInt(n))).toBe(n === 0n ? 0 : n.toString(2).replace('-', '').length);
    }),
  );
});

test('a long number is written and read whole, runs of zeros too', () => {
  fc.assert(
    fc.property(huge, fc.nat(3000), fc.bigInt(), (high, zeros, low) => {
      const n = high * 10n ** BigInt(zeros) + low;
      expect([digitsOf(bigInt(n)), integer(`${n}`).value]).toEqual([`${n}`, n]);
    }),
  );
});

test('integer roots are exact at perfect powers and just below them', () => {
  const root = fc.nat(400).chain((bits) => fc.bigInt({ min: 1n, max: 1n << BigInt(bits) }));
  fc.assert(
    fc.property(root, fc.integer({ min: 2, max: 40 }), (r, degree) => {
      const n = bigInt(r).pow(degree);
      expect([floorRoot(n, degree).toString(), floorRoot(n.prev(), degree).toString()]).toEqual([`${r}`, `${r - 1n}`]);
    }),
  );
});

test.each([
  ['en-US', '−1,234,567.8912'],
  ['de-DE', '−1.234.567,8912'],
  ['en-IN', '−12,34,567.8912'],
  ['ar-EG', '−1٬234٬567٫8912'],
])('%s writes %s', (tag, expected) => expect(localize('-1234567.8912', styleOfLocale(tag))).toBe(expected));

test('a long division agrees with the engine’s own', () => {
  // Runs of ones and zeros are where a guess from the leading bits goes wrong.
  const anyLength = fc
    .tuple(huge, fc.nat(9000), fc.bigInt({ min: -2n, max: 2n }), fc.nat(3000))
    .map(([digits, up, nudge, down]) => ((digits >> BigInt(down)) << BigInt(up)) + nudge);
  fc.assert(
    fc.property(anyLength, anyLength, fc.bigInt({ min: -1n, max: 1n }), (a, b, nudge) => {
      fc.pre(b !== 0n);
      for (const dividend of [a, a * b + nudge]) {
        const results = [quotient, remainder].map((divide) => divide(bigInt(dividend), bigInt(b)).value);
        expect(results).toEqual([dividend / b, dividend % b]);
      }
    }),
  );
});
