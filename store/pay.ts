/** Pay data stays in the database. Screens read what they show, and read again when this store says so. */
import type { SQLiteDatabase } from 'expo-sqlite';

import { applyClockAction, clockIn, correctShift, undoClockOut } from '@/db/clock';
import { inTransaction } from '@/db/database';
import { deleteJob, selectJobs } from '@/db/jobs';
import { deleteShift, saveJob, saveShifts } from '@/db/shift-changes';
import { selectShift } from '@/db/shifts';
import { stopsTheClock, type ClockAction } from '@/lib/pay/clock';
import { sameTimes } from '@/lib/pay/intervals';
import { nameProblem, namesTakenFor } from '@/lib/pay/job-name';
import type { Job, ShiftEntry } from '@/lib/pay/types';
import { refuse, type Verdict } from '@/lib/verdict';

import { createStore } from './create-store';
import { hasPremium } from './premium';

export const usePay = createStore({ version: 0 });

/** Call it once a change to jobs or shifts is committed. */
export const payChanged = () => usePay.setState(({ version }) => ({ version: version + 1 }));

/** Returns the function that unsubscribes. */
export const onPayChange = (listener: () => void) => usePay.subscribe(listener);

/** Runs `job` in one transaction. It never rejects: a failure of storage is a refusal too. */
async function change(isAllowed: boolean, job: (db: SQLiteDatabase) => Promise<Verdict | void>): Promise<Verdict> {
  if (!isAllowed) return refuse('Premium has ended, so jobs and shifts are read-only.');
  let verdict: Verdict;
  try {
    verdict = (await inTransaction(job)) ?? { ok: true };
  } catch {
    return refuse('This could not be saved. Check that the device has free storage, then try again.');
  }
  if (verdict.ok) payChanged();
  return verdict;
}

/** Its shifts take whatever differs in its history from the stored one. */
export const storeJob = (job: Job) =>
  change(hasPremium(), async (db) => {
    const problem = nameProblem(job.name, namesTakenFor(job.id, await selectJobs(db)));
    return problem ? refuse(`${problem}.`) : saveJob(db, job);
  });

export const removeJob = (id: string) => change(hasPremium(), (db) => deleteJob(db, id));

/** Stores the entry with all of its `copies`, or nothing. `opened` is the stored shift that the editor started from. */
export const storeShift = (entry: ShiftEntry, opened?: ShiftEntry, copies: readonly ShiftEntry[] = []) =>
  change(hasPremium() || (!!opened && stopsTheClock(opened, entry) && copies.length === 0), async (db) => {
    const stored = await selectShift(db, entry.id);
    if (opened && !(stored && sameTimes(stored, opened)))
      return refuse('This shift was changed while you were editing it. Go back and open it again.');
    const now = Date.now();
    return correctShift(db, entry.id, now, () => saveShifts(db, [entry, ...copies], now));
  });

export const removeShift = (id: string) =>
  change(hasPremium(), (db) => correctShift(db, id, Date.now(), () => deleteShift(db, id)));

export const startShift = (jobId: string, at = Date.now()) => change(hasPremium(), (db) => clockIn(db, jobId, at));

export const pressClock = (jobId: string, action: ClockAction, at = Date.now()) =>
  change(hasPremium() || action !== 'startBreak', (db) => applyClockAction(db, jobId, action, at));

/** Clocking out needs no premium, so neither does taking it back. */
export const resumeShift = (jobId: string, at = Date.now()) => change(true, (db) => undoClockOut(db, jobId, at));
