import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { IconButton } from '@/components/controls/IconButton';
import { usePalette } from '@/components/hooks/use-look';
import { SPACE } from '@/constants/tokens';
import { plusDays } from '@/lib/pay/days';
import type { Period } from '@/lib/pay/period';
import type { Day } from '@/lib/pay/types';
import { describeMonth, describePeriod } from '@/lib/pay/wording';
import type { ViewUnit } from '@/store/shifts-view';

/** A period's name between two arrows, which give a day of the period before or after. */
export function PeriodStepper({
  unit,
  period,
  onStep,
}: {
  unit: ViewUnit;
  period: Period;
  onStep: (day: Day) => void;
}) {
  const { text, accentTint } = usePalette();
  const arrow = { color: text, fill: accentTint, repeats: true };
  return (
    <View style={styles.row}>
      <IconButton
        {...arrow}
        icon="arrow-back-outline"
        spoken={`Previous ${unit}`}
        onPress={() => onStep(plusDays(period.first, -1))}
      />
      <Txt kind="strong" aria-live="polite" testID="period" style={styles.name}>
        {unit === 'month' ? describeMonth(period.first) : describePeriod(period)}
      </Txt>
      <IconButton
        {...arrow}
        icon="arrow-forward-outline"
        spoken={`Next ${unit}`}
        onPress={() => onStep(plusDays(period.last, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  name: { flex: 1, textAlign: 'center' },
});
