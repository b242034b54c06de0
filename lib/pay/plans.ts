/** Shifts that were entered ahead, and how they give way to the clock. */
import { millisecondsInHour } from 'date-fns/constants';

import { overlaps, partsWithin, secondsIn } from './intervals';
import { timeHeldBy } from './shift-checks';
import type { Instant, Interval, Shift } from './types';

/** A shift that has only just been clocked is matched to a plan as if it lasted this long. */
const SHORTEST_MATCH = millisecondsInHour;

/** Once its end has passed it counts as worked. */
export const isPlanned = (shift: Shift, now: Instant) => shift.isEnteredAhead && shift.end !== null && shift.end > now;

/** They are the same shift if they share at least half of the shorter one. */
function isClockedAs(plan: Shift, { start, end }: Interval): boolean {
  const clocked = { start, end: Math.max(end, start + SHORTEST_MATCH) };
  const planned = { start: plan.start, end: plan.end ?? plan.start };
  const [shared] = partsWithin([planned], clocked);
  return !!shared && 2 * secondsIn(shared) >= Math.min(secondsIn(planned), secondsIn(clocked));
}

/**
 * What is left of a job's shifts beside a clocked one. The plan for that shift goes, and a plan that it only runs into
 * is cut short.
 */
export const makeWayFor = (clocked: Interval, shifts: readonly Shift[]): Shift[] =>
  shifts.flatMap((shift) => {
    if (!shift.isEnteredAhead || !overlaps(shift, clocked)) return [shift];
    const side =
      shift.start < clocked.start ? { start: -Infinity, end: clocked.start } : { start: clocked.end, end: Infinity };
    const left = isClockedAs(shift, clocked) ? [] : partsWithin([shift], side);
    return left.map((part) => ({ ...shift, ...part, breaks: partsWithin(shift.breaks, part), pay: null }));
  });

/** A job's shifts as they stand while its clock runs: without the plan that is being worked, even before that begins. */
export function besideTheClock(shifts: readonly Shift[], now: Instant): readonly Shift[] {
  const running = shifts.find(({ end }) => end === null);
  if (!running) return shifts;
  const clocked = timeHeldBy(running, now);
  const others = shifts.filter((shift) => !(shift.isEnteredAhead && isClockedAs(shift, clocked)));
  return makeWayFor(clocked, others);
}
