import Ionicons from '@expo/vector-icons/Ionicons';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { usePalette } from '@/components/hooks/use-look';
import { CORNER, PRESSED, SPACE } from '@/constants/tokens';
import type { IconName } from '@/constants/tools';

import { Tap, type TapProps } from './Tap';

/** The fill and the text colour of each kind. */
const KINDS = {
  main: ['accent', 'onAccent'],
  soft: ['accentTint', 'accent'],
  danger: ['errorWash', 'error'],
} as const;

interface Props extends Pick<TapProps, 'onPress' | 'repeats'> {
  label: string;
  /** Where the label alone would not be understood. */
  spoken?: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  /** Its work is under way: it shows a spinner and takes no tap. */
  busy?: boolean;
  style?: ViewProps['style'];
}

export function Button({ label, spoken = label, kind = 'main', icon, disabled, busy, style, ...tap }: Props) {
  const palette = usePalette();
  const [fill, tone] = KINDS[kind];
  return (
    <Tap
      role="button"
      aria-label={spoken}
      aria-busy={busy}
      disabled={disabled || busy}
      {...tap}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: palette[fill] },
        pressed && PRESSED,
        disabled && !busy && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Ionicons aria-hidden name={icon} size={20} color={palette[tone]} />
      )}
      <Txt kind="strong" tone={tone} style={styles.label}>
        {label}
      </Txt>
    </Tap>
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
