/** π, ln 2 and ln 10, kept at the highest precision asked for so far. */
import { INT_0, INT_1, INT_2, integer, quotient, shift, signOf, type Integer } from '@/lib/decimal/integer';

import { Ball } from './ball';
import type { Budget } from './budget';

/** Each block is off by under 3 units, and no constant sums over 2^18 of them, weights included. */
const GUARD_BITS = 24;

/** atan(1/n) or atanh(1/n), times 2^bits. */
function inverseSeries(n: number, bits: number, alternating: boolean): Integer {
  // So many terms are added as one short fraction, which saves as many long divisions.
  const block = Math.ceil((3 * Math.sqrt(bits)) / Math.log2(n));
  const ratio = integer(alternating ? -n * n : n * n);
  const blockRatio = ratio.pow(block);
  let sum = INT_0;
  let power = quotient(shift(INT_1, bits), integer(n));
  for (let first = 1; signOf(power) !== 0; first += 2 * block) {
    // 1/k + (1/(k+2) + (…)/ratio)/ratio, from the inside out.
    let [num, den] = [INT_0, INT_1];
    for (let k = first + 2 * (block - 1); k >= first; k -= 2) {
      den = den.multiply(ratio);
      num = num.multiply(k).add(den);
      den = den.multiply(k);
    }
    sum = sum.add(quotient(power.multiply(num), den));
    power = quotient(power, blockRatio);
  }
  return sum;
}

/** A sum of `weight × series(1/n)`, as a function that returns it with `bits` binary places. */
function constant(name: string, alternating: boolean, terms: readonly (readonly [weight: number, n: number])[]) {
  const termsPerBit = terms.reduce((total, [, n]) => total + 1 / Math.log2(n * n), 0);
  let known = INT_0;
  let knownBits = 0;
  return (bits: number, budget: Budget): Ball => {
    budget.spendOnce(name, bits * (500 + bits / 25) + 1000 * bits * termsPerBit);
    if (bits + GUARD_BITS > knownBits) {
      // With some to spare, so that a slightly longer need does not start again.
      knownBits = Math.ceil(bits * 1.125) + GUARD_BITS;
      known = terms.reduce(
        (sum, [weight, n]) => sum.add(inverseSeries(n, knownBits, alternating).multiply(weight)),
        INT_0,
      );
    }
    return new Ball(shift(known, bits - knownBits), INT_2, -bits);
  };
}

// Machin's formula, and two of its kind for logarithms.
export const pi = constant('π', true, [
  [16, 5],
  [-4, 239],
]);
export const ln2 = constant('ln 2', false, [
  [18, 26],
  [-2, 4801],
  [8, 8749],
]);
export const ln10 = constant('ln 10', false, [
  [46, 31],
  [34, 49],
  [20, 161],
]);
