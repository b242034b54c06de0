import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useCopy } from '@/components/hooks/use-copy';
import { useLook } from '@/components/hooks/use-look';
import { PRESSED, SPACE, type Palette } from '@/constants/tokens';

import { Panel } from './Panel';
import { Figure } from './Figure';
import { Txt } from './Txt';

interface Props {
  caption: string;
  /** Undefined while there is no result. */
  figure?: string;
  /** Under the figure: what it means, or what is still needed. */
  sentence?: string;
  /** For a figure that changes by itself, which a screen reader should not keep announcing. */
  ticks?: boolean;
  /** Further figures, as `AnswerLine`s. */
  children?: ReactNode;
}

/** One large figure, copied by a tap. */
export function AnswerPanel({ caption, figure, sentence, ticks, children }: Props) {
  const [styles, palette] = useLook(paint);
  const [copy, outcome] = useCopy();
  return (
    <Panel style={styles.card}>
      {figure === undefined ? (
        <Txt kind="caption">{caption}</Txt>
      ) : (
        <Pressable
          role="button"
          aria-label={`${caption}: ${figure}. ${outcome ?? 'Copy'}`}
          onPress={() => copy(figure)}
          style={({ pressed }) => pressed && PRESSED}
        >
          <View style={styles.line}>
            <Txt kind="caption" style={styles.label}>
              {caption}
            </Txt>
            {outcome && <Txt kind="caption">{outcome}</Txt>}
            <Ionicons aria-hidden name="copy-outline" size={16} color={palette.textSoft} />
          </View>
          <Figure testID="figure" aria-live={ticks ? 'off' : 'polite'} largest={40} style={styles.figure}>
            {figure}
          </Figure>
        </Pressable>
      )}
      {!!sentence && <Txt tone="textSoft">{sentence}</Txt>}
      {children}
    </Panel>
  );
}

/** A named figure on one line. */
export function AnswerLine({ label, figure }: { label: string; figure: string }) {
  const [styles] = useLook(paint);
  return (
    <View accessible style={styles.line}>
      <Txt tone="textSoft" style={styles.label}>
        {label}
      </Txt>
      <Txt testID={label} kind="strong" style={styles.small}>
        {figure}
      </Txt>
    </View>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: SPACE.s, backgroundColor: palette.accentTint },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
    label: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
    small: { flexShrink: 1, minWidth: 0 },
    figure: { minHeight: 30, color: palette.accent },
  });
