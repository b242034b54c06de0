/** What the times of a shift have to satisfy, for the form and for saving. Each check returns its complaint. */
import { millisecondsInSecond } from 'date-fns/constants';

import { overlaps, soFar } from './intervals';
import type { Instant, Interval, OpenInterval, ShiftTimes } from './types';
import { describeMoment, describeShift } from './wording';

const NO_LENGTH = 'The end must be after the start';

export const startProblem = ({ start, end }: OpenInterval, now: Instant) =>
  end === null && start > now ? 'A running shift cannot start in the future' : undefined;

export function endProblem({ start, end }: OpenInterval, isRunning: boolean, now: Instant): string | undefined {
  if (end === null) return undefined;
  if (end <= start) return NO_LENGTH;
  return isRunning && end > now ? 'A running shift cannot end in the future' : undefined;
}

/** `pause` is one of the shift's breaks. */
export function breakProblem(pause: OpenInterval, shift: ShiftTimes, now: Instant): string | undefined {
  if (pause.end !== null && pause.end <= pause.start) return NO_LENGTH;
  const { start, end } = soFar(shift, now);
  if (pause.start < start || (pause.end ?? pause.start) > end) {
    const [from, to] = [start, end].map((at) => describeMoment(at, shift.zone));
    return `A break must lie inside the shift: from ${from} to ${to}`;
  }
  const isOverlapped = shift.breaks.some((other) => other !== pause && overlaps(other, pause));
  return isOverlapped ? 'This break overlaps another' : undefined;
}

export const timesProblem = (shift: ShiftTimes, isRunning: boolean, now: Instant) =>
  startProblem(shift, now) ??
  endProblem(shift, isRunning, now) ??
  shift.breaks.map((pause) => breakProblem(pause, shift, now)).find(Boolean);

/** A running shift holds the time up to and including the present second. */
export function timeHeldBy(shift: OpenInterval, now: Instant): Interval {
  const { start, end } = soFar(shift, now);
  return { start, end: shift.end ?? end + millisecondsInSecond };
}

/** `others` are shifts of the same job. */
export function overlapProblem(shift: OpenInterval, others: readonly ShiftTimes[], now: Instant): string | undefined {
  const held = timeHeldBy(shift, now);
  const clash = others.find(
    (other) => (other.end === null && shift.end === null) || overlaps(held, timeHeldBy(other, now)),
  );
  if (!clash) return undefined;
  return clash.end === null
    ? `This shift overlaps the one that has been running since ${describeMoment(clash.start, clash.zone)}`
    : `This shift overlaps the one on ${describeShift(clash)}`;
}
