import { DISPLAY, NEUTRALS, type Palette, type Scheme } from './tokens';

type Accent = [accent: string, accentTint: string];

function theme(name: string, light: Accent, dark: Accent, displayEnd: string) {
  const palette = (scheme: Scheme, [accent, accentTint]: Accent): Palette => ({
    ...NEUTRALS[scheme],
    ...DISPLAY,
    scheme,
    accent,
    accentTint,
    displayEnd,
  });
  return { name, light: palette('light', light), dark: palette('dark', dark) };
}

/** A theme's id is its place here, counted from 1. It is stored, so the order is fixed. */
export const THEMES = [
  theme('Indigo', ['#4F46E5', '#E0E3FB'], ['#8F99F9', '#272E5C'], '#4338CA'),
  theme('Blue', ['#1D4ED8', '#DBEAFE'], ['#60A5FA', '#1B3160'], '#1E40AF'),
  theme('Teal', ['#0F6B64', '#D3F0EC'], ['#2DD4BF', '#133C49'], '#115E59'),
  theme('Green', ['#166534', '#D9F2E1'], ['#4ADE80', '#173D3A'], '#14602F'),
  theme('Amber', ['#855408', '#FCEBC5'], ['#FBBF24', '#3D362A'], '#7C4A0B'),
  theme('Orange', ['#B03A0A', '#FFE6D2'], ['#FB923C', '#42302F'], '#9A3412'),
  theme('Pink', ['#B5175A', '#FCE2EF'], ['#F472B6', '#412648'], '#9D174D'),
  theme('Purple', ['#7E22CE', '#EFE1FD'], ['#C084FC', '#352860'], '#6B21A8'),
  theme('Slate', ['#334155', '#DDE3EC'], ['#CBD5E1', '#303C57'], '#3B4A61'),
] as const;

export const FREE_THEME_ID = 1;

/** The chosen theme stays stored through a lapse, so renewing brings it back. */
export const themeInForce = (themeId: number, premium: boolean) => (premium ? themeId : FREE_THEME_ID);

export const paletteOf = (themeId: number, scheme: Scheme): Palette => (THEMES[themeId - 1] ?? THEMES[0])[scheme];
