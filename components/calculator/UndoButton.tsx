import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text, View } from 'react-native';

import { Tap } from '@/components/controls/Tap';
import { DISPLAY, PRESSED, SPACE } from '@/constants/tokens';
import { undo, useCalculator } from '@/store/calculator';

import { glass } from './glass';

export function UndoButton() {
  const canUndo = useCalculator((state) => state.discarded.length > 0);
  if (!canUndo) return null;
  return (
    <Tap
      role="button"
      aria-label="Undo"
      onPress={undo}
      style={({ pressed }) => [glass.target, styles.target, pressed && PRESSED]}
    >
      <View style={[glass.pill, styles.pill]}>
        <Ionicons aria-hidden name="arrow-undo-outline" size={15} color={DISPLAY.onDisplay} />
        <Text maxFontSizeMultiplier={1.3} style={glass.label}>
          Undo
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({ target: { alignSelf: 'flex-end' }, pill: { paddingHorizontal: SPACE.m } });
