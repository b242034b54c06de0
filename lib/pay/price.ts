import { millisecondsInSecond } from 'date-fns/constants';

import { Decimal } from '@/lib/decimal';
import { minorUnits, roundMoney } from '@/lib/money';

import { groupBy } from './collections';
import { soFar } from './intervals';
import { BANDS, HOUR } from './rules';
import { BASE_RATE, REACH, slicesOf } from './slices';
import type { BandPay, Instant, Pay, Rate, ShiftTimes, Work } from './types';

export const totalSeconds = (parts: readonly { seconds: number }[]) =>
  parts.reduce((total, { seconds }) => total + seconds, 0);

export const inBandOrder = (a: Rate, b: Rate) => BANDS.indexOf(a.band) - BANDS.indexOf(b.band);

/** Rounds each band's amount. Where they would miss the total, those that were nearest to a half go the other way. */
function roundToTotal(exact: readonly BandPay[], total: Decimal, currency: string): BandPay[] {
  const rows = exact.map((band) => {
    const amount = roundMoney(band.amount, currency);
    return { band, amount, lost: band.amount.subtract(amount) };
  });
  const unit = Decimal.from(`1E-${minorUnits(currency)}`);
  const missing = total.subtract(Decimal.sum(rows.map((row) => row.amount))).divide(unit);
  const nearest = [...rows].sort((a, b) => missing.sign * b.lost.compare(a.lost) || inBandOrder(a.band, b.band));
  for (const row of nearest.slice(0, missing.abs().toCount()))
    row.amount = missing.sign > 0 ? row.amount.add(unit) : row.amount.subtract(unit);
  return rows.map(({ band, amount }) => ({ ...band, amount }));
}

/** The pay for a finished shift, or for a running one up to `now`. `others` are the job's shifts near its start. */
export function priceShift(work: Work, others: readonly ShiftTimes[], now: Instant = work.start): Pay {
  const { baseRate, currency } = work.rules;
  const perSecond = Decimal.from(baseRate).divide(HOUR);
  const exact = groupBy(slicesOf(work, others, soFar(work, now).end), ({ rate }) => rate.band)
    .map((slices) => {
      const [{ rate }] = slices;
      const seconds = totalSeconds(slices);
      return { ...rate, seconds, amount: perSecond.multiply(rate.multiplier).multiply(Decimal.from(seconds)) };
    })
    .sort(inBandOrder);
  const earnings = roundMoney(Decimal.sum(exact.map((band) => band.amount)), currency);
  return { earnings, bands: roundToTotal(exact, earnings, currency) };
}

/** The rate of the second that begins at `now`, for a running shift that is not on a break. */
export function currentRate(work: Work, others: readonly ShiftTimes[], now: Instant): Rate {
  const { start, end } = soFar(work, now);
  // Overtime starts again at midnight, so earlier days do not matter.
  const lately = { ...work, start: Math.max(start, end - REACH) };
  return slicesOf(lately, others, end + millisecondsInSecond).pop()?.rate ?? BASE_RATE;
}
