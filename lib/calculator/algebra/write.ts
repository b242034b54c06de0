/** Forms as text that the reader takes back, in radians. */
import { Decimal } from '@/lib/decimal/decimal';
import { bitLength, isOne } from '@/lib/decimal/integer';

import { lengthOf } from '../real/fraction';
import { isSurd, isUnit, multipliedAtom, onlyTerm, type Factor, type Form, type Term } from './form';

/** A form whose numbers have more bits than this, all told, is not written. */
const MAX_WRITTEN_BITS = 6000;
const MAX_SHOWN_DIGITS = 24;

function bitsIn({ terms }: Form): number {
  let bits = 0;
  for (const { coefficient, roots, factors } of terms) {
    bits += lengthOf(coefficient);
    for (const { base, power } of roots) bits += bitLength(base) + lengthOf(power);
    for (const { atom, power } of factors) bits += bitsIn(atom.of) + lengthOf(power);
  }
  return bits;
}

const writeFraction = ({ num, den }: Decimal) => (isOne(den) ? `(${num})` : `(${num}/${den})`);

function writePower(base: string, power: Decimal): string {
  if (power.equals(Decimal.HALF)) return `√${base}`;
  return isUnit(power) ? base : `${base}^${writeFraction(power)}`;
}

function writeFactor({ atom: { kind, of }, power }: Factor): string {
  if (kind === 'exp') return `e^(${writeFraction(power)}${writeSum(of)})`;
  return writePower(kind === 'π' ? kind : `${kind === 'group' ? '' : kind}(${writeSum(of)})`, power);
}

function writeTerm({ coefficient, roots, factors }: Term, below: Decimal): string {
  const count = coefficient.multiply(below).abs().toString();
  const parts = [...roots.map(({ base, power }) => writePower(`(${base})`, power)), ...factors.map(writeFactor)];
  return (coefficient.sign < 0 ? '-' : '+') + (count === '1' && parts.length > 0 ? '' : count) + parts.join('');
}

/** Over one denominator, as a school calculator writes it. */
function writeSum({ terms }: Form): string {
  const below = terms.reduce(
    (common, { coefficient }) => common.multiply(Decimal.from(coefficient.multiply(common).reduced().den)),
    Decimal.ONE,
  );
  const signed = terms.map((term) => writeTerm(term, below));
  const above = signed.join('').replace(/^\+/, '') || '0';
  if (isUnit(below)) return above;
  return terms.length > 1 ? `(${above})/${below}` : `${above}/${below}`;
}

export const writeForm = (form: Form): string | undefined =>
  bitsIn(form) <= MAX_WRITTEN_BITS ? writeSum(form) : undefined;

/** A short fraction, sum of square roots or multiple of π: `7/12`, `(-3+√(41))/4`, `2π/3`. */
export function nameForm(form: Form): string | undefined {
  const term = onlyTerm(form);
  const text = isSurd(form) || (term && multipliedAtom(term)?.kind === 'π') ? writeForm(form) : undefined;
  return text && text.replace(/\D/g, '').length <= MAX_SHOWN_DIGITS ? text : undefined;
}
