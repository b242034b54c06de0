import { millisecondsInSecond, secondsInHour } from 'date-fns/constants';

import { Decimal } from '@/lib/decimal';
import { minorUnits, roundMoney } from '@/lib/money';

import { slicesOf, type Slice } from './slices';
import { daysOf, paidSpans, secondsIn, spanUntil } from './spans';
import type { Band, BandPay, Instant, Pay, PayRules, Rate, ShiftTimes, Span, Work } from './types';

const HOUR = Decimal.from(secondsInHour);

/** In the order they are shown. */
const ratesOf = (rules: PayRules): Rate[] => [
  { band: 'base', multiplier: Decimal.ONE },
  { band: 'night', multiplier: rules.nightMultiplier },
  { band: 'weekend', multiplier: rules.weekendMultiplier },
  { band: 'overtime', multiplier: rules.overtimeMultiplier },
];

/** Picks the highest multiplier that applies. Equal ones count as overtime, then weekend, then night; ×1 is base. */
function bandPicker(rules: PayRules): (slice: Slice, overtime: boolean) => Band {
  const ranked = ratesOf(rules)
    .map((rate, order) => ({ ...rate, order }))
    .filter(({ multiplier }) => multiplier.compare(Decimal.ONE) > 0)
    .sort((a, b) => b.multiplier.compare(a.multiplier) || b.order - a.order)
    .map(({ band }) => band);
  return ({ night, weekend }, overtime) => {
    const applies = { base: true, night, weekend, overtime };
    return ranked.find((band) => applies[band]) ?? 'base';
  };
}

/** What the job's finished shifts paid for between `day` and `until`. */
function secondsPaidBefore(until: Instant, day: Instant, others: readonly ShiftTimes[]): number {
  return others
    .flatMap(({ start, end, breaks }) =>
      end === null ? [] : paidSpans(breaks, { start: Math.max(start, day), end: Math.min(end, until) }),
    )
    .reduce((total, span) => total + secondsIn(span), 0);
}

/** Reports each run of paid seconds within `span`, in order, with its band. */
function walk(work: Work, others: readonly ShiftTimes[], span: Span, report: (band: Band, seconds: number) => void) {
  const bandOf = bandPicker(work.rules);
  const threshold = work.rules.overtimeAfterHours?.multiply(HOUR).toCount() ?? Infinity;
  const firstDay = daysOf(work).start;
  const paidOn = new Map([[firstDay, secondsPaidBefore(work.start, firstDay, others)]]);
  for (const slice of slicesOf(paidSpans(work.breaks, span), work.rules)) {
    const before = paidOn.get(slice.day) ?? 0;
    const regular = Math.min(slice.seconds, Math.max(0, threshold - before));
    if (regular > 0) report(bandOf(slice, false), regular);
    if (regular < slice.seconds) report(bandOf(slice, true), slice.seconds - regular);
    paidOn.set(slice.day, before + slice.seconds);
  }
}

/** Rounds each band's amount. Where they would miss the total, those that were nearest to a half go the other way. */
function roundToTotal(exact: readonly BandPay[], total: Decimal, currency: string): BandPay[] {
  const rows = exact.map((band) => {
    const amount = roundMoney(band.amount, currency);
    return { band, amount, lost: band.amount.subtract(amount) };
  });
  const unit = Decimal.from(`1E-${minorUnits(currency)}`);
  const missing = total.subtract(Decimal.sum(rows.map((row) => row.amount))).divide(unit);
  const nearest = [...rows].sort((a, b) => missing.sign * b.lost.compare(a.lost));
  for (const row of nearest.slice(0, missing.abs().toCount()))
    row.amount = missing.sign > 0 ? row.amount.add(unit) : row.amount.subtract(unit);
  return rows.map(({ band, amount }) => ({ ...band, amount }));
}

/**
 * The pay for a finished shift, or for a running one up to `now`. `others` are shifts of the same job, and have to
 * include all that reach into the day on which this one starts, because they count towards its overtime.
 */
export function priceShift(work: Work, others: readonly ShiftTimes[], now: Instant): Pay {
  const seconds = { base: 0, night: 0, weekend: 0, overtime: 0 };
  walk(work, others, spanUntil(work, now), (band, count) => (seconds[band] += count));

  const { baseRate, currency } = work.rules;
  const exact = ratesOf(work.rules)
    .filter(({ band }) => seconds[band] > 0)
    .map((rate) => ({
      ...rate,
      seconds: seconds[rate.band],
      amount: baseRate.multiply(rate.multiplier).multiply(Decimal.from(seconds[rate.band])).divide(HOUR),
    }));
  const earnings = roundMoney(Decimal.sum(exact.map((band) => band.amount)), currency);
  return { earnings, bands: roundToTotal(exact, earnings, currency) };
}

/** Prices finished shifts of one job, given in order of their start, in time proportional to their number. */
export function priceInOrder<T extends Work>(shifts: readonly T[]): (T & { pay: Pay })[] {
  let sameDay: T[] = [];
  return shifts.map((shift) => {
    const day = daysOf(shift).start;
    sameDay = sameDay.filter((earlier) => (earlier.end ?? day) > day);
    const pay = priceShift(shift, sameDay, shift.start);
    sameDay.push(shift);
    return { ...shift, pay };
  });
}

/** The rate of the second that begins at `now`, for a running shift that is not on a break. */
export function currentRate(work: Work, others: readonly ShiftTimes[], now: Instant): Rate {
  const { start, end } = spanUntil(work, now);
  let latest: Band = 'base';
  // Overtime starts again at midnight, so earlier days do not matter.
  const today = Math.max(start, daysOf({ start: end, end }).start);
  walk(work, others, { start: today, end: end + millisecondsInSecond }, (band) => (latest = band));
  return ratesOf(work.rules).find(({ band }) => band === latest) as Rate;
}

export const paidSeconds = (pay: Pay) => pay.bands.reduce((total, band) => total + band.seconds, 0);
