import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Day } from 'date-fns';

import type { Instant, Span } from './types';

export type PeriodUnit = 'week' | 'month';

/** The week or month that holds `at`. Its end is the start of the next one. */
export function periodAround(at: Instant, unit: PeriodUnit, weekStartsOn: Day): Span {
  const startOf = (date: Date | Instant) =>
    (unit === 'week' ? startOfWeek(date, { weekStartsOn }) : startOfMonth(date)).getTime();
  const start = startOf(at);
  return { start, end: startOf(unit === 'week' ? addWeeks(start, 1) : addMonths(start, 1)) };
}

export function describePeriod({ start, end }: Span, unit: PeriodUnit): string {
  if (unit === 'month') return new Date(start).toLocaleDateString(undefined, { month: 'long', year: 'numeric' });
  const first = new Date(start).toLocaleDateString(undefined, { day: 'numeric', month: 'short' });
  const last = new Date(end - 1).toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
  return `${first} – ${last}`;
}
