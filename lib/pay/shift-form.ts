/** A shift as the editor holds it, in local dates and times, and the rules for turning that into instants. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { millisecondsInMinute } from 'date-fns/constants';
import { getYear } from 'date-fns/getYear';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { breaksEndedAt } from './punch';
import { paidSpans, secondsIn, spanUntil } from './spans';
import type { Instant, OpenSpan, ShiftTimes } from './types';
import { describeDay, describeMoment } from './wording';

const MAX_NOTE_LENGTH = 500;
const MAX_SHIFT_DAYS = 366;
const NEW_BREAK_MINUTES = 30;
const [FIRST_YEAR, LAST_YEAR] = [2000, 2099];

/** Dates are `yyyy-MM-dd` and times `HH:mm:ss`, so both compare as text. */
export interface SpanForm {
  /** Null for a break that begins within a day of the shift's start. */
  date: string | null;
  start: string;
  /** Null while it runs. */
  end: string | null;
  /** Null when it ends within a day of its start. */
  endDate: string | null;
  /** What was stored. A time that is left alone keeps its instant, even in the hour that the clocks repeat. */
  stored?: OpenSpan;
}

export interface ShiftForm extends SpanForm {
  date: string;
  breaks: SpanForm[];
}

export interface ShiftErrors {
  start?: string;
  end?: string;
  /** By position in the form. */
  breaks?: (string | undefined)[];
}

export const dateOf = (at: Date | Instant) => lightFormat(at, 'yyyy-MM-dd');
export const timeOf = (at: Date | Instant) => lightFormat(at, 'HH:mm:ss');

/** The date on which the clock next shows `time`, counting from `date` at `from`. */
const dateOfNext = (time: string, date: string, from: string) =>
  time < from ? dateOf(addDays(parseISO(date), 1)) : date;

export const startDateOf = (span: SpanForm, shift: ShiftForm) =>
  span.date ?? dateOfNext(span.start, shift.date, shift.start);

export const endDateOf = (span: SpanForm, shift: ShiftForm) =>
  span.endDate ?? dateOfNext(span.end ?? span.start, startDateOf(span, shift), span.start);

function spanFormOf({ start, end }: OpenSpan): SpanForm & { date: string } {
  const form = { date: dateOf(start), start: timeOf(start), stored: { start, end } };
  if (end === null) return { ...form, end, endDate: null };
  const isImplied = dateOfNext(timeOf(end), form.date, form.start) === dateOf(end);
  return { ...form, end: timeOf(end), endDate: isImplied ? null : dateOf(end) };
}

function breakFormOf(pause: OpenSpan, shift: Pick<ShiftForm, 'date' | 'start'>): SpanForm {
  const form = spanFormOf(pause);
  return dateOfNext(form.start, shift.date, shift.start) === form.date ? { ...form, date: null } : form;
}

export const noteProblem = (note: string) =>
  [...note.trim()].length > MAX_NOTE_LENGTH ? `Use at most ${MAX_NOTE_LENGTH} characters` : undefined;

/** `date` comes from a link, so anything but a date means today. */
export const blankShiftForm = (date: string | undefined, now: Instant): ShiftForm => ({
  date: z.iso.date().safeParse(date).data ?? dateOf(now),
  start: '09:00:00',
  end: '17:00:00',
  endDate: null,
  breaks: [],
});

export function shiftFormOf(times: ShiftTimes): ShiftForm {
  const shift = spanFormOf(times);
  return { ...shift, breaks: times.breaks.map((pause) => breakFormOf(pause, shift)) };
}

/** The instant, or why there is none. */
function instantOf(date: string, time: string, stored?: Instant | null): Instant | string {
  if (typeof stored === 'number' && dateOf(stored) === date && timeOf(stored) === time) return stored;
  const at = parseISO(`${date}T${time}`).getTime();
  if (!(getYear(at) >= FIRST_YEAR && getYear(at) <= LAST_YEAR))
    return `Choose a date in the years ${FIRST_YEAR} to ${LAST_YEAR}`;
  return timeOf(at) === time ? at : `The clocks go forward on ${describeDay(at)}, and skip this time`;
}

type SpanReading = { ok: true; span: OpenSpan } | { ok: false; field: 'start' | 'end'; message: string };

function readSpan(form: SpanForm, shift: ShiftForm): SpanReading {
  const start = instantOf(startDateOf(form, shift), form.start, form.stored?.start);
  if (typeof start === 'string') return { ok: false, field: 'start', message: start };
  const end = form.end === null ? null : instantOf(endDateOf(form, shift), form.end, form.stored?.end);
  if (typeof end === 'string') return { ok: false, field: 'end', message: end };
  if (end !== null && end <= start) return { ok: false, field: 'end', message: 'The end must be after the start' };
  return { ok: true, span: { start, end } };
}

/** What is wrong with one of the `breaks`. `limit` is the shift's end, or now if it is running. */
function breakProblem(pause: OpenSpan, breaks: readonly OpenSpan[], shift: OpenSpan, limit: Instant) {
  if (pause.start < shift.start || (pause.end ?? pause.start) > limit)
    return `A break must lie inside the shift: from ${describeMoment(shift.start)} to ${describeMoment(limit)}`;
  const overlaps = (other: OpenSpan) =>
    other !== pause && other.start < (pause.end ?? Infinity) && pause.start < (other.end ?? Infinity);
  return breaks.some(overlaps) ? 'This break overlaps another' : undefined;
}

export type ShiftReading = { ok: true; times: ShiftTimes } | { ok: false; errors: ShiftErrors };

export function readShiftForm(form: ShiftForm, now: Instant): ShiftReading {
  const fail = (errors: ShiftErrors) => ({ ok: false, errors }) as const;

  const read = readSpan(form, form);
  if (!read.ok) return fail({ [read.field]: read.message });
  const { span } = read;
  if (span.end === null && span.start > now) return fail({ start: 'A running shift cannot start in the future' });
  const limit = spanUntil(span, now).end;
  if (differenceInCalendarDays(limit, span.start) > MAX_SHIFT_DAYS)
    return fail({ [span.end === null ? 'start' : 'end']: `A shift can last up to ${MAX_SHIFT_DAYS} days` });

  const readings = form.breaks.map((pause) => readSpan(pause, form));
  const breaks = readings.flatMap((pause) => (pause.ok ? [pause.span] : []));
  const problems = readings.map((pause) => (pause.ok ? breakProblem(pause.span, breaks, span, limit) : pause.message));
  if (problems.some(Boolean)) return fail({ breaks: problems });

  const times = { ...span, breaks: breaks.sort((a, b) => a.start - b.start) };
  return { ok: true, times: span.end === null ? times : { ...times, breaks: breaksEndedAt(times, span.end) } };
}

/** A break to start from: up to half an hour, in the middle of the longest stretch of work. */
export function newBreakFor(form: ShiftForm, now: Instant): SpanForm {
  const read = readShiftForm(form, now);
  const stretches = read.ok ? paidSpans(read.times.breaks, spanUntil(read.times, now)) : [];
  const [longest] = stretches.sort((a, b) => secondsIn(b) - secondsIn(a));
  if (!longest) return { date: null, start: form.start, end: form.start, endDate: null };
  const middle = Math.floor((longest.start + longest.end) / 2 / millisecondsInMinute) * millisecondsInMinute;
  const start = Math.max(longest.start, middle);
  return breakFormOf({ start, end: Math.min(longest.end, start + NEW_BREAK_MINUTES * millisecondsInMinute) }, form);
}

/** Says so when a span does not end on the day that it starts. */
export function describeEndDay(span: SpanForm, shift: ShiftForm): string | undefined {
  if (span.end === null || span.endDate !== null || span.end >= span.start) return undefined;
  return `Next day, ${describeDay(parseISO(endDateOf(span, shift)).getTime())}`;
}
