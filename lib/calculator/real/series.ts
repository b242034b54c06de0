/**
 * Power series in fixed point: an argument x stands for x / 2^scale, and so does the result.
 *
 * Each result is within 2 units of the true value. A term is off by under 3 units and there are
 * fewer than 2^12 terms; the guard bits cover that, and whatever undoing the argument reduction
 * multiplies it by. Dropping the guard bits costs the other unit.
 */
import {
  bitLength,
  INT_1,
  INT_3,
  integer,
  quotient,
  seriesTerm,
  shift,
  signOf,
  type Integer,
} from '@/lib/decimal/integer';

import { productCost, type Budget } from './budget';

const GUARD_BITS = 20;

/** e^x, for |x| ≤ 1. */
export function expSeries(x: Integer, scale: number, budget: Budget): Integer {
  // e^x = (e^(x/2))², and each squaring doubles the relative error.
  const halvings = Math.floor(Math.sqrt(scale) / 2);
  const guard = GUARD_BITS + halvings;
  const bits = scale + guard;
  const cost = productCost(bits);
  const small = shift(x, guard - halvings);
  let sum = shift(INT_1, bits).add(small);
  for (let k = 2, term = small; signOf(term) !== 0; k++) {
    budget.spend(cost);
    term = seriesTerm(term, small, bits, k);
    sum = sum.add(term);
  }
  budget.spend(cost * halvings);
  for (let i = 0; i < halvings; i++) sum = shift(sum.square(), -bits);
  return shift(sum, -guard);
}

/** sin x, for |x| ≤ 1.6. */
export function sinSeries(x: Integer, scale: number, budget: Budget): Integer {
  // sin 3x = 3 sin x − 4 sin³x, and each tripling at most triples the error.
  const length = bitLength(x);
  const thirds = Math.max(0, Math.floor(Math.sqrt(length) / 4 - (scale - length) / 1.6));
  const guard = GUARD_BITS + 2 * thirds;
  const bits = scale + guard;
  const cost = productCost(length + guard);
  let sum = shift(x, guard);
  for (let i = 0; i < thirds; i++) sum = quotient(sum, INT_3);
  const ratio = shift(sum.square(), -bits).negate();
  for (let k = 2, term = sum; signOf(term) !== 0; k += 2) {
    budget.spend(cost);
    term = seriesTerm(term, ratio, bits, k * (k + 1));
    sum = sum.add(term);
  }
  budget.spend(2 * cost * thirds);
  for (let i = 0; i < thirds; i++) {
    sum = sum.multiply(3).subtract(shift(shift(sum.square(), -bits).multiply(sum), 2 - bits));
  }
  return shift(sum, -guard);
}

/** x ± x³/3 + x⁵/5 ± …, which is atan x if `alternating` and else atanh x, for |x| ≤ 1/16. */
export function oddSeries(x: Integer, scale: number, alternating: boolean, budget: Budget): Integer {
  const bits = scale + GUARD_BITS;
  const cost = productCost(bitLength(x) + GUARD_BITS);
  let sum = shift(x, GUARD_BITS);
  const square = shift(sum.square(), -bits);
  const ratio = alternating ? square.negate() : square;
  for (let k = 3, power = sum, term = sum; signOf(term) !== 0; k += 2) {
    budget.spend(cost);
    power = shift(power.multiply(ratio), -bits);
    term = quotient(power, integer(k));
    sum = sum.add(term);
  }
  return shift(sum, -GUARD_BITS);
}
