import { Decimal } from '@/lib/decimal/decimal';
import { bitLength, INT_1, integer, remainder, toDouble } from '@/lib/decimal/integer';

import { Ball } from './ball';
import { ballAtan, ballCos, ballSin } from './ball-functions';
import { productCost } from './budget';
import { pi } from './constants';
import { MAX_BITS, type Pass } from './pass';
import { fractionPower } from './power';
import { add, decideSign, divide, isExactZero, multiply, nearestInteger, subtract, toBall, type Real } from './real';

const { ONE, TWO, HALF, THIRD } = Decimal;
const RIGHT_ANGLE = Decimal.from(90);

const quarterTurn = (pass: Pass, bits = pass.bits) => pi(bits, pass.budget).timesPowerOfTwo(-1);

/** The sign of `x` if it is exactly ±`size`, else 0. */
const signIfSize = (x: Real, size: Decimal) => (x instanceof Decimal && x.abs().equals(size) ? x.sign : 0);

/**
 * An angle as whole right angles, modulo 4, and a rest of about half of one at most, also in right
 * angles. In degrees an exact angle leaves an exact rest.
 */
function reduce(angle: Real, pass: Pass): { quadrant: number; rest: Real } {
  let { bits } = pass;
  let turns = angle;
  if (pass.angle === 'deg') {
    turns = divide(angle, RIGHT_ANGLE, pass);
  } else if (!isExactZero(angle)) {
    // The whole turns in a large angle use up that many bits of π.
    if (angle instanceof Decimal) bits += Math.max(0, bitLength(angle.num) - bitLength(angle.den));
    if (bits > MAX_BITS) throw pass.error('too-complex');
    pass.budget.spend(4 * productCost(bits));
    turns = toBall(angle, pass, bits).divide(quarterTurn(pass, bits), bits);
  }
  const whole = nearestInteger(turns, pass);
  const rest = subtract(turns, new Decimal(whole, INT_1), pass, bits);
  return {
    quadrant: (toDouble(remainder(whole, integer(4))) + 4) % 4,
    rest: rest instanceof Ball ? rest.trim(pass.bits) : rest,
  };
}

const toRadians = (rest: Real, pass: Pass) => toBall(multiply(rest, quarterTurn(pass), pass), pass);

function sineIn(quadrant: number, rest: Real, pass: Pass): Real {
  let value: Real;
  if (quadrant % 2 === 1) value = isExactZero(rest) ? ONE : ballCos(toRadians(rest, pass), pass);
  else if (isExactZero(rest)) value = rest;
  else {
    const sign = signIfSize(rest, THIRD);
    value = sign ? HALF.multiply(Decimal.from(sign)) : ballSin(toRadians(rest, pass), pass);
  }
  return quadrant % 4 >= 2 ? value.negate() : value;
}

export function sin(angle: Real, pass: Pass): Real {
  const { quadrant, rest } = reduce(angle, pass);
  return sineIn(quadrant, rest, pass);
}

export function cos(angle: Real, pass: Pass): Real {
  const { quadrant, rest } = reduce(angle, pass);
  return sineIn(quadrant + 1, rest, pass);
}

export function tan(angle: Real, pass: Pass): Real {
  const { quadrant, rest } = reduce(angle, pass);
  const isSteep = quadrant % 2 === 1;
  if (isSteep && decideSign(rest, pass) === 0) throw pass.error('not-defined');
  const sign = signIfSize(rest, HALF);
  if (sign) return Decimal.from(isSteep ? -sign : sign);
  return divide(sineIn(quadrant, rest, pass), sineIn(quadrant + 1, rest, pass), pass);
}

function fromDegrees(degrees: number, pass: Pass): Real {
  const angle = Decimal.from(degrees);
  return pass.angle === 'deg' ? angle : multiply(angle.divide(RIGHT_ANGLE), quarterTurn(pass), pass);
}

export function atan(x: Real, pass: Pass): Real {
  const sign = signIfSize(x, ONE);
  if (sign || isExactZero(x)) return fromDegrees(45 * sign, pass);
  const radians = ballAtan(toBall(x, pass), pass);
  return pass.angle === 'rad' ? radians : multiply(divide(radians, quarterTurn(pass), pass), RIGHT_ANGLE, pass);
}

/**
 * What asin and acos share: the domain check, and 1 − x and 1 + x, which keep the digits of an x
 * near either end. `degrees` is asin x, where that is a whole number of degrees.
 */
function splitUnit(x: Real, pass: Pass): { toTop: Real; toBottom: Real; degrees: number | undefined } {
  const toTop = subtract(ONE, x, pass);
  const toBottom = add(ONE, x, pass);
  const top = decideSign(toTop, pass);
  const bottom = decideSign(toBottom, pass);
  if (top < 0 || bottom < 0) throw pass.error('not-defined');
  const degrees = 90 * (bottom - top) || 30 * signIfSize(x, HALF);
  return { toTop, toBottom, degrees: degrees !== 0 || isExactZero(x) ? degrees : undefined };
}

export function asin(x: Real, pass: Pass): Real {
  const { toTop, toBottom, degrees } = splitUnit(x, pass);
  if (degrees !== undefined) return fromDegrees(degrees, pass);
  const cosine = fractionPower(multiply(toBall(toTop, pass), toBottom, pass), HALF, pass);
  return atan(divide(x, cosine, pass), pass);
}

export function acos(x: Real, pass: Pass): Real {
  const { toTop, toBottom, degrees } = splitUnit(x, pass);
  if (degrees !== undefined) return fromDegrees(90 - degrees, pass);
  const tangentOfHalf = fractionPower(divide(toBall(toTop, pass), toBottom, pass), HALF, pass);
  return multiply(TWO, atan(tangentOfHalf, pass), pass);
}
