/**
 * A real number is an exact fraction for as long as it can be, and a ball after that. This file has
 * the four operations and the only two decisions ever made about a value: its sign, and whether it
 * is whole. A ball can be told apart from a value but never found equal to one, so only a fraction
 * is ever zero or whole.
 */
import { Decimal } from '@/lib/decimal/decimal';
import { signOf, type Integer, type Sign } from '@/lib/decimal/integer';

import { Ball } from './ball';
import { productCost, quotientCost } from './budget';
import { exactProduct, exactSum, lengthOf, payForDivision } from './fraction';
import { DOUBT, type Pass } from './pass';

export type Real = Decimal | Ball;

export const isExactZero = (x: Real) => x instanceof Decimal && x.sign === 0;

export function toBall(x: Real, pass: Pass, bits = pass.bits): Ball {
  if (x instanceof Ball) return x;
  pass.budget.spend(x.isShort ? quotientCost(bits, 64) : quotientCost(bits) + lengthOf(x));
  return Ball.fromDecimal(x, bits);
}

export function add(a: Real, b: Real, pass: Pass, bits = pass.bits): Real {
  const exact = a instanceof Decimal && b instanceof Decimal && exactSum(a, b, pass.budget);
  if (exact) return exact;
  if (isExactZero(a)) return b;
  if (isExactZero(b)) return a;
  pass.budget.spend(6 * productCost(bits, 0));
  return toBall(a, pass, bits).add(toBall(b, pass, bits), bits);
}

export function subtract(a: Real, b: Real, pass: Pass, bits = pass.bits): Real {
  return add(a, b.negate(), pass, bits);
}

export function multiply(a: Real, b: Real, pass: Pass): Real {
  const exact = a instanceof Decimal && b instanceof Decimal && exactProduct(a, b, pass.budget);
  if (exact) return exact;
  if (isExactZero(a) || isExactZero(b)) return Decimal.ZERO;
  pass.budget.spend(productCost(pass.bits) + 10 * productCost(pass.bits, 0));
  return toBall(a, pass).multiply(toBall(b, pass), pass.bits);
}

export function divide(a: Real, b: Real, pass: Pass): Real {
  if (decideSign(b) === 0) throw pass.error('division-by-zero');
  if (b instanceof Decimal) return multiply(a, b.reciprocal(), pass);
  if (isExactZero(a)) return a;
  pass.budget.spend(quotientCost(pass.bits) + 10 * productCost(pass.bits, 0));
  return toBall(a, pass).divide(b, pass.bits);
}

export function abs(x: Real): Real {
  if (x instanceof Ball && x.holdsZero) return Ball.aroundZero(x.magnitude);
  return decideSign(x) < 0 ? x.negate() : x;
}

function sideOfZero(x: Ball): -1 | 1 {
  if (x.holdsZero) throw DOUBT;
  return signOf(x.mid) < 0 ? -1 : 1;
}

export const decideSign = (x: Real): Sign => (x instanceof Decimal ? x.sign : sideOfZero(x));

export const decideOrder = (a: Real, b: Real, pass: Pass): Sign => decideSign(subtract(a, b, pass));

export function nearestInteger(x: Real, pass: Pass): Integer {
  if (x instanceof Decimal) payForDivision(x, pass.budget);
  else if (x.errorMagnitude > -2) throw DOUBT;
  return x.nearestInteger();
}

/** The whole number that `x` is, if it is one. */
export function decideWhole(x: Real, pass: Pass): Integer | undefined {
  const nearest = nearestInteger(x, pass);
  const isWhole = x instanceof Decimal ? x.isWhole() : decideOrder(x, Decimal.from(nearest), pass) === 0;
  return isWhole ? nearest : undefined;
}
