import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';

import { Display } from '@/components/calculator/Display';
import { openHistory } from '@/components/calculator/DisplayBar';
import { Keypad } from '@/components/calculator/Keypad';
import { useKeyboard } from '@/components/calculator/use-keyboard';
import { Frame } from '@/components/Frame';
import { swallowClick } from '@/components/swallow-click';
import { SPACE } from '@/constants/tokens';

/** Below these window heights the gaps narrow, and then the page scrolls. */
const COMPACT_HEIGHT = 720;
const SHORTEST_HEIGHT = 560;
/** Longer than a key is high, so that a sloppy press is no swipe. */
const SWIPE_LENGTH = 70;

export default function CalculatorRoute() {
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_HEIGHT;
  const scrolls = height < SHORTEST_HEIGHT;
  const swipeUp = usePanGesture({
    enabled: !scrolls,
    activeOffsetY: -SWIPE_LENGTH,
    failOffsetX: [-SWIPE_LENGTH, SWIPE_LENGTH],
    disableReanimated: true,
    onActivate() {
      swallowClick();
      openHistory();
    },
  });
  useKeyboard();
  return (
    <Frame isTab scrolls={scrolls} style={isCompact && styles.tight}>
      <GestureHandlerRootView>
        <GestureDetector gesture={swipeUp} touchAction={scrolls ? 'auto' : 'pan-x'}>
          <View collapsable={false} style={[styles.fill, { gap: isCompact ? SPACE.xs : SPACE.m }]}>
            <Display isCompact={isCompact} />
            <Keypad gap={isCompact ? SPACE.xs : SPACE.s} />
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Frame>
  );
}

const styles = StyleSheet.create({ tight: { padding: SPACE.s }, fill: { flex: 1 } });
