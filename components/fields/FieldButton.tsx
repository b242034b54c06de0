import { StyleSheet, type ViewProps } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { Tap, type TapProps } from '@/components/controls/Tap';
import { useLook } from '@/components/hooks/use-look';
import { CORNER, PRESSED, TOUCH_TARGET, type Palette } from '@/constants/tokens';

interface Props extends Pick<TapProps, 'onPress' | 'repeats' | 'tabIndex'> {
  /** A sign, or a short word. */
  label: string;
  spoken: string;
  style?: ViewProps['style'];
}

/** A key that acts on a field, in its box or above the keyboard. Like a keyboard's keys, it keeps its size. */
export function FieldButton({ label, spoken, style, ...tap }: Props) {
  const [styles] = useLook(paint);
  return (
    <Tap
      repeats
      role="button"
      aria-label={spoken}
      {...tap}
      style={({ pressed }) => [styles.key, style, pressed && PRESSED]}
    >
      <Txt kind="hint" tone="accent" allowFontScaling={false} style={label.length === 1 && styles.sign}>
        {label}
      </Txt>
    </Tap>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    key: {
      minWidth: TOUCH_TARGET,
      height: TOUCH_TARGET,
      margin: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER.field,
      backgroundColor: palette.accentTint,
    },
    sign: { fontSize: 22 },
  });
