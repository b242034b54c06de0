import { router } from 'expo-router';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { CORNER, DISPLAY, PRESSED, SPACE, TOUCH_TARGET, TYPEFACE } from '@/constants/tokens';
import { readClipboard } from '@/services/clipboard';
import { paste, toggleAngle, toggleMode, useCalculator } from '@/store/calculator';
import { useSettings } from '@/store/settings';

export const openHistory = () => router.navigate('/history');

function Pill({ label, spoken, onPress }: { label: string; spoken: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && PRESSED]}
    >
      <Text maxFontSizeMultiplier={1.2} style={styles.pill}>
        {label}
      </Text>
    </Pressable>
  );
}

export function DisplayBar() {
  const scientific = useCalculator((state) => state.scientific);
  const angle = useSettings((settings) => settings.angle);
  return (
    <View style={styles.bar}>
      <Pill
        label={scientific ? 'Scientific' : 'Standard'}
        spoken={scientific ? 'Scientific, switch to standard' : 'Standard, switch to scientific'}
        onPress={toggleMode}
      />
      {scientific && <Pill label={angle.toUpperCase()} spoken={`${angle}, switch angle unit`} onPress={toggleAngle} />}
      <View style={styles.spacer} />
      <IconButton
        icon="clipboard-outline"
        spoken="Paste"
        color={DISPLAY.onDisplay}
        onPress={() => readClipboard().then(paste)}
      />
      <IconButton icon="time-outline" spoken="History" color={DISPLAY.onDisplay} onPress={openHistory} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACE.xs, marginRight: -SPACE.s },
  spacer: { flex: 1 },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    overflow: 'hidden',
    borderRadius: CORNER.round,
    paddingHorizontal: SPACE.m,
    paddingVertical: 6,
    backgroundColor: DISPLAY.glass,
    color: DISPLAY.onDisplay,
    fontFamily: TYPEFACE.bold,
    fontSize: 13,
  },
});
