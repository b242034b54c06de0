import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { useLook } from '@/components/hooks/use-look';
import { CORNER, PRESSED, SPACE, TOUCH_TARGET, type Palette } from '@/constants/tokens';
import { daysIn, isWithin } from '@/lib/pay/period';
import type { Day } from '@/lib/pay/types';
import { describeDay, describeWeekday } from '@/lib/pay/wording';
import { periodOf } from '@/store/shifts-view';

import { PeriodStepper } from './PeriodStepper';

interface Props {
  /** The day of the shift that is copied. */
  own: Day;
  chosen: Day[];
  onChange: (days: Day[]) => void;
}

/** A month on which to tick the days that a shift is copied to. The platforms' pickers take only one date. */
export function DayPicker({ own, chosen, onChange }: Props) {
  const [styles] = useLook(paint);
  const [turnedTo, turnTo] = useState<Day>();
  const month = periodOf('month', turnedTo ?? own);
  const firstWeek = periodOf('week', month.first);

  function cell(day: Day) {
    if (!isWithin(day, month)) return <View key={day} style={styles.column} />;
    const isChosen = chosen.includes(day);
    return (
      <Pressable
        key={day}
        role="checkbox"
        aria-label={describeDay(day)}
        aria-checked={isChosen || day === own}
        disabled={day === own}
        onPress={() => onChange(isChosen ? chosen.filter((other) => other !== day) : [...chosen, day].sort())}
        style={({ pressed }) => [styles.column, styles.cell, pressed && PRESSED]}
      >
        <View style={[styles.disc, isChosen && styles.chosen, day === own && styles.own]}>
          <Txt kind="strong" tone={isChosen ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.5}>
            {Number(day.slice(8))}
          </Txt>
        </View>
      </Pressable>
    );
  }

  return (
    <Panel style={styles.card}>
      <View style={styles.heading}>
        <Txt kind="caption">Same times and breaks on</Txt>
        <PeriodStepper unit="month" period={month} onStep={turnTo} />
      </View>
      <View style={styles.grid}>
        {daysIn(firstWeek).map((day) => (
          <Txt
            key={`name ${day}`}
            aria-hidden
            kind="hint"
            maxFontSizeMultiplier={1.2}
            style={[styles.column, styles.name]}
          >
            {describeWeekday(day)}
          </Txt>
        ))}
        {daysIn({ first: firstWeek.first, last: month.last }).map(cell)}
      </View>
    </Panel>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    // On the narrowest phones it reaches into the page's margins, so that each day stays large enough to tap.
    card: { alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH_TARGET + SPACE.xs, paddingHorizontal: 0 },
    heading: { gap: SPACE.s, paddingHorizontal: SPACE.l },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    column: { width: '14.28%' },
    name: { paddingBottom: SPACE.xs, textAlign: 'center' },
    cell: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    disc: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.round },
    chosen: { backgroundColor: palette.accent },
    own: { borderWidth: 2, borderColor: palette.accent, backgroundColor: palette.accentTint },
  });
