import { create } from 'zustand';

import type { CalcSettings } from '@/lib/calculator';
import { EMPTY_EDITOR, pressKey, type Editor, type Key } from '@/lib/calculator/editor';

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

export const press = (key: Key) =>
  useCalculator.setState(({ editor, settings }) => ({ editor: pressKey(editor, key, settings) }));

export const toggleMode = () => useCalculator.setState(({ scientific }) => ({ scientific: !scientific }));

export const toggleAngle = () =>
  useCalculator.setState(({ editor, settings }) => ({
    settings: { ...settings, angle: settings.angle === 'deg' ? 'rad' : 'deg' },
    // An error such as tan(90) may not hold in the other unit.
    editor: { ...editor, error: undefined },
  }));
