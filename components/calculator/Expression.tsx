import Ionicons from '@expo/vector-icons/Ionicons';
import { useCallback, useRef, useState } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';

import { DISPLAY, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { putCursor } from '@/store/calculator';

import { CURSOR_WIDTH, SumLines } from './SumLines';

/** How far from a glyph a tap is still on the text. */
const TAP_REACH = 10;

/** How many pieces stand before a tap. Off the text that is all of them, as it is for a keyboard's press. */
function piecesBefore(lines: ViewInstance | null, x: number, y: number): number {
  const boxes = Array.from(lines?.children ?? [])
    .flatMap((word) => Array.from(word.children, (view) => view.getBoundingClientRect()))
    .filter(({ width }) => width > CURSOR_WIDTH + 0.5);
  let nearest = { distance: TAP_REACH, count: Infinity };
  boxes.forEach(({ left, right, top, bottom }, index) => {
    const distance = Math.hypot(Math.max(0, left - x, x - right), Math.max(0, top - y, y - bottom));
    if (distance < nearest.distance) nearest = { distance, count: x > (left + right) / 2 ? index + 1 : index };
  });
  return nearest.count;
}

/** The room that the sum stands in. It scrolls only when it is full, and then follows the cursor. */
export function Expression() {
  const scroller = useRef<ScrollViewInstance>(null);
  const lines = useRef<ViewInstance>(null);
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  const overflow = Math.max(0, Math.round(needed - room));

  const follow = useCallback(
    (cursor: ViewInstance | null) => {
      if (overflow === 0 || !lines.current) return;
      const below = cursor ? lines.current.getBoundingClientRect().bottom - cursor.getBoundingClientRect().bottom : 0;
      scroller.current?.scrollTo({ y: Math.max(0, overflow - Math.max(0, below - room / 3)), animated: false });
    },
    [overflow, room],
  );
  const onPress = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
    putCursor(piecesBefore(lines.current, pageX, pageY));

  // The basis is measured, because on a phone a scroller whose content may grow would claim the whole card.
  return (
    <View style={[styles.room, { flexBasis: Math.max(needed, TOUCH_TARGET) }]}>
      <ScrollView
        ref={scroller}
        scrollEnabled={overflow > 0}
        showsVerticalScrollIndicator={false}
        nestedScrollEnabled
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        contentContainerStyle={styles.content}
      >
        <Pressable role="button" accessibilityHint="Places the cursor" onPress={onPress} style={styles.target}>
          <View onLayout={({ nativeEvent }) => setNeeded(nativeEvent.layout.height)}>
            <SumLines ref={lines} onEdit={follow} />
          </View>
        </Pressable>
      </ScrollView>
      {overflow > 0 && (
        <Ionicons aria-hidden name="chevron-expand" size={16} color={DISPLAY.onDisplaySoft} style={styles.more} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, paddingLeft: SPACE.s },
  content: { flexGrow: 1 },
  target: { flexGrow: 1, justifyContent: 'flex-end' },
  more: { position: 'absolute', top: SPACE.xs, left: -SPACE.s },
});
