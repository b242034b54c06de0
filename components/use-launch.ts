import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { loadDraft } from '@/store/draft';
import { loadPreferences, recheck } from '@/store/startup';

const RECHECK_MS = 30_000;

void SplashScreen.preventAutoHideAsync();
// Before the first render, so that storage opens meanwhile.
const loading = Promise.allSettled([loadDraft(), loadPreferences()]);

/** Keeps the splash screen up until the typeface and the settings are read, then watches for premium to lapse. */
export function useLaunch(): boolean {
  const [hasFonts, fontError] = useFonts({ SpaceGrotesk_500Medium, SpaceGrotesk_700Bold });
  const [hasPreferences, setHasPreferences] = useState(false);
  const isReady = hasPreferences && (hasFonts || fontError !== null);

  useEffect(() => {
    void loading.then(() => setHasPreferences(true));
    const timer = setInterval(recheck, RECHECK_MS);
    const subscription = AppState.addEventListener('change', recheck);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
