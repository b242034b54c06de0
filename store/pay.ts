/** Pay data stays in the database. Screens read what they show, and read again when this store says so. */
import type { SQLiteDatabase } from 'expo-sqlite';

import { clockIn, punch } from '@/db/clock';
import { inTransaction } from '@/db/database';
import { deleteJob, upsertJob } from '@/db/jobs';
import { applyRulesToShifts, deleteShift, saveShift, type ShiftEntry } from '@/db/shift-changes';
import type { Punch } from '@/lib/pay/punch';
import { refuse, type Job, type ShiftTimes, type Verdict } from '@/lib/pay/types';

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

export const storeJob = (job: Job, appliesToShifts: boolean) =>
  change(hasPremium(), async (db) => {
    await upsertJob(db, job);
    if (appliesToShifts) await applyRulesToShifts(db, job);
  });

export const removeJob = (id: string) => change(hasPremium(), (db) => deleteJob(db, id));

/** `opened` is the stored shift that the editor started from. Without premium, a running one can still be ended. */
export const storeShift = (entry: ShiftEntry, opened?: ShiftTimes) =>
  change(hasPremium() || (opened?.end === null && entry.end !== null), (db) =>
    saveShift(db, entry, Date.now(), opened),
  );

export const removeShift = (id: string) => change(hasPremium(), (db) => deleteShift(db, id));

export const startShift = (jobId: string, at = Date.now()) => change(hasPremium(), (db) => clockIn(db, jobId, at));

export const punchShift = (jobId: string, kind: Punch, at = Date.now()) =>
  change(hasPremium() || kind !== 'startBreak', (db) => punch(db, jobId, kind, at));
