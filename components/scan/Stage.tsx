import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CORNER, DISPLAY } from '@/constants/tokens';
import type { Size } from '@/lib/scan/crop';

interface Props {
  isBusy: boolean;
  onSize: (size: Size) => void;
  children: ReactNode;
}

/** The dark panel that holds the camera or the photo. It takes the room that the controls leave. */
export function Stage({ isBusy, onSize, children }: Props) {
  // On the web, a screen under another has no size.
  return (
    <View
      testID="stage"
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onSize(layout)}
    >
      {children}
      {isBusy && (
        <ActivityIndicator
          aria-label="Working"
          size="large"
          color={DISPLAY.onDisplay}
          style={[StyleSheet.absoluteFill, styles.busy]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    minHeight: 180,
    overflow: 'hidden',
    borderRadius: CORNER.card,
    backgroundColor: DISPLAY.displayStart,
  },
  busy: { backgroundColor: `${DISPLAY.displayStart}99` },
});
