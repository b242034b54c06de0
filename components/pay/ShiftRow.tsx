import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AnswerLine } from '@/components/content/AnswerPanel';
import { paintPanel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { Tap } from '@/components/controls/Tap';
import { useLook } from '@/components/hooks/use-look';
import { PRESSED, SPACE } from '@/constants/tokens';
import { plusDays } from '@/lib/pay/days';
import { isWithin, type Period } from '@/lib/pay/period';
import { totalSeconds } from '@/lib/pay/price';
import type { ListedShift } from '@/lib/pay/timesheet';
import type { Job } from '@/lib/pay/types';
import { describeLength, describeShift } from '@/lib/pay/wording';
import { dayAt } from '@/lib/pay/zones';
import { deviceHourCycle } from '@/services/calendar';
import { periodOf, type ViewUnit } from '@/store/shifts-view';

import { openShift } from './links';
import { usePayFigures } from './use-pay-figures';

interface Props {
  shift: ListedShift;
  job: Job;
  /** What the list shows. */
  period: Period;
  unit: ViewUnit;
}

/** Why the shift is not in the earned total. */
function markOf({ shift, job, period, unit }: Props): string | undefined {
  if (shift.counts !== 'earlier') return shift.counts === 'planned' ? 'Planned' : undefined;
  const isJustBefore = isWithin(dayAt(shift.start, shift.zone), periodOf(unit, plusDays(period.first, -1), job));
  return isJustBefore ? `Counted in the ${unit} before` : `Counted in an earlier ${unit}`;
}

export const ShiftRow = memo(function ShiftRow(props: Props) {
  const [{ card }] = useLook(paintPanel);
  const figures = usePayFigures();
  const { shift, job } = props;
  const mark = markOf(props);
  return (
    <Tap
      role="button"
      testID="shift"
      onPress={() => openShift(shift.id)}
      style={({ pressed }) => [card, styles.row, { borderLeftColor: job.colour }, pressed && PRESSED]}
    >
      {!!mark && (
        <Txt kind="caption" tone="accent">
          {mark}
        </Txt>
      )}
      <Txt kind="strong">{describeShift(shift, deviceHourCycle)}</Txt>
      <AnswerLine
        label={`${job.name} · ${describeLength(totalSeconds(shift.pay.bands))}`}
        figure={figures.money(shift.pay.earnings, shift.rules.currency)}
      />
      {!!shift.note && (
        <Txt kind="hint" numberOfLines={2}>
          {shift.note}
        </Txt>
      )}
    </Tap>
  );
});

const styles = StyleSheet.create({ row: { gap: SPACE.xs, paddingVertical: SPACE.m, borderLeftWidth: SPACE.xs } });
