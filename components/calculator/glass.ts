import { StyleSheet } from 'react-native';

import { CORNER, DISPLAY, SPACE, TOUCH_TARGET, TYPEFACE } from '@/constants/tokens';

export const PILL_HEIGHT = 30;

/** A glassy pill on the display, inside a target that is large enough for a thumb. */
export const glass = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: CORNER.round,
    backgroundColor: DISPLAY.glass,
  },
  label: { color: DISPLAY.onDisplay, fontFamily: TYPEFACE.bold, fontSize: 12.5 },
});
