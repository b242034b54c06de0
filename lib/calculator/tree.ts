import type { KeptValue } from './kept-value';
import type { ConstantName, FunctionName, Operator, PostfixSign, RootSign } from './tokens';

/** Brackets leave no node; the shape of the tree holds them. `at` is where errors point. */
export type Tree =
  | { kind: 'number'; at: number; text: string }
  | { kind: 'constant'; at: number; name: ConstantName }
  | { kind: 'result'; at: number; value: KeptValue }
  | { kind: 'unknown'; at: number; name: string }
  | { kind: 'negate'; at: number; operand: Tree }
  | { kind: 'postfix'; at: number; sign: PostfixSign; operand: Tree }
  | { kind: 'call'; at: number; name: FunctionName | RootSign; operand: Tree }
  | { kind: 'binary'; at: number; operator: Operator; left: Tree; right: Tree }
  | ShareTree;

/** `left ± right` where `right` is a percentage, so it is taken of `left`: 46 + 10%. */
export interface ShareTree {
  kind: 'share';
  at: number;
  operator: '+' | '−';
  left: Tree;
  right: Tree;
}

/** Whether `tree` is any signs and then a postfix that ends in %, without entering `bracketed`. */
export function isPercentage(tree: Tree, bracketed?: Tree): boolean {
  while (tree !== bracketed && tree.kind === 'negate') tree = tree.operand;
  return tree !== bracketed && tree.kind === 'postfix' && tree.sign === '%';
}
