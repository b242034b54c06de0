import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { loadDraft } from '@/store/draft';
import { loadLaunchCopy } from '@/store/launch-copy';
import { loadPreferences, recheck } from '@/store/startup';

const RECHECK_MS = 30_000;

void SplashScreen.preventAutoHideAsync();
const loading = Promise.allSettled([
  loadFonts({ SpaceGrotesk_500Medium, SpaceGrotesk_700Bold, ...Ionicons.font }),
  loadDraft(),
  loadLaunchCopy(),
]);

/** Keeps the splash screen up until the first screen can be drawn, then watches for premium to lapse. */
export function useLaunch(): boolean {
  const [isReady, setReady] = useState(false);

  useEffect(() => void loading.then(() => setReady(true)), []);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    void loadPreferences();
    const timer = setInterval(recheck, RECHECK_MS);
    const subscription = AppState.addEventListener('change', recheck);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isReady]);

  return isReady;
}
