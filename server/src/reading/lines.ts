/** The marks of a picture to level lines of writing. */
import { boxAround, centreX, centreY, heightOf, holds, leftToRight, overlapY, sizeOf, widthOf, type Box } from './box';
import { findItems, marksOf, toRow, typeSizeOf, type Item } from './layout';
import { boxOfPoints, levelMark, type Mark } from './mark';
import { isRadical } from './shapes';
import { slopeOf } from './skew';

/** The box places the line on the page. Its row is levelled once more, so it has coordinates of its own. */
export interface Line extends Box {
  row: Item[];
  /** About the height of a digit. */
  size: number;
  /** Ink that is part of no line lies in it or just beside it. */
  isSoiled: boolean;
}

/** Degrees that the page may be turned, and that a line may differ from the page. */
const PAGE_SLOPE = 20;
const LINE_SLOPE = 6;
/** In digit heights. Past this, the rest of a line is something else: a question number, or its marks. */
const WIDEST_GAP = 2.5;
/** In pixels of the 1,600 px picture. */
const SMALLEST_TYPE = 11;
const MOST_MARKS = 600;

export function findLines(found: readonly Mark[], longEdge: number): Line[] {
  const marks = [...found].sort((a, b) => b.core.length - a.core.length).slice(0, MOST_MARKS);
  const usualHeight =
    marks
      .slice(0, 20)
      .map(heightOf)
      .sort((a, b) => a - b)
      .at(Math.min(marks.length, 20) * 0.6) ?? 0;
  const isBorder = (mark: Mark) =>
    (mark.isClipped && sizeOf(mark) > longEdge / 5) || heightOf(mark) > 6 * usualHeight || isFrame(mark, marks);
  const writing = marks.filter((mark) => !isBorder(mark));
  if (writing.length === 0) return [];

  const slope = slopeOf(writing, PAGE_SLOPE);
  const groups = intoBands(findItems(writing.map((mark) => levelMark(mark, slope)))).flatMap(splitAtGaps);
  const inside = groups.filter((group) => group.length > 2 && !group.flatMap(marksOf).some((mark) => mark.isClipped));
  const smallest = Math.max(SMALLEST_TYPE, 0.3 * Math.max(...inside.map(typeSizeOf)));
  const isWriting = (group: Item[]) => typeSizeOf(group) >= smallest;
  const dirt = [
    ...marks.filter(isBorder).map((mark) => levelMark(mark, slope)),
    ...groups.flatMap((group) => (isWriting(group) ? [] : group.flatMap(marksOf))),
  ];

  return groups.filter(isWriting).map((group) => {
    const own = group.flatMap(marksOf);
    const lineSlope = slopeOf(own, LINE_SLOPE);
    const row = toRow(findItems(own.map((mark) => levelMark(mark, lineSlope))));
    const size = typeSizeOf(row);
    const box = boxAround(group);
    return { ...box, row, size, isSoiled: dirt.some((mark) => soils(mark, box, size)) };
  });
}

function soils(mark: Mark, line: Box, size: number): boolean {
  if (sizeOf(mark) < 0.12 * size) return false;
  const pointsIn = (left: number, right: number, margin: number) =>
    mark.core.filter(({ x, y }) => holds({ left, right, top: line.top - margin, bottom: line.bottom + margin }, x, y));
  if (sizeOf(mark) < 2 * size) return pointsIn(line.left - size, line.right + size, 0.3 * size).length > 0;
  // A rule or a frame may pass close by, as long as no glyph has merged with it.
  const middle = centreX(line);
  const halves = [pointsIn(line.left - size, middle, -0.15 * size), pointsIn(middle, line.right + size, -0.15 * size)];
  return halves.some((points) => widthOf(boxOfPoints(points)) > 0.25 * size);
}

/** A box drawn round the problem, or the edge of the sheet. */
function isFrame(mark: Mark, marks: readonly Mark[]): boolean {
  const inner = marks.filter((other) => other !== mark && holds(mark, centreX(other), centreY(other)));
  const tallest = Math.max(...inner.map(heightOf));
  const clears = (other: Mark) => other.top > mark.top && other.bottom < mark.bottom;
  return inner.length > 2 && tallest > SMALLEST_TYPE && inner.every(clears) && !isRadical(mark);
}

function intoBands(items: Item[]): Item[][] {
  const bands: Item[][] = [];
  for (const item of items.sort((a, b) => heightOf(b) - heightOf(a))) {
    const share = (band: Item[]) => overlapY(boxAround(band), item) / heightOf(item);
    const [best] = bands.filter((band) => share(band) > 0.2).sort((a, b) => share(b) - share(a));
    if (best) best.push(item);
    else bands.push([item]);
  }
  return bands;
}

function splitAtGaps(band: Item[]): Item[][] {
  const widest = WIDEST_GAP * typeSizeOf(band);
  const groups: Item[][] = [];
  for (const item of band.sort(leftToRight)) {
    const group = groups.at(-1);
    if (group && item.left - boxAround(group).right < widest) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
