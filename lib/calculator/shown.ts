/** Which digits of a value may be shown, and whether they are all there is. */
import { Decimal } from '@/lib/decimal/decimal';
import type { Digits } from '@/lib/decimal/digits';

import type { Ball } from './real/ball';
import { productCost } from './real/budget';
import { lengthOf } from './real/fraction';
import type { Pass } from './real/pass';
import type { Real } from './real/real';

export interface Shown {
  /** Plain ASCII with no grouping: `-1234.5`, `1.5E-9`. */
  text: string;
  /** False only if the text is proved to be the whole value. */
  rounded: boolean;
}

export type Rounder = (value: Decimal) => Digits;

/** 2^−665 is just under 1E−200. */
const NARROW_BITS = 665;

/** Undefined while another pass might change the digits, or prove them whole. */
export function certainDigits(value: Real, round: Rounder, pass: Pass): Shown | undefined {
  if (value instanceof Decimal) {
    if (!value.isShort) pass.budget.spend(2 * productCost(lengthOf(value)));
    const { text, rounding } = round(value);
    return { text, rounded: rounding !== 0 };
  }
  if (value.holdsZero) return undefined;
  pass.budget.spend(2 * productCost(pass.bits + Math.abs(value.magnitude)));
  const inner = round(value.point(-1));
  const outer = round(value.point(1));
  const holdsText = inner.rounding >= 0 && outer.rounding <= 0;
  if (inner.text !== outer.text || (holdsText && !pass.triesAlgebra)) return undefined;
  return { text: inner.text, rounded: true };
}

export const isNearlyZero = (ball: Ball) => ball.holdsZero && ball.magnitude <= -NARROW_BITS;

/** For a ball that no pass could move off zero or off a rounding tie: it shows as that point does, marked as rounded. */
export function nearestDigits(ball: Ball, round: Rounder): Shown | undefined {
  if (isNearlyZero(ball)) return { text: '0', rounded: true };
  if (ball.holdsZero) return undefined;
  const { text } = round(ball.point(1));
  const isNarrow = ball.goodBits >= NARROW_BITS && ball.errorMagnitude <= -NARROW_BITS;
  return isNarrow || round(ball.point(-1)).text === text ? { text, rounded: true } : undefined;
}
