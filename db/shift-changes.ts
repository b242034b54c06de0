/**
 * Every change to shifts: read those around it, let `lib/pay` decide, and write what differs. A refusal has written
 * nothing. The caller holds the transaction.
 */
import { maxTime } from 'date-fns/constants';
import type { SQLiteDatabase } from 'expo-sqlite';

import { firstDifference } from '@/lib/pay/rule-history';
import { effectOfHistory, repriced, shiftOf, surroundingsOf, withHistory, withShift } from '@/lib/pay/shift-changes';
import type { Instant, Job, Shift, ShiftEntry } from '@/lib/pay/types';
import { anywhereOn } from '@/lib/pay/zones';
import { refuse, type Verdict } from '@/lib/verdict';

import { selectJob, upsertJob } from './jobs';
import { deleteShiftRow, selectShift, selectShiftsAround, upsertShifts } from './shifts';

/** The shifts around each entry, and around the place where a shift with its id is now stored. */
async function selectSurroundings(db: SQLiteDatabase, entries: readonly ShiftEntry[], now: Instant): Promise<Shift[]> {
  const found = new Map<string, Shift>();
  for (const entry of entries) {
    const stored = await selectShift(db, entry.id);
    for (const place of stored ? [entry, stored] : [entry])
      for (const shift of await selectShiftsAround(db, place.jobId, surroundingsOf(place, now)))
        found.set(shift.id, shift);
  }
  return [...found.values()];
}

async function replaceShifts(db: SQLiteDatabase, before: readonly Shift[], after: readonly Shift[]): Promise<void> {
  const [stored, kept] = [new Set(before), new Map(after.map((shift) => [shift.id, shift]))];
  const removed = before.filter(({ id }) => !kept.has(id));
  const changed = repriced(before, after).filter((shift) => !stored.has(shift));
  for (const { id } of removed) await deleteShiftRow(db, id);
  await upsertShifts(db, changed);
  const finished = [...before.filter((shift) => kept.get(shift.id) !== shift), ...changed].filter(
    ({ end }) => end !== null,
  );
  for (const jobId of new Set(finished.map((shift) => shift.jobId)))
    await db.runAsync('UPDATE jobs SET lastClockOut = NULL WHERE id = ?', jobId);
}

/** Adds all of the entries or none, each in place of any shift with its id. */
export async function saveShifts(db: SQLiteDatabase, entries: readonly ShiftEntry[], now: Instant): Promise<Verdict> {
  const before = await selectSurroundings(db, entries, now);
  let shifts = before;
  for (const entry of entries) {
    const job = await selectJob(db, entry.jobId);
    const verdict = job ? withShift(shifts, entry, job, now) : refuse('This job has been deleted.');
    if (!verdict.ok) return verdict;
    shifts = verdict.shifts;
  }
  await replaceShifts(db, before, shifts);
  return { ok: true };
}

/** Puts back a shift as it was while `running`, with the plans that have given way to it since. */
export async function reopenShift(db: SQLiteDatabase, running: Shift, now: Instant): Promise<void> {
  const [job, ended] = [await selectJob(db, running.jobId), await selectShift(db, running.id)];
  if (!job || !ended) return;
  const shifts = [running, ...ended.displaced.map((plan) => shiftOf(plan, job, running.start))];
  const before = await selectSurroundings(db, shifts, now);
  const others = before.filter((stored) => shifts.every(({ id }) => id !== stored.id));
  await replaceShifts(db, before, [...others, ...shifts]);
}

export async function deleteShift(db: SQLiteDatabase, id: string): Promise<void> {
  const shift = await selectShift(db, id);
  const before = shift ? await selectShiftsAround(db, shift.jobId, surroundingsOf(shift)) : [];
  const others = before.filter((other) => other.id !== id);
  await replaceShifts(db, before, others);
}

/** The stored history of an edited job, and the shifts from just before the first day on which the two differ. */
async function selectReached(db: SQLiteDatabase, job: Job) {
  const { history } = (await selectJob(db, job.id)) ?? job;
  const day = firstDifference(history, job.history);
  if (!day) return { history, shifts: [] };
  const { start } = surroundingsOf(anywhereOn(day, day));
  return { history, shifts: await selectShiftsAround(db, job.id, { start, end: maxTime }) };
}

/** What saving the job would do to its shifts. */
export async function selectRuleEffect(db: SQLiteDatabase, job: Job, now: Instant) {
  const { history, shifts } = await selectReached(db, job);
  return effectOfHistory(shifts, history, job.history, now);
}

export async function saveJob(db: SQLiteDatabase, job: Job): Promise<void> {
  const { history, shifts } = await selectReached(db, job);
  await upsertJob(db, job);
  await replaceShifts(db, shifts, withHistory(shifts, history, job.history));
}
