import { memo, useRef } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
  type GestureResponderEvent,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';

import { DISPLAY, SPACE, TOUCH_TARGET, TYPEFACE } from '@/constants/tokens';
import { drawPieces, openBrackets } from '@/lib/calculator/pieces';
import { putCursor, useCalculator } from '@/store/calculator';
import { useNumberStyle } from '@/store/settings';

const Glyph = memo(function Glyph({ text, isFaint }: { text: string; isFaint?: boolean }) {
  return (
    <Text maxFontSizeMultiplier={1.3} style={isFaint ? styles.faint : styles.glyph}>
      {text}
    </Text>
  );
});

/** The expression, one view for each piece, so that a tap can be placed between two of them. */
export function Expression({ isCompact }: { isCompact: boolean }) {
  const { editor, typing } = useCalculator();
  const style = useNumberStyle();
  const scroller = useRef<ScrollViewInstance>(null);
  const row = useRef<ViewInstance>(null);

  const { pieces, result, tail = 0 } = editor;
  const unread = typing?.fault ? typing.text : '';
  const hasCursor = !result && (pieces.length > 0 || unread !== '');
  const cursor = pieces.length - tail;
  const texts = drawPieces(pieces, style);
  const line = texts.map((text, index) => <Glyph key={index} text={text} />);
  if (hasCursor) line.splice(cursor, 0, <View key="cursor" testID="cursor" style={styles.cursor} />);
  if (unread) line.splice(cursor, 0, <Glyph key="unread" text={unread} isFaint />);

  const onPress = ({ nativeEvent: { pageX } }: GestureResponderEvent) => {
    const passed = Array.from(row.current?.children ?? []).filter((view) => {
      const { left, width } = view.getBoundingClientRect();
      // A key that presses this control has no place, and puts the cursor at the end.
      return !pageX || left + width / 2 < pageX;
    }).length;
    putCursor(hasCursor && passed > cursor ? passed - 1 : passed);
  };

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => tail === 0 && scroller.current?.scrollToEnd({ animated: false })}
      style={[styles.scroller, !isCompact && styles.roomy]}
      contentContainerStyle={styles.content}
    >
      <Pressable
        ref={row}
        testID="expression"
        role="button"
        aria-label={`Expression: ${texts.join('') || 'empty'}`}
        accessibilityHint="Places the cursor"
        onPress={onPress}
        style={styles.row}
      >
        {line}
        <Glyph text={result ? ' =' : ')'.repeat(openBrackets(pieces))} isFaint={!result} />
      </Pressable>
    </ScrollView>
  );
}

const GLYPH = { color: DISPLAY.onDisplay, fontFamily: TYPEFACE.medium, fontSize: 22 };

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, height: TOUCH_TARGET },
  roomy: { marginTop: 'auto' },
  content: { flexGrow: 1 },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: 1,
    paddingLeft: SPACE.l,
  },
  glyph: GLYPH,
  faint: { ...GLYPH, opacity: 0.65 },
  cursor: { width: 2, height: 26, marginHorizontal: -1, borderRadius: 1, backgroundColor: DISPLAY.onDisplaySoft },
});
