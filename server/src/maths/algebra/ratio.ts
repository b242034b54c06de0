/** A tree as one polynomial over another. */
import type { Tree } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { requireFraction } from '../exact';
import { contains, hasLetter, isOperation, literal, over } from '../trees';
import { Unsolvable } from '../working';
import { MAX_DEGREE, Polynomial } from './polynomial';

export interface Ratio {
  above: Polynomial;
  below: Polynomial;
}

function invert({ above, below }: Ratio): Ratio {
  if (above.degree < 0) throw new Unsolvable('division by zero');
  return { above: below, below: above };
}

/** Nothing is cancelled, so that the steps can show it. */
export function ratioOf(tree: Tree): Ratio {
  if (tree.kind === 'unknown') return { above: Polynomial.term(Decimal.ONE, 1), below: Polynomial.ONE };
  if (!hasLetter(tree) && !isOperation(tree, '÷'))
    return { above: Polynomial.term(requireFraction(tree)), below: Polynomial.ONE };
  if (tree.kind === 'postfix' && tree.sign === '%') return ratioOf(over(tree.operand, literal(100)));
  if (tree.kind === 'negate') {
    const { above, below } = ratioOf(tree.operand);
    return { above: above.negate(), below };
  }
  if (tree.kind !== 'binary') throw new Unsolvable('a letter inside a function');

  const left = ratioOf(tree.left);
  if (tree.operator === '^') {
    const exponent = requireFraction(tree.right);
    const count = exponent.abs().toCount();
    if (!exponent.isWhole() || count > MAX_DEGREE) throw new Unsolvable('not a small whole power');
    const { above, below } = exponent.sign < 0 ? invert(left) : left;
    return { above: above.pow(count), below: below.pow(count) };
  }
  const right = tree.operator === '÷' ? invert(ratioOf(tree.right)) : ratioOf(tree.right);
  if (isOperation(tree, '×', '÷'))
    return { above: left.above.multiply(right.above), below: left.below.multiply(right.below) };

  const below = left.below.commonMultiple(right.below);
  const lift = (part: Ratio) => part.above.multiply(below.divide(part.below).quotient);
  return { above: lift(left).add(tree.operator === '+' ? lift(right) : lift(right).negate()), below };
}

/** Whether some value of the letter may leave `tree` with no value. */
export const dividesByLetter = (tree: Tree) =>
  contains(
    tree,
    (node) =>
      (isOperation(node, '÷') && hasLetter(node.right)) ||
      (isOperation(node, '^') && hasLetter(node.left) && requireFraction(node.right).sign <= 0),
  );

/** `tree` does not divide by its letter. */
export function polynomialOf(tree: Tree): Polynomial {
  const { above, below } = ratioOf(tree);
  if (below.degree !== 0) throw new Unsolvable('not a polynomial');
  return above.scale(below.coefficient(0).reciprocal());
}
