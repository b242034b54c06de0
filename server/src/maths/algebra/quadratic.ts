/** The ways to find the real roots of an equation of degree two or more. Each writes its steps and returns them. */
import type { Tree } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { fractionRoot, nearValue } from '../exact';
import { requireSimplest } from '../numbers/simplest';
import type { Method } from '../question/phrases';
import { call, distinct, join, letterFactorsOf, literal, numberTree, over, raise, write } from '../trees';
import { Unsolvable } from '../working';
import { Balance, nameRemoval } from './balance';
import { factorise } from './factorise';
import { Polynomial, type Style } from './polynomial';
import { polynomialOf } from './ratio';

const SIGNS = ['+', '−'] as const;

const either = (roots: readonly Tree[], { base }: Style) =>
  roots.map((root) => `${write(base)} = ${write(root)}`).join(' or ');

/** Each root once, the greatest first. */
const inOrder = (roots: readonly Tree[]) => distinct(roots).sort((a, b) => nearValue(b).compare(nearValue(a)));

function discriminantOf(quadratic: Polynomial): Decimal {
  const product = quadratic.coefficient(2).multiply(quadratic.coefficient(0));
  return quadratic.coefficient(1).pow(2).subtract(Decimal.from(4).multiply(product));
}

/** Solves `linear`² = `square`. */
export function bySquareRoot(linear: Tree, square: Decimal, style: Style, steps: string[]): Tree[] {
  if (square.sign < 0) {
    steps.push('No real number has a negative square');
    return [];
  }
  const { notation } = style;
  const inside = polynomialOf(linear);
  const [slope, offset] = [inside.coefficient(1), inside.coefficient(0)];
  const [divisor, middle] = [numberTree(slope, notation), numberTree(offset.negate(), notation)];
  const radical = call('√', numberTree(square, notation));
  const root = requireSimplest(radical, notation);
  const roots = inOrder(SIGNS.map((sign) => requireSimplest(over(join(middle, sign, root), divisor), notation)));

  const values = square.sign > 0 ? new Set([radical, root].map((size) => `±${write(size)}`)) : ['0'];
  steps.push(`Take the square root of both sides: ${[write(linear), ...values].join(' = ')}`);
  if (write(linear) === write(style.base)) return roots;
  if (offset.sign !== 0 && square.sign > 0) {
    const moved = `${Polynomial.term(slope, 1).write(style)} = ${write(middle)} ± ${write(root)}`;
    steps.push(`${nameRemoval(Polynomial.term(offset), style)}: ${moved}`);
  }
  const eachSign = `Take each sign in turn${slope.equals(Decimal.ONE) ? '' : `, and divide by ${write(divisor)}`}`;
  steps.push(`${square.sign > 0 ? eachSign : 'Solve'}: ${either(roots, style)}`);
  return roots;
}

function byCompletedSquare(balance: Balance): Tree[] {
  const { style, steps } = balance;
  balance.isolate();
  const half = balance.left.coefficient(1).multiply(Decimal.HALF);
  const linear = Polynomial.from(Decimal.ONE, half).toTree(style);
  if (half.sign !== 0) {
    const added = Polynomial.term(half.pow(2));
    const action = `Add ${write(raise(numberTree(half, style.notation), 2))} to both sides, to complete the square`;
    balance.move(action, balance.left.add(added), balance.right.add(added));
    steps.push(`Write as a square: ${write(raise(linear, 2))} = ${balance.right.write(style)}`);
  }
  return bySquareRoot(linear, balance.right.coefficient(0), style, steps);
}

function byFormula(balance: Balance): Tree[] {
  balance.equateToZero();
  const { left, style, steps } = balance;
  const coefficient = (power: number) => numberTree(left.coefficient(power));
  const [a, b, c] = [coefficient(2), coefficient(1), coefficient(0)];
  const discriminant = discriminantOf(left);
  const sum = join(raise(b, 2), '−', join(join(literal(4), '×', a), '×', c));
  steps.push(
    `Find the discriminant, with a = ${write(a)}, b = ${write(b)} and c = ${write(c)}: ` +
      `b² − 4ac = ${write(sum)} = ${write(numberTree(discriminant))}`,
  );
  if (discriminant.sign < 0) {
    steps.push(`The discriminant is negative, so no real number solves ${balance}`);
    return [];
  }

  const middle = numberTree(left.coefficient(1).negate());
  const spread = call('√', numberTree(discriminant));
  const below = numberTree(left.coefficient(2).multiply(Decimal.TWO));
  const roots = inOrder(SIGNS.map((sign) => requireSimplest(over(join(middle, sign, spread), below), style.notation)));
  const letter = write(style.base);
  const isSimplest = roots.every((root) => write(root).includes(write(spread)));
  steps.push(
    `Use the formula ${letter} = (−b ± √(b² − 4ac))/(2a): ${letter} = (${write(middle)} ± ${write(spread)})/${write(below)}`,
    `${isSimplest ? 'Take each sign in turn' : 'Simplify'}: ${either(roots, style)}`,
  );
  return roots;
}

/** Solves `product` = 0. No factor has a degree over two. */
export function byZeroProduct(product: Tree, style: Style, steps: string[]): Tree[] {
  const factors = letterFactorsOf(product);
  const zeros = factors.map((factor) => `${write(factor)} = 0`).join(' or ');
  steps.push(`${factors.length > 1 ? 'One of the factors' : 'The factor with the letter'} must be 0: ${zeros}`);

  const polynomials = factors.map(polynomialOf);
  if (polynomials.some(({ degree }) => degree < 1 || degree > 2))
    throw new Unsolvable('a factor that cannot be solved');
  const roots = polynomials
    .filter(({ degree }) => degree === 1)
    .map((linear) => numberTree(linear.coefficient(0).negate().divide(linear.coefficient(1)), style.notation));
  if (roots.length > 0 && either(roots, style) !== zeros) steps.push(`Solve: ${either(roots, style)}`);
  for (const quadratic of polynomials.filter(({ degree }) => degree === 2)) {
    const balance = new Balance(quadratic, Polynomial.ZERO, style, steps);
    steps.push(`Solve the quadratic factor: ${balance}`);
    roots.push(...solveByMethod(balance));
  }
  return inOrder(roots);
}

function byFactors(balance: Balance): Tree[] {
  balance.equateToZero();
  const { steps, result } = factorise(balance.left, balance.style);
  if (steps.length === 0 && balance.left.terms.length > 1) throw new Unsolvable('it does not factorise');
  balance.steps.push(...steps.map((step) => `${step} = 0`));
  return byZeroProduct(result, balance.style, balance.steps);
}

const METHODS: Record<Method, (balance: Balance) => Tree[]> = {
  factors: byFactors,
  formula: byFormula,
  'completed square': byCompletedSquare,
  // With no term in x, the square is already complete.
  'square root': byCompletedSquare,
};

function shortestMethod(difference: Polynomial): Method {
  if (difference.degree > 2) return 'factors';
  if (difference.coefficient(1).sign === 0) return 'square root';
  return fractionRoot(discriminantOf(difference)) ? 'factors' : 'formula';
}

export function solveByMethod(balance: Balance, method = shortestMethod(balance.difference)): Tree[] {
  if (balance.difference.degree > 2 && method !== 'factors') throw new Unsolvable('not a quadratic');
  return METHODS[method](balance);
}
