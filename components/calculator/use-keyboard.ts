import { useFocusEffect } from 'expo-router';
import { Platform } from 'react-native';

import { keyOfKeyboard } from '@/lib/calculator/typed-text';
import { paste, press } from '@/store/calculator';

function onKey(event: KeyboardEvent): void {
  const isShortcut = event.metaKey || (event.ctrlKey && !event.altKey);
  const key = isShortcut ? undefined : keyOfKeyboard(event.key);
  if (!key) return;
  // Enter means =, even if a key on screen has the focus. Space presses that one.
  event.preventDefault();
  event.stopPropagation();
  press(key);
}

const onPaste = (event: ClipboardEvent) => paste(event.clipboardData?.getData('text') ?? '');

function listen() {
  if (Platform.OS !== 'web') return;
  window.addEventListener('keydown', onKey, true);
  window.addEventListener('paste', onPaste);
  return () => {
    window.removeEventListener('keydown', onKey, true);
    window.removeEventListener('paste', onPaste);
  };
}

/** On web, takes the hardware keyboard and pasted text while this screen is in front. */
export const useKeyboard = () => useFocusEffect(listen);
