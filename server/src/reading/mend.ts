/** Glyphs that came apart at a hairline or a pen lift, and glyphs that ran together. */
import { boxAround, heightOf, overlapX, overlapY, widthOf } from './box';
import { glyphOf, typeSizeOf, type Glyph, type Item } from './items';
import { markOf } from './mark';
import type { Character } from './recogniser';
import { plusOrDivide } from './shapes';

/** The row in runs of touching neighbours that make no sense apart. `named` gives what is known of each so far. */
export function brokenRuns(row: Item[], named: (glyph: Glyph) => Glyph): Item[][] {
  const size = typeSizeOf(row);
  const isPieceOf = (piece: Glyph, whole: Glyph) => {
    const isLetterLike = whole.isDoubtful || /^[a-z%]$/.test(whole.text);
    // The last stem of an m or a w is read as a 1 or a bracket, but is too short for either.
    if (/^[1()]$/.test(piece.text) && heightOf(piece) < 0.8 * size && overlapY(piece, whole) > 0.8 * heightOf(piece))
      return isLetterLike;
    if (/^[.,:;'`]$/.test(piece.text))
      return isLetterLike
        ? /[a-z]/.test(whole.text)
        : overlapX(piece, whole) > (piece.text === ':' ? -0.3 : 0.5) * widthOf(piece);
    return (
      piece.isDoubtful && (isLetterLike || (/\d/.test(whole.text) && overlapX(piece, whole) > 0 && !piece.forms[0]))
    );
  };
  const belong = (a: Item | undefined, b: Item) =>
    a?.kind === 'glyph' &&
    b.kind === 'glyph' &&
    (a.mark.blot === b.mark.blot || overlapX(a, b) > -0.07 * size) &&
    (isPieceOf(named(a), named(b)) || isPieceOf(named(b), named(a)));

  const runs: Item[][] = [];
  row.forEach((item, index) => (belong(row[index - 1], item) ? runs.at(-1)!.push(item) : runs.push([item])));
  return runs;
}

/** Cuts a glyph that read as several characters, each time at the thinnest place between two of them. */
export function partTouching(glyph: Glyph, characters: Character[]): Item[] {
  if (characters.length < 2) return [glyph];
  const { points } = glyph.mark;
  const inkAt = (x: number) => points.reduce((total, point) => total + (Math.abs(point.x - x) < 1 ? point.ink : 0), 0);
  const cuts = characters.slice(1).map((character, index) => {
    const from = characters[index]!.x;
    const places = Array.from({ length: 13 }, (_, step) => from + (character.x - from) * (0.2 + step / 20));
    return places.map((place) => glyph.left + place * widthOf(glyph)).sort((a, b) => inkAt(a) - inkAt(b))[0]!;
  });
  const isDoubtful = glyph.isDoubtful || widthOf(glyph) < 0.6 * heightOf(glyph);
  const parts = characters.map(({ text, form }, index) => {
    const share = points.filter(({ x }) => x >= (cuts[index - 1] ?? -Infinity) && x < (cuts[index] ?? Infinity));
    const part = markOf(share, glyph.mark);
    const isEmpty = part.core.length === 0;
    return {
      ...glyphOf(isEmpty ? glyph.mark : part, text),
      forms: [form],
      isDoubtful: isDoubtful || isEmpty || (text === '+' && plusOrDivide(part) !== '+'),
    };
  });
  if (!glyph.text.includes('/') || widthOf(glyph) > 1.45 * heightOf(glyph)) return parts;
  // The parts of ½ overlap. Set side by side they would make 3½ into 31/2.
  const [above, , below] = parts.map((part) => ({ ...part, isDoubtful: true }));
  return below
    ? [{ ...boxAround([glyph]), kind: 'fraction', mark: glyph.mark, rows: [[above!], [below]] }]
    : [above!, parts[1]!];
}
