/** The expression being keyed in: one piece for each key press, so that backspace undoes one. */
import { endsGroup, localize, type NumberStyle } from '@/lib/decimal/number-style';

import type { Shown } from './calculate';
import { attempt, CalcError, type Outcome } from './errors';
import type { KeptValue } from './kept-value';
import { parse } from './parser';
import type { ConstantName, FunctionName, Operator, PostfixSign, RootSign, Token } from './tokens';
import type { Tree } from './tree';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type Stroke =
  Digit | '.' | 'E' | Operator | PostfixSign | ConstantName | RootSign | '(' | ')' | `${FunctionName | RootSign}(`;

/** An earlier result: its full value, and the text that stands for it. */
export interface ResultPiece extends Shown {
  value: KeptValue;
}

export type Piece = Stroke | ResultPiece;

export const isNumeric = (piece: Piece | undefined): piece is Digit | '.' | 'E' =>
  typeof piece === 'string' && '0123456789.E'.includes(piece);
export const isOperator = (piece: Piece | undefined) => typeof piece === 'string' && '+−×÷^'.includes(piece);
export const isOpening = (piece: Piece | undefined) => typeof piece === 'string' && piece.endsWith('(');

export function openBrackets(pieces: readonly Piece[]): number {
  return Math.max(0, pieces.filter(isOpening).length - pieces.filter((piece) => piece === ')').length);
}

/** A number as far as it is typed, in plain ASCII, or any other piece. */
type Part = { at: number; number: string } | { at: number; piece: Piece };

function toParts(pieces: readonly Piece[]): Part[] {
  const parts: Part[] = [];
  pieces.forEach((piece, at) => {
    const last = parts[parts.length - 1];
    if (last && 'number' in last && piece === '−' && last.number.endsWith('E')) last.number += '-';
    else if (last && 'number' in last && isNumeric(piece)) last.number += piece;
    else parts.push(isNumeric(piece) ? { at, number: piece } : { at, piece });
  });
  return parts;
}

const numberOf = (part: Part | undefined) => (part && 'number' in part ? part.number : '');

/** The number at either end, or '' if there is none. */
export const leadingNumber = (pieces: readonly Piece[]) => numberOf(toParts(pieces)[0]);
export const trailingNumber = (pieces: readonly Piece[]) => numberOf(toParts(pieces).pop());

export const awaitsExponent = (number: string) => /E-?$/.test(number);

export const missingExponent = (at: number) => new CalcError('unreadable', at, 'the exponent needs its digits');

/** Editing at the cursor can leave anything, such as 1.23.4 once the + of 1.2+3.4 is gone. */
function numberToken(text: string, at: number): Token {
  if (/^(\d+\.?\d*|\.\d+)(E-?\d+)?$/.test(text)) return { kind: 'number', at, text };
  throw awaitsExponent(text) ? missingExponent(at) : new CalcError('unreadable', at, `“${text}” is not one number`);
}

function toTokens(part: Part): Token[] {
  const { at } = part;
  if ('number' in part) return [numberToken(part.number, at)];
  const { piece } = part;
  if (typeof piece !== 'string') return [{ kind: 'result', at, value: piece.value }];
  // What is left is a glyph, or a function's name and its bracket.
  const glyphs = piece.length > 1 ? [piece.slice(0, -1), '('] : [piece];
  return glyphs.map((kind) => ({ kind, at }) as Token);
}

export function parsePieces(pieces: readonly Piece[]): Outcome<Tree> {
  return attempt(() => parse(toParts(pieces).flatMap(toTokens), pieces.length));
}

export const writeShown = ({ text, rounded }: Shown, style: NumberStyle) =>
  (rounded ? '≈' : '') + localize(text, style);

function drawPart(part: Part, style: NumberStyle): string[] {
  if ('number' in part) {
    const wholeDigits = part.number.search(/\D|$/);
    return [...part.number].map((char, i) =>
      endsGroup(wholeDigits - 1 - i, style) ? char + style.groupMark : localize(char, style),
    );
  }
  if (typeof part.piece === 'string') return [part.piece];
  const text = writeShown(part.piece, style);
  return [part.piece.rounded || text.startsWith('−') ? `(${text})` : text];
}

/** The text of each piece, with its group mark after it and any implied × before it. */
export function drawPieces(pieces: readonly Piece[], style: NumberStyle): string[] {
  let afterValue = false;
  return toParts(pieces).flatMap((part) => {
    const piece = 'piece' in part ? part.piece : undefined;
    const continuesValue = isOperator(piece) || (typeof piece === 'string' && '%!²³)'.includes(piece));
    const texts = drawPart(part, style);
    if (afterValue && !continuesValue) texts[0] = `×${texts[0]}`;
    afterValue = !isOperator(piece) && !isOpening(piece) && piece !== '√' && piece !== '∛';
    return texts;
  });
}

export const writePieces = (pieces: readonly Piece[], style: NumberStyle) => drawPieces(pieces, style).join('');
