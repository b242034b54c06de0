/** A sum as text for a reader. */
import { endsGroup, type NumberStyle } from '@/lib/decimal/number-style';

import { isNumeric, isOpening, isResult, writeShown, type Pieces } from '../pieces';
import { ROOT_GLYPHS, spell, type Part } from './spelling';

/** Pieces that stay on one line. There is one text for each, starting with piece `from`. */
export interface Word {
  from: number;
  texts: string[];
}

/** A term of more pieces may not fit a narrow line, so it also breaks at × and ÷. */
const LONGEST_WORD = 18;

function drawNumber(strokes: string[], style: NumberStyle): string[] {
  const wholeDigits = strokes.join('').search(/\D|$/);
  return strokes.map((stroke, index) => {
    if (stroke === '.') return style.decimalMark;
    return endsGroup(wholeDigits - 1 - index, style) ? stroke + style.groupMark : stroke;
  });
}

function drawPiece({ from, to, first }: Part, pieces: Pieces, style: NumberStyle): string {
  if (!isResult(first)) return first === 'root' ? ROOT_GLYPHS : first;
  const isBracketed = isOpening(pieces[from - 1]) && pieces[to] === ')';
  const text = writeShown(first, style);
  return first.text.startsWith('-') && !isBracketed ? `(${text})` : text;
}

/** The sum in the words between which a line may break. Each starts with its operator. */
export function drawWords(pieces: Pieces, style: NumberStyle): Word[] {
  const texts: string[] = [];
  const starts = pieces.length > 0 ? [0] : [];
  let factorStart = 0;
  for (const part of spell(pieces)) {
    const { from, to, first, joins, lead, trail } = part;
    if (isNumeric(first)) texts.push(...drawNumber(pieces.slice(from, to) as string[], style));
    else texts.push(drawPiece(part, pieces, style));
    if (lead) texts[from] = lead + texts[from];
    if (trail) texts[to - 1] += trail;

    if (joins) factorStart = from;
    const wordStart = starts[starts.length - 1] ?? 0;
    const startsTerm = joins && (first === '+' || first === '−');
    if (factorStart > wordStart && (startsTerm || to - wordStart > LONGEST_WORD)) starts.push(factorStart);
  }
  return starts.map((from, index) => ({ from, texts: texts.slice(from, starts[index + 1]) }));
}

export const writeWords = (words: Word[]) => words.map(({ texts }) => texts.join('')).join('');
export const writePieces = (pieces: Pieces, style: NumberStyle) => writeWords(drawWords(pieces, style));

/** The brackets that close themselves at the end of a drawn sum. */
export const missingClosers = (drawn: string) =>
  ')'.repeat(Math.max(0, drawn.split('(').length - drawn.split(')').length));
