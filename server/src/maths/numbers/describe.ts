/** One operation of a sum in a teacher's words, with the working that leads to its result. */
import type { Tree } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { commonDenominator, fractionOf, isTrigonometry, requireFraction } from '../exact';
import {
  call,
  hasSign,
  isSum,
  join,
  literal,
  nodesOf,
  numberTree,
  operandsOf,
  over,
  raise,
  signOf,
  spellingOf,
  summandsOf,
  sumOf,
  times,
  unsigned,
  write,
  type Binary,
} from '../trees';
import { greatestRootIn, ROOT_INDEX, simplest } from './simplest';

/** What is done, and then any forms that the operation takes on the way. */
type Description = [action: string, ...between: Tree[]];

const ACTIONS: Record<string, string> = {
  '+': 'Add',
  '−': 'Subtract',
  '×': 'Multiply',
  '÷': 'Divide',
  '^': 'Work out the power',
  '%': 'Write the percentage as a number',
  '!': 'Work out the factorial',
  '√': 'Take the square root',
  '∛': 'Take the cube root',
  '∜': 'Take the fourth root',
  abs: 'Take the absolute value',
  negate: 'Change the sign',
  ln: 'Take the logarithm',
  log: 'Take the logarithm',
};
const ROOT_SIGNS = Object.keys(ROOT_INDEX) as (keyof typeof ROOT_INDEX)[];

const isWholeNumber = (tree: Tree) => unsigned(tree).kind === 'number' && requireFraction(tree).isWhole();
export const isPlainFraction = (tree: Tree) => spellingOf(tree) === 'bar' && operandsOf(tree).every(isWholeNumber);

function ofFractions(tree: Binary, left: Decimal, right: Decimal): Description | undefined {
  const { operator } = tree;
  if (!operandsOf(tree).some((operand) => hasSign(operand, '÷'))) return undefined;
  if (operator === '÷') return ['Multiply by the reciprocal', join(tree.left, '×', numberTree(right.reciprocal()))];
  if (operator === '×') {
    const product = (part: 'num' | 'den') =>
      join(numberTree(Decimal.from(left[part])), '×', numberTree(Decimal.from(right[part])));
    return ['Multiply', over(product('num'), product('den'))];
  }
  const common = commonDenominator([left, right]);
  const overCommon = (value: Decimal) => over(numberTree(value.multiply(common)), numberTree(common));
  return [
    `${ACTIONS[operator]} over the common denominator ${common}`,
    join(overCommon(left), operator, overCommon(right)),
    overCommon(operator === '+' ? left.add(right) : left.subtract(right)),
  ];
}

function ofPower({ left, right }: Binary): Description | undefined {
  const exponent = fractionOf(right);
  if (!exponent) return undefined;
  if (isSum(left) && exponent.equals(Decimal.TWO)) return ofBrackets(left, left);
  const sign = ROOT_SIGNS.find((each) => exponent.den.equals(ROOT_INDEX[each]));
  const size = exponent.abs();
  const base = sign ? call(sign, left) : left;
  const power =
    sign || size.equals(Decimal.ONE)
      ? raise(base, Decimal.from(size.num).toCount())
      : join(left, '^', numberTree(size));
  if (exponent.sign < 0) return ['A negative power is a reciprocal', over(literal(1), power)];
  return exponent.isWhole() ? undefined : ['A fractional power is a root', power];
}

function ofBrackets(left: Tree, right: Tree): Description {
  const products = summandsOf(left).flatMap((mine) =>
    summandsOf(right).map((theirs) => {
      const product = join(mine.tree, '×', theirs.tree);
      return { isNegative: mine.isNegative !== theirs.isNegative, tree: simplest(product, 'fraction') ?? product };
    }),
  );
  return ['Expand the brackets', sumOf(products)];
}

/** 2√3 × 5√6 = 10√18 */
function ofTwoRoots(product: Binary): Description | undefined {
  const radicands = nodesOf(product).flatMap((node) => (signOf(node) === '√' ? operandsOf(node) : []));
  if (radicands.length !== 2 || !radicands.every(isWholeNumber)) return undefined;
  const root = call('√', numberTree(requireFraction(radicands.reduce(times))));
  const count = fractionOf(over(product, root));
  return count && ['Multiply', count.equals(Decimal.ONE) ? root : times(numberTree(count), root)];
}

function ofRoots(tree: Binary): Description | undefined {
  const { left, operator, right } = tree;
  if (operator === '×') return isSum(left) || isSum(right) ? ofBrackets(left, right) : ofTwoRoots(tree);
  if (operator !== '÷') return hasSign(tree, '÷') ? undefined : ['Collect like terms'];

  const root = nodesOf(right).find((node) => signOf(node) === '√');
  const [first, second, ...others] = summandsOf(right);
  if (!root || !first || others.length > 0 || fractionOf(tree)) return undefined;
  const factor = second ? sumOf([first, { ...second, isNegative: !second.isNegative }]) : root;
  const [above, below] = [join(left, '×', factor), join(right, '×', factor)];
  const worked = over(simplest(above, 'fraction') ?? above, simplest(below, 'fraction') ?? below);
  return ['Rationalise the denominator', over(above, below), worked];
}

function ofRoot(sign: keyof typeof ROOT_INDEX, radicand: Decimal | undefined): Description {
  const index = ROOT_INDEX[sign];
  const factor = radicand?.isWhole() ? greatestRootIn(radicand, index)?.pow(index) : undefined;
  if (!radicand || !factor || factor.equals(Decimal.ONE)) return ['Simplify the root'];
  return ['Simplify the root', call(sign, join(numberTree(factor), '×', numberTree(radicand.divide(factor))))];
}

function ofBinary(tree: Binary, result: Tree): Description | undefined {
  if (spellingOf(tree) === 'mixed') return [`Write as ${hasSign(result, '÷') ? 'an improper fraction' : 'a decimal'}`];
  if (isPlainFraction(tree)) return hasSign(result, '÷') ? ['Simplify'] : undefined;
  if (tree.operator === '^') return ofPower(tree);
  const [left, right] = operandsOf(tree).map(fractionOf);
  if (left && right) return ofFractions(tree, left, right);
  return hasSign(tree, ...ROOT_SIGNS) ? ofRoots(tree) : undefined;
}

/** The operands of `tree` are already worked out. */
export function describe(tree: Tree, result: Tree): Description {
  const sign = signOf(tree);
  const plain: Description = [ACTIONS[sign] ?? (isTrigonometry(tree) ? 'Use the exact value' : 'Find the angle')];
  if (tree.kind === 'binary') return ofBinary(tree, result) ?? plain;
  if (tree.kind === 'share') {
    const part = numberTree(requireFraction(join(tree.right, '×', tree.left)), 'decimal');
    return [`${plain[0]} ${write(join(tree.right, '×', tree.left, 'of'))}`, join(tree.left, tree.operator, part)];
  }
  const root = ROOT_SIGNS.find((each) => each === sign);
  return root && tree.kind === 'call' && !fractionOf(tree) ? ofRoot(root, fractionOf(tree.operand)) : plain;
}
