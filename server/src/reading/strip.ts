/**
 * The line of clean writing that the recognisers take. They know plain lines only, so what is stacked or raised is set
 * in line, and each glyph has a slot of its own: none can be dropped or made up unnoticed.
 */
import { clamp } from '@/lib/scan/crop';

import { centreY, heightOf, quantile, widthOf } from './box';
import { isStack, typeSizeOf, type Glyph, type Item } from './items';
import type { Mark } from './mark';

export const STRIP_HEIGHT = 48;
const LEAST_WIDTH = 96;
/** It bounds the memory used. Glyphs beyond it go unread, which is a doubt. */
const MOST_WIDTH = 1600;
const MARGIN = 10;
/** The recognisers give one character for each 8 pixels at most, and may be a step out. */
const NARROWEST_SLOT = 14;
const WIDEST_SPACE = 8;
const THINNEST_STROKE = 2;

export interface Strip {
  width: number;
  /** Row by row, from 0 for paper to 1 or more for ink. */
  ink: Float32Array;
  slots: Slot[];
}

/** The glyph is drawn midway between `left` and `right`. */
export interface Slot {
  glyph: Glyph;
  left: number;
  right: number;
  top: number;
  scale: number;
}

/** In pixels: the height of a digit, and the least room between two glyphs. */
export interface Setting {
  height: number;
  gap: number;
}

export function stripOf(line: Item[], { height, gap }: Setting): Strip {
  const slots: Slot[] = [];
  let end = MARGIN;

  const setRow = (row: Item[], size: number) => {
    const middles = row.flatMap((item) => (item.kind === 'glyph' && /[.,]/.test(item.text) ? [] : centreY(item.mark)));
    const axis = quantile(middles, 0.5);
    row.forEach((item, index) => {
      const before = row[index - 1];
      const space = before && !isStack(before) ? ((item.left - before.right) * height) / size - gap : WIDEST_SPACE;
      if (slots.length > 0 && item.kind === 'glyph') end += clamp(space, 0, WIDEST_SPACE);
      if (isStack(item)) for (const inner of item.rows) setRow(inner, Math.max(...item.rows.map(typeSizeOf)));
      if (item.kind !== 'glyph') return;

      const isRaised =
        !item.text && item.bottom < axis + 0.2 * size && item.top < axis - 0.5 * size && heightOf(item) > 0.42 * size;
      const scale = Math.min(
        height / (isRaised ? heightOf(item) : size),
        Math.min(1.4 * height, STRIP_HEIGHT - 4) / heightOf(item),
        ((item.text ? 0.8 : 8) * height) / widthOf(item),
      );
      const middle = STRIP_HEIGHT / 2 + (isRaised ? -0.1 : (centreY(item) - axis) / size) * height;
      const top = clamp(middle - (scale * heightOf(item)) / 2, 2, STRIP_HEIGHT - 2 - scale * heightOf(item));
      const left = end;
      end += Math.max(NARROWEST_SLOT, scale * widthOf(item) + gap);
      slots.push({ glyph: item, left, right: end, top, scale });
    });
  };
  setRow(line, typeSizeOf(line) || Math.max(...line.map(heightOf)));

  const width = clamp(8 * Math.ceil((end + MARGIN) / 8), LEAST_WIDTH, MOST_WIDTH);
  const strip = { width, ink: new Float32Array(width * STRIP_HEIGHT), slots };
  for (const { glyph, left, right, top, scale } of slots)
    draw(strip, glyph.mark, (left + right - scale * widthOf(glyph)) / 2, top, scale);
  return strip;
}

/** Draws the mark with the corner of its box at (left, top). Each point spreads over the pixels that it covers. */
function draw({ width, ink }: Strip, mark: Mark, left: number, top: number, scale: number): void {
  const radius = Math.max(1, scale);
  // A fine pen would fade to nothing at this size.
  const weight = (scale / radius) ** 2 * Math.max(1, THINNEST_STROKE / (mark.stroke * scale));
  for (const point of mark.points) {
    const x = left + (point.x - mark.left) * scale - 0.5;
    const y = top + (point.y - mark.top) * scale - 0.5;
    const amount = weight * clamp((point.ink - 0.15) / 0.6, 0, 1);
    for (let row = Math.max(0, Math.ceil(y - radius)); row < Math.min(STRIP_HEIGHT, y + radius); row++)
      for (let column = Math.max(0, Math.ceil(x - radius)); column < Math.min(width, x + radius); column++)
        ink[row * width + column]! += amount * (1 - Math.abs(row - y) / radius) * (1 - Math.abs(column - x) / radius);
  }
}
