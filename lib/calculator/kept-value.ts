/** A result as it is stored and reused: plain JSON that depends on no other row and no setting. */
import { Decimal } from '@/lib/decimal/decimal';
import { integer } from '@/lib/decimal/integer';

import { Proved } from './algebra/prove';
import { writeForm } from './algebra/write';
import { MAX_LENGTH } from './limits';
import { Ball } from './real/ball';
import { lengthOf } from './real/fraction';
import type { Real } from './real/real';

/**
 * Either a fraction as `Decimal.toString` writes it, or the ball (mid ± radius) × 2^exponent with its
 * integers in decimal. `form` is a sum, in radians, whose value is exactly the one in the ball.
 */
export type KeptValue = { exact: string } | { mid: string; radius: string; exponent: number; form?: string };

/** A fraction is kept whole up to 10,000 digits above and below the line. */
const MAX_FRACTION_BITS = 33_220;
/** Anything else is kept to 250 digits, with some to spare so that a long chain of results does not wear them down. */
const KEPT_BITS = 880;

const restored = new WeakMap<KeptValue, Real>();

export function toKept(value: Real): KeptValue {
  if (value instanceof Decimal) {
    const fraction = value.reduced();
    const fits = lengthOf(fraction) <= MAX_FRACTION_BITS;
    return fits ? { exact: fraction.toString() } : toKept(Ball.fromDecimal(fraction, KEPT_BITS));
  }
  const { mid, radius, exponent } = value.trim(KEPT_BITS);
  const ball = { mid: mid.toString(), radius: radius.toString(), exponent };
  const form = value instanceof Proved && writeForm(value.form);
  return form && form.length <= MAX_LENGTH ? { ...ball, form } : ball;
}

/** Reads the digits once, however many key presses use the result. */
export function fromKept(kept: KeptValue): Real {
  let value = restored.get(kept);
  if (!value) {
    value =
      'exact' in kept ? Decimal.from(kept.exact) : new Ball(integer(kept.mid), integer(kept.radius), kept.exponent);
    restored.set(kept, value);
  }
  return value;
}
