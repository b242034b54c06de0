/** Algebraic fractions: putting them over one denominator, and cancelling. */
import type { Tree } from '@/lib/calculator';

import {
  contains,
  isOperation,
  isSum,
  join,
  over,
  summandsOf,
  sumOf,
  times,
  write,
  type Binary,
  type Summand,
} from '../trees';
import { unlessUnsolvable, type Rewritten } from '../working';
import { factorise } from './factorise';
import { Polynomial, type Style } from './polynomial';
import { dividesByLetter, polynomialOf, ratioOf } from './ratio';

/** In factors, where they can be found. */
const inFactors = (polynomial: Polynomial, style: Style) =>
  unlessUnsolvable(() => factorise(polynomial, style).result) ?? polynomial.toTree(style);

export const isQuotientOfPolynomials = (tree: Tree): tree is Binary & { operator: '÷' } =>
  isOperation(tree, '÷') && ![tree.left, tree.right].some(dividesByLetter);

/** Brackets stay unexpanded, and a single term goes in front of them. */
function multiplied(tree: Tree, polynomial: Polynomial, style: Style): Tree {
  if (polynomial.equals(Polynomial.ONE)) return tree;
  const factor = inFactors(polynomial, style);
  if (contains(tree, isSum)) return times(factor, tree);
  if (polynomial.terms.length === 1) return polynomialOf(tree).multiply(polynomial).toTree(style);
  return write(tree) === '1' ? factor : times(tree, factor);
}

/** The numerator stays as it was written, where there is one. */
function split(tree: Tree, style: Style): { above: Tree; below: Polynomial } {
  if (isQuotientOfPolynomials(tree)) return { above: tree.left, below: polynomialOf(tree.right) };
  if (!dividesByLetter(tree)) return { above: tree, below: Polynomial.ONE };
  const { above, below } = ratioOf(tree);
  return { above: above.toTree(style), below };
}

/** The lowest common denominator of all the sums' terms, and each sum multiplied by it, term by term. */
export function clearDenominators(sums: readonly Tree[], style: Style): { denominator: Tree; cleared: Tree[] } {
  const parts = sums.map((sum) =>
    summandsOf(sum).map(({ isNegative, tree }) => ({ isNegative, ...split(tree, style) })),
  );
  const common = parts.flat().reduce((multiple, { below }) => multiple.commonMultiple(below), Polynomial.ONE);
  const lift = ({ isNegative, above, below }: (typeof parts)[number][number]): Summand => {
    const factor = common.divide(below).quotient;
    const flips = factor.content.sign < 0;
    return { isNegative: isNegative !== flips, tree: multiplied(above, flips ? factor.negate() : factor, style) };
  };
  return {
    denominator: inFactors(common, style),
    cleared: parts.map((sum) => sumOf(sum.map(lift))),
  };
}

/** One polynomial by another, unless a factor cancels or the divisor has the higher degree. */
export function divideOut(tree: Binary, style: Style): Rewritten | undefined {
  const [dividend, divisor] = [polynomialOf(tree.left), polynomialOf(tree.right)];
  if (divisor.degree < 1 || dividend.degree < divisor.degree || dividend.commonFactor(divisor).degree > 0)
    return undefined;
  const { quotient, remainder } = dividend.divide(divisor);

  let rest = dividend;
  const steps = quotient.terms.map((term) => {
    const part = new Polynomial([term]);
    rest = rest.subtract(divisor.multiply(part));
    const taken = write(join(part.toTree(style), '×', divisor.toTree(style)));
    return `Divide the first terms to get ${part.write(style)}, and subtract ${taken}: ${rest.write(style)}`;
  });
  const isNegative = remainder.content.sign !== divisor.content.sign;
  const leftOver = over((isNegative ? remainder.negate() : remainder).toTree(style), divisor.toTree(style));
  const result = join(quotient.toTree(style), isNegative ? '−' : '+', simplifyFraction(leftOver, style).result);
  return { steps: [...steps, `Write the remainder over the divisor: ${write(result)}`], result };
}

/** To one fraction in its lowest terms. */
export function simplifyFraction(tree: Tree, style: Style): Rewritten {
  const { above, below } = ratioOf(tree);
  const shared = above.commonFactor(below);
  const common = below.content.sign < 0 ? shared.negate() : shared;
  const [top, bottom] = [above.divide(common).quotient, below.divide(common).quotient];
  const numerator = bottom.degree > 0 ? inFactors(top, style) : top.toTree(style);
  const result = bottom.equals(Polynomial.ONE) ? numerator : over(numerator, inFactors(bottom, style));

  const lines: [action: string, line: Tree][] = [];
  const inFactorsBoth = over(inFactors(above, style), inFactors(below, style));
  if (isSum(tree)) {
    const { denominator, cleared } = clearDenominators([tree], style);
    for (const sum of write(denominator) === '1' ? [] : cleared)
      lines.push(
        ['Write over the common denominator', over(sum, denominator)],
        ['Simplify the numerator', over(polynomialOf(sum).toTree(style), denominator)],
      );
  } else if (!below.equals(Polynomial.ONE) && !isQuotientOfPolynomials(tree))
    lines.push([isOperation(tree, '÷') ? 'Multiply by the reciprocal' : 'Write as one fraction', inFactorsBoth]);
  if (shared.equals(Polynomial.ONE) || above.degree < 0)
    lines.push([lines.length > 0 && bottom.degree > 0 ? 'Factorise' : 'Simplify', result]);
  else
    lines.push(
      [contains(inFactorsBoth, isSum) ? 'Factorise' : 'Simplify above and below', inFactorsBoth],
      [`Cancel ${write(inFactors(common, style))}${common.degree > 0 ? ', which must not be 0' : ''}`, result],
    );

  const texts = [tree, ...lines.map(([, line]) => line)].map(write);
  const needed = lines.slice(0, texts.indexOf(write(result)));
  const steps = needed.flatMap(([action, line], index) =>
    write(line) === texts[index] ? [] : `${action}: ${write(line)}`,
  );
  return { steps, result };
}
