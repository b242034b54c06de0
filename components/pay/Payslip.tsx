import { StyleSheet, View } from 'react-native';

import { AnswerLine } from '@/components/content/AnswerPanel';
import { Txt } from '@/components/content/Txt';
import { SPACE } from '@/constants/tokens';
import type { Total } from '@/lib/pay/timesheet';
import { describeLength } from '@/lib/pay/wording';

import { usePayFigures } from './use-pay-figures';

/** Each total, over its hours and pay in each band. */
export function Payslip({ name, totals }: { name: string; totals: Total[] }) {
  const figures = usePayFigures();
  return totals.map(({ currency, earnings, seconds, lines }) => {
    const hasRaise = lines.some(({ rules }) => rules.baseRate !== lines[0]?.rules.baseRate);
    return (
      <View key={currency} testID="payslip" style={styles.total}>
        <AnswerLine label={`${name} · ${describeLength(seconds)}`} figure={figures.money(earnings, currency)} />
        {lines.map((line) => {
          const rate = figures.band(line) + (hasRaise ? ` at ${figures.rate(line.rules.baseRate, currency)}` : '');
          return (
            <View key={rate} accessible style={styles.line}>
              <Txt kind="hint" style={styles.label}>
                {rate} · {describeLength(line.seconds)}
              </Txt>
              <Txt kind="hint">{figures.money(line.amount, currency)}</Txt>
            </View>
          );
        })}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  total: { gap: SPACE.xs },
  line: { flexDirection: 'row', columnGap: SPACE.s, paddingLeft: SPACE.m },
  label: { flex: 1 },
});
