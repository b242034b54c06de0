/** What each key does to the calculator, as a pure reducer. */
import { calculate, type CalcSettings, type Shown } from './calculate';
import { attempt, type CalcError } from './errors';
import { keep } from './keep';
import { MAX_LENGTH, tooLong } from './limits';
import {
  awaitsExponent,
  isOpening,
  isOperator,
  leadingNumber,
  missingExponent,
  openBrackets,
  parsePieces,
  trailingNumber,
  type Piece,
  type ResultPiece,
  type Stroke,
} from './pieces';
import type { Tree } from './tree';

export type Key = Stroke | 'root' | 'clear' | 'backspace' | '=';

export interface Editor {
  pieces: readonly Piece[];
  /** How many pieces stand after the cursor. */
  tail?: number;
  /** Set by =, until the next key. */
  result?: ResultPiece;
  error?: CalcError;
}

export const EMPTY_EDITOR: Editor = { pieces: [] };

/** Keys that work on the value before them. */
const isSuffix = (key: Key) => key === 'root' || '+−×÷^%!²³'.includes(key);

/** What = passes over at the end. */
const dangles = (piece: Piece | undefined) => isOperator(piece) || piece === 'E';

function dropTrailing(pieces: readonly Piece[], isDangling: (piece: Piece | undefined) => boolean): readonly Piece[] {
  let end = pieces.length;
  while (isDangling(pieces[end - 1])) end--;
  return pieces.slice(0, end);
}

/** `pieces` are those before the cursor, and `rest` those after it. */
function append(pieces: readonly Piece[], key: Stroke | 'root', rest: readonly Piece[]): readonly Piece[] {
  const number = trailingNumber(pieces);
  const last = pieces[pieces.length - 1];
  if (awaitsExponent(number) && !/^\d$/.test(key)) return key === '−' && last === 'E' ? [...pieces, key] : pieces;
  if ((key === '.' || key === 'E') && leadingNumber(rest).includes(key)) return pieces;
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
  const typed = dropTrailing(editor.pieces, dangles);
  if (editor.result || typed.length === 0) return editor;
  const failed = (error: CalcError) => ({ ...editor, error });
  const tree = parsePieces(typed);
  if (!tree.ok) return failed(tree.error);
  const shown = calculate(tree.value, settings);
  if (!shown.ok) return failed(shown.error);
  const kept = keep(tree.value, settings.angle);
  if (!kept.ok) return failed(kept.error);
  const closers = Array<Piece>(openBrackets(typed)).fill(')');
  return { pieces: [...typed, ...closers], result: { ...shown.value, value: kept.value } };
}

const cursorOf = ({ pieces, tail = 0 }: Editor) => pieces.length - tail;

/** Rewrites what stands before the cursor. If `change` throws a CalcError, only the error is new. */
export function editAtCursor(
  editor: Editor,
  change: (before: readonly Piece[], rest: readonly Piece[]) => readonly Piece[],
): Editor {
  const rest = editor.pieces.slice(cursorOf(editor));
  const changed = attempt(() => {
    const pieces = [...change(editor.result ? [] : editor.pieces.slice(0, cursorOf(editor)), rest), ...rest];
    if (pieces.length > MAX_LENGTH) throw tooLong();
    return pieces;
  });
  if (!changed.ok) return { ...editor, error: changed.error };
  return rest.length > 0 ? { pieces: changed.value, tail: rest.length } : { pieces: changed.value };
}

export function pressKey(editor: Editor, key: Key, settings: CalcSettings): Editor {
  const { pieces, tail, result } = editor;
  if (key === 'clear') return EMPTY_EDITOR;
  if (key === 'backspace') return editAtCursor({ pieces, tail }, (before) => before.slice(0, -1));
  if (key === '=') return finish(editor, settings);
  if (result && key === ')') return editor;
  return editAtCursor(editor, (before, rest) => append(result && isSuffix(key) ? [result] : before, key, rest));
}

/** Puts the cursor after `count` pieces. After =, that opens the expression for editing again. */
export function placeCursor({ pieces }: Editor, count: number): Editor {
  return { pieces, tail: pieces.length - Math.min(pieces.length, Math.max(0, count)) };
}

export const moveCursor = (editor: Editor, by: number) => placeCursor(editor, cursorOf(editor) + by);

/** Puts an earlier result at the cursor. */
export function insertResult(editor: Editor, result: ResultPiece): Editor {
  return editAtCursor(editor, (before) => {
    if (awaitsExponent(trailingNumber(before))) throw missingExponent(before.length);
    return [...before, result];
  });
}

/** The expression so far, without what dangles at the end. */
export function treeSoFar(pieces: readonly Piece[]): Tree | undefined {
  const tree = parsePieces(dropTrailing(pieces, (piece) => dangles(piece) || isOpening(piece)));
  return tree.ok ? tree.value : undefined;
}

/** The value so far. It is quiet about errors. */
export function preview(pieces: readonly Piece[], settings: CalcSettings): Shown | undefined {
  const tree = treeSoFar(pieces);
  const shown = tree && calculate(tree, settings);
  return shown?.ok ? shown.value : undefined;
}
