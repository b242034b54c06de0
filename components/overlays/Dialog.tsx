import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { TapCover } from '@/components/controls/Tap';
import { useLook } from '@/components/hooks/use-look';
import { CORNER, SPACE, type Palette } from '@/constants/tokens';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A card over the screen, open for as long as it is rendered. `Alert.alert` does nothing on web. */
export function Dialog({ title, onClose, children }: Props) {
  const [styles] = useLook(paint);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <ScrollView style={styles.card} contentContainerStyle={styles.content}>
          <Txt role="heading" kind="title">
            {title}
          </Txt>
          {children}
        </ScrollView>
      </View>
      <TapCover />
    </Modal>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.l, backgroundColor: '#00000099' },
    card: {
      flexGrow: 0,
      width: '100%',
      maxWidth: 420,
      maxHeight: '88%',
      borderRadius: CORNER.card,
      backgroundColor: palette.card,
    },
    content: { gap: SPACE.m, padding: SPACE.xl },
  });
