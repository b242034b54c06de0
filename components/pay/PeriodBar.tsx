import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Pills } from '@/components/Pills';
import { Txt } from '@/components/Txt';
import { usePalette } from '@/components/use-look';
import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { describePeriod, type PeriodUnit } from '@/lib/pay/period';
import type { Span } from '@/lib/pay/types';
import { showShiftsAround, showShiftsBy } from '@/store/shifts-view';

const PERIOD_PILLS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function PeriodBar({ unit, period, isPresent }: { unit: PeriodUnit; period: Span; isPresent: boolean }) {
  const { text, accentTint } = usePalette();
  const arrow = { color: text, fill: accentTint };
  return (
    <>
      <View style={[styles.row, styles.wraps]}>
        <Pills label="Period" options={PERIOD_PILLS} value={unit} onChange={showShiftsBy} />
        {!isPresent && <Button kind="soft" label="Today" style={styles.today} onPress={() => showShiftsAround(null)} />}
      </View>
      <View style={styles.row}>
        <IconButton
          {...arrow}
          icon="arrow-back-outline"
          spoken={`Previous ${unit}`}
          onPress={() => showShiftsAround(period.start - 1)}
        />
        <Txt kind="strong" aria-live="polite" testID="period" style={styles.name}>
          {describePeriod(period, unit)}
        </Txt>
        <IconButton
          {...arrow}
          icon="arrow-forward-outline"
          spoken={`Next ${unit}`}
          onPress={() => showShiftsAround(period.end)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.s },
  wraps: { flexWrap: 'wrap' },
  today: { minHeight: TOUCH_TARGET },
  name: { flex: 1, textAlign: 'center' },
});
