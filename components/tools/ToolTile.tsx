import Ionicons from '@expo/vector-icons/Ionicons';
import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/content/IconTile';
import { paintPanel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { Tap } from '@/components/controls/Tap';
import { useLook } from '@/components/hooks/use-look';
import { PRESSED } from '@/constants/tokens';
import type { Tool } from '@/constants/tools';
import { useIsLocked } from '@/store/premium';

/** A locked tile leads to its route like any other, and the route shows the Paywall. */
export function ToolTile({ tool }: { tool: Tool }) {
  const [{ card }, palette] = useLook(paintPanel);
  const isLocked = useIsLocked(tool);
  return (
    <Tap
      role="button"
      aria-label={isLocked ? `${tool.name}, locked` : tool.name}
      onPress={() => router.navigate(`/tools/${tool.route}` as Href)}
      style={({ pressed }) => [card, styles.tile, pressed && PRESSED]}
    >
      <View style={styles.top}>
        <IconTile icon={tool.icon} color={tool.color} />
        {isLocked && <Ionicons aria-hidden name="lock-closed-outline" size={18} color={palette.textSoft} />}
      </View>
      <View>
        <Txt kind="strong">{tool.name}</Txt>
        <Txt kind="hint">{tool.hint}</Txt>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
});
