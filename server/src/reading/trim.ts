/** Takes off what stands round a problem on its line: its number, its marks, and the blank for its answer. */
import { centreX, heightOf, quantile, widthOf } from './box';
import type { Doubt } from './doubt';
import { glyphsOf, spell, symbolOf, type Item } from './items';

const HEADING = /^(question|problem|exercise|example|task|no)\.?$/i;
/** `3.`, `3)`, `(b)`, `Q3:`. */
const PUNCTUATED = /^(Q\.?\d{1,3}[.:)]|\(?(\d{1,3}[a-h]?|[a-j])\)\.?|(\d{1,3}[a-h]?|[a-h])\.)/;
const BARE = /^(Q?\d{1,3}|[a-h])/;
const BLANK = /(=[$£€]?[−?.,□]*|[−.,]{3,}|[?.])$/;

const isWordLike = (item: Item | undefined, pattern: RegExp) => item?.kind === 'word' && pattern.test(item.text);

/** Distances are in digit heights, `size`. The row is empty if the line held nothing else. */
export function trimRow(line: Item[], size: number, doubt: Doubt): Item[] {
  const marks = /\(\d\d?¶?\)$/.exec(spell(line));
  const opener = marks && line[marks.index];
  const isSquare = opener?.kind === 'glyph' && opener.forms.includes('[') && gapAt(line, marks!.index) > 0.4 * size;
  let row = marks && (isSquare || isWordLike(line.at(-2), /^(marks?|points?)$/i)) ? line.slice(0, marks.index) : line;

  const blank = BLANK.exec(spell(row))?.index ?? row.length;
  if (
    row
      .slice(blank)
      .flatMap(glyphsOf)
      .some((glyph) => glyph.isDoubtful)
  )
    doubt('a blank or a figure');
  row = row.slice(0, blank);
  if (row.length < line.length) {
    // What led up to the blank goes with it: the `x` of `x = ....`, or `Answer`.
    const isAlone = gapAt(row, row.length - 1) > 0.9 * size && !/[+−=÷].$/.test(spell(row));
    if ((isAlone && /[a-z]$/.test(spell(row))) || isWordLike(row.at(-1), /^ans(wer)?\W?$/i)) row = row.slice(0, -1);
  }
  // Twice, for `3. (a)`.
  row = row.slice(labelLength(row, size, doubt));
  return /^\(?[a-h]\)/.test(spell(row)) ? row.slice(labelLength(row, size, doubt)) : row;
}

/** The room before this item. */
const gapAt = (row: Item[], index: number) => (row[index]?.left ?? Infinity) - (row[index - 1]?.right ?? -Infinity);

function labelLength(row: Item[], size: number, doubt: Doubt): number {
  if (isWordLike(row[0], HEADING)) {
    const end = row.findIndex(
      (item, at) => at > 0 && (!/[\w.:)]/.test(symbolOf(item)) || (at > 1 && gapAt(row, at) > 0.4 * size)),
    );
    return end < 0 ? row.length : end;
  }
  if ((isCircled(row[0], size) || symbolOf(row[0]) === '@') && gapAt(row, 1) > 0.3 * size) return 1;
  const firstSpace = row.findIndex((_, index) => index > 0 && gapAt(row, index) > 0.42 * size);
  const bare = BARE.exec(spell(firstSpace < 0 ? row : row.slice(0, firstSpace)))?.[0] ?? '';
  if (bare && isBareLabel(row, bare, size, doubt)) return bare.length;
  const label = PUNCTUATED.exec(spell(row))?.[0] ?? '';
  return label && isPunctuatedLabel(row, label, size, doubt) ? label.length : 0;
}

const isCircled = (item: Item | undefined, size: number) =>
  item?.kind === 'glyph' &&
  !!item.mark.pieces &&
  heightOf(item) > size &&
  Math.abs(widthOf(item) / heightOf(item) - 1) < 0.08;

function isPunctuatedLabel(row: Item[], label: string, size: number, doubt: Doubt): boolean {
  const [before, last, next] = [row[label.length - 2]!, row[label.length - 1]!, row[label.length]];
  if (!next) return true;
  const gap = gapAt(row, label.length) / size;
  if (/[+=÷/]/.test(symbolOf(next))) return false;

  if (label.endsWith('.')) {
    if (before.bottom - last.bottom > 0.17 * size && symbolOf(before) !== ')') return false;
    if (!/^\d+\.\d/.test(spell(row))) return true;
    // Digits are all as wide as each other, so a decimal point lies midway between two of them.
    const lean = (centreX(next) + centreX(before) - 2 * centreX(last)) / size;
    if (lean > 0.17 && lean < 0.3) doubt('a decimal point or a question number');
    return lean > 0.25;
  }
  if (!label.startsWith('(')) {
    if (gap < 0.3) doubt('a question number or half a bracket');
    return true;
  }
  if (gap < 0.3) return false;
  if (!/^\(\d+\)$/.test(label) || gap > 1.1 || /[\d¶]/.test(symbolOf(next))) return true;
  // Books space the factors of (3) (−4) as widely as they do a question's number.
  if (/^(\(−?[\d.#]+\))+$/.test(spell(row)) || (gap < 0.5 && symbolOf(next) === '(')) return false;
  doubt('a factor or a question number');
  return true;
}

/** With no stop or bracket, only its weight or the room after it sets a question's number apart. */
function isBareLabel(row: Item[], label: string, size: number, doubt: Doubt): boolean {
  const rest = row.slice(label.length);
  const gap = gapAt(row, label.length) / size;
  if (label.startsWith('Q')) return gap > 0.42;
  if (gap < 0.3 || !/^[\w(|−#√$£€¶]/.test(spell(rest))) return false;
  if (rest[0]!.kind === 'word') return /^[A-Z]/.test(rest[0]!.text) && !/^(sin|cos|tan|log|ln)/i.test(rest[0]!.text);
  // A sign between two terms has as much room after it as before.
  if (/^(−|x[\d(#$£€])/.test(spell(rest)) && gap < 1.6 * (gapAt(rest, 1) / size) + 0.15) return false;

  const weightOf = (items: Item[]) =>
    quantile(
      items.map((item) => item.mark.stroke),
      0.5,
    );
  const digits = rest.flatMap(glyphsOf).filter((glyph) => /\d/.test(glyph.text));
  const peers = digits.filter((digit) => heightOf(digit) > 0.85 * heightOf(row[0]!));
  const isBold = weightOf(row.slice(0, label.length)) > (peers[0] ? 1.22 * weightOf(peers) : 1.6 * weightOf(digits));
  if (isBold && digits[0]) return true;
  if (gap < (/^[(−]/.test(spell(rest)) ? 0.65 : 0.9)) return false;
  if (/\d/.test(label) || spell(rest).includes(label)) doubt('a term or a question number');
  return true;
}
