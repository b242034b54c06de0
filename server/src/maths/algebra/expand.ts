/** Expanding and collecting, from the innermost brackets out, with a line of working for each round. */
import type { Tree } from '@/lib/calculator';

import { requireFraction } from '../exact';
import {
  contains,
  hasLetter,
  isOperation,
  isSum,
  mapOperands,
  raise,
  summandsOf,
  sumOf,
  times,
  write,
  type Summand,
} from '../trees';
import { Unsolvable } from '../working';
import { crossMultiply, summandOf, type Style, type Term } from './polynomial';
import { polynomialOf } from './ratio';

const MAX_ROUNDS = 16;

/** The terms of a sum, in the order written. */
export const termsOf = (tree: Tree): Term[] =>
  summandsOf(tree).flatMap((summand) => polynomialOf(sumOf([summand])).terms);

/** One line of working. */
class Round {
  readonly actions = new Set<string>();

  constructor(private readonly style: Style) {}

  advance(tree: Tree): Tree {
    const summands = summandsOf(tree);
    const opened = sumOf(summands.flatMap((summand) => this.open(summand)));
    if (write(opened) !== write(tree)) return opened;
    const collected = polynomialOf(tree);
    if (summands.length === Math.max(1, collected.terms.length)) return tree;
    this.actions.add('collect like terms');
    return collected.toTree(this.style);
  }

  private open({ isNegative, tree }: Summand): Summand[] {
    const signed = (terms: readonly Term[]) =>
      terms
        .map((term) => summandOf(term, this.style))
        .map((each) => ({ ...each, isNegative: each.isNegative !== isNegative }));
    if (!contains(tree, (node) => isSum(node) && hasLetter(node))) return signed(polynomialOf(tree).terms);

    const inside = mapOperands(tree, (operand) => this.advance(operand));
    if (write(inside) !== write(tree)) return [{ isNegative, tree: inside }];
    if (isOperation(tree, '^')) {
      const count = requireFraction(tree.right).toCount();
      if (count === 2 || count === 3) {
        this.actions.add('write the power as a product');
        return [{ isNegative, tree: times(tree.left, raise(tree.left, count - 1)) }];
      }
    }
    this.actions.add(
      isSum(tree) ? 'remove the brackets' : isOperation(tree, '÷') ? 'divide each term' : 'expand the brackets',
    );
    return signed(isOperation(tree, '×') ? crossMultiply(termsOf(tree.left), termsOf(tree.right)) : termsOf(tree));
  }
}

/** Works an expression, or both sides of an equation together, until no brackets or like terms are left. */
export function expand(start: readonly Tree[], style: Style): { steps: string[]; sides: readonly Tree[] } {
  const writeLine = (sides: readonly Tree[]) => sides.map(write).join(' = ');
  const steps: string[] = [];
  for (let sides = start; steps.length <= MAX_ROUNDS;) {
    const round = new Round(style);
    const next = sides.map((side) => round.advance(side));
    if (writeLine(next) === writeLine(sides)) return { steps, sides };
    const action = [...round.actions].join(' and ') || 'simplify each term';
    steps.push(`${action.charAt(0).toUpperCase()}${action.slice(1)}: ${writeLine(next)}`);
    sides = next;
  }
  throw new Unsolvable('too many steps');
}
