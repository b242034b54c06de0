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
  quantile,
  sizeOf,
  widthOf,
} from './box';
import { glyphOf, typeSizeOf, type Glyph, type Item, type Stack } from './items';
import { isClipped, joinMarks, type Mark } from './mark';
import { cutAtBar, isBar, isBox, isDot, isLoop, isRadical, isSlash, isTick, isUpright } from './shapes';

/** An item, and those that it is made of. */
interface Whole {
  whole: Item;
  parts: Item[];
}

const isMinus = (item: Item): item is Glyph => item.kind === 'glyph' && item.text === '−';

const joined = (parts: Item[], text?: string): Whole => ({
  whole: glyphOf(joinMarks(parts.map((part) => part.mark)), text),
  parts,
});

function stacked(kind: Stack['kind'], item: Item, rows: Item[][]): Whole {
  const parts = [item, ...rows.flat()];
  return { whole: { ...boxAround(parts), kind, mark: item.mark, rows: rows.map(toRow) }, parts };
}

export function findItems(marks: readonly Mark[]): Item[] {
  const items = new Set<Item>(marks.map((mark) => glyphOf(mark, isBar(mark) ? '−' : '')));
  const gather = (around: (item: Item, others: Item[]) => Whole | undefined) => {
    for (const item of [...items].sort((a, b) => widthOf(a) - widthOf(b))) {
      const others = [...items].filter((other) => other !== item);
      const found = items.has(item) && around(item, others);
      if (!found) continue;
      found.parts.forEach((part) => items.delete(part));
      items.add(found.whole);
    }
  };
  gather((item, others) =>
    isMinus(item) ? (signAround(item, others) ?? roofed(item, others)) : slanted(item, others),
  );
  gather((item, others) =>
    isMinus(item) ? fractionAround(item, others) : (rootAround(item, others) ?? fractionWithin(item, others)),
  );
  return [...items];
}

/** The = or ÷ that this bar is part of. */
function signAround(bar: Glyph, others: Item[]): Whole | undefined {
  const width = widthOf(bar);
  const near = others.filter(
    (item) => Math.abs(centreX(item) - centreX(bar)) < 0.3 * width && -overlapY(item, bar) < 0.6 * width,
  );
  const twin = near.find((item) => isMinus(item) && Math.abs(widthOf(item) - width) < 0.45 * width);
  const standAlone = (parts: Item[]) =>
    others.every((item) => parts.includes(item) || !holds(boxAround(parts), centreX(item), centreY(item)));
  if (twin && standAlone([bar, twin])) return joined([bar, twin], '=');
  const dots = near.filter((item) => sizeOf(item) < (isDot(item.mark) ? 0.5 * width : 1.8 * bar.mark.stroke));
  const above = dots.filter((dot) => centreY(dot) < centreY(bar));
  // With figures beside them, the dots multiply and the bar is a fraction's.
  return dots.length === 2 && above.length === 1 && standAlone([bar, ...dots])
    ? joined([bar, ...dots], '÷')
    : undefined;
}

/** A radical whose roof, this bar, does not quite meet its tick. */
function roofed(bar: Glyph, others: Item[]): Whole | undefined {
  const tick = others.find(
    (item) =>
      Math.hypot(item.right - bar.left, (item.top - bar.top) / 2) < 0.17 * heightOf(item) &&
      heightOf(item) > 6 * item.mark.stroke &&
      isTick(item.mark),
  );
  return tick && joined([tick, bar]);
}

/** A slash with something small tucked in on each side: a % or a fraction such as ½. */
function slanted(slash: Item, others: Item[]): Whole | undefined {
  const height = heightOf(slash);
  const [above, below] = [-1, 1].map((side) =>
    others.find(
      (item) =>
        heightOf(item) > 0.3 * height &&
        heightOf(item) < 0.72 * height &&
        overlapX(item, slash) > -0.04 * height &&
        overlapY(item, slash) > 0.6 * heightOf(item) &&
        side * (centreX(item) - centreX(slash)) > 0 &&
        side * (centreY(item) - centreY(slash)) > 0.12 * height,
    ),
  );
  if (!above || !below || !isSlash(slash.mark)) return undefined;
  return isLoop(above.mark) && isLoop(below.mark)
    ? joined([above, slash, below])
    : stacked('fraction', slash, [[above], [below]]);
}

function fractionAround(bar: Glyph, others: Item[]): Whole | undefined {
  const column = others.filter(
    (item) =>
      overlapX(item, bar) > 0.5 * Math.min(widthOf(item), widthOf(bar)) &&
      !(item.top < bar.top && item.bottom > bar.bottom),
  );
  const rows = [-1, 1].map((side) => {
    const [nearest, ...rest] = column
      .filter((item) => side * (centreY(item) - centreY(bar)) > 0)
      .sort((a, b) => overlapY(b, bar) - overlapY(a, bar));
    if (!nearest) return [];
    const row = [nearest];
    for (const item of rest) {
      const box = boxAround(row);
      const mayBeRaised = !isClipped(item.mark) && overlapX(item, box) > -heightOf(item);
      if (overlapY(item, box) > (mayBeRaised ? -0.1 : 0.3) * heightOf(item)) row.push(item);
    }
    return row;
  });
  if (isClipped(bar.mark) || !rows.every((row) => typeSizeOf(row) > 0)) return undefined;
  const size = Math.max(...rows.map(typeSizeOf));
  const boxes = rows.map(boxAround);
  const isCentred = boxes.every(
    (box) =>
      widthOf(box) < 1.1 * widthOf(bar) + 0.25 * size &&
      Math.abs(centreX(box) - centreX(bar)) < 0.22 * Math.max(size, widthOf(bar)),
  );
  // The lines above and below a minus stand further apart than this.
  const furthest = widthOf(bar) > 2 * size ? 3 * size : 1.8 * size;
  const [over, under] = boxes.map((box) => -overlapY(box, bar)) as [number, number];
  const isUnderline = over < 0.2 * size && under > over + 0.45 * size && widthOf(bar) > 4 * size;
  return isCentred && !isUnderline && over + under < furthest ? stacked('fraction', bar, rows) : undefined;
}

/** A fraction whose bar has run into a figure above or below it. */
function fractionWithin(item: Item, others: Item[]): Whole | undefined {
  const cut = item.kind === 'glyph' && !item.text && cutAtBar(item.mark);
  if (!cut) return undefined;
  const figures = cut.figures.map((mark) => glyphOf(mark));
  // An open 4 has a bar too, but its halves are small.
  if (figures.some((figure) => heightOf(figure) < 0.6 * typeSizeOf(others))) return undefined;
  const close = others.filter((other) => -overlapY(other, cut.bar) < 0.5 * heightOf(figures[0]!));
  const found = fractionAround(glyphOf(cut.bar), [...figures, ...close]);
  return found && figures.every((figure) => found.parts.includes(figure))
    ? { ...found, parts: [item, ...found.parts] }
    : undefined;
}

function rootAround(radical: Item, others: Item[]): Whole | undefined {
  const under = others.filter((item) => holds(radical, centreX(item), centreY(item)));
  if (radical.kind !== 'glyph' || typeSizeOf(under) < 0.2 * heightOf(radical) || !isRadical(radical.mark))
    return undefined;
  const tip = radical.mark.core.reduce((lowest, point) => (point.y > lowest.y ? point : lowest));
  const index = others.filter(
    (item) =>
      item.left < tip.x &&
      overlapX(item, radical) > 0.2 * widthOf(item) &&
      overlapY(item, radical) > 0.2 * heightOf(item) &&
      item.bottom < radical.bottom - 0.3 * heightOf(radical),
  );
  const inside = under.filter((item) => !index.includes(item));
  if (inside.length === 0 || boxAround(inside).bottom > radical.bottom + 0.15 * heightOf(radical)) return undefined;
  return stacked('root', radical, index.length > 0 ? [inside, index] : [inside]);
}

/** Puts the items of one line in order, with specks gone, the pieces of each glyph joined and plain shapes named. */
export function toRow(items: readonly Item[]): Item[] {
  const size = typeSizeOf(items);
  const row: Item[] = [];
  const stroke = quantile(
    items.map((item) => item.mark.stroke),
    0.5,
  );
  const isSpeck = ({ mark }: Item) => sizeOf(mark) < 0.085 * size || mark.core.length < 0.45 * stroke ** 2;
  for (let item of items.filter((each) => !isSpeck(each)).sort(leftToRight)) {
    while (row.length > 0 && areOneGlyph(row.at(-1)!, item, size)) item = joined([row.pop()!, item]).whole;
    row.push(item);
  }
  return row.map((item, index) => {
    if (item.kind !== 'glyph' || item.text) return item;
    return { ...item, text: isDegreeSign(item, row[index - 1], row[index + 1]) ? '°' : shapeOf(item, size) };
  });
}

/** A small raised ring. A raised 0 is tall, and the ring of a % leans over its slash. */
function isDegreeSign(ring: Glyph, before: Item | undefined, after: Item | undefined): boolean {
  if (!before || (after && overlapX(ring, after) > -0.1 * widthOf(ring))) return false;
  const isRaised =
    ring.top < before.top + 0.15 * heightOf(before) && ring.bottom < before.bottom - 0.35 * heightOf(before);
  return isRaised && widthOf(ring) > Math.max(0.85 * heightOf(ring), 0.28 * heightOf(before)) && isLoop(ring.mark);
}

function areOneGlyph(a: Item, b: Item, size: number): boolean {
  if (a.kind !== 'glyph' || b.kind !== 'glyph') return false;
  // A decimal point tucks in under the arm of a 7, and the tail of an italic y under its neighbour.
  const isTucked =
    sizeOf(b) < 0.3 * size && isDot(b.mark) && b.right > a.right && b.top > centreY(a) && sizeOf(a) > 0.3 * size;
  const areSideBySide = a.mark.blot !== b.mark.blot && overlapY(a, b) > 0.6 * size;
  return overlapX(a, b) > (areSideBySide ? 0.9 : 0.45) * Math.min(widthOf(a), widthOf(b)) && !isTucked;
}

function shapeOf({ mark }: Glyph, size: number): string {
  if (sizeOf(mark) < 0.33 * size && isDot(mark) && heightOf(mark) < 1.35 * widthOf(mark)) return '.';
  if (
    heightOf(mark) < 0.48 * size &&
    widthOf(mark) < 0.3 * size &&
    heightOf(mark) > widthOf(mark) &&
    widthOf(mark) < 3.5 * mark.stroke
  )
    return ',';
  return isUpright(mark) ? '|' : isBox(mark) ? '□' : '';
}
