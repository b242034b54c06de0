import type { Key } from '@/lib/calculator/editor';
import type { Setup } from '@/lib/companion/setup';
import { isPremium } from '@/lib/premium';

import { KEY_COLORS, SCIENTIFIC_KEYS, STANDARD_KEYS, type KeyFace } from './keypads';
import { paletteOf, themeInForce } from './themes';
import type { Palette, Scheme } from './tokens';

/** These match app.json. */
export const WIDGET_NAME = 'Calculator';
export const APP_LINK = 'calculatorpay:///';
export const PAY_LINK = `${APP_LINK}tools/pay`;

/** Four rows, so that the keys, the display and the clock button all keep their size in a large widget. */
export const WIDGET_KEYS: Key[][] = [
  ['7', '8', '9', '÷', 'clear'],
  ['4', '5', '6', '×', 'backspace'],
  ['1', '2', '3', '−', '%'],
  ['0', '.', '²', '+', '='],
];

const isKey = (key: KeyFace['key']): key is Key => key !== 'shift';
export const WATCH_KEYS = STANDARD_KEYS.map((row) => row.map(({ key }) => key).filter(isKey));

export interface PaintedKey {
  key: Key;
  label: string;
  spoken: string;
  fill: string;
  ink: string;
}

const FACES = [...STANDARD_KEYS, ...SCIENTIFIC_KEYS].flat();

export function paintKeys(rows: Key[][], palette: Palette, decimalMark: string): PaintedKey[][] {
  const labels: Partial<Record<Key, string>> = { '.': decimalMark, backspace: '⌫' };
  const paint = (key: Key) =>
    FACES.filter((face) => face.key === key).map(({ label, spoken, tone }) => {
      const [fill, ink] = KEY_COLORS[tone];
      return { key, label: labels[key] ?? label, spoken, fill: palette[fill], ink: palette[ink] };
    });
  return rows.map((row) => row.flatMap(paint));
}

export const paletteFor = ({ themeId, entitlement }: Setup, scheme: Scheme, now: Date) =>
  paletteOf(themeInForce(themeId, isPremium(entitlement, now)), scheme);
