/** How far writing slopes. Level writing has the sharpest edges between its rows: baselines, bars and the tops of digits. */
import { boxAround, heightOf, widthOf } from './box';
import type { Mark } from './mark';

const DEGREE = Math.PI / 180;

/** In radians, within `reach` degrees of level. */
export function slopeOf(marks: readonly Mark[], reach: number): number {
  const box = boxAround(marks);
  const span = Math.ceil(widthOf(box) + heightOf(box)) + 8;
  const points = marks.flatMap((mark) => mark.core);

  const sharpness = (degrees: number) => {
    const [cos, sin] = [Math.cos(degrees * DEGREE), Math.sin(degrees * DEGREE)];
    const rows = new Float32Array(2 * span);
    for (const { x, y, ink } of points) {
      const at = span + (y - box.top) * cos - (x - box.left) * sin;
      const row = Math.floor(at);
      rows[row]! += ink * (1 - (at - row));
      rows[row + 1]! += ink * (at - row);
    }
    let total = 0;
    for (let row = 5; row < rows.length; row++)
      total += (rows[row]! + rows[row - 1]! + rows[row - 2]! - rows[row - 3]! - rows[row - 4]! - rows[row - 5]!) ** 2;
    return total;
  };
  const best = (middle: number, radius: number, step: number) => {
    let found = { degrees: middle, score: sharpness(middle) };
    for (let degrees = middle - radius; degrees <= middle + radius; degrees += step) {
      const score = sharpness(degrees);
      if (score > found.score) found = { degrees, score };
    }
    return found.degrees;
  };
  return best(best(0, reach, 1), 0.75, 0.25) * DEGREE;
}
