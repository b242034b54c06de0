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
  /** Pixels to the nearest edge of the picture. */
  margin: number;
  /** The mean thickness of its strokes. */
  stroke: number;
  /** Marks whose soft edges touch have the same number. */
  blot: number;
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

/** It runs into the picture's edge, so there may be more of it. */
export const isClipped = (mark: Mark) => mark.margin < 1;

export function markOf(points: Point[], { margin, stroke, blot }: Pick<Mark, 'margin' | 'stroke' | 'blot'>): Mark {
  const core = points.filter((point) => point.ink >= CORE_INK);
  return { ...boxOfPoints(core), points, core, margin, stroke, blot };
}

export function joinMarks(marks: readonly Mark[]): Mark {
  const points = marks.flatMap((mark) => mark.points);
  const largest = marks.reduce((most, mark) => (mark.core.length > most.core.length ? mark : most));
  const margin = Math.min(...marks.map((mark) => mark.margin));
  return { ...markOf(points, { ...largest, margin }), pieces: marks.flatMap((mark) => mark.pieces ?? mark) };
}

/** Turns a point about the origin so that a line of this slope, in radians, lies level. */
export function leveller(slope: number): (point: Point) => Point {
  const [cos, sin] = [Math.cos(slope), Math.sin(slope)];
  return ({ x, y, ink }) => ({ x: x * cos + y * sin, y: y * cos - x * sin, ink });
}

export const levelMark = (mark: Mark, slope: number) => markOf(mark.points.map(leveller(slope)), mark);
