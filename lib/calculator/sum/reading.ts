/** Pieces to a tree, and an error back to the pieces that caused it. */
import { attempt, CalcError, hasPlace, quote, unreadable, type ValueOrError } from '../errors';
import { parse } from '../parser';
import { awaitsExponent, depthStep, isCall, isNumeric, isResult, missingExponent, type Pieces } from '../pieces';
import type { Token } from '../tokens';
import type { Tree } from '../tree';
import { ROOT_GLYPHS, spell, type Part } from './spelling';

/** Editing at the cursor can leave anything, such as 1.23.4 once the + of 1.2+3.4 is gone. */
function numberToken(text: string, at: number): Token {
  if (/^(\d+(\.\d*)?|\.\d+)(E−?\d+)?$/.test(text)) return { kind: 'number', at, text: text.replace('−', '-') };
  if (awaitsExponent(text)) throw missingExponent(at);
  throw unreadable(/E.*\./.test(text) ? 'The exponent must be whole.' : `${quote(text)} is not one number.`, at);
}

/** A token's `at` is its index, under which `sources` is given the part that it came from. */
function toTokens(pieces: Pieces, sources: Part[]): Token[] {
  const tokens: Token[] = [];
  const place = (part: Part) => sources.push(part) - 1;
  const addGlyphs = (glyphs: ArrayLike<string>, part: Part) => {
    for (let index = 0; index < glyphs.length; index++) {
      const kind = glyphs[index];
      const at = place(part);
      tokens.push(kind === '1' ? numberToken(kind, at) : ({ kind, at } as Token));
    }
  };
  for (const part of spell(pieces)) {
    const { from, to, first, lead, trail } = part;
    if (lead) addGlyphs(lead, part);
    if (isNumeric(first)) tokens.push(numberToken(pieces.slice(from, to).join(''), place(part)));
    else if (isResult(first)) tokens.push({ kind: 'result', at: place(part), value: first.value });
    else addGlyphs(isCall(first) ? [first.slice(0, -1), '('] : first === 'root' ? ROOT_GLYPHS : [first], part);
    if (trail) addGlyphs(trail, part);
  }
  return tokens;
}

/** `tree` and all that is under it. */
function nodesOf(tree: Tree): Tree[] {
  const nodes = [tree];
  for (const node of nodes) {
    if ('left' in node) nodes.push(node.left, node.right);
    else if ('operand' in node) nodes.push(node.operand);
  }
  return nodes;
}

/** The tokens of the step that failed, with its operands. What is divided by zero is not to blame. */
function blamedTokens(tree: Tree, { position, cause }: CalcError): number[] {
  const step = nodesOf(tree).find(({ at }) => at === position) ?? tree;
  const isDivisor = cause === 'division-by-zero' && step.kind === 'binary' && step.operator === '÷';
  return [position, ...nodesOf(isDivisor ? step.right : step).map(({ at }) => at)];
}

/** Widens a span until each bracket in it has its partner. */
function balance(pieces: Pieces, from: number, to: number): [from: number, to: number] {
  let [open, unopened] = [0, 0];
  for (const piece of pieces.slice(from, to)) {
    if (piece === ')' && open === 0) unopened++;
    else open += depthStep(piece);
  }
  while (unopened > 0 && from > 0) unopened -= depthStep(pieces[--from]);
  while (open > 0 && to < pieces.length) open += depthStep(pieces[to++]);
  return [from, to];
}

export function parsePieces(pieces: Pieces, sources: Part[] = []): ValueOrError<Tree> {
  return attempt(() => parse(toTokens(pieces, sources), sources.length - 1));
}

/** Evaluates a sum that has pieces. An error's `position` and `end` span those that caused it. */
export function evaluatePieces<T>(pieces: Pieces, evaluate: (tree: Tree) => ValueOrError<T>): ValueOrError<T> {
  const sources: Part[] = [];
  const tree = parsePieces(pieces, sources);
  const outcome = tree.ok ? evaluate(tree.value) : tree;
  if (outcome.ok || !hasPlace(outcome.error)) return outcome;

  const { cause, position, detail } = outcome.error;
  const spanOf = (tokens: number[]) =>
    [(sources[Math.min(...tokens)] as Part).from, (sources[Math.max(...tokens)] as Part).to] as const;
  const [from, to] = tree.ok ? balance(pieces, ...spanOf(blamedTokens(tree.value, outcome.error))) : spanOf([position]);
  return { ok: false, error: new CalcError(cause, from, detail, to) };
}
