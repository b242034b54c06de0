/**
 * An exact form: a sum of terms, each a fraction × roots of whole numbers × powers of atoms.
 *
 * Terms and factors are sorted and like ones are merged, so forms that are built alike have the same
 * value. The reverse need not hold: forms that differ prove nothing. Only digits tell values apart.
 */
import { Decimal } from '@/lib/decimal/decimal';
import { isOne, type Integer } from '@/lib/decimal/integer';

import { DOUBT } from '../real/pass';
import { plus, times } from './coefficients';
import type { Proof } from './proof';

/** A value that algebra takes as a whole. Angles are in radians. A `group` is its own content, which is above zero. */
export interface Atom {
  kind: 'π' | 'exp' | 'ln' | 'sin' | 'cos' | 'atan' | 'group';
  of: Form;
}

/** `power` is not zero, and is whole unless the atom is above zero. */
export interface Factor {
  atom: Atom;
  power: Decimal;
}

export interface Root {
  base: Integer;
  power: Decimal;
}

export interface Term {
  coefficient: Decimal;
  /** Their bases share no factor. Their powers differ, and lie between 0 and 1. */
  roots: readonly Root[];
  factors: readonly Factor[];
}

export interface Form {
  terms: readonly Term[];
  /** Its terms and factors, with those inside its atoms. */
  size: number;
}

/** Algebra gives up on a larger form, which also bounds the cost of comparing two. */
const MAX_SIZE = 300;
const TERM_COST = 3000;

export const ZERO: Form = { terms: [], size: 0 };
export const ONE = rational(Decimal.ONE);
export const PI = atomForm({ kind: 'π', of: ZERO });

/** `terms` are sorted and unlike. */
export function formOf(terms: readonly Term[]): Form {
  let size = terms.length;
  for (const { factors } of terms) for (const { atom } of factors) size += 1 + atom.of.size;
  if (size > MAX_SIZE) throw DOUBT;
  return { terms, size };
}

/** `value` is in lowest terms. */
export function rational(value: Decimal): Form {
  return value.sign === 0 ? ZERO : formOf([{ coefficient: value, roots: [], factors: [] }]);
}

export function atomForm(atom: Atom, power = Decimal.ONE): Form {
  return formOf([{ coefficient: Decimal.ONE, roots: [], factors: [{ atom, power }] }]);
}

export const onlyTerm = ({ terms }: Form) => (terms.length === 1 ? terms[0] : undefined);

/** The fraction that `form` is, if it is one. */
export function asFraction(form: Form): Decimal | undefined {
  const term = onlyTerm(form);
  if (term?.roots.length === 0 && term.factors.length === 0) return term.coefficient;
  return form.terms.length === 0 ? Decimal.ZERO : undefined;
}

export const isUnit = ({ num, den }: Decimal) => isOne(num) && isOne(den);

/** The atom that `term` is a plain multiple of. */
export function multipliedAtom({ roots, factors }: Term): Atom | undefined {
  const factor = factors[0];
  return factor && roots.length === 0 && factors.length === 1 && isUnit(factor.power) ? factor.atom : undefined;
}

/** Whether the terms differ only in their fractions and square roots. */
export const isSurdMultiple = ({ terms }: Form) =>
  terms.every(
    ({ roots, factors }) =>
      roots.every(({ power }) => compareParts(power, Decimal.HALF) === 0) &&
      compareLists(factors, terms[0]?.factors ?? [], compareFactors) === 0,
  );

/** Whether `form` is a sum of fractions and multiples of square roots. */
export const isSurd = (form: Form) => !form.terms[0]?.factors.length && isSurdMultiple(form);

function compareLists<T>(a: readonly T[], b: readonly T[], compare: (x: T, y: T) => number): number {
  let order = a.length - b.length;
  for (let i = 0; order === 0 && i < a.length; i++) order = compare(a[i] as T, b[i] as T);
  return order;
}

// These orders are for sorting. They are not by size, but 0 does mean equal.
export const compareParts = (a: Decimal, b: Decimal) => a.den.compare(b.den) || a.num.compare(b.num);
const compareRoots = (a: Root, b: Root) => compareParts(a.power, b.power) || a.base.compare(b.base);
const compareFactors = (a: Factor, b: Factor) => compareAtoms(a.atom, b.atom) || compareParts(a.power, b.power);
const compareShapes = (a: Term, b: Term) =>
  compareLists(a.factors, b.factors, compareFactors) || compareLists(a.roots, b.roots, compareRoots);
const compareTerms = (a: Term, b: Term) => compareShapes(a, b) || compareParts(a.coefficient, b.coefficient);

export function compareAtoms(a: Atom, b: Atom): number {
  if (a.kind !== b.kind) return a.kind < b.kind ? -1 : 1;
  return a === b ? 0 : compareLists(a.of.terms, b.of.terms, compareTerms);
}

/** True is a proof. False is none: the values may still be equal. */
export const provedEqual = (a: Form, b: Form) => compareLists(a.terms, b.terms, compareTerms) === 0;

/** Sorts `items`, and joins those that compare as the same. */
export function collect<T>(items: readonly T[], compare: (a: T, b: T) => number, join: (a: T, b: T) => T): T[] {
  const joined: T[] = [];
  for (const item of [...items].sort(compare)) {
    const last = joined[joined.length - 1];
    if (last && compare(last, item) === 0) joined[joined.length - 1] = join(last, item);
    else joined.push(item);
  }
  return joined;
}

export function sum(forms: readonly Form[], proof: Proof): Form {
  const terms = forms.flatMap((form) => form.terms);
  proof.algebraBudget.spend(TERM_COST * terms.length * Math.log2(terms.length + 1));
  const collected = collect(terms, compareShapes, (a, b) => ({
    ...a,
    coefficient: plus(a.coefficient, b.coefficient, proof),
  }));
  return formOf(collected.filter(({ coefficient }) => coefficient.sign !== 0));
}

export function scale(form: Form, by: Decimal, proof: Proof): Form {
  if (by.sign === 0) return ZERO;
  return formOf(form.terms.map((term) => ({ ...term, coefficient: times(term.coefficient, by, proof) })));
}

export const negate = (form: Form) =>
  formOf(form.terms.map((term) => ({ ...term, coefficient: term.coefficient.negate() })));

export const add = (a: Form, b: Form, proof: Proof) => sum([a, b], proof);
export const subtract = (a: Form, b: Form, proof: Proof) => sum([a, negate(b)], proof);
