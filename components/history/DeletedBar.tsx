import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { useOneJob } from '@/components/controls/Tap';
import { SPACE } from '@/constants/tokens';
import { restoreEntry, settleDeletions, useHistory } from '@/store/history';
import { useNumberStyle } from '@/store/settings';

import { writeSum } from './EntrySum';

/** Offers to put back what was deleted, one entry at a time, for as long as History is open. */
export function DeletedBar() {
  const latest = useHistory((state) => state.deleted[0]);
  const style = useNumberStyle();
  const [run] = useOneJob();
  useEffect(() => settleDeletions, []);
  if (!latest) return null;
  return (
    <Panel style={styles.bar}>
      <Txt role="status" numberOfLines={1} style={styles.text}>
        Deleted {writeSum(latest, style)}
      </Txt>
      <Button icon="arrow-undo-outline" label="Undo" onPress={() => run(() => restoreEntry(latest))} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.s, paddingLeft: SPACE.l },
  text: { flex: 1 },
});
