/** A shift as the editor holds it, in one date and times of day, and the rules for turning that into instants. */
import { dayProblem, daysBetween, plusDays } from './days';
import { partsWithin } from './intervals';
import { breakProblem, endProblem, startProblem } from './shift-checks';
import type { Day, Instant, OpenInterval, ShiftTimes, Zone } from './types';
import { describeDay } from './wording';
import { dayAt, instantsShowing, offsetAt } from './zones';

const MAX_SHIFT_DAYS = 366;

/** Of a time that the clocks show twice as they go back: the first (0) or the second (1). */
export type Occurrence = 0 | 1;

export interface TimeForm {
  /** `HH:mm:ss`. Only a clocked time has seconds. */
  time: string;
  /** From the shift's date, so that it moves with it. Without it, the clocks next show this time. */
  daysLater?: number;
  occurrence?: Occurrence;
}

export interface IntervalForm {
  start: TimeForm;
  /** Null while it runs. */
  end: TimeForm | null;
}

export interface ShiftForm extends IntervalForm {
  date: Day;
  zone: Zone;
  breaks: IntervalForm[];
  /** True if the stored shift has no end yet. */
  isRunning: boolean;
}

export interface TimeReading {
  day: Day;
  time: string;
  /** What it could mean. There are two if the clocks repeat it and both would fit. */
  meanings: Instant[];
  /** Undefined if it has no meaning, or if one of two has yet to be chosen. */
  at?: Instant;
  problem?: string;
}

export interface IntervalReading {
  start: TimeReading;
  end: TimeReading | null;
  /** What is wrong with a break as a whole. */
  problem?: string;
}

export interface ShiftReading extends IntervalReading {
  breaks: IntervalReading[];
  /** Undefined while any part has a problem. Then `problem` is the first of them. */
  times?: ShiftTimes;
}

const showingOn = (day: Day, time: string, zone: Zone) => (dayProblem(day) ? [] : instantsShowing(day, time, zone));

/** The day on which the clocks next show `time`. A picker shows no seconds, so the same minute is never a day later. */
export function nextDayShowing(time: string, after: Pick<TimeReading, 'day' | 'time' | 'at'>, zone: Zone): Day {
  const isStillToCome =
    time.slice(0, 5) >= after.time.slice(0, 5) ||
    showingOn(after.day, time, zone).some((at) => at > (after.at ?? Infinity));
  return isStillToCome || dayProblem(after.day) ? after.day : plusDays(after.day, 1);
}

/** `after` is the time that this one follows: the shift's start, or a break's. */
function readTime(
  { time, daysLater, occurrence }: TimeForm,
  { date, zone }: ShiftForm,
  after?: TimeReading,
): TimeReading {
  const day = after && daysLater === undefined ? nextDayShowing(time, after, zone) : plusDays(date, daysLater ?? 0);
  const showing = showingOn(day, time, zone);
  const following = showing.filter((one) => one >= (after?.at ?? -Infinity));
  const meanings = following.length > 0 ? following : showing.slice(-1);
  const at = meanings.length === 1 ? meanings[0] : occurrence === undefined ? undefined : meanings[occurrence];
  if (at !== undefined) return { day, time, meanings, at };
  const problem =
    dayProblem(day) ??
    (meanings.length === 0
      ? `The clocks go forward on ${describeDay(day)}, and skip this time`
      : `The clocks go back on ${describeDay(day)}, and show this time twice. Choose which is meant`);
  return { day, time, meanings, problem };
}

function readInterval({ start, end }: IntervalForm, shift: ShiftForm, after?: TimeReading): IntervalReading {
  const first = readTime(start, shift, after);
  return { start: first, end: end && readTime(end, shift, first) };
}

function intervalOf({ start, end }: IntervalReading): OpenInterval | undefined {
  const until = end && end.at;
  return start.at === undefined || until === undefined ? undefined : { start: start.at, end: until };
}

const orElse = (form: TimeForm, guess: Occurrence): TimeForm => ({ ...form, occurrence: form.occurrence ?? guess });

/** The occurrences that a break's start and end can be. */
const GUESSES = [
  [0, 0],
  [1, 1],
  [0, 1],
] as const;

/**
 * A break in the hour that the clocks repeat is taken to last as long as its times say, at the first place where it
 * fits into the shift.
 */
function readBreak(
  { start, end }: IntervalForm,
  shift: ShiftForm,
  outer: IntervalReading,
  fits: (pause: OpenInterval) => boolean,
): IntervalReading {
  const guess = ([first, second]: (typeof GUESSES)[number]) =>
    readInterval({ start: orElse(start, first), end: end && orElse(end, second) }, shift, outer.start);
  const merit = (reading: IntervalReading) => {
    const pause = intervalOf(reading);
    if (!pause || !fits(pause)) return 0;
    return offsetAt(pause.start, shift.zone) === offsetAt(pause.end ?? pause.start, shift.zone) ? 2 : 1;
  };
  return GUESSES.map(guess).reduce((best, reading) => (merit(reading) > merit(best) ? reading : best));
}

const firstProblem = (readings: IntervalReading[]) =>
  readings.map(({ start, end, problem }) => start.problem ?? end?.problem ?? problem).find(Boolean);

/** The shift's own start and end, each with its problem. */
function readEnds(form: ShiftForm, now: Instant): IntervalReading {
  const reading = readInterval(form, form);
  const interval = intervalOf(reading);
  if (!interval) return reading;
  const { start, end } = reading;
  const isTooLong = daysBetween(start.day, end?.day ?? dayAt(now, form.zone)) > MAX_SHIFT_DAYS;
  const tooLong = isTooLong ? `A shift can last up to ${MAX_SHIFT_DAYS} days` : undefined;
  return end
    ? { start, end: { ...end, problem: endProblem(interval, form.isRunning, now) ?? tooLong } }
    : { start: { ...start, problem: startProblem(interval, now) ?? tooLong }, end };
}

export function readShiftForm(form: ShiftForm, now: Instant): ShiftReading {
  const ends = readEnds(form, now);
  const interval = firstProblem([ends]) ? undefined : intervalOf(ends);
  const placed: OpenInterval[] = [];
  const problemWith = (pause: OpenInterval) =>
    interval && breakProblem(pause, { ...interval, breaks: placed, zone: form.zone }, now);

  const breaks = form.breaks.map((one) => {
    const reading = readBreak(one, form, ends, (pause) => !problemWith(pause));
    const pause = intervalOf(reading);
    const problem = pause && problemWith(pause);
    if (pause && !problem) placed.push(pause);
    return { ...reading, problem };
  });

  const problem = firstProblem([ends, ...breaks]);
  if (!interval || problem) return { ...ends, breaks, problem };
  const { start, end } = interval;
  placed.sort((a, b) => a.start - b.start);
  const closed = end === null ? placed : partsWithin(placed, { start, end });
  return { ...ends, breaks, times: { start, end, breaks: closed, zone: form.zone } };
}
