/** Amounts in a currency's minor unit, whatever the decimals setting. */
import { localize, type Decimal, type NumberStyle } from '@/lib/decimal';

// ISO 4217. Every other currency has two places.
const NO_PLACES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_PLACES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function minorUnits(currency: string): number {
  return NO_PLACES.includes(currency) ? 0 : THREE_PLACES.includes(currency) ? 3 : 2;
}

/** Rounds half up. */
export const roundMoney = (amount: Decimal, currency: string) => amount.round(minorUnits(currency));

/** The figure alone, such as `1,234.50`. */
export function writeMoney(amount: Decimal, currency: string, style: NumberStyle): string {
  return localize(amount.toFixed(minorUnits(currency)), style);
}
