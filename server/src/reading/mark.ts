/** A piece of connected ink. It is a cloud of points, so turning, joining and cutting it lose nothing. */
import type { Box } from './box';

export interface Point {
  x: number;
  y: number;
  /** From 0 to 1, against the darkest point of the mark. */
  ink: number;
}

/** The box is that of the core. */
export interface Mark extends Box {
  points: Point[];
  /** The points that make the shape. The others are its soft edge. */
  core: Point[];
  /** It runs into the picture's edge, so there may be more of it. */
  isClipped: boolean;
  /** What it was joined from. */
  pieces?: readonly Mark[];
}

export const CORE_INK = 0.42;

export function boxOfPoints(points: readonly Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x - 0.5);
    box.right = Math.max(box.right, x + 0.5);
    box.top = Math.min(box.top, y - 0.5);
    box.bottom = Math.max(box.bottom, y + 0.5);
  }
  return box;
}

export function markOf(points: Point[], isClipped: boolean): Mark {
  const core = points.filter((point) => point.ink >= CORE_INK);
  return { ...boxOfPoints(core), points, core, isClipped };
}

export function joinMarks(marks: readonly Mark[]): Mark {
  const points = marks.flatMap((mark) => mark.points);
  return {
    ...markOf(
      points,
      marks.some((mark) => mark.isClipped),
    ),
    pieces: marks,
  };
}

/** Turns the mark about the origin so that a line of this slope, in radians, lies level. */
export function levelMark(mark: Mark, slope: number): Mark {
  const [cos, sin] = [Math.cos(slope), Math.sin(slope)];
  const points = mark.points.map(({ x, y, ink }) => ({ x: x * cos + y * sin, y: y * cos - x * sin, ink }));
  return markOf(points, mark.isClipped);
}
