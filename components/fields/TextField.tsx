import { useState, type ComponentType, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { useLook } from '@/components/hooks/use-look';

import { FieldBox, paintField, type FieldBoxProps } from './FieldBox';

export interface FieldProps extends FieldBoxProps, Omit<TextInputProps, 'style'> {
  /** Shown after the text, such as % or a currency code. */
  unit?: string;
  /** An error that shows only while the field is not being typed in. */
  lateError?: string;
  /** A button at the start of the box. */
  leading?: ReactNode;
  /** A button at the end of the box. */
  children?: ReactNode;
  /** Takes the place of `TextInput`. */
  Input?: ComponentType<TextInputProps>;
}

export function TextField(props: FieldProps) {
  const { label, error, lateError, hint, beside, style, unit, leading, children, Input = TextInput, ...input } = props;
  const [styles, palette] = useLook(paintField);
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldBox {...{ label, hint, beside, style, isFocused }} error={error ?? (isFocused ? undefined : lateError)}>
      {leading}
      <Input
        aria-label={label}
        placeholderTextColor={palette.textFaint}
        cursorColor={palette.accent}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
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
