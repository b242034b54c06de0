import { StyleSheet, View, type ViewProps } from 'react-native';

import { useLook } from '@/components/hooks/use-look';
import { CORNER, SPACE, type Palette } from '@/constants/tokens';

export function Panel({ style, ...rest }: ViewProps) {
  const [styles] = useLook(paintPanel);
  return <View {...rest} style={[styles.card, style]} />;
}

/** Also for a card that is pressed as a whole. */
export const paintPanel = (palette: Palette) =>
  StyleSheet.create({
    card: {
      gap: SPACE.m,
      padding: SPACE.l,
      borderRadius: CORNER.key,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
  });
