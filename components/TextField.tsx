import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FieldBox, paintField, type FieldBoxProps } from './FieldBox';
import { Txt } from './Txt';
import { useLook } from './use-look';

export interface FieldProps extends FieldBoxProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Shown after the text, such as % or a currency code. */
  unit?: string;
  /** A button at the end of the box. */
  children?: ReactNode;
}

export function TextField({ label, error, hint, style, unit, children, ...input }: FieldProps) {
  const [styles, palette] = useLook(paintField);
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldBox {...{ label, error, hint, style, isFocused }}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textFaint}
        cursorColor={palette.accent}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {!!unit && (
        <Txt tone="textSoft" style={styles.unit}>
          {unit}
        </Txt>
      )}
      {children}
    </FieldBox>
  );
}
