import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';

import { TapGuard } from '@/components/controls/Tap';
import { gateTools } from '@/components/frame/gate-tools';
import { RefusedClocks } from '@/components/frame/RefusedClocks';
import { useLaunch } from '@/components/frame/use-launch';
import { PaletteContext } from '@/components/hooks/use-look';
import { paletteOf } from '@/constants/themes';
import { useThemeId } from '@/store/premium';

export { CrashScreen as ErrorBoundary } from '@/components/frame/CrashScreen';

/** A screen that a link opens has the tabs beneath it, to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootStack() {
  const isReady = useLaunch();
  const palette = paletteOf(useThemeId(), useColorScheme() === 'dark' ? 'dark' : 'light');
  if (!isReady) return null;
  return (
    <PaletteContext value={palette}>
      <StatusBar style="auto" />
      <TapGuard>
        <Stack
          screenLayout={gateTools}
          screenOptions={{
            headerShown: false,
            title: 'Calculator Pay Tracker',
            contentStyle: { backgroundColor: palette.page },
          }}
        />
        <RefusedClocks />
      </TapGuard>
    </PaletteContext>
  );
}
