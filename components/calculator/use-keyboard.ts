import { useFocusEffect } from 'expo-router';
import { Platform } from 'react-native';

import { writeShown } from '@/lib/calculator/pieces';
import { preview } from '@/lib/calculator/sum/preview';
import { copyFigure } from '@/services/clipboard';
import { paste, press, putCursor, stepCursor, type, undo, useCalculator } from '@/store/calculator';
import { UNGROUPED, useSettings } from '@/store/settings';

const COMMANDS = new Map<string, () => void>([
  ['Enter', () => press('=')],
  ['=', () => press('=')],
  ['Backspace', () => press('backspace')],
  ['Escape', () => press('clear')],
  ['ArrowLeft', () => stepCursor(-1)],
  ['ArrowRight', () => stepCursor(1)],
  ['Home', () => putCursor(0)],
  ['End', () => putCursor(Infinity)],
]);

const isInDialog = () => document.querySelector('[aria-modal=true]') !== null;

/** Set by Tab, and until the next typing or click: Enter and Space then press the control that has the focus. */
let isTabbing = false;
const stopTabbing = () => (isTabbing = false);

function onKey(event: KeyboardEvent): void {
  const { key } = event;
  if (key === 'Tab') isTabbing = true;
  if (isInDialog()) return;
  const isShortcut = event.metaKey || (event.ctrlKey && !event.altKey) || (event.altKey && key.length > 1);
  if (isShortcut && key === 'z') undo();
  if (isShortcut || (isTabbing && (key === 'Enter' || key === ' '))) return;
  const command = COMMANDS.get(key) ?? ([...key].length === 1 ? () => type(key) : undefined);
  if (!command) return;
  event.preventDefault();
  event.stopPropagation();
  stopTabbing();
  // Its focus ring would promise that Enter presses it.
  if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
  command();
}

const onPaste = (event: ClipboardEvent) => isInDialog() || paste(event.clipboardData?.getData('text') ?? '');

function onCopy(event: ClipboardEvent): void {
  const { pieces, result } = useCalculator.getState().editor;
  const shown = result ?? preview(pieces, useSettings.getState()).shown;
  if (!shown || document.getSelection()?.toString()) return;
  event.preventDefault();
  void copyFigure(writeShown(shown, UNGROUPED));
}

function listen() {
  if (Platform.OS !== 'web') return;
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('keydown', onKey, options);
  window.addEventListener('pointerdown', stopTabbing, options);
  window.addEventListener('paste', onPaste, options);
  window.addEventListener('copy', onCopy, options);
  return () => listening.abort();
}

/** On web, takes the hardware keyboard and its copy and paste while this screen is in front. */
export const useKeyboard = () => useFocusEffect(listen);
