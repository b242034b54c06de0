/** Keeps the expression in progress over a restart. It is not in SQLite, so that it works when that does not. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Editor } from '@/lib/calculator/editor';

import { useCalculator } from './calculator';

const KEY = 'calculator';

type Draft = Omit<Editor, 'error'> & { scientific: boolean };

let timer: ReturnType<typeof setTimeout> | undefined;

function save(): void {
  const { editor, scientific } = useCalculator.getState();
  const draft: Draft = { pieces: editor.pieces, tail: editor.tail, result: editor.result, scientific };
  const isFresh = editor.pieces.length === 0 && !scientific;
  // The expression is still on screen if this fails.
  (isFresh ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, JSON.stringify(draft))).catch(() => undefined);
}

useCalculator.subscribe(() => {
  // After the key press has been drawn.
  clearTimeout(timer);
  timer = setTimeout(save);
});

export async function loadDraft(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY);
  if (!stored) return;
  const { scientific, ...editor } = JSON.parse(stored) as Draft;
  useCalculator.setState({ editor, scientific });
}
