import type { Budget } from '../real/budget';
import { Pass, type AngleUnit } from '../real/pass';
import type { Real } from '../real/real';

/** A pass that also tries algebra. Algebra has a budget of its own, so that running out of it costs no digits. */
export class Proof extends Pass {
  constructor(
    bits: number,
    angle: AngleUnit,
    budget: Budget,
    readonly algebraBudget: Budget,
    private readonly values = new Map<object, Real>(),
  ) {
    super(bits, angle, budget);
  }

  override get triesAlgebra(): boolean {
    return true;
  }

  /** The same pass in the unit that forms use. */
  inRadians(): Proof {
    return new Proof(this.bits, 'rad', this.budget, this.algebraBudget, this.values);
  }

  /** The value of a form or of a part of one, worked out once. */
  remember(part: object, work: () => Real): Real {
    const value = this.values.get(part) ?? work();
    this.values.set(part, value);
    return value;
  }
}
