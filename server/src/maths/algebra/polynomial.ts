/** Polynomials in one letter, with exact coefficients. */
import type { Tree } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { greatestFactor, workable } from '../exact';
import { isOperation, numberTree, over, raise, sumOf, times, write, type Notation, type Summand } from '../trees';
import { Unsolvable } from '../working';

export const MAX_DEGREE = 120;
const MAX_TERMS = 16;

export interface Term {
  coefficient: Decimal;
  power: number;
}

/** How a problem writes its polynomials, so that the working can do the same. */
export interface Style {
  /** What the powers are of: the letter, or a bracket that is treated as one. */
  base: Tree;
  notation: Notation;
  /** Lowest power first, as in 8 − t³. */
  isRising?: boolean;
}

export function summandOf({ coefficient, power }: Term, { base, notation }: Style): Summand {
  const isNegative = coefficient.sign < 0;
  const size = numberTree(coefficient.abs(), notation);
  if (power === 0) return { isNegative, tree: size };
  const counted = (count: Tree) => (write(count) === '1' ? raise(base, power) : times(count, raise(base, power)));
  return { isNegative, tree: isOperation(size, '÷') ? over(counted(size.left), size.right) : counted(size) };
}

/** Each term of one by each term of the other, not yet collected. */
export const crossMultiply = (left: readonly Term[], right: readonly Term[]): Term[] =>
  left.flatMap((mine) =>
    right.map(({ coefficient, power }) => ({
      coefficient: mine.coefficient.multiply(coefficient),
      power: mine.power + power,
    })),
  );

export class Polynomial {
  static readonly ZERO = new Polynomial([]);
  static readonly ONE = Polynomial.term(Decimal.ONE);

  /** Highest power first, each power once, and none with the coefficient 0. */
  readonly terms: readonly Term[];

  constructor(terms: readonly Term[]) {
    const sums = new Map<number, Decimal>();
    for (const { coefficient, power } of terms)
      sums.set(power, workable(sums.get(power)?.add(coefficient) ?? coefficient));
    this.terms = [...sums]
      .map(([power, coefficient]) => ({ coefficient, power }))
      .filter(({ coefficient }) => coefficient.sign !== 0)
      .sort((a, b) => b.power - a.power);
    if (this.degree > MAX_DEGREE || this.terms.length > MAX_TERMS) throw new Unsolvable('too long a polynomial');
  }

  static term(coefficient: Decimal, power = 0): Polynomial {
    return new Polynomial([{ coefficient, power }]);
  }

  /** From every coefficient, that of the highest power first. */
  static from(...coefficients: Decimal[]): Polynomial {
    return new Polynomial(coefficients.toReversed().map((coefficient, power) => ({ coefficient, power })));
  }

  /** −1 for the zero polynomial. */
  get degree(): number {
    return this.terms[0]?.power ?? -1;
  }

  get coefficients(): Decimal[] {
    return this.terms.map(({ coefficient }) => coefficient);
  }

  /** The number to divide by, to leave whole coefficients with no common factor and the first one positive. */
  get content(): Decimal {
    if (this.degree < 0) return Decimal.ONE;
    const size = greatestFactor(this.coefficients);
    return this.coefficient(this.degree).sign < 0 ? size.negate() : size;
  }

  get primitive(): Polynomial {
    return this.scale(this.content.reciprocal());
  }

  coefficient(power: number): Decimal {
    return this.terms.find((term) => term.power === power)?.coefficient ?? Decimal.ZERO;
  }

  valueAt(point: Decimal): Decimal {
    return Decimal.sum(this.terms.map(({ coefficient, power }) => coefficient.multiply(point.pow(power))));
  }

  equals(other: Polynomial): boolean {
    const isShared = ({ coefficient, power }: Term) => other.coefficient(power).equals(coefficient);
    return this.terms.length === other.terms.length && this.terms.every(isShared);
  }

  add(other: Polynomial): Polynomial {
    return new Polynomial([...this.terms, ...other.terms]);
  }

  subtract(other: Polynomial): Polynomial {
    return this.add(other.negate());
  }

  negate(): Polynomial {
    return this.scale(Decimal.ONE.negate());
  }

  scale(factor: Decimal): Polynomial {
    return this.multiply(Polynomial.term(factor));
  }

  multiply(other: Polynomial): Polynomial {
    return new Polynomial(crossMultiply(this.terms, other.terms));
  }

  pow(exponent: number): Polynomial {
    return exponent === 0 ? Polynomial.ONE : this.multiply(this.pow(exponent - 1));
  }

  /** Long division. */
  divide(divisor: Polynomial): { quotient: Polynomial; remainder: Polynomial } {
    if (divisor.degree < 0) throw new Unsolvable('division by zero');
    if (this.degree < divisor.degree) return { quotient: Polynomial.ZERO, remainder: this };
    const count = this.coefficient(this.degree).divide(divisor.coefficient(divisor.degree));
    const first = Polynomial.term(count, this.degree - divisor.degree);
    const { quotient, remainder } = this.subtract(divisor.multiply(first)).divide(divisor);
    return { quotient: first.add(quotient), remainder };
  }

  /** The greatest common factor, numbers included: 2x for 4x² and 6x. */
  commonFactor(other: Polynomial): Polynomial {
    let [larger, smaller] = [this.primitive, other.primitive];
    while (smaller.degree >= 0) [larger, smaller] = [smaller, larger.divide(smaller).remainder.primitive];
    return larger.scale(greatestFactor([...this.coefficients, ...other.coefficients]));
  }

  commonMultiple(other: Polynomial): Polynomial {
    const multiple = this.multiply(other.divide(this.commonFactor(other)).quotient);
    return multiple.content.sign < 0 ? multiple.negate() : multiple;
  }

  /** `3x² − x/2 + 1` */
  toTree(style: Style): Tree {
    return sumOf((style.isRising ? this.terms.toReversed() : this.terms).map((term) => summandOf(term, style)));
  }

  write(style: Style): string {
    return write(this.toTree(style));
  }
}
