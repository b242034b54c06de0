import { Decimal } from '@/lib/decimal/decimal';
import { MAX_INTEGER_BITS, signOf, toDouble, twosIn, type Integer } from '@/lib/decimal/integer';

import { Ball } from './ball';
import { ballRoot } from './ball-functions';
import { exactPower, exactRoot, log2Of, lowestTerms } from './fraction';
import { exp, ln } from './logarithm';
import { DOUBT, type Pass } from './pass';
import { decideSign, decideWhole, divide, multiply, toBall, type Real } from './real';

/** Past this, exp and ln are quicker than repeated squaring. */
const MAX_SQUARED_EXPONENT = 1024;

const isNearZero = (x: Real): x is Ball => x instanceof Ball && x.holdsZero;

export function power(base: Real, exponent: Real, pass: Pass): Real {
  if (exponent instanceof Decimal) {
    const whole = decideWhole(exponent, pass);
    return whole ? wholePower(base, whole, pass) : fractionPower(base, exponent, pass);
  }
  const sign = decideSign(base);
  if (sign === 0) return zeroPower(exponent, pass);
  if (sign > 0) return positivePower(base, exponent, pass);
  // Algebra may yet find the exponent to be a fraction with an odd denominator.
  if (!pass.triesAlgebra || decideWhole(exponent, pass)) throw DOUBT;
  throw pass.error('not-defined');
}

function zeroPower(exponent: Real, pass: Pass): Real {
  const sign = decideSign(exponent);
  if (sign <= 0) throw pass.error(sign < 0 ? 'division-by-zero' : 'not-defined');
  return Decimal.ZERO;
}

function positivePower(base: Real, exponent: Real, pass: Pass): Real {
  return exp(multiply(exponent, ln(base, pass), pass), pass);
}

/** Bounds a power that is defined on both sides of zero, so that nothing needs deciding. */
function nearZeroPower(base: Ball, exponent: Decimal): Ball {
  if (base.magnitude >= 0) throw DOUBT;
  const atLeast = Math.min(2 ** log2Of(exponent) * (1 - 1e-9), 1e6);
  return Ball.aroundZero(Math.ceil(base.magnitude * atLeast));
}

function wholePower(base: Real, whole: Integer, pass: Pass): Real {
  const exponent = Decimal.from(whole);
  if (isNearZero(base) && signOf(whole) > 0) return nearZeroPower(base, exponent);
  const sign = decideSign(base);
  if (sign === 0) return zeroPower(exponent, pass);

  const count = toDouble(whole);
  if (count === 0) return Decimal.ONE;
  const exact = base instanceof Decimal && exactPower(base, count, pass.budget);
  if (exact) return exact;
  if (Math.abs(count) <= MAX_SQUARED_EXPONENT) {
    const product = bySquaring(toBall(base, pass), Math.abs(count), pass);
    return count > 0 ? product : divide(Decimal.ONE, product, pass);
  }
  const size = positivePower(sign < 0 ? base.negate() : base, exponent, pass);
  return sign < 0 && whole.isOdd() ? size.negate() : size;
}

function bySquaring(base: Real, count: number, pass: Pass): Real {
  if (count === 1) return base;
  const half = bySquaring(base, count >> 1, pass);
  const square = multiply(half, half, pass);
  return count % 2 === 1 ? multiply(square, base, pass) : square;
}

/** `exponent` is not whole. */
export function fractionPower(base: Real, exponent: Decimal, pass: Pass): Real {
  // In lowest terms: above 0 the numerator is even, below 0 the denominator is.
  const twos = twosIn(exponent.num) - twosIn(exponent.den);
  if (isNearZero(base) && twos >= 0 && exponent.sign > 0) return nearZeroPower(base, exponent);
  const sign = decideSign(base);
  if (sign === 0) return zeroPower(exponent, pass);
  if (sign < 0) {
    if (twos < 0) throw pass.error('not-defined');
    const size = fractionPower(base.negate(), exponent, pass);
    return twos === 0 ? size.negate() : size;
  }

  const { num, den } = lowestTerms(exponent, pass.budget);
  const degree = toDouble(den);
  const exact = base instanceof Decimal && exactRoot(base, degree, pass.budget);
  if (exact) return wholePower(exact, num, pass);
  if (degree > 3 || degree * (pass.bits + 1) > MAX_INTEGER_BITS) return positivePower(base, exponent, pass);
  return wholePower(ballRoot(toBall(base, pass).trim(pass.bits + 8), degree, pass), num, pass);
}
