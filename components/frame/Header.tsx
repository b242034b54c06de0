import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { IconButton } from '@/components/controls/IconButton';
import { useLook } from '@/components/hooks/use-look';
import { CONTENT_WIDTH, CORNER, SPACE, TOUCH_TARGET, type Palette } from '@/constants/tokens';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function Header({ title, hasBack, action }: { title: string; hasBack: boolean; action?: ReactNode }) {
  const [styles, palette] = useLook(paint);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {hasBack && (
          <IconButton
            icon="chevron-back"
            spoken="Back"
            color={palette.text}
            fill={palette.accentTint}
            onPress={goBack}
          />
        )}
      </View>
      <View style={styles.heading}>
        <View style={styles.dot} />
        <Txt role="heading" kind="title" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Txt>
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    header: {
      width: '100%',
      maxWidth: CONTENT_WIDTH,
      alignSelf: 'center',
      flexDirection: 'row',
      gap: SPACE.s,
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.s,
    },
    side: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
    heading: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.s },
    dot: { width: 10, height: 10, borderRadius: CORNER.round, backgroundColor: palette.accent },
    title: { flexShrink: 1 },
  });
