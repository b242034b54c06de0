import type { ReactElement } from 'react';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';

import { swallowClick } from '@/components/controls/swallow-click';

/** Longer than a key is high, so that a sloppy press is no swipe. */
const SWIPE_LENGTH = 70;

interface Props {
  enabled: boolean;
  onSwipe: () => void;
  children: ReactElement;
}

export function SwipeUp({ enabled, onSwipe, children }: Props) {
  const gesture = usePanGesture({
    enabled,
    activeOffsetY: -SWIPE_LENGTH,
    failOffsetX: [-SWIPE_LENGTH, SWIPE_LENGTH],
    disableReanimated: true,
    onActivate() {
      swallowClick();
      onSwipe();
    },
  });
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture} touchAction={enabled ? 'pan-x' : 'auto'}>
        {children}
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
