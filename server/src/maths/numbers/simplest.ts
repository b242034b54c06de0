/** The simplest way to write a value exactly. */
import type { Tree } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { formOf, fractionOf, nearValue } from '../exact';
import { readExpression } from '../question/paper';
import { call, hasSign, negate, numberTree, over, raise, times, type Notation } from '../trees';
import { Unsolvable } from '../working';

export const ROOT_INDEX = { '√': 2, '∛': 3, '∜': 4 } as const;
const MAX_SEARCHED = 1e10;

/** The greatest whole number whose power of `index` divides the whole number `value`, if `value` is short. */
export function greatestRootIn(value: Decimal, index: number): Decimal | undefined {
  const size = value.abs().toCount();
  if (size > MAX_SEARCHED) return undefined;
  let root = Math.ceil(size ** (1 / index));
  while (root > 1 && size % root ** index !== 0) root--;
  return Decimal.from(root);
}

/** A multiple of one cube or fourth root, which the evaluator can prove but has no name for: 3∛(2). */
function higherRoot(tree: Tree, sign: '∛' | '∜'): Tree | undefined {
  const index = ROOT_INDEX[sign];
  const power = hasSign(tree, sign) ? fractionOf(raise(tree, index))?.abs() : undefined;
  if (!power) return undefined;
  const below = Decimal.from(power.den);
  const radicand = power.multiply(below.pow(index));
  const outside = greatestRootIn(radicand, index);
  if (!outside) return undefined;

  const { num, den } = outside.divide(below).reduced();
  const root = call(sign, numberTree(radicand.divide(outside.pow(index))));
  const above = num.equals(1) ? root : times(numberTree(Decimal.from(num)), root);
  const size = den.equals(1) ? above : over(above, numberTree(Decimal.from(den)));
  return nearValue(tree, 1).sign < 0 ? negate(size) : size;
}

/** A fraction, a sum of square roots, a multiple of π or of one higher root. Undefined for any other value. */
export function simplest(tree: Tree, notation: Notation): Tree | undefined {
  const fraction = fractionOf(tree);
  if (fraction) return numberTree(fraction, notation);
  const form = formOf(tree);
  return form ? readExpression(form) : (higherRoot(tree, '∛') ?? higherRoot(tree, '∜'));
}

export function requireSimplest(tree: Tree, notation: Notation): Tree {
  const simple = simplest(tree, notation);
  if (!simple) throw new Unsolvable('no short exact form');
  return simple;
}
