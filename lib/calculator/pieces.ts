/** The sum being keyed in: one piece for each key press, so that backspace undoes one. */
import { localize, type NumberStyle } from '@/lib/decimal/number-style';

import { unreadable } from './errors';
import type { KeptResult } from './keep';
import type { Shown } from './shown';
import { isOperator, isPostfix, isRoot, type FunctionName, type Glyph, type RootSign } from './tokens';

type Numeric = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'E';
/** A function's name and its bracket. */
export type Call = `${FunctionName | RootSign}(`;
/** `root` stands between a value and the index of its root. */
export type Stroke = Numeric | Exclude<Glyph, FunctionName> | Call | 'root';
export type Piece = Stroke | KeptResult;
export type Pieces = readonly Piece[];

export const isResult = (piece: Piece | undefined) => typeof piece === 'object';
export const isNumeric = (piece: Piece | undefined): piece is Numeric =>
  typeof piece === 'string' && '0123456789.E'.includes(piece);
export const isOpening = (piece: Piece | undefined) => typeof piece === 'string' && piece.endsWith('(');
export const isCall = (piece: Piece | undefined): piece is Call => piece !== '(' && isOpening(piece);
export const isInfix = (piece: Piece | undefined) => piece === 'root' || isOperator(piece);
/** Whether it works on the value before it. */
export const needsValue = (piece: Piece | undefined) => isInfix(piece) || isPostfix(piece) || piece === ')';
export const completesValue = (piece: Piece | undefined) =>
  piece !== undefined && !isInfix(piece) && !isOpening(piece) && !isRoot(piece);
/** Whether, at the end of a sum, it is still waiting for a number. */
export const dangles = (piece: Piece | undefined) => isInfix(piece) || piece === 'E';

export const lastOf = (pieces: Pieces) => pieces[pieces.length - 1];

export function dropTrailing(pieces: Pieces, isDropped: (piece: Piece | undefined) => boolean): Pieces {
  let end = pieces.length;
  while (isDropped(pieces[end - 1])) end--;
  return pieces.slice(0, end);
}

/** How a piece changes the number of open brackets. */
export const depthStep = (piece: Piece | undefined) => (piece === ')' ? -1 : isOpening(piece) ? 1 : 0);
export const openBrackets = (pieces: Pieces) => pieces.reduce((open, piece) => Math.max(0, open + depthStep(piece)), 0);
export const closeBrackets = (pieces: Pieces): Pieces => [...pieces, ...Array<Piece>(openBrackets(pieces)).fill(')')];

const isInNumber = (pieces: Pieces, at: number) =>
  isNumeric(pieces[at]) || (pieces[at] === '−' && pieces[at - 1] === 'E');

/** Where the number that reaches up to `end` starts, or `end` if there is none. */
export function numberStart(pieces: Pieces, end: number): number {
  while (isInNumber(pieces, end - 1)) end--;
  return end;
}

export function numberEnd(pieces: Pieces, start: number): number {
  while (isInNumber(pieces, start)) start++;
  return start;
}

/** The number at either end as far as it is keyed, or '' if there is none. */
export const leadingNumber = (pieces: Pieces) => pieces.slice(0, numberEnd(pieces, 0)).join('');
export const trailingNumber = (pieces: Pieces) => pieces.slice(numberStart(pieces, pieces.length)).join('');

export const awaitsExponent = (number: string) => /E−?$/.test(number);
export const missingExponent = (at: number) => unreadable('The exponent needs its digits.', at);

/** Where the last value starts: a number, a constant or a bracket, with its root signs and postfixes. */
export function valueStart(pieces: Pieces): number {
  let start = dropTrailing(pieces, isPostfix).length - 1;
  if (isNumeric(pieces[start])) start = numberStart(pieces, start);
  for (let depth = depthStep(pieces[start]); depth < 0 && start > 0;) depth += depthStep(pieces[--start]);
  while (isRoot(pieces[start - 1])) start--;
  return Math.max(0, start);
}

export const usesAngle = (pieces: Pieces) => pieces.some((piece) => isCall(piece) && /sin|cos|tan/.test(piece));

export const writeShown = ({ text, rounded }: Shown, style: NumberStyle) =>
  (rounded ? '≈' : '') + localize(text, style);
