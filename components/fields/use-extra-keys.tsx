import { useContext, useEffect, useId, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { SetKeyboardBar } from '@/components/frame/keyboard-bar';

import { ExtraKeys, type KeySet } from './ExtraKeys';

/** Puts `keys` above the keyboard while the input that has `inputProps` is focused. They type at its cursor. */
export function useExtraKeys(keys: KeySet, value: string, onChangeText: (text: string) => void) {
  const setBar = useContext(SetKeyboardBar);
  const id = useId();
  const [isFocused, setFocused] = useState(false);
  const field = useRef({ value, onChangeText });
  const selection = useRef<{ start: number; end: number }>(undefined);
  useEffect(() => void (field.current = { value, onChangeText }));

  useEffect(() => {
    if (!isFocused) return;
    function type(text: string) {
      const { value, onChangeText } = field.current;
      const { start = value.length, end = value.length } = selection.current ?? {};
      selection.current = { start: start + text.length, end: start + text.length };
      onChangeText(value.slice(0, start) + text + value.slice(end));
    }
    setBar(<ExtraKeys key={id} keys={keys} onKey={type} />);
    // The next field may have put up its own keys by now.
    return () => setBar((bar) => (bar?.key === id ? undefined : bar));
  }, [isFocused, keys, id, setBar]);

  const inputProps = {
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
    onSelectionChange: ({ nativeEvent }) => (selection.current = nativeEvent.selection),
  } satisfies TextInputProps;
  /** A phone may not say where its cursor went when the app rewrites the text, so the keys then type at the end. */
  function rewrite(text: string) {
    selection.current = undefined;
    onChangeText(text);
  }
  return { inputProps, rewrite };
}
