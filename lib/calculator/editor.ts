/** What each key does to the calculator, as a pure reducer. */
import { calculate, type CalcSettings, type Shown } from './calculate';
import type { CalcError } from './errors';
import { keep } from './keep';
import { MAX_LENGTH, tooLong } from './limits';
import {
  awaitsExponent,
  isOpening,
  isOperator,
  openBrackets,
  parsePieces,
  trailingNumber,
  type Piece,
  type ResultPiece,
  type Stroke,
} from './pieces';

export type Key = Stroke | 'root' | 'clear' | 'backspace' | '=';

export interface Editor {
  pieces: readonly Piece[];
  /** Set by =, until the next key. */
  result?: ResultPiece;
  error?: CalcError;
}

export const EMPTY_EDITOR: Editor = { pieces: [] };

/** Keys that work on the value before them. */
const isSuffix = (key: Key) => key === 'root' || '+−×÷^%!²³'.includes(key);

function dropTrailing(pieces: readonly Piece[], isDangling: (piece: Piece | undefined) => boolean): readonly Piece[] {
  let end = pieces.length;
  while (isDangling(pieces[end - 1])) end--;
  return pieces.slice(0, end);
}

function append(pieces: readonly Piece[], key: Stroke | 'root'): readonly Piece[] {
  const number = trailingNumber(pieces);
  const last = pieces[pieces.length - 1];
  if (awaitsExponent(number) && !/^\d$/.test(key)) return key === '−' && last === 'E' ? [...pieces, key] : pieces;
  if (key === '.') return /[.E]/.test(number) ? pieces : number ? [...pieces, key] : [...pieces, '0', key];
  if (key === 'E') return number.includes('E') ? pieces : number ? [...pieces, key] : [...pieces, '1', key];
  if (/^\d$/.test(key) && number === '0') return [...pieces.slice(0, -1), key as Stroke];
  if (key === '−') return [...pieces, key];
  if (key === ')') return openBrackets(pieces) > 0 && !isOpening(last) && !isOperator(last) ? [...pieces, key] : pieces;
  const added: Stroke[] = key === 'root' ? ['^', '(', '1', '÷'] : [key];
  if (!isSuffix(key)) return [...pieces, ...added];

  const kept = dropTrailing(pieces, isOperator);
  if (kept.length === 0) return ['0', ...added];
  return isOpening(kept[kept.length - 1]) ? kept : [...kept, ...added];
}

function finish(editor: Editor, settings: CalcSettings): Editor {
  const typed = dropTrailing(editor.pieces, isOperator);
  if (editor.result || typed.length === 0) return editor;
  const failed = (error: CalcError) => ({ pieces: editor.pieces, error });
  const tree = parsePieces(typed);
  if (!tree.ok) return failed(tree.error);
  const shown = calculate(tree.value, settings);
  if (!shown.ok) return failed(shown.error);
  const kept = keep(tree.value, settings.angle);
  if (!kept.ok) return failed(kept.error);
  const closers = Array<Piece>(openBrackets(typed)).fill(')');
  return { pieces: [...typed, ...closers], result: { ...shown.value, value: kept.value } };
}

export function pressKey(editor: Editor, key: Key, settings: CalcSettings): Editor {
  if (key === 'clear') return EMPTY_EDITOR;
  if (key === 'backspace') return { pieces: editor.pieces.slice(0, -1) };
  if (key === '=') return finish(editor, settings);
  if (editor.result && key === ')') return editor;
  const before = !editor.result ? editor.pieces : isSuffix(key) ? [editor.result] : [];
  const pieces = append(before, key);
  return pieces.length > MAX_LENGTH ? { pieces: before, error: tooLong() } : { pieces };
}

/** Adds an earlier result to the expression in progress. */
export function insertResult(editor: Editor, result: ResultPiece): Editor {
  if (awaitsExponent(trailingNumber(editor.pieces)) && !editor.result) return editor;
  return { pieces: editor.result ? [result] : [...editor.pieces, result] };
}

/** The value so far. It passes over what dangles at the end, and is quiet about errors. */
export function preview(pieces: readonly Piece[], settings: CalcSettings): Shown | undefined {
  const tree = parsePieces(dropTrailing(pieces, (piece) => isOperator(piece) || isOpening(piece)));
  const shown = tree.ok ? calculate(tree.value, settings) : tree;
  return shown.ok ? shown.value : undefined;
}
