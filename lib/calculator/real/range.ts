/** Keeps every step of a sum within the range that the calculator allows. */
import { Decimal, splitLiteral } from '@/lib/decimal/decimal';
import { bitLength, integer } from '@/lib/decimal/integer';

import { MAX_EXPONENT } from '../limits';
import { Ball } from './ball';
import { productCost } from './budget';
import { lengthOf } from './fraction';
import { DOUBT, type Pass } from './pass';
import { decideOrder, decideSign, type Real } from './real';

/** 2^this is just under 10^MAX_EXPONENT. */
const MAX_MAGNITUDE = Math.floor(MAX_EXPONENT * Math.log2(10));

let ceiling: Decimal | undefined;

function checkSize(x: Real, magnitude: number, pass: Pass): void {
  // Lengths alone settle all but a step within a few bits of a limit.
  if (Math.abs(magnitude) < MAX_MAGNITUDE - 2) return;
  ceiling ??= Decimal.from(`1E${MAX_EXPONENT}`);
  const size = decideSign(x) < 0 ? x.negate() : x;
  if (magnitude > 0 && decideOrder(size, ceiling, pass) >= 0) throw pass.error('too-large');
  if (magnitude < 0 && decideOrder(size, ceiling.reciprocal(), pass) < 0) throw pass.error('too-small');
}

export function checkStep(x: Real, pass: Pass): Real {
  if (x instanceof Decimal) {
    if (x.sign === 0) return Decimal.ZERO;
    pass.budget.spend(2 * productCost(lengthOf(x), 0));
    checkSize(x, bitLength(x.num) - bitLength(x.den), pass);
  } else if (x.holdsZero) {
    if (x.magnitude > MAX_MAGNITUDE) throw DOUBT;
    // Widened, so that repeated products cannot run the exponent out of range.
    if (x.magnitude < -2 * MAX_MAGNITUDE) return Ball.aroundZero(-2 * MAX_MAGNITUDE);
  } else {
    checkSize(x, x.magnitude > 0 ? x.magnitude : x.leastMagnitude, pass);
  }
  return x;
}

/** The value of a number token. Its size is checked from its text, before it is built. */
export function literal(text: string, pass: Pass): Decimal {
  const { digits, exponent } = splitLiteral(text);
  if (exponent > 100 || exponent < -100) {
    const length = digits.replace(/^0+/, '').length;
    if (length === 0) return Decimal.ZERO;
    if (length + exponent > MAX_EXPONENT) throw pass.error('too-large');
    if (length + exponent <= -MAX_EXPONENT) throw pass.error('too-small');
    pass.budget.spend(productCost(Math.abs(exponent) * Math.log2(10)) / 3);
  }
  return Decimal.scaled(integer(digits), exponent);
}
