/** Factorising completely, into factors with whole coefficients. */
import type { Tree } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { distinct, negate, raise, times, write } from '../trees';
import type { Rewritten } from '../working';
import { findFactor } from './factor-rules';
import { Polynomial, type Style } from './polynomial';

function productOf(outside: Polynomial, brackets: readonly Tree[], style: Style): Tree {
  const texts = brackets.map(write);
  const powers = distinct(brackets).map((bracket) =>
    raise(bracket, texts.filter((text) => text === write(bracket)).length),
  );
  if (outside.equals(Polynomial.ONE)) return powers.reduce(times);
  if (outside.equals(Polynomial.ONE.negate())) return negate(powers.reduce(times));
  return powers.reduce(times, outside.toTree(style));
}

/** There are no steps if there is nothing to factorise. */
export function factorise(
  polynomial: Polynomial,
  style: Style,
  extent: 'fully' | 'common factor' = 'fully',
): Rewritten {
  const lowest = polynomial.terms.at(-1);
  if (!lowest || polynomial.terms.length === 1) return { steps: [], result: polynomial.toTree(style) };
  /** With no common number, and with the term that is written first positive. */
  const tidy = ({ primitive }: Polynomial) =>
    style.isRising && primitive.coefficient(0).sign < 0 ? primitive.negate() : primitive;

  const inside = tidy(polynomial.divide(Polynomial.term(Decimal.ONE, lowest.power)).quotient);
  const outside = polynomial.divide(inside).quotient;
  const brackets = [inside];
  const steps: string[] = [];
  const written = () => brackets.map((bracket) => bracket.toTree(style));
  const note = (action: string, trees = written()) =>
    steps.push(`${action}: ${write(productOf(outside, trees, style))}`);
  if (!outside.equals(Polynomial.ONE)) note(`Take out the common factor ${outside.write(style)}`);

  for (let index = 0; extent === 'fully' && index < brackets.length;) {
    const bracket = brackets[index] as Polynomial;
    const finding = findFactor(bracket, style);
    if (finding) {
      const factor = tidy(finding.factor);
      for (const [action, form] of finding.before ?? []) note(action, written().with(index, form));
      brackets.splice(index, 1, factor, bracket.divide(factor).quotient);
      note(finding.action);
    } else index++;
  }
  return { steps, result: productOf(outside, written(), style) };
}
