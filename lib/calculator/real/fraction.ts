/** Exact sums, products and roots that give up, before the work, if the fraction would grow too long. */
import { ALIGNING_STEPS, Decimal, REDUCING_STEPS } from '@/lib/decimal/decimal';
import { bitLength, commonFactor, floorRoot, isOne, log2, MAX_INTEGER_BITS, type Integer } from '@/lib/decimal/integer';

import { productCost, quotientCost, rootCost, type Budget } from './budget';

export const lengthOf = ({ num, den }: Decimal) => Math.max(bitLength(num), bitLength(den));

/** An estimate of log₂|x|. */
export const log2Of = ({ num, den }: Decimal) => log2(num) - log2(den);

/** Pays for dividing the numerator by the denominator. */
export function payForDivision(x: Decimal, budget: Budget): void {
  if (!x.isShort) budget.spend(2 * quotientCost(Math.max(0, bitLength(x.num) - bitLength(x.den)), bitLength(x.den)));
}

/** A common factor, which is the greatest if Euclid's algorithm finds it within `maxSteps`. */
export function sharedFactor(a: Integer, b: Integer, maxSteps: number, budget: Budget): Integer {
  return commonFactor(a, b, maxSteps, (dividendBits, divisorBits) =>
    budget.spend(quotientCost(Math.max(0, dividendBits - divisorBits) + 64, divisorBits)),
  );
}

export function lowestTerms(x: Decimal, budget: Budget): Decimal {
  return x.cancel(sharedFactor(x.num, x.den, REDUCING_STEPS, budget));
}

function sumIfFits(a: Decimal, b: Decimal, budget: Budget): Decimal | undefined {
  const denA = bitLength(a.den);
  const denB = bitLength(b.den);
  const lengthA = Math.max(bitLength(a.num), denA);
  const lengthB = Math.max(bitLength(b.num), denB);
  const shared = sharedFactor(a.den, b.den, ALIGNING_STEPS, budget);
  const saved = bitLength(shared) - 1;
  if (Math.max(lengthA + denB, lengthB + denA) - saved >= MAX_INTEGER_BITS) return undefined;
  budget.spend(3 * (productCost(lengthA, denB - saved) + productCost(lengthB, denA - saved)));
  return a.addSharing(b, shared);
}

export function exactSum(a: Decimal, b: Decimal, budget: Budget): Decimal | undefined {
  if (a.isShort && b.isShort) return a.add(b);
  return sumIfFits(a, b, budget) ?? sumIfFits(lowestTerms(a, budget), lowestTerms(b, budget), budget);
}

function productIfFits(a: Decimal, b: Decimal, budget: Budget): Decimal | undefined {
  const nums = [bitLength(a.num), bitLength(b.num)] as const;
  const dens = [bitLength(a.den), bitLength(b.den)] as const;
  if (Math.max(nums[0] + nums[1], dens[0] + dens[1]) > MAX_INTEGER_BITS) return undefined;
  budget.spend(3 * (productCost(...nums) + productCost(...dens)));
  return a.multiply(b);
}

export function exactProduct(a: Decimal, b: Decimal, budget: Budget): Decimal | undefined {
  if (a.isShort && b.isShort) return a.multiply(b);
  const product = productIfFits(a, b, budget);
  if (product) return product;
  const left = lowestTerms(a, budget);
  const right = lowestTerms(b, budget);
  const cancel = (num: Integer, den: Integer) => lowestTerms(new Decimal(num, den), budget);
  return productIfFits(cancel(left.num, right.den), cancel(right.num, left.den), budget);
}

function powerIfFits(base: Decimal, exponent: number, budget: Budget): Decimal | undefined {
  const numBits = log2(base.num) * Math.abs(exponent);
  const denBits = log2(base.den) * Math.abs(exponent);
  if (Math.max(numBits, denBits) >= MAX_INTEGER_BITS - 1) return undefined;
  budget.spend(6000 + productCost(numBits) / 4 + productCost(denBits) / 4);
  return base.pow(exponent);
}

/** `base` is not zero. */
export function exactPower(base: Decimal, exponent: number, budget: Budget): Decimal | undefined {
  if (Math.abs(exponent) > MAX_INTEGER_BITS) return undefined;
  return powerIfFits(Math.abs(exponent) > 16 ? lowestTerms(base, budget) : base, exponent, budget);
}

export function wholeRoot(n: Integer, degree: number, budget: Budget): Integer | undefined {
  if (isOne(n)) return n;
  const length = bitLength(n);
  if (length <= degree) return undefined;
  budget.spend(rootCost(length / degree, degree));
  const root = floorRoot(n, degree);
  return root.pow(degree).equals(n) ? root : undefined;
}

/** The root of `x` above zero, if it is a fraction. */
export function exactRoot(x: Decimal, degree: number, budget: Budget): Decimal | undefined {
  // Newton's method overshoots by up to `degree` bits, which must fit too.
  if (degree > 1000) return undefined;
  const { num, den } = lowestTerms(x, budget);
  const denRoot = wholeRoot(den, degree, budget);
  const numRoot = denRoot && wholeRoot(num, degree, budget);
  return numRoot && new Decimal(numRoot, denRoot);
}
