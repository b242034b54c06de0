import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/hooks/use-look';
import { CORNER, SPACE } from '@/constants/tokens';

import { DisplayBar } from './DisplayBar';
import { Expression } from './Expression';
import { Result } from './Result';
import { UndoButton } from './UndoButton';

/** What it shows is laid out apart from the page, so a key press can neither move the keys nor lay them out again. */
export function Display({ isCompact }: { isCompact: boolean }) {
  const { displayStart, displayEnd } = usePalette();
  return (
    <LinearGradient colors={[displayStart, displayEnd]} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <View style={[StyleSheet.absoluteFill, isCompact ? styles.tight : styles.roomy]}>
        <DisplayBar />
        <Expression />
        <View style={styles.answer}>
          <UndoButton />
          <Result />
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 156, overflow: 'hidden', borderRadius: CORNER.card },
  tight: { paddingHorizontal: SPACE.m },
  roomy: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  // It takes the spare height first, and gives it back as the sum grows.
  answer: { flexGrow: 100, flexBasis: 62, maxHeight: 104, flexDirection: 'row', gap: SPACE.s, marginBottom: 6 },
});
