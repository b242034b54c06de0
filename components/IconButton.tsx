import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, StyleSheet } from 'react-native';

import { CORNER, TOUCH_TARGET } from '@/constants/tokens';

interface Props {
  icon: keyof typeof Ionicons.glyphMap;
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
      style={({ pressed }) => [styles.button, { backgroundColor: fill, opacity: pressed ? 0.6 : 1 }]}
    >
      <Ionicons name={icon} size={22} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: CORNER.key,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
