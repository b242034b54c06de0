import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnswerLine } from '@/components/content/AnswerPanel';
import { Txt } from '@/components/content/Txt';
import { useLook } from '@/components/hooks/use-look';
import { CONTENT_WIDTH, SPACE, type Palette } from '@/constants/tokens';
import type { Instalment } from '@/lib/tools/loan';

import { useFigures } from '../tools/use-figures';
import { writeDueDay } from './due-day';

const AMOUNTS = [
  ['interest', 'Interest'],
  ['repaid', 'Principal'],
  ['balance', 'Balance'],
] as const;

/** A digit's width in the columns' text. */
const DIGIT_WIDTH = 8;

/** Whether the longest figure fits a column. If not, the figures go one under another, so that none is cut. */
export function useFitsColumns(instalments: readonly Instalment[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { money } = useFigures();
  // No figure is above the first month's debt: the principal and its interest.
  const [first] = instalments;
  const longest = first ? money(first.balance.add(first.payment)).length : 0;
  const room = Math.min(width, CONTENT_WIDTH) - 2 * SPACE.l - (AMOUNTS.length - 1) * SPACE.s;
  return AMOUNTS.length * longest * DIGIT_WIDTH * fontScale <= room;
}

interface Props {
  instalment: Instalment;
  startDay: string;
  hasColumns: boolean;
}

/** Six columns do not fit a phone, so the date and the payment have a line above the other three. */
export const InstalmentRow = memo(function InstalmentRow({ instalment, startDay, hasColumns }: Props) {
  const [styles] = useLook(paint);
  const { money } = useFigures();
  const day = writeDueDay(startDay, instalment.number);
  const payment = money(instalment.payment);
  const cells = AMOUNTS.map(([part, heading]) => ({ heading, figure: money(instalment[part]) }));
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
      {hasColumns ? (
        <View style={styles.cells}>
          {cells.map(({ heading, figure }, index) => (
            <Txt key={heading} kind="hint" style={[styles.cell, index === 0 && styles.firstCell]}>
              {figure}
            </Txt>
          ))}
        </View>
      ) : (
        cells.map(({ heading, figure }) => <AnswerLine key={heading} label={heading} figure={figure} />)
      )}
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
        {AMOUNTS.map(([, heading], index) => (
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
    payment: { flexGrow: 1, flexShrink: 1, minWidth: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
    cells: { flexDirection: 'row', gap: SPACE.s },
    cell: { flex: 1, minWidth: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
    firstCell: { textAlign: 'left' },
  });
