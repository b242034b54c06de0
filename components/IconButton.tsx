import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, StyleSheet } from 'react-native';

import { CORNER, PRESSED, TOUCH_TARGET } from '@/constants/tokens';
import type { IconName } from '@/constants/tools';

interface Props {
  icon: IconName;
  spoken: string;
  color: string;
  fill?: string;
  onPress: () => void;
}

export function IconButton({ icon, spoken, color, fill, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor: fill }, pressed && PRESSED]}
    >
      <Ionicons aria-hidden name={icon} size={22} color={color} />
    </Pressable>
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
