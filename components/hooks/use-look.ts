import { createContext, useContext } from 'react';

import { FREE_THEME_ID, paletteOf } from '@/constants/themes';
import type { Palette } from '@/constants/tokens';

export const PaletteContext = createContext(paletteOf(FREE_THEME_ID, 'light'));

export const usePalette = () => useContext(PaletteContext);

const painted = new WeakMap<object, { palette: Palette; styles: unknown }>();

function stylesOf<Styles>(paint: (palette: Palette) => Styles, palette: Palette): Styles {
  if (painted.get(paint)?.palette !== palette) painted.set(paint, { palette, styles: paint(palette) });
  return painted.get(paint)?.styles as Styles;
}

/** The palette in force, and the styles made from it. Every row of a list shares one set. */
export function useLook<Styles>(paint: (palette: Palette) => Styles): [Styles, Palette] {
  const palette = usePalette();
  return [stylesOf(paint, palette), palette];
}
