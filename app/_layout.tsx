import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';

import { RefusedClocks } from '@/components/RefusedClocks';
import { useLaunch } from '@/components/use-launch';
import { PaletteContext } from '@/components/use-look';
import { paletteOf } from '@/constants/themes';
import { useThemeId } from '@/store/premium';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

export default function RootStack() {
  const isReady = useLaunch();
  const palette = paletteOf(useThemeId(), useColorScheme() === 'dark' ? 'dark' : 'light');
  if (!isReady) return null;
  return (
    <PaletteContext value={palette}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          headerShown: false,
          title: 'Calculator Pay Tracker',
          contentStyle: { backgroundColor: palette.page },
        }}
      />
      <RefusedClocks />
    </PaletteContext>
  );
}
