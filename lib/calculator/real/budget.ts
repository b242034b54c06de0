/**
 * Counts the work of one evaluation, in rough nanoseconds of a desktop core. It never reads a
 * clock, so an input gets the same answer on every device.
 */
import { CalcError } from '../errors';

const ALLOWANCE = 60_000_000;

/** The cost of multiplying or dividing integers of these lengths. */
export function productCost(bits: number, otherBits = bits): number {
  return 300 + (bits + otherBits) / 10 + (bits * otherBits) / 3500;
}

export class Budget {
  private left = ALLOWANCE;
  private paid: Map<string, number> | undefined = undefined;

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
