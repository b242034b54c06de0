import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { usePalette } from '@/components/hooks/use-look';
import { KEY_COLORS, type KeyFace } from '@/constants/keypads';
import { CORNER, PRESSED, TYPEFACE } from '@/constants/tokens';
import { deviceNumberStyle } from '@/services/locale';
import { markForUndo, press } from '@/store/calculator';

const REPEAT_MS = 80;
const RAISED: Record<string, string> = { '⁻¹': '-1', ˣ: 'x', ʸ: 'y', '²': '2', '³': '3' };

/** The typeface's own raised characters are too small to read on a key, and it lacks some. */
function Label({ text, size, color }: { text: string; size: number; color: string }) {
  const level = { fontSize: size, lineHeight: size * 1.25 };
  const raised = { fontSize: size * 0.78, lineHeight: size, marginTop: size * -0.12 };
  return (
    <View style={styles.label}>
      {text.match(/⁻¹|[ˣʸ²³]|[^⁻ˣʸ²³]+/g)?.map((run) => (
        <Text key={run} maxFontSizeMultiplier={1.1} style={[styles.text, { color }, run in RAISED ? raised : level]}>
          {RAISED[run] ?? run}
        </Text>
      ))}
    </View>
  );
}

/** Deletes again and again, until the function that it returns is called. Undo brings it all back. */
function startErasing() {
  markForUndo();
  press('backspace');
  const timer = setInterval(() => press('backspace'), REPEAT_MS);
  return () => clearInterval(timer);
}

interface Props {
  face: KeyFace;
  isLit: boolean;
  /** The label of the key's other function. */
  corner?: string;
  onPress: () => void;
}

export function Key({ face: { key, label, spoken, tone }, isLit, corner, onPress }: Props) {
  const palette = usePalette();
  const [isHeld, setHeld] = useState(false);
  useEffect(() => (isHeld ? startErasing() : undefined), [isHeld]);

  const [fill, ink] = KEY_COLORS[isLit ? 'equals' : tone];
  const colors = { backgroundColor: palette[fill], borderColor: palette.hairline };
  const erases = key === 'backspace';
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={onPress}
      onLongPress={erases ? () => setHeld(true) : undefined}
      onPressOut={erases ? () => setHeld(false) : undefined}
      style={({ pressed }) => [styles.key, !!corner && styles.lowered, colors, pressed && PRESSED]}
    >
      {erases ? (
        <Ionicons aria-hidden name="backspace-outline" size={22} color={palette[ink]} />
      ) : (
        <Label
          text={key === '.' ? deviceNumberStyle.decimalMark : label}
          size={tone === 'secondary' || tone === 'clear' ? 16 : 26}
          color={palette[ink]}
        />
      )}
      {corner && (
        <View style={styles.corner}>
          <Label text={corner} size={13} color={palette.accent} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.key,
    borderWidth: 1,
    userSelect: 'none',
  },
  lowered: { paddingTop: 14 },
  corner: { position: 'absolute', top: '6%', right: 6 },
  label: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { fontFamily: TYPEFACE.medium },
});
