import type { Solution } from '@/lib/solve/reply';

export type Working = Omit<Solution, 'problemText'>;

export const NO_SOLUTION = 'No solution';
export const NO_REAL_SOLUTION = 'No real solution';
export const ANY_NUMBER = 'Any number';
