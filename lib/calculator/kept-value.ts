/** A result as it is stored and reused: plain JSON that depends on no other row and no setting. */
import { Decimal } from '@/lib/decimal/decimal';
import { integer } from '@/lib/decimal/integer';

import { Ball } from './real/ball';
import type { Real } from './real/real';

/**
 * Either an exact number as `Decimal.toString` writes it, or the ball (mid ± radius) × 2^exponent
 * with its integers in decimal.
 */
export type KeptValue = { exact: string } | { mid: string; radius: string; exponent: number };

const restored = new WeakMap<KeptValue, Real>();

export function toKept(value: Real): KeptValue {
  if (value instanceof Decimal) return { exact: value.toString() };
  return { mid: value.mid.toString(), radius: value.radius.toString(), exponent: value.exponent };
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
