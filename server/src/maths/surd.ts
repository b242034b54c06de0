/** Square roots of whole numbers, in their simplest form. */
import { Decimal } from '@/lib/decimal';
import { floorRoot } from '@/lib/decimal/integer';

import { commonDenominator, whole, writeNumber } from './exact';

/** The square of a larger prime may stay under the root, which is still exact. */
const LARGEST_TRIED = 10_000;

/** √n as outside × √inside, for a whole n > 0. */
export function splitRoot(n: Decimal): { outside: Decimal; inside: Decimal } {
  let inside = n.nearestInteger();
  let outside = Decimal.ONE;
  for (let factor = 2; factor <= LARGEST_TRIED && inside.geq(factor * factor); factor++) {
    while (inside.isDivisibleBy(factor * factor)) {
      inside = inside.divide(factor * factor);
      outside = outside.multiply(Decimal.from(factor));
    }
  }
  const root = floorRoot(inside, 2);
  if (root.square().equals(inside)) return { outside: outside.multiply(whole(root)), inside: Decimal.ONE };
  return { outside, inside: whole(inside) };
}

/** rational + multiple × √inside over one denominator: `1 + √(2)`, `(−1 − 3√(7))/2`, `5√(3)/3`. */
export function writeSurd(rational: Decimal, multiple: Decimal, inside: Decimal): string {
  const below = commonDenominator([rational, multiple]);
  const count = multiple.multiply(below).abs();
  const root = `${count.equals(Decimal.ONE) ? '' : count}√(${inside})`;
  const over = below.equals(Decimal.ONE) ? '' : `/${below}`;
  if (rational.sign === 0) return `${multiple.sign < 0 ? '−' : ''}${root}${over}`;
  const above = `${writeNumber(rational.multiply(below))} ${multiple.sign < 0 ? '−' : '+'} ${root}`;
  return over ? `(${above})${over}` : above;
}
