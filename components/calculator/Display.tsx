import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View, type ScrollViewInstance } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useLook } from '@/components/use-look';
import { CORNER, SPACE, TOUCH_TARGET, TYPEFACE, type Palette } from '@/constants/tokens';
import { describeError } from '@/lib/calculator';
import { preview } from '@/lib/calculator/editor';
import { openBrackets, writePieces, writeShown } from '@/lib/calculator/pieces';
import { deviceNumberStyle } from '@/services/locale';
import { toggleAngle, toggleMode, useCalculator } from '@/store/calculator';
import { useHistory } from '@/store/history';
import { useSettings } from '@/store/settings';

/** The widest figure of the typeface, as a share of the font size. */
const FIGURE_WIDTH = 0.66;

export function Display() {
  const [styles, palette] = useLook(paint);
  const { editor, scientific } = useCalculator();
  const settings = useSettings();
  const problem = useHistory((state) => state.problem);
  const [room, setRoom] = useState({ width: 240, height: 40 });
  const scroller = useRef<ScrollViewInstance>(null);

  const { pieces, result, error } = editor;
  const shown = error ? undefined : (result ?? preview(pieces, settings));
  const figure = shown ? writeShown(shown, deviceNumberStyle) : error ? 'Error' : '';
  const text = pieces.length === 0 ? '0' : figure;
  const fontSize = Math.min(
    result ? 78 : 48,
    room.height / 1.3,
    room.width / (FIGURE_WIDTH * Math.max(1, text.length)),
  );

  const pill = (label: string, spoken: string, onPress: () => void) => (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={onPress}
      style={({ pressed }) => [styles.pillTarget, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={1.3} style={styles.pill}>
        {label}
      </Text>
    </Pressable>
  );

  return (
    <LinearGradient colors={[palette.displayStart, palette.displayEnd]} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <View style={styles.pills}>
        {scientific
          ? pill('Scientific', 'Scientific, switch to standard', toggleMode)
          : pill('Standard', 'Standard, switch to scientific', toggleMode)}
        {scientific && pill(settings.angle.toUpperCase(), `${settings.angle}, switch angle unit`, toggleAngle)}
        <View style={styles.spacer} />
        <IconButton
          icon="time-outline"
          spoken="History"
          color={palette.onDisplay}
          onPress={() => router.navigate('/history')}
        />
      </View>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        style={styles.line}
        contentContainerStyle={styles.lineContent}
      >
        <Text testID="expression" maxFontSizeMultiplier={1.3} style={styles.expression}>
          {writePieces(pieces, deviceNumberStyle)}
          <Text style={styles.unclosed}>{')'.repeat(openBrackets(pieces))}</Text>
          {result && ' ='}
        </Text>
      </ScrollView>
      <View style={styles.figureRoom} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
        <Text
          testID={result || error ? 'result' : 'preview'}
          aria-live="polite"
          allowFontScaling={false}
          style={[styles.figure, !result && styles.soft, { fontSize }]}
        >
          {text}
        </Text>
      </View>
      {(error || problem) && (
        <Text role="alert" maxFontSizeMultiplier={1.3} style={styles.cause}>
          {error ? describeError(error) : problem}
        </Text>
      )}
    </LinearGradient>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    card: { flex: 1, borderRadius: CORNER.card, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
    pills: { flexDirection: 'row', gap: SPACE.s },
    spacer: { flex: 1 },
    pillTarget: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
    pill: {
      overflow: 'hidden',
      borderRadius: CORNER.round,
      paddingHorizontal: SPACE.m,
      paddingVertical: 6,
      backgroundColor: palette.glass,
      color: palette.onDisplay,
      fontFamily: TYPEFACE.bold,
      fontSize: 13,
    },
    pressed: { opacity: 0.6 },
    line: { flexGrow: 0, flexShrink: 0, minHeight: 28 },
    lineContent: { flexGrow: 1, justifyContent: 'flex-end' },
    expression: { color: palette.onDisplay, fontFamily: TYPEFACE.medium, fontSize: 22 },
    unclosed: { opacity: 0.6 },
    figureRoom: { flex: 1, justifyContent: 'flex-end' },
    figure: { color: palette.onDisplay, fontFamily: TYPEFACE.bold, textAlign: 'right' },
    soft: { color: palette.onDisplaySoft },
    cause: { color: palette.onDisplaySoft, fontFamily: TYPEFACE.medium, fontSize: 13, textAlign: 'right' },
  });
