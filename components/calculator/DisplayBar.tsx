import { router } from 'expo-router';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { DISPLAY, PRESSED, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { usesAngle } from '@/lib/calculator/pieces';
import { readClipboard } from '@/services/clipboard';
import { paste, setScientific, toggleAngle, useCalculator } from '@/store/calculator';
import { useSettings } from '@/store/settings';

import { glass, PILL_HEIGHT } from './glass';

export const openHistory = () => router.navigate('/history');

function Mode({ name, scientific }: { name: string; scientific: boolean }) {
  const isChosen = useCalculator((state) => state.scientific === scientific);
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      onPress={() => setScientific(scientific)}
      style={({ pressed }) => [glass.target, pressed && PRESSED]}
    >
      <View style={[glass.pill, isChosen ? styles.thumb : styles.clear]}>
        <Text allowFontScaling={false} style={[glass.label, isChosen && styles.onThumb]}>
          {name}
        </Text>
      </View>
    </Pressable>
  );
}

/** It stays in Standard mode for as long as the sum depends on it. */
function AnglePill() {
  const isShown = useCalculator(({ scientific, editor }) => scientific || usesAngle(editor.pieces));
  const angle = useSettings((settings) => settings.angle);
  if (!isShown) return null;
  return (
    <Pressable
      role="button"
      aria-label={`${angle}, switch angle unit`}
      onPress={toggleAngle}
      style={({ pressed }) => [glass.target, pressed && PRESSED]}
    >
      <View style={glass.pill}>
        <Text allowFontScaling={false} style={glass.label}>
          {angle.toUpperCase()}
        </Text>
      </View>
    </Pressable>
  );
}

export function DisplayBar() {
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label="Mode" style={styles.modes}>
        <View style={[glass.pill, styles.track]} />
        <Mode name="Standard" scientific={false} />
        <Mode name="Scientific" scientific />
      </View>
      <AnglePill />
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
  bar: { flexDirection: 'row', marginLeft: -SPACE.xs, marginRight: -SPACE.s },
  spacer: { flex: 1 },
  modes: { flexDirection: 'row', marginRight: SPACE.xs },
  track: { position: 'absolute', top: (TOUCH_TARGET - PILL_HEIGHT) / 2, left: 0, right: 0 },
  thumb: { backgroundColor: DISPLAY.onDisplay },
  clear: { backgroundColor: 'transparent' },
  onThumb: { color: DISPLAY.displayStart },
});
