/** Steps for an expression in one letter: expanded, simplified or factorised. */
import type { Tree } from '@/lib/calculator';

import { check } from '../exact';
import { obeyOnly, type Instruction } from '../question/instruction';
import { contains, hasLetter, isFraction, isOperation, isSum, summandsOf, write } from '../trees';
import { NO_FACTORS, Unsolvable, type Rewritten, type Working } from '../working';
import { expand, termsOf } from './expand';
import { factorise } from './factorise';
import { divideOut, isQuotientOfPolynomials, simplifyFraction } from './fractions';
import type { Style } from './polynomial';
import { dividesByLetter, polynomialOf } from './ratio';

function isRising(sum: Tree): boolean {
  return termsOf(sum).every(({ power }, index, terms) => power > (terms[index - 1]?.power ?? -1));
}

function expanded(tree: Tree, style: Style): Rewritten {
  const polynomial = polynomialOf(tree);
  const { steps, sides } = expand([tree], style);
  const [collected = tree] = sides;
  const result = polynomial.toTree({ ...style, isRising: isRising(collected) });
  if (write(result) !== write(collected)) steps.push(`Put the highest power first: ${write(result)}`);
  return { steps, result };
}

function factorised(tree: Tree, style: Style, extent?: 'common factor'): Rewritten | undefined {
  const start = expanded(tree, style);
  const polynomial = polynomialOf(start.result);
  if (polynomial.terms.length < 2) throw new Unsolvable('one term');
  const { steps, result } = factorise(polynomial, { ...style, isRising: isRising(start.result) }, extent);
  return steps.length > 0 ? { steps: [...start.steps, ...steps], result } : undefined;
}

export function workExpression(tree: Tree, instruction: Instruction, style: Style): Working {
  const { tasks, form } = instruction;
  const finish = ({ steps, result }: Rewritten): Working => {
    check(tree, result);
    const answer = write(result);
    const isDone = steps.length === 0 && tasks.has('simplify');
    return { steps: isDone ? [`${answer} is already in its simplest form`] : steps, answer };
  };

  const summands = summandsOf(tree);
  const hasBrackets = summands.some((each) => contains(each.tree, isSum));
  const hasFraction = contains(tree, (node) => isOperation(node, '÷') && hasLetter(node));
  if (form && !(form === 'fraction' && hasFraction)) throw new Unsolvable('not a number');
  if (form || dividesByLetter(tree)) {
    obeyOnly(instruction, ['evaluate', 'simplify', 'factorise', 'form']);
    const isDivision = !form && isQuotientOfPolynomials(tree) && (!tasks.has('simplify') || !isFraction(tree));
    return finish((isDivision && divideOut(tree, style)) || simplifyFraction(tree, style));
  }
  if (tasks.has('common factor')) {
    obeyOnly(instruction, ['common factor']);
    // The common factor of x(x + 1) + 2(x + 1) is a bracket, which only full factorising finds.
    const product = factorised(tree, style, hasBrackets ? undefined : 'common factor');
    if (!product) throw new Unsolvable('no common factor');
    return finish(product);
  }
  if (tasks.has('factorise')) {
    obeyOnly(instruction, ['factorise', 'simplify']);
    const product = factorised(tree, style);
    if (product) return finish(product);
    const { steps, answer } = finish(expanded(tree, style));
    const verdict = `${answer} has no common factor, and no brackets with whole numbers multiply to give it`;
    return { steps: [...steps, verdict], answer: NO_FACTORS };
  }
  if (hasFraction && !tasks.has('expand')) return finish(simplifyFraction(tree, style));

  // With no instruction, all that can be asked of a sum with no brackets or like terms is its factors.
  const isCollected = !hasBrackets && summands.length === polynomialOf(tree).terms.length;
  const rewritten = tasks.size === 0 && isSum(tree) && isCollected ? factorised(tree, style) : expanded(tree, style);
  if (!rewritten) throw new Unsolvable('nothing to work out');
  return finish(rewritten);
}
