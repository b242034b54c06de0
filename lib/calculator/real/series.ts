/**
 * Power series in fixed point: an argument x stands for x / 2^scale, and so does the result.
 *
 * Each result is within 2 units of the true value. A term adds under 3 units of error and there are
 * fewer than 2^12 terms; the guard bits cover that, and whatever undoing the argument reduction
 * multiplies it by. Dropping the guard bits costs the other unit.
 */
import { bitLength, INT_3, nestedSeries, quotient, shift, type Integer } from '@/lib/decimal/integer';

import { productCost, quotientCost, type Budget } from './budget';

const GUARD_BITS = 20;
const one = () => 1;

/** 1 + …, where term k is the term before it × x × above(k) / below(k), a ratio under 1 in size and under 1/2 after the first. */
function series(x: Integer, bits: number, above: (k: number) => number, below: (k: number) => number, budget: Budget) {
  const length = bitLength(x);
  let count = 0;
  // Up to the first term that is below one unit, which is more than all the later ones together.
  for (let size = bits; size >= 0; size += length - bits + Math.log2(above(count) / below(count))) count++;
  budget.spend(count * (productCost(1.2 * bits, length) + productCost(bits, 0)) + quotientCost(bits, bits / 4));
  return nestedSeries(x, bits, count, above, below);
}

/** x × `series(±x²)`. Only the bits that x has are worked on, however small it is. */
function oddTerms(x: Integer, scale: number, alternating: boolean, sum: (square: Integer, bits: number) => Integer) {
  const bits = bitLength(x) + GUARD_BITS;
  const square = shift(x.square(), bits - 2 * scale);
  return shift(x.multiply(sum(alternating ? square.negate() : square, bits)), -bits);
}

/** e^x, for |x| < 1. */
export function expSeries(x: Integer, scale: number, budget: Budget): Integer {
  // e^x = (e^(x/2))², and each squaring doubles the relative error.
  const halvings = Math.max(0, Math.floor(Math.sqrt(scale) * 0.7) - 1 - (scale - bitLength(x)));
  const guard = GUARD_BITS + halvings;
  const bits = scale + guard;
  budget.spend((halvings + 2) * productCost(bits));
  let sum = series(shift(x, guard - halvings), bits, one, (k) => k, budget);
  for (let i = 0; i < halvings; i++) sum = shift(sum.square(), -bits);
  return shift(sum, -guard);
}

/** sin x, for |x| ≤ 1.6. */
export function sinSeries(x: Integer, scale: number, budget: Budget): Integer {
  // sin 3x = 3 sin x − 4 sin³x, and each tripling at most triples the error.
  const length = bitLength(x);
  const thirds = Math.max(0, Math.floor(Math.sqrt(length) / 3 - 3 - (scale - length) / 1.6));
  const guard = GUARD_BITS + 2 * thirds;
  const bits = scale + guard;
  budget.spend(2 * (thirds + 1) * productCost(length + guard));
  const small = thirds > 0 ? quotient(shift(x, guard), INT_3.pow(thirds)) : shift(x, guard);
  let sum = oddTerms(small, bits, true, (square, width) =>
    series(square, width, one, (k) => 2 * k * (2 * k + 1), budget),
  );
  for (let i = 0; i < thirds; i++) {
    sum = sum.multiply(INT_3).subtract(shift(shift(sum.square(), -bits).multiply(sum), 2 - bits));
  }
  return shift(sum, -guard);
}

/** x ± x³/3 + x⁵/5 ± …, which is atan x if `alternating` and else atanh x, for |x| ≤ 1/16. */
export function oddSeries(x: Integer, scale: number, alternating: boolean, budget: Budget): Integer {
  budget.spend(2 * productCost(bitLength(x)));
  return oddTerms(x, scale, alternating, (square, width) =>
    series(
      square,
      width,
      (k) => 2 * k - 1,
      (k) => 2 * k + 1,
      budget,
    ),
  );
}
