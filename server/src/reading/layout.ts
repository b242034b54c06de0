/** Level marks to the things that stand in a line: glyphs, signs, stacked fractions and roots. */
import {
  boxAround,
  centreX,
  centreY,
  heightOf,
  holds,
  leftToRight,
  overlapX,
  overlapY,
  sizeOf,
  widthOf,
  type Box,
} from './box';
import { joinMarks, type Mark } from './mark';
import { bracketOf, isBar, isDot, isPlus, isRadical } from './shapes';

/** `text` is set once the shape or the recogniser has told what it is. */
export interface Glyph extends Box {
  kind: 'glyph';
  mark: Mark;
  text?: string;
}

/** `mark` is the bar or the radical. A fraction has two rows, and a root has one. */
export interface Stack extends Box {
  kind: 'fraction' | 'root';
  mark: Mark;
  rows: Item[][];
}

export type Item = Glyph | Stack;

export const glyphOf = (mark: Mark, text?: string): Glyph => ({ ...boxAround([mark]), kind: 'glyph', mark, text });

export const marksOf = (item: Item): Mark[] =>
  item.kind === 'glyph' ? [...(item.mark.pieces ?? [item.mark])] : [item.mark, ...item.rows.flat().flatMap(marksOf)];

/** In reading order. */
export const glyphsOf = (item: Item): Glyph[] => (item.kind === 'glyph' ? [item] : item.rows.flat().flatMap(glyphsOf));

const isMinus = (item: Item): item is Glyph => item.kind === 'glyph' && item.text === '−';

/** About the height of a digit: most marks that are not flat or tiny are digits or letters. */
export function typeSizeOf(items: readonly Item[]): number {
  const heights = items.flatMap(glyphsOf).flatMap((glyph) => (/^\w?$/.test(glyph.text ?? '') ? heightOf(glyph) : []));
  const tall = heights.filter((height) => height > 0.3 * Math.max(...heights)).sort((a, b) => a - b);
  return tall[Math.floor(tall.length * 0.6)] ?? 0;
}

export function findItems(marks: readonly Mark[]): Item[] {
  const items = new Set<Item>(marks.map((mark) => glyphOf(mark, isBar(mark) ? '−' : bracketOf(mark))));
  const replace = (parts: Item[], whole: Item) => {
    parts.forEach((part) => items.delete(part));
    items.add(whole);
  };
  const narrowestFirst = () => [...items].sort((a, b) => widthOf(a) - widthOf(b));

  for (const bar of narrowestFirst().filter(isMinus)) {
    const sign = items.has(bar) && signAround(bar, [...items]);
    if (sign) replace(sign.parts, glyphOf(joinMarks(sign.parts.map((part) => part.mark)), sign.text));
  }
  for (const item of narrowestFirst()) {
    if (!items.has(item)) continue;
    const others = [...items].filter((other) => other !== item);
    const rows = isMinus(item) ? fractionRows(item, others) : rootRows(item, others);
    if (!rows) continue;
    const parts = [item, ...rows.flat()];
    const kind = isMinus(item) ? 'fraction' : 'root';
    replace(parts, { ...boxAround(parts), kind, mark: item.mark, rows: rows.map(toRow) });
  }
  return [...items];
}

/** The = or ÷ that this bar is part of. */
function signAround(bar: Glyph, items: Item[]): { text: string; parts: Item[] } | undefined {
  const width = widthOf(bar);
  const near = items.filter(
    (item) =>
      item !== bar && Math.abs(centreX(item) - centreX(bar)) < 0.2 * width && -overlapY(item, bar) < 0.6 * width,
  );
  const twin = near.find((item) => isMinus(item) && Math.abs(widthOf(item) - width) < 0.2 * width);
  if (twin) {
    const between = boxAround([bar, twin]);
    const isEmpty = items.every(
      (item) => item === bar || item === twin || !holds(between, centreX(item), centreY(item)),
    );
    if (isEmpty) return { text: '=', parts: [bar, twin] };
  }
  const dots = near.filter((item) => sizeOf(item) < 0.5 * width && isDot(item.mark));
  const above = dots.filter((dot) => centreY(dot) < centreY(bar));
  return dots.length === 2 && above.length === 1 ? { text: '÷', parts: [bar, ...dots] } : undefined;
}

function fractionRows(bar: Glyph, others: Item[]): Item[][] | undefined {
  const column = others.filter((item) => overlapX(item, bar) > 0.5 * Math.min(widthOf(item), widthOf(bar)));
  const rows = [-1, 1].map((side) => {
    const [nearest, ...rest] = column
      .filter((item) => side * (centreY(item) - centreY(bar)) > 0)
      .sort((a, b) => overlapY(b, bar) - overlapY(a, bar));
    if (!nearest) return [];
    const row = [nearest];
    for (const item of rest) if (overlapY(item, boxAround(row)) > -0.15 * heightOf(item)) row.push(item);
    return row;
  });
  const fits = (row: Item[]) => {
    const box = boxAround(row);
    const size = typeSizeOf(row);
    return (
      size > 0 &&
      -overlapY(box, bar) < 1.4 * size &&
      widthOf(box) < widthOf(bar) + 0.3 * size &&
      Math.abs(centreX(box) - centreX(bar)) < 0.22 * size
    );
  };
  return rows.every(fits) ? rows : undefined;
}

function rootRows(item: Item, others: Item[]): Item[][] | undefined {
  const under = others.filter((other) => holds(item, centreX(other), centreY(other)));
  const isRoot = item.kind === 'glyph' && typeSizeOf(under) > 0.3 * heightOf(item) && isRadical(item.mark);
  return isRoot ? [under] : undefined;
}

/** Puts the items of one line in order, with specks gone, the pieces of each glyph joined and plain shapes named. */
export function toRow(items: readonly Item[]): Item[] {
  const size = typeSizeOf(items);
  const row: Item[] = [];
  for (const item of items.filter((each) => sizeOf(each) > 0.085 * size).sort(leftToRight)) {
    let joined = item;
    for (let last = row.at(-1); last && areOneGlyph(last, joined, size); last = row.at(-1))
      joined = glyphOf(joinMarks([row.pop()!.mark, joined.mark]));
    row.push(joined);
  }
  return row.map((item) => (item.kind === 'glyph' && !item.text ? { ...item, text: shapeOf(item.mark, size) } : item));
}

function areOneGlyph(a: Item, b: Item, size: number): boolean {
  if (a.kind !== 'glyph' || b.kind !== 'glyph') return false;
  // A decimal point tucks in under the arm of a 7.
  const isTucked = (dot: Item, digit: Item) =>
    sizeOf(dot) < 0.3 * size && isDot(dot.mark) && dot.right > digit.right && dot.top > centreY(digit);
  return overlapX(a, b) > 0.45 * Math.min(widthOf(a), widthOf(b)) && !isTucked(b, a);
}

function shapeOf(mark: Mark, size: number): string | undefined {
  if (sizeOf(mark) < 0.33 * size && isDot(mark) && heightOf(mark) < 1.35 * widthOf(mark)) return '.';
  if (heightOf(mark) < 0.48 * size && widthOf(mark) < 0.3 * size && heightOf(mark) > widthOf(mark)) return ',';
  return isPlus(mark) ? '+' : undefined;
}
