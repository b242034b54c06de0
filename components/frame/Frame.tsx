import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLook } from '@/components/hooks/use-look';
import { CONTENT_WIDTH, CORNER, SPACE, type Palette } from '@/constants/tokens';

import { Header } from './Header';
import { KEYBOARD_BAR_HEIGHT, SetKeyboardBar } from './keyboard-bar';

interface Props {
  /** Without one there is no header. */
  title?: string;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
  /** A tab has no way back, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  /** False for a screen that fills the page or has a list of its own. */
  scrolls?: boolean;
  /** Pull down to refresh. Web has no such gesture, so offer a button too. */
  refresh?: { refreshing: boolean; onRefresh: () => void };
  /** Of the content. */
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The page around every screen: header, safe areas, keyboard avoidance and scrolling. */
export function Frame({ title, action, isTab, scrolls = true, refresh, style, children }: Props) {
  const [styles, palette] = useLook(paint);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [keyboardBar, setKeyboardBar] = useState<ReactElement>();
  const homeBar = isTab ? 0 : bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.disc, styles.upperDisc]} />
      <View style={[styles.disc, styles.lowerDisc]} />
      <View style={[{ paddingTop: top }, !!title && styles.bar]}>
        {!!title && <Header title={title} hasBack={!isTab} action={action} />}
      </View>
      <View role="main" style={[styles.fill, { paddingBottom: homeBar }]}>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !isTab && !keyboardBar && styles.barRoom, style]}
            refreshControl={
              refresh && <RefreshControl {...refresh} tintColor={palette.accent} colors={[palette.accent]} />
            }
          >
            <SetKeyboardBar value={setKeyboardBar}>{children}</SetKeyboardBar>
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill, style]}>{children}</View>
        )}
        {keyboardBar}
      </View>
    </KeyboardAvoidingView>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    page: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
    disc: { position: 'absolute', borderRadius: CORNER.round, backgroundColor: `${palette.accent}0C` },
    upperDisc: { top: -60, right: 0, width: 220, height: 220 },
    lowerDisc: { top: 150, left: -80, width: 180, height: 180 },
    bar: { borderBottomWidth: 2, borderColor: palette.accentTint, backgroundColor: palette.bar },
    fill: { flex: 1 },
    content: {
      flexGrow: 1,
      width: '100%',
      maxWidth: CONTENT_WIDTH,
      alignSelf: 'center',
      padding: SPACE.l,
      gap: SPACE.m,
    },
    // A page scrolled to its end would otherwise jump from under the finger when the keyboard's bar goes.
    barRoom: { paddingBottom: SPACE.l + KEYBOARD_BAR_HEIGHT },
  });
