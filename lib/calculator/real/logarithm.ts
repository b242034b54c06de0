import { Decimal } from '@/lib/decimal/decimal';

import { ballExp, ballLn, ballLnStep, SMALL_MAGNITUDE } from './ball-functions';
import { ln10 } from './constants';
import type { Pass } from './pass';
import { decideSign, divide, isExactZero, subtract, toBall, type Real } from './real';

const SPARE_BITS = 32;

export function exp(x: Real, pass: Pass): Real {
  if (isExactZero(x)) return Decimal.ONE;
  const ball = toBall(x, pass);
  // e^(2^15) is far past the limit.
  if (ball.magnitude > 15 && !ball.holdsZero && ball.leastMagnitude >= 15) {
    throw pass.error(decideSign(ball) > 0 ? 'too-large' : 'too-small');
  }
  return ballExp(ball, pass.withAtMost(SPARE_BITS - ball.errorMagnitude));
}

export function ln(x: Real, pass: Pass): Real {
  if (decideSign(x) <= 0) throw pass.error('not-defined');
  const ball = toBall(x, pass);
  if (ball.magnitude === 0 || ball.magnitude === 1) {
    // Near 1 the digits are all in x − 1, which is exact if x is.
    const step = subtract(x, Decimal.ONE, pass);
    if (isExactZero(step)) return step;
    const small = toBall(step, pass);
    if (small.magnitude < SMALL_MAGNITUDE) return ballLnStep(small, pass);
  }
  return ballLn(ball, pass.withAtMost(SPARE_BITS + ball.goodBits));
}

export const log = (x: Real, pass: Pass): Real => divide(ln(x, pass), ln10(pass.bits, pass.budget), pass);
