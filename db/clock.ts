/**
 * Clocking in and out. The caller holds the transaction and checks for premium, which only ending a break or a shift
 * does not need. A refusal has written nothing.
 */
import { randomUUID } from 'expo-crypto';
import type { SQLiteDatabase } from 'expo-sqlite';

import { canUndo, timesAfter, type ClockAction, type ClockOut } from '@/lib/pay/clock';
import { deviceZone } from '@/lib/pay/device-zone';
import { wholeSecond } from '@/lib/pay/intervals';
import { givenBack } from '@/lib/pay/plans';
import type { Instant, Job } from '@/lib/pay/types';
import { refuse, type Verdict } from '@/lib/verdict';

import { jobOfRow, type JobRow } from './jobs';
import { deleteShift, reopenShift, saveShifts } from './shift-changes';
import { selectRunningShift, selectShift } from './shifts';

const ALREADY_RUNNING = refuse('A shift is already running for this job.');

export async function clockIn(db: SQLiteDatabase, jobId: string, at: Date | Instant): Promise<Verdict> {
  if (await selectRunningShift(db, jobId)) return ALREADY_RUNNING;
  const start = wholeSecond(at);
  const entry = { id: randomUUID(), jobId, start, end: null, breaks: [], zone: deviceZone(), note: '' };
  const saved = await saveShifts(db, [entry], start);
  if (!saved.ok) return saved;
  await db.runAsync('UPDATE jobs SET clockedAt = ? WHERE id = ?', [start, jobId]);
  return { ok: true };
}

/** A shift that ends in the second in which it began has no length, and is dropped. */
export async function applyClockAction(
  db: SQLiteDatabase,
  jobId: string,
  action: ClockAction,
  when: Date | Instant,
): Promise<Verdict> {
  const running = await selectRunningShift(db, jobId);
  if (!running) return refuse('No shift is running for this job.');
  const at = wholeSecond(when);
  const result = timesAfter(action, running, at);
  if (!result.ok) return result;
  if (result.times.end === running.start) {
    await deleteShift(db, running.id);
    return { ok: true };
  }

  const saved = await saveShifts(db, [{ ...running, ...result.times }], at);
  if (!saved.ok) return saved;
  if (action === 'clockOut') {
    const record: ClockOut = { at, running };
    await db.runAsync('UPDATE jobs SET lastClockOut = ? WHERE id = ?', [JSON.stringify(record), jobId]);
  }
  return { ok: true };
}

export const clockOut = (db: SQLiteDatabase, jobId: string, at: Date | Instant) =>
  applyClockAction(db, jobId, 'clockOut', at);

export async function selectLastClockOut(db: SQLiteDatabase, jobId: string): Promise<ClockOut | undefined> {
  const row = await db.getFirstAsync<{ json: string | null }>(
    'SELECT lastClockOut AS json FROM jobs WHERE id = ?',
    jobId,
  );
  return row?.json ? (JSON.parse(row.json) as ClockOut) : undefined;
}

/** The shift runs on as if it had never been stopped. */
export async function undoClockOut(db: SQLiteDatabase, jobId: string, now: Instant): Promise<Verdict> {
  const last = await selectLastClockOut(db, jobId);
  if (!last || !canUndo(last, now)) return refuse('It is too late to undo this. Correct the shift’s times instead.');
  if (await selectRunningShift(db, jobId)) return ALREADY_RUNNING;
  await reopenShift(db, last.running, now);
  return { ok: true };
}

/** `correct` edits or deletes the shift. Plans that gave way to it get back the time that it gives up. */
export async function correctShift(
  db: SQLiteDatabase,
  id: string,
  now: Instant,
  correct: () => Promise<Verdict | void>,
): Promise<Verdict> {
  const clocked = await selectShift(db, id);
  const verdict = (await correct()) ?? { ok: true };
  if (!verdict.ok || !clocked) return verdict;
  const corrected = await selectShift(db, id);
  // One at a time, as a plan whose time another shift has taken since is refused and stays away.
  for (const plan of clocked.displaced) {
    const entry = givenBack(plan, await selectShift(db, plan.id), clocked, corrected);
    if (entry) await saveShifts(db, [entry], now);
  }
  return { ok: true };
}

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
