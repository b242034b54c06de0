/** What can be said about a result beyond its figure. */
import { Decimal } from '@/lib/decimal/decimal';

import { calculate, calculateDigits, type CalcSettings, type Shown } from './calculate';
import type { Outcome } from './errors';
import { fromKept, type KeptValue } from './kept-value';
import type { ResultPiece } from './pieces';
import type { ShareTree, Tree } from './tree';

export const DETAIL_DIGITS = 50;
/** Above and below the line together. */
const SHORT_FRACTION_DIGITS = 24;

// No angle unit can change a kept value.
const treeOf = (value: KeptValue): Tree => ({ kind: 'result', at: 0, value });

/** An earlier result, rounded as the decimals setting now asks. */
export function withDecimals(result: ResultPiece, decimals: number): ResultPiece {
  const shown = calculate(treeOf(result.value), { angle: 'deg', decimals });
  return shown.ok ? { ...result, ...shown.value } : result;
}

export const longDigits = (value: KeptValue): Outcome<Shown> => calculateDigits(treeOf(value), 'deg', DETAIL_DIGITS);

/** In lowest terms, as `-100/3`. A whole number has none. */
export function shortFraction(value: KeptValue): string | undefined {
  const real = fromKept(value);
  if (!(real instanceof Decimal) || real.isWhole()) return undefined;
  const { num, den } = real.reduced();
  const text = `${num.toString()}/${den.toString()}`;
  return text.replace(/\D/g, '').length <= SHORT_FRACTION_DIGITS ? text : undefined;
}

function lastShare(tree: Tree): ShareTree | undefined {
  if (tree.kind === 'share') return tree;
  if (tree.kind === 'binary') return lastShare(tree.right) ?? lastShare(tree.left);
  return 'operand' in tree ? lastShare(tree.operand) : undefined;
}

/** The last percentage that was taken of a running total: `percent`% of `total` is `amount`. */
export function explainShare(
  tree: Tree,
  settings: CalcSettings,
): { percent: Shown; total: Shown; amount: Shown } | undefined {
  const share = lastShare(tree);
  if (!share) return undefined;
  const { at, left, right } = share;
  const times = (factor: Tree): Tree => ({ kind: 'binary', at, operator: '×', left: right, right: factor });
  const percent = calculate(times({ kind: 'number', at, text: '100' }), settings);
  const total = calculate(left, settings);
  const amount = calculate(times(left), settings);
  if (!percent.ok || !total.ok || !amount.ok) return undefined;
  return { percent: percent.value, total: total.value, amount: amount.value };
}
