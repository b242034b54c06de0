import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AnswerPanel } from '@/components/content/AnswerPanel';
import { BlankSlate } from '@/components/content/BlankSlate';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { SPACE } from '@/constants/tokens';
import { isWithin } from '@/lib/pay/period';
import { listShifts, totalsOf, type Timesheet } from '@/lib/pay/timesheet';
import type { Day, Job } from '@/lib/pay/types';
import { readTimesheets } from '@/store/pay-reads';
import { usePremium } from '@/store/premium';
import { jobsIn, periodOf, showShifts, useShiftsView } from '@/store/shifts-view';

import { NoJobs } from './JobList';
import { Payslip } from './Payslip';
import { PeriodBar } from './PeriodBar';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { ShiftRow } from './ShiftRow';
import { Unread } from './Unread';
import { useClock, useToday } from './use-clock';
import { usePayData } from './use-pay-data';

const TOTALS = [
  ['earned', 'Earned'],
  ['planned', 'Planned'],
] as const;

export function ShiftList() {
  const { unit, jobId, around } = useShiftsView();
  const today = useToday();
  const day = around ?? today;
  const { latest, retry } = usePayData(useCallback(() => readTimesheets({ unit, jobId }, day), [unit, jobId, day]));
  if (!latest) return <Unread retry={retry} />;
  return latest.jobs.length === 0 ? <NoJobs /> : <Timesheets {...latest} today={today} />;
}

function Timesheets({ jobs, sheets, today }: { jobs: Job[]; sheets: Timesheet[]; today: Day }) {
  const premium = usePremium();
  const view = useShiftsView();
  const now = useClock(sheets.some(({ shifts }) => shifts.some(({ end }) => end === null)));
  const listed = useMemo(() => sheets.map((sheet) => ({ ...sheet, shifts: listShifts(sheet, now) })), [sheets, now]);
  const { unit } = view;
  const job = unit === 'period' ? jobsIn(view, jobs)[0] : undefined;
  const period = periodOf(unit, view.around ?? today, job);
  const isPresent = isWithin(today, period);
  const rows = listed
    .flatMap((sheet) => sheet.shifts.map((shift) => ({ shift, job: sheet.job, period: sheet.period })))
    .sort((a, b) => b.shift.start - a.shift.start);

  const addShift = () =>
    router.navigate({
      pathname: '/tools/pay/shift',
      params: { ...(!isPresent && { date: period.first }), ...(job && { job: job.id }) },
    });

  const header = (
    <View style={styles.stack}>
      <PeriodBar {...{ unit, period, jobs, job }} />
      {TOTALS.filter(([counts]) => rows.some(({ shift }) => shift.counts === counts)).map(([counts, caption]) => (
        <AnswerPanel key={counts} caption={caption}>
          {listed.map((sheet) => (
            <Payslip key={sheet.job.id} name={sheet.job.name} totals={totalsOf(sheet.shifts, counts)} />
          ))}
        </AnswerPanel>
      ))}
    </View>
  );
  const hint = premium ? 'Clock in to a job, or add a shift by hand.' : 'Use the arrows to look at another one.';

  return (
    <>
      <FlatList
        data={rows}
        // The default of 21 screens would draw every row of a period at each tap of an arrow.
        windowSize={3}
        keyExtractor={({ shift }) => shift.id}
        renderItem={({ item }) => <ShiftRow {...item} unit={unit} />}
        contentContainerStyle={[styles.stack, styles.fill]}
        ListHeaderComponent={header}
        ListEmptyComponent={<BlankSlate icon="calendar-outline" title={`No shifts in this ${unit}`} hint={hint} />}
        ListFooterComponent={ReadOnlyNotice}
      />
      <ButtonRow>
        {!isPresent && <Button kind="soft" label="Today" onPress={() => showShifts({ around: null })} />}
        {premium && <Button icon="add-outline" label="Add shift" onPress={addShift} />}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.m }, fill: { flexGrow: 1 } });
