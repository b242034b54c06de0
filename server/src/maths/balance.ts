/** An equation being worked: each move changes both sides alike and writes its step. */
import { Decimal } from '@/lib/decimal';

import { commonDenominator, writeNumber, type Notation } from './exact';
import { Polynomial } from './polynomial';

export class Balance {
  readonly steps: string[] = [];

  constructor(
    public left: Polynomial,
    public right: Polynomial,
    readonly unknown: string,
    readonly notation: Notation,
  ) {}

  write(side: Polynomial): string {
    return side.write(this.unknown, this.notation);
  }

  toString(): string {
    return `${this.write(this.left)} = ${this.write(this.right)}`;
  }

  move(action: string, left: Polynomial, right: Polynomial): void {
    [this.left, this.right] = [left, right];
    this.steps.push(`${action}: ${this}`);
  }

  /** Takes the term of this power that `side` has off both sides. */
  cancel(side: 'left' | 'right', power: number): void {
    const coefficient = this[side].coefficient(power);
    if (coefficient.sign === 0) return;
    const term = Polynomial.term(coefficient, power);
    const size = this.write(Polynomial.term(coefficient.abs(), power));
    const action = coefficient.sign > 0 ? `Subtract ${size} from both sides` : `Add ${size} to both sides`;
    this.move(action, this.left.subtract(term), this.right.subtract(term));
  }

  divide(divisor: Decimal): void {
    if (divisor.equals(Decimal.ONE)) return;
    const factor = divisor.reciprocal();
    this.move(`Divide by ${writeNumber(divisor, this.notation)}`, this.left.scale(factor), this.right.scale(factor));
  }

  /** Makes every coefficient whole. */
  clearFractions(): void {
    const factor = commonDenominator([...this.left.coefficients, ...this.right.coefficients]);
    if (factor.equals(Decimal.ONE)) return;
    this.move(`Multiply both sides by ${factor}`, this.left.scale(factor), this.right.scale(factor));
  }
}
