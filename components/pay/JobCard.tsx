import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { IconButton } from '@/components/IconButton';
import { IconRow } from '@/components/IconRow';
import { AnswerLine } from '@/components/AnswerPanel';
import { Txt } from '@/components/Txt';
import { usePalette } from '@/components/use-look';
import { Decimal } from '@/lib/decimal';
import { openBreakOf } from '@/lib/pay/spans';
import type { Total } from '@/lib/pay/timesheet';
import type { Job, Shift } from '@/lib/pay/types';
import { describeLength, describeMoment } from '@/lib/pay/wording';
import { deviceHourCycle } from '@/services/calendar';
import { usePremium } from '@/store/premium';

import { usePayFigures } from './use-pay-figures';

interface Props {
  job: Job;
  /** This job's, for this week. */
  totals: Total[];
  running?: Shift;
}

export function JobCard({ job, totals, running }: Props) {
  const palette = usePalette();
  const figures = usePayFigures();
  const premium = usePremium();
  const { id, name, colour, rules } = job;
  const week = totals.length > 0 ? totals : [{ currency: rules.currency, earnings: Decimal.ZERO, seconds: 0 }];
  return (
    <Panel role="group" aria-label={name}>
      <IconRow icon="briefcase-outline" color={colour} name={name} hint={figures.hourly(rules)}>
        <IconButton
          icon={premium ? 'create-outline' : 'eye-outline'}
          spoken={`${premium ? 'Edit' : 'View'} ${name}`}
          color={palette.accent}
          onPress={() => router.navigate({ pathname: '/tools/pay/job', params: { id } })}
        />
      </IconRow>
      {week.map(({ currency, earnings, seconds }) => (
        <AnswerLine
          key={currency}
          label={`This week · ${describeLength(seconds)}`}
          figure={figures.money(earnings, currency)}
        />
      ))}
      {running && (
        <Txt kind="hint" tone="accent">
          Clocked in since {describeMoment(running.start, deviceHourCycle)}
          {openBreakOf(running) && ', on a break'}
        </Txt>
      )}
      {(premium || running) && (
        <Button
          kind={running ? 'main' : 'soft'}
          icon="stopwatch-outline"
          label="Live Shift"
          onPress={() => router.navigate({ pathname: '/tools/pay/live', params: { job: id } })}
        />
      )}
    </Panel>
  );
}
