import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { CORNER } from '@/constants/tokens';
import type { IconName } from '@/constants/tools';

/** An icon on a square tinted with its colour, which is six hex digits. */
export function IconTile({ icon, color }: { icon: IconName; color: string }) {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: `${color}22` }]}>
      <Ionicons name={icon} size={22} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: CORNER.field, alignItems: 'center', justifyContent: 'center' },
});
