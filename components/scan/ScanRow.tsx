import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { Tap } from '@/components/controls/Tap';
import { PRESSED, SPACE } from '@/constants/tokens';
import { describeFailure } from '@/lib/scan/failure';
import { problemOf, type ScanRecord } from '@/lib/scan/record';
import { writeDateTime } from '@/services/locale';

import { DeleteScan } from './DeleteScan';
import { solutionRoute } from './routes';
import { StoredPicture } from './StoredPicture';

function verdictOf(scan: ScanRecord) {
  if (scan.status === 'failed') return describeFailure(scan.failure);
  return { title: scan.status === 'done' ? scan.solution.answer : 'Solving…', tone: 'accent' } as const;
}

export function ScanRow({ scan }: { scan: ScanRecord }) {
  const problem = problemOf(scan);
  const { title, tone } = verdictOf(scan);
  return (
    <Panel style={styles.row}>
      <Tap
        role="button"
        onPress={() => router.push(solutionRoute(scan))}
        style={({ pressed }) => [styles.open, pressed && PRESSED]}
      >
        {scan.imageThumb && <StoredPicture name={scan.imageThumb} style={styles.thumbnail} />}
        <View style={styles.words}>
          {problem && <Txt numberOfLines={3}>{problem}</Txt>}
          <Txt kind="strong" tone={tone}>
            {title}
          </Txt>
          <Txt kind="hint">{writeDateTime(scan.createdAt)}</Txt>
        </View>
      </Tap>
      <DeleteScan scan={scan} spoken={`Delete ${problem ?? title}`} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, marginBottom: SPACE.s, padding: SPACE.m },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  thumbnail: { width: 64, height: 56 },
  words: { flex: 1 },
});
