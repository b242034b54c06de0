/**
 * What each action does to shifts. The functions take the stored shifts near a change and return those that should
 * stand in their place, with the same object for a shift that is left alone.
 */
import { Decimal } from '@/lib/decimal';
import { refuse, type Verdict } from '@/lib/verdict';

import { groupBy } from './collections';
import { overlaps, sameTimes } from './intervals';
import { besideTheClock, isPlanned, makeWayFor } from './plans';
import { priceShift } from './price';
import { changedFields, differencesBetween, hasFields, rulesOn } from './rule-history';
import { overlapProblem, timeHeldBy, timesProblem } from './shift-checks';
import { REACH } from './slices';
import type {
  Instant,
  Interval,
  Job,
  OpenInterval,
  Pay,
  RuleChange,
  Shift,
  ShiftEntry,
  ShiftTimes,
  Work,
} from './types';
import { dayAt } from './zones';

/** Holds every shift that this one can overlap or reprice, and all that their pay depends on. */
export function surroundingsOf(shift: OpenInterval, now: Instant = shift.start): Interval {
  const { start, end } = timeHeldBy(shift, now);
  return { start: start - REACH, end: end + REACH };
}

/** The rules in force when it starts. A stored shift that stays on its day and in its job already has them. */
export function rulesFor({ start, zone }: ShiftTimes, job: Job, stored?: Shift) {
  const day = dayAt(start, zone);
  const staysPut = stored?.jobId === job.id && dayAt(stored.start, stored.zone) === day;
  return staysPut ? stored.rules : rulesOn(job.history, day);
}

/** The entry as a shift that was entered at `now`, and is yet to be priced. */
export const shiftOf = (entry: ShiftEntry, job: Job, now: Instant, stored?: Shift): Shift => ({
  ...entry,
  rules: rulesFor(entry, job, stored),
  isEnteredAhead: entry.end !== null && entry.end > now,
  displaced: [],
  pay: null,
});

const entryOf = ({ rules, isEnteredAhead, displaced, pay, ...entry }: Shift): ShiftEntry => entry;

/** Adds the entry to `job`, or replaces the shift with its id. */
export function withShift(
  shifts: readonly Shift[],
  entry: ShiftEntry,
  job: Job,
  now: Instant,
): Verdict<{ shifts: Shift[] }> {
  const stored = shifts.find(({ id }) => id === entry.id);
  const others = shifts.filter((shift) => shift !== stored);
  if (stored?.jobId === job.id && sameTimes(stored, entry))
    return { ok: true, shifts: [...others, { ...stored, note: entry.note }] };

  const { start, end } = entry;
  const isClocked = end === null || stored?.end === null;
  const ofJob = others.filter(({ jobId }) => jobId === job.id);
  // A plan that was over before the clock started counts as worked, and stays in the way of a corrected start.
  const firm = ofJob.filter((shift) => !(isClocked && isPlanned(shift, stored?.start ?? start)));
  const problem = timesProblem(entry, isClocked, now) ?? overlapProblem(entry, firm, now);
  if (problem) return refuse(`${problem}.`);

  // Plans stay stored while the clock runs, so that a mistaken clock-in or a forgotten clock-out loses none.
  const kept = isClocked && end !== null ? makeWayFor({ start, end }, ofJob) : ofJob;
  const replaced = ofJob.filter((shift) => kept.every(({ id }) => id !== shift.id));
  const note = [...new Set([entry, ...replaced].map((shift) => shift.note))].filter(Boolean).join('\n');
  const stillCovered = stored?.displaced.filter((plan) => plan.jobId === job.id && overlaps(plan, entry)) ?? [];
  const displaced = [...stillCovered, ...ofJob.filter((shift) => !kept.includes(shift)).map(entryOf)];
  const saved = { ...shiftOf(entry, job, now, stored), note, displaced };
  return { ok: true, shifts: [...others.filter(({ jobId }) => jobId !== job.id), ...kept, saved] };
}

/** Gives each shift the fields that differ between two histories on the day it starts, and no others. */
export function withHistory(shifts: readonly Shift[], before: readonly RuleChange[], after: readonly RuleChange[]) {
  const latestFirst = differencesBetween(before, after).reverse();
  return shifts.map((shift): Shift => {
    const day = dayAt(shift.start, shift.zone);
    const rules = { ...shift.rules, ...latestFirst.find(({ from }) => from <= day)?.rules };
    return hasFields(changedFields(shift.rules, rules)) ? { ...shift, rules } : shift;
  });
}

/** Each shift by its id, with the earlier shifts of its job that its pay depends on. */
function withEarlier(shifts: readonly Shift[]): Map<string, { shift: Shift; earlier: Shift[] }> {
  const found = new Map<string, { shift: Shift; earlier: Shift[] }>();
  for (const ofJob of groupBy(shifts, ({ jobId }) => jobId)) {
    let recent: Shift[] = [];
    for (const shift of ofJob.sort((a, b) => a.start - b.start)) {
      const earlier = recent.filter(({ end }) => end !== null && end > shift.start - REACH);
      found.set(shift.id, { shift, earlier });
      recent = [...earlier, shift];
    }
  }
  return found;
}

const samePay = (a: Pay, b: Pay) =>
  a.earnings.equals(b.earnings) && JSON.stringify(a.bands) === JSON.stringify(b.bands);

/**
 * Prices the finished shifts that a change leaves. Stored pay is replaced only where the change itself makes a
 * difference to it, so it outlasts even a shift whose true time zone was never recorded.
 */
export function repriced(before: readonly Shift[], after: readonly Shift[]): Shift[] {
  const stored = withEarlier(before);
  return [...withEarlier(after).values()].map(({ shift, earlier }) => {
    if (shift.end === null) return shift;
    const pay = priceShift(shift, earlier);
    const was = shift.pay && stored.get(shift.id);
    return was && samePay(pay, priceShift(was.shift, was.earlier)) ? shift : { ...shift, pay };
  });
}

export interface Money {
  amount: Decimal;
  currency: string;
}

/** How many shifts a change of rules touches, and what those come to in each currency. */
export interface RuleEffect {
  count: number;
  before: Money[];
  after: Money[];
}

export function effectOfHistory(
  stored: readonly Shift[],
  before: readonly RuleChange[],
  after: readonly RuleChange[],
  now: Instant,
): RuleEffect {
  const shifts = besideTheClock(stored, now);
  const changed = withHistory(shifts, before, after);
  const touched = new Set(changed.filter((shift, index) => shift !== shifts[index]).map(({ id }) => id));
  const totals = (all: readonly Shift[]) => {
    const counted = [...withEarlier(all).values()].filter(({ shift }) => touched.has(shift.id));
    return groupBy(counted, ({ shift }) => shift.rules.currency).map((group) => ({
      amount: Decimal.sum(group.map(({ shift, earlier }) => payOf(shift, earlier, now).earnings)),
      currency: group[0].shift.rules.currency,
    }));
  };
  return { count: touched.size, before: totals(shifts), after: totals(repriced(shifts, changed)) };
}

/** The stored pay, or else a fresh one, in which a plan that gives way to this shift counts for nothing. */
export const payOf = (shift: Work & Pick<Shift, 'pay'>, others: readonly Shift[], now: Instant) =>
  shift.pay ?? priceShift(shift, makeWayFor(timeHeldBy(shift, now), others), now);
