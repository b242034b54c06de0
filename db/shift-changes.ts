/**
 * Every change to shifts. Each checks the rules before it writes anything, and then reprices the days that it touched.
 * The caller holds the transaction.
 */
import { maxTime, minTime } from 'date-fns/constants';
import type { SQLiteDatabase } from 'expo-sqlite';

import { checkOverlap, timeHeldBy } from '@/lib/pay/overlap';
import { priceInOrder } from '@/lib/pay/price';
import { daysOf, sameTimes } from '@/lib/pay/spans';
import { refuse, type Instant, type Job, type Shift, type ShiftTimes, type Span, type Verdict } from '@/lib/pay/types';

import { selectJob } from './jobs';
import {
  deleteShiftRow,
  selectEarlierThatDay,
  selectRunningShift,
  selectShift,
  selectShiftsReaching,
  updatePay,
  updateRules,
  upsertShift,
} from './shifts';

async function reprice(db: SQLiteDatabase, jobId: string, days: Span): Promise<void> {
  const touched = await selectShiftsReaching(db, jobId, days);
  const first = touched[0];
  if (!first) return;
  // The first may have begun on an earlier day, where other shifts count towards its overtime.
  const earlier = await selectEarlierThatDay(db, jobId, first.start);
  for (const { id, pay } of priceInOrder([...earlier, ...touched]).slice(earlier.length)) await updatePay(db, id, pay);
}

export type ShiftEntry = Pick<Shift, 'id' | 'jobId' | 'note'> & ShiftTimes;

/**
 * Adds or replaces the shift with this id. It keeps its rules unless it is new to the job. With `opened`, the times that
 * an editor started from, it is refused if the stored shift has changed since.
 */
export async function saveShift(
  db: SQLiteDatabase,
  entry: ShiftEntry,
  now: Instant,
  opened?: ShiftTimes,
): Promise<Verdict> {
  const job = await selectJob(db, entry.jobId);
  if (!job) return refuse('This job has been deleted.');
  const before = await selectShift(db, entry.id);
  if (before?.jobId === job.id && sameTimes(before, entry)) {
    await upsertShift(db, { ...before, note: entry.note });
    return { ok: true };
  }
  if (opened && !(before && sameTimes(before, opened)))
    return refuse('This shift was changed while you were editing it. Go back and open it again.');

  const finished = await selectShiftsReaching(db, job.id, timeHeldBy(entry, now));
  const running = await selectRunningShift(db, job.id);
  const others = [...finished, ...(running ? [running] : [])].filter(({ id }) => id !== entry.id);
  const verdict = checkOverlap(entry, others, now);
  if (!verdict.ok) return verdict;

  await upsertShift(db, { ...entry, rules: before?.jobId === job.id ? before.rules : job.rules, pay: null });
  for (const shift of [before, entry]) if (shift && shift.end !== null) await reprice(db, shift.jobId, daysOf(shift));
  return { ok: true };
}

export async function deleteShift(db: SQLiteDatabase, id: string): Promise<void> {
  const shift = await selectShift(db, id);
  if (!shift) return;
  await deleteShiftRow(db, id);
  await reprice(db, shift.jobId, daysOf(shift));
}

/** Gives all of a job's shifts, a running one included, the job's present rules. */
export async function applyRulesToShifts(db: SQLiteDatabase, job: Job): Promise<void> {
  await updateRules(db, job.id, job.rules);
  await reprice(db, job.id, { start: minTime, end: maxTime });
}
