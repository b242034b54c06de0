import { CalcError, type Cause } from '../errors';
import type { Budget } from './budget';

export type AngleUnit = 'deg' | 'rad';

/** Thrown when a step cannot be decided yet. More bits may settle it, or algebra. */
export const DOUBT = Symbol('doubt');

/** Products of this many bits, with their guard bits, still fit in `MAX_INTEGER_BITS`. */
export const MAX_BITS = 31_000;

/** One evaluation of a tree at one precision. */
export class Pass {
  /** The position of the step being worked on. */
  at = 0;

  constructor(
    readonly bits: number,
    readonly angle: AngleUnit,
    readonly budget: Budget,
  ) {}

  /** Whether algebra has been tried on the balls of this pass. Until then, any of them may be a plain fraction. */
  get triesAlgebra(): boolean {
    return false;
  }

  /** For work on a ball that has few certain bits, since more would add nothing. */
  withAtMost(bits: number): Pass {
    return bits < this.bits ? new Pass(Math.max(bits, 64), this.angle, this.budget) : this;
  }

  error(cause: Cause): CalcError {
    return new CalcError(cause, this.at);
  }
}
