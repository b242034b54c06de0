/**
 * Clocking in and out. The caller holds the transaction and checks for premium, which only ending a break or a shift
 * does not need. A refusal has written nothing.
 */
import { randomUUID } from 'expo-crypto';
import type { SQLiteDatabase } from 'expo-sqlite';

import { punched, type Punch } from '@/lib/pay/punch';
import { wholeSecond } from '@/lib/pay/spans';
import { refuse, type Instant, type Job, type Verdict } from '@/lib/pay/types';

import { jobOfRow, type JobRow } from './jobs';
import { deleteShift, saveShift } from './shift-changes';
import { selectRunningShift } from './shifts';

export async function clockIn(db: SQLiteDatabase, jobId: string, at: Date | Instant): Promise<Verdict> {
  if (await selectRunningShift(db, jobId)) return refuse('A shift is already running for this job.');
  const start = wholeSecond(at);
  const verdict = await saveShift(db, { id: randomUUID(), jobId, start, end: null, breaks: [], note: '' }, start);
  if (verdict.ok) await db.runAsync('UPDATE jobs SET clockedAt = ? WHERE id = ?', [start, jobId]);
  return verdict;
}

/** A shift that ends in the second in which it began has no length, and is dropped. */
export async function punch(db: SQLiteDatabase, jobId: string, kind: Punch, at: Date | Instant): Promise<Verdict> {
  const shift = await selectRunningShift(db, jobId);
  if (!shift) return refuse('No shift is running for this job.');
  const now = wholeSecond(at);
  const result = punched(shift, kind, now);
  if (!result.ok) return result;
  if (result.times.end !== shift.start) return saveShift(db, { ...shift, ...result.times }, now);
  await deleteShift(db, shift.id);
  return { ok: true };
}

export const clockOut = (db: SQLiteDatabase, jobId: string, at: Date | Instant) => punch(db, jobId, 'clockOut', at);

export interface ClockJob extends Job {
  /** The start of its running shift. */
  runningSince: Instant | null;
}

/** The job with the latest running shift, else the one last clocked in to, else the newest. */
export async function selectClockJob(db: SQLiteDatabase): Promise<ClockJob | undefined> {
  const row = await db.getFirstAsync<JobRow & Pick<ClockJob, 'runningSince'>>(
    `SELECT jobs.*, shifts.startAt AS runningSince
     FROM jobs LEFT JOIN shifts ON shifts.jobId = jobs.id AND shifts.endAt IS NULL
     ORDER BY runningSince DESC, clockedAt DESC, jobs.rowid DESC LIMIT 1`,
  );
  return row ? { ...jobOfRow(row), runningSince: row.runningSince } : undefined;
}
