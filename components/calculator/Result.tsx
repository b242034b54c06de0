import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, Pressable, StyleSheet, Text, type LayoutRectangle } from 'react-native';

import { fittingSize } from '@/components/Figure';
import { DISPLAY, PRESSED, SPACE, TOUCH_TARGET, TYPEFACE } from '@/constants/tokens';
import { describeError, type CalcSettings } from '@/lib/calculator';
import { explainShare } from '@/lib/calculator/details';
import { pressKey, preview, treeSoFar } from '@/lib/calculator/editor';
import { writeShown, type Piece, type ResultPiece } from '@/lib/calculator/pieces';
import type { NumberStyle } from '@/lib/decimal';
import { equation } from '@/lib/equation';
import { useCalculator } from '@/store/calculator';
import { useHistory } from '@/store/history';
import { numberStyleOf, useSettings } from '@/store/settings';

import { ResultDetails } from './ResultDetails';

const NOTE_HEIGHT = 18;
const NOTE_CHARACTER_WIDTH = 7;

/** Figures that would not fit in `room` characters are left out, not cut. */
function shareNote(
  pieces: readonly Piece[],
  settings: CalcSettings,
  style: NumberStyle,
  room: number,
): string | undefined {
  const tree = pieces.includes('%') ? treeSoFar(pieces) : undefined;
  const share = tree && explainShare(tree, settings);
  if (!share) return undefined;
  const amount = writeShown(share.amount, style);
  const percent = `${writeShown(share.percent, style)}%`;
  const notes = [writeShown(share.total, style), 'the total'].map((total) =>
    equation(`${percent} of ${total}`, amount),
  );
  return notes.find((note) => note.length <= room) ?? `${percent} of the total`;
}

/** The result or its preview, with one small line beneath. A tap opens all its digits. */
export function Result() {
  const { editor, typing } = useCalculator();
  const settings = useSettings();
  const problem = useHistory((state) => state.problem);
  const [room, setRoom] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({ width: 240, height: TOUCH_TARGET });
  const [detailed, setDetailed] = useState<ResultPiece>();

  const style = numberStyleOf(settings);
  const { pieces, result, error } = editor;
  const shown = error || typing?.fault ? undefined : (result ?? preview(pieces, settings));
  const isBlank = pieces.length === 0 && !typing?.fault;
  const figure = error ? 'Error' : shown ? writeShown(shown, style) : isBlank ? '0' : '';
  const alert = error ? describeError(error) : problem;
  const noteRoom = room.width / NOTE_CHARACTER_WIDTH;
  const note = alert ?? (shown && shareNote(pieces, settings, style, noteRoom));
  const noteHeight = note ? NOTE_HEIGHT * (note.length > noteRoom ? 2 : 1) : 0;
  const fontSize = Math.min(result ? 78 : 48, (room.height - noteHeight) / 1.15, fittingSize(figure, room.width));

  const isFinal = result !== undefined || error !== undefined;
  const announcement = isFinal && [figure, alert].filter(Boolean).join(', ');
  useEffect(() => {
    // iOS has no live regions.
    if (announcement && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Result: ${figure || 'none yet'}${note ? `, ${note}` : ''}`}
        accessibilityHint="Shows all digits, and copies"
        onPress={() => shown && setDetailed(result ?? pressKey(editor, '=', settings).result)}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
        style={({ pressed }) => [styles.room, pressed && PRESSED]}
      >
        <Text
          testID={isFinal ? 'result' : 'preview'}
          aria-live="polite"
          allowFontScaling={false}
          style={[styles.figure, !result && styles.soft, { fontSize, lineHeight: fontSize * 1.15 }]}
        >
          {figure}
        </Text>
        {!!note && (
          <Text
            testID="note"
            role={alert ? 'alert' : undefined}
            allowFontScaling={false}
            numberOfLines={2}
            style={styles.note}
          >
            {note}
          </Text>
        )}
      </Pressable>
      {detailed && <ResultDetails result={detailed} onClose={() => setDetailed(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: TOUCH_TARGET, maxHeight: 130, marginBottom: SPACE.s, justifyContent: 'flex-end' },
  figure: { color: DISPLAY.onDisplay, fontFamily: TYPEFACE.bold, textAlign: 'right' },
  soft: { color: DISPLAY.onDisplaySoft },
  note: {
    color: DISPLAY.onDisplaySoft,
    fontFamily: TYPEFACE.medium,
    fontSize: 13,
    lineHeight: NOTE_HEIGHT,
    textAlign: 'right',
  },
});
