import { router } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';

import { Panel } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { PRESSED, SPACE } from '@/constants/tokens';
import { describeFailure } from '@/lib/scan/failure';
import type { ScanRecord } from '@/lib/scan/record';
import { writeDateTime } from '@/services/locale';

import { DeleteScan } from './DeleteScan';
import { StoredPicture } from './StoredPicture';

function titleOf(scan: ScanRecord): string {
  if (scan.status === 'done') return scan.solution.problemText;
  return scan.status === 'failed' ? describeFailure(scan.failure).title : 'Solving…';
}

export function ScanRow({ scan }: { scan: ScanRecord }) {
  const title = titleOf(scan);
  return (
    <Panel style={styles.row}>
      <Pressable
        role="button"
        onPress={() => router.push({ pathname: '/tools/scan/[id]', params: { id: scan.id } })}
        style={({ pressed }) => [styles.open, pressed && PRESSED]}
      >
        <StoredPicture name={scan.imageThumb} style={styles.thumbnail} />
        <View style={styles.words}>
          <Txt numberOfLines={3} tone={scan.status === 'failed' ? 'error' : 'text'}>
            {title}
          </Txt>
          {scan.status === 'done' && (
            <Txt kind="strong" tone="accent">
              {scan.solution.answer}
            </Txt>
          )}
          <Txt kind="hint">{writeDateTime(scan.createdAt)}</Txt>
        </View>
      </Pressable>
      <DeleteScan scan={scan} spoken={`Delete ${title}`} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, marginBottom: SPACE.s, padding: SPACE.m },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  thumbnail: { width: 64, height: 56 },
  words: { flex: 1 },
});
