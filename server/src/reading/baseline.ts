/** Where print puts each item against the line that it stands on, which tells a power and shows a misreading. */
import { centreX, centreY, heightOf } from './box';
import type { Doubt } from './doubt';
import { symbolOf, type Item } from './items';

/** `size` is the height of a digit. Only a digit gives both exactly. */
export interface Baseline {
  y: number;
  size: number;
  digit?: Item;
}

/** In digit heights: the level of a minus and a fraction's bar, the top of an x, and the tail of a y. */
const AXIS = 0.38;
const X_HEIGHT = 0.7;
const TAIL = 0.3;

/** The baseline that an item shows by itself. */
function ownBaseline(item: Item, size: number): Baseline | undefined {
  if (item.kind === 'fraction') return { y: centreY(item.mark) + AXIS * size, size };
  if (!('text' in item)) return item.rows[0]!.map((inner) => ownBaseline(inner, size)).find(Boolean);
  if (/^\d/.test(item.text)) return { y: item.bottom, size: heightOf(item), digit: item };
  if (!/[a-zπ]/i.test(item.text)) return undefined;
  const above = /[A-Zbdfhijkl]/.test(item.text) ? 1 : item.text.includes('t') ? 0.9 : X_HEIGHT;
  const below = /[gjpqy]/.test(item.text) ? TAIL : 0;
  const own = heightOf(item) / (above + below);
  return { y: item.bottom - below * own, size: own };
}

/** The baseline after this item, which is not raised. */
export function follow(baseline: Baseline | undefined, item: Item, size: number, doubt: Doubt): Baseline | undefined {
  const own = ownBaseline(item, size);
  if (!own || !baseline) return own ?? baseline;
  const drop = Math.abs(own.y - baseline.y) / size;
  if (own.digit && baseline.digit) {
    const distance = (centreX(item) - centreX(baseline.digit)) / size;
    if (Math.abs(own.size / size - 1) > 0.14 || drop > 0.12 + 0.02 * distance) doubt('a digit out of line');
  } else if (drop > (item.kind === 'fraction' ? 0.25 : 0.38)) doubt('out of line');
  else if (item.kind === 'glyph' && baseline.digit && own.size > 1.6 * size) doubt('a letter too tall');
  return baseline.digit && !own.digit ? baseline : own;
}

/** The leading items that are a superscript. */
export function raisedRun(items: Item[], { y, size }: Baseline): Item[] {
  const isRaised = (item: Item) => {
    if (item.kind === 'fraction') return centreY(item.mark) < y - 0.7 * size;
    if (/[*^¶°]/.test(symbolOf(item))) return false;
    const isSmallDigit = /\d/.test(symbolOf(item)) && heightOf(item) < 0.92 * size && item.top < y - 0.85 * size;
    return item.bottom < y - 0.25 * size && (isSmallDigit || centreY(item) < y - 0.66 * size);
  };
  const end = items.findIndex((item) => !isRaised(item));
  const run = end < 0 ? items : items.slice(0, end);
  // A sign is part of a power only if a raised operand follows it.
  return run.slice(0, run.findLastIndex((item) => /[\w)#]/.test(symbolOf(item))) + 1);
}
