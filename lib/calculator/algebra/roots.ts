/** Products of roots of whole numbers, in their simplest form: √6 × √10 is 2√15. */
import { Decimal, REDUCING_STEPS } from '@/lib/decimal/decimal';
import { isOne, quotient } from '@/lib/decimal/integer';

import { sharedFactor } from '../real/fraction';
import { plus, raised, times } from './coefficients';
import { collect, compareParts, type Root, type Term } from './form';
import type { Proof } from './proof';

/** The same product, over bases that share no factor. */
function separate(powers: readonly Root[], proof: Proof): Root[] {
  const apart: Root[] = [];
  const waiting = [...powers];
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    const { base, power } = next;
    if (isOne(base)) continue;
    const shared = apart.map((other) => sharedFactor(other.base, base, REDUCING_STEPS, proof.algebraBudget));
    const index = shared.findIndex((factor) => !isOne(factor));
    const [other, factor] = [apart[index], shared[index]];
    if (other && factor) {
      apart.splice(index, 1);
      waiting.push(
        { base: factor, power: plus(power, other.power, proof) },
        { base: quotient(other.base, factor), power: other.power },
        { base: quotient(base, factor), power },
      );
    } else {
      apart.push(next);
    }
  }
  return apart;
}

/** `coefficient` × any powers of whole numbers, with every whole power moved into the coefficient. */
export function simplifyRoots(coefficient: Decimal, powers: readonly Root[], proof: Proof): Omit<Term, 'factors'> {
  const left: Root[] = [];
  for (const { base, power } of separate(powers, proof)) {
    const outside = power.floor();
    if (outside.sign !== 0)
      coefficient = times(coefficient, raised(Decimal.from(base), outside.toCount(), proof), proof);
    const inside = plus(power, outside.negate(), proof);
    if (inside.sign !== 0) left.push({ base, power: inside });
  }
  const roots = collect(
    left,
    (a, b) => compareParts(a.power, b.power),
    (a, b) => ({ base: times(Decimal.from(a.base), Decimal.from(b.base), proof).num, power: a.power }),
  );
  return { coefficient, roots };
}
