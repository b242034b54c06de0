/** Ink to marks. Each is cut at a share of its own darkness, so a thin minus survives beside a bold digit. */
import type { Picture } from '../picture';
import { CORE_INK, markOf, type Mark } from './mark';

/** Below this the darkest ink is the grain of the paper. */
const LEAST_CONTRAST = 36;
/** Shares of the darkest ink: where a mark's edge ends, and what its darkest point must reach. */
const EDGE = 0.16;
const FAINTEST = 0.24;
const LEAST_AREA = 6;
/** More inked pixels than this make a scene or a pattern, not writing. It also bounds the memory used. */
const MOST_INK = 600_000;

export function findMarks({ width, height, pixels }: Picture): Mark[] {
  const counts = [100, MOST_INK, pixels.length * 0.3, pixels.length * 0.5];
  const [darkest = 0, crowded = 0, grain = 0, ground = 0] = levelsOf(pixels, counts);
  const contrast = darkest - ground;
  if (contrast < LEAST_CONTRAST) return [];
  const edge = ground + Math.max(EDGE * contrast, 6 * (grain - ground));
  if (crowded > edge) return [];

  /** Adds to `region`, nearest first, each neighbour that `claim` takes. */
  const grow = (region: number[], claim: (at: number, from: number) => boolean) => {
    for (const from of region) {
      const [x, y] = [from % width, Math.floor(from / width)];
      for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++)
        for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++)
          if (claim(row * width + column, from)) region.push(row * width + column);
    }
    return region;
  };
  const seen = new Uint8Array(pixels.length);
  const owners = new Int32Array(pixels.length);
  const take = (map: Uint8Array | Int32Array, at: number, level: number, label: number) => {
    if (map[at] || pixels[at]! <= level) return false;
    map[at] = label;
    return true;
  };

  const marks: Mark[] = [];
  for (let start = 0; start < pixels.length; start++) {
    if (pixels[start]! <= edge || !take(seen, start, edge, 1)) continue;
    const blot = grow([start], (at) => take(seen, at, edge, 1));
    const peak = blot.reduce((most, at) => Math.max(most, pixels[at]!), 0) - ground;
    if (peak < FAINTEST * contrast || peak < 1.4 * (edge - ground)) continue;

    // Soft edges join neighbouring glyphs into one blot. Its cores are apart, and each gets the edge nearest to it.
    const level = Math.max(edge, ground + CORE_INK * peak);
    const cores: number[][] = [];
    for (const seed of blot) {
      const label = cores.length + 1;
      if (take(owners, seed, level, label)) cores.push(grow([seed], (at) => take(owners, at, level, label)));
    }
    const shares = cores.map((): number[] => []);
    for (const at of grow(cores.flat(), (at, from) => take(owners, at, edge, owners[from]!)))
      shares[owners[at]! - 1]!.push(at);

    shares.forEach((share, index) => {
      if (cores[index]!.length < LEAST_AREA) return;
      const points = share.map((at) => ({
        x: at % width,
        y: Math.floor(at / width),
        ink: (pixels[at]! - ground) / peak,
      }));
      const mark = markOf(points, false);
      mark.isClipped = mark.left < 0 || mark.top < 0 || mark.right > width - 1 || mark.bottom > height - 1;
      marks.push(mark);
    });
  }
  return marks;
}

/** For each count, the level that this many pixels reach. */
function levelsOf(pixels: Uint8Array, counts: number[]): number[] {
  const histogram = new Uint32Array(256);
  for (let at = 0; at < pixels.length; at++) histogram[pixels[at]!]!++;
  return counts.map((count) => {
    let level = 255;
    for (let passed = histogram[level]!; passed < count && level > 0; passed += histogram[level]!) level--;
    return level;
  });
}
