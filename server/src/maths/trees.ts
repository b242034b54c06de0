/** Building, taking apart and writing the evaluator's trees. */
import type { Tree } from '@/lib/calculator';
import { isFraction, printOnPaper as write, type SpelledTree, type Spelling } from '@/lib/calculator/printer';
import type { Decimal } from '@/lib/decimal';

export { isFraction, write };

export type Binary = Extract<Tree, { kind: 'binary' }>;
type Call = Extract<Tree, { kind: 'call' }>;
type Postfix = Extract<Tree, { kind: 'postfix' }>;

/** With `decimal`, a number that ends is written 1.25. Every other is written 5/4. */
export type Notation = 'decimal' | 'fraction';

/** One of the things that a sum adds or takes away. */
export interface Summand {
  isNegative: boolean;
  tree: Tree;
}

export function join(left: Tree, operator: Binary['operator'], right: Tree, spelling?: Spelling): SpelledTree {
  return { kind: 'binary', at: 0, operator, left, right, spelling };
}

export const literal = (digits: string | number): Tree => ({ kind: 'number', at: 0, text: String(digits) });
export const unknown = (name: string): Tree => ({ kind: 'unknown', at: 0, name });
export const negate = (operand: Tree): Tree => ({ kind: 'negate', at: 0, operand });
export const call = (name: Call['name'], operand: Tree): Tree => ({ kind: 'call', at: 0, name, operand });
export const postfix = (operand: Tree, sign: Postfix['sign']): Tree => ({ kind: 'postfix', at: 0, sign, operand });
export const times = (left: Tree, right: Tree) => join(left, '×', right, 'implied');
export const over = (above: Tree, below: Tree) => join(above, '÷', below, 'bar');
export const raise = (base: Tree, power: number) => (power === 1 ? base : join(base, '^', literal(power)));

export function numberTree(value: Decimal, notation: Notation = 'fraction'): Tree {
  const { num, den } = value.abs().reduced();
  const digits = value.abs().toString();
  const isPlain = value.isWhole() || (notation === 'decimal' && !digits.includes('/'));
  const size = isPlain ? literal(digits) : over(literal(`${num}`), literal(`${den}`));
  return value.sign < 0 ? negate(size) : size;
}

export const spellingOf = (tree: SpelledTree) => tree.spelling;

/** The operator, postfix sign or function name at the top of `tree`, or else its kind. */
export function signOf(tree: Tree): string {
  if ('operator' in tree) return tree.operator;
  return tree.kind === 'postfix' ? tree.sign : tree.kind === 'call' ? tree.name : tree.kind;
}

export function isOperation<Sign extends Binary['operator']>(
  tree: Tree,
  ...signs: Sign[]
): tree is Binary & { operator: Sign } {
  return tree.kind === 'binary' && signs.includes(tree.operator as Sign);
}

export const isSum = (tree: Tree) => isOperation(tree, '+', '−') && spellingOf(tree) !== 'mixed';
export const unsigned = (tree: Tree): Tree => (tree.kind === 'negate' ? unsigned(tree.operand) : tree);

export function operandsOf(tree: Tree): Tree[] {
  if ('left' in tree) return [tree.left, tree.right];
  return 'operand' in tree ? [tree.operand] : [];
}

export function mapOperands(tree: Tree, change: (operand: Tree) => Tree): Tree {
  if ('left' in tree) return { ...tree, left: change(tree.left), right: change(tree.right) };
  return 'operand' in tree ? { ...tree, operand: change(tree.operand) } : tree;
}

/** Every node, operands first. */
export const nodesOf = (tree: Tree): Tree[] => [...operandsOf(tree).flatMap(nodesOf), tree];

export function contains(tree: Tree, test: (node: Tree) => boolean): boolean {
  return test(tree) || operandsOf(tree).some((operand) => contains(operand, test));
}

export const hasSign = (tree: Tree, ...signs: string[]) => contains(tree, (node) => signs.includes(signOf(node)));
export const hasLetter = (tree: Tree) => hasSign(tree, 'unknown');
export const hasDecimal = (tree: Tree) => contains(tree, (node) => node.kind === 'number' && node.text.includes('.'));

/** Each place gets its own copy, because steps tell nodes apart by identity. */
export function substitute(tree: Tree, value: Tree): Tree {
  const copy = (node: Tree): Tree => mapOperands(node, copy);
  return tree.kind === 'unknown' ? copy(value) : mapOperands(tree, (operand) => substitute(operand, value));
}

/** One of each that is written the same. */
export const distinct = (trees: readonly Tree[]) => [...new Map(trees.map((tree) => [write(tree), tree])).values()];

/** `a = b = c`, with no form twice. */
export const writeEqual = (...forms: Tree[]) => distinct(forms).map(write).join(' = ');

/** A sum in brackets stays one summand, unless it comes first. */
export function summandsOf(tree: Tree): Summand[] {
  if (tree.kind === 'binary' && isSum(tree))
    return [...summandsOf(tree.left), { isNegative: tree.operator === '−', tree: tree.right }];
  return [tree.kind === 'negate' ? { isNegative: true, tree: tree.operand } : { isNegative: false, tree }];
}

export function sumOf([first, ...rest]: readonly Summand[]): Tree {
  if (!first) return literal(0);
  return rest.reduce<Tree>(
    (sum, { isNegative, tree }) => join(sum, isNegative ? '−' : '+', tree),
    first.isNegative ? negate(first.tree) : first.tree,
  );
}

/** The factors that hold the letter, without their powers: x and x + 1 for −3x(x + 1)². */
export function letterFactorsOf(tree: Tree): Tree[] {
  if (!hasLetter(tree)) return [];
  const isProduct = tree.kind === 'negate' || isOperation(tree, '×', '^');
  return isProduct ? operandsOf(tree).flatMap(letterFactorsOf) : [tree];
}
