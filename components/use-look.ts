import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/constants/tokens';

/** The system's palette, and the styles made from it. */
export function useLook<Styles>(paint: (palette: Palette) => Styles): [Styles, Palette] {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return useMemo(() => [paint(palette), palette], [paint, palette]);
}
