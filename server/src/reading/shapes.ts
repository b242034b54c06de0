/** What a mark is, where its shape alone tells. The recogniser drops or confuses these, and no font changes them. */
import { boxAround, type Box, centreX, centreY, heightOf, quantile, widthOf } from './box';
import { boxOfPoints, markOf, type Mark, type Point } from './mark';

/** From, to: shares of the mark's width or height. */
type Range = [number, number];

function within(mark: Mark, [left, right]: Range, [top, bottom]: Range): Point[] {
  return mark.core.filter((point) => {
    const x = (point.x - mark.left) / widthOf(mark);
    const y = (point.y - mark.top) / heightOf(mark);
    return x >= left && x <= right && y >= top && y <= bottom;
  });
}

const isEmpty = (mark: Mark, columns: Range, rows: Range) => within(mark, columns, rows).length === 0;
const meanX = (mark: Mark, rows: Range) => {
  const points = within(mark, [0, 1], rows);
  return (points.reduce((total, point) => total + point.x, 0) / points.length - mark.left) / widthOf(mark);
};
const aspectOf = (mark: Mark) => widthOf(mark) / heightOf(mark);
const fillOf = (mark: Mark) => mark.core.length / (widthOf(mark) * heightOf(mark));

/** Whether the mark is one even stroke along this axis: each cut across it meets one run of ink, and none a long one. */
function isStroke({ core }: Mark, along: 'x' | 'y'): boolean {
  const across = along === 'x' ? 'y' : 'x';
  const cuts = new Map<number, Range>();
  for (const point of core) {
    const [from, to] = cuts.get(Math.round(point[along])) ?? [Infinity, -Infinity];
    cuts.set(Math.round(point[along]), [Math.min(from, point[across]), Math.max(to, point[across])]);
  }
  const thickness = core.length / cuts.size;
  const lengths = [...cuts.values()].map(([from, to]) => to - from + 1);
  return Math.max(...lengths) < 1.7 * thickness + 2 && quantile(lengths, 0.7) < 1.2 * thickness + 1;
}

export const isBar = (mark: Mark) => aspectOf(mark) > 1.9 && isStroke(mark, 'x');

/** The level bar that runs the whole width of a mark, and the narrower figures that touch it. */
export function cutAtBar(mark: Mark): { bar: Mark; figures: Mark[] } | undefined {
  const [end, other] = [within(mark, [0, 0.04], [0, 1]), within(mark, [0.96, 1], [0, 1])]
    .map(boxOfPoints)
    .sort((a, b) => heightOf(a) - heightOf(b)) as [Box, Box];
  const [top, bottom] = [end.top - 1.5, end.bottom + 1.5];
  if (!(bottom - top < 0.3 * heightOf(mark))) return undefined;
  const [above, bar, below] = [
    [-Infinity, top - 1],
    [top, bottom],
    [bottom + 1, Infinity],
  ].map(([from, to]) =>
    markOf(
      mark.points.filter(({ y }) => y >= from! && y <= to!),
      mark,
    ),
  ) as [Mark, Mark, Mark];
  const figures = [above, below].filter((figure) => heightOf(figure) > mark.stroke);
  // The arms of a + and the stem of a T are single strokes.
  const areFigures = figures.every((figure) => Math.min(widthOf(figure), heightOf(figure) / 1.4) > 2.8 * mark.stroke);
  // The top of a 7 and the foot of a 2 stop where the figure does.
  const sticksOut =
    heightOf(boxAround([end, other])) < 0.3 * heightOf(mark) ||
    figures.every((figure) => 1.5 * widthOf(figure) < widthOf(bar));
  return figures[0] && areFigures && sticksOut && fillOf(bar) > 0.4 ? { bar, figures } : undefined;
}

/** A ruled upright, as the bars of |−4| are. */
export const isUpright = (mark: Mark) =>
  aspectOf(mark) < 0.25 && widthOf(mark) < (1.2 * mark.core.length) / heightOf(mark) + 1 + 0.025 * heightOf(mark);

export function isSlash(mark: Mark): boolean {
  const [top, middle, bottom] = [meanX(mark, [0, 0.2]), meanX(mark, [0.4, 0.6]), meanX(mark, [0.8, 1])];
  return (
    top - bottom > 0.55 &&
    Math.abs(middle - 0.5) < 0.1 &&
    aspectOf(mark) > 0.3 &&
    aspectOf(mark) < 1.2 &&
    isStroke(mark, 'y')
  );
}

/** An empty rectangle, which the recognisers would take for a 0. */
export function isBox(mark: Mark): boolean {
  const reach = 0.05 * heightOf(mark) + 1.5;
  const reaches = (x: number, y: number) =>
    mark.core.some((point) => Math.hypot(point.x - x, point.y - y) < 1.5 * reach);
  return (
    aspectOf(mark) > 0.8 &&
    within(mark, [0.25, 0.75], [0.25, 0.75]).length === 0 &&
    [mark.left, mark.right].every(
      (x) => reaches(x, mark.top) && reaches(x, mark.bottom) && reaches(x, centreY(mark)),
    ) &&
    [mark.top, mark.bottom].every((y) => reaches(centreX(mark), y))
  );
}

/** A closed, round loop: the corners of its box are empty, and there is ink all the way round. */
export function isLoop(mark: Mark): boolean {
  const sectors = new Set<number>();
  for (const point of mark.core) {
    const [x, y] = [(point.x - centreX(mark)) / widthOf(mark), (point.y - centreY(mark)) / heightOf(mark)];
    if (Math.hypot(x, y) > 0.59) return false;
    if (Math.hypot(x, y) > 0.36) sectors.add(Math.floor(((Math.atan2(y, x) / Math.PI + 1) * 8) % 16));
  }
  return sectors.size === 16;
}

export const isDot = (mark: Mark) => aspectOf(mark) > 0.55 && aspectOf(mark) < 1.7 && fillOf(mark) > 0.6;

/** The outline of a +. */
export function isCross(mark: Mark): boolean {
  if (aspectOf(mark) < 0.7 || aspectOf(mark) > 1.4 || isDot(mark)) return false;
  const ends: Range[] = [
    [0, 0.3],
    [0.7, 1],
  ];
  return (
    ends.flatMap((columns) => ends.flatMap((rows) => within(mark, columns, rows))).length <= 0.02 * mark.core.length
  );
}

/**
 * Blur or bold type joins the dots of a ÷ to its bar, and the recognisers then see a +. But the four arms of a + are
 * alike, where a ÷ has a waist and a bulge. Undefined if it is too blurred or too uneven to tell.
 */
export function plusOrDivide(mark: Mark): '+' | '÷' | undefined {
  if (fillOf(mark) < 0.3) return '+';
  const reach = widthOf(mark) / 2;
  const inkAt = (axis: 'x' | 'y', share: number) => {
    const sum = (of: (point: Point) => number) =>
      mark.points.reduce((total, point) => total + point.ink * of(point), 0);
    const middle = sum((point) => point[axis]) / sum(() => 1);
    const offBy = (point: Point) => Math.abs(Math.abs(point[axis] - middle) - share * reach);
    return sum((point) => Math.max(0, 1 - offBy(point) / Math.max(1, reach / 8)));
  };
  const uprightOverLevel = (share: number) => inkAt('y', share) / inkAt('x', share);
  const [waist, bulge, tip] = [uprightOverLevel(0.45), uprightOverLevel(0.75), uprightOverLevel(0.9)];
  if (bulge > 1.3 * waist && waist < 0.9 && fillOf(mark) > 0.42) return '÷';
  const softEdge = (mark.points.length - mark.core.length) / (8 * reach);
  const isBlurred = fillOf(mark) > 0.44 && softEdge > 0.055 * reach;
  return !isBlurred && waist > 0.8 && bulge < 1.22 * waist && tip > 0.6 ? '+' : undefined;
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

/** A radical with no roof. Unlike a v, its left arm is short. */
export const isTick = (mark: Mark) =>
  isEmpty(mark, [0, 0.35], [0, 0.25]) && !isEmpty(mark, [0, 0.1], [0.25, 0.8]) && isEmpty(mark, [0.8, 1], [0.6, 1]);

/** £ and € have a crossbar that sticks out on the left, and are open on the right. Only £ has a foot. */
export function currencyOf(mark: Mark): '£' | '€' | undefined {
  if (aspectOf(mark) < 0.5 || isEmpty(mark, [0, 0.35], [0.35, 0.65]) || !isEmpty(mark, [0.95, 1], [0.45, 0.62]))
    return undefined;
  return isEmpty(mark, [0, 0.15], [0.85, 1]) ? '€' : '£';
}

/** A tick with a roof. The bracket of a long division has a roof too, but no hook at half height. */
export function isRadical(mark: Mark): boolean {
  const hook = Math.min(0.3, (0.12 * heightOf(mark)) / widthOf(mark));
  return (
    isEmpty(mark, [0, hook], [0, 0.25]) &&
    isEmpty(mark, [0, hook / 2], [0.9, 1]) &&
    isEmpty(mark, [0.75, 1], [0.3, 1]) &&
    !isEmpty(mark, [0.9, 1], [0, 0.2])
  );
}

/** Ink hangs from a radical's roof: a power under it has run into it. */
export function hasCloggedRoof({ core, top, stroke, right }: Mark): boolean {
  const start = core.reduce((least, { x, y }) => (y < top + 2 * stroke ? Math.min(least, x) : least), right);
  const roof = boxOfPoints(core.filter(({ x }) => x > start + 2 * stroke));
  return heightOf(roof) > 2 * stroke + 1;
}
