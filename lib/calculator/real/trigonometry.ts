import { Decimal } from '@/lib/decimal/decimal';
import { bitLength, INT_0, integer, lowBits, signOf } from '@/lib/decimal/integer';

import { Ball } from './ball';
import { ballAtan, ballCos, ballSin } from './ball-functions';
import { quotientCost } from './budget';
import { pi } from './constants';
import { DOUBT, MAX_BITS, type Pass } from './pass';
import { fractionPower } from './power';
import { add, decideSign, divide, isExactZero, multiply, nearestInteger, subtract, toBall, type Real } from './real';

const { ONE, TWO, HALF } = Decimal;
const RIGHT_ANGLE = Decimal.from(90);
/** Below 2^this, a double counts an angle's right angles well enough. */
const COUNTABLE_MAGNITUDE = 40;

const quarterTurn = (pass: Pass, bits = pass.bits) => pi(bits, pass.budget).timesPowerOfTwo(-1);

/** An angle as whole right angles, modulo 4, and a rest in radians of about half of one at most. */
function reduce(angle: Real, pass: Pass): { quadrant: number; rest: Real } {
  if (pass.angle === 'deg' || isExactZero(angle)) {
    const turns = divide(angle, RIGHT_ANGLE, pass);
    const whole = nearestInteger(turns, pass);
    const rest = subtract(turns, Decimal.from(whole), pass);
    return { quadrant: lowBits(whole, 2), rest: multiply(rest, quarterTurn(pass), pass) };
  }
  // The whole turns in a large angle use up that many bits of π.
  const bits = pass.bits + (angle instanceof Decimal ? Math.max(0, bitLength(angle.num) - bitLength(angle.den)) : 0);
  if (bits > MAX_BITS) throw DOUBT;
  const ball = toBall(angle, pass, bits);
  pass.budget.spend(quotientCost(Math.max(0, ball.magnitude), bits));
  const whole =
    ball.magnitude < COUNTABLE_MAGNITUDE
      ? integer(Math.round(ball.estimate() / (Math.PI / 2)))
      : nearestInteger(ball.divide(quarterTurn(pass, bits), ball.magnitude + 8), pass);
  if (signOf(whole) === 0) return { quadrant: 0, rest: ball };
  const turned = quarterTurn(pass, bits).multiply(new Ball(whole.negate(), INT_0, 0), bits);
  return { quadrant: lowBits(whole, 2), rest: ball.add(turned, bits).trim(pass.bits) };
}

function sineIn(quadrant: number, rest: Real, pass: Pass): Real {
  const isCosine = quadrant % 2 === 1;
  const value = rest instanceof Ball ? (isCosine ? ballCos : ballSin)(rest, pass) : isCosine ? ONE : rest;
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
  if (quadrant % 2 === 1 && decideSign(rest) === 0) throw pass.error('not-defined');
  return divide(sineIn(quadrant, rest, pass), sineIn(quadrant + 1, rest, pass), pass);
}

/** So many degrees, in the unit of the pass. */
export function fromDegrees(angle: Real, pass: Pass): Real {
  return pass.angle === 'deg' ? angle : multiply(divide(angle, RIGHT_ANGLE, pass), quarterTurn(pass), pass);
}

export function atan(x: Real, pass: Pass): Real {
  if (isExactZero(x)) return x;
  const radians = ballAtan(toBall(x, pass), pass);
  return pass.angle === 'rad' ? radians : multiply(divide(radians, quarterTurn(pass), pass), RIGHT_ANGLE, pass);
}

/** The domain check of asin and acos, and 1 − x and 1 + x, which keep the digits of an x near either end. */
function splitUnit(x: Real, pass: Pass): { toTop: Real; toBottom: Real } {
  const toTop = subtract(ONE, x, pass);
  const toBottom = add(ONE, x, pass);
  if (decideSign(toTop) < 0 || decideSign(toBottom) < 0) throw pass.error('not-defined');
  return { toTop, toBottom };
}

export function asin(x: Real, pass: Pass): Real {
  const { toTop, toBottom } = splitUnit(x, pass);
  if (isExactZero(toTop) || isExactZero(toBottom)) return fromDegrees(multiply(x, RIGHT_ANGLE, pass), pass);
  const cosine = fractionPower(toBall(multiply(toTop, toBottom, pass), pass), HALF, pass);
  return atan(divide(x, cosine, pass), pass);
}

export function acos(x: Real, pass: Pass): Real {
  const { toTop, toBottom } = splitUnit(x, pass);
  if (isExactZero(toTop) || isExactZero(toBottom)) return fromDegrees(multiply(toTop, RIGHT_ANGLE, pass), pass);
  const tangentOfHalf = fractionPower(toBall(divide(toTop, toBottom, pass), pass), HALF, pass);
  return multiply(TWO, atan(tangentOfHalf, pass), pass);
}
