import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { SPACE } from '@/constants/tokens';

import { MathsText } from './MathsText';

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
            <View style={styles.words}>
              {/* What a step comes to gets a line of its own. */}
              {step
                .replace(': ', ':\n')
                .split('\n')
                .map((line, row) => (
                  <MathsText key={row}>{line}</MathsText>
                ))}
            </View>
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
