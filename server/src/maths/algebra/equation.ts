/** Steps for an equation in one letter, by the shortest way or the one asked for. Every root is put back as a check. */
import type { Tree } from '@/lib/calculator';

import { check, isDefined } from '../exact';
import { asDecimal, present } from '../numbers/present';
import { requireSimplest } from '../numbers/simplest';
import type { Method } from '../question/phrases';
import type { Question } from '../question/question';
import {
  contains,
  hasLetter,
  isOperation,
  isSum,
  join,
  letterFactorsOf,
  mapOperands,
  nodesOf,
  numberTree,
  substitute,
  summandsOf,
  unsigned,
  write,
  writeEqual,
} from '../trees';
import { ANY_NUMBER, NO_REAL_SOLUTION, NO_SOLUTION, Unsolvable, type Working } from '../working';
import { Balance } from './balance';
import { expand } from './expand';
import { clearDenominators } from './fractions';
import type { Style } from './polynomial';
import { bySquareRoot, byZeroProduct, solveByMethod } from './quadratic';
import { dividesByLetter, polynomialOf } from './ratio';

type Verdict = typeof ANY_NUMBER | typeof NO_SOLUTION;

function balanceOf(sides: readonly Tree[], style: Style, steps: string[]): Balance {
  const [left, right] = sides.map(polynomialOf);
  if (!left || !right) throw new RangeError('An equation has two sides');
  const balance = new Balance(left, right, style, steps);
  if (right.degree > left.degree) balance.move('Swap the sides', right, left);
  return balance;
}

/** (x + 2)(x − 3) = 0 is solved as it stands. */
function fromProduct(sides: readonly Tree[], style: Style, steps: string[]): Tree[] | undefined {
  const product = sides.find(hasLetter);
  if (!product || !sides.some((side) => write(side) === '0')) return undefined;
  const degrees = letterFactorsOf(product).map((factor) => polynomialOf(factor).degree);
  const whole = polynomialOf(product).degree;
  const isSplit = degrees.every((degree) => degree > 0 && degree <= 2 && degree < whole);
  return isSplit ? byZeroProduct(product, style, steps) : undefined;
}

/** In 2(x + 5)² − 1 = 7 the bracket is treated as the letter, and never expanded. */
function fromSquare(sides: readonly Tree[], style: Style, steps: string[]): Tree[] | undefined {
  const nodes = sides.flatMap(nodesOf);
  const [square, ...otherPowers] = nodes.filter((node) => isOperation(node, '^')).filter(hasLetter);
  const isOnlyLetter = nodes.filter((node) => node.kind === 'unknown').length === 1;
  if (!square || otherPowers.length > 0 || !isOnlyLetter || !isSum(square.left)) return undefined;
  if (!sides.some((side) => polynomialOf(side).degree === 2)) return undefined;

  const hide = (tree: Tree): Tree => (tree === square.left ? style.base : mapOperands(tree, hide));
  const balance = balanceOf(sides.map(hide), { ...style, base: square.left }, steps);
  balance.isolate();
  return bySquareRoot(square.left, balance.right.coefficient(0), style, steps);
}

function withoutDenominators(sides: readonly Tree[], style: Style, steps: string[]): readonly Tree[] {
  const hasLongNumerator = sides
    .flatMap(summandsOf)
    .some(({ tree }) => isOperation(tree, '÷') && hasLetter(tree) && contains(tree.left, isSum));
  if (!hasLongNumerator && !sides.some(dividesByLetter)) return sides;
  const { denominator, cleared } = clearDenominators(sides, style);
  cleared.forEach((side, index) => check(join(sides[index] as Tree, '×', denominator), side));
  steps.push(`Multiply both sides by ${write(denominator)}: ${cleared.map(write).join(' = ')}`);
  return cleared;
}

function fromExpansion(sides: readonly Tree[], style: Style, steps: string[], method?: Method): Tree[] | Verdict {
  const cleared = withoutDenominators(sides, style, steps);
  for (const side of cleared) check(side, polynomialOf(side).toTree(style));
  steps.push(...expand(cleared, style).steps);
  const balance = balanceOf(cleared, style, steps);
  const { degree } = balance.difference;
  if (degree > 1) return solveByMethod(balance, method);
  if (method) throw new Unsolvable('not a quadratic');

  const hasFractionOfLetter = [balance.left, balance.right].some((side) => !side.coefficient(1).isWhole());
  if (style.notation === 'fraction' && hasFractionOfLetter) balance.clearFractions();
  balance.isolate();
  if (degree === 1) return [numberTree(balance.right.coefficient(0), style.notation)];
  steps.push(`${balance} is ${degree < 0 ? 'true' : 'false'} whatever ${write(style.base)} is`);
  return degree < 0 ? ANY_NUMBER : NO_SOLUTION;
}

export function workEquation({ sides, instruction, letter, isGap, unit }: Question, style: Style): Working {
  const { method } = instruction;
  const steps = isGap ? [`Call the missing number ${letter}: ${sides.map(write).join(' = ')}`] : [];
  const hasHoles = sides.some(dividesByLetter);
  const mayUse = (way: Method) => !hasHoles && (method ?? way) === way;
  const found =
    (mayUse('factors') && fromProduct(sides, style, steps)) ||
    (mayUse('square root') && fromSquare(sides, style, steps)) ||
    fromExpansion(sides, style, steps, method);
  if (found === ANY_NUMBER && hasHoles) throw new Unsolvable('any number but a few');
  if (typeof found === 'string') return { steps, answer: found };

  const roots: Tree[] = [];
  for (const root of found) {
    const [left, right] = sides.map((side) => substitute(side, root)) as [Tree, Tree];
    if (hasHoles && !(isDefined(left) && isDefined(right))) {
      steps.push(`Reject ${letter} = ${write(root)}, which makes a denominator 0`);
      continue;
    }
    check(left, right);
    roots.push(root);
    if (instruction.showsCheck)
      steps.push(`Check ${letter} = ${write(root)}: ${writeEqual(left, requireSimplest(left, style.notation), right)}`);
  }
  if (roots.length === 0) return { steps, answer: found.length > 0 ? NO_SOLUTION : NO_REAL_SOLUTION };

  const either = (endings: string[]) => endings.map((ending) => `${letter} ${ending}`).join(' or ');
  const shown = roots.map((root) => present(root, instruction, unit));
  const action = shown.find((each) => each.action)?.action;
  if (action) steps.push(`${action}: ${either(shown.map(({ working }) => working))}`);
  else if (!instruction.form && steps.length > 0 && roots.some((root) => unsigned(root).kind !== 'number'))
    steps.push(`As a decimal: ${either(roots.map(asDecimal))}`);
  const endings = shown.map(({ text, isRounded }) => `${isRounded ? '≈' : '='} ${text}`);
  return { steps, answer: isGap ? endings.join(' or ').replaceAll('= ', '') : either(endings) };
}
