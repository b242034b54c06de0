/** What a dot or a comma is, by its place. */
import type { Baseline } from './baseline';
import type { Doubt } from './doubt';
import { spell, symbolOf, type Glyph, type Item } from './items';
import type { Token } from './tokens';

/** Set tight between digits, a raised dot is also the British decimal point. */
export const TIGHT_DOT = 'a product or a decimal';

/** At the foot of a digit it belongs to a number, and at half height it multiplies. Undefined for a stray one. */
export function pointToken(row: Item[], point: Glyph, baseline: Baseline, doubt: Doubt): Token | undefined {
  const index = row.indexOf(point);
  const [before, after] = [row[index - 1], row[index + 1]];
  const isDigitNext = /\d/.test(symbolOf(after));
  const lift = ((after && isDigitNext ? after.bottom : baseline.y) - point.bottom) / baseline.size;
  const gapBefore = before ? (point.left - before.right) / baseline.size : Infinity;
  const gapAfter = after ? (after.left - point.right) / baseline.size : Infinity;

  if (lift < 0.12 && isDigitNext && gapAfter < 0.55 && !/[a-z]/.test(symbolOf(before))) {
    const looksLikeComma = point.text === ',' || point.forms.includes(',');
    const text = lift < (looksLikeComma ? -0.03 : -0.11) ? ',' : '.';
    if (looksLikeComma ? lift > -0.1 && (lift < -0.03 || point.forms.includes(',')) : lift < -0.08 && lift > -0.15)
      doubt('a dot or a comma');
    if (text === ',' && gapAfter > gapBefore + 0.3) doubt('a list or a number');
    return { kind: 'number', text };
  }
  if (lift < 0.12 && gapBefore < 0.4 && gapAfter > 0.3 && spell(row).includes('¶'))
    return { kind: 'stop', text: point.text };

  const isBetweenOperands = /[\wπ)|%#]/.test(symbolOf(before)) && /[\wπ(|−#√]/.test(symbolOf(after));
  if (lift < 0.12 || lift > 0.7 || !isBetweenOperands) return void doubt('a stray dot');
  if (point.text !== '.') doubt('a stray dot');
  const isTight = isDigitNext && /\d/.test(symbolOf(before)) && gapBefore + gapAfter < 0.68;
  if (isTight) doubt(TIGHT_DOT);
  return isTight && lift < 0.22 ? { kind: 'number', text: '.' } : { kind: 'operator', text: '×' };
}
