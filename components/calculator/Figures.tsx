import { useEffect, useMemo } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text, View } from 'react-native';

import { fittingSize } from '@/components/content/Figure';
import { DISPLAY, SPACE, TYPEFACE } from '@/constants/tokens';
import { describeError } from '@/lib/calculator';
import { formBeside, formOfResult } from '@/lib/calculator/details';
import { writeShown } from '@/lib/calculator/pieces';
import { preview, type Share } from '@/lib/calculator/sum/preview';
import type { NumberStyle } from '@/lib/decimal';
import { equation } from '@/lib/equation';
import { useCalculator } from '@/store/calculator';
import { useHistory } from '@/store/history';
import { numberStyleOf, useSettings } from '@/store/settings';

const NOTE_HEIGHT = 16;
const MAX_NOTE_LINES = 3;
const NOTE_CHARACTER_WIDTH = 7;
const FORM_HEIGHT = 22;
const FORM_CHARACTER_WIDTH = 12;

/** Figures that would not fit in `room` characters are left out, not cut. */
function shareNote(share: Share, style: NumberStyle, room: number): string | undefined {
  const amount = writeShown(share.amount, style);
  const percent = `${writeShown(share.percent, style)}%`;
  const notes = [writeShown(share.total, style), 'the total'].map((total) =>
    equation(`${percent} of ${total}`, amount),
  );
  return [...notes, `${percent} of the total`].find((note) => note.length <= room);
}

/** The result or its preview, as large as `room` allows, over its exact form and one note. */
export function Figures({ room }: { room: { width: number; height: number } }) {
  const { editor, typing } = useCalculator();
  const settings = useSettings();
  const problem = useHistory((state) => state.problem);

  const style = numberStyleOf(settings);
  const { pieces, result, error } = editor;
  const soFar = useMemo(() => preview(pieces, settings), [pieces, settings]);
  const known = error || typing?.fault ? {} : soFar;
  const shown = result ?? known.shown;
  const exact = known.form ?? (result && formOfResult(result.value));
  const form = shown && !editor.note ? formBeside(shown, exact, style) : undefined;
  const isBlank = pieces.length === 0 && !typing?.fault;
  const figure = error ? 'Error' : shown ? writeShown(shown, style) : isBlank ? '0' : '';

  const alert = editor.note ?? (error ? describeError(error) : problem);
  const noteRoom = (room.width - (form ? (form.length + 3) * FORM_CHARACTER_WIDTH : 0)) / NOTE_CHARACTER_WIDTH;
  const note = alert ?? (known.share && shareNote(known.share, style, noteRoom));
  const noteLines = Math.min(MAX_NOTE_LINES, Math.ceil((note?.length ?? 0) / Math.max(1, noteRoom)));
  const footHeight = Math.max(form ? FORM_HEIGHT : 0, noteLines * NOTE_HEIGHT);
  const fontSize = Math.min(result ? 78 : 48, (room.height - footHeight) / 1.15, fittingSize(figure, room.width));

  const isFinal = result !== undefined || error !== undefined;
  const spoken = [figure || 'none yet', form && `exactly ${form}`, note].filter(Boolean).join(', ');
  const announcement = isFinal ? spoken : editor.note;
  useEffect(() => {
    // iOS has no live regions.
    if (announcement && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <View role="group" aria-label={`Result: ${spoken}`}>
      <Text
        testID={isFinal ? 'result' : 'preview'}
        aria-live="polite"
        allowFontScaling={false}
        style={[styles.figure, !result && styles.soft, { fontSize, lineHeight: fontSize * 1.15 }]}
      >
        {figure}
      </Text>
      {footHeight > 0 && (
        <View style={styles.foot}>
          {!!note && (
            <Text
              testID="note"
              role={alert ? 'alert' : undefined}
              allowFontScaling={false}
              numberOfLines={MAX_NOTE_LINES}
              style={styles.note}
            >
              {note}
            </Text>
          )}
          {!!form && (
            <Text testID="form" allowFontScaling={false} style={styles.form}>
              = {form}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { color: DISPLAY.onDisplay, fontFamily: TYPEFACE.bold, textAlign: 'right' },
  soft: { color: DISPLAY.onDisplaySoft },
  foot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.l },
  form: { flexShrink: 0, color: DISPLAY.onDisplay, fontFamily: TYPEFACE.bold, fontSize: 19, lineHeight: FORM_HEIGHT },
  note: {
    flexShrink: 1,
    color: DISPLAY.onDisplaySoft,
    fontFamily: TYPEFACE.medium,
    fontSize: 13,
    lineHeight: NOTE_HEIGHT,
    textAlign: 'right',
  },
});
