export const SPACE = { s: 8, m: 12, l: 16, xl: 24 } as const;
export const CORNER = { key: 16, card: 24, round: 999 } as const;
export const TYPEFACE = { medium: 'SpaceGrotesk_500Medium', bold: 'SpaceGrotesk_700Bold' } as const;
export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = 860;

const DISPLAY = {
  displayStart: '#0F172A',
  displayEnd: '#4338CA',
  onDisplay: '#FFFFFF',
  onDisplaySoft: '#D5DAFE',
  glass: '#FFFFFF24',
};

export const PALETTES = {
  light: {
    ...DISPLAY,
    page: '#F0F4F8',
    bar: '#FFFFFF',
    card: '#FFFFFF',
    hairline: '#0000001A',
    text: '#0B1120',
    textSoft: '#334155',
    accent: '#4F46E5',
    accentTint: '#E0E3FB',
    onAccent: '#FFFFFF',
    error: '#B91C1C',
    errorWash: '#FEF2F2',
  },
  dark: {
    ...DISPLAY,
    page: '#0B1120',
    bar: '#131D35',
    card: '#1A2540',
    hairline: '#FFFFFF1A',
    text: '#F0F4FF',
    textSoft: '#CBD5E1',
    accent: '#818CF8',
    accentTint: '#1B2142',
    onAccent: '#0B1120',
    error: '#F87171',
    errorWash: '#2E0A0A',
  },
};

export type Palette = typeof PALETTES.light;
