import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Display } from '@/components/calculator/Display';
import { openHistory } from '@/components/calculator/DisplayBar';
import { Keypad } from '@/components/calculator/Keypad';
import { SwipeUp } from '@/components/calculator/SwipeUp';
import { useKeyboard } from '@/components/calculator/use-keyboard';
import { Frame } from '@/components/frame/Frame';
import { SPACE } from '@/constants/tokens';

/** Below these window heights the gaps narrow, and then the page scrolls. */
const COMPACT_HEIGHT = 720;
const SHORTEST_HEIGHT = 564;

export default function CalculatorRoute() {
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_HEIGHT;
  const scrolls = height < SHORTEST_HEIGHT;
  useKeyboard();
  return (
    <Frame isTab scrolls={scrolls} style={isCompact && styles.tight}>
      <SwipeUp enabled={!scrolls} onSwipe={openHistory}>
        <View collapsable={false} style={[styles.fill, { gap: isCompact ? SPACE.xs : SPACE.m }]}>
          <Display isCompact={isCompact} />
          <Keypad gap={isCompact ? SPACE.xs : SPACE.s} />
        </View>
      </SwipeUp>
    </Frame>
  );
}

const styles = StyleSheet.create({ tight: { padding: SPACE.s }, fill: { flex: 1 } });
