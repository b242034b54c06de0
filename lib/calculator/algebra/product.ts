/** Products and quotients of forms. */
import { Decimal, REDUCING_STEPS } from '@/lib/decimal/decimal';
import { isOne, remainder, signOf } from '@/lib/decimal/integer';

import { sharedFactor } from '../real/fraction';
import { DOUBT } from '../real/pass';
import { plus, times } from './coefficients';
import {
  collect,
  compareAtoms,
  formOf,
  isSurd,
  isSurdMultiple,
  onlyTerm,
  provedEqual,
  scale,
  sum,
  type Factor,
  type Form,
  type Term,
} from './form';
import type { Proof } from './proof';
import { simplifyRoots } from './roots';
import { signOfForm } from './value';

/** A higher power of a sum is not multiplied out. */
const MAX_EXPANSION = 256;
const PRODUCT_COST = 8000;

/** `form` to a whole power above zero, multiplied out. */
export function expand(form: Form, count: number, proof: Proof): Form {
  if (count > MAX_EXPANSION) throw DOUBT;
  if (count === 1) return form;
  const half = expand(form, count >> 1, proof);
  const square = multiply(half, half, proof);
  return count % 2 === 1 ? multiply(square, form, proof) : square;
}

/** A term from factors in any order. A group that has reached a whole power is multiplied out again. */
export function assemble(start: Omit<Term, 'factors'>, loose: readonly Factor[], proof: Proof): Form {
  proof.algebraBudget.spend(PRODUCT_COST * (1 + loose.length));
  const opened: Form[] = [];
  const factors = collect(
    loose,
    (a, b) => compareAtoms(a.atom, b.atom),
    (a, b) => ({ atom: a.atom, power: plus(a.power, b.power, proof) }),
  ).map((factor) => {
    const { atom, power } = factor;
    if (atom.kind !== 'group') return factor;
    const count = power.floor();
    if (count.sign > 0) opened.push(expand(atom.of, count.toCount(), proof));
    else if (count.sign < 0 && isOne(power.den) && isSurd(atom.of))
      opened.push(expand(reciprocal(atom.of, proof), -count.toCount(), proof));
    else return factor;
    return { atom, power: plus(power, count.negate(), proof) };
  });
  const term = formOf([{ ...start, factors: factors.filter(({ power }) => power.sign !== 0) }]);
  return opened.reduce((product, form) => distribute(product, form, proof), term);
}

function multiplyTerms(a: Term, b: Term, proof: Proof): Form {
  const coefficient = times(a.coefficient, b.coefficient, proof);
  const roots = [...a.roots, ...b.roots];
  const mayShare = a.roots.length > 0 && b.roots.length > 0;
  const start = mayShare ? simplifyRoots(coefficient, roots, proof) : { coefficient, roots };
  return assemble(start, [...a.factors, ...b.factors], proof);
}

function distribute(a: Form, b: Form, proof: Proof): Form {
  const products = a.terms.flatMap((mine) => b.terms.map((theirs) => multiplyTerms(mine, theirs, proof)));
  return sum(products, proof);
}

/** `form` as one term: a sum becomes a multiple of a group. It is not zero. */
export function asTerm(form: Form, proof: Proof): Term {
  const sign = signOfForm(form, proof);
  const [first] = form.terms;
  if (!first || sign === 0) throw DOUBT;
  if (onlyTerm(form)) return first;
  const coefficient = sign === first.coefficient.sign ? first.coefficient : first.coefficient.negate();
  const of = scale(form, coefficient.reciprocal(), proof);
  return { coefficient, roots: [], factors: [{ atom: { kind: 'group', of }, power: Decimal.ONE }] };
}

/** `form` as a multiple of a group that `other` holds, so that the two can cancel. Otherwise `form` itself. */
function groupedLike(other: Form, form: Form, proof: Proof): Form {
  const [first, second] = form.terms;
  if (!first || !second) return form;
  for (const { atom } of other.terms.flatMap((term) => term.factors)) {
    const [leading] = atom.of.terms;
    if (atom.kind !== 'group' || !leading) continue;
    const coefficient = times(first.coefficient, leading.coefficient.reciprocal(), proof);
    if (provedEqual(scale(atom.of, coefficient, proof), form))
      return formOf([{ coefficient, roots: [], factors: [{ atom, power: Decimal.ONE }] }]);
  }
  return form;
}

export const multiply = (a: Form, b: Form, proof: Proof): Form =>
  distribute(groupedLike(b, a, proof), groupedLike(a, b, proof), proof);

/** A sum of square roots with the sign of one root changed, so that its product with the sum is free of that root. */
function conjugate({ terms }: Form, proof: Proof): Form {
  const pivot = terms
    .flatMap(({ roots }) => roots.map(({ base }) => base))
    .reduce((common, base) => {
      const shared = sharedFactor(common, base, REDUCING_STEPS, proof.algebraBudget);
      return isOne(shared) ? common : shared;
    });
  const holdsPivot = ({ roots }: Term) => roots.some(({ base }) => signOf(remainder(base, pivot)) === 0);
  return formOf(terms.map((term) => (holdsPivot(term) ? { ...term, coefficient: term.coefficient.negate() } : term)));
}

export function reciprocal(form: Form, proof: Proof): Form {
  if (form.terms.length > 1 && isSurdMultiple(form)) {
    const other = conjugate(form, proof);
    return multiply(other, reciprocal(multiply(form, other, proof), proof), proof);
  }
  const { coefficient, roots, factors } = asTerm(form, proof);
  const invert = <T extends { power: Decimal }>(part: T) => ({ ...part, power: part.power.negate() });
  return assemble(simplifyRoots(coefficient.reciprocal(), roots.map(invert), proof), factors.map(invert), proof);
}

export const divide = (a: Form, b: Form, proof: Proof): Form => multiply(a, reciprocal(b, proof), proof);
