import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { useLook } from '@/components/hooks/use-look';
import { CORNER, SPACE, TYPEFACE, type Palette } from '@/constants/tokens';

export interface FieldBoxProps {
  label: string;
  /** Takes the place of the hint. */
  error?: string;
  hint?: string;
  /** A control next to the box, or under it where both do not fit. */
  beside?: ReactNode;
  /** Such as `{ flex: 1 }` in a row of fields. */
  style?: ViewProps['style'];
}

interface Props extends FieldBoxProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The caption, box and message around any kind of field. */
export function FieldBox({ label, error, hint, beside, style, isFocused, children }: Props) {
  const [styles] = useLook(paintField);
  const box = (
    <View style={[styles.box, !!beside && styles.sharing, isFocused && styles.focused, !!error && styles.faulty]}>
      {children}
    </View>
  );
  return (
    <View style={[styles.field, style]}>
      <Txt kind="caption">{label}</Txt>
      {beside ? (
        <View style={styles.row}>
          {box}
          {beside}
        </View>
      ) : (
        box
      )}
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
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
    sharing: { flexGrow: 1, flexBasis: 120 },
    focused: { borderColor: palette.accent, outlineColor: palette.accent, outlineStyle: 'solid', outlineWidth: 1 },
    faulty: { borderColor: palette.error, outlineColor: palette.error },
    input: {
      flex: 1,
      // In large text a long unit wraps, and the digits keep their room.
      minWidth: '45%',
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
    unit: { flexShrink: 1, paddingLeft: SPACE.s, paddingRight: SPACE.m },
  });
