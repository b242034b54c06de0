import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLook } from '@/components/hooks/use-look';
import { CORNER, SPACE, type Palette } from '@/constants/tokens';
import type { IconName } from '@/constants/tools';

import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  /** What to do next. */
  children?: ReactNode;
}

export function BlankSlate({ icon, title, hint, children }: Props) {
  const [styles, palette] = useLook(paint);
  return (
    <View style={styles.empty}>
      <View aria-hidden style={styles.ring}>
        <Ionicons name={icon} size={36} color={palette.accent} />
      </View>
      <Txt kind="title" style={styles.centred}>
        {title}
      </Txt>
      <Txt tone="textSoft" style={styles.centred}>
        {hint}
      </Txt>
      {children}
    </View>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.m, paddingVertical: SPACE.l },
    ring: { padding: SPACE.xl, borderRadius: CORNER.round, backgroundColor: palette.accentTint },
    centred: { textAlign: 'center', maxWidth: 420 },
  });
