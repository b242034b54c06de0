import { withDecimals } from '@/lib/calculator/details';
import { EMPTY_EDITOR, insertResult, moveCursor, placeCursor, type Editor, type Key } from '@/lib/calculator/editor';
import { writePieces, type ResultPiece } from '@/lib/calculator/pieces';
import { applyEdit, applyKey, pasteText, typeCharacter, type Input } from '@/lib/calculator/typed-text';
import { PLAIN_STYLE } from '@/lib/decimal';
import { deviceNumberStyle } from '@/services/locale';

import { createStore } from './create-store';
import { recordCalculation } from './history';
import { changeSettings, useSettings } from './settings';

export const useCalculator = createStore<Input & { scientific: boolean }>({ editor: EMPTY_EDITOR, scientific: false });

const { getState, setState } = useCalculator;
const options = () => ({ ...useSettings.getState(), decimalMark: deviceNumberStyle.decimalMark });
const take = ({ editor, typing }: Input) => setState({ editor, typing });
const edit = (change: (editor: Editor) => Editor) => take(applyEdit(getState(), change));

export function press(key: Key): void {
  const before = getState();
  take(applyKey(before, key, options()));
  const { pieces, result } = getState().editor;
  if (result && !before.editor.result && key === '=') {
    const mode = before.scientific ? 'scientific' : 'standard';
    void recordCalculation({ expression: writePieces(pieces, PLAIN_STYLE), result, mode });
  }
}

export const type = (char: string) => take(typeCharacter(getState(), char, options()));
export const paste = (text: string) => edit((editor) => pasteText(editor, text, deviceNumberStyle));
export const reuseResult = (result: ResultPiece) => edit((editor) => insertResult(editor, result));
export const putCursor = (count: number) => edit((editor) => placeCursor(editor, count));
export const stepCursor = (by: number) => edit((editor) => moveCursor(editor, by));

export const toggleMode = () => setState(({ scientific }) => ({ scientific: !scientific }));
export const toggleAngle = () => changeSettings({ angle: useSettings.getState().angle === 'deg' ? 'rad' : 'deg' });

useSettings.subscribe(({ angle, decimals }, before) => {
  if (angle === before.angle && decimals === before.decimals) return;
  // An error such as tan(90) may not hold in the other unit.
  setState(({ editor }) => ({
    editor: { ...editor, error: undefined, result: editor.result && withDecimals(editor.result, decimals) },
  }));
});
