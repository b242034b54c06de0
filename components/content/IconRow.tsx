import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import type { IconName } from '@/constants/tools';

import { IconTile } from './IconTile';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  color: string;
  name: string;
  hint?: string;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function IconRow({ icon, color, name, hint, children }: Props) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} color={color} />
      <View style={styles.words}>
        <Txt kind="strong">{name}</Txt>
        {!!hint && <Txt kind="hint">{hint}</Txt>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1, minWidth: 0 },
});
