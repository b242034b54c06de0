import { CalcError, type Cause } from '../errors';
import type { Budget } from './budget';

export type AngleUnit = 'deg' | 'rad';

/** Thrown when a pass cannot decide something that more bits might. */
export const DOUBT = Symbol('doubt');

/** The first precision at which two values may count as equal. */
export const ASSUMING_BITS = 896;
/** Products of this many bits, with their guard bits, still fit in `MAX_INTEGER_BITS`. */
export const MAX_BITS = 31_000;

/** One evaluation of a tree at one precision, and what was learnt on the way. */
export class Pass {
  /** The position of the step being worked on. */
  at = 0;
  /** Some step lost its digits, so a ball around zero may hide anything. */
  lostDigits = false;
  /** A decision took two values as equal without proof. */
  assumedEqual = false;
  /** The bits spanned by the longest, largest or smallest step. */
  extent = 0;

  constructor(
    readonly bits: number,
    readonly angle: AngleUnit,
    readonly budget: Budget,
  ) {}

  /**
   * Whether more bits might undo an assumption. A step of 1E−150 can leave a difference of its
   * square or cube, as in 1−cos(1E−150), so the search goes that much deeper.
   */
  get needsConfirming(): boolean {
    return this.assumedEqual && this.bits < ASSUMING_BITS - 150 + 3 * this.extent;
  }

  error(cause: Cause): CalcError {
    return new CalcError(cause, this.at);
  }
}
