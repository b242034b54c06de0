export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const CORNER = { field: 12, key: 16, card: 24, round: 999 } as const;
export const TYPEFACE = { medium: 'SpaceGrotesk_500Medium', bold: 'SpaceGrotesk_700Bold' } as const;
export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = 860;
export const TAB_BAR_HEIGHT = 54;
/** The style of anything while it is pressed. */
export const PRESSED = { opacity: 0.6 } as const;

/** The colours that every theme shares. */
export const NEUTRALS = {
  light: {
    page: '#F0F4F8',
    bar: '#FFFFFF',
    card: '#FFFFFF',
    field: '#F8FAFC',
    hairline: '#0000001A',
    text: '#0B1120',
    textSoft: '#334155',
    textFaint: '#5B6B82',
    onAccent: '#FFFFFF',
    error: '#B91C1C',
    errorWash: '#FEF2F2',
    warning: '#854D0E',
    warningWash: '#FEF6DC',
  },
  dark: {
    page: '#0B1120',
    bar: '#131D35',
    card: '#1A2540',
    field: '#0F1829',
    hairline: '#FFFFFF1A',
    text: '#F0F4FF',
    textSoft: '#CBD5E1',
    textFaint: '#94A3B8',
    onAccent: '#0B1120',
    error: '#F87171',
    errorWash: '#2E0A0A',
    warning: '#FBBF24',
    warningWash: '#2A1A00',
  },
};

/** The calculator's display is dark in both schemes. */
export const DISPLAY = { displayStart: '#0F172A', onDisplay: '#FFFFFF', onDisplaySoft: '#E2E8F0', glass: '#FFFFFF24' };

export type Scheme = keyof typeof NEUTRALS;
export type Palette = typeof NEUTRALS.light &
  typeof DISPLAY & { scheme: Scheme; accent: string; accentTint: string; displayEnd: string };
