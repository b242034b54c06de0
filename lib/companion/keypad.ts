/**
 * The calculator as the widgets and the watch use it: a tap goes in, and text and a message come out. Their editors
 * come from storage at every tap, so each is checked here.
 */
import { describeError, type CalcSettings } from '@/lib/calculator';
import { withDecimals } from '@/lib/calculator/details';
import { pressKey, type Editor, type Key } from '@/lib/calculator/editor';
import { writeShown } from '@/lib/calculator/pieces';
import { writePieces } from '@/lib/calculator/sum/drawing';
import { preview } from '@/lib/calculator/sum/preview';
import { toCalculation } from '@/lib/calculator/sum/record';
import { readEditor } from '@/lib/calculator/sum/stored';

import type { ClockPress, Message, Stamp } from './messages';
import type { Setup } from './setup';

export type Tap = { kind: 'key'; key: Key } | ClockPress;

export function applyTap(
  stored: unknown,
  tap: Tap,
  settings: CalcSettings,
  stamp: Stamp,
): { editor: Editor; messages: Message[] } {
  const before = readEditor(stored);
  if (tap.kind === 'clock') return { editor: before, messages: [{ ...tap, ...stamp }] };
  const editor = pressKey(before, tap.key, settings);
  if (!editor.result || before.result) return { editor, messages: [] };
  const calculation = toCalculation(editor.pieces, editor.result, settings.angle);
  return { editor, messages: [{ kind: 'result', ...stamp, ...calculation }] };
}

/** The two lines of a small display. */
export interface Readout {
  /** The expression, or the cause of an error. */
  line: string;
  figure: string;
  /** False for a preview. */
  isFinal: boolean;
}

export function readOut(stored: unknown, { settings, style }: Setup): Readout {
  const { pieces, result, error } = readEditor(stored);
  if (error) return { line: describeError(error), figure: 'Error', isFinal: true };
  if (pieces.length === 0) return { line: '', figure: '0', isFinal: false };
  // A result may have been on show since before the decimals setting changed.
  const shown = result ? withDecimals(result, settings.decimals) : preview(pieces, settings).shown;
  return {
    line: writePieces(pieces, style) + (result ? ' =' : ''),
    figure: shown ? writeShown(shown, style) : '',
    isFinal: result !== undefined,
  };
}
