/** A tree's value in the form in which later sums reuse it. */
import { Decimal } from '@/lib/decimal/decimal';

import type { Outcome } from './errors';
import { toKept, type KeptValue } from './kept-value';
import type { Ball } from './real/ball';
import { lengthOf } from './real/exact';
import { ASSUMING_BITS, DOUBT, type AngleUnit, type Pass } from './real/pass';
import { decideSign, toBall, type Real } from './real/real';
import { refine } from './refine';
import type { Tree } from './tree';

/** A fraction is kept whole up to 10,000 digits above and below the line. */
const MAX_FRACTION_BITS = 33_220;
/** Anything else is kept to 250 digits, */
const WANTED_BITS = 831;
/** with some to spare so that a long chain of results does not wear them down. */
const KEPT_BITS = 880;

export function keep(tree: Tree, angle: AngleUnit): Outcome<KeptValue> {
  let best: Ball | undefined;

  const conclude = (value: Real, pass: Pass): Real => {
    const fraction = value instanceof Decimal && value.reduced();
    if (fraction && lengthOf(fraction) <= MAX_FRACTION_BITS) return fraction;

    const previous = best;
    const ball = toBall(value, pass);
    best = undefined;
    const isZero = decideSign(ball, pass) === 0;
    best = ball.trim(KEPT_BITS);
    if (pass.bits < ASSUMING_BITS) throw DOUBT;
    if (!isZero && best.goodBits >= WANTED_BITS) return best;
    // More bits cannot improve on the earlier results that went in, and a zero has no last digit.
    const isLimited = previous && previous.errorMagnitude - best.errorMagnitude < 64;
    if (isLimited || (isZero && pass.bits > ASSUMING_BITS)) return best;
    throw DOUBT;
  };

  const outcome = refine(tree, angle, conclude);
  if (outcome.ok) return { ok: true, value: toKept(outcome.value) };
  // Fewer digits than wanted are still true to their error bound.
  return best && outcome.error.cause === 'too-complex' ? { ok: true, value: toKept(best) } : outcome;
}
