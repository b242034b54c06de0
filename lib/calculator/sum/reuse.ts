/** An earlier result as part of a new sum. */
import { toSignificantDigits } from '@/lib/decimal/digits';

import { treeOf } from '../details';
import type { KeptResult } from '../keep';
import type { Pieces, Stroke } from '../pieces';
import { refine } from '../refine';
import { certainDigits } from '../shown';

const LONGEST_PLAIN = 16;
const SHORT_DIGITS = 6;
const LONGEST_WHOLE_PART = 10;

/** The strokes that key in exactly this value, if it is a short decimal. */
export function strokesOf({ value }: KeptResult): Stroke[] | undefined {
  const isShort = 'exact' in value && value.exact.length <= LONGEST_PLAIN && !value.exact.includes('/');
  return isShort ? ([...value.exact.replace('-', '−')] as Stroke[]) : undefined;
}

/** The same value under a short text: six digits, or as many as an amount of money needs. */
export function shorten(result: KeptResult): KeptResult {
  const wholeDigits = result.text.replace('-', '').search(/\D|$/);
  const count = wholeDigits > LONGEST_WHOLE_PART ? SHORT_DIGITS : Math.max(SHORT_DIGITS, wholeDigits + 2);
  const short = refine(treeOf(result.value), 'deg', 'quick', {
    answer: (value, pass) => certainDigits(value, (exact) => toSignificantDigits(exact, count), pass),
  });
  return short.ok ? { ...result, ...short.value } : result;
}

/** Plain digits where they are the whole value. A negative result is one piece, so that its square is positive. */
export function piecesOf(result: KeptResult): Pieces {
  const strokes = strokesOf(result);
  if (!strokes) return [shorten(result)];
  return strokes[0] === '−' ? [{ ...result, text: strokes.join('').replace('−', '-'), rounded: false }] : strokes;
}
