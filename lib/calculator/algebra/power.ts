/** Powers, roots and logarithms of forms. Outside a domain they give up, and the digits name the error. */
import { Decimal } from '@/lib/decimal/decimal';
import { integer, isOne, twosIn, type Integer } from '@/lib/decimal/integer';

import { exactRoot } from '../real/fraction';
import { DOUBT } from '../real/pass';
import { decideSign } from '../real/real';
import { plus, raised, times } from './coefficients';
import { factorise } from './factorise';
import {
  add,
  asFraction,
  atomForm,
  formOf,
  isSurd,
  multipliedAtom,
  negate,
  ONE,
  onlyTerm,
  rational,
  scale,
  subtract,
  sum,
  type Factor,
  type Form,
  type Term,
} from './form';
import { assemble, asTerm, divide, expand, multiply, reciprocal } from './product';
import type { Proof } from './proof';
import { simplifyRoots } from './roots';
import { signOfForm, valueOfAtom } from './value';

const { HALF } = Decimal;
const FIVE = integer(5);
const lnAtom = (of: Form) => atomForm({ kind: 'ln', of });
const LN_2 = lnAtom(rational(Decimal.TWO));
const LN_10 = lnAtom(rational(Decimal.from(10)));

export const abs = (x: Form, proof: Proof): Form => (signOfForm(x, proof) < 0 ? negate(x) : x);

/** The factors of the term's size: the laws of powers and logarithms hold only above zero. */
function positiveFactors({ factors }: Term, proof: Proof): Factor[] {
  return factors.map(({ atom, power }) => ({
    atom: decideSign(valueOfAtom(atom, proof)) > 0 ? atom : { kind: 'group', of: negate(atomForm(atom)) },
    power,
  }));
}

/** A power of the term's size. */
function powerOfSize(term: Term, exponent: Decimal, proof: Proof): Form {
  const raise = <T extends { power: Decimal }>(part: T) => ({ ...part, power: times(part.power, exponent, proof) });
  const size = term.coefficient.abs();
  const root = isOne(exponent.den) ? size : exactRoot(size, Decimal.from(exponent.den).toCount(), proof.algebraBudget);
  const coefficient = root ? raised(root, Decimal.from(exponent.num).toCount(), proof) : Decimal.ONE;
  const powers = root ? term.roots : [...term.roots, ...factorise(size, proof.algebraBudget)];
  const factors = isOne(exponent.den) ? term.factors : positiveFactors(term, proof);
  return assemble(simplifyRoots(coefficient, powers.map(raise), proof), factors.map(raise), proof);
}

/** √(a ± √b) is √((a + d)/2) ± √((a − d)/2), where d is √(a² − b). It is simpler if d is a fraction. */
function unnest(form: Form, proof: Proof): Form | undefined {
  const [first, second, ...rest] = form.terms;
  if (!first || !second || rest.length > 0 || !isSurd(form) || first.roots.length > 0) return undefined;
  const gap = asFraction(multiply(form, subtract(formOf([first]), formOf([second]), proof), proof));
  const d = gap && gap.sign > 0 && exactRoot(gap, 2, proof.algebraBudget);
  if (!d) return undefined;
  const root = (side: Decimal) =>
    fractionPower(rational(times(plus(first.coefficient, side, proof), HALF, proof)), HALF, proof);
  return (second.coefficient.sign > 0 ? add : subtract)(root(d), root(d.negate()), proof);
}

function wholePower(base: Form, exponent: Decimal, proof: Proof): Form {
  const count = exponent.toCount();
  if (!onlyTerm(base) && count > 0) return expand(base, count, proof);
  if (count < 0) return wholePower(reciprocal(base, proof), exponent.negate(), proof);
  const term = asTerm(base, proof);
  const result = powerOfSize(term, exponent, proof);
  return term.coefficient.sign < 0 && exponent.num.isOdd() ? negate(result) : result;
}

export function fractionPower(base: Form, exponent: Decimal, proof: Proof): Form {
  if (isOne(exponent.den)) return wholePower(base, exponent, proof);
  if (signOfForm(base, proof) < 0) {
    const twos = twosIn(exponent.num) - twosIn(exponent.den);
    if (twos < 0) throw DOUBT;
    const size = fractionPower(negate(base), exponent, proof);
    return twos === 0 ? negate(size) : size;
  }
  const root = exponent.den.isEven() && unnest(base, proof);
  if (root) return fractionPower(root, times(exponent, Decimal.TWO, proof), proof);
  return powerOfSize(asTerm(base, proof), exponent, proof);
}

export function power(base: Form, exponent: Form, proof: Proof): Form {
  const fraction = asFraction(exponent);
  return fraction ? fractionPower(base, fraction, proof) : exp(multiply(exponent, ln(base, proof), proof), proof);
}

export function exp({ terms }: Form, proof: Proof): Form {
  const factors = terms.map((term) => {
    const atom = multipliedAtom(term);
    if (atom?.kind === 'ln') return fractionPower(atom.of, term.coefficient, proof);
    return atomForm({ kind: 'exp', of: formOf([{ ...term, coefficient: Decimal.ONE }]) }, term.coefficient);
  });
  return factors.reduce((product, factor) => multiply(product, factor, proof), ONE);
}

/** With ln 5 as ln 10 − ln 2, the ln 10 that `log` divides by is one atom, and cancels. */
const lnOfPrime = (n: Integer, proof: Proof) =>
  n.equals(FIVE) ? subtract(LN_10, LN_2, proof) : lnAtom(rational(Decimal.from(n)));

export function ln(x: Form, proof: Proof): Form {
  if (signOfForm(x, proof) <= 0) throw DOUBT;
  const term = onlyTerm(x);
  if (!term) return lnAtom(x);
  const numbers = [{ base: term.coefficient.abs(), power: Decimal.ONE }];
  for (const { base, power } of term.roots) numbers.push({ base: Decimal.from(base), power });
  const primes = numbers.flatMap(({ base, power }) =>
    factorise(base, proof.algebraBudget).map((prime) => ({ ...prime, power: times(prime.power, power, proof) })),
  );
  // As a difference of two long logarithms, ln(1 + 1E−999) would lose all its digits.
  if (!primes.every(({ base }) => Decimal.from(base).isShort)) return lnAtom(x);

  const ofAtoms = positiveFactors(term, proof).map(({ atom, power }) => {
    const logarithm = atom.kind === 'exp' ? atom.of : lnAtom(atom.kind === 'group' ? atom.of : atomForm(atom));
    return scale(logarithm, power, proof);
  });
  return sum([...primes.map(({ base, power }) => scale(lnOfPrime(base, proof), power, proof)), ...ofAtoms], proof);
}

export const log = (x: Form, proof: Proof): Form => divide(ln(x, proof), LN_10, proof);
