import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

import { CORNER, PRESSED, SPACE } from '@/constants/tokens';
import type { IconName } from '@/constants/tools';

import { Txt } from './Txt';
import { usePalette } from './use-look';

/** The fill and the text colour of each kind. */
const KINDS = {
  main: ['accent', 'onAccent'],
  soft: ['accentTint', 'accent'],
  danger: ['errorWash', 'error'],
} as const;

interface Props {
  label: string;
  /** Where the label alone would not be understood. */
  spoken?: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  style?: ViewProps['style'];
}

export function Button({ label, spoken = label, onPress, kind = 'main', icon, disabled, style }: Props) {
  const palette = usePalette();
  const [fill, tone] = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: palette[fill] },
        pressed && PRESSED,
        disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Ionicons aria-hidden name={icon} size={20} color={palette[tone]} />}
      <Txt kind="strong" tone={tone} style={styles.label}>
        {label}
      </Txt>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: CORNER.field,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.45 },
});
