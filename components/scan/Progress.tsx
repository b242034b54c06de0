import { ActivityIndicator, StyleSheet } from 'react-native';

import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { usePalette } from '@/components/hooks/use-look';

export function Progress({ uploaded }: { uploaded: number }) {
  const palette = usePalette();
  const words = uploaded < 1 ? `Sending the photo… ${Math.floor(100 * uploaded)}%` : 'Solving…';
  return (
    <Panel style={styles.row}>
      <ActivityIndicator aria-label="Working" color={palette.accent} />
      <Txt aria-live="polite" kind="strong" style={styles.words}>
        {words}
      </Txt>
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, words: { flex: 1 } });
