import { router } from 'expo-router';

import { IconRow } from '@/components/content/IconRow';
import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { IconButton } from '@/components/controls/IconButton';
import { usePalette } from '@/components/hooks/use-look';
import { Decimal } from '@/lib/decimal';
import { deviceDay } from '@/lib/pay/days';
import { openBreakOf } from '@/lib/pay/intervals';
import { rulesOn } from '@/lib/pay/rule-history';
import { listShifts, totalsOf, type ListedShift, type Timesheet } from '@/lib/pay/timesheet';
import { describeMoment, describePeriod } from '@/lib/pay/wording';
import { deviceHourCycle } from '@/services/calendar';
import { usePremium } from '@/store/premium';

import { openShifts } from './links';
import { Payslip } from './Payslip';
import { useClock } from './use-clock';
import { usePayFigures } from './use-pay-figures';

/** A job with its present pay period, and with this week where that is other days. */
export function JobCard({ period: sheet, week }: { period: Timesheet; week: Timesheet }) {
  const palette = usePalette();
  const figures = usePayFigures();
  const premium = usePremium();
  const { id, name, colour, history } = sheet.job;
  const running = sheet.shifts.find(({ end }) => end === null);
  const now = useClock(!!running);
  const rules = rulesOn(history, deviceDay(now));
  const isWeek = sheet.period.first === week.period.first && sheet.period.last === week.period.last;
  const shifts = listShifts(sheet, now);

  function earned(listed: ListedShift[]) {
    const totals = totalsOf(listed, 'earned');
    return totals.length > 0 ? totals : [{ currency: rules.currency, earnings: Decimal.ZERO, seconds: 0, lines: [] }];
  }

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
      {!isWeek && (
        <Payslip name="This week" totals={earned(listShifts(week, now)).map((total) => ({ ...total, lines: [] }))} />
      )}
      <Txt kind="caption">Pay period · {describePeriod(sheet.period)}</Txt>
      <Payslip name={isWeek ? 'This week' : 'So far'} totals={earned(shifts)} />
      <Payslip name="Planned" totals={totalsOf(shifts, 'planned')} />
      {running && (
        <Txt kind="hint" tone="accent">
          Clocked in since {describeMoment(running.start, running.zone, deviceHourCycle)}
          {openBreakOf(running) && ', on a break'}
        </Txt>
      )}
      <ButtonRow>
        <Button
          kind="soft"
          icon="receipt-outline"
          label="Period"
          onPress={() => openShifts({ unit: 'period', jobId: id })}
        />
        {(premium || running) && (
          <Button
            kind={running ? 'main' : 'soft'}
            icon="stopwatch-outline"
            label="Live Shift"
            onPress={() => router.navigate({ pathname: '/tools/pay/live', params: { job: id } })}
          />
        )}
      </ButtonRow>
    </Panel>
  );
}
