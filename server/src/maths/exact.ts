/** Exact values from the evaluator, and how a textbook writes them. */
import bigInt from 'big-integer';

import { calculate, keep, parseText, type Tree } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';
import type { Integer } from '@/lib/decimal/integer';

/** Thrown where the rules do not reach. `solveText` catches it. */
export class Unsolvable extends Error {}

/** With `decimal`, a number that ends is written 1.25. Every other is written 5/4. */
export type Notation = 'decimal' | 'fraction';

/** Keeps every fraction short enough for `Decimal.reduced` to reach its lowest terms. */
const MAX_CHARACTERS = 80;

export function parse(text: string, unknown?: string): Tree {
  const tree = parseText(text, { decimalMark: '.', unknown });
  if (!tree.ok) throw new Unsolvable(tree.error.cause);
  return tree.value;
}

export function operandsOf(tree: Tree): Tree[] {
  if ('left' in tree) return [tree.left, tree.right];
  return 'operand' in tree ? [tree.operand] : [];
}

export function mapOperands(tree: Tree, change: (operand: Tree) => Tree): Tree {
  if ('left' in tree) return { ...tree, left: change(tree.left), right: change(tree.right) };
  return 'operand' in tree ? { ...tree, operand: change(tree.operand) } : tree;
}

/** Every node, operands first. */
export const nodesOf = (tree: Tree): Tree[] => [...operandsOf(tree).flatMap(nodesOf), tree];

export function exactValue(tree: Tree): Decimal {
  const kept = keep(tree, 'rad');
  if (!kept.ok) throw new Unsolvable(kept.error.cause);
  if (!('exact' in kept.value)) throw new Unsolvable('not a fraction');
  return workable(Decimal.from(kept.value.exact));
}

/** `value` in lowest terms. */
export function workable(value: Decimal): Decimal {
  const reduced = value.reduced();
  if (`${reduced.num}${reduced.den}`.length > MAX_CHARACTERS) throw new Unsolvable('too many digits');
  return reduced;
}

/** Asks the evaluator, so it holds for roots too. */
export function areEqual(left: Tree, right: Tree): boolean {
  const difference = calculate({ kind: 'binary', at: 0, operator: '−', left, right }, { angle: 'rad', decimals: 10 });
  return difference.ok && difference.value.text === '0';
}

export const whole = (value: Integer) => Decimal.scaled(value, 0);

export function commonDenominator(values: readonly Decimal[]): Decimal {
  return whole(values.reduce((common, value) => bigInt.lcm(common, value.reduced().den), bigInt.one));
}

/** Of whole numbers. */
export function greatestFactor(values: readonly Decimal[]): Decimal {
  return whole(values.reduce((common, value) => bigInt.gcd(common, value.nearestInteger()), bigInt.zero));
}

export function writeNumber(value: Decimal, notation: Notation = 'fraction'): string {
  const { num, den } = value.reduced();
  const text = notation === 'decimal' || value.isWhole() ? value.toString() : `${num}/${den}`;
  return text.replace('-', '−');
}

/** The number as it stands after an operator or under a power: `3`, `(−3)`, `(1/3)`. */
export function writeOperand(value: Decimal, notation?: Notation): string {
  const text = writeNumber(value, notation);
  return /[−/]/.test(text) ? `(${text})` : text;
}

/** `= 1.25` or `≈ 0.333333`, for an exact number as text. */
export function writeAsDecimal(exact: string): string {
  const shown = calculate(parse(exact), { angle: 'rad', decimals: 6 });
  if (!shown.ok) throw new Unsolvable(shown.error.cause);
  return `${shown.value.rounded ? '≈' : '='} ${shown.value.text.replaceAll('-', '−')}`;
}
