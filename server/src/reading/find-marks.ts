/** Ink to marks. A stroke is cut at a share of its own darkness, so hairlines and light pencil stay whole. */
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

export function findMarks(picture: Picture): Mark[] {
  const { width, height, pixels } = picture;
  const counts = [100, MOST_INK, pixels.length * 0.3, pixels.length * 0.5];
  const [darkest = 0, crowded = 0, grain = 0, ground = 0] = levelsOf(pixels, counts);
  const contrast = darkest - ground;
  if (contrast < LEAST_CONTRAST) return [];
  const edge = ground + Math.max(EDGE * contrast, 6 * (grain - ground));
  if (crowded > edge) return [];

  /** Adds to `region`, nearest first, each neighbour that `claim` takes. */
  const grow = (region: number[], claim: (at: number, from: number) => boolean) => {
    for (const from of region) {
      const x = from % width;
      const y = (from - x) / width;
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

  const takeEdge = (at: number) => take(seen, at, edge, 1);
  const blots: number[][] = [];
  for (let at = 0; at < pixels.length; at++) if (pixels[at]! > edge && takeEdge(at)) blots.push(grow([at], takeEdge));

  return blots.flatMap((blot, number) => {
    const peak = blot.reduce((most, at) => Math.max(most, pixels[at]!), 0) - ground;
    if (peak < FAINTEST * contrast || peak < 1.4 * (edge - ground)) return [];

    // Soft edges join neighbouring glyphs into one blot. Its cores are apart, and each gets the edge nearest to it.
    const thickness = thicknessOf(blot, width, (at) => pixels[at]! > edge);
    const peakAt = localPeaks(blot, picture, thickness);
    const level = (at: number) => Math.max(edge, ground + CORE_INK * (peakAt(at) - ground));
    const takeCore = (at: number) => !owners[at] && pixels[at]! > edge && take(owners, at, level(at), 1);
    const found: number[][] = [];
    for (const seed of blot) if (takeCore(seed)) found.push(grow([seed], takeCore));
    const strokeOf = (core: number[]) => thicknessOf(core, width, (at) => pixels[at]! > level(at));
    // The tail of a comma and the bead on a hairline are no marks of their own.
    const isBead = (core: number[]) =>
      core.length < LEAST_AREA ||
      (core.length < thickness ** 2 && core.every((at) => pixels[at]! - ground < 0.55 * peak));
    const cores = found.filter((core) => !isBead(core));
    for (const core of found) {
      const label = cores.indexOf(core) + 1;
      for (const at of core) owners[at] = label;
    }
    const shares = cores.map((): number[] => []);
    for (const at of grow(cores.flat(), (at, from) => take(owners, at, edge, owners[from]!)))
      shares[owners[at]! - 1]!.push(at);

    return shares.map((share, index) => {
      const points = share.map((at) => ({
        x: at % width,
        y: Math.floor(at / width),
        ink: (pixels[at]! - ground) / (peakAt(at) - ground),
      }));
      const mark = markOf(points, { margin: 0, stroke: strokeOf(cores[index]!), blot: number });
      mark.margin = Math.min(mark.left, mark.top, width - 1 - mark.right, height - 1 - mark.bottom) + 0.5;
      return mark;
    });
  });
}

/** The mean width of a region's strokes, from its area and its outline. */
function thicknessOf(region: number[], width: number, isInside: (at: number) => boolean): number {
  const isDeep = (at: number) => isInside(at - 1) && isInside(at + 1) && isInside(at - width) && isInside(at + width);
  return (2 * region.length) / region.filter((at) => !isDeep(at)).length;
}

/** Gives the darkest ink of the blot within about `reach` of a pixel in it or beside it. */
function localPeaks(blot: number[], { width, pixels }: Picture, reach: number): (at: number) => number {
  const side = Math.max(4, Math.round(reach / 2));
  const cellOf = (at: number) => Math.floor(at / width / side) * width + Math.floor((at % width) / side);
  const [own, near] = [new Map<number, number>(), new Map<number, number>()];
  const raise = (peaks: typeof own, cell: number, ink: number) => ink > (peaks.get(cell) ?? 0) && peaks.set(cell, ink);
  for (const at of blot) raise(own, cellOf(at), pixels[at]!);
  for (const [cell, ink] of own)
    for (const row of [-width, 0, width]) for (const column of [-1, 0, 1]) raise(near, cell + row + column, ink);
  return (at) => near.get(cellOf(at)) ?? 255;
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
