import { useCallback, useMemo } from 'react';

import { useNow } from '@/components/use-now';
import { periodAround, type PeriodUnit } from '@/lib/pay/period';
import { shiftsOf, totalsOf } from '@/lib/pay/timesheet';
import type { Instant } from '@/lib/pay/types';
import { deviceWeekStart } from '@/services/calendar';
import { readTimesheet } from '@/store/pay-reads';

import { usePayData } from './use-pay-data';

/** The week or month around an instant, or else the present one. It ticks while a shift is running. */
export function useTimesheet(unit: PeriodUnit, around: Instant | null) {
  const today = useNow(30_000).getTime();
  const period = periodAround(around ?? today, unit, deviceWeekStart);
  const { start, end } = period;
  const { data, retry } = usePayData(useCallback(() => readTimesheet({ start, end }), [start, end]));
  const now = useNow(data?.running.length ? 1000 : 30_000).getTime();
  const shifts = useMemo(() => (data ? shiftsOf(data, now) : []), [data, now]);
  return { sheet: data, retry, period, isPresent: start <= today && today < end, shifts, totals: totalsOf(shifts) };
}
