/**
 * Cuts worked time wherever a rule could change its rate. That pays the same as cutting it into minutes would, in
 * about four steps a day.
 */
import { millisecondsInDay, millisecondsInSecond, secondsInDay } from 'date-fns/constants';

import { Decimal } from '@/lib/decimal';

import { remembered } from './collections';
import { paidParts, secondsIn, wholeSecond } from './intervals';
import { BANDS, multiplierOf, PAY_RULES, RULE_NAMES, type PayRules, type RuleTest } from './rules';
import type { Instant, Interval, Rate, ShiftTimes, Work, Zone } from './types';
import { offsetAt, wallClockAt } from './zones';

/** A shift's pay depends on no shift further from it than this, which is longer than any calendar day. */
export const REACH = 2 * millisecondsInDay;

export const BASE_RATE: Rate = { band: 'base', multiplier: Decimal.ONE };

export interface Slice {
  seconds: number;
  rate: Rate;
}

/** The rules that pay more than the base rate, best first. */
const rank = (rules: PayRules): (RuleTest & { rate: Rate })[] =>
  RULE_NAMES.map((band) => ({ band, multiplier: Decimal.from(multiplierOf(band, rules)) }))
    .filter(({ multiplier }) => multiplier.compare(Decimal.ONE) > 0)
    .sort((a, b) => b.multiplier.compare(a.multiplier) || BANDS.indexOf(b.band) - BANDS.indexOf(a.band))
    .map((rate) => ({ ...PAY_RULES[rate.band].test(rules), rate }));

const rankings = new Map<string, ReturnType<typeof rank>>();

const midnightOf = (clock: Date) => Math.floor(clock.getTime() / millisecondsInDay) * millisecondsInDay;

/** When the clocks change within the interval, or else its end. */
function steadyUntil({ start, end }: Interval, zone: Zone): Instant {
  const offset = offsetAt(start, zone);
  if (offsetAt(end, zone) === offset) return end;
  while (end - start > millisecondsInSecond) {
    const middle = wholeSecond((start + end) / 2);
    if (offsetAt(middle, zone) === offset) start = middle;
    else end = middle;
  }
  return end;
}

/**
 * The paid time of a shift up to `until`, in order. `others` are shifts of the same job, and have to include all that
 * reach into the day on which this one starts, because they count towards its overtime.
 */
export function slicesOf(work: Work, others: readonly ShiftTimes[], until: Instant): Slice[] {
  const ranked = remembered(rankings, JSON.stringify(work.rules), () => rank(work.rules));
  const paidOn = new Map<number, number>();

  function walk(part: Interval, rules: typeof ranked): Slice[] {
    const slices: Slice[] = [];
    for (let start = part.start; start < part.end;) {
      const clock = wallClockAt(start, work.zone);
      const midnight = midnightOf(clock);
      const second = secondsIn({ start: midnight, end: clock.getTime() });
      const moment = { weekday: clock.getUTCDay(), second, paidToday: paidOn.get(midnight) ?? 0 };
      const changes = rules.flatMap((rule) => rule.changesIn?.(moment) ?? []).filter((seconds) => seconds > 0);
      const next = start + Math.min(secondsInDay - second, ...changes) * millisecondsInSecond;
      const end = steadyUntil({ start, end: Math.min(part.end, next) }, work.zone);
      const seconds = secondsIn({ start, end });
      slices.push({ seconds, rate: rules.find((rule) => rule.applies(moment))?.rate ?? BASE_RATE });
      paidOn.set(midnight, moment.paidToday + seconds);
      start = end;
    }
    return slices;
  }

  const firstDay = midnightOf(wallClockAt(work.start, work.zone));
  for (const { start, end, breaks } of others) {
    const earlier = { start: Math.max(start, work.start - REACH), end: Math.min(end ?? start, work.start) };
    if (midnightOf(wallClockAt(earlier.end, work.zone)) < firstDay) continue;
    for (const part of paidParts(breaks, earlier)) walk(part, []);
  }
  return paidParts(work.breaks, { start: work.start, end: until }).flatMap((part) => walk(part, ranked));
}
