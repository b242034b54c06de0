/** The calculator as the widgets and the watch use it: a tap goes in, and text and a message come out. */
import { describeError, type CalcSettings } from '@/lib/calculator';
import { preview, pressKey, type Editor, type Key } from '@/lib/calculator/editor';
import { writePieces, writeShown } from '@/lib/calculator/pieces';
import { PLAIN_STYLE } from '@/lib/decimal';

import type { Message, Punch, Stamp } from './messages';
import type { Setup } from './setup';

export type Tap = { kind: 'key'; key: Key } | Punch;

export function applyTap(
  before: Editor,
  tap: Tap,
  settings: CalcSettings,
  stamp: Stamp,
): { editor: Editor; messages: Message[] } {
  if (tap.kind === 'clock') return { editor: before, messages: [{ ...tap, ...stamp }] };
  const editor = pressKey(before, tap.key, settings);
  if (!editor.result || before.result) return { editor, messages: [] };
  const expression = writePieces(editor.pieces, PLAIN_STYLE);
  return { editor, messages: [{ kind: 'result', ...stamp, expression, result: editor.result }] };
}

/** The two lines of a small display. */
export interface Readout {
  /** The expression, or the cause of an error. */
  line: string;
  figure: string;
  /** False for a preview. */
  isFinal: boolean;
}

export function readOut({ pieces, result, error }: Editor, { settings, style }: Setup): Readout {
  if (error) return { line: describeError(error), figure: 'Error', isFinal: true };
  if (pieces.length === 0) return { line: '', figure: '0', isFinal: false };
  // A result is worked out again, because it may have been on show since before the settings changed.
  const shown = preview(pieces, settings);
  return {
    line: writePieces(pieces, style) + (result ? ' =' : ''),
    figure: shown ? writeShown(shown, style) : '',
    isFinal: result !== undefined,
  };
}
