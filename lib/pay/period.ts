/** Pay periods, calendar weeks and calendar months: all are runs of whole days, cut by a `PayCycle`. */
import type { Day as Weekday } from 'date-fns';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { startOfWeek } from 'date-fns/startOfWeek';

import { daysBetween, deviceDay, plusDays } from './days';
import type { Day, PayCycle } from './types';

export interface Period {
  first: Day;
  last: Day;
}

const DAYS_IN: Partial<Record<PayCycle['length'], number>> = { week: 7, twoWeeks: 14, fourWeeks: 28 };
const HALF_MONTH_DAYS = 15;

/** Periods that begin with the week or with the month of `day`. Sunday is weekday 0. */
export const usualCycle = (length: PayCycle['length'], day: Day, weekStartsOn: Weekday): PayCycle => ({
  length,
  from: deviceDay(DAYS_IN[length] ? startOfWeek(parseISO(day), { weekStartsOn }) : setDate(parseISO(day), 1)),
});

/** The first days of some periods in a row, from one that starts by `day` to one that starts after it. */
function startsAround(day: Day, { length, from }: PayCycle): Day[] {
  const days = DAYS_IN[length];
  if (days) return [0, 1].map((ahead) => plusDays(from, (Math.floor(daysBetween(from, day) / days) + ahead) * days));

  const date = parseISO(from).getDate();
  const firstHalf = date > HALF_MONTH_DAYS ? date - HALF_MONTH_DAYS : date;
  const dates = length === 'month' ? [date] : [firstHalf, firstHalf + HALF_MONTH_DAYS];
  return [-1, 0, 1]
    .map((ahead) => addMonths(parseISO(day), ahead))
    .flatMap((month) => dates.map((one) => deviceDay(setDate(month, Math.min(one, getDaysInMonth(month))))));
}

export function periodAround(day: Day, cycle: PayCycle): Period {
  const starts = startsAround(day, cycle);
  const [first = day, next = day] = starts.slice(starts.findIndex((start) => start > day) - 1);
  return { first, last: plusDays(next, -1) };
}

export const isWithin = (day: Day, { first, last }: Period) => day >= first && day <= last;

export const daysIn = ({ first, last }: Period) =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, count) => plusDays(first, count));
