/** What each key does to the calculator, as a pure reducer. The rules are in docs/calculator.md. */
import type { CalcSettings } from './calculate';
import { withDecimals } from './details';
import { attempt, describeError, type CalcError } from './errors';
import { keep, type KeptResult } from './keep';
import { MAX_LENGTH, tooLong } from './limits';
import {
  awaitsExponent,
  closeBrackets,
  completesValue,
  isCall,
  isNumeric,
  isResult,
  lastOf,
  missingExponent,
  needsValue,
  numberEnd,
  numberStart,
  trailingNumber,
  usesAngle,
  type Pieces,
  type Stroke,
} from './pieces';
import { evaluatePieces } from './sum/reading';
import { piecesOf, strokesOf } from './sum/reuse';
import { addStroke, enclose, settle } from './sum/strokes';

export type Key = Stroke | 'clear' | 'backspace' | '=';

/** All but `pieces` and `tail` last only until the next edit. */
export interface Editor {
  pieces: Pieces;
  /** How many pieces stand after the cursor. */
  tail?: number;
  /** What = gave. */
  result?: KeptResult;
  error?: CalcError;
  /** The function keys pressed since =. They have taken its result, but give it up if a number follows. */
  calls?: Pieces;
  /** A remark on the latest edit, such as why it was refused. */
  note?: string;
  /** Whether the latest edit took away something that the person may want back. */
  hasDiscarded?: boolean;
}

export const EMPTY_EDITOR: Editor = { pieces: [] };

/** No negative number is meant to follow these. */
const UNSIGNED_CALLS = new Set<unknown>(['√(', 'ln(', 'log(']);

const cursorOf = ({ pieces, tail = 0 }: Editor) => pieces.length - tail;

/** Puts another sum in the place of the editor's. */
export const replaceSum = (editor: Editor, pieces: Pieces): Editor =>
  editor.pieces.length > 0 ? { pieces, hasDiscarded: true } : { pieces };

/** If `edit` throws a CalcError, the editor stays as it is, with the cause as its note. */
export function tryEdit(editor: Editor, edit: () => Editor): Editor {
  const edited = attempt(edit);
  return edited.ok ? edited.value : refuse(editor, edited.error);
}

export const refuse = (editor: Editor, cause: CalcError): Editor => ({ ...editor, note: describeError(cause) });

function around(before: Pieces, rest: Pieces): Editor {
  if (before.length + rest.length > MAX_LENGTH) throw tooLong();
  return rest.length > 0 ? { pieces: before.concat(rest), tail: rest.length } : { pieces: before };
}

/** Rewrites what stands before the cursor. Throws a CalcError if the sum grows too long. */
export function editAtCursor(editor: Editor, change: (before: Pieces, rest: Pieces) => Pieces): Editor {
  const { pieces, hasDiscarded } = editor;
  const rest = pieces.slice(cursorOf(editor));
  return { ...around(change(pieces.slice(0, cursorOf(editor)), rest), rest), hasDiscarded };
}

/** The sum that a new value goes into. After = that is a fresh one. */
export function readyForValue(editor: Editor): Editor {
  const { pieces, tail, result, error, calls } = editor;
  if (error) return replaceSum(editor, []);
  return result ? EMPTY_EDITOR : calls ? { pieces: calls } : { pieces, tail };
}

/** Puts `value` in the place of the number or earlier result that the cursor touches, or else at the cursor. */
function replaceNumber(editor: Editor, value: Pieces): Editor {
  const { pieces } = editor;
  const cursor = cursorOf(editor);
  let [from, to] = [numberStart(pieces, cursor), numberEnd(pieces, cursor)];
  if (isResult(pieces[cursor - 1])) [from, to] = [cursor - 1, cursor];
  else if (from === to && isResult(pieces[cursor])) to++;

  // An implied × is written out, so that no two numbers run together.
  const before = pieces.slice(0, from).concat(completesValue(pieces[from - 1]) ? ['×'] : [], value);
  const rest: Pieces = isNumeric(pieces[to]) ? ['×', ...pieces.slice(to)] : pieces.slice(to);
  return { ...around(before, rest), hasDiscarded: editor.hasDiscarded || from < to };
}

/** The sum that `stroke` goes into. */
function readyFor(editor: Editor, stroke: Stroke): Editor {
  const { pieces, tail, result, error, calls } = editor;
  if (result) return needsValue(stroke) || stroke === 'E' ? { pieces: piecesOf(result) } : EMPTY_EDITOR;

  const isSign = stroke === '−' && !(calls && UNSIGNED_CALLS.has(lastOf(calls)));
  if (needsValue(stroke) && !isSign) return error ? { pieces: closeBrackets(pieces) } : { pieces, tail };

  const ready = readyForValue(editor);
  const last = ready.pieces[cursorOf(ready) - 1];
  // Digits carry on a short result. A long one has no last digit for them to follow, so they take its place.
  return isResult(last) && isNumeric(stroke) && stroke !== 'E' ? replaceNumber(ready, strokesOf(last) ?? []) : ready;
}

function pressStroke(editor: Editor, stroke: Stroke): Editor {
  const { pieces, result, calls } = editor;
  if (result && stroke === ')') return editor;
  if (isCall(stroke) && (result || calls))
    return { ...around(enclose(result ? piecesOf(result) : pieces, stroke), []), calls: [...(calls ?? []), stroke] };
  return editAtCursor(readyFor(editor, stroke), (before, rest) => addStroke(before, stroke, rest));
}

function finish({ pieces, tail = 0 }: Editor, settings: CalcSettings): Editor {
  const settled = settle(pieces);
  if (settled.length === 0) return { pieces, tail };
  const kept = evaluatePieces(settled, (tree) => keep(tree, settings));
  if (kept.ok) return { pieces: closeBrackets(settled), result: kept.value };
  return { ...placeCursor({ pieces: settled }, tail > 0 ? pieces.length - tail : Infinity), error: kept.error };
}

export function pressKey(editor: Editor, key: Key, settings: CalcSettings): Editor {
  const { pieces, tail, result } = editor;
  if (key === 'clear') return replaceSum(editor, []);
  if (key === 'backspace') return { pieces: pieces.filter((_, at) => at !== cursorOf(editor) - 1), tail };
  if (key === '=') return result ? { pieces, result } : finish(editor, settings);
  return tryEdit(editor, () => pressStroke(editor, key));
}

/** Puts the cursor after `count` pieces. After =, that opens the sum for editing again. */
export function placeCursor({ pieces }: Editor, count: number): Editor {
  return { pieces, tail: pieces.length - Math.min(pieces.length, Math.max(0, count)) };
}

export const moveCursor = (editor: Editor, by: number) => placeCursor(editor, cursorOf(editor) + by);

/** Puts an earlier result at the cursor, in the place of any number there. */
export function insertResult(editor: Editor, result: KeptResult): Editor {
  const ready = readyForValue(editor);
  if (awaitsExponent(trailingNumber(ready.pieces.slice(0, cursorOf(ready))))) return refuse(editor, missingExponent(0));
  return tryEdit(editor, () => replaceNumber(ready, piecesOf(result)));
}

/** What = gave, as it would be under these settings. */
export function withSettings(editor: Editor, settings: CalcSettings): Editor {
  const { pieces, result, error } = editor;
  if ((result || error) && usesAngle(pieces)) return finish(editor, settings);
  return result ? { pieces, result: withDecimals(result, settings.decimals) } : editor;
}
