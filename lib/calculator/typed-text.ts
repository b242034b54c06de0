/** Pasted text and hardware keys, as the pieces and keys of the editor. */
import type { Editor, Key } from './editor';
import { attempt, CalcError } from './errors';
import { MAX_LENGTH, tooLong } from './limits';
import { parse } from './parser';
import { awaitsExponent, isNumeric, trailingNumber, type Piece, type Stroke } from './pieces';
import { readTokens, type ReadOptions } from './reader';
import type { Token } from './tokens';

function toStrokes(token: Token): Stroke[] {
  if (token.kind !== 'number') return [token.kind as Stroke];
  return [...token.text.replace(/^\./, '0.').replace('E+', 'E').replace('-', '−')] as Stroke[];
}

/** `text` must be a whole expression. Its tokens are kept as written, brackets and all. */
function readPieces(text: string, options: ReadOptions): Piece[] {
  const tokens = readTokens(text, options);
  parse(tokens, text.length);
  const pieces: Stroke[] = [];
  for (const stroke of tokens.flatMap(toStrokes)) {
    const last = pieces[pieces.length - 1];
    if (stroke === '(' && last && /^([a-z]{2,}|√|∛)$/.test(last)) pieces[pieces.length - 1] = `${last}(` as Stroke;
    else pieces.push(stroke);
  }
  return pieces;
}

/** Adds `text` to the expression. Text that cannot be read changes nothing, and the error says why. */
export function pasteText(editor: Editor, text: string, options: ReadOptions): Editor {
  const pasted = attempt(() => {
    const before = editor.result ? [] : editor.pieces;
    const added = readPieces(text, options);
    const number = trailingNumber(before);
    if (awaitsExponent(number)) throw new CalcError('unreadable', 0, 'the exponent needs its digits first');
    if (number && isNumeric(added[0])) throw new CalcError('unreadable', 0, 'two numbers side by side');
    if (before.length + added.length > MAX_LENGTH) throw tooLong();
    return [...before, ...added];
  });
  return pasted.ok ? { pieces: pasted.value } : { ...editor, error: pasted.error };
}

const NAMED_KEYS = new Map<string, Key>([
  ['Enter', '='],
  ['=', '='],
  ['Backspace', 'backspace'],
  ['Escape', 'clear'],
  ['.', '.'],
  [',', '.'],
  ['E', 'E'],
  ['√', '√('],
  ['∛', '∛('],
]);

/** The calculator key for a keyboard event's `key`, if it has one. */
export function keyOfKeyboard(name: string): Key | undefined {
  const named = NAMED_KEYS.get(name);
  if (named || name.length > 1) return named;
  const read = attempt(() => readTokens(name, { decimalMark: '.' }));
  return read.ok ? read.value.flatMap(toStrokes)[0] : undefined;
}
