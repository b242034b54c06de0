import { memo, useLayoutEffect, useRef, type Ref } from 'react';
import { StyleSheet, Text, View, type ViewInstance } from 'react-native';

import { DISPLAY, NEUTRALS, TYPEFACE } from '@/constants/tokens';
import { drawWords, writeWords } from '@/lib/calculator/sum/drawing';
import { useCalculator } from '@/store/calculator';
import { useNumberStyle } from '@/store/settings';

import { inkWords, type Glyph } from './ink-words';

export const CURSOR_WIDTH = 2;
/** A sum of more characters is set smaller, so that more of it is in sight. */
const LONG_SUM = 44;

interface Setting {
  isSmall: boolean;
  cursorRef: Ref<ViewInstance>;
}

const GlyphView = memo(function GlyphView({ text, ink, isSmall, cursorRef }: Glyph & Setting) {
  if (ink === 'cursor') return <View testID={ink} ref={cursorRef} style={styles.cursor} />;
  return (
    <Text testID={ink} maxFontSizeMultiplier={1.3} style={[isSmall ? styles.small : styles.large, inkStyles[ink]]}>
      {text}
    </Text>
  );
});

const areSame = (a: Glyph[], b: Glyph[]) =>
  a.length === b.length && a.every(({ text, ink }, at) => text === b[at]?.text && ink === b[at].ink);

/** One view for each piece, so that a tap can be placed between two of them. */
const WordView = memo(
  function WordView({ glyphs, ...setting }: Setting & { glyphs: Glyph[] }) {
    return (
      <View style={styles.word}>
        {glyphs.map((glyph, at) => (
          <GlyphView key={glyph.ink === 'cursor' ? glyph.ink : at} {...glyph} {...setting} />
        ))}
      </View>
    );
  },
  (a, b) => a.isSmall === b.isSmall && areSame(a.glyphs, b.glyphs),
);

interface Props {
  ref: Ref<ViewInstance>;
  /** Called after each edit, with the cursor unless it is at the end. */
  onEdit: (cursor: ViewInstance | null) => void;
}

/** The sum, wrapped between its terms. A key press renders only the words that it changes. */
export function SumLines({ ref, onEdit }: Props) {
  const input = useCalculator();
  const { editor } = input;
  const cursorRef = useRef<ViewInstance>(null);
  useLayoutEffect(() => onEdit(editor.tail ? cursorRef.current : null), [editor, onEdit]);

  const words = drawWords(editor.pieces, useNumberStyle());
  const text = writeWords(words);
  return (
    <View ref={ref} testID="expression" role="math" aria-label={`Expression: ${text || 'empty'}`} style={styles.lines}>
      {inkWords(words, input).map((glyphs, index) => (
        <WordView key={index} glyphs={glyphs} isSmall={text.length > LONG_SUM} cursorRef={cursorRef} />
      ))}
    </View>
  );
}

const WRAPPING = { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' } as const;
const { error, errorWash } = NEUTRALS.light;

const styles = StyleSheet.create({
  lines: { ...WRAPPING, paddingHorizontal: CURSOR_WIDTH / 2 },
  word: { ...WRAPPING, maxWidth: '100%' },
  large: { maxWidth: '100%', fontFamily: TYPEFACE.medium, fontSize: 22, lineHeight: 28 },
  small: { maxWidth: '100%', fontFamily: TYPEFACE.medium, fontSize: 17, lineHeight: 23 },
  cursor: {
    width: CURSOR_WIDTH,
    marginHorizontal: -CURSOR_WIDTH / 2,
    borderRadius: 1,
    backgroundColor: DISPLAY.onDisplaySoft,
  },
});

const inkStyles = StyleSheet.create({
  plain: { color: DISPLAY.onDisplay },
  faint: { color: DISPLAY.onDisplay, opacity: 0.65 },
  reused: {
    overflow: 'hidden',
    marginHorizontal: 2,
    paddingHorizontal: 5,
    borderRadius: 7,
    backgroundColor: DISPLAY.glass,
    color: DISPLAY.onDisplay,
  },
  fault: { backgroundColor: errorWash, color: error },
});
