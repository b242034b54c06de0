/** What the shift editor starts from, and what its buttons add. */
import { millisecondsInMinute, secondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { refuse, type Verdict } from '@/lib/verdict';

import { daysBetween, deviceDay } from './days';
import { paidParts, secondsIn, soFar, wholeSecond } from './intervals';
import { nextDayShowing, readShiftForm, type IntervalForm, type ShiftForm, type TimeForm } from './shift-reading';
import type { Day, Instant, OpenInterval, ShiftTimes, Zone } from './types';
import { describeDay } from './wording';
import { dayAt, instantsShowing, timeAt } from './zones';

const MAX_NOTE_LENGTH = 500;
const NEW_BREAK_MINUTES = 30;

type Place = Pick<ShiftForm, 'date' | 'zone'>;

/** It names its day only where its time of day, following `after`, would be read as another. */
function timeFormOf(at: Instant, after: Instant, { date, zone }: Place): TimeForm {
  const [day, time] = [dayAt(at, zone), timeAt(at, zone)];
  const implied = nextDayShowing(time, { day: dayAt(after, zone), time: timeAt(after, zone), at: after }, zone);
  const [first, second] = instantsShowing(day, time, zone);
  return {
    time,
    ...(day !== implied && { daysLater: daysBetween(date, day) }),
    ...(second !== undefined && { occurrence: at === first ? 0 : 1 }),
  };
}

const intervalFormOf = ({ start, end }: OpenInterval, after: Instant, place: Place): IntervalForm => ({
  start: timeFormOf(start, after, place),
  end: end === null ? null : timeFormOf(end, start, place),
});

export function shiftFormOf(times: ShiftTimes): ShiftForm {
  const { start, end, breaks, zone } = times;
  const place = { date: dayAt(start, zone), zone };
  return {
    ...place,
    ...intervalFormOf(times, start, place),
    breaks: breaks.map((pause) => intervalFormOf(pause, start, place)),
    isRunning: end === null,
  };
}

/** The same times of day and breaks on another date, without the seconds of clocked times. */
function likeShift(form: ShiftForm, place: Place): ShiftForm {
  const toMinute = ({ time, daysLater }: TimeForm) => ({ time: `${time.slice(0, 5)}:00`, daysLater });
  const like = ({ start, end }: IntervalForm) => ({ start: toMinute(start), end: toMinute(end ?? start) });
  const breaks = form.breaks.map(like).filter(({ start, end }) => start.time !== end.time || end.daysLater);
  return { ...place, ...like(form), breaks, isRunning: false };
}

/** It starts from the job's `last` shift. `date` comes from a link, so anything but a date means today. */
export function newShiftForm(date: string | undefined, zone: Zone, now: Instant, last?: ShiftTimes): ShiftForm {
  const place = { date: z.iso.date().safeParse(date).data ?? deviceDay(now), zone };
  if (last && secondsIn(soFar(last, now)) >= secondsInMinute) return likeShift(shiftFormOf(last), place);
  return { ...place, start: { time: '09:00:00' }, end: { time: '17:00:00' }, breaks: [], isRunning: false };
}

/** The times of a copy of the shift on each of `days`. */
export function readCopies(form: ShiftForm, days: readonly Day[], now: Instant): Verdict<{ copies: ShiftTimes[] }> {
  const copies: ShiftTimes[] = [];
  for (const date of days) {
    const { times } = readShiftForm(likeShift(form, { date, zone: form.zone }), now);
    if (!times) return refuse(`These times cannot be copied to ${describeDay(date)}. Add that day’s shift by itself.`);
    copies.push(times);
  }
  return { ok: true, copies };
}

/** The present, as the end of a shift or break that has been running since `start`. */
export const endingNow = (form: ShiftForm, start: Instant | undefined, now: Instant) =>
  timeFormOf(wholeSecond(now), start ?? now, form);

/** A break to start from: up to half an hour, in the middle of the longest stretch of work. */
export function newBreakFor(form: ShiftForm, now: Instant): IntervalForm {
  const { times } = readShiftForm(form, now);
  const [longest] = (times ? paidParts(times.breaks, soFar(times, now)) : []).sort(
    (a, b) => secondsIn(b) - secondsIn(a),
  );
  if (!times || !longest) return { start: form.start, end: form.start };
  const middle = Math.floor((longest.start + longest.end) / 2 / millisecondsInMinute) * millisecondsInMinute;
  const start = Math.max(longest.start, middle);
  const end = Math.min(longest.end, start + NEW_BREAK_MINUTES * millisecondsInMinute);
  return intervalFormOf({ start, end }, times.start, form);
}

/** A new time at either end opens again the question of which occurrence the other end means. */
export function editedBreak(pause: IntervalForm, change: Partial<IntervalForm>): IntervalForm {
  const { start, end } = { ...pause, ...change };
  if (start.time === pause.start.time && (!pause.end || end?.time === pause.end.time)) return { start, end };
  return { start: { ...start, occurrence: undefined }, end: end && { ...end, occurrence: undefined } };
}

export const noteProblem = (note: string) =>
  [...note.trim()].length > MAX_NOTE_LENGTH ? `Use at most ${MAX_NOTE_LENGTH} characters` : undefined;
