import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { usePalette } from '@/components/hooks/use-look';
import { CORNER, SPACE } from '@/constants/tokens';

import { Txt } from './Txt';

const KINDS = {
  error: ['errorWash', 'error'],
  warning: ['warningWash', 'warning'],
  info: ['accentTint', 'text'],
} as const;

interface Props {
  text: string;
  kind?: keyof typeof KINDS;
  action?: { label: string; onPress: () => void };
}

/** A banner in the flow of a screen. */
export function Notice({ text, kind = 'error', action }: Props) {
  const palette = usePalette();
  const [fill, tone] = KINDS[kind];
  return (
    <View style={[styles.notice, { backgroundColor: palette[fill] }]}>
      <Txt role={kind === 'info' ? undefined : 'alert'} tone={tone}>
        {text}
      </Txt>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: SPACE.m, padding: SPACE.m, borderRadius: CORNER.field } });
