import type { Tree } from '@/lib/calculator';

import { minus, over, sizeOf, times } from './formula';
import { HUNDRED, type Rule } from './rules';

export const percentOf = (percent: Tree, whole: Tree) => over(times(whole, percent), HUNDRED);

/** `whole` passes `baseRule`. */
export const shareOf = (part: Tree, whole: Tree) => times(over(part, whole), HUNDRED);

/** `from` passes `baseRule`. Dividing by its size makes every rise positive: −50 to −25 is +50%. */
export const percentChange = (from: Tree, to: Tree) => shareOf(minus(to, from), sizeOf(from));

export const baseRule: Rule = (value) =>
  value.sign === 0 ? 'Cannot be 0: a percentage needs a base to compare with' : undefined;
