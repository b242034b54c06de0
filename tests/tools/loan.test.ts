import { format } from 'date-fns';
import Reference from 'decimal.js';
import * as fc from 'fast-check';

import { Decimal } from '@/lib/decimal';
import { bitLength, MAX_INTEGER_BITS } from '@/lib/decimal/integer';
import {
  dueDate,
  MAX_MONTHS,
  MAX_RATE_PLACES,
  monthsOf,
  planRepayment,
  principalRule,
  rateRule,
  termRule,
} from '@/lib/tools/loan';

const d = Decimal.from;
const plan = (principal, rate, months, places = 2) =>
  planRepayment({ principal: d(principal), annualRate: d(rate), months, places });

test.each([
  ['10000', '6', 12, '860.66', '860.70', '327.96'],
  ['150000', '10', 36, '4840.08', '4839.99', '24242.79'],
  ['10000', '30', 600, '250.00', '10250.00', '150000.00'],
  ['1000', '0', 3, '333.33', '333.34', '0.00'],
  ['100', '100', 1, '108.33', '108.33', '8.33'],
  ['1', '6', 1, '1.01', '1.01', '0.01'],
  ['0.01', '0', 600, '0.00', '0.01', '0.00'],
])('%s at %s percent over %i months', (principal, rate, months, ...expected) => {
  const { payment, lastPayment, totalInterest, count } = plan(principal, rate, months);
  expect([payment, lastPayment, totalInterest].map((money) => money.toFixed(2))).toEqual(expected);
  expect(count).toBe(months);
});

test('the table stops at zero when the rounded payment clears the loan early', () => {
  const { payment, lastPayment, count } = plan('100', '0', 600);
  expect([payment.toFixed(2), lastPayment.toFixed(2), count]).toEqual(['0.17', '0.04', 589]);
  expect(plan('3', '0', 600).count).toBe(300);
});

test('a currency with no minor unit is paid in whole units', () => {
  expect(plan('1000000', '6', 12, 0).payment.toString()).toBe('86066');
});

test('any loan has the payment of the formula and a table that adds up', () => {
  const Big = Reference.clone({ precision: 200, rounding: Reference.ROUND_HALF_UP });
  const loans = fc.tuple(
    fc.bigInt(1n, 10n ** 12n),
    fc.integer({ min: 1, max: 100_000 }),
    fc.integer({ min: 2, max: MAX_MONTHS }),
    fc.constantFrom(0, 2, 3),
  );
  fc.assert(
    fc.property(loans, ([units, thousandths, months, places]) => {
      const [principal, rate] = [`${units}E-${places}`, `${thousandths}E-3`];
      const result = plan(principal, rate, months, places);
      const r = new Big(rate).div(1200);
      const formula = r.mul(principal).div(new Big(1).sub(r.add(1).pow(-months)));
      expect(result.payment.toFixed(places)).toBe(formula.toFixed(places));

      let owed = new Big(principal);
      const rows = result.listInstalments().map((row) => {
        const interest = owed.mul(rate).div(1200).toDecimalPlaces(places);
        owed = owed.add(interest).sub(row.payment.toString());
        return interest.eq(row.interest.toString()) && owed.eq(row.balance.toString()) && row.repaid.sign >= 0;
      });
      expect(rows).not.toContain(false);
      expect(owed.isZero()).toBe(true);
      expect(rows.length).toBeLessThanOrEqual(months);
      expect(
        result
          .listInstalments()
          .slice(0, -1)
          .every((row) => row.payment.equals(result.payment)),
      ).toBe(true);
      expect(result.totalPaid.subtract(result.totalInterest).equals(d(principal))).toBe(true);
    }),
    { numRuns: 60 },
  );
});

test('the largest accepted loan builds no integer that Hermes would refuse', () => {
  const rounded = jest.spyOn(Decimal.prototype, 'nearestInteger');
  plan(`${'9'.repeat(30)}.999`, `99.${'9'.repeat(MAX_RATE_PLACES - 1)}7`, MAX_MONTHS, 3);
  const longest = Math.max(...rounded.mock.contexts.flatMap(({ num, den }) => [bitLength(num), bitLength(den)]));
  rounded.mockRestore();
  expect(longest).toBeGreaterThan(20_000);
  expect(longest).toBeLessThan(MAX_INTEGER_BITS / 2);
});

test('payment k falls k months after the start', () => {
  const dates = [1, 2, 3, 14].map((k) => format(dueDate('2026-12-31', k), 'yyyy-MM-dd'));
  expect(dates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2028-02-29']);
});

test.each([
  [principalRule(2), '0', 'Must be greater than 0'],
  [principalRule(2), '-1', 'Must be greater than 0'],
  [principalRule(2), '10.005', 'At most 2 decimal places'],
  [principalRule(0), '10.5', 'Must be a whole number'],
  [principalRule(2), '0.01', undefined],
  [rateRule, '0', undefined],
  [rateRule, '100', undefined],
  [rateRule, '19/3', undefined],
  [rateRule, '100.01', 'Must be between 0 and 100'],
  [rateRule, '-0.1', 'Must be between 0 and 100'],
  [rateRule, '1.00000000001', 'At most 10 decimal places'],
  [termRule('months'), '0', 'Must be between 1 and 600 months'],
  [termRule('months'), '601', 'Must be between 1 and 600 months'],
  [termRule('months'), '600', undefined],
  [termRule('months'), '1.5', 'Must come to a whole number of months'],
  [termRule('years'), '50.25', 'Must be between 1 month and 50 years'],
  [termRule('years'), '1.3', 'Must come to a whole number of months'],
  [termRule('years'), '2.5', undefined],
])('rule %#', (rule, value, message) => expect(rule(d(value))).toBe(message));

test('years become months', () => expect(monthsOf(d('2.5'), 'years')).toBe(30));
