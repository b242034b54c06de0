import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCIENTIFIC_KEYS, STANDARD_KEYS, type KeyFace } from '@/constants/keypads';
import { TOUCH_TARGET } from '@/constants/tokens';
import { feelKeyPress } from '@/services/haptics';
import { press, useCalculator } from '@/store/calculator';

import { Key } from './Key';

export function Keypad({ gap }: { gap: number }) {
  const scientific = useCalculator((state) => state.scientific);
  const [isShifted, setShifted] = useState(false);
  const rows = scientific ? [...SCIENTIFIC_KEYS, ...STANDARD_KEYS] : STANDARD_KEYS;

  const renderKey = (plain: KeyFace) => {
    const [face, other] = isShifted && plain.shifted ? [plain.shifted, plain] : [plain, plain.shifted];
    const { key } = face;
    const onPress = () => {
      feelKeyPress();
      setShifted(key === 'shift' && !isShifted);
      if (key !== 'shift') press(key);
    };
    return (
      <Key key={plain.key} face={face} isLit={key === 'shift' && isShifted} corner={other?.label} onPress={onPress} />
    );
  };

  return (
    <View testID="keypad" style={[styles.pad, { gap, minHeight: rows.length * (TOUCH_TARGET + gap) - gap }]}>
      {rows.map((row) => (
        <View key={row[0]?.key} style={[styles.row, { gap }]}>
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pad: { flex: 2 }, row: { flex: 1, flexDirection: 'row' } });
