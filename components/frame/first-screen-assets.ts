import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';

import { loadFirstScreen } from '@/store/startup';

/** The fonts and the stored state that the first screen is drawn from. index.ts starts this before the router's first render. */
export const firstScreenAssets = {
  areLoaded: false,
  loading: Promise.allSettled([
    loadFonts({ SpaceGrotesk_500Medium, SpaceGrotesk_700Bold, ...Ionicons.font }),
    loadFirstScreen(),
  ]).then((): void => void (firstScreenAssets.areLoaded = true)),
};
