/** The calculator's reader and parser, and then what paper means by the same signs where that differs. */
import type { Tree } from '@/lib/calculator';
import { attempt } from '@/lib/calculator/errors';
import { parse } from '@/lib/calculator/parser';
import { readTokens } from '@/lib/calculator/text/reader';
import type { Token } from '@/lib/calculator/tokens';

import { orUnsolvable } from '../exact';
import { hasLetter, isOperation, join, mapOperands, over, raise, spellingOf, times, unknown, unsigned } from '../trees';
import { Unsolvable } from '../working';

/** A letter that is no part of a word. */
export const LONE_LETTER = /(?<![a-z])[a-z](?![a-z])/gi;
/** Every letter is read as this one, because the reader has other uses for e and r. */
const STAND_IN = 'y';

/** How many brackets are open at each position that has a token. */
function depthsOf(tokens: readonly Token[]): Map<number, number> {
  const depths = new Map<number, number>();
  let depth = 0;
  for (const { kind, at } of tokens) {
    if (!depths.has(at)) depths.set(at, depth);
    depth += kind === '(' ? 1 : kind === ')' ? -1 : 0;
  }
  // The calculator closes open brackets itself, but on a page a missing one means a misreading.
  if (depth !== 0) throw new Unsolvable('an open bracket');
  return depths;
}

/** One tree for each side of any = in `text`. Every lone letter is `letter`. Numbers keep their place in `at`. */
export function readSides(text: string, letter = 'x'): Tree[] {
  // One reading for all sides, so that a comma means the same on each. Every swap keeps the positions.
  const plain = text.replace(LONE_LETTER, STAND_IN).replace(/of/gi, '× ').replaceAll('=', '+');
  const read = orUnsolvable(attempt(() => readTokens(plain, { groupMark: ',', unknown: STAND_IN })));
  const sides: Token[][] = [[]];
  for (const token of read) {
    if (text[token.at] === '=') sides.push([]);
    else sides.at(-1)?.push(token.kind === '÷' && text[token.at] !== '÷' ? { ...token, kind: '/' } : token);
  }
  return sides.map((tokens) => readSide(tokens, text, letter));
}

export function readExpression(text: string, letter?: string): Tree {
  const [tree, ...others] = readSides(text, letter);
  if (!tree || others.length > 0) throw new Unsolvable('not one expression');
  return tree;
}

function readSide(tokens: readonly Token[], text: string, letter: string): Tree {
  const depths = depthsOf(tokens);
  const kindsAt = (at: number) => tokens.filter((token) => token.at === at).map(({ kind }) => kind);
  const bracketed = new Set<Tree>();
  const isBareNumber = (tree: Tree) => !bracketed.has(tree) && unsigned(tree).kind === 'number';

  /** Things side by side hold together more tightly than × and ÷ do: 10√6 ÷ 2√3 is 5√2. */
  function beside(left: Tree, right: Tree): Tree {
    if (isOperation(right, '÷') && !bracketed.has(right)) return under(beside(left, right.left), right.right);
    if (!isOperation(left, '×', '÷') || bracketed.has(left) || spellingOf(left) === 'implied')
      return times(left, right);
    const inside = () => join(left.left, left.operator, beside(left.right, right), spellingOf(left));
    if (left.operator === '×') return inside();

    const opensBracket = bracketed.has(right) || (isOperation(right, '^') && bracketed.has(right.left));
    if (spellingOf(left) === 'bar' && isBareNumber(left.left)) {
      // 1/2x is half of x, but 1/2π and 6/2√3 are written for either meaning.
      if (isBareNumber(left.right) && (opensBracket || hasLetter(right))) return times(left, right);
    } else if (!opensBracket) return inside();
    // 6 ÷ 2(1 + 2) goes from left to right, as on the calculator.
    else if (!spellingOf(left) && !hasLetter(left) && !hasLetter(right)) return join(left, '×', right);
    throw new Unsolvable('the divisor has no clear end');
  }

  function under(above: Tree, below: Tree): Tree {
    if (!isOperation(above, '×', '÷') || bracketed.has(above) || spellingOf(above) === 'implied')
      return over(above, below);
    if (spellingOf(above) === 'bar') throw new Unsolvable('a date, or a fraction with no main bar');
    return join(above.left, above.operator, under(above.right, below), spellingOf(above));
  }

  function respell(node: Tree): Tree {
    if (node.kind === 'unknown') return unknown(letter);
    if (node.kind === 'postfix' && '²³'.includes(node.sign)) return raise(node.operand, node.sign === '²' ? 2 : 3);
    if (node.kind !== 'binary') return node;
    const { at, left, operator, right } = node;
    const kinds = kindsAt(at);
    if (operator === '×' && !kinds.includes('×')) return beside(left, right);
    if (operator === '×' && /o/i.test(text.charAt(at))) return join(left, '×', right, 'of');
    if (!kinds.includes('/')) return node;
    return operator === '+' ? join(left, '+', right, 'mixed') : under(left, right);
  }

  function visit(node: Tree, outerDepth: number): Tree {
    // All the tokens of ½ or 2 1/2 share one position, with the brackets that the reader puts round them.
    const isOneNumber = isOperation(node, '+', '÷') && kindsAt(node.at).length > 1;
    const depth = depths.get(node.at) ?? outerDepth;
    const tree = respell(mapOperands(node, (operand) => visit(operand, depth)));
    if (depth > outerDepth || isOneNumber) bracketed.add(tree);
    return tree;
  }

  return visit(orUnsolvable(attempt(() => parse(tokens, text.length))), 0);
}
