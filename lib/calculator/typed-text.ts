/** Pasted text and the hardware keyboard. Both go through the one reader. */
import type { CalcSettings } from './calculate';
import { editAtCursor, EMPTY_EDITOR, pressKey, type Editor, type Key } from './editor';
import { attempt, CalcError } from './errors';
import { parse } from './parser';
import { awaitsExponent, isNumeric, leadingNumber, missingExponent, trailingNumber, type Stroke } from './pieces';
import { readTokens, type ReadOptions } from './reader';
import { FUNCTION_NAMES, type Token } from './tokens';

const isFunction = (stroke: string) => FUNCTION_NAMES.some((name) => name === stroke);
const sideBySide = (at: number) => new CalcError('unreadable', at, 'two numbers side by side');

/** A function's name and its bracket are one stroke, as on the keypad. */
function toStrokes(tokens: readonly Token[]): Stroke[] {
  const strokes: string[] = [];
  for (const token of tokens) {
    const last = strokes[strokes.length - 1] ?? '';
    if (token.kind === 'number') strokes.push(...token.text.replace('E+', 'E').replace('-', '−'));
    else if (token.kind === '(' && (isFunction(last) || last === '√' || last === '∛'))
      strokes[strokes.length - 1] += '(';
    else strokes.push(token.kind);
  }
  return strokes as Stroke[];
}

/** Puts `text`, a whole expression, at the cursor. Text that cannot be read changes nothing, and the error says why. */
export function pasteText(editor: Editor, text: string, options: ReadOptions): Editor {
  return editAtCursor(editor, (before, rest) => {
    if (text.trim() === '') throw new CalcError('unreadable', 0, 'there is no text to paste');
    const tokens = readTokens(text, options);
    parse(tokens, text.length);
    const added = toStrokes(tokens);
    const number = trailingNumber(before);
    if (awaitsExponent(number)) throw missingExponent(0);
    if ((number && isNumeric(added[0])) || (leadingNumber(rest) && trailingNumber(added))) throw sideBySide(0);
    return [...before, ...added];
  });
}

/** Characters whose meaning the next one may change, as with `1,23` before `4`, or `2e` before `3`. */
export interface Typing {
  /** The editor as it was before them. */
  before: Editor;
  text: string;
  /** Why they cannot be read yet. Until they can, they are shown as typed and are not in the editor. */
  fault?: CalcError;
}

export interface Input {
  editor: Editor;
  typing?: Typing;
}

/** No later character changes how text that ends in one of these is read. */
const SETTLED = /([()/^%!]|(^|[^e])[-+])$/i;

function readKeys(text: string, options: ReadOptions): Key[] {
  // A lone mark starts a number such as .5.
  if (/(^|[^\d.,])[.,]$/.test(text)) return [...readKeys(text.slice(0, -1), options), '.'];
  const tokens = readTokens(text, options);
  tokens.forEach(({ kind, at }, index) => {
    const next = tokens[index + 1]?.kind;
    if (kind === 'number' && next === 'number') throw sideBySide(at);
    if (isFunction(kind) && next !== '(') throw new CalcError('unreadable', at, `“(” must follow “${kind}”`);
  });
  return toStrokes(tokens);
}

function retype(before: Editor, text: string, options: CalcSettings & ReadOptions): Input {
  const keys = attempt(() => readKeys(text, options));
  if (!keys.ok) {
    const editor = before.result ? EMPTY_EDITOR : { ...before, error: undefined };
    return { editor, typing: { before, text, fault: keys.error } };
  }
  const editor = keys.value.reduce((pressed, key) => pressKey(pressed, key, options), before);
  return SETTLED.test(text) ? { editor } : { editor, typing: { before, text } };
}

/** One character from a hardware keyboard. */
export function typeCharacter({ editor, typing }: Input, char: string, options: CalcSettings & ReadOptions): Input {
  return retype(typing?.before ?? editor, (typing?.text ?? '') + char, options);
}

/** Any other edit. Typed text that cannot be read has to be mended or cleared first, so that none is dropped. */
export function applyEdit({ editor, typing }: Input, edit: (editor: Editor) => Editor): Input {
  return typing?.fault ? { editor: { ...editor, error: typing.fault }, typing } : { editor: edit(editor) };
}

export function applyKey(input: Input, key: Key, options: CalcSettings & ReadOptions): Input {
  const { typing } = input;
  if (key === 'clear') return { editor: EMPTY_EDITOR };
  if (key === 'backspace' && typing?.fault)
    return retype(typing.before, [...typing.text].slice(0, -1).join(''), options);
  return applyEdit(input, (editor) => pressKey(editor, key, options));
}
