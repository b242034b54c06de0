/** Counting on the calendar, which is the same in every time zone. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Day, Instant } from './types';

const [FIRST_YEAR, LAST_YEAR] = [2000, 2099];

/** The date that the device shows. For a shift's date, use `dayAt` with its zone. */
export const deviceDay = (at: Date | Instant): Day => lightFormat(at, 'yyyy-MM-dd');

export const plusDays = (day: Day, count: number) => deviceDay(addDays(parseISO(day), count));

export const daysBetween = (from: Day, to: Day) => differenceInCalendarDays(parseISO(to), parseISO(from));

/** What is wrong with a date that was picked. */
export const dayProblem = (day: Day) =>
  day >= `${FIRST_YEAR}-01-01` && day <= `${LAST_YEAR}-12-31`
    ? undefined
    : `Choose a date in the years ${FIRST_YEAR} to ${LAST_YEAR}`;
