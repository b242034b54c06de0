/** How far writing slopes. Each bar votes for its own direction, and each pair of equally tall marks for the line through both. */
import { centreX, centreY, heightOf } from './box';
import type { Mark } from './mark';

const DEGREE = Math.PI / 180;

/** `doubt` is a standard deviation. Both are in radians. */
interface Vote {
  slope: number;
  doubt: number;
  weight: number;
}

/** What is seen only faintly, as in a lone 7², is taken to be level. */
const LEVEL: Vote = { slope: 0, doubt: 8 * DEGREE, weight: 0.5 };

/** In radians, within `reach` degrees of level. */
export function slopeOf(marks: readonly Mark[], reach: number): number {
  const votes = [
    LEVEL,
    ...marks.flatMap(barVote),
    ...marks.flatMap((mark) => marks.flatMap((other) => pairVote(mark, other))),
  ];
  let best = { slope: 0, support: 0 };
  for (let slope = -reach * DEGREE; slope <= reach * DEGREE; slope += DEGREE / 8) {
    let support = 0;
    for (const vote of votes) support += vote.weight * Math.exp(-(((slope - vote.slope) / vote.doubt) ** 2) / 2);
    if (support > best.support) best = { slope, support };
  }
  return best.slope;
}

function pairVote(left: Mark, right: Mark): Vote[] {
  const height = heightOf(left);
  const distance = centreX(right) - centreX(left);
  if (distance < 0.4 * height || distance > 12 * height || Math.abs(heightOf(right) / height - 1) > 0.1) return [];
  const slope = Math.atan2(centreY(right) - centreY(left), distance);
  return Math.abs(slope) > 0.5 ? [] : [{ slope, doubt: (0.04 * height) / distance + 0.3 * DEGREE, weight: 1 }];
}

/** The long axis of a mark that is one straight stroke. */
function barVote({ core }: Mark): Vote[] {
  const mean = (of: (x: number, y: number) => number) =>
    core.reduce((total, { x, y }) => total + of(x, y), 0) / core.length;
  const [middleX, middleY] = [mean((x) => x), mean((_, y) => y)];
  const xx = mean((x) => (x - middleX) ** 2);
  const yy = mean((_, y) => (y - middleY) ** 2);
  const xy = mean((x, y) => (x - middleX) * (y - middleY));
  const difference = Math.hypot(xx - yy, 2 * xy);
  const length = Math.sqrt(6 * (xx + yy + difference));
  const thickness = Math.sqrt(6 * Math.max(0, xx + yy - difference));
  if (length < 3 * thickness || core.length < 0.85 * length * thickness) return [];
  return [{ slope: Math.atan2(2 * xy, xx - yy) / 2, doubt: 0.5 / length + 0.7 * DEGREE, weight: 2 }];
}
