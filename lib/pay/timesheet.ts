import type { Decimal } from '@/lib/decimal';

import { paidSeconds, priceShift } from './price';
import type { Instant, Job, Pay, Shift, Span } from './types';

/** A running shift, with the job's earlier shifts that count towards its overtime. */
export interface Running {
  shift: Shift;
  earlier: Shift[];
}

/** What is stored about one week or month. */
export interface Timesheet {
  period: Span;
  jobs: Job[];
  /** Those that start within the period, latest first. */
  finished: Shift[];
  /** All of them, whenever they started. */
  running: Running[];
}

export type PricedShift = Shift & { pay: Pay };

/** The shifts that start within the period, latest first. A running one is priced up to `now`. */
export function shiftsOf({ period, finished, running }: Timesheet, now: Instant): PricedShift[] {
  const live = running
    .filter(({ shift }) => shift.start >= period.start && shift.start < period.end)
    .map(({ shift, earlier }) => ({ ...shift, pay: priceShift(shift, earlier, now) }));
  const stored = finished.filter((shift): shift is PricedShift => shift.pay !== null);
  return [...live, ...stored].sort((a, b) => b.start - a.start);
}

export interface Total {
  jobId: string;
  currency: string;
  earnings: Decimal;
  seconds: number;
}

/** One total for each job and currency: a job that changed its currency has two. */
export function totalsOf(shifts: readonly PricedShift[]): Total[] {
  const totals = new Map<string, Total>();
  for (const { jobId, rules, pay } of shifts) {
    const key = `${rules.currency} ${jobId}`;
    const before = totals.get(key);
    totals.set(key, {
      jobId,
      currency: rules.currency,
      earnings: before?.earnings.add(pay.earnings) ?? pay.earnings,
      seconds: (before?.seconds ?? 0) + paidSeconds(pay),
    });
  }
  return [...totals.values()];
}
