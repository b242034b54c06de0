/** The ways to find one factor of a polynomial that has whole coefficients and no common factor. */
import type { Tree } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { fractionRoot } from '../exact';
import { numberTree, sumOf, times, write } from '../trees';
import { Unsolvable } from '../working';
import { Polynomial, summandOf, type Style, type Term } from './polynomial';

export interface Finding {
  factor: Polynomial;
  action: string;
  /** The forms that the polynomial takes on the way. */
  before?: [action: string, form: Tree][];
}

/** `terms` are in the order written, and the first is positive. */
type Rule = (terms: readonly Term[], style: Style) => Finding | undefined;

const MAX_SEARCHED = 1e9;
const MAX_TRIALS = 200_000;
/** Up to this degree, a polynomial that factorises has a linear or a quadratic factor. */
const MAX_SETTLED_DEGREE = 5;

const writeNumber = (value: Decimal) => write(numberTree(value));

function rootOf({ coefficient, power }: Term, index: number): Polynomial | undefined {
  const root = power % index === 0 ? fractionRoot(coefficient.abs(), index) : undefined;
  return root && Polynomial.term(root, power / index);
}

function twoPowers(index: number, name: string): Rule {
  return ([first, second, ...others], style) => {
    if (!first || !second || others.length > 0) return undefined;
    const isSum = second.coefficient.sign > 0;
    const [a, b] = [rootOf(first, index), rootOf(second, index)];
    if (!a || !b || (isSum && index === 2)) return undefined;
    return {
      factor: isSum ? a.add(b) : a.subtract(b),
      action: `Use the ${isSum ? 'sum' : 'difference'} of the ${name} of ${a.write(style)} and ${b.write(style)}`,
    };
  };
}

const inPairs: Rule = (terms, style) => {
  if (terms.length !== 4) return undefined;
  const pairs = [terms.slice(0, 2), terms.slice(2)].map((pair) => {
    const sum = new Polynomial(pair);
    const size = sum.content.abs();
    const outside = {
      coefficient: pair[0]?.coefficient.sign === 1 ? size : size.negate(),
      power: Math.min(...pair.map(({ power }) => power)),
    };
    return { outside: summandOf(outside, style), inside: sum.divide(new Polynomial([outside])).quotient };
  });
  const factor = pairs[0]?.inside;
  if (!factor || !pairs.every(({ inside }) => inside.equals(factor))) return undefined;
  const grouped = sumOf(pairs.map(({ outside }) => ({ ...outside, tree: times(outside.tree, factor.toTree(style)) })));
  return { factor, before: [['Factorise in pairs', grouped]], action: 'Take out the common bracket' };
};

/** ax² + bx + c, or the same in a power of x. */
const trinomial: Rule = ([first, middle, last, ...others], style) => {
  if (!first || !middle || !last || others.length > 0 || first.power + last.power !== 2 * middle.power)
    return undefined;
  const [product, sum] = [first.coefficient.multiply(last.coefficient), middle.coefficient];
  const gap = fractionRoot(sum.pow(2).subtract(product.multiply(Decimal.from(4))));
  if (!gap) return undefined;
  const numbers = [sum.subtract(gap), sum.add(gap)].map((twice) => twice.multiply(Decimal.HALF));
  const split = [first, ...numbers.map((coefficient) => ({ coefficient, power: middle.power })), last];
  const { factor, action, before = [] } = inPairs(split, style) as Finding;
  if (gap.sign === 0) return { factor, action: 'Write as a perfect square' };

  const found = `${numbers.map(writeNumber).join(' and ')} have the product ${writeNumber(product)} and the sum ${writeNumber(sum)}`;
  if (first.coefficient.equals(Decimal.ONE)) return { factor, action: `Factorise, as ${found}` };
  const fourTerms = sumOf(split.map((term) => summandOf(term, style)));
  return { factor, action, before: [[`Split the middle term, as ${found}`, fourTerms], ...before] };
};

function divisorsOf(value: Decimal): number[] {
  const size = value.abs().toCount();
  if (size > MAX_SEARCHED) throw new Unsolvable('too large to search');
  const divisors = new Set<number>();
  for (let small = 1; small * small <= size; small++) if (size % small === 0) divisors.add(small).add(size / small);
  return [...divisors].sort((a, b) => a - b);
}

/** Tries every linear and then every quadratic factor. At any whole number, a factor's value divides the polynomial's. */
const bySearch: Rule = (terms, style) => {
  const whole = new Polynomial(terms);
  if (whole.degree < 3) return undefined;
  const signedDivisors = (value: Decimal) => divisorsOf(value).flatMap((size) => [-size, size]);
  const firsts = divisorsOf(whole.coefficient(whole.degree));
  const lasts = signedDivisors(whole.coefficient(0));
  const probes = [2, -3, 101].map((point) => ({ point, value: BigInt(`${whole.valueAt(Decimal.from(point))}`) }));
  let trials = 0;
  const factorFrom = (...coefficients: number[]) => {
    if (++trials > MAX_TRIALS) throw new Unsolvable('too many factors to try');
    const passes = probes.every(({ point, value }) => {
      const own = BigInt(coefficients.reduce((sum, coefficient) => sum * point + coefficient));
      return (own === 0n ? value : value % own) === 0n;
    });
    const factor = passes ? Polynomial.from(...coefficients.map(Decimal.from)) : undefined;
    return factor && whole.divide(factor).remainder.degree < 0 ? factor : undefined;
  };

  for (const a of firsts)
    for (const b of lasts) {
      const factor = factorFrom(a, b);
      if (!factor) continue;
      const root = `${write(style.base)} = ${writeNumber(Decimal.from(`${-b}/${a}`))}`;
      return { factor, action: `${whole.write(style)} is 0 at ${root}, so divide it by ${factor.write(style)}` };
    }
  const sums = whole.degree > 3 ? signedDivisors(whole.valueAt(Decimal.ONE)) : [];
  for (const sum of sums)
    for (const a of firsts)
      for (const c of lasts) {
        const factor = factorFrom(a, sum - a - c, c);
        if (factor) return { factor, action: `Divide by ${factor.write(style)}, which leaves no remainder` };
      }
  if (whole.degree > MAX_SETTLED_DEGREE) throw new Unsolvable('it may have a factor of higher degree');
  return undefined;
};

const RULES = [twoPowers(2, 'squares'), twoPowers(3, 'cubes'), trinomial, inPairs, bySearch];

/** Undefined only if there is no factor with whole coefficients. */
export function findFactor({ terms, degree }: Polynomial, style: Style): Finding | undefined {
  const written = style.isRising ? terms.toReversed() : terms;
  for (const rule of degree > 1 ? RULES : []) {
    const finding = rule(written, style);
    if (finding) return finding;
  }
  return undefined;
}
