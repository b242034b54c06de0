import { Pressable, StyleSheet, View } from 'react-native';

import { IconRow } from '@/components/content/IconRow';
import { useLook } from '@/components/hooks/use-look';
import { CORNER, PRESSED, TOUCH_TARGET, type Palette } from '@/constants/tokens';
import type { IconName } from '@/constants/tools';

interface Props {
  icon: IconName;
  name: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because a platform switch alone is too small a target. */
export function SwitchRow({ icon, name, value, onChange }: Props) {
  const [styles, palette] = useLook(paint);
  return (
    <Pressable
      role="switch"
      aria-label={name}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && PRESSED]}
    >
      <IconRow icon={icon} color={palette.accent} name={name}>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </IconRow>
    </Pressable>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    row: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    track: { width: 50, padding: 3, borderRadius: CORNER.round, backgroundColor: palette.textFaint },
    on: { alignItems: 'flex-end', backgroundColor: palette.accent },
    thumb: { width: 24, height: 24, borderRadius: CORNER.round, backgroundColor: palette.onAccent },
  });
