import { Decimal } from '@/lib/decimal/decimal';
import { INT_1 } from '@/lib/decimal/integer';

import { ballExp, ballLn, ballLnStep, SMALL_MAGNITUDE } from './ball-functions';
import { productCost } from './budget';
import { ln10 } from './constants';
import { log2Of } from './exact';
import type { Pass } from './pass';
import { decideSign, divide, isExactZero, subtract, toBall, type Real } from './real';

export function exp(x: Real, pass: Pass): Real {
  if (isExactZero(x)) return Decimal.ONE;
  const ball = toBall(x, pass);
  // e^(2^15) is far past the limit.
  if (ball.magnitude > 15 && !ball.holdsZero && ball.leastMagnitude >= 15) {
    throw pass.error(decideSign(ball, pass) > 0 ? 'too-large' : 'too-small');
  }
  return ballExp(ball, pass);
}

export function ln(x: Real, pass: Pass): Real {
  if (decideSign(x, pass) <= 0) throw pass.error('not-defined');
  const ball = toBall(x, pass);
  if (ball.magnitude === 0 || ball.magnitude === 1) {
    // Near 1 the digits are all in x − 1, which is exact if x is.
    const step = subtract(x, Decimal.ONE, pass);
    if (isExactZero(step)) return step;
    const small = toBall(step, pass);
    if (small.magnitude < SMALL_MAGNITUDE) return ballLnStep(small, pass);
  }
  return ballLn(ball, pass);
}

export function log(x: Real, pass: Pass): Real {
  if (x instanceof Decimal && x.sign > 0) {
    const size = log2Of(x);
    const estimate = size / Math.log2(10);
    const exponent = Math.round(estimate);
    if (Math.abs(estimate - exponent) < 1e-9) {
      pass.budget.spend(2 * productCost(Math.abs(size)));
      if (x.equals(Decimal.scaled(INT_1, exponent))) return Decimal.from(exponent);
    }
  }
  return divide(ln(x, pass), ln10(pass.bits, pass.budget), pass);
}
