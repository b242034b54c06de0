import { millisecondsInSecond } from 'date-fns/constants';

import type { Instant, Interval, OpenInterval, ShiftTimes } from './types';

/** Not date-fns's `startOfSecond`, which works in local time and so loses an hour when the clocks repeat one. */
export const wholeSecond = (at: Date | Instant): Instant =>
  Math.floor(at.valueOf() / millisecondsInSecond) * millisecondsInSecond;

export const secondsIn = ({ start, end }: Interval) => (end - start) / millisecondsInSecond;

/** The interval so far. It is empty, never negative, if the clock has been set back past its start. */
export const soFar = ({ start, end }: OpenInterval, now: Instant): Interval => ({
  start,
  end: end ?? Math.max(start, wholeSecond(now)),
});

/** Intervals that only touch do not overlap. */
export const overlaps = (a: OpenInterval, b: OpenInterval) =>
  a.start < (b.end ?? Infinity) && b.start < (a.end ?? Infinity);

/** The parts of `intervals` that lie in `within`. One that is still open ends with it. */
export const partsWithin = (intervals: readonly OpenInterval[], within: Interval): Interval[] =>
  intervals
    .map(({ start, end }) => ({ start: Math.max(start, within.start), end: Math.min(end ?? Infinity, within.end) }))
    .filter(({ start, end }) => end > start);

/** The parts of `within` that are no break. */
export function paidParts(breaks: readonly OpenInterval[], within: Interval): Interval[] {
  const parts: Interval[] = [];
  let start = within.start;
  for (const pause of partsWithin(breaks, within)) {
    parts.push({ start, end: pause.start });
    start = pause.end;
  }
  return partsWithin([...parts, { start, end: null }], within);
}

export const openBreakOf = (times: ShiftTimes) => times.breaks.find((pause) => pause.end === null);

const sameInterval = (a: OpenInterval, b?: OpenInterval) => a.start === b?.start && a.end === b.end;

export const sameTimes = (a: ShiftTimes, b: ShiftTimes) =>
  sameInterval(a, b) &&
  a.breaks.length === b.breaks.length &&
  a.breaks.every((pause, i) => sameInterval(pause, b.breaks[i]));
