/** Whether two answers say the same, however each is written. */
import type { Tree } from '@/lib/calculator';

import { ratioOf } from './algebra/ratio';
import { areIdentical } from './exact';
import { readExpression } from './question/paper';
import { hasLetter, hasSign, letterFactorsOf, summandsOf } from './trees';
import { MAX_LENGTH, unlessUnsolvable } from './working';

const VERDICTS = [
  /^no (real )?(solution|root)s?$/,
  /^(any|every|all) (real )?numbers?$|^infinitely many solutions$/,
  /^(does not|cannot be) factor(ed|i[sz]ed?)?$|^prime$|^not factorable$/,
  /^(un|not )defined$/,
];
const MAX_VALUES = 8;

function valuesOf(answer: string): Tree[] {
  return answer
    .split(/,? or |,? and |[,;] |,(?=[a-z] ?=)/)
    .map((part) => part.replace(/^\s*(?:[a-z]\s*)?[=≈]/, ''))
    .flatMap((value) => (value.includes('±') ? [value.replace('±', '+'), value.replace('±', '−')] : [value]))
    .map((value) => readExpression(value));
}

/** x² − 1 is no answer to “factorise”, 2(2x + 4) is half of one, and 0.75 is not a percentage. */
function shapeOf(tree: Tree): string {
  if (!hasLetter(tree)) return hasSign(tree, '%') ? 'percentage' : 'number';
  const shapes = letterFactorsOf(tree).map((factor) => {
    const { above } = ratioOf(factor);
    return `${summandsOf(factor).length} terms with ${above.terms.map(({ coefficient, power }) => [coefficient.abs(), power])}`;
  });
  return `${[...new Set(shapes)].sort()}`;
}

export function isSameAnswer(first: string, second: string): boolean {
  const answers = [first, second].map((answer) => answer.trim().toLowerCase().replace(/\.$/, ''));
  if (answers.some((answer) => answer.length > MAX_LENGTH)) return false;
  if (VERDICTS.some((verdict) => answers.every((answer) => verdict.test(answer)))) return true;
  const isAmong = (values: Tree[]) => (value: Tree) =>
    values.some((other) => shapeOf(value) === shapeOf(other) && areIdentical(value, other));
  return !!unlessUnsolvable(() => {
    const [mine = [], theirs = []] = answers.map(valuesOf);
    return (
      Math.max(mine.length, theirs.length) <= MAX_VALUES && mine.every(isAmong(theirs)) && theirs.every(isAmong(mine))
    );
  });
}
