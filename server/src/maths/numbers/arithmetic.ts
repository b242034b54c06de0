/** Steps for a sum with no letter: one operation at a time, in the order taught. */
import type { Tree } from '@/lib/calculator';

import { check, fractionOf, isTrigonometry } from '../exact';
import type { Instruction } from '../question/instruction';
import {
  contains,
  hasDecimal,
  hasSign,
  isOperation,
  isSum,
  mapOperands,
  nodesOf,
  operandsOf,
  signOf,
  spellingOf,
  unsigned,
  write,
  writeEqual,
  type Notation,
} from '../trees';
import { UNDEFINED, Unsolvable, type Working } from '../working';
import { describe, isPlainFraction } from './describe';
import { asDecimal, asMixedNumber, asPercentage, present } from './present';
import { simplest } from './simplest';

const isPercentageSum = (tree: Tree): boolean =>
  isSum(tree) ? operandsOf(tree).every(isPercentageSum) : signOf(unsigned(tree)) === '%';

function rankOf(tree: Tree): number {
  if (tree.kind === 'share' || isSum(tree)) return 0;
  return '×÷'.includes(signOf(tree)) && spellingOf(tree) !== 'bar' ? 1 : 2;
}

/** Each operation with how early it is done: brackets, then powers, then products, then sums. */
function urgenciesIn(tree: Tree, depth = 0): [Tree, number][] {
  const rank = rankOf(tree);
  // The percentage in 80 + 10% is worked with its sum, and the ° in sin 30° with its sine.
  if (tree.kind === 'postfix' && tree.sign === '°') return urgenciesIn(tree.operand, depth);
  if (tree.kind === 'number') return [];
  if (spellingOf(tree) === 'mixed') return [[tree, Infinity]];
  const inner = (tree.kind === 'share' ? [tree.left] : operandsOf(tree)).flatMap((operand, index) =>
    urgenciesIn(operand, rankOf(operand) < rank + index ? depth + 1 : depth),
  );
  return [...inner, [tree, isPlainFraction(tree) ? Infinity : 3 * depth + rank]];
}

/** Whether `result` says no more than `tree` does: −4.50 and −4.5, or √2 + 1 and 1 + √2. */
function isRestatement(tree: Tree, result: Tree): boolean {
  const terms = (sum: Tree) => `${write(sum).replaceAll(' − ', ' + −').split(' + ').sort()}`;
  return (
    (tree.kind === 'negate' && tree.operand.kind === 'number' && result.kind === 'negate') ||
    terms(tree) === terms(result)
  );
}

/** `resultOf` gives undefined for an operation that has to stay as it is, such as sin 40°. */
function workOut(root: Tree, resultOf: (operation: Tree) => Tree | undefined): { steps: string[]; value: Tree } {
  const results = new Map<Tree, Tree>();
  const current = (tree: Tree): Tree => results.get(tree) ?? mapOperands(tree, current);
  const waiting = new Map(urgenciesIn(root));
  // 3/8 + 2/8 is added as it stands.
  for (const sum of nodesOf(root).filter(isSum)) {
    const fractions = operandsOf(sum).filter(isPlainFraction);
    const [mine, theirs] = fractions.map((fraction) => write(fraction).split('/')[1]);
    if (mine === theirs) fractions.forEach((fraction) => waiting.delete(fraction));
  }

  const steps: string[] = [];
  const work = (node: Tree): void => {
    operandsOf(node).forEach(work);
    if (!waiting.delete(node)) return;
    const operation = current(node);
    const result = resultOf(operation) ?? operation;
    if (isRestatement(operation, result)) return;
    results.set(node, result);
    const [action, ...between] = describe(operation, result);
    const chain = writeEqual(operation, ...between, result);
    steps.push(node === root ? `${action}: ${chain}` : `${action}: ${chain}, which leaves ${write(current(root))}`);
  };
  for (const [node] of [...waiting].sort(([, mine], [, theirs]) => theirs - mine || 0)) work(node);
  return { steps, value: current(root) };
}

function notationOf(sum: Tree, { form }: Instruction, unit: string): Notation {
  if (hasDecimal(sum) || hasSign(sum, '%')) return 'decimal';
  const hasFractions = contains(sum, (node) => spellingOf(node) === 'bar' || isTrigonometry(node));
  const hasReciprocal = contains(sum, (node) => signOf(node) === '^' && operandsOf(node)[1]?.kind === 'negate');
  return hasFractions || (!unit && (hasReciprocal || form === 'fraction' || form === 'mixed')) ? 'fraction' : 'decimal';
}

export function workArithmetic(sum: Tree, instruction: Instruction, unit: string): Working {
  const { tasks, rounding } = instruction;
  const isLoneAmount = /^−?[\d.]+%?$/.test(write(sum));
  if (isLoneAmount && !rounding && !instruction.form) throw new Unsolvable('nothing to work out');
  const byZero = nodesOf(sum).find((node) => isOperation(node, '÷') && fractionOf(node.right)?.sign === 0);
  if (byZero) return { steps: [`Nothing can be divided by 0: ${write(byZero)} has no value`], answer: UNDEFINED };

  const notation = notationOf(sum, instruction, unit);
  const staysPercentage = isPercentageSum(sum) && (isSum(sum) || (!!rounding && !instruction.form));
  const wantsExact = instruction.form === 'exact' || tasks.has('simplify') || tasks.has('expand');
  // Decimals are measurements, so π × 4.5² is wanted as a decimal too.
  const exactly = (tree: Tree) =>
    wantsExact || !hasDecimal(sum) || fractionOf(tree) ? simplest(tree, notation) : undefined;

  const { steps, value } = workOut(sum, (tree) =>
    staysPercentage && hasSign(tree, '%') ? asPercentage(tree) : exactly(tree),
  );
  check(sum, value);

  const isFraction = !!fractionOf(value);
  const isExact = isFraction || (!!exactly(value) && (wantsExact || steps.length > 0));
  if (wantsExact && !isExact && !rounding) throw new Unsolvable('no short exact form');
  const form = instruction.form ?? (staysPercentage ? 'percentage' : isExact ? undefined : 'decimal');
  if (!isFraction && (rounding || form === 'decimal')) {
    const parts = nodesOf(value).filter((node) => node !== value && ['call', 'constant'].includes(node.kind));
    const digits = new Set(parts.map((part) => `${write(part)} ${asDecimal(part)}`));
    if (digits.size > 0) steps.push(`Use a calculator, and keep all its digits: ${[...digits].join(' and ')}`);
  }

  const { action, text, working, isRounded } = present(value, { form, rounding }, unit);
  if (action) steps.push(`${action}: ${write(value)} ${working}`);
  if (steps.length === 0 && (wantsExact || form)) steps.push(`${text} is already in its simplest form`);
  if (!action && !form && unsigned(value).kind !== 'number') {
    const mixed = isFraction && contains(sum, (node) => spellingOf(node) === 'mixed') && write(asMixedNumber(value));
    if (mixed && ![value, sum].map(write).includes(mixed)) steps.push(`As a mixed number: ${write(value)} = ${mixed}`);
    steps.push(`As a decimal: ${write(value)} ${asDecimal(value)}`);
  }
  // A rounding that was asked for is the exact answer to the question.
  return { steps, answer: isRounded && !rounding ? `≈ ${text}` : text };
}
