import { markOf } from '@/server/src/reading/mark';
import { plusOrDivide } from '@/server/src/reading/shapes';

/** A level bar 45 px wide, crossed by an upright whose half-width at each height is given. */
function cross(halfWidthAt: (y: number) => number) {
  const range = Array.from({ length: 45 }, (_, index) => index - 22);
  const points = range.flatMap((y) => range.map((x) => ({ x, y, ink: 1 })));
  return markOf(
    points.filter(({ x, y }) => Math.abs(y) <= 4 || Math.abs(x) <= halfWidthAt(Math.abs(y))),
    { margin: 100, stroke: 9, blot: 0 },
  );
}

test('a bold ÷ whose dots touch its bar is not a plus', () => {
  expect(plusOrDivide(cross(() => 4))).toBe('+');
  expect(plusOrDivide(cross((y) => (y < 10 ? 2 : 6)))).not.toBe('+');
});
