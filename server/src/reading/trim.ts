/** Takes off what stands before and after a problem on its line: `3.`, `(a)`, a closing `= ?`. */
import { centreX } from './box';
import type { Item } from './layout';
import { Unreadable } from './unreadable';

/** One character for each item. */
const spell = (row: Item[]) => row.map((item) => (item.kind === 'glyph' ? (item.text ?? '\ufffd') : '#')).join('');

/** Distances are in digit heights, `size`. */
export function trimRow(row: Item[], size: number): Item[] {
  const spelling = spell(row);
  const ending = /(=[−?.\ufffd]*|[?.])$/.exec(spelling)?.[0] ?? '';
  // What follows the = of an equation is its right side, however badly it was read.
  const isBlank = !ending.includes('\ufffd') || (ending.length === 2 && !/[a-z]/.test(spelling));
  return row.slice(labelLength(row, spelling, size), isBlank ? row.length - ending.length : undefined);
}

/** `x = ____`, left for the answer. */
export const isAnswerBlank = (row: Item[]) => /^[a-z]=[−.]*$/.test(spell(row));

function labelLength(row: Item[], spelling: string, size: number): number {
  const [label] = /^(\(?(\d{1,3}[a-h]?|[a-h])\)\.?|(\d{1,3}|[a-h])\.)/.exec(spelling) ?? [''];
  const [before, last, next] = [row[label.length - 2], row[label.length - 1], row[label.length]];
  if (!last || !next) return 0;
  const follower = spelling.charAt(label.length);
  const gap = (next.left - last.right) / size;
  if (/[+=÷/]/.test(follower)) return 0;

  if (label.endsWith('.') && before) {
    if (!/^\d+\.\d/.test(spelling)) return label.length;
    // Digits are all as wide as each other, so a decimal point lies midway between two of them.
    const lean = (centreX(next) + centreX(before) - 2 * centreX(last)) / size;
    if (lean > 0.17 && lean < 0.25) throw new Unreadable('a decimal point or a question number');
    return lean > 0.17 ? label.length : 0;
  }
  if (!/^\(\d+\)$/.test(label)) return /^\(\d/.test(label) && gap < 0.3 ? 0 : label.length;
  if (gap < 0.3) return 0;
  if (gap > 1.1 || /\d/.test(follower)) return label.length;
  throw new Unreadable('a factor or a question number');
}
