/** One line of maths to its worked solution. */
import type { Solution } from '@/lib/solve/reply';

import { workArithmetic } from './arithmetic';
import { workEquation } from './equation';
import { Unsolvable } from './exact';

const MAX_LENGTH = 200;

/** Undefined for anything but arithmetic with an exact answer, or a linear or quadratic equation in one unknown. */
export function solveText(problemText: string): Solution | undefined {
  const sides = problemText.split('=');
  // The calculator closes open brackets itself, but on a page a missing one means a misreading.
  const isClosed = (side: string) => side.split('(').length === side.split(')').length;
  if (problemText.length > MAX_LENGTH || !sides.every(isClosed)) return undefined;

  const [left = '', right = ''] = sides;
  const [unknown, ...others] = new Set(problemText.toLowerCase().match(/[a-z]/g));
  try {
    if (sides.length === 1 && !unknown) return { problemText, ...workArithmetic(left) };
    // e is Euler's number, or an exponent's mark.
    if (sides.length === 2 && unknown && unknown !== 'e' && others.length === 0)
      return { problemText, ...workEquation(left, right, unknown) };
    return undefined;
  } catch (error) {
    if (error instanceof Unsolvable) return undefined;
    throw error;
  }
}
