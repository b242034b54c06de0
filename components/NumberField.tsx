import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/tokens';
import { readNumber } from '@/lib/calculator/read-number';
import type { Decimal } from '@/lib/decimal';
import type { Rule } from '@/lib/tools/rules';
import { deviceNumberStyle } from '@/services/locale';

import { Button } from './Button';
import { TextField, type FieldProps } from './TextField';

export interface FieldReading {
  value?: Decimal;
  error?: string;
}

interface ReadAs {
  percent?: boolean;
  rule?: Rule;
  /** For text that is more than one number, such as a duration. */
  reader?: typeof readNumber;
}

/** A field's number, or its error. A blank field has neither. */
export function readField(text: string, { percent, rule, reader = readNumber }: ReadAs = {}): FieldReading {
  if (text.trim() === '') return {};
  const read = reader(text, { decimalMark: deviceNumberStyle.decimalMark, percent });
  if (!read.ok) return { error: read.message };
  const error = rule?.(read.value);
  return error ? { error } : { value: read.value };
}

const MINUS = /^\s*[-−–]/;

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Adds a sign button, because a phone's number pad has no minus. */
  signed?: boolean;
}

export function NumberField({ signed, ...field }: Props) {
  const { label, value, onChangeText } = field;
  const changeSign = () => onChangeText(MINUS.test(value) ? value.replace(MINUS, '') : value.replace(/^\s*\+?/, '−'));
  return (
    <TextField inputMode="decimal" autoCorrect={false} autoComplete="off" returnKeyType="done" {...field}>
      {signed && (
        <Button kind="soft" label="±" spoken={`Change sign: ${label}`} onPress={changeSign} style={styles.sign} />
      )}
    </TextField>
  );
}

const styles = StyleSheet.create({ sign: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, margin: 1 } });
