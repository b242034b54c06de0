import { useCallback } from 'react';

import { paidSeconds, priceShift } from '@/lib/pay/price';
import { daysOf, sameTimes } from '@/lib/pay/spans';
import type { Instant, Job, Shift, ShiftTimes } from '@/lib/pay/types';
import { describeLength } from '@/lib/pay/wording';
import { readShiftsOfDay } from '@/store/pay-reads';

import { PayCard } from './PayCard';
import { usePayData } from './use-pay-data';
import { usePayFigures } from './use-pay-figures';

interface Props {
  times: ShiftTimes;
  job: Job;
  /** The shift that is being edited. */
  stored?: Shift;
  now: Instant;
}

/** What the shift in the editor will be paid once it is saved. */
export function ShiftPreview({ times, job, stored, now }: Props) {
  const figures = usePayFigures();
  const day = daysOf(times).start;
  const { data } = usePayData(
    useCallback(() => readShiftsOfDay(job.id, day), [job.id, day]),
    { once: true },
  );
  if (!data) return null;

  const kept = stored?.jobId === job.id ? stored : undefined;
  const { rules } = kept ?? job;
  const others = data.filter(({ id }) => id !== stored?.id);
  const pay = kept?.pay && sameTimes(kept, times) ? kept.pay : priceShift({ ...times, rules }, others, now);
  return (
    <PayCard
      caption={times.end === null ? 'Earned so far' : 'Earnings'}
      ticks={times.end === null}
      sentence={`${describeLength(paidSeconds(pay))} paid, at a base of ${figures.hourly(rules)}`}
      pay={pay}
      currency={rules.currency}
    />
  );
}
