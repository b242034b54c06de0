import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { BlankSlate } from '@/components/BlankSlate';
import { AnswerPanel, AnswerLine } from '@/components/AnswerPanel';
import { SPACE } from '@/constants/tokens';
import { dateOf } from '@/lib/pay/shift-form';
import { describeLength } from '@/lib/pay/wording';
import { usePremium } from '@/store/premium';
import { useShiftsView } from '@/store/shifts-view';

import { NoJobs } from './JobList';
import { PeriodBar } from './PeriodBar';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { ShiftRow } from './ShiftRow';
import { Unread } from './Unread';
import { usePayFigures } from './use-pay-figures';
import { useTimesheet } from './use-timesheet';

export function ShiftList() {
  const premium = usePremium();
  const figures = usePayFigures();
  const { unit, around } = useShiftsView();
  const { sheet, retry, period, isPresent, shifts, totals } = useTimesheet(unit, around);
  if (sheet?.jobs.length === 0) return <NoJobs />;

  const addShift = () =>
    router.navigate({ pathname: '/tools/pay/shift', params: isPresent ? {} : { date: dateOf(period.start) } });

  const header = (
    <View style={styles.stack}>
      <PeriodBar {...{ unit, period, isPresent }} />
      {totals.length > 0 && (
        <AnswerPanel caption="Totals">
          {sheet?.jobs.flatMap((job) =>
            totals
              .filter(({ jobId }) => jobId === job.id)
              .map(({ currency, earnings, seconds }) => (
                <AnswerLine
                  key={`${job.id} ${currency}`}
                  label={`${job.name} · ${describeLength(seconds)}`}
                  figure={figures.money(earnings, currency)}
                />
              )),
          )}
        </AnswerPanel>
      )}
    </View>
  );
  const hint = premium ? 'Clock in to a job, or add a shift by hand.' : 'Use the arrows to look at another one.';

  return (
    <>
      <FlatList
        data={shifts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ShiftRow shift={item} job={sheet?.jobs.find(({ id }) => id === item.jobId)} />}
        contentContainerStyle={[styles.stack, styles.fill]}
        ListHeaderComponent={header}
        ListEmptyComponent={
          sheet ? (
            <BlankSlate icon="calendar-outline" title={`No shifts in this ${unit}`} hint={hint} />
          ) : (
            <Unread retry={retry} />
          )
        }
        ListFooterComponent={ReadOnlyNotice}
      />
      {premium && <Button icon="add-outline" label="Add shift" onPress={addShift} />}
    </>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.m }, fill: { flexGrow: 1 } });
