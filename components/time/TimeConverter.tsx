import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pills } from '@/components/controls/Pills';
import { SPACE } from '@/constants/tokens';

import { DurationSum } from './DurationSum';
import { FromDecimalHours } from './FromDecimalHours';
import { TimeDifference } from './TimeDifference';
import { ToDecimalHours } from './ToDecimalHours';

const MODE_PILLS = [
  { value: 'sum', label: 'Add or subtract', Form: DurationSum },
  { value: 'difference', label: 'Difference', Form: TimeDifference },
  { value: 'from-decimal', label: 'Hours to hh:mm', Form: FromDecimalHours },
  { value: 'to-decimal', label: 'hh:mm to hours', Form: ToDecimalHours },
] as const;

export function TimeConverter() {
  const [mode, setMode] = useState<(typeof MODE_PILLS)[number]['value']>('sum');
  return (
    <>
      <Pills label="Mode" options={MODE_PILLS} value={mode} onChange={setMode} />
      {/* Every form stays mounted, so a look at another mode loses nothing typed. */}
      {MODE_PILLS.map(({ value, Form }) => (
        <View key={value} style={value === mode ? styles.shown : styles.hidden}>
          <Form />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ shown: { gap: SPACE.m }, hidden: { display: 'none' } });
