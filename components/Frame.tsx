import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, CORNER, SPACE, TOUCH_TARGET, TYPEFACE, type Palette } from '@/constants/tokens';

import { IconButton } from './IconButton';
import { useLook } from './use-look';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** The page around every screen. With a title it has a header and a way back. */
export function Frame({ title, action, children }: { title?: string; action?: ReactNode; children: ReactNode }) {
  const [styles, palette] = useLook(paint);
  return (
    <SafeAreaView style={styles.page}>
      {title && (
        <View style={styles.header}>
          <IconButton
            icon="chevron-back"
            spoken="Back"
            color={palette.text}
            fill={palette.accentTint}
            onPress={goBack}
          />
          <View style={styles.heading}>
            <View style={styles.dot} />
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
          </View>
          <View style={styles.action}>{action}</View>
        </View>
      )}
      <View role="main" style={styles.content}>
        {children}
      </View>
    </SafeAreaView>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    header: {
      flexDirection: 'row',
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.s,
      borderBottomWidth: 2,
      borderColor: palette.accentTint,
      backgroundColor: palette.bar,
    },
    heading: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.s },
    dot: { width: 10, height: 10, borderRadius: CORNER.round, backgroundColor: palette.accent },
    title: { color: palette.text, fontFamily: TYPEFACE.bold, fontSize: 18 },
    action: { minWidth: TOUCH_TARGET },
    content: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', padding: SPACE.l, gap: SPACE.m },
  });
