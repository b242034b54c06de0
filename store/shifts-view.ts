import { periodAround, usualCycle } from '@/lib/pay/period';
import type { Day, Job } from '@/lib/pay/types';
import { deviceWeekStart } from '@/services/calendar';

import { createStore } from './create-store';

export type ViewUnit = 'week' | 'month' | 'period';

export interface ShiftsView {
  unit: ViewUnit;
  /** A day within what is shown. Null follows today. */
  around: Day | null;
  /** Whose pay period is shown. A week and a month show every job. */
  jobId: string | null;
}

/** What the Shifts screen shows. */
export const useShiftsView = createStore<ShiftsView>({ unit: 'week', around: null, jobId: null });

export const showShifts = (view: Partial<ShiftsView>) => useShiftsView.setState(view);

/** The device's week or month, or the job's pay period, that holds `day`. */
export const periodOf = (unit: ViewUnit, day: Day, job?: Job) =>
  periodAround(
    day,
    (unit === 'period' && job?.cycle) || usualCycle(unit === 'month' ? unit : 'week', day, deviceWeekStart),
  );

/** The jobs whose shifts a view lists. */
export function jobsIn({ unit, jobId }: Omit<ShiftsView, 'around'>, jobs: Job[]): Job[] {
  if (unit !== 'period') return jobs;
  const chosen = jobs.find(({ id }) => id === jobId);
  return chosen ? [chosen] : jobs.slice(0, 1);
}
