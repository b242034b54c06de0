/** The line of clean writing that the recogniser takes. */
import type { Mark } from './mark';

export const STRIP_HEIGHT = 48;
const LEAST_WIDTH = 96;

export class Strip {
  readonly width: number;
  /** Row by row, from 0 for paper to about 1 for ink. */
  readonly ink: Float32Array;

  constructor(width: number) {
    this.width = Math.max(LEAST_WIDTH, 8 * Math.ceil(width / 8));
    this.ink = new Float32Array(this.width * STRIP_HEIGHT);
  }

  /** Draws the mark with the corner of its box at (left, top). Each point spreads over the pixels that it covers. */
  draw(mark: Mark, left: number, top: number, scale: number): void {
    const radius = Math.max(1, scale);
    const weight = (scale / radius) ** 2;
    for (const point of mark.points) {
      const x = left + (point.x - mark.left) * scale - 0.5;
      const y = top + (point.y - mark.top) * scale - 0.5;
      const ink = weight * Math.min(1, Math.max(0, (point.ink - 0.15) / 0.6));
      for (let row = Math.max(0, Math.ceil(y - radius)); row < Math.min(STRIP_HEIGHT, y + radius); row++)
        for (let column = Math.max(0, Math.ceil(x - radius)); column < Math.min(this.width, x + radius); column++)
          this.ink[row * this.width + column]! +=
            ink * (1 - Math.abs(row - y) / radius) * (1 - Math.abs(column - x) / radius);
    }
  }
}
