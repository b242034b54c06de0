import type { AngleUnit, KeptResult } from '@/lib/calculator';
import {
  EMPTY_EDITOR,
  insertResult,
  moveCursor,
  placeCursor,
  replaceSum,
  withSettings,
  type Editor,
  type Key,
} from '@/lib/calculator/editor';
import type { Pieces } from '@/lib/calculator/pieces';
import { toCalculation } from '@/lib/calculator/sum/record';
import { readEditor } from '@/lib/calculator/sum/stored';
import { applyEdit, applyKey, pasteText, typeCharacter, type Input } from '@/lib/calculator/typed-text';
import { deviceNumberStyle } from '@/services/locale';

import { createKeptStore } from './create-store';
import { recordCalculation } from './history';
import { changeSettings, useSettings } from './settings';

const UNDO_LIMIT = 20;

interface CalculatorState extends Input {
  scientific: boolean;
  /** What Undo brings back, the latest first. It is offered until a sum is finished. */
  discarded: Input[];
  /** The angle unit in which the result on show went into History, if it depends on one. */
  savedIn?: AngleUnit;
}

export const useCalculator = createKeptStore<CalculatorState>(
  { editor: EMPTY_EDITOR, scientific: false, discarded: [] },
  {
    name: 'calculator',
    version: 1,
    keep: ({ editor: { pieces, tail, result, error }, scientific }) => ({ pieces, tail, result, error, scientific }),
    restore: (stored) => ({
      editor: withSettings(readEditor(stored), useSettings.getState()),
      scientific: Object(stored).scientific === true,
    }),
  },
);

const { getState, setState } = useCalculator;
const options = () => ({ ...useSettings.getState(), groupMark: deviceNumberStyle.groupMark });

function take({ editor: { hasDiscarded, ...editor }, typing }: Input): void {
  const before = getState();
  const discarded = hasDiscarded
    ? [{ editor: before.editor, typing: before.typing }, ...before.discarded].slice(0, UNDO_LIMIT)
    : before.discarded;
  setState({ editor, typing, discarded });
}

const edit = (change: (editor: Editor) => Editor) => take(applyEdit(getState(), change));

export function press(key: Key): void {
  const before = getState();
  take(applyKey(before, key, options()));
  const { pieces, result } = getState().editor;
  const { angle } = useSettings.getState();
  const isSaved = before.editor.result && (before.savedIn ?? angle) === angle;
  if (key !== '=' || !result || isSaved) return;
  const calculation = toCalculation(pieces, result, angle);
  setState({ discarded: [], savedIn: calculation.angle });
  void recordCalculation({ ...calculation, mode: before.scientific ? 'scientific' : 'standard' });
}

export const type = (char: string) => take(typeCharacter(getState(), char, options()));
export const paste = (text: string) => edit((editor) => pasteText(editor, text, deviceNumberStyle));
export const reuseResult = (result: KeptResult) => edit((editor) => insertResult(editor, result));
export const putCursor = (count: number) => edit((editor) => placeCursor(editor, count));
export const stepCursor = (by: number) => edit((editor) => moveCursor(editor, by));

/** Brings back a sum to edit, and with it the angle unit that it depends on. */
export function recallSum(pieces: Pieces, angle?: AngleUnit): void {
  const switches = angle !== undefined && angle !== useSettings.getState().angle;
  if (switches) void changeSettings({ angle });
  const note = switches ? `Switched to ${angle.toUpperCase()} for this sum` : undefined;
  take({ editor: { ...replaceSum(getState().editor, pieces), note } });
}

/** Lets Undo return to the sum as it stands now. */
export function markForUndo(): void {
  const { editor, typing } = getState();
  take({ editor: { ...editor, hasDiscarded: editor.pieces.length > 0 }, typing });
}

export function undo(): void {
  const [latest, ...discarded] = getState().discarded;
  if (latest) setState({ editor: withSettings(latest.editor, options()), typing: latest.typing, discarded });
}

export const setScientific = (scientific: boolean) => setState({ scientific });
export const toggleAngle = () => changeSettings({ angle: useSettings.getState().angle === 'deg' ? 'rad' : 'deg' });

useSettings.subscribe((settings, before) => {
  if (settings.angle !== before.angle || settings.decimals !== before.decimals)
    setState(({ editor }) => ({ editor: withSettings(editor, settings) }));
});
