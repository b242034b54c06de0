import { useState } from 'react';

import { readField } from '../NumberField';

/** One field's text, the number that it holds if it is valid, and the props for its `NumberField`. */
export function useNumber(readAs?: Parameters<typeof readField>[1]) {
  const [text, setText] = useState('');
  const { value, error } = readField(text, readAs);
  return { value, error, field: { value: text, onChangeText: setText, error } };
}
