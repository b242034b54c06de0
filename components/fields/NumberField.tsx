import { memo } from 'react';

import { changeSign } from '@/lib/tools/change-sign';

import type { KeySet } from './ExtraKeys';
import { FieldButton } from './FieldButton';
import { TextField, type FieldProps } from './TextField';
import { useExtraKeys } from './use-extra-keys';

const SUM_KEYS = { plus: '+', minus: '−', times: '×', 'a fraction bar': '/', space: ' ' };
export const DURATION_KEYS = { 'a colon': ':', hours: 'h ', minutes: 'm ', seconds: 's' };

export interface NumberFieldProps extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Adds a button that changes the sign. */
  signed?: boolean;
  /** The keys above the number pad. */
  keys?: KeySet;
}

export const NumberField = memo(function NumberField({
  signed,
  keys = SUM_KEYS,
  children,
  ...field
}: NumberFieldProps) {
  const { label, value, onChangeText, readOnly } = field;
  const { inputProps, rewrite } = useExtraKeys(keys, value, onChangeText);
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      {...(!readOnly && inputProps)}
      {...field}
    >
      {signed && <FieldButton label="±" spoken={`Change sign: ${label}`} onPress={() => rewrite(changeSign(value))} />}
      {children}
    </TextField>
  );
});
