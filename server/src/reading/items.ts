/** The things that stand in a line of writing. */
import { boxAround, heightOf, quantile, widthOf, type Box } from './box';
import type { Mark } from './mark';

export interface Glyph extends Box {
  kind: 'glyph';
  mark: Mark;
  /** Empty until its shape or the recognisers have told what it is. Look-alikes share one text. */
  text: string;
  /** All that the recognisers saw in it, such as × for an x. */
  forms: string[];
  /** `text` is only the best guess. */
  isDoubtful: boolean;
}

export interface Word extends Box {
  kind: 'word';
  mark: Mark;
  text: string;
}

/** `mark` is the bar or the radical. A fraction's rows are its top and bottom. A root's are its inside and any index. */
export interface Stack extends Box {
  kind: 'fraction' | 'root';
  mark: Mark;
  rows: Item[][];
}

export type Item = Glyph | Word | Stack;

export const glyphOf = (mark: Mark, text = ''): Glyph => ({
  ...boxAround([mark]),
  kind: 'glyph',
  mark,
  text,
  forms: [],
  isDoubtful: false,
});

export const isStack = (item: Item): item is Stack => 'rows' in item;

export const marksOf = (item: Item): Mark[] => [
  ...(item.mark.pieces ?? [item.mark]),
  ...(isStack(item) ? item.rows.flat().flatMap(marksOf) : []),
];

/** In reading order. */
export const glyphsOf = (item: Item): Glyph[] =>
  isStack(item) ? item.rows.flat().flatMap(glyphsOf) : item.kind === 'glyph' ? [item] : [];

/** One character for an item, so that a row can be matched with a pattern: `¶` is a word and `#` a stack. */
export const symbolOf = (item: Item | undefined) =>
  !item ? '' : item.kind === 'glyph' ? item.text.charAt(0) || '\ufffd' : item.kind === 'word' ? '¶' : '#';

export const spell = (row: Item[]) => row.map(symbolOf).join('');

/** Applies `change` to the row and to every row stacked in it. */
export const mapRows = (row: Item[], change: (row: Item[]) => Item[]): Item[] =>
  change(row.map((item) => (isStack(item) ? { ...item, rows: item.rows.map((each) => mapRows(each, change)) } : item)));

/** About the height of a digit. Brackets and bars may be any height, so thin glyphs count only where all are thin. */
export function typeSizeOf(items: readonly Item[]): number {
  const glyphs = items.flatMap(glyphsOf).filter((glyph) => /^\w?$/.test(glyph.text));
  const tallest = Math.max(...glyphs.map(heightOf));
  const broad = glyphs.filter((glyph) => widthOf(glyph) > 0.38 * heightOf(glyph) && heightOf(glyph) > 0.24 * tallest);
  return quantile((broad.length > 0 ? broad : glyphs).map(heightOf), 0.75);
}
