/** What each pay screen reads. */
import { selectLastClockOut } from '@/db/clock';
import { withDatabase } from '@/db/database';
import { selectJob, selectJobs, selectLastUsedJob } from '@/db/jobs';
import { selectRuleEffect } from '@/db/shift-changes';
import {
  countShifts,
  selectLastAdded,
  selectLastWorked,
  selectRunningShift,
  selectShift,
  selectShiftsAround,
} from '@/db/shifts';
import { selectTimesheet } from '@/db/timesheet';
import { surroundingsOf } from '@/lib/pay/shift-changes';
import type { Day, Instant, Job } from '@/lib/pay/types';

import { jobsIn, periodOf, type ShiftsView } from './shifts-view';

/** Each job's present pay period and week. */
export const readJobCards = (today: Day) =>
  withDatabase(async (db) =>
    Promise.all(
      (await selectJobs(db)).map(async (job) => ({
        period: await selectTimesheet(db, job, periodOf('period', today, job)),
        week: await selectTimesheet(db, job, periodOf('week', today)),
      })),
    ),
  );

export const readTimesheets = (view: Omit<ShiftsView, 'around'>, day: Day) =>
  withDatabase(async (db) => {
    const jobs = await selectJobs(db);
    const sheets = jobsIn(view, jobs).map((job) => selectTimesheet(db, job, periodOf(view.unit, day, job)));
    return { jobs, sheets: await Promise.all(sheets) };
  });

export const readJobToEdit = (id = '') =>
  withDatabase(async (db) => ({ jobs: await selectJobs(db), shiftCount: await countShifts(db, id) }));

export const readRuleEffect = (job: Job) => withDatabase((db) => selectRuleEffect(db, job, Date.now()));

/** A new shift starts out in the job `jobId`, or else in the one that was used last. */
export const readShiftToEdit = (id = '', jobId = '') =>
  withDatabase(async (db) => ({
    jobs: await selectJobs(db),
    firstJob: (await selectJob(db, jobId)) ?? (await selectLastUsedJob(db)),
    shift: await selectShift(db, id),
    lastAdded: id ? [] : await selectLastAdded(db),
  }));

/** `nearby` holds the running shift, if there is one, with the shifts around it. */
export const readLiveShift = (jobId: string) =>
  withDatabase(async (db) => {
    const now = Date.now();
    const running = await selectRunningShift(db, jobId);
    return {
      job: await selectJob(db, jobId),
      running,
      nearby: running ? await selectShiftsAround(db, jobId, surroundingsOf(running, now)) : [],
      last: await selectLastWorked(db, jobId, now),
      clockOut: await selectLastClockOut(db, jobId),
    };
  });

/** The job's shifts that the pay of one starting at `start` depends on. */
export const readShiftsNear = (jobId: string, start: Instant) =>
  withDatabase((db) => selectShiftsAround(db, jobId, surroundingsOf({ start, end: start })));
