/** What can be said about a result beyond its figure. */
import { localizeAll, type NumberStyle } from '@/lib/decimal/number-style';

import { calculate, calculateDigits } from './calculate';
import type { ValueOrError } from './errors';
import { exactForm } from './exact';
import type { KeptValue } from './kept-value';
import type { KeptResult } from './keep';
import type { Shown } from './shown';
import type { Tree } from './tree';

export const DETAIL_DIGITS = 50;
/** A form with more digits is no easier to take in than the figure itself. */
const GLANCE_DIGITS = 10;
/** A kept fraction of more characters has no short form, and reducing it again would be slow. */
const LONGEST_NAMED = 100;

/** No angle unit can change the value of this tree. */
export const treeOf = (value: KeptValue): Tree => ({ kind: 'result', at: 0, value });

/** An earlier result, rounded as the decimals setting now asks. */
export function withDecimals(result: KeptResult, decimals: number): KeptResult {
  const shown = calculate(treeOf(result.value), { angle: 'deg', decimals }, 'quick');
  // Only a fraction is exactly its digits, whatever an entry of an older format says.
  return { ...result, ...(shown.ok ? shown.value : { rounded: result.rounded || !('exact' in result.value) }) };
}

export const longDigits = (value: KeptValue): ValueOrError<Shown> =>
  calculateDigits(treeOf(value), 'deg', DETAIL_DIGITS);

/** The exact form of a result, as `-100/3` or `2√(2)`. A whole number has none. */
export function formOfResult(value: KeptValue): string | undefined {
  if ('exact' in value && value.exact.length > LONGEST_NAMED) return undefined;
  const form = exactForm(treeOf(value), 'deg', 'quick');
  return form && !/^-?\d+$/.test(form) ? form : undefined;
}

/** A form as it is written on paper: `−100/3`, `2√2`. */
export const writeExact = (form: string, style: NumberStyle) =>
  localizeAll(form.replace(/√\((\d+)\)/g, '√$1').replace(/-/g, '−'), style);

/** The form that goes beside a figure, where it says more than the figure does. */
export function formBeside(shown: Shown, form: string | undefined, style: NumberStyle): string | undefined {
  return shown.rounded && form && form.replace(/\D/g, '').length <= GLANCE_DIGITS ? writeExact(form, style) : undefined;
}
