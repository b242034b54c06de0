import { Pills } from '@/components/controls/Pills';
import type { Period } from '@/lib/pay/period';
import type { Job } from '@/lib/pay/types';
import { showShifts, type ViewUnit } from '@/store/shifts-view';

import { PeriodStepper } from './PeriodStepper';

const UNITS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'period', label: 'Period' },
] as const;

interface Props {
  unit: ViewUnit;
  period: Period;
  jobs: Job[];
  /** Whose pay period it is. */
  job?: Job;
}

export function PeriodBar({ unit, period, jobs, job }: Props) {
  return (
    <>
      <Pills label="View" options={UNITS} value={unit} onChange={(chosen) => showShifts({ unit: chosen })} />
      {job && jobs.length > 1 && (
        <Pills
          label="Job"
          options={jobs.map(({ id, name }) => ({ value: id, label: name }))}
          value={job.id}
          onChange={(jobId) => showShifts({ jobId })}
        />
      )}
      <PeriodStepper {...{ unit, period }} onStep={(around) => showShifts({ around })} />
    </>
  );
}
