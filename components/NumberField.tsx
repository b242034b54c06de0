import { readNumber } from '@/lib/calculator/read-number';
import type { Decimal } from '@/lib/decimal';
import { deviceNumberStyle } from '@/services/locale';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { usePalette } from './use-look';

/** A field's number, or its error. A blank field has neither. */
export function readField(text: string, options?: { percent?: boolean }): { value?: Decimal; error?: string } {
  if (text.trim() === '') return {};
  const read = readNumber(text, { decimalMark: deviceNumberStyle.decimalMark, ...options });
  return read.ok ? { value: read.value } : { error: read.message };
}

const MINUS = /^\s*[-−–]/;

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Adds a sign button, because a phone's number pad has no minus. */
  signed?: boolean;
}

export function NumberField({ signed, ...field }: Props) {
  const palette = usePalette();
  const { label, value, onChangeText } = field;
  const changeSign = () => onChangeText(MINUS.test(value) ? value.replace(MINUS, '') : value.replace(/^\s*\+?/, '−'));
  return (
    <Field inputMode="decimal" autoCorrect={false} autoComplete="off" returnKeyType="done" {...field}>
      {signed && (
        <IconButton
          icon="remove-circle-outline"
          spoken={`Change sign: ${label}`}
          color={palette.accent}
          onPress={changeSign}
        />
      )}
    </Field>
  );
}
