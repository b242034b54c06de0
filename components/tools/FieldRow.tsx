import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/constants/tokens';

const NARROWEST_FIELD = 140;

/** Fields side by side, or one under another where the screen is narrow or the text large. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexBasis: NARROWEST_FIELD * fontScale, maxWidth: '100%' }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
});
