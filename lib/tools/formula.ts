/** Builds sums for the evaluator, in the tools whose fields may hold a value that is no fraction. */
import type { Tree } from '@/lib/calculator';
import type { Operator } from '@/lib/calculator/tokens';
import { Decimal } from '@/lib/decimal';

/** A `Decimal` here is never negative. */
type Term = Tree | Decimal;

const literal = (digits: object): Tree => ({ kind: 'number', at: 0, text: digits.toString() });
const treeOf = (term: Term): Tree => (term instanceof Decimal ? over(literal(term.num), literal(term.den)) : term);

const joinedBy =
  (operator: Operator) =>
  (left: Term, right: Term): Tree => ({ kind: 'binary', at: 0, operator, left: treeOf(left), right: treeOf(right) });

export const plus = joinedBy('+');
export const minus = joinedBy('−');
export const times = joinedBy('×');
export const over = joinedBy('÷');
export const sizeOf = (operand: Tree): Tree => ({ kind: 'call', at: 0, name: 'abs', operand });
