/** Whole numbers split into primes, as far as is quick. A factor that stays unsplit only leaves some proofs out of reach. */
import { Decimal } from '@/lib/decimal/decimal';
import { bitLength, integer, isOne, quotient, remainder, signOf, toDouble, type Integer } from '@/lib/decimal/integer';

import { quotientCost, type Budget } from '../real/budget';
import { wholeRoot } from '../real/fraction';
import type { Root } from './form';

const SAFE_BITS = 53;
const LARGEST_TRIED = 32_768;
/** Longer numbers are tried against fewer divisors: this many, over their length in bits. */
const TRIAL_BITS = 120_000;

/** The least divisor of `n` from `from` up, where `from` is 2 or odd. */
function leastFactor(n: Integer, from: number, budget: Budget): number | undefined {
  const length = bitLength(n);
  const safe = length <= SAFE_BITS ? toDouble(n) : undefined;
  const limit = safe ? Math.min(Math.sqrt(safe), LARGEST_TRIED) : Math.min(500, 5 + TRIAL_BITS / length / 4);
  const cost = safe ? 150 : quotientCost(length, 0);
  for (let divisor = from; divisor <= limit; divisor += divisor === 2 ? 1 : 2) {
    budget.spend(cost);
    if (safe ? safe % divisor === 0 : signOf(remainder(n, integer(divisor))) === 0) return divisor;
  }
  return undefined;
}

/** What is left of `n` once `factor` no longer divides it, and how many times it did. */
function divideOut(n: Integer, factor: Integer, budget: Budget): { rest: Integer; count: number } {
  budget.spend(quotientCost(Math.max(0, bitLength(n) - bitLength(factor)), bitLength(factor)));
  const once = quotient(n, factor);
  if (!once.multiply(factor).equals(n)) return { rest: n, count: 0 };
  // By the square first, so that 10^9999 takes dozens of divisions and not thousands.
  const fitsSquare = 2 * bitLength(factor) <= bitLength(once);
  const pairs = fitsSquare ? divideOut(once, factor.square(), budget) : { rest: once, count: 0 };
  const last = divideOut(pairs.rest, factor, budget);
  return { rest: last.rest, count: 1 + 2 * pairs.count + last.count };
}

function asPower(n: Integer, count: number, budget: Budget): Root {
  for (const degree of bitLength(n) > 30 ? [2, 3, 5, 7] : []) {
    const root = wholeRoot(n, degree, budget);
    if (root) return asPower(root, count * degree, budget);
  }
  return { base: n, power: Decimal.from(count) };
}

function factoriseWhole(n: Integer, power: 1 | -1, budget: Budget, from = 2): Root[] {
  if (isOne(n)) return [];
  const prime = leastFactor(n, from, budget);
  if (!prime) return [asPower(n, power, budget)];
  const { rest, count } = divideOut(n, integer(prime), budget);
  return [{ base: integer(prime), power: Decimal.from(power * count) }, ...factoriseWhole(rest, power, budget, prime)];
}

/** A fraction above zero, as a product of whole powers. */
export const factorise = ({ num, den }: Decimal, budget: Budget): Root[] => [
  ...factoriseWhole(num, 1, budget),
  ...factoriseWhole(den, -1, budget),
];
