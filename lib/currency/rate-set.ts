/** One day's reference rates, and conversion across them. */
import { z } from 'zod';

import { Decimal } from '@/lib/decimal';
import { roundMoney } from '@/lib/money';

import { REPLACED_BY_EURO } from './replaced';

export const BASE = 'EUR';

const currencyCode = z
  .string()
  .regex(/^[A-Z]{3}$/)
  .refine((code) => code !== BASE);
/** A plain decimal above zero. */
const rate = z.string().regex(/^(?=.*[1-9])\d{1,15}(\.\d{1,15})?$/);

export const rateSetSchema = z.object({
  date: z.iso.date(),
  base: z.literal(BASE),
  /** How much of each currency one euro buys. */
  rates: z.record(currencyCode, rate).refine((rates) => Object.keys(rates).length > 0),
  fetchedAt: z.iso.datetime(),
});

export type RateSet = z.infer<typeof rateSetSchema>;

export const currenciesOf = (set: RateSet) => [BASE, ...Object.keys({ ...set.rates, ...REPLACED_BY_EURO })].sort();

function perEuro(set: RateSet, code: string): Decimal | undefined {
  const text = code === BASE ? '1' : (REPLACED_BY_EURO[code]?.rate ?? set.rates[code]);
  return text === undefined ? undefined : Decimal.from(text);
}

/** The exact amount of `to` that one `from` buys, or undefined if either is not in the set. */
export function crossRate(set: RateSet, from: string, to: string): Decimal | undefined {
  const [fromRate, toRate] = [perEuro(set, from), perEuro(set, to)];
  return fromRate && toRate?.divide(fromRate);
}

/** Rounded once, to the minor unit of `to`. */
export const exchange = (amount: Decimal, rate: Decimal, to: string) => roundMoney(amount.multiply(rate), to);
