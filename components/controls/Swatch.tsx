import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/hooks/use-look';
import { CORNER, PRESSED, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import type { IconName } from '@/constants/tools';

import { Tap } from './Tap';

/** One choice of a few colours. `label` is spoken, not shown. */
export function Swatches({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.swatches}>
      {children}
    </View>
  );
}

interface Props {
  name: string;
  color: string;
  isChosen: boolean;
  onPress: () => void;
  /** Takes the place of the tick. */
  icon?: IconName;
  disabled?: boolean;
}

export function Swatch({ name, color, isChosen, onPress, icon, disabled }: Props) {
  const { onAccent } = usePalette();
  return (
    <Tap
      role="radio"
      aria-label={name}
      aria-checked={isChosen}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.swatch, { backgroundColor: color }, pressed && PRESSED]}
    >
      {(icon || isChosen) && <Ionicons aria-hidden name={icon ?? 'checkmark'} size={20} color={onAccent} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
});
