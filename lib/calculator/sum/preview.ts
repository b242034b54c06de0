/** All that the display says about a sum before =. One quick budget pays for the lot, so no sum can stall the keys. */
import { Decimal } from '@/lib/decimal/decimal';
import { toDisplayDigits } from '@/lib/decimal/digits';

import type { CalcSettings } from '../calculate';
import { evaluate } from '../evaluator';
import { nameValue, provedPart } from '../exact';
import { OPERATORS } from '../operations';
import { dangles, dropTrailing, isOpening, type Pieces } from '../pieces';
import type { Pass } from '../real/pass';
import { refine } from '../refine';
import { certainDigits, type Rounder, type Shown } from '../shown';
import type { ShareTree, Tree } from '../tree';
import { parsePieces } from './reading';
import { endsInLateCall } from './strokes';

/** `percent`% of `total` is `amount`. */
export type Share = Record<'percent' | 'total' | 'amount', Shown>;

/** Whatever the budget did not reach is missing. The digits are paid for first. */
export interface Preview {
  shown?: Shown;
  /** The exact form of rounded digits. */
  form?: string;
  /** The last percentage that was taken of a running total. */
  share?: Share;
}

const HUNDRED = Decimal.from(100);

function lastShare(tree: Tree): ShareTree | undefined {
  if (tree.kind === 'share') return tree;
  if (tree.kind === 'binary') return lastShare(tree.right) ?? lastShare(tree.left);
  return 'operand' in tree ? lastShare(tree.operand) : undefined;
}

function explainShare({ left, right }: ShareTree, round: Rounder, pass: Pass): Share | undefined {
  const [whole, part] = [evaluate(left, pass), evaluate(right, pass)];
  const values = [OPERATORS['×'](part, HUNDRED, pass), whole, OPERATORS['×'](part, whole, pass)];
  const [percent, total, amount] = values.map((value) => certainDigits(value, round, pass));
  return percent && total && amount && { percent, total, amount };
}

/** It passes over what is still waiting for a number at the end, and is quiet about errors. */
export function preview(pieces: Pieces, { angle, decimals }: CalcSettings): Preview {
  const found: Preview = {};
  const tree = parsePieces(dropTrailing(pieces, (piece) => dangles(piece) || isOpening(piece)));
  if (!tree.ok || endsInLateCall(pieces)) return found;

  const round: Rounder = (value) => toDisplayDigits(value, decimals);
  const share = lastShare(tree.value);
  refine(tree.value, angle, 'quick', {
    answer(value, pass) {
      found.shown ??= certainDigits(value, round, pass);
      if (!found.shown) return undefined;
      // Reducing a long fraction would cost more than the budget.
      const isLong = value instanceof Decimal && !value.isShort;
      if (found.shown.rounded && !isLong) found.form = nameValue(provedPart(value));
      if (share && !(found.share ??= explainShare(share, round, pass))) return undefined;
      // Only a pass with algebra can name a root or π.
      return value instanceof Decimal || pass.triesAlgebra ? found : undefined;
    },
  });
  return found;
}
