import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Frame } from '@/components/frame/Frame';
import { usePalette } from '@/components/hooks/use-look';
import { SPACE } from '@/constants/tokens';

/** The page of Scan's first screen. While a photo is framed, neither a scroll nor a swipe back may take a drag. */
export function ScanPage({ isFraming = false, children }: { isFraming?: boolean; children: ReactNode }) {
  const palette = usePalette();
  const pastScans = (
    <IconButton
      icon="time-outline"
      spoken="Past scans"
      color={palette.accent}
      fill={palette.accentTint}
      onPress={() => router.push('/tools/scan/past')}
    />
  );
  return (
    <Frame title="Scan" action={pastScans} scrolls={!isFraming} style={styles.page}>
      <Stack.Screen options={{ gestureEnabled: !isFraming }} />
      {children}
    </Frame>
  );
}

// With no field on the page, the camera can have the room that is kept for the keyboard's bar.
const styles = StyleSheet.create({ page: { paddingBottom: SPACE.l } });
