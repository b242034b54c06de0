/** Shifts that were entered ahead, and how they give way to the clock. */
import { millisecondsInHour } from 'date-fns/constants';

import { overlaps, partsWithin, sameTimes, secondsIn, soFar } from './intervals';
import { timeHeldBy } from './shift-checks';
import type { Instant, Interval, Shift, ShiftEntry } from './types';

/** A shift that has only just been clocked is matched to a plan as if it lasted this long. */
const SHORTEST_MATCH = millisecondsInHour;

/** Once its end has passed it counts as worked. */
export const isPlanned = (shift: Shift, now: Instant) => shift.isEnteredAhead && shift.end !== null && shift.end > now;

/** They are the same shift if they share at least half of the shorter one. */
function isClockedAs(plan: ShiftEntry, { start, end }: Interval): boolean {
  const clocked = { start, end: Math.max(end, start + SHORTEST_MATCH) };
  const planned = { start: plan.start, end: plan.end ?? plan.start };
  const [shared] = partsWithin([planned], clocked);
  return !!shared && 2 * secondsIn(shared) >= Math.min(secondsIn(planned), secondsIn(clocked));
}

/** The plan for a clocked shift goes, and a plan that the shift only runs into is cut short. */
function leftBeside<Plan extends ShiftEntry>(clocked: Interval, plan: Plan): Plan | undefined {
  if (!overlaps(plan, clocked)) return plan;
  const side =
    plan.start < clocked.start ? { start: -Infinity, end: clocked.start } : { start: clocked.end, end: Infinity };
  const [part] = isClockedAs(plan, clocked) ? [] : partsWithin([plan], side);
  return part && { ...plan, ...part, breaks: partsWithin(plan.breaks, part), pay: null };
}

/** What is left of a job's shifts beside a clocked one. */
export const makeWayFor = (clocked: Interval, shifts: readonly Shift[]): Shift[] =>
  shifts.flatMap((shift) => (shift.isEnteredAhead ? (leftBeside(clocked, shift) ?? []) : shift));

/**
 * A plan that gave way to `clocked`, with the time that it gets back once that shift is `corrected` or deleted. A plan
 * that is no longer `stored` as the shift left it has been changed on purpose, and gets nothing.
 */
export function givenBack(
  plan: ShiftEntry,
  stored: Shift | undefined,
  clocked: Shift,
  corrected: Shift | undefined,
): ShiftEntry | undefined {
  const leftBy = (shift?: Shift) => (shift?.jobId === plan.jobId ? leftBeside(soFar(shift, shift.start), plan) : plan);
  const [before, after] = [leftBy(clocked), leftBy(corrected)];
  const isAsLeft = stored && before ? stored.jobId === plan.jobId && sameTimes(stored, before) : stored === before;
  return isAsLeft && after ? { ...after, note: (stored ?? plan).note } : undefined;
}

/** A job's shifts as they stand while its clock runs: without the plan that is being worked, even before that begins. */
export function besideTheClock(shifts: readonly Shift[], now: Instant): readonly Shift[] {
  const running = shifts.find(({ end }) => end === null);
  if (!running) return shifts;
  const clocked = timeHeldBy(running, now);
  const others = shifts.filter((shift) => !(shift.isEnteredAhead && isClockedAs(shift, clocked)));
  return makeWayFor(clocked, others);
}
