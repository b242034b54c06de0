/** An equation being worked: each move changes both sides alike and writes its step. */
import { Decimal } from '@/lib/decimal';

import { commonDenominator } from '../exact';
import { Polynomial, type Style } from './polynomial';

/** The move that takes `term` off a side. */
export function nameRemoval(term: Polynomial, style: Style): string {
  return term.content.sign > 0
    ? `Subtract ${term.write(style)} from both sides`
    : `Add ${term.negate().write(style)} to both sides`;
}

export class Balance {
  constructor(
    public left: Polynomial,
    public right: Polynomial,
    readonly style: Style,
    readonly steps: string[],
  ) {}

  get difference(): Polynomial {
    return this.left.subtract(this.right);
  }

  toString(): string {
    return `${this.left.write(this.style)} = ${this.right.write(this.style)}`;
  }

  move(action: string, left: Polynomial, right: Polynomial): void {
    [this.left, this.right] = [left, right];
    this.steps.push(`${action}: ${this}`);
  }

  private remove(term: Polynomial): void {
    if (term.degree >= 0) this.move(nameRemoval(term, this.style), this.left.subtract(term), this.right.subtract(term));
  }

  private divide(divisor: Decimal): void {
    if (divisor.equals(Decimal.ONE)) return;
    const factor = divisor.reciprocal();
    this.move(
      `Divide by ${Polynomial.term(divisor).write(this.style)}`,
      this.left.scale(factor),
      this.right.scale(factor),
    );
  }

  /** Makes every coefficient whole. */
  clearFractions(): void {
    const factor = commonDenominator([...this.left.coefficients, ...this.right.coefficients]);
    if (factor.equals(Decimal.ONE)) return;
    this.move(`Multiply both sides by ${factor}`, this.left.scale(factor), this.right.scale(factor));
  }

  /** Letters on the left, the highest power with the coefficient 1, and the number on the right. */
  isolate(): void {
    for (const term of this.right.terms) if (term.power > 0) this.remove(new Polynomial([term]));
    this.remove(Polynomial.term(this.left.coefficient(0)));
    if (this.left.degree > 0) this.divide(this.left.coefficient(this.left.degree));
  }

  /** 0 on the right, and on the left the smallest whole coefficients, the first of them positive. */
  equateToZero(): void {
    this.clearFractions();
    if (this.right.degree >= 0) this.move('Move every term to the left', this.difference, Polynomial.ZERO);
    this.divide(this.left.content);
  }
}
