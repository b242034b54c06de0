import { useRef, useState } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconRow } from '@/components/IconRow';
import { Notice } from '@/components/Notice';
import { AnswerPanel } from '@/components/AnswerPanel';
import { openBreakOf } from '@/lib/pay/spans';
import type { Running } from '@/lib/pay/timesheet';
import type { Job, Shift, Verdict } from '@/lib/pay/types';
import { describeDay, describeTimes } from '@/lib/pay/wording';
import { deviceHourCycle } from '@/services/calendar';
import { feelSuccess } from '@/services/haptics';
import { punchShift, startShift } from '@/store/pay';
import { usePremium } from '@/store/premium';

import { LiveFigures } from './LiveFigures';
import { PayCard } from './PayCard';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { openShift } from './ShiftRow';
import { usePayFigures } from './use-pay-figures';

/** A tap swaps the buttons under the finger, so they rest for longer than a double tap takes. */
const REST_MS = 600;

export function LiveShift({ job, running, last }: { job: Job; running?: Running; last?: Shift }) {
  const premium = usePremium();
  const figures = usePayFigures();
  const [isResting, setResting] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const isBusy = useRef(false);

  async function run(change: () => Promise<Verdict>) {
    if (isBusy.current) return;
    isBusy.current = true;
    setResting(true);
    const verdict = await change();
    if (verdict.ok) feelSuccess();
    setRefusal(verdict.ok ? undefined : verdict.message);
    setTimeout(() => {
      isBusy.current = false;
      setResting(false);
    }, REST_MS);
  }

  const isOnBreak = running && openBreakOf(running.shift);
  const { rules } = running?.shift ?? job;
  return (
    <>
      <IconRow icon="briefcase-outline" color={job.colour} name={job.name} hint={figures.hourly(rules)} />
      {running ? (
        <LiveFigures {...running} />
      ) : last?.pay ? (
        <PayCard
          caption="Last shift"
          sentence={`${describeDay(last.start)}, ${describeTimes(last, deviceHourCycle)}`}
          pay={last.pay}
          currency={last.rules.currency}
        />
      ) : (
        <AnswerPanel caption="Not clocked in" sentence="Clock in to see your earnings grow by the second." />
      )}
      {!!refusal && <Notice text={refusal} />}
      {running ? (
        <>
          <ButtonRow>
            {(premium || isOnBreak) && (
              <Button
                kind="soft"
                icon="cafe-outline"
                label={isOnBreak ? 'End break' : 'Start break'}
                disabled={isResting}
                onPress={() => run(() => punchShift(job.id, isOnBreak ? 'endBreak' : 'startBreak'))}
              />
            )}
            <Button
              icon="stop-outline"
              label="Clock out"
              disabled={isResting}
              onPress={() => run(() => punchShift(job.id, 'clockOut'))}
            />
          </ButtonRow>
          <Button
            kind="soft"
            icon="create-outline"
            label="Correct times"
            disabled={isResting}
            onPress={() => openShift(running.shift.id)}
          />
        </>
      ) : (
        premium && (
          <Button
            icon="play-outline"
            label="Clock in"
            disabled={isResting}
            onPress={() => run(() => startShift(job.id))}
          />
        )
      )}
      <ReadOnlyNotice />
    </>
  );
}
