import { memo, useRef, type Ref } from 'react';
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

/** One view for each piece, so that a tap can be placed between two of them. */
function Line({ ref }: { ref: Ref<ViewInstance> }) {
  const { editor, typing } = useCalculator();
  const { pieces, result, tail = 0 } = editor;
  const texts = drawPieces(pieces, useNumberStyle());
  const unread = typing?.fault ? typing.text : '';
  const cursor = pieces.length - tail;

  const line = texts.map((text, index) => <Glyph key={index} text={text} />);
  if (!result && (pieces.length > 0 || unread)) line.splice(cursor, 0, CURSOR);
  if (unread) line.splice(cursor, 0, <Glyph key="unread" text={unread} isFaint />);
  return (
    <View
      ref={ref}
      testID="expression"
      role="math"
      aria-label={`Expression: ${texts.join('') || 'empty'}`}
      style={styles.line}
    >
      {line}
      <Glyph key="end" text={result ? ' =' : ')'.repeat(openBrackets(pieces))} isFaint={!result} />
    </View>
  );
}

/** The expression. A key press renders only its line again. */
export function Expression({ isCompact }: { isCompact: boolean }) {
  const scroller = useRef<ScrollViewInstance>(null);
  const line = useRef<ViewInstance>(null);

  const onPress = ({ nativeEvent: { pageX } }: GestureResponderEvent) => {
    const boxes = Array.from(line.current?.children ?? [], (view) => view.getBoundingClientRect());
    const glyphs = boxes.filter(({ width }) => width > CURSOR_WIDTH + 1);
    // A keyboard's press has no place, and puts the cursor at the end.
    putCursor(pageX ? glyphs.filter(({ left, width }) => left + width / 2 < pageX).length : Infinity);
  };
  const followTyping = () => useCalculator.getState().editor.tail || scroller.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={followTyping}
      style={[styles.scroller, !isCompact && styles.roomy]}
      contentContainerStyle={styles.grow}
    >
      <Pressable role="button" accessibilityHint="Places the cursor" onPress={onPress} style={styles.grow}>
        <Line ref={line} />
      </Pressable>
    </ScrollView>
  );
}

const CURSOR_WIDTH = 2;
const GLYPH = { color: DISPLAY.onDisplay, fontFamily: TYPEFACE.medium, fontSize: 22 };

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, height: TOUCH_TARGET },
  roomy: { marginTop: 'auto' },
  grow: { flexGrow: 1 },
  line: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: 1,
    paddingLeft: SPACE.l,
  },
  glyph: GLYPH,
  faint: { ...GLYPH, opacity: 0.65 },
  cursor: {
    width: CURSOR_WIDTH,
    height: 26,
    marginHorizontal: -1,
    borderRadius: 1,
    backgroundColor: DISPLAY.onDisplaySoft,
  },
});

const CURSOR = <View key="cursor" style={styles.cursor} />;
