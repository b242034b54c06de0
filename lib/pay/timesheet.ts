/** A job's shifts in a period, and their totals as a payslip sets them out. */
import { Decimal } from '@/lib/decimal';

import { groupBy } from './collections';
import { deviceDay, plusDays } from './days';
import { isWithin, type Period } from './period';
import { besideTheClock, isPlanned } from './plans';
import { inBandOrder, priceShift, totalSeconds } from './price';
import { multiplierOf, type PayRules } from './rules';
import { timeHeldBy } from './shift-checks';
import type { BandPay, Instant, Job, Pay, Shift } from './types';
import { dayAt } from './zones';

export interface Timesheet {
  job: Job;
  period: Period;
  /** Those in and around the period, and the running one whenever it started. */
  shifts: Shift[];
}

export interface ListedShift extends Shift {
  pay: Pay;
  /** `earlier` is a shift of an earlier period, which is listed but not totalled. */
  counts: 'earned' | 'planned' | 'earlier';
}

/**
 * A shift counts in the period in which it starts, by the date in its own time zone. People also look here for one that
 * runs into the period, and for yesterday's, so those are listed too. A running shift is priced up to `now`.
 */
export function listShifts({ period, shifts }: Pick<Timesheet, 'period' | 'shifts'>, now: Instant): ListedShift[] {
  const listedFrom = deviceDay(now) === period.first ? plusDays(period.first, -1) : period.first;
  const standing = besideTheClock(shifts, now);
  return standing.flatMap((shift) => {
    const day = dayAt(shift.start, shift.zone);
    const isCounted = isWithin(day, period);
    if (!isCounted && (day > period.last || dayAt(timeHeldBy(shift, now).end - 1, shift.zone) < listedFrom)) return [];
    const counts = !isCounted ? 'earlier' : isPlanned(shift, now) ? 'planned' : 'earned';
    return [{ counts, ...shift, pay: shift.pay ?? priceShift(shift, standing, now) }];
  });
}

/** The time in one band at one rate. A raise within the period gives a band two lines. */
export interface PayslipLine extends BandPay {
  /** Those of its first shift. The others have the same base rate and multiplier. */
  rules: PayRules;
}

export interface Total {
  currency: string;
  earnings: Decimal;
  seconds: number;
  lines: PayslipLine[];
}

function totalOf(shifts: readonly ListedShift[], currency: string): Total {
  const parts = shifts.flatMap(({ pay, rules }) => pay.bands.map((paid) => ({ paid, rules })));
  const lines = groupBy(parts, ({ paid: { band }, rules }) => `${band} ${multiplierOf(band, rules)} ${rules.baseRate}`)
    .map((like) => ({
      ...like[0].paid,
      rules: like[0].rules,
      seconds: totalSeconds(like.map(({ paid }) => paid)),
      amount: Decimal.sum(like.map(({ paid }) => paid.amount)),
    }))
    .sort(inBandOrder);
  return { currency, earnings: Decimal.sum(lines.map(({ amount }) => amount)), seconds: totalSeconds(lines), lines };
}

/** One total for each currency: a job that changed its currency has two. */
export const totalsOf = (shifts: readonly ListedShift[], counts: 'earned' | 'planned'): Total[] =>
  groupBy(
    shifts.filter((shift) => shift.counts === counts),
    ({ rules }) => rules.currency,
  ).map((group) => totalOf(group, group[0].rules.currency));
