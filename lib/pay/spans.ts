import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { millisecondsInSecond } from 'date-fns/constants';

import type { Instant, OpenSpan, ShiftTimes, Span } from './types';

/** Not date-fns's `startOfSecond`, which works in local time and so loses an hour when the clocks repeat one. */
export const wholeSecond = (at: Date | Instant): Instant =>
  Math.floor(at.valueOf() / millisecondsInSecond) * millisecondsInSecond;

export const secondsIn = ({ start, end }: Span) => (end - start) / millisecondsInSecond;

/** The span so far. It is empty, never negative, if the clock has been set back past its start. */
export const spanUntil = ({ start, end }: OpenSpan, now: Instant): Span => ({
  start,
  end: end ?? Math.max(start, wholeSecond(now)),
});

/** The whole local days that a span touches. */
export const daysOf = ({ start, end }: OpenSpan): Span => ({
  start: startOfDay(start).getTime(),
  end: startOfDay(addDays(end ?? start, 1)).getTime(),
});

/** The parts of `within` that are no break. */
export function paidSpans(breaks: readonly OpenSpan[], within: Span): Span[] {
  const spans: Span[] = [];
  let start = within.start;
  for (const pause of breaks) {
    const end = Math.min(pause.start, within.end);
    if (end > start) spans.push({ start, end });
    start = Math.max(start, pause.end ?? within.end);
  }
  if (within.end > start) spans.push({ start, end: within.end });
  return spans;
}

export const openBreakOf = (times: ShiftTimes) => times.breaks.find((pause) => pause.end === null);

const sameSpan = (a: OpenSpan, b?: OpenSpan) => a.start === b?.start && a.end === b.end;

export const sameTimes = (a: ShiftTimes, b: ShiftTimes) =>
  sameSpan(a, b) && a.breaks.length === b.breaks.length && a.breaks.every((pause, i) => sameSpan(pause, b.breaks[i]));
