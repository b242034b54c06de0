/** Tree to text, with just the brackets that keep its meaning. */
import { SUPERSCRIPT_DIGITS } from './text/characters';
import { isSuperscript } from './tokens';
import { isPercentage, type Tree } from './tree';

/** How paper writes an operation without its sign: 3/4, 2x, 2 1/2 and 15% of 80. The evaluator takes no notice. */
export type Spelling = 'bar' | 'implied' | 'mixed' | 'of';
export type SpelledTree = Tree & { spelling?: Spelling };

/** `keypad` text parses back to the very same tree. `paper` has spaces, raised powers, |x|, and 4 × (−3) for 4×−3. */
type Style = 'keypad' | 'paper';

const SUM = 0;
const TERM = 1;
const FRACTION = 2;
const IMPLIED = 3;
const SIGNED = 4;
const POSTFIX = 5;
const ATOM = 6;

const isRaised = (tree: Tree) => tree.kind === 'postfix' && isSuperscript(tree.sign);
export const isFraction = ({ spelling }: SpelledTree) => spelling === 'bar' || spelling === 'mixed';
const raised = (whole: string) => whole.replace(/./g, (char) => SUPERSCRIPT_DIGITS[Number(char)] ?? '⁻');

export const printTree = (tree: Tree) => print(tree, SUM, 'keypad');
export const printOnPaper = (tree: Tree) => print(tree, SUM, 'paper');

/** `place` is the loosest level that may stand here without brackets. */
function print(tree: SpelledTree, place: number, style: Style): string {
  const onPaper = style === 'paper';
  const fit = (level: number, text: string) => (level < place ? `(${text})` : text);
  const spaced = (sign: string) => (onPaper ? ` ${sign} ` : sign);
  const first = (operand: Tree, level: number) => print(operand, level, style);
  const later = (operand: Tree, level: number) => {
    const text = first(operand, level);
    return onPaper && text.startsWith('−') ? `(${text})` : text;
  };

  switch (tree.kind) {
    case 'number':
      return tree.text.replace('-', '−');
    case 'constant':
    case 'unknown':
      return tree.name;
    case 'result':
      return 'Ans';
    case 'negate':
      return fit(isFraction(tree.operand) ? FRACTION : SIGNED, `−${later(tree.operand, FRACTION)}`);
    case 'postfix': {
      // A run of superscripts reads as one exponent.
      const isRun = isRaised(tree) && isRaised(tree.operand);
      return fit(POSTFIX, first(tree.operand, isRun ? ATOM : POSTFIX) + tree.sign);
    }
    case 'call': {
      const operand = first(tree.operand, SUM);
      return onPaper && tree.name === 'abs' ? `|${operand}|` : `${tree.name}(${operand})`;
    }
    case 'share':
      return fit(SUM, first(tree.left, SUM) + spaced(tree.operator) + first(tree.right, TERM));
    case 'binary':
      break;
  }

  const { left, operator, right, spelling } = tree;
  if (spelling === 'mixed') return fit(FRACTION, `${first(left, ATOM)} ${first(right, FRACTION)}`);
  if (spelling === 'bar') return fit(FRACTION, `${first(left, IMPLIED)}/${later(right, SIGNED)}`);
  if (spelling === 'implied') return fit(IMPLIED, sideBySide(first(left, IMPLIED), later(right, IMPLIED)));
  if (operator === '^') {
    const [base, exponent] = [first(left, POSTFIX), first(right, SIGNED)];
    if (onPaper && /^−?\d+$/.test(exponent)) return fit(SIGNED, base + raised(exponent));
    return fit(SIGNED, onPaper && !exponent.startsWith('(') ? `${base}^(${exponent})` : `${base}^${exponent}`);
  }
  if (operator === '×' || operator === '÷') {
    const sign = spelling === 'of' && left.kind !== 'number' ? spelling : operator;
    return fit(TERM, first(left, TERM) + spaced(sign) + later(right, isDivisor(tree) ? SIGNED : FRACTION));
  }
  return fit(SUM, first(left, SUM) + spaced(operator) + later(right, !onPaper && isPercentage(right) ? ATOM : TERM));
}

/** Whether the right side is a product that must be seen to divide as a whole: 6 ÷ (2x). */
const isDivisor = (tree: { operator: string; right: SpelledTree }) =>
  tree.operator === '÷' && tree.right.spelling === 'implied';

function sideBySide(left: string, right: string): string {
  if (/^[a-z]{2}/.test(right)) return `${left} ${right}`;
  const wouldRunTogether = /^[\d.]/.test(right) || (/^[a-z]/i.test(right) && !/[\d)]$/.test(left));
  return wouldRunTogether ? `${left}(${right})` : left + right;
}
