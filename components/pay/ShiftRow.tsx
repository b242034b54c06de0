import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { paintPanel } from '@/components/Panel';
import { AnswerLine } from '@/components/AnswerPanel';
import { Txt } from '@/components/Txt';
import { useLook } from '@/components/use-look';
import { PRESSED, SPACE } from '@/constants/tokens';
import { paidSeconds } from '@/lib/pay/price';
import type { PricedShift } from '@/lib/pay/timesheet';
import type { Job } from '@/lib/pay/types';
import { describeDay, describeLength, describeTimes } from '@/lib/pay/wording';
import { deviceHourCycle } from '@/services/calendar';

import { usePayFigures } from './use-pay-figures';

export const openShift = (id: string) => router.navigate({ pathname: '/tools/pay/shift', params: { id } });

export const ShiftRow = memo(function ShiftRow({ shift, job }: { shift: PricedShift; job?: Job }) {
  const [{ card }] = useLook(paintPanel);
  const figures = usePayFigures();
  return (
    <Pressable
      role="button"
      testID="shift"
      onPress={() => openShift(shift.id)}
      style={({ pressed }) => [card, styles.row, { borderLeftColor: job?.colour }, pressed && PRESSED]}
    >
      <Txt kind="strong">
        {describeDay(shift.start)}, {describeTimes(shift, deviceHourCycle)}
      </Txt>
      <AnswerLine
        label={`${job?.name} · ${describeLength(paidSeconds(shift.pay))}`}
        figure={figures.money(shift.pay.earnings, shift.rules.currency)}
      />
      {!!shift.note && (
        <Txt kind="hint" numberOfLines={2}>
          {shift.note}
        </Txt>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({ row: { gap: SPACE.xs, paddingVertical: SPACE.m, borderLeftWidth: SPACE.xs } });
