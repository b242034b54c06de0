/**
 * Cuts worked time wherever the wall clock could change its rate. That pays the same as cutting it
 * into minutes would, in about three steps a day.
 */
import { isWeekend } from 'date-fns/isWeekend';
import { startOfDay } from 'date-fns/startOfDay';
import { millisecondsInSecond, secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { secondsIn, wholeSecond } from './spans';
import type { Instant, PayRules, Span } from './types';

export interface Slice {
  /** The start of its local day. */
  day: Instant;
  seconds: number;
  night: boolean;
  weekend: boolean;
}

const wallSeconds = (hours: number, minutes: number, seconds = 0) =>
  hours * secondsInHour + minutes * secondsInMinute + seconds;

const edgeOf = (time: string) => wallSeconds(Number(time.slice(0, 2)), Number(time.slice(3, 5)));

const offsetAt = (at: Instant) => new Date(at).getTimezoneOffset();

/** When the clocks change within the span, or else its end. */
function steadyUntil({ start, end }: Span): Instant {
  const offset = offsetAt(start);
  if (offsetAt(end) === offset) return end;
  while (end - start > millisecondsInSecond) {
    const middle = wholeSecond((start + end) / 2);
    if (offsetAt(middle) === offset) start = middle;
    else end = middle;
  }
  return end;
}

export function slicesOf(spans: readonly Span[], rules: PayRules): Slice[] {
  const [dusk, dawn] = [edgeOf(rules.nightStart), edgeOf(rules.nightEnd)];
  const slices: Slice[] = [];
  for (const span of spans) {
    for (let start = span.start; start < span.end;) {
      const date = new Date(start);
      const time = wallSeconds(date.getHours(), date.getMinutes(), date.getSeconds());
      const edge = Math.min(dusk > time ? dusk : secondsInDay, dawn > time ? dawn : secondsInDay);
      const end = steadyUntil({ start, end: Math.min(span.end, start + (edge - time) * millisecondsInSecond) });
      slices.push({
        day: startOfDay(start).getTime(),
        seconds: secondsIn({ start, end }),
        night: dusk <= dawn ? time >= dusk && time < dawn : time >= dusk || time < dawn,
        weekend: isWeekend(start),
      });
      start = end;
    }
  }
  return slices;
}
