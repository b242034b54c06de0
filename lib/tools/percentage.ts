import type { Decimal } from '@/lib/decimal';

import { HUNDRED, type Rule } from './rules';

export const percentOf = (percent: Decimal, whole: Decimal) => whole.multiply(percent).divide(HUNDRED);

/** `whole` passes `baseRule`. */
export const shareOf = (part: Decimal, whole: Decimal) => part.divide(whole).multiply(HUNDRED);

/** `from` passes `baseRule`. Dividing by its size makes every rise positive: −50 to −25 is +50%. */
export const percentChange = (from: Decimal, to: Decimal) => shareOf(to.subtract(from), from.abs());

export const baseRule: Rule = (value) =>
  value.sign === 0 ? 'Cannot be 0: a percentage needs a base to compare with' : undefined;
