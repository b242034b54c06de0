import type { Decimal } from '@/lib/decimal';

import { allOf, HUNDRED, notNegative, placesAtMost, zeroToHundred } from './rules';

export const priceRule = (places: number) => allOf(notNegative, placesAtMost(places));
export const discountRule = zeroToHundred;

export interface Sale {
  finalPrice: Decimal;
  saving: Decimal;
  /** The one discount that does what all of them do together, in percent. */
  overall: Decimal;
}

const percentOf = (percent: Decimal, whole: Decimal) => whole.multiply(percent).divide(HUNDRED);

/** Only the final price is rounded, once, to `places`. The saving is what remains, so the two add up to `price`. */
export function applyDiscounts(price: Decimal, discounts: readonly Decimal[], places: number): Sale {
  const paidPercent = discounts.reduce((left, discount) => percentOf(HUNDRED.subtract(discount), left), HUNDRED);
  const finalPrice = percentOf(paidPercent, price).round(places);
  return { finalPrice, saving: price.subtract(finalPrice), overall: HUNDRED.subtract(paidPercent) };
}
