/** The marks of a picture to level lines of writing. */
import type { Picture } from '../picture';
import {
  boxAround,
  centreX,
  centreY,
  heightOf,
  holds,
  leftToRight,
  overlapY,
  quantile,
  sizeOf,
  widthOf,
  type Box,
} from './box';
import { isStack, marksOf, typeSizeOf, type Item } from './items';
import { findItems, toRow } from './layout';
import { boxOfPoints, isClipped, levelMark, leveller, type Mark, type Point } from './mark';
import { isBar, isDot, isRadical } from './shapes';
import { slopeOf } from './skew';

/** The box places the line on the page. Its row is levelled once more, so it has coordinates of its own. */
export interface Line extends Box {
  row: Item[];
  /** About the height of a digit. */
  size: number;
  /** Ink that is part of no line lies in it or just beside it, or a rule ran through it and may have hidden a sign. */
  isSoiled: boolean;
}

/** Degrees that the page may be turned, and that a line may differ from the page. */
const PAGE_SLOPE = 20;
const LINE_SLOPE = 6;
/** In digit heights. Past this, the rest of a line is something else: a question number, or its marks. */
const WIDEST_GAP = 2.5;
/** In pixels of the decoded picture. */
const SMALLEST_TYPE = 11;
const MOST_MARKS = 600;

/** The line nearest the middle of the picture comes first. Slivers of the lines that the frame cuts through are left out. */
export function findLines(found: readonly Mark[], rules: Point[], { width, height }: Picture): Line[] {
  const offCentre = (mark: Mark) => Math.abs(centreY(mark) - height / 2);
  const middlemost = [...found].sort((a, b) => offCentre(a) - offCentre(b)).slice(0, MOST_MARKS);
  const marks = middlemost.sort((a, b) => b.core.length - a.core.length);
  const figures = marks.filter((mark) => !isClipped(mark) && !isDot(mark) && !isBar(mark)).slice(0, 20);
  const outweighGrain = figures.filter((mark) => mark.core.length > 0.05 * (figures[1]?.core.length ?? 0));
  const usualHeight = quantile(outweighGrain.map(heightOf), 0.6) || height;
  const isBorder = (mark: Mark) =>
    (isClipped(mark) && sizeOf(mark) > Math.max(width / 5, height / 5, 2 * usualHeight)) ||
    heightOf(mark) > 6 * usualHeight ||
    (widthOf(mark) > 2.5 * usualHeight && isFrame(mark, marks));
  const writing = marks.filter((mark) => !isBorder(mark));
  if (writing.length === 0) return [];

  const slope = slopeOf(
    writing.filter((mark) => !isClipped(mark)),
    PAGE_SLOPE,
  );
  const bands = intoBands(findItems(writing.map((mark) => levelMark(mark, slope))), usualHeight);
  const groups = (bands.every(isSliver) ? bands : bands.filter((band) => !isSliver(band))).flatMap(splitAtGaps);
  const inside = groups.filter((group) => group.length > 2 && !group.flatMap(marksOf).some(isClipped));
  const smallest = Math.max(SMALLEST_TYPE, 0.3 * Math.max(...inside.map(typeSizeOf)));
  const isWriting = (group: Item[]) => typeSizeOf(group) >= smallest && !group.every((item) => isDot(item.mark));
  const dirt = [
    ...marks.filter(isBorder).map((mark) => levelMark(mark, slope)),
    ...groups.flatMap((group) => (isWriting(group) ? [] : group.flatMap(marksOf))),
  ];

  const ruling = rules.map(leveller(slope));
  const lines = groups.filter(isWriting).map((group) => {
    const own = group.flatMap(marksOf);
    const lineSlope = slopeOf(own, LINE_SLOPE);
    const row = toRow(findItems(own.map((mark) => levelMark(mark, lineSlope))));
    const size = typeSizeOf(row);
    const box = boxAround(group);
    const isRuled = ruling.some(({ x, y }) => holds({ ...box, bottom: box.bottom + 0.1 * size }, x, y));
    return { ...box, row, size, isSoiled: isRuled || dirt.some((mark) => soils(mark, box, size)) };
  });
  const { x, y } = leveller(slope)({ x: width / 2, y: height / 2, ink: 0 });
  const distance = (line: Line) => Math.hypot(Math.max(0, line.left - x, x - line.right), centreY(line) - y);
  return lines.sort((a, b) => distance(a) - distance(b));
}

function isSliver(band: Item[]): boolean {
  const marks = band.flatMap(marksOf);
  const tallest = Math.max(...marks.map(heightOf));
  const main = marks.filter((mark) => isClipped(mark) || heightOf(mark) > 0.6 * tallest);
  return main.filter(isClipped).length > main.length / 2;
}

function soils(mark: Mark, line: Box, size: number): boolean {
  const isAnswerLine = mark.left > line.right && mark.top > centreY(line) + 0.3 * size && isBar(mark);
  if (sizeOf(mark) < 0.12 * size || isAnswerLine) return false;
  const pointsIn = (left: number, right: number, margin: number) =>
    mark.core.filter(({ x, y }) => holds({ left, right, top: line.top - margin, bottom: line.bottom + margin }, x, y));
  const isOverline = mark.left > line.left && mark.right < line.right + size && mark.bottom < line.bottom;
  if (sizeOf(mark) < 2 * size || isOverline)
    return pointsIn(line.left - size, line.right + size, 0.3 * size).length > 0;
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

function intoBands(items: Item[], usualHeight: number): Item[][] {
  // Neither a brace beside two lines nor a sliver may join two bands.
  const reachOf = (item: Item) =>
    isStack(item) || (heightOf(item) < 3 * usualHeight && !isClipped(item.mark)) ? heightOf(item) : 0;
  const bands: { box: Box; items: Item[] }[] = [];
  for (const item of items.sort((a, b) => reachOf(b) - reachOf(a) || heightOf(b) - heightOf(a))) {
    const share = ({ box }: { box: Box }) => overlapY(box, item) / heightOf(item);
    const [best] = bands.filter((band) => share(band) > 0.2).sort((a, b) => share(b) - share(a));
    best?.items.push(item);
    if (!best) bands.push({ box: item, items: [item] });
    else if (reachOf(item) > 0) best.box = boxAround([best.box, item]);
  }
  return bands.map((band) => band.items);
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
