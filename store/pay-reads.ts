/** What each pay screen reads. */
import { withDatabase } from '@/db/database';
import { selectJob, selectJobs, selectLastUsedJob } from '@/db/jobs';
import { countShifts, selectLastShift, selectShift, selectShiftsReaching } from '@/db/shifts';
import { selectRunning, selectTimesheet } from '@/db/timesheet';
import { daysOf } from '@/lib/pay/spans';
import type { Instant, Span } from '@/lib/pay/types';

export const readJobs = () => withDatabase(selectJobs);

export const readTimesheet = (period: Span) => withDatabase((db) => selectTimesheet(db, period));

export const readJobToEdit = (id = '') =>
  withDatabase(async (db) => ({ jobs: await selectJobs(db), shiftCount: await countShifts(db, id) }));

export const readShiftToEdit = (id = '') =>
  withDatabase(async (db) => ({
    jobs: await selectJobs(db),
    firstJob: await selectLastUsedJob(db),
    shift: await selectShift(db, id),
  }));

export const readLiveShift = (jobId: string) =>
  withDatabase(async (db) => ({
    job: await selectJob(db, jobId),
    running: (await selectRunning(db)).find(({ shift }) => shift.jobId === jobId),
    last: await selectLastShift(db, jobId, Date.now()),
  }));

/** A job's finished shifts that reach into the day of `at`. */
export const readShiftsOfDay = (jobId: string, at: Instant) =>
  withDatabase((db) => selectShiftsReaching(db, jobId, daysOf({ start: at, end: at })));
