import { AnswerPanel } from '@/components/content/AnswerPanel';
import { IconRow } from '@/components/content/IconRow';
import { Notice } from '@/components/content/Notice';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { useOneJob } from '@/components/controls/Tap';
import { canUndo, type ClockOut } from '@/lib/pay/clock';
import { deviceDay } from '@/lib/pay/days';
import { openBreakOf } from '@/lib/pay/intervals';
import { besideTheClock } from '@/lib/pay/plans';
import { rulesOn } from '@/lib/pay/rule-history';
import type { Job, Shift } from '@/lib/pay/types';
import { describeShift } from '@/lib/pay/wording';
import type { Verdict } from '@/lib/verdict';
import { deviceHourCycle } from '@/services/calendar';
import { feelSuccess } from '@/services/haptics';
import { pressClock, resumeShift, startShift } from '@/store/pay';
import { usePremium } from '@/store/premium';

import { openShift } from './links';
import { LiveFigures } from './LiveFigures';
import { PayCard } from './PayCard';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { useClock } from './use-clock';
import { usePayFigures } from './use-pay-figures';
import { useRefusal } from './use-refusal';

interface Props {
  job: Job;
  running?: Shift;
  /** The running shift and those around it. */
  nearby: Shift[];
  last?: Shift;
  clockOut?: ClockOut;
}

export function LiveShift({ job, running, nearby, last, clockOut }: Props) {
  const premium = usePremium();
  const figures = usePayFigures();
  const now = useClock(!!running);
  const [refusal, refuseWith] = useRefusal(nearby);
  const [run] = useOneJob();

  const press = (change: () => Promise<Verdict>) => () =>
    run(async () => {
      const verdict = await change();
      if (verdict.ok) feelSuccess();
      else refuseWith(verdict.message);
    });

  const isOnBreak = running && openBreakOf(running);
  const undoable = !running && clockOut && canUndo(clockOut, now) ? clockOut : undefined;
  const standing = besideTheClock(nearby, now);
  const displaced = (undoable && last?.displaced) ?? nearby.filter((shift) => !standing.includes(shift));
  const correctable = running ?? (premium ? last : undefined);

  return (
    <>
      <IconRow
        icon="briefcase-outline"
        color={job.colour}
        name={job.name}
        hint={figures.hourly(running?.rules ?? rulesOn(job.history, deviceDay(now)))}
      />
      {running ? (
        <LiveFigures shift={running} others={standing} now={now} />
      ) : last?.pay ? (
        <PayCard
          caption="Last shift"
          sentence={describeShift(last, deviceHourCycle)}
          pay={last.pay}
          currency={last.rules.currency}
        />
      ) : (
        <AnswerPanel caption="Not clocked in" sentence="Clock in to see your earnings grow by the second." />
      )}
      {!!refusal && <Notice text={refusal} />}
      {running && (
        <ButtonRow>
          {(premium || isOnBreak) && (
            <Button
              kind="soft"
              icon="cafe-outline"
              label={isOnBreak ? 'End break' : 'Start break'}
              onPress={press(() => pressClock(job.id, isOnBreak ? 'endBreak' : 'startBreak'))}
            />
          )}
          <Button icon="stop-outline" label="Clock out" onPress={press(() => pressClock(job.id, 'clockOut'))} />
        </ButtonRow>
      )}
      {!running && premium && <Button icon="play-outline" label="Clock in" onPress={press(() => startShift(job.id))} />}
      {undoable && (
        <Button
          kind="soft"
          icon="arrow-undo-outline"
          label="Undo clock out"
          onPress={press(() => resumeShift(job.id))}
        />
      )}
      {correctable && (
        <Button kind="soft" icon="create-outline" label="Correct times" onPress={() => openShift(correctable.id)} />
      )}
      {displaced.map((plan) => (
        <Notice
          key={plan.id}
          kind="info"
          text={`The plan for ${describeShift(plan, deviceHourCycle)} gives way to the clocked shift.`}
        />
      ))}
      <ReadOnlyNotice />
    </>
  );
}
