import { EMPTY_EDITOR, insertResult, pressKey, type Editor, type Key } from '@/lib/calculator/editor';
import { writePieces, type ResultPiece } from '@/lib/calculator/pieces';
import { pasteText } from '@/lib/calculator/typed-text';
import { PLAIN_STYLE } from '@/lib/decimal';
import { deviceNumberStyle } from '@/services/locale';

import { createStore } from './create-store';
import { recordCalculation } from './history';
import { changeSettings, useSettings } from './settings';

interface CalculatorState {
  editor: Editor;
  scientific: boolean;
}

export const useCalculator = createStore<CalculatorState>({ editor: EMPTY_EDITOR, scientific: false });

export function press(key: Key): void {
  const { editor: before, scientific } = useCalculator.getState();
  const editor = pressKey(before, key, useSettings.getState());
  useCalculator.setState({ editor });
  if (editor.result && !before.result) {
    const mode = scientific ? 'scientific' : 'standard';
    void recordCalculation({ expression: writePieces(editor.pieces, PLAIN_STYLE), result: editor.result, mode });
  }
}

export const paste = (text: string) =>
  useCalculator.setState(({ editor }) => ({ editor: pasteText(editor, text, deviceNumberStyle) }));

export const reuseResult = (result: ResultPiece) =>
  useCalculator.setState(({ editor }) => ({ editor: insertResult(editor, result) }));

export const toggleMode = () => useCalculator.setState(({ scientific }) => ({ scientific: !scientific }));

export const toggleAngle = () => changeSettings({ angle: useSettings.getState().angle === 'deg' ? 'rad' : 'deg' });
