import { create } from 'zustand';

import type { CalcSettings } from '@/lib/calculator';
import { EMPTY_EDITOR, insertResult, pressKey, type Editor, type Key } from '@/lib/calculator/editor';
import { writePieces, type ResultPiece } from '@/lib/calculator/pieces';
import { pasteText } from '@/lib/calculator/typed-text';
import { PLAIN_STYLE } from '@/lib/decimal';
import { deviceNumberStyle } from '@/services/locale';

import { recordCalculation } from './history';

interface CalculatorState {
  editor: Editor;
  settings: CalcSettings;
  scientific: boolean;
}

export const useCalculator = create<CalculatorState>(() => ({
  editor: EMPTY_EDITOR,
  settings: { angle: 'deg', decimals: 10 },
  scientific: false,
}));

export function press(key: Key): void {
  const { editor: before, settings, scientific } = useCalculator.getState();
  const editor = pressKey(before, key, settings);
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

export const toggleAngle = () =>
  useCalculator.setState(({ editor, settings }) => ({
    settings: { ...settings, angle: settings.angle === 'deg' ? 'rad' : 'deg' },
    // An error such as tan(90) may not hold in the other unit.
    editor: { ...editor, error: undefined },
  }));
