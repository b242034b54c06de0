import { EMPTY_EDITOR, insertResult, moveCursor, pressKey } from '@/lib/calculator/editor';
import { writePieces } from '@/lib/calculator/sum/drawing';
import { PLAIN_STYLE } from '@/lib/decimal';

import { DEFAULTS } from './helpers';

const NAMES = { '⌫': 'backspace', C: 'clear' };

/** Besides the keys, ← moves the cursor, and [100÷3] taps that sum's entry in History. */
export function step(editor, key) {
  if (key === '←') return moveCursor(editor, -1);
  if (key.startsWith('[')) return insertResult(editor, keyIn(`${key.slice(1, -1)}=`).result);
  return pressKey(editor, NAMES[key] ?? key, DEFAULTS);
}

export const keysOf = (text) => text.match(/\[.*?\]|a?(sin|cos|tan)\(|(ln|log|√|∛)\(|root|\S/g) ?? [];
export const keyIn = (text, from = EMPTY_EDITOR) => keysOf(text).reduce(step, from);
export const drawn = ({ pieces }) => writePieces(pieces, PLAIN_STYLE);
