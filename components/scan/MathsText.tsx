import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { wordsAndFormulas } from '@/lib/solve/formulas';

interface Props extends Pick<ComponentProps<typeof Txt>, 'kind' | 'testID'> {
  children: string;
}

/** A sentence in which a formula moves to the next line whole. One longer than a line breaks first at an equals sign. */
export function MathsText({ kind, testID, children }: Props) {
  return (
    <View accessible testID={testID} style={styles.flow}>
      {wordsAndFormulas(children).map((piece, index) => (
        <View key={index} style={[styles.flow, styles.piece]}>
          {piece.split(/ (?=[=≈] )/).map((side, place) => (
            <Txt key={place} kind={kind} style={styles.piece}>
              {`${side} `}
            </Txt>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ flow: { flexDirection: 'row', flexWrap: 'wrap' }, piece: { maxWidth: '100%' } });
