import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { SPACE } from '@/constants/tokens';

export function Steps({ steps }: { steps: string[] }) {
  return (
    <Panel>
      <Txt role="heading" kind="caption">
        Steps
      </Txt>
      <View role="list" style={styles.list}>
        {steps.map((step, index) => (
          <View key={index} accessible role="listitem" style={styles.step}>
            <Txt kind="strong" tone="accent" style={styles.number}>
              {index + 1}.
            </Txt>
            <Txt selectable style={styles.words}>
              {/* The maths gets a line of its own, where it is less likely to wrap. */}
              {step.replace(': ', ':\n')}
            </Txt>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.m },
  step: { flexDirection: 'row', gap: SPACE.s },
  number: { minWidth: SPACE.xl },
  words: { flex: 1 },
});
