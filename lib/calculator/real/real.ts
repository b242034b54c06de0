/**
 * A real number is exact for as long as it can be, and a ball after that. This file has the four
 * operations and the only two decisions ever made about a value: its sign, and whether it is whole.
 */
import { Decimal } from '@/lib/decimal/decimal';
import { INT_1, signOf, type Integer, type Sign } from '@/lib/decimal/integer';

import { Ball } from './ball';
import { productCost } from './budget';
import { exactProduct, exactSum, isShort, lengthOf, payForDivision } from './exact';
import { ASSUMING_BITS, DOUBT, type Pass } from './pass';

export type Real = Decimal | Ball;

/** 2^−665 is just under 10^−200. */
const AGREEMENT_BITS = 665;
/** No one step turns this many good bits into none, except a sum, which is watched. */
const HEALTHY_BITS = 64;

export const isExactZero = (x: Real) => x instanceof Decimal && x.sign === 0;

export function toBall(x: Real, pass: Pass, bits = pass.bits): Ball {
  if (x instanceof Ball) return x;
  pass.budget.spend(isShort(x) ? productCost(bits, 256) : 2 * productCost(bits) + lengthOf(x));
  return Ball.fromDecimal(x, bits);
}

/** Notes a ball, clear of zero, that has few digits left. */
export function watchDigits(x: Ball, pass: Pass): void {
  if (x.goodBits < HEALTHY_BITS) pass.lostDigits = true;
}

/** Whether `operand` cancelled to 200 decimal places and 200 significant digits, leaving `rest`. */
function cancelledFully(operand: Ball, rest: Ball): boolean {
  return operand.holdsZero || rest.magnitude <= Math.min(0, operand.leastMagnitude) - AGREEMENT_BITS;
}

export function add(a: Real, b: Real, pass: Pass, bits = pass.bits): Real {
  const exact = a instanceof Decimal && b instanceof Decimal && exactSum(a, b, pass.budget);
  if (exact) return exact;
  if (isExactZero(a)) return b;
  if (isExactZero(b)) return a;

  pass.budget.spend(4 * productCost(bits, 0));
  const left = toBall(a, pass, bits);
  const right = toBall(b, pass, bits);
  const sum = left.add(right, bits);
  if (!sum.holdsZero) watchDigits(sum, pass);
  else if (!cancelledFully(left, sum) || !cancelledFully(right, sum)) pass.lostDigits = true;
  return sum;
}

export function subtract(a: Real, b: Real, pass: Pass, bits = pass.bits): Real {
  return add(a, b.negate(), pass, bits);
}

export function multiply(a: Real, b: Real, pass: Pass): Real {
  const exact = a instanceof Decimal && b instanceof Decimal && exactProduct(a, b, pass.budget);
  if (exact) return exact;
  if (isExactZero(a) || isExactZero(b)) return Decimal.ZERO;
  pass.budget.spend(3 * productCost(pass.bits));
  return toBall(a, pass).multiply(toBall(b, pass), pass.bits);
}

export function divide(a: Real, b: Real, pass: Pass): Real {
  if (decideSign(b, pass) === 0) throw pass.error('division-by-zero');
  if (b instanceof Decimal) return multiply(a, b.reciprocal(), pass);
  if (isExactZero(a)) return a;
  pass.budget.spend(4 * productCost(pass.bits));
  return toBall(a, pass).divide(b, pass.bits);
}

/**
 * No precision proves that a ball is zero. It counts as zero once it is below 10^−200 and every
 * cancellation that led to it was complete; until then the pass is in doubt.
 */
export function decideSign(x: Real, pass: Pass): Sign {
  if (x instanceof Decimal) return x.sign;
  if (!x.holdsZero) return signOf(x.mid);
  if (pass.bits < ASSUMING_BITS || pass.lostDigits || x.magnitude > -AGREEMENT_BITS) throw DOUBT;
  pass.assumedEqual = true;
  return 0;
}

export function decideOrder(a: Real, b: Real, pass: Pass): Sign {
  return decideSign(subtract(a, b, pass), pass);
}

export function nearestInteger(x: Real, pass: Pass): Integer {
  if (x instanceof Decimal) payForDivision(x, pass.budget);
  else if (x.errorMagnitude > -2) throw DOUBT;
  return x.nearestInteger();
}

/** The whole number that `x` is, if it is one. */
export function decideWhole(x: Real, pass: Pass): Integer | undefined {
  const nearest = nearestInteger(x, pass);
  if (x instanceof Decimal) return x.isWhole() ? nearest : undefined;
  return decideOrder(x, new Decimal(nearest, INT_1), pass) === 0 ? nearest : undefined;
}
