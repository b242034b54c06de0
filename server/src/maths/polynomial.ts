/** Polynomials in one unknown, with exact coefficients. */
import type { Tree } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { exactValue, nodesOf, Unsolvable, workable, writeNumber, type Notation } from './exact';

/** Higher powers than the square may appear on the way, as long as they cancel. */
export const MAX_DEGREE = 4;

const POWER_SIGNS = ['', '', '²', '³', '^4'];

export class Polynomial {
  /** Lowest power first, with no zero at the end. */
  readonly coefficients: readonly Decimal[];

  constructor(coefficients: readonly Decimal[]) {
    const length = coefficients.findLastIndex((value) => value.sign !== 0) + 1;
    if (length - 1 > MAX_DEGREE) throw new Unsolvable('degree too high');
    this.coefficients = coefficients.slice(0, length).map(workable);
  }

  static term(coefficient: Decimal, power: number): Polynomial {
    return new Polynomial([...Array<Decimal>(power).fill(Decimal.ZERO), coefficient]);
  }

  static of(tree: Tree): Polynomial {
    if (nodesOf(tree).every((node) => node.kind !== 'unknown')) return new Polynomial([exactValue(tree)]);
    if (tree.kind === 'unknown') return Polynomial.term(Decimal.ONE, 1);
    if (tree.kind === 'negate') return Polynomial.of(tree.operand).scale(Decimal.ONE.negate());
    if (tree.kind === 'postfix' && tree.sign === '²') return Polynomial.of(tree.operand).pow(2);
    if (tree.kind === 'postfix' && tree.sign === '³') return Polynomial.of(tree.operand).pow(3);
    if (tree.kind !== 'binary') throw new Unsolvable('not a polynomial');

    const left = Polynomial.of(tree.left);
    if (tree.operator === '+') return left.add(Polynomial.of(tree.right));
    if (tree.operator === '−') return left.subtract(Polynomial.of(tree.right));
    if (tree.operator === '×') return left.multiply(Polynomial.of(tree.right));
    const right = exactValue(tree.right);
    if (tree.operator === '÷' && right.sign !== 0) return left.scale(right.reciprocal());
    if (right.isWhole() && right.sign > 0 && right.toCount() <= MAX_DEGREE) return left.pow(right.toCount());
    throw new Unsolvable('not a polynomial');
  }

  /** −1 for the zero polynomial. */
  get degree(): number {
    return this.coefficients.length - 1;
  }

  coefficient(power: number): Decimal {
    return this.coefficients[power] ?? Decimal.ZERO;
  }

  add(other: Polynomial): Polynomial {
    const length = Math.max(this.degree, other.degree) + 1;
    return new Polynomial(Array.from({ length }, (_, power) => this.coefficient(power).add(other.coefficient(power))));
  }

  subtract(other: Polynomial): Polynomial {
    return this.add(other.scale(Decimal.ONE.negate()));
  }

  scale(factor: Decimal): Polynomial {
    return new Polynomial(this.coefficients.map((value) => value.multiply(factor)));
  }

  multiply(other: Polynomial): Polynomial {
    return new Polynomial(
      Array.from({ length: Math.max(0, this.degree + other.degree + 1) }, (_, power) =>
        Decimal.sum(this.coefficients.map((value, mine) => value.multiply(other.coefficient(power - mine)))),
      ),
    );
  }

  /** `exponent` is at least 1. */
  pow(exponent: number): Polynomial {
    return exponent === 1 ? this : this.multiply(this.pow(exponent - 1));
  }

  /** `3x² − x/2 + 1` */
  write(unknown: string, notation: Notation): string {
    const terms = this.coefficients.flatMap((value, power) => {
      if (value.sign === 0) return [];
      const [above, below] = writeNumber(value.abs(), notation).split('/');
      const letter = power === 0 ? '' : unknown + POWER_SIGNS[power];
      const size = (letter && above === '1' ? '' : above) + letter + (below ? `/${below}` : '');
      if (power === this.degree) return value.sign < 0 ? `−${size}` : size;
      return `${value.sign < 0 ? '−' : '+'} ${size}`;
    });
    return terms.reverse().join(' ') || '0';
  }
}
