import { millisecondsInSecond } from 'date-fns/constants';

import { spanUntil } from './spans';
import { refuse, type Instant, type OpenSpan, type Span, type Verdict } from './types';
import { describeDay, describeMoment, describeTimes } from './wording';

/** A running shift holds the time up to and including the present second. */
export function timeHeldBy(shift: OpenSpan, now: Instant): Span {
  const { start, end } = spanUntil(shift, now);
  return { start, end: shift.end ?? end + millisecondsInSecond };
}

/** Checks a shift against the other shifts of its job. Shifts that only touch do not overlap. */
export function checkOverlap(shift: OpenSpan, others: readonly OpenSpan[], now: Instant): Verdict {
  const { start, end } = timeHeldBy(shift, now);
  const clash = others.find(
    (other) => (other.end === null && shift.end === null) || (other.start < end && start < timeHeldBy(other, now).end),
  );
  if (!clash) return { ok: true };
  return refuse(
    clash.end === null
      ? `This shift overlaps the one that has been running since ${describeMoment(clash.start)}.`
      : `This shift overlaps the one on ${describeDay(clash.start)}, ${describeTimes(clash)}.`,
  );
}
