/**
 * Counts the work of one evaluation, in rough nanoseconds of Hermes on a desktop core. It never
 * reads a clock, so an input gets the same answer on every device.
 */
import { CalcError } from '../errors';

/** The cost of multiplying integers of these lengths. */
export function productCost(bits: number, otherBits = bits): number {
  return 500 + (bits + otherBits) / 6 + (bits * otherBits) / 1200;
}

/** The cost of a division. */
export function quotientCost(quotientBits: number, divisorBits = quotientBits): number {
  return (
    Math.min(8000, 20 * (quotientBits + divisorBits)) + 3 * quotientBits + 2.5 * productCost(quotientBits, divisorBits)
  );
}

/** The cost of a root that is `bits` long. Newton's method divides twice or so at each doubling of its precision. */
export const rootCost = (bits: number, degree: number) =>
  4 * quotientCost(bits, bits * (degree - 1)) + productCost(bits * degree) + 15_000 * Math.log2(1 + bits / 64);

export class Budget {
  private paid: Map<string, number> | undefined = undefined;

  constructor(private left: number) {}

  get isSpent(): boolean {
    return this.left < 0;
  }

  /** Call before the work. Throws "Too complex" if it cannot be afforded. */
  spend(cost: number): void {
    this.left -= cost;
    if (this.left < 0) throw new CalcError('too-complex', 0);
  }

  /** For cached constants: each evaluation pays as if it were the first to need them. */
  spendOnce(item: string, cost: number): void {
    const due = cost - (this.paid?.get(item) ?? 0);
    if (due <= 0) return;
    (this.paid ??= new Map()).set(item, cost);
    this.spend(due);
  }
}
