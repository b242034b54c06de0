import * as fc from 'fast-check';

import { Decimal } from '@/lib/decimal';
import { applyDiscounts, discountRule, priceRule } from '@/lib/tools/discount';

const d = Decimal.from;

test.each([
  ['80', ['25', '10'], 2, '54', '26', '32.5'],
  ['0.05', ['50'], 2, '0.03', '0.02', '50'],
  ['0.05', ['50', '50'], 2, '0.01', '0.04', '75'],
  ['19.99', ['100', '10'], 2, '0', '19.99', '100'],
  ['19.99', ['0'], 2, '19.99', '0', '0'],
  ['999', ['50'], 0, '500', '499', '50'],
])('%s less %j', (price, discounts, places, ...expected) => {
  const { finalPrice, saving, overall } = applyDiscounts(d(price), discounts.map(d), places);
  expect([finalPrice, saving, overall].map(String)).toEqual(expected);
});

test('the price paid is the nearest cent, and with the saving makes the original price', () => {
  const hundredths = fc.bigInt(0n, 10_000n);
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 20n), hundredths, hundredths, (cents, first, second) => {
      const { finalPrice, saving } = applyDiscounts(d(`${cents}E-2`), [d(`${first}E-2`), d(`${second}E-2`)], 2);
      const shownCents = (money) => BigInt(money.toFixed(2).replace('.', ''));
      expect(shownCents(finalPrice)).toBe((cents * (10_000n - first) * (10_000n - second) + 50_000_000n) / 10n ** 8n);
      expect(shownCents(finalPrice) + shownCents(saving)).toBe(cents);
    }),
  );
});

test('bad values are refused', () => {
  expect(['-1', '100.5', '100'].map(d).map(discountRule)).toEqual([
    'Must be between 0 and 100',
    'Must be between 0 and 100',
    undefined,
  ]);
  expect(['-1', '1.999', '0'].map(d).map(priceRule(2))).toEqual([
    'Cannot be negative',
    'At most 2 decimal places',
    undefined,
  ]);
});
