/** What a mark is, where its shape alone tells. The recogniser drops or confuses these, and no font changes them. */
import { centreY, heightOf, widthOf } from './box';
import type { Mark, Point } from './mark';

/** From, to: shares of the mark's width or height. */
type Range = [number, number];

function within(mark: Mark, [left, right]: Range, [top, bottom]: Range): Point[] {
  return mark.core.filter((point) => {
    const x = (point.x - mark.left) / widthOf(mark);
    const y = (point.y - mark.top) / heightOf(mark);
    return x >= left && x <= right && y >= top && y <= bottom;
  });
}

const meanX = (mark: Mark, rows: Range) => {
  const points = within(mark, [0, 1], rows);
  return (points.reduce((total, point) => total + point.x, 0) / points.length - mark.left) / widthOf(mark);
};
const aspectOf = (mark: Mark) => widthOf(mark) / heightOf(mark);
const fillOf = (mark: Mark) => mark.core.length / (widthOf(mark) * heightOf(mark));

/** A level stroke. It may still slope a little, so its thickness is taken from its area. */
export function isBar(mark: Mark): boolean {
  const thickness = mark.core.length / widthOf(mark);
  return aspectOf(mark) > 2 && heightOf(mark) < 1.3 * thickness + 1 + 0.08 * widthOf(mark);
}

export const isDot = (mark: Mark) => aspectOf(mark) > 0.55 && aspectOf(mark) < 1.7 && fillOf(mark) > 0.6;

export function isPlus(mark: Mark): boolean {
  if (aspectOf(mark) < 0.7 || aspectOf(mark) > 1.4) return false;
  const ends: Range[] = [
    [0, 0.3],
    [0.7, 1],
  ];
  const corners = ends.flatMap((columns) => ends.flatMap((rows) => within(mark, columns, rows)));
  if (corners.length > 0.02 * mark.core.length) return false;
  // A blurred or bold ÷ has the same outline, but its ink narrows between each dot and the bar.
  const inkAt = (y: number) =>
    mark.points.reduce((total, point) => total + point.ink ** 2 * Math.max(0, 2 - Math.abs(point.y - y)), 0);
  const waists = [mark.top, mark.bottom].map((tip) => {
    let widest = 0;
    let waist = 1;
    for (let share = 0.2; share < 1; share += 0.05) {
      const ink = inkAt(tip + share * (centreY(mark) - tip));
      widest = Math.max(widest, ink);
      waist = Math.min(waist, ink / widest);
    }
    return waist;
  });
  return waists[0]! * waists[1]! > 0.62;
}

/** A tall stroke that bows to one side. */
export function bracketOf(mark: Mark): '(' | ')' | undefined {
  if (aspectOf(mark) > 0.48) return undefined;
  const [top, upper, middle, lower, bottom] = [0, 0.2, 0.45, 0.7, 0.9].map((from) =>
    meanX(mark, [from, from + 0.1]),
  ) as [number, number, number, number, number];
  // Against the line between the ends, so that an italic bracket counts too.
  const bow = middle - (top + bottom) / 2;
  const isEven = Math.abs(upper - lower - (top - bottom) * 0.55) < 0.15 && Math.abs(top - bottom) < 0.6;
  const isOneStroke = within(mark, [0, 1], [0.4, 0.6]).length < 0.2 * heightOf(mark) * widthOf(mark) * 0.75;
  if (!isEven || !isOneStroke || Math.abs(bow) < 0.27) return undefined;
  return bow < 0 ? '(' : ')';
}

/** A tick with a roof. The bracket of a long division has a roof too, but no hook at half height. */
export function isRadical(mark: Mark): boolean {
  const hook = Math.min(0.3, (0.12 * heightOf(mark)) / widthOf(mark));
  const isEmpty = (columns: Range, rows: Range) => within(mark, columns, rows).length === 0;
  return (
    isEmpty([0, hook], [0, 0.25]) &&
    isEmpty([0, hook / 2], [0.9, 1]) &&
    isEmpty([0.75, 1], [0.3, 1]) &&
    !isEmpty([0.9, 1], [0, 0.2])
  );
}
