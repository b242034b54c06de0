import type { Tree } from '@/lib/calculator';
import type { Solution } from '@/lib/solve/reply';

export type Working = Omit<Solution, 'problemText'>;

/** An expression in another form, and the steps to it. */
export interface Rewritten {
  steps: string[];
  result: Tree;
}

/** Of a problem or an answer, in characters. */
export const MAX_LENGTH = 250;

export const NO_SOLUTION = 'No solution';
export const NO_REAL_SOLUTION = 'No real solution';
export const ANY_NUMBER = 'Any number';
export const UNDEFINED = 'Undefined';
export const NO_FACTORS = 'Does not factorise';

/** Thrown where the rules do not reach, or where a line has more than one meaning. */
export class Unsolvable extends Error {}

export function unlessUnsolvable<T>(work: () => T): T | undefined {
  try {
    return work();
  } catch (error) {
    if (error instanceof Unsolvable) return undefined;
    throw error;
  }
}
