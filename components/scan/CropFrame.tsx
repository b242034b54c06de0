import { StyleSheet, View } from 'react-native';

import { DISPLAY } from '@/constants/tokens';
import type { Crop } from '@/lib/scan/crop';

const percent = (share: number) => `${100 * share}%` as const;

/** Where a crop lies in a view of the whole picture. */
export const placeCrop = ({ left, top, right, bottom }: Crop) => ({
  position: 'absolute' as const,
  left: percent(left),
  top: percent(top),
  right: percent(1 - right),
  bottom: percent(1 - bottom),
});

/** Outlines a part of its parent, from the outside, and dims the rest. */
export function CropFrame({ crop }: { crop: Crop }) {
  const outside = [
    { left: 0, right: 1, top: 0, bottom: crop.top },
    { left: 0, right: 1, top: crop.bottom, bottom: 1 },
    { ...crop, left: 0, right: crop.left },
    { ...crop, left: crop.right, right: 1 },
  ];
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {outside.map((part, index) => (
        <View key={index} style={[placeCrop(part), styles.shade]} />
      ))}
      <View testID="crop-frame" style={placeCrop(crop)}>
        <View style={styles.outline} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  shade: { backgroundColor: `${DISPLAY.displayStart}99` },
  outline: { position: 'absolute', inset: -2, borderWidth: 2, borderColor: DISPLAY.onDisplay },
});
