import Ionicons from '@expo/vector-icons/Ionicons';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useLook } from '@/components/use-look';
import { KEY_COLORS, SCIENTIFIC_KEYS, STANDARD_KEYS, type KeyFace } from '@/constants/keypads';
import { CORNER, PRESSED, TOUCH_TARGET, TYPEFACE, type Palette } from '@/constants/tokens';
import { feelKeyPress } from '@/services/haptics';
import { deviceNumberStyle } from '@/services/locale';
import { press, useCalculator } from '@/store/calculator';

export function Keypad({ gap }: { gap: number }) {
  const [styles, palette] = useLook(paint);
  const scientific = useCalculator((state) => state.scientific);
  const [isShifted, setShifted] = useState(false);
  const rows = scientific ? [...SCIENTIFIC_KEYS, ...STANDARD_KEYS] : STANDARD_KEYS;

  const renderKey = (plain: KeyFace) => {
    const { key, label, spoken, tone } = (isShifted && plain.shifted) || plain;
    const corner = plain.shifted && (isShifted ? plain : plain.shifted).label;
    const [fill, ink] = KEY_COLORS[key === 'shift' && isShifted ? 'equals' : tone];
    const [backgroundColor, color] = [palette[fill], palette[ink]];
    const onPress = () => {
      feelKeyPress();
      setShifted(key === 'shift' && !isShifted);
      if (key !== 'shift') press(key);
    };
    return (
      <Pressable
        key={plain.key}
        role="button"
        aria-label={spoken}
        onPress={onPress}
        style={({ pressed }) => [styles.key, { backgroundColor }, pressed && PRESSED]}
      >
        {key === 'backspace' ? (
          <Ionicons aria-hidden name="backspace-outline" size={22} color={color} />
        ) : (
          <Text
            maxFontSizeMultiplier={1.2}
            style={[styles.label, (tone === 'secondary' || tone === 'clear') && styles.small, { color }]}
          >
            {key === '.' ? deviceNumberStyle.decimalMark : label}
          </Text>
        )}
        {corner && (
          <Text maxFontSizeMultiplier={1} style={styles.corner}>
            {corner}
          </Text>
        )}
      </Pressable>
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

const paint = (palette: Palette) =>
  StyleSheet.create({
    pad: { flex: 2 },
    row: { flex: 1, flexDirection: 'row' },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER.key,
      borderWidth: 1,
      borderColor: palette.hairline,
    },
    label: { fontFamily: TYPEFACE.medium, fontSize: 26 },
    small: { fontSize: 17 },
    corner: {
      position: 'absolute',
      top: 1,
      right: 8,
      fontFamily: TYPEFACE.medium,
      fontSize: 10,
      color: palette.accent,
    },
  });
