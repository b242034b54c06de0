import { calculate } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';
import { baseRule, percentChange, percentOf, shareOf } from '@/lib/tools/percentage';

import { sum, valueOf } from './support';

const d = Decimal.from;

test.each([
  [percentOf, '15', '200', '30'],
  [percentOf, '0.1', '0.3', '0.0003'],
  [percentOf, '-10', '50', '-5'],
  [percentOf, '10', '0', '0'],
  [shareOf, '1', '3', '100/3'],
  [shareOf, '0', '3', '0'],
  [shareOf, '5', '-20', '-25'],
  [percentChange, '80', '100', '25'],
  [percentChange, '100', '80', '-20'],
  [percentChange, '-50', '-25', '50'],
  [percentChange, '-50', '-75', '-50'],
  [percentChange, '-50', '50', '200'],
])('%p of %s and %s is %s', (work, x, y, expected) => expect(valueOf(work(sum(x), sum(y))).toString()).toBe(expected));

test.each([
  [percentOf, '50', '√2', '0.7071067812', true],
  [shareOf, '√2', '√8', '50', false],
  [percentChange, 'π', 'π+1E-60', '3.1830988618E-59', true],
])('%p of %s and %s shows as %s', (work, x, y, text, rounded) => {
  expect(calculate(work(sum(x), sum(y)), { angle: 'deg', decimals: 10 }).value).toEqual({ text, rounded });
});

test('only a zero base is refused', () => {
  expect(baseRule(d('0.00'))).toMatch(/Cannot be 0/);
  expect(baseRule(d('-0.001'))).toBeUndefined();
});
