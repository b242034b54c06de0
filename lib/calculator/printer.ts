/** Tree to text, with just the brackets that make it parse back to the same tree. */
import { isPercentage, type Tree } from './tree';

const SUM = 0;
const TERM = 1;
const SIGNED = 2;
const POSTFIX = 3;
const ATOM = 4;

export function printTree(tree: Tree): string {
  return print(tree, SUM);
}

/** `place` is the loosest level that may stand here without brackets. */
function print(tree: Tree, place: number): string {
  const fit = (level: number, text: string) => (level < place ? `(${text})` : text);
  switch (tree.kind) {
    case 'number':
      return tree.text.replace('-', '−');
    case 'constant':
    case 'unknown':
      return tree.name;
    case 'result':
      return 'Ans';
    case 'negate':
      return fit(SIGNED, `−${print(tree.operand, SIGNED)}`);
    case 'postfix':
      return fit(POSTFIX, print(tree.operand, POSTFIX) + tree.sign);
    case 'call':
      return `${tree.name}(${print(tree.operand, SUM)})`;
    case 'share':
      return fit(SUM, print(tree.left, SUM) + tree.operator + print(tree.right, TERM));
    case 'binary': {
      const { left, operator, right } = tree;
      if (operator === '^') return fit(SIGNED, `${print(left, POSTFIX)}^${print(right, SIGNED)}`);
      if (operator === '×' || operator === '÷') return fit(TERM, print(left, TERM) + operator + print(right, SIGNED));
      return fit(SUM, print(left, SUM) + operator + print(right, isPercentage(right) ? ATOM : TERM));
    }
  }
}
