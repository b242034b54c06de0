/**
 * Elementary functions of a ball. Each takes the midpoint through a series and widens the radius
 * by the function's steepest slope, or is built from those that do.
 */
import { floorRoot, INT_0, INT_1, INT_2, quotient, shift } from '@/lib/decimal/integer';

import { Ball } from './ball';
import { Budget, productCost, quotientCost, rootCost } from './budget';
import { ln2 } from './constants';
import { DOUBT, Pass } from './pass';
import { expSeries, oddSeries, sinSeries } from './series';

const ONE = new Ball(INT_1, INT_0, 0);

/** Below 2^this, atan and atanh need no argument reduction. */
export const SMALL_MAGNITUDE = -20;

/** For |x| < 2^16. */
export function ballExp(x: Ball, { bits, budget }: Pass): Ball {
  if (x.magnitude > 16 || x.errorMagnitude > -2) throw DOUBT;
  // e^x = 2^k × e^rest with |rest| ≤ 0.35. Within 0.25 of there, the slope is under 2.
  const scale = bits + 2;
  const k = Math.round(x.estimate() / Math.LN2);
  const { mid, radius } = x.rescale(-scale);
  const log = k === 0 ? ONE : ln2(scale, budget);
  const rest = mid.subtract(log.mid.multiply(k));
  const error = radius.add(log.radius.multiply(Math.abs(k)));
  return new Ball(expSeries(rest, scale, budget), shift(error, 1).add(INT_2), k - scale).trim(bits);
}

/** For |x| ≤ 1.6. */
export function ballSin(x: Ball, pass: Pass): Ball {
  return new Ball(sinSeries(x.mid, -x.exponent, pass.budget), x.radius.add(INT_2), x.exponent);
}

/** For |x| ≤ 1.6, as 1 − 2 sin²(x/2). */
export function ballCos(x: Ball, pass: Pass): Ball {
  pass.budget.spend(2 * productCost(pass.bits));
  const half = ballSin(x.timesPowerOfTwo(-1), pass);
  return ONE.add(half.multiply(half, pass.bits).timesPowerOfTwo(1).negate(), pass.bits);
}

/** atan or atanh of num/den, which is small. The slope there is under 2. */
function smallInverse(num: Ball, den: Ball, alternating: boolean, { bits, budget }: Pass): Ball {
  if (den.holdsZero) throw DOUBT;
  budget.spend(quotientCost(bits) + 4 * productCost(bits) + 30 * productCost(bits, 0));
  const x = num.divide(den, bits);
  if (x.magnitude > -4) throw DOUBT;
  return new Ball(oddSeries(x.mid, -x.exponent, alternating, budget), shift(x.radius, 1).add(INT_2), x.exponent);
}

function seedAt(angle: number, pass: Pass) {
  const seed = Ball.seed(angle, pass.bits);
  return { seed, sin: ballSin(seed, pass), cos: ballCos(seed, pass) };
}

const TABLE_PASS = new Pass(112, 'rad', new Budget(Infinity));
const TABLE_STEPS = 128;
const table = new Map<number, ReturnType<typeof seedAt>>();

/** For few bits a coarse seed will do, and those are few enough to keep. */
function seedNear(angle: number, pass: Pass) {
  if (pass.bits > TABLE_PASS.bits) return seedAt(angle, pass);
  const steps = Math.round(angle * TABLE_STEPS);
  const entry = table.get(steps) ?? seedAt(steps / TABLE_STEPS, TABLE_PASS);
  table.set(steps, entry);
  return entry;
}

export function ballAtan(x: Ball, pass: Pass): Ball {
  if (x.magnitude < SMALL_MAGNITUDE) return smallInverse(x, ONE, true, pass);
  // For a seed g near the answer, atan x = g + atan((x cos g − sin g) / (cos g + x sin g)).
  const { bits } = pass;
  const { seed, sin, cos } = seedNear(Math.atan(x.estimate(Math.max(0, x.magnitude - 500))), pass);
  const num = x.multiply(cos, bits).add(sin.negate(), bits);
  const den = cos.add(x.multiply(sin, bits), bits);
  return seed.add(smallInverse(num, den, true, pass), bits);
}

/** ln(base + step) − ln(base) for a small step, as 2 atanh(step / (2 base + step)). */
export function ballLnStep(step: Ball, pass: Pass, base = ONE): Ball {
  return smallInverse(step, base.timesPowerOfTwo(1).add(step, pass.bits), false, pass).timesPowerOfTwo(1);
}

/** For x above zero. */
export function ballLn(x: Ball, pass: Pass): Ball {
  const seed = Ball.seed(Math.log(x.estimate(x.magnitude)) + x.magnitude * Math.LN2, pass.bits);
  const base = ballExp(seed, pass);
  return seed.add(ballLnStep(x.add(base.negate(), pass.bits), pass, base), pass.bits);
}

/** For x above zero, and `degree × bits` within `MAX_INTEGER_BITS`. */
export function ballRoot(x: Ball, degree: number, { bits, budget }: Pass): Ball {
  budget.spend(rootCost(bits, degree));
  const exponent = Math.floor(x.magnitude / degree) - bits;
  const root = floorRoot(shift(x.mid, x.exponent - exponent * degree), degree);
  // A root's relative error is at most that of its argument.
  return new Ball(root, quotient(root.add(INT_1).multiply(x.radius), x.mid).add(INT_2), exponent);
}
