import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Txt } from '@/components/content/Txt';
import { IconButton } from '@/components/controls/IconButton';
import { TapCover } from '@/components/controls/Tap';
import { useLook } from '@/components/hooks/use-look';
import { CONTENT_WIDTH, CORNER, SPACE, type Palette } from '@/constants/tokens';

const HEIGHTS = ['88%'];

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />
);

interface Props {
  title: string;
  onClose: () => void;
  /** A list in it is a `BottomSheetFlatList`. */
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. The modal gives it the focus and Android's back button. */
export function Sheet({ title, onClose, children }: Props) {
  const [styles, palette] = useLook(paint);
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <BottomSheet
          snapPoints={HEIGHTS}
          topInset={insets.top}
          enableDynamicSizing={false}
          enablePanDownToClose
          keyboardBehavior="extend"
          onClose={onClose}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          backdropComponent={Backdrop}
        >
          <View style={[styles.content, { paddingBottom: insets.bottom }]}>
            <View style={styles.grip} />
            <View style={styles.header}>
              <Txt role="heading" kind="title" style={styles.title}>
                {title}
              </Txt>
              <IconButton icon="close-outline" spoken="Close" color={palette.text} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
      <TapCover />
    </Modal>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    root: { flex: 1, overflow: 'hidden' },
    content: {
      flex: 1,
      width: '100%',
      maxWidth: CONTENT_WIDTH,
      alignSelf: 'center',
      gap: SPACE.s,
      padding: SPACE.l,
      paddingTop: SPACE.s,
      borderTopLeftRadius: CORNER.card,
      borderTopRightRadius: CORNER.card,
      backgroundColor: palette.card,
    },
    grip: { width: 40, height: 4, alignSelf: 'center', borderRadius: 2, backgroundColor: palette.textFaint },
    header: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
  });
