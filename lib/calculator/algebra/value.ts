/** A form's value at the precision of the pass. What cancelled in the form costs no digits here. */
import { Decimal } from '@/lib/decimal/decimal';
import type { Sign } from '@/lib/decimal/integer';

import { pi } from '../real/constants';
import { exp, ln } from '../real/logarithm';
import type { Pass } from '../real/pass';
import { power } from '../real/power';
import { add, decideSign, multiply, type Real } from '../real/real';
import { atan, cos, sin } from '../real/trigonometry';
import { isUnit, type Atom, type Factor, type Form, type Term } from './form';
import type { Proof } from './proof';

const ATOMS: Record<Atom['kind'], (x: Real, pass: Pass) => Real> = {
  π: (_, { bits, budget }) => pi(bits, budget),
  group: (x) => x,
  exp,
  ln,
  sin,
  cos,
  atan,
};

export const valueOfAtom = (atom: Atom, proof: Proof): Real =>
  proof.remember(atom, () => ATOMS[atom.kind](valueOf(atom.of, proof), proof.inRadians()));

function valueOfFactor({ atom, power: exponent }: Factor, proof: Proof): Real {
  if (isUnit(exponent)) return valueOfAtom(atom, proof);
  // In one step, since the atom alone may be out of range.
  if (atom.kind === 'exp') return exp(multiply(valueOf(atom.of, proof), exponent, proof), proof);
  return power(valueOfAtom(atom, proof), exponent, proof);
}

function valueOfTerm({ coefficient, roots, factors }: Term, proof: Proof): Real {
  const parts = [
    ...roots.map((root) => proof.remember(root, () => power(Decimal.from(root.base), root.power, proof))),
    ...factors.map((factor) => proof.remember(factor, () => valueOfFactor(factor, proof))),
  ];
  if (parts.length === 0 || !isUnit(coefficient)) parts.push(coefficient);
  return parts.reduce((product, part) => multiply(product, part, proof));
}

export function valueOf(form: Form, proof: Proof): Real {
  return proof.remember(form, () =>
    form.terms
      .map((term) => proof.remember(term, () => valueOfTerm(term, proof)))
      .reduce((total, term) => add(total, term, proof), Decimal.ZERO),
  );
}

/** Throws DOUBT where the digits of this pass do not tell. */
export const signOfForm = (form: Form, proof: Proof): Sign => decideSign(valueOf(form, proof));
