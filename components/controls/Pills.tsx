import { Pressable, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { useLook } from '@/components/hooks/use-look';
import { CORNER, PRESSED, SPACE, TOUCH_TARGET, type Palette } from '@/constants/tokens';

interface Props<Value> {
  /** Spoken, not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Undefined while none is chosen. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One choice of a few. The pills fill their rows, and wrap so that none is hidden. */
export function Pills<Value extends string | number>({ label, options, value, onChange, disabled }: Props<Value>) {
  const [styles] = useLook(paint);
  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.pill, isChosen && styles.chosen, pressed && PRESSED]}
          >
            <Txt kind="strong" tone={isChosen ? 'onAccent' : 'textSoft'} style={styles.label}>
              {option.label}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
    pill: {
      flexGrow: 1,
      minHeight: TOUCH_TARGET,
      minWidth: TOUCH_TARGET,
      maxWidth: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius: CORNER.round,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.bar,
    },
    chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
    label: { maxWidth: '100%', fontSize: 14 },
  });
