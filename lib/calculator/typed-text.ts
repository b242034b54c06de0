/** Pasted text and the hardware keyboard. Both go through the one reader. */
import type { CalcSettings } from './calculate';
import { editAtCursor, pressKey, readyForValue, refuse, tryEdit, type Editor, type Key } from './editor';
import { attempt, sideBySide, unreadable, type CalcError } from './errors';
import { parse } from './parser';
import {
  awaitsExponent,
  closeBrackets,
  completesValue,
  isCall,
  isInfix,
  isNumeric,
  isOpening,
  isResult,
  lastOf,
  missingExponent,
  trailingNumber,
  valueStart,
  type Piece,
  type Pieces,
  type Stroke,
} from './pieces';
import { enclose } from './sum/strokes';
import { readTokens, type ReadOptions } from './text/reader';
import { isFunction, isRoot, type Token } from './tokens';

/** A function's name and its bracket are one stroke, as on the keypad. */
function toStrokes(tokens: readonly Token[]): Stroke[] {
  const strokes: string[] = [];
  for (const token of tokens) {
    const last = strokes[strokes.length - 1] ?? '';
    if (token.kind === 'number') strokes.push(...token.text.replace('E+', 'E').replace('-', '−'));
    else if (token.kind === '(' && (isFunction(last) || isRoot(last))) strokes[strokes.length - 1] += '(';
    // As a key, the + of 2sin(+30) would end the function.
    else if (token.kind !== '+' || !last.endsWith('(')) strokes.push(token.kind);
  }
  return strokes as Stroke[];
}

const isFigure = (piece: Piece | undefined) => isNumeric(piece) || isResult(piece);

/** A pasted sum keeps its value: 1+2 after 3× is 3×(1+2). Only a sign straight after a value carries that value on. */
function fitIn(pasted: Pieces, before: Piece | undefined, after: Piece | undefined): Pieces {
  if (!before && !after) return pasted;
  const closed = closeBrackets(pasted);
  const isSigned = isInfix(closed[0]);
  const standsAlone = (!before || isOpening(before)) && (!after || after === ')');
  const isOneValue = valueStart(closed) === (isSigned && !after ? 1 : 0);
  return standsAlone || isOneValue || (isSigned && completesValue(before)) ? closed : enclose(closed);
}

/** Puts `text`, a whole sum, at the cursor. Text that cannot be read changes nothing, and the note says why. */
export function pasteText(editor: Editor, text: string, options: ReadOptions): Editor {
  const addText = (before: Pieces, [after]: Pieces) => {
    if (text.trim() === '') throw unreadable('There is no text to paste.', 0);
    const tokens = readTokens(text, options);
    parse(tokens, text.length);
    const pasted = toStrokes(tokens);
    if (awaitsExponent(trailingNumber(before))) throw missingExponent(0);
    if ([lastOf(before), pasted[0]].every(isFigure) || [lastOf(pasted), after].every(isFigure)) throw sideBySide(0);
    return before.concat(fitIn(pasted, lastOf(before), after));
  };
  return tryEdit(editor, () => editAtCursor(readyForValue(editor), addText));
}

/** Characters typed in a row. They are read as one text, since a later one may change what they mean: `1,23`, then `4`. */
export interface Typing {
  /** The editor as it was before them. */
  before: Editor;
  text: string;
  /** The keys that they came to. */
  keys?: readonly Stroke[];
  /** Why they cannot be read yet. Until they can, they are shown as typed and are not in the editor. */
  fault?: CalcError;
}

export interface Input {
  editor: Editor;
  typing?: Typing;
}

function readKeys(text: string, options: ReadOptions): Stroke[] {
  // A lone mark starts a number such as .5.
  if (/(^|[^\d.,])[.,]$/.test(text)) return [...readKeys(text.slice(0, -1), options), '.'];
  const tokens = readTokens(text, options);
  tokens.forEach(({ kind, at }, index) => {
    if (kind === 'number' && tokens[index - 1]?.kind === 'number') throw sideBySide(at);
  });
  return toStrokes(tokens);
}

function retype({ editor, typing }: Input, text: string, options: CalcSettings & ReadOptions): Input {
  const before = typing?.before ?? editor;
  const read = attempt(() => readKeys(text, options));
  // Only the first character after Error discards the failed sum.
  const ready = { ...readyForValue(before), hasDiscarded: editor.error !== undefined };
  if (!read.ok) return { editor: ready, typing: { before, text, fault: read.error } };

  const keys = read.value;
  const pressed = typing?.keys?.every((key, index) => key === keys[index]) ? typing.keys.length : 0;
  // A typed function brings its own operand, so it does not take the last result as its key does.
  const start = pressed > 0 ? editor : isCall(keys[0]) ? ready : before;
  return {
    editor: keys.slice(pressed).reduce((state, key) => pressKey(state, key, options), start),
    typing: { before, text, keys },
  };
}

/** One character from a hardware keyboard. */
export function typeCharacter(input: Input, char: string, options: CalcSettings & ReadOptions): Input {
  return retype(input, (input.typing?.text ?? '') + char, options);
}

/** Any other edit. Typed text that cannot be read has to be mended or cleared first, so that none is dropped. */
export function applyEdit({ editor, typing }: Input, edit: (editor: Editor) => Editor): Input {
  return typing?.fault ? { editor: refuse(editor, typing.fault), typing } : { editor: edit(editor) };
}

export function applyKey(input: Input, key: Key, options: CalcSettings & ReadOptions): Input {
  const { typing } = input;
  if (key === 'clear' && typing?.fault) return { editor: { pieces: [], hasDiscarded: true } };
  if (key === 'backspace' && typing?.fault) return retype(input, [...typing.text].slice(0, -1).join(''), options);
  return applyEdit(input, (editor) => pressKey(editor, key, options));
}
