import { THEMES } from '@/constants/themes';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const GROUNDS = ['page', 'bar', 'card', 'field', 'accentTint'];
const INKS = {
  text: GROUNDS,
  textSoft: GROUNDS,
  accent: GROUNDS,
  textFaint: ['bar', 'field'],
  error: ['page', 'card', 'errorWash'],
  warning: ['warningWash'],
  onAccent: ['accent'],
  onDisplaySoft: ['displayStart', 'displayEnd'],
};

test('there are nine themes', () => expect(new Set(THEMES.map(({ light }) => light.accent)).size).toBe(9));

test.each(THEMES.flatMap((theme) => ['light', 'dark'].map((scheme) => [theme.name, scheme, theme[scheme]])))(
  '%s in %s has a contrast of 4.5 wherever it sets text',
  (_, __, palette) => {
    const pairs = Object.entries(INKS).flatMap(([ink, grounds]) => grounds.map((ground) => [ink, ground]));
    expect(pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual([]);
  },
);
