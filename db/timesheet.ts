import type { SQLiteDatabase } from 'expo-sqlite';

import type { Period } from '@/lib/pay/period';
import { surroundingsOf } from '@/lib/pay/shift-changes';
import type { Timesheet } from '@/lib/pay/timesheet';
import type { Job } from '@/lib/pay/types';
import { anywhereOn } from '@/lib/pay/zones';

import { selectShiftsAround } from './shifts';

export const selectTimesheet = async (db: SQLiteDatabase, job: Job, period: Period): Promise<Timesheet> => ({
  job,
  period,
  shifts: await selectShiftsAround(db, job.id, surroundingsOf(anywhereOn(period.first, period.last))),
});
