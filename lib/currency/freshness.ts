/** When rates are fetched again, replaced and warned about. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { parseISO } from 'date-fns/parseISO';

import type { RateSet } from './rate-set';

const STALE_AFTER_HOURS = 12;
const OLD_AFTER_DAYS = 3;

/** A fetch that lies in the future means that the clock was changed, so its age is unknown. */
export function isStale(set: RateSet, now: Date): boolean {
  const age = now.getTime() - parseISO(set.fetchedAt).getTime();
  return age < 0 || age > hoursToMilliseconds(STALE_AFTER_HOURS);
}

/** Counted from the day that the rates are for, which a later fetch does not change. */
export const ageInDays = (set: RateSet, now: Date) => differenceInCalendarDays(now, parseISO(set.date));

export const isOld = (set: RateSet, now: Date) => ageInDays(set, now) > OLD_AFTER_DAYS;

/**
 * An older day never replaces a newer one, unless the cached day has yet to come in any time zone.
 * Without that exception one misdated feed would block every later one.
 */
export const mayReplace = (cached: RateSet, fetched: RateSet, now: Date) =>
  fetched.date >= cached.date || ageInDays(cached, now) < -1;

function ago(minutes: number): string {
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}

export const describeRates = (set: RateSet, now: Date) =>
  `Rates of ${set.date} · updated ${ago(differenceInMinutes(now, parseISO(set.fetchedAt)))}`;
