import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/components/use-look';
import { CORNER, SPACE } from '@/constants/tokens';

import { DisplayBar } from './DisplayBar';
import { Expression } from './Expression';
import { Result } from './Result';

export function Display({ isCompact }: { isCompact: boolean }) {
  const { displayStart, displayEnd } = usePalette();
  return (
    <LinearGradient
      colors={[displayStart, displayEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, !isCompact && styles.roomy]}
    >
      <DisplayBar />
      <Expression isCompact={isCompact} />
      <Result />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 140, overflow: 'hidden', borderRadius: CORNER.card, paddingHorizontal: SPACE.m },
  roomy: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
