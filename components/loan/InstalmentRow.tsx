import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type Palette } from '@/constants/tokens';
import type { Instalment } from '@/lib/tools/loan';

import { useFigures } from '../tools/use-figures';
import { Txt } from '../Txt';
import { useLook } from '../use-look';
import { writeDueDay } from './due-day';

const COLUMNS = [
  ['interest', 'Interest'],
  ['repaid', 'Principal'],
  ['balance', 'Balance'],
] as const;

/** Six columns do not fit a phone, so the date and the payment have a line above the other three. */
export const InstalmentRow = memo(function InstalmentRow({
  instalment,
  startDay,
}: {
  instalment: Instalment;
  startDay: string;
}) {
  const [styles] = useLook(paint);
  const { money } = useFigures();
  const day = writeDueDay(startDay, instalment.number);
  const payment = money(instalment.payment);
  const cells = COLUMNS.map(([part, heading]) => ({ heading, figure: money(instalment[part]) }));
  const spoken = cells.map(({ heading, figure }) => `${heading} ${figure}`).join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={`Payment ${instalment.number}, ${day}: ${payment}. ${spoken}`}
      style={styles.row}
    >
      <View style={styles.lead}>
        <Txt>{`${instalment.number} · ${day}`}</Txt>
        <Txt kind="strong" style={styles.payment}>
          {payment}
        </Txt>
      </View>
      <View style={styles.cells}>
        {cells.map(({ heading, figure }, index) => (
          <Txt key={heading} kind="hint" style={[styles.cell, index === 0 && styles.firstCell]}>
            {figure}
          </Txt>
        ))}
      </View>
    </View>
  );
});

/** Each row speaks its own headings. */
export function InstalmentHeadings() {
  const [styles] = useLook(paint);
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.lead}>
        <Txt kind="caption" tone="text">
          Date
        </Txt>
        <Txt kind="caption" tone="text" style={styles.payment}>
          Payment
        </Txt>
      </View>
      <View style={styles.cells}>
        {COLUMNS.map(([, heading], index) => (
          <Txt key={heading} kind="caption" style={[styles.cell, index === 0 && styles.firstCell]}>
            {heading}
          </Txt>
        ))}
      </View>
    </View>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    row: { gap: SPACE.xs, paddingVertical: SPACE.s, borderBottomWidth: 1, borderColor: palette.hairline },
    lead: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
    payment: { flexGrow: 1, flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
    cells: { flexDirection: 'row', gap: SPACE.s },
    cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
    firstCell: { textAlign: 'left' },
  });
