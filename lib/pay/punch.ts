/** What the buttons of a running shift do to its times. */
import { openBreakOf } from './spans';
import { refuse, type Instant, type Refusal, type ShiftTimes } from './types';
import { describeMoment } from './wording';

export type Punch = 'startBreak' | 'endBreak' | 'clockOut';

/** Ends an open break at `at`. One that would have no length is dropped. */
export const breaksEndedAt = ({ breaks }: ShiftTimes, at: Instant) =>
  breaks.map(({ start, end }) => ({ start, end: end ?? at })).filter(({ start, end }) => end > start);

/** `at` is a whole second. A second tap on a break button changes nothing. */
export function punched(times: ShiftTimes, punch: Punch, at: Instant): { ok: true; times: ShiftTimes } | Refusal {
  const { start, breaks } = times;
  const latest = Math.max(start, ...breaks.map((pause) => pause.end ?? pause.start));
  if (at < latest)
    return refuse(
      `The clock is behind this shift, which already reaches ${describeMoment(latest)}. Correct the clock or edit the shift.`,
    );

  if (punch === 'startBreak') {
    const paused = openBreakOf(times) ? breaks : [...breaks, { start: at, end: null }];
    return { ok: true, times: { start, end: null, breaks: paused } };
  }
  return { ok: true, times: { start, end: punch === 'clockOut' ? at : null, breaks: breaksEndedAt(times, at) } };
}
