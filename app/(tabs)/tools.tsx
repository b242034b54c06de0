import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Frame } from '@/components/frame/Frame';
import { ToolTile } from '@/components/tools/ToolTile';
import { SPACE } from '@/constants/tokens';
import { CATALOGUE } from '@/constants/tools';

export default function ToolsRoute() {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  const columns = room < 260 ? 1 : room < 700 ? 2 : 4;
  return (
    <Frame isTab title="Tools">
      <View style={styles.grid}>
        {CATALOGUE.map((tool) => (
          <View key={tool.route} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <ToolTile tool={tool} />
          </View>
        ))}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.m / 2 },
  cell: { flexDirection: 'row', padding: SPACE.m / 2 },
});
