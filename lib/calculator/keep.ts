/** A finished result: its digits, and its value in the form in which later sums reuse it. */
import { Decimal } from '@/lib/decimal/decimal';
import { toDisplayDigits } from '@/lib/decimal/digits';

import type { CalcSettings } from './calculate';
import type { ValueOrError } from './errors';
import { toKept, type KeptValue } from './kept-value';
import type { Real } from './real/real';
import { refine } from './refine';
import { certainDigits, nearestDigits, type Rounder, type Shown } from './shown';
import type { Tree } from './tree';

/** A result's full value, and the text that stands for it. */
export interface KeptResult extends Shown {
  value: KeptValue;
}

/** 250 digits. */
const WANTED_BITS = 831;

export function keep(tree: Tree, { angle, decimals }: CalcSettings): ValueOrError<KeptResult> {
  const round: Rounder = (value) => toDisplayDigits(value, decimals);
  /** The latest pass whose digits were certain. Fewer bits than wanted are still true to their error bound. */
  let certain: { shown: Shown; value: Real; bits: number } | undefined;

  const outcome = refine<{ shown: Shown; value: Real }>(tree, angle, 'full', {
    answer(value, pass) {
      const shown = certainDigits(value, round, pass);
      if (!shown) return undefined;
      // If one more pass does not win back what cancelled, an earlier result is the limit.
      const isLastTry = certain !== undefined && certain.bits >= WANTED_BITS;
      certain = { shown, value, bits: pass.bits };
      return value instanceof Decimal || value.goodBits >= WANTED_BITS || isLastTry ? certain : undefined;
    },
    lastWord(value) {
      const shown = nearestDigits(value, round);
      return certain ?? (shown && { shown, value });
    },
  });
  return outcome.ok ? { ok: true, value: { ...outcome.value.shown, value: toKept(outcome.value.value) } } : outcome;
}
