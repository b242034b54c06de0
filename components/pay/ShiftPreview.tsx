import { useCallback } from 'react';

import { sameTimes } from '@/lib/pay/intervals';
import { totalSeconds } from '@/lib/pay/price';
import { payOf, rulesFor } from '@/lib/pay/shift-changes';
import type { Instant, Job, Shift, ShiftTimes } from '@/lib/pay/types';
import { describeLength } from '@/lib/pay/wording';
import { readShiftsNear } from '@/store/pay-reads';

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
  const { start, end } = times;
  const { latest: nearby } = usePayData(
    useCallback(() => readShiftsNear(job.id, start), [job.id, start]),
    { once: true },
  );
  if (!nearby) return null;

  const rules = rulesFor(times, job, stored);
  const others = nearby.filter(({ id, jobId }) => id !== stored?.id && jobId === job.id);
  const isAsStored = stored?.jobId === job.id && sameTimes(stored, times);
  const pay = payOf({ ...times, rules, pay: isAsStored ? stored.pay : null }, others, now);
  return (
    <PayCard
      caption={end === null ? 'Earned so far' : end > now ? 'Planned' : 'Earnings'}
      ticks={end === null}
      sentence={`${describeLength(totalSeconds(pay.bands))} paid, at a base of ${figures.hourly(rules)}`}
      pay={pay}
      currency={rules.currency}
    />
  );
}
