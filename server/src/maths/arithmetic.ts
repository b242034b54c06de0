/** Steps for a sum with no unknown: one operation of the evaluator's tree at a time, in the order taught. */
import type { Tree } from '@/lib/calculator';
import type { Decimal } from '@/lib/decimal';

import {
  areEqual,
  commonDenominator,
  exactValue,
  mapOperands,
  nodesOf,
  operandsOf,
  parse,
  Unsolvable,
  writeAsDecimal,
  writeNumber,
  writeOperand,
  type Notation,
} from './exact';
import { writeTree } from './write-tree';
import type { Working } from './working';

const VERBS: Record<string, string> = {
  '+': 'Add',
  '−': 'Subtract',
  '×': 'Multiply',
  '÷': 'Divide',
  '%': 'Write the percentage as a number',
  '!': 'Work out the factorial',
  '√': 'Take the square root',
  '∛': 'Take the cube root',
  '^': 'Work out the power',
  '²': 'Work out the power',
  '³': 'Work out the power',
};

function signOf(tree: Tree): string {
  if ('operator' in tree) return tree.operator;
  return tree.kind === 'postfix' ? tree.sign : tree.kind === 'call' ? tree.name : tree.kind;
}

const isWholeNumber = (tree: Tree): boolean =>
  tree.kind === 'negate' ? isWholeNumber(tree.operand) : tree.kind === 'number' && /^\d+$/.test(tree.text);

export function workArithmetic(text: string): Working {
  const root = groupFractions(parse(text), text);
  const notation: Notation = text.includes('/') && !/[.%]/.test(text) ? 'fraction' : 'decimal';
  const values = new Map(nodesOf(root).map((node) => [node, exactValue(node)]));
  const valueOf = (node: Tree) => values.get(node) as Decimal;
  const finished = new Map<Tree, string>();
  const write = (tree: Tree) => writeTree(tree, (node) => finished.get(node));
  const finish = (node: Tree) => finished.set(node, writeNumber(valueOf(node), notation));

  /** The percentage in `80 + 10%` is worked with its sum, not before it. */
  const shared = new Set(nodesOf(root).flatMap((node) => (node.kind === 'share' ? percentageOf(node.right) : [])));
  const isReady = (node: Tree): boolean =>
    operandsOf(node).every((operand) => finished.has(operand) || (shared.has(operand) && isReady(operand)));
  const isFraction = (node: Tree) => text[node.at] === '/' && operandsOf(node).every(isWholeNumber);

  const urgency = (node: Tree) => {
    const before = text.slice(0, node.at);
    const depth = before.split('(').length - before.split(')').length;
    const sign = signOf(node);
    return isFraction(node) ? Infinity : 3 * depth + ('+−'.includes(sign) ? 0 : '×÷'.includes(sign) ? 1 : 2);
  };

  /** Undefined if the node only changes how it is held, as −3 and 3/4 do. */
  const describe = (node: Tree): string | undefined => {
    const result = writeNumber(valueOf(node), notation);
    const operands = operandsOf(node);
    const written = isFraction(node) ? operands.map(write).join('/') : write(node);
    if (written === result || written === '−0') return undefined;
    if (isFraction(node)) return `${notation === 'fraction' ? 'Simplify' : 'Divide'}: ${written} = ${result}`;
    if (node.kind === 'negate') return `Change the sign: ${written} = ${result}`;

    const sign = signOf(node);
    const verb = VERBS[sign];
    if (!verb) throw new Unsolvable(`no steps for ${sign}`);
    const [left, right] = operands.map(valueOf);
    if (node.kind === 'share') return `${verb} ${write(node.right)} of ${write(node.left)}: ${written} = ${result}`;
    if (notation === 'fraction' && left && right && !(left.isWhole() && right.isWhole())) {
      const common = commonDenominator([left, right]);
      const over = (value: Decimal) => `${writeOperand(value.multiply(common))}/${common}`;
      if ('+−'.includes(sign) && !left.den.equals(right.den))
        return `${verb} over the common denominator ${common}: ${written} = ${over(left)} ${sign} ${over(right)} = ${result}`;
      if (sign === '÷')
        return `Multiply by the reciprocal: ${written} = ${write(operands[0] as Tree)} × ${writeOperand(right.reciprocal())} = ${result}`;
    }
    return `${verb}: ${written} = ${result}`;
  };

  const steps: string[] = [];
  for (const node of values.keys()) if (node.kind === 'number') finished.set(node, node.text);
  while (!finished.has(root)) {
    const ready = [...values.keys()].filter((node) => !finished.has(node) && !shared.has(node) && isReady(node));
    const described = ready.map((node) => ({ node, step: describe(node) }));
    const { node, step } =
      described.find((each) => !each.step) ??
      described.reduce((first, other) => (urgency(other.node) > urgency(first.node) ? other : first));
    finish(node);
    const rest = write(root);
    if (step) steps.push(node === root || isFraction(node) ? step : `${step}, which leaves ${rest}`);
  }

  const answer = writeNumber(valueOf(root), notation);
  if (!areEqual(parse(answer), parse(text))) throw new Unsolvable('the check failed');
  if (answer.includes('/')) steps.push(`As a decimal: ${answer} ${writeAsDecimal(answer)}`);
  if (steps.length === 0) throw new Unsolvable('nothing to work out');
  return { steps, answer };
}

/** The signs and the % node of a share's right side. */
function percentageOf(tree: Tree): Tree[] {
  return tree.kind === 'negate' ? [tree, ...percentageOf(tree.operand)] : [tree];
}

/** The parser reads 3/6 × 2/14 as (3/6 × 2)/14. The value is the same, but the steps should multiply two fractions. */
function groupFractions(tree: Tree, text: string): Tree {
  const grouped = mapOperands(tree, (operand) => groupFractions(operand, text));
  if (grouped.kind !== 'binary' || !/^\d\/$/.test(text.slice(tree.at - 1, tree.at + 1))) return grouped;
  const { left } = grouped;
  if (left.kind !== 'binary' || left.operator !== '×') return grouped;
  return { ...left, right: { ...grouped, left: left.right } };
}
