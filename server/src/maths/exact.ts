/** What the solver asks the evaluator: exact values, certain digits, and whether two things are equal. */
import bigInt from 'big-integer';

import {
  calculate,
  calculateDigits,
  compareValues,
  exactForm,
  exactValue,
  type AngleUnit,
  type Shown,
  type Tree,
  type ValueOrError,
} from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import {
  contains,
  hasLetter,
  hasSign,
  isOperation,
  join,
  literal,
  numberTree,
  operandsOf,
  over,
  signOf,
  substitute,
} from './trees';
import { Unsolvable } from './working';

/** Keeps every fraction short enough for `Decimal.reduced` to reach its lowest terms. */
const MAX_CHARACTERS = 80;
const MAX_CHECKED_DEGREE = 500;
const SHOWN_DECIMALS = 6;

export const isTrigonometry = (tree: Tree) => ['sin', 'cos', 'tan'].includes(signOf(tree));

/** School angles are in degrees, unless they are written with π. */
export function angleUnitOf(tree: Tree): AngleUnit {
  return contains(tree, (node) => isTrigonometry(node) && hasSign(node, 'constant')) ? 'rad' : 'deg';
}

export function orUnsolvable<T>(result: ValueOrError<T>): T {
  if (!result.ok) throw new Unsolvable(result.error.cause);
  return result.value;
}

/** `value` in lowest terms. */
export function workable(value: Decimal): Decimal {
  const reduced = value.reduced();
  if (`${reduced.num}${reduced.den}`.length > MAX_CHARACTERS) throw new Unsolvable('too many digits');
  return reduced;
}

/** The value, if it is a fraction. Every part of a line is asked, so each gets the small budget. */
export function fractionOf(tree: Tree): Decimal | undefined {
  const value = orUnsolvable(exactValue(tree, angleUnitOf(tree), 'quick'));
  return value instanceof Decimal ? workable(value) : undefined;
}

export function requireFraction(tree: Tree): Decimal {
  const value = fractionOf(tree);
  if (!value) throw new Unsolvable('not a fraction');
  return value;
}

/** The evaluator's own text for a sum of square roots or a multiple of π. */
export const formOf = (tree: Tree) => exactForm(tree, angleUnitOf(tree), 'quick');

/** The root of `value`, if it is a fraction. */
export function fractionRoot(value: Decimal, index = 2): Decimal | undefined {
  if (value.sign < 0 && index % 2 === 0) return undefined;
  return fractionOf(join(numberTree(value), '^', over(literal(1), literal(index))));
}

export const shownDigits = (tree: Tree): Shown =>
  orUnsolvable(calculate(tree, { angle: angleUnitOf(tree), decimals: SHOWN_DECIMALS }, 'quick'));

/** The value itself if it is a fraction, and else its first `count` significant digits. */
export const nearValue = (tree: Tree, count = 100): Decimal =>
  fractionOf(tree) ?? Decimal.from(orUnsolvable(calculateDigits(tree, angleUnitOf(tree), count)).text);

/** False where `tree` divides by zero or has 0⁰. */
export function isDefined(tree: Tree): boolean {
  const value = exactValue(tree, angleUnitOf(tree), 'quick');
  if (!value.ok && (value.error.cause === 'division-by-zero' || value.error.cause === 'not-defined')) return false;
  orUnsolvable(value);
  return true;
}

export function areEqual(left: Tree, right: Tree): boolean {
  const equality = compareValues(left, right, angleUnitOf(left));
  return equality.ok && equality.value === 'equal';
}

/** No less than the degree above the line, or below it, when `tree` is written as one fraction. */
function degreeBound(tree: Tree): number {
  if (!hasLetter(tree)) return 0;
  if (!isOperation(tree, '^'))
    return tree.kind === 'unknown' ? 1 : operandsOf(tree).reduce((sum, operand) => sum + degreeBound(operand), 0);
  return degreeBound(tree.left) * Math.max(1, requireFraction(tree.right).abs().toCount());
}

/** A proof for quotients of polynomials: two that agree at more points than their degree agree everywhere. */
export function areIdentical(left: Tree, right: Tree): boolean {
  const degree = degreeBound(left) + degreeBound(right);
  if (degree > MAX_CHECKED_DEGREE) throw new Unsolvable('degree too high');
  let agreed = 0;
  // No more than `degree` points can be undefined.
  for (let index = 0; index <= 2 * degree && agreed <= degree; index++) {
    const point = numberTree(Decimal.from(index % 2 === 0 ? index / 2 : -(index + 1) / 2));
    const [mine, theirs] = [substitute(left, point), substitute(right, point)];
    if (areEqual(mine, theirs)) agreed++;
    else if (isDefined(mine) && isDefined(theirs)) return false;
  }
  return agreed > degree;
}

/** Every answer passes through here, so that a slip in the rules costs an answer and never gives a wrong one. */
export function check(problem: Tree, answer: Tree): void {
  if (!areIdentical(problem, answer)) throw new Unsolvable('the check failed');
}

export function commonDenominator(values: readonly Decimal[]): Decimal {
  return Decimal.from(values.reduce((common, value) => bigInt.lcm(common, value.reduced().den), bigInt.one));
}

/** The greatest number that goes into each value a whole number of times. */
export function greatestFactor(values: readonly Decimal[]): Decimal {
  const above = values.reduce((common, value) => bigInt.gcd(common, value.reduced().num), bigInt.zero);
  return Decimal.from(above).divide(commonDenominator(values));
}
