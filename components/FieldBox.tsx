import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CORNER, SPACE, TYPEFACE, type Palette } from '@/constants/tokens';

import { Txt } from './Txt';
import { useLook } from './use-look';

export interface FieldBoxProps {
  label: string;
  /** Takes the place of the hint. */
  error?: string;
  hint?: string;
  /** Such as `{ flex: 1 }` in a row of fields. */
  style?: ViewProps['style'];
}

interface Props extends FieldBoxProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The caption, box and message around any kind of field. */
export function FieldBox({ label, error, hint, style, isFocused, children }: Props) {
  const [styles] = useLook(paintField);
  return (
    <View style={[styles.field, style]}>
      <Txt kind="caption">{label}</Txt>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.faulty]}>{children}</View>
      {error ? (
        <Txt role="alert" kind="hint" tone="error">
          {error}
        </Txt>
      ) : (
        !!hint && <Txt kind="hint">{hint}</Txt>
      )}
    </View>
  );
}

export const paintField = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: SPACE.xs, minWidth: 0 },
    box: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: CORNER.field,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.field,
    },
    focused: { borderColor: palette.accent, outlineColor: palette.accent, outlineStyle: 'solid', outlineWidth: 1 },
    faulty: { borderColor: palette.error, outlineColor: palette.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingHorizontal: SPACE.m,
      paddingVertical: SPACE.s,
      // The box around it shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: palette.text,
      fontFamily: TYPEFACE.medium,
      fontSize: 17,
    },
    opener: {
      flex: 1,
      minHeight: 46,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.s,
      paddingHorizontal: SPACE.m,
      paddingVertical: SPACE.s,
    },
    chosen: { flex: 1, color: palette.text, fontFamily: TYPEFACE.medium, fontSize: 17 },
    unit: { paddingLeft: SPACE.s, paddingRight: SPACE.m },
  });
