/** Whether a cross is the unknown x or a times sign. Print uses either shape for either, so its place decides. */
import { raisedRun, type Baseline } from './baseline';
import type { Doubt } from './doubt';
import { spell, symbolOf, type Glyph, type Item } from './items';

export function isTimes(row: Item[], cross: Glyph, baseline: Baseline, doubt: Doubt): boolean {
  const index = row.indexOf(cross);
  const [before, after, beyond] = [row[index - 1], row[index + 1], row[index + 2]];
  const { size } = baseline;
  if (!before || !/[\wπ)|%!#]/.test(symbolOf(before)) || raisedRun(row.slice(index + 1), baseline)[0]) return false;

  const gapBefore = (cross.left - before.right) / size;
  // A letter stands on the baseline. Most times signs are above it.
  const floats = !!baseline.digit && baseline.digit === before && baseline.y - cross.bottom > 0.07 * size;
  const looksLikeSign = cross.forms.includes('×');
  if (!after || !/[\wπ(|−#.,√$£€¶]/.test(symbolOf(after))) {
    if (floats && looksLikeSign) doubt('a times sign with nothing after it');
    return false;
  }

  const gapAfter = (after.left - cross.right) / size;
  const isSetApart = Math.min(gapBefore, gapAfter) > 0.3 && gapBefore > 0.6 * gapAfter;
  if (/[\d.,$£€]/.test(symbolOf(after))) {
    // Typed without its superscript, 3x² is 3x2.
    if (!isSetApart && !floats && /=.|x[+−)]|[a-wyz]/.test(spell(row))) doubt('x or a times sign');
    return true;
  }
  // A sign hugs its number, where a minus between two terms stands midway.
  const subtracts = symbolOf(after) === '−' && !!beyond && (beyond.left - after.right) / size > 0.7 * gapAfter;
  if (floats || (isSetApart && !subtracts)) {
    if (!isSetApart && !looksLikeSign) doubt('x or a times sign');
    return true;
  }
  if (gapAfter > gapBefore + 0.15 && subtracts) return false;
  // Set tight, 3×(4+5) and 3x(4+5) differ only in whether the rest of the line is algebra.
  if (isAlgebra(row, baseline)) return false;
  doubt('x or a times sign');
  return looksLikeSign || !subtracts;
}

function isAlgebra(row: Item[], baseline: Baseline): boolean {
  const hasPower = (item: Item, index: number) =>
    symbolOf(item) === 'x' && raisedRun(row.slice(index + 1), baseline)[0];
  return /=.|(^|[+−÷(¶])x|x([+÷)]|$)/.test(spell(row)) || row.some(hasPower);
}
