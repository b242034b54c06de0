/** Whether a cross is the unknown x or a times sign. Print uses either shape for either, so its place decides. */
import type { Item } from './layout';
import { Unreadable } from './unreadable';

const textOf = (item: Item | undefined) => (!item ? '' : item.kind === 'glyph' ? (item.text ?? '') : '#');

/** `row[index]` is the cross, and no superscript follows it. `size` is the height of a digit. */
export function isTimes(row: Item[], index: number, size: number, isEquation: boolean): boolean {
  const [before, cross, after] = [row[index - 1], row[index]!, row[index + 1]];
  if (!before || !after || !/[\da-z)\]%!#]/.test(textOf(before)) || !/[\da-z([−#.√]/.test(textOf(after))) return false;
  const gapBefore = (cross.left - before.right) / size;
  const gapAfter = (after.left - cross.right) / size;
  const isSetApart = Math.min(gapBefore, gapAfter) > 0.3 && gapBefore > 0.6 * gapAfter;

  // In "x × 3" the first has no operand before it. In "2x × 3" it sits close to its number.
  if (textOf(after) === 'x') return isSetApart;
  if (textOf(after) === '−') {
    // A sign hugs its number, where a minus between two terms stands midway.
    const operand = row[index + 2];
    return isSetApart && !!operand && (operand.left - after.right) / size < 0.7 * gapAfter;
  }
  if (!isEquation || isSetApart) return true;
  if (/[([]/.test(textOf(after)) && gapBefore < 0.3 && !floats(cross, before, size)) return false;
  if (floats(cross, before, size)) return true;
  throw new Unreadable('x or a times sign');
}

/** A letter stands on the baseline. Most times signs are above it. */
const floats = (cross: Item, digit: Item, size: number) =>
  /\d/.test(textOf(digit)) && digit.bottom - cross.bottom > 0.07 * size;
