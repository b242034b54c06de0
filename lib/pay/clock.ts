/** What the buttons of a running shift do to its times. */
import { millisecondsInHour } from 'date-fns/constants';

import { openBreakOf, partsWithin, soFar } from './intervals';
import { makeWayFor } from './plans';
import { refuse, type Instant, type Shift, type ShiftTimes, type Verdict } from './types';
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

/** What a clock-out changed, kept for undoing or correcting it. A change to the job's finished shifts drops it. */
export interface ClockOut {
  at: Instant;
  running: Shift;
  /** Those that gave way to it, as they were. */
  plans: Shift[];
}

export const canUndo = ({ at }: ClockOut, now: Instant) => now - at <= UNDO_WITHIN;

/** What is left of a clock-out's plans once its shift has been `corrected`: all of them, if it has left the job. */
export const plansLeftBy = ({ at, running, plans }: ClockOut, corrected?: Shift) =>
  corrected?.jobId === running.jobId ? makeWayFor(soFar(corrected, at), plans) : plans;

/** True for an edit that ends a running shift or its open break, which is allowed without Premium. */
export const stopsTheClock = (before: ShiftTimes, after: ShiftTimes) =>
  before.end === null && (after.end !== null || (!!openBreakOf(before) && !openBreakOf(after)));
