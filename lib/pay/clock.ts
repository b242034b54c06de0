/** What the buttons of a running shift do to its times. */
import { millisecondsInHour } from 'date-fns/constants';

import { refuse, type Verdict } from '@/lib/verdict';

import { openBreakOf, partsWithin } from './intervals';
import type { Instant, Shift, ShiftTimes } from './types';
import { describeMoment } from './wording';

const UNDO_WITHIN = millisecondsInHour;

export type ClockAction = 'startBreak' | 'endBreak' | 'clockOut';

/** `at` is a whole second. A second tap on a break button changes nothing, and a break of no length is dropped. */
export function timesAfter(action: ClockAction, times: ShiftTimes, at: Instant): Verdict<{ times: ShiftTimes }> {
  const { start, breaks, zone } = times;
  const latest = Math.max(start, ...breaks.map((pause) => pause.end ?? pause.start));
  if (at < latest)
    return refuse(
      `The clock is behind this shift, which already reaches ${describeMoment(latest, zone)}. Correct the clock or edit the shift.`,
    );

  const ended = partsWithin(breaks, { start, end: at });
  if (action === 'startBreak') {
    const paused = openBreakOf(times) ? breaks : [...ended, { start: at, end: null }];
    return { ok: true, times: { start, end: null, breaks: paused, zone } };
  }
  return { ok: true, times: { start, end: action === 'clockOut' ? at : null, breaks: ended, zone } };
}

/** The shift as it was before a clock-out, kept for undoing that. A change to the job's finished shifts drops it. */
export interface ClockOut {
  at: Instant;
  running: Shift;
}

export const canUndo = ({ at }: ClockOut, now: Instant) => now - at <= UNDO_WITHIN;

/** True for an edit that ends a running shift or its open break, which is allowed without Premium. */
export const stopsTheClock = (before: ShiftTimes, after: ShiftTimes) =>
  before.end === null && (after.end !== null || (!!openBreakOf(before) && !openBreakOf(after)));
