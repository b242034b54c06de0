import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { onFront, startTicker } from '@/services/ticker';
import { reportFirstScreen } from '@/store/first-screen';
import { loadPreferences, recheck, refreshInBackground } from '@/store/startup';

import { firstScreenAssets } from './first-screen-assets';

const RECHECK_MS = 30_000;

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the first screen can be drawn, then starts the work that can wait for it. */
export function useLaunch(): boolean {
  const [isReady, setReady] = useState(firstScreenAssets.areLoaded);

  useEffect(() => void firstScreenAssets.loading.then(() => setReady(true)), []);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    reportFirstScreen();
    void loadPreferences().then(refreshInBackground);
    const stops = [startTicker(RECHECK_MS, recheck), onFront(refreshInBackground)];
    return () => stops.forEach((stop) => stop());
  }, [isReady]);

  return isReady;
}
