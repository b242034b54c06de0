import { useState } from 'react';

import { readNumber, readQuantity, type FieldOptions, type Quantity } from '@/lib/calculator/read-number';
import { equation } from '@/lib/equation';
import { readField, type Valued } from '@/lib/tools/read-field';
import type { Rule } from '@/lib/tools/rules';
import type { Refusal } from '@/lib/verdict';
import { deviceNumberStyle } from '@/services/locale';
import { useSettings } from '@/store/settings';

import { useFigures } from './use-figures';

type Reader<Read> = (text: string, options: FieldOptions) => Read | Refusal;

interface ReadAs extends Omit<FieldOptions, 'groupMark'> {
  rule?: Rule;
}

/** One number as it stands, with nothing to work out. */
const PLAIN = /^[\s\p{Sc}]*[-−–+]?[\p{Nd}\p{Sc}.,٫٬'’\s]*$/u;

type TextState = readonly [text: string, setText: (text: string) => void];

/** One field's reading, and the props for its `NumberField`. It holds the text itself unless `kept` does. */
function useField<Read extends Valued>(reader: Reader<Read>, { rule, ...options }: ReadAs = {}, kept?: TextState) {
  const figures = useFigures();
  const angle = useSettings((settings) => settings.angle);
  const own = useState('');
  const [text, onChangeText] = kept ?? own;
  const { groupMark } = deviceNumberStyle;
  const reading = readField(text, (typed) => reader(typed, { groupMark, angle, ...options }), rule);
  const { read, error, lateError } = reading;
  const isSum = read && !PLAIN.test(options.percent ? text.replace('%', '') : text);
  const hint = isSum ? equation('', figures.typed(read)).trim() : undefined;
  return { ...reading, value: read?.value, field: { value: text, onChangeText, error, lateError, hint } };
}

export const useNumber = (readAs?: ReadAs, kept?: TextState) => useField<Valued>(readNumber, readAs, kept);

/** For a field that also takes values such as √2. */
export const useQuantity = (readAs?: ReadAs) => useField<Valued & Quantity>(readQuantity, readAs);
