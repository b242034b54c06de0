import type { SQLiteDatabase } from 'expo-sqlite';

import type { Running, Timesheet } from '@/lib/pay/timesheet';
import type { Span } from '@/lib/pay/types';

import { selectJobs } from './jobs';
import { selectEarlierThatDay, selectRunningShifts, selectShiftsStartingIn } from './shifts';

export async function selectRunning(db: SQLiteDatabase): Promise<Running[]> {
  const running: Running[] = [];
  for (const shift of await selectRunningShifts(db))
    running.push({ shift, earlier: await selectEarlierThatDay(db, shift.jobId, shift.start) });
  return running;
}

export const selectTimesheet = async (db: SQLiteDatabase, period: Span): Promise<Timesheet> => ({
  period,
  jobs: await selectJobs(db),
  finished: await selectShiftsStartingIn(db, period),
  running: await selectRunning(db),
});
