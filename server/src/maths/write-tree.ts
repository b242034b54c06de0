/** A part-worked sum as a textbook sets it: spaced operators, `3/4` for a fraction, values for finished parts. */
import type { Tree } from '@/lib/calculator';

const SUM = 0;
const TERM = 1;
const SIGNED = 2;
const ATOM = 3;

/** `finished` has the text of each node that has been worked out, and of every number. */
export function writeTree(root: Tree, finished: (tree: Tree) => string | undefined): string {
  /** `place` is the loosest level that may stand here bare. A minus may only lead. */
  const write = (tree: Tree, place: number, leads: boolean): string => {
    const fit = (level: number, body: (leads: boolean) => string) => (level < place ? `(${body(true)})` : body(leads));
    const signed = leads ? SIGNED : -1;

    const value = finished(tree);
    if (value !== undefined) {
      const level = Math.min(value.includes('/') ? TERM : ATOM, value.startsWith('−') ? signed : ATOM);
      return fit(level, () => value);
    }
    switch (tree.kind) {
      case 'negate':
        return fit(signed, () => `−${write(tree.operand, SIGNED, false)}`);
      case 'postfix':
        return fit(SIGNED, () => write(tree.operand, ATOM, false) + tree.sign);
      case 'call':
        return `${tree.name}(${write(tree.operand, SUM, true)})`;
      case 'share':
      case 'binary': {
        const { left, operator, right } = tree;
        if (operator === '^') return fit(SIGNED, () => `${write(left, ATOM, false)}^${write(right, ATOM, false)}`);
        const level = operator === '+' || operator === '−' ? SUM : TERM;
        return fit(level, (first) => `${write(left, level, first)} ${operator} ${write(right, level + 1, false)}`);
      }
      default:
        throw new RangeError(`No text for a ${tree.kind}`);
    }
  };
  return write(root, SUM, true);
}
