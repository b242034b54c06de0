import { Decimal } from '@/lib/decimal/decimal';
import { INT_1, integer, signOf, toDouble, type Integer } from '@/lib/decimal/integer';

import { FACTORIAL_LIMIT } from '../limits';
import { productCost } from './budget';
import type { Pass } from './pass';
import { decideOrder, decideWhole, type Real } from './real';

const LIMIT = Decimal.from(FACTORIAL_LIMIT);

/** from × … × to, in halves so that the factors stay of like length. */
function rangeProduct(from: number, to: number): Integer {
  if (to - from < 4) {
    // Four factors below the limit multiply to under 2^47, so this is exact.
    let product = 1;
    for (let factor = from; factor <= to; factor++) product *= factor;
    return integer(product);
  }
  const middle = (from + to) >> 1;
  return rangeProduct(from, middle).multiply(rangeProduct(middle + 1, to));
}

export function factorial(x: Real, pass: Pass): Decimal {
  if (decideOrder(x, LIMIT, pass) >= 0) throw pass.error('too-large');
  const whole = decideWhole(x, pass);
  if (!whole || signOf(whole) < 0) throw pass.error('not-defined');
  const n = toDouble(whole);
  pass.budget.spend(120 * n + productCost(n * Math.log2(n + 1)) / 2);
  return new Decimal(rangeProduct(1, n), INT_1);
}
