import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { CORNER, PRESSED, TOUCH_TARGET } from '@/constants/tokens';
import type { IconName } from '@/constants/tools';

import { Tap, type TapProps } from './Tap';

interface Props extends Pick<TapProps, 'onPress' | 'repeats'> {
  icon: IconName;
  spoken: string;
  color: string;
  fill?: string;
}

export function IconButton({ icon, spoken, color, fill, ...tap }: Props) {
  return (
    <Tap
      role="button"
      aria-label={spoken}
      {...tap}
      style={({ pressed }) => [styles.button, { backgroundColor: fill }, pressed && PRESSED]}
    >
      <Ionicons aria-hidden name={icon} size={22} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: CORNER.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
