/** Wipes the lines of ruled or squared paper out of the ink, and keeps the strokes that cross them. */
import type { Picture } from '../picture';
import { quantile } from './box';
import type { Point } from './mark';

/** The picture as lines run through it: lying, or turned on its side. */
interface View {
  length: number;
  breadth: number;
  at(along: number, across: number): number;
}

interface Candidate {
  start: number;
  slope: number;
  score: number;
}

const FAINTEST_RULE = 14;
const STEEPEST = 0.2;
const SAMPLES = 48;
/** Pixels that a rule may stray from straight, and half of its greatest thickness. */
const WANDER = 3;
const REACH = 9;

/** `rules` are the points where the lying lines were. */
export function withoutRuling(picture: Picture): { ink: Picture; rules: Point[] } {
  const { width, height } = picture;
  const lying: View = { length: width, breadth: height, at: (x, y) => y * width + x };
  const upright: View = { length: height, breadth: width, at: (y, x) => y * width + x };
  const pixels = Uint8Array.from(picture.pixels);

  const rules = findRules(picture.pixels, lying);
  // In a close frame a bracket too runs from edge to edge, so uprights count only as part of a grid.
  const columns = rules.length > 0 ? findRules(picture.pixels, upright) : [];
  const ruled = new Uint8ClampedArray(pixels.length);
  for (const rule of rules) wipe(pixels, ruled, lying, rule);
  for (const rule of columns) wipe(pixels, ruled, upright, rule);
  return { ink: { width, height, pixels }, rules: rules.flatMap((rule) => rule.map((y, x) => ({ x, y, ink: 1 }))) };
}

/** Each thin line of ink that runs from one edge to another, as its place across the view at each step along it. */
function findRules(pixels: Uint8Array, view: View): number[][] {
  const { length, breadth } = view;
  const stations = Array.from({ length: SAMPLES }, (_, index) => {
    const along = Math.round(((length - 1) * (index + 0.2)) / (SAMPLES - 0.6));
    return { along, nearness: crestNearness(pixels, view, along) };
  });
  // Grain that covers this much would give a line wherever one is looked for.
  const covered = stations.map(({ nearness }) => nearness.filter(Boolean).length);
  if (quantile(covered, 0.25) > breadth / 2) return [];

  /** How closely ink follows a line, or 0 if it is broken or is in the picture at fewer than `least` stations. */
  const scoreOf = (start: number, slope: number, least: number) => {
    let score = 0;
    let misses = 0;
    let unseen = 0;
    for (let index = 0; index < SAMPLES; index++) {
      const across = Math.round(start + slope * stations[index]!.along);
      if (across < 0 || across >= breadth) unseen++;
      else if (stations[index]!.nearness[across]) score += stations[index]!.nearness[across]!;
      // A fraction's bar may be nearly as long as the picture, but it stops short of the edges.
      else misses += index === 0 || index === SAMPLES - 1 ? 3 : 1;
      if (misses >= 3 || SAMPLES - unseen < least) return 0;
    }
    return score;
  };
  const search = (middle: number, reach: number, least: number) => {
    const lines: Candidate[] = [];
    for (let slope = middle - reach; slope <= middle + reach; slope += 2 / length) {
      const overhang = least < SAMPLES ? Math.ceil(Math.abs(slope) * length) : 0;
      for (let start = -overhang; start < breadth + overhang; start++) {
        const score = scoreOf(start, slope, least);
        if (score > 0) lines.push({ start, slope, score });
      }
    }
    return lines.sort((a, b) => b.score - a.score);
  };

  // Lines that leave by a side are rules only if they lie as a whole one does.
  const [whole] = search(0, Math.min(STEEPEST, breadth / length), SAMPLES);
  if (!whole || whole.score <= 2 * SAMPLES) return [];
  const rules: Candidate[] = [];
  for (const line of search(whole.slope, 0.03, SAMPLES / 6)) {
    const isApart = (rule: Candidate) => {
      const first = line.start - rule.start;
      const last = first + (line.slope - rule.slope) * length;
      return first * last > 0 && Math.min(Math.abs(first), Math.abs(last)) > 2 * REACH;
    };
    if (rules.every(isApart)) rules.push(line);
  }
  return rules.map(({ start, slope }) => Array.from({ length }, (_, along) => Math.round(start + slope * along)));
}

/** For each place across the view, how near the crest of a thin line is: WANDER + 1 on it, and 0 on bare paper. */
function crestNearness(pixels: Uint8Array, { breadth, at }: View, along: number): Uint8Array {
  const near = new Uint8Array(breadth);
  const inkAt = (across: number) => (across < 0 || across >= breadth ? 0 : pixels[at(along, across)]!);
  for (let across = 0; across < breadth; across++) {
    if (inkAt(across) < FAINTEST_RULE) continue;
    near[across] ||= 1;
    if (inkAt(across) < inkAt(across - 1) || inkAt(across) < inkAt(across + 1)) continue;
    for (let off = -WANDER; off <= WANDER; off++)
      near[across + off] = Math.max(near[across + off] ?? 0, WANDER + 1 - Math.abs(off));
  }
  return near;
}

/** `ruled` adds up how dark the rules are at each pixel, since two are darker where they cross. */
function wipe(pixels: Uint8Array, ruled: Uint8ClampedArray, { breadth, at }: View, rule: number[]): void {
  const inkAt = (along: number, across: number) => (across < 0 || across >= breadth ? 0 : pixels[at(along, across)]!);
  const offsets = Array.from({ length: 2 * REACH + 1 }, (_, index) => index - REACH);
  const steps = [...rule.keys()].filter((along) => rule[along]! >= -REACH && rule[along]! < breadth + REACH);
  const cuts = steps.map((along) => offsets.map((off) => inkAt(along, rule[along]! + off)));
  const darkness = quantile(
    cuts.map((cut) => Math.max(...cut)),
    0.4,
  );
  const thickness = quantile(
    cuts.map((cut) => cut.filter((ink) => ink > 0.15 * darkness).length),
    0.4,
  );
  const reach = Math.ceil(thickness / 2) + 2;

  for (const along of steps) {
    const middle = rule[along]!;
    const crossing = Math.min(inkAt(along, middle - reach), inkAt(along, middle + reach));
    for (let across = Math.max(0, middle - reach + 1); across < Math.min(breadth, middle + reach); across++) {
      const ink = inkAt(along, across);
      ruled[at(along, across)]! += darkness;
      if (ink < 1.25 * ruled[at(along, across)]! + 8) pixels[at(along, across)] = Math.min(ink, crossing);
    }
  }
}
