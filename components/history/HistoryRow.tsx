import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Panel } from '@/components/Panel';
import { goBack } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { swallowClick } from '@/components/swallow-click';
import { Txt } from '@/components/Txt';
import { useLook } from '@/components/use-look';
import { CORNER, PRESSED, SPACE, type Palette } from '@/constants/tokens';
import type { HistoryEntry } from '@/db/history';
import { withDecimals } from '@/lib/calculator/details';
import { writeShown } from '@/lib/calculator/pieces';
import { localizeAll } from '@/lib/decimal';
import { reuseResult } from '@/store/calculator';
import { forgetEntry } from '@/store/history';
import { numberStyleOf, useSettings } from '@/store/settings';

const DELETING_SWIPE = 100;

export const HistoryRow = memo(function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const [styles, palette] = useLook(paint);
  const settings = useSettings();
  const swipeable = useRef<SwipeableMethods>(null);

  const style = numberStyleOf(settings);
  const result = withDecimals(entry.result, settings.decimals);
  const expression = localizeAll(entry.expression, style);
  const figure = writeShown(result, style);

  const reuse = () => {
    reuseResult(result);
    goBack();
  };
  // The row is still there only if deleting failed.
  const forget = () => forgetEntry(entry.id).then(() => swipeable.current?.close());
  const bin = () => (
    <View aria-hidden style={styles.bin}>
      <Ionicons name="trash-outline" size={22} color={palette.error} />
      <Ionicons name="trash-outline" size={22} color={palette.error} />
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      leftThreshold={DELETING_SWIPE}
      rightThreshold={DELETING_SWIPE}
      renderLeftActions={bin}
      renderRightActions={bin}
      onSwipeableOpenStartDrag={swallowClick}
      onSwipeableWillOpen={forget}
      containerStyle={styles.swipeable}
    >
      <Panel style={styles.row}>
        <Pressable
          role="button"
          aria-label={`Use ${figure}, the result of ${expression}`}
          onPress={reuse}
          style={({ pressed }) => [styles.entry, pressed && PRESSED]}
        >
          <Txt tone="textSoft" numberOfLines={3}>
            {expression}
          </Txt>
          <Txt kind="title">{figure}</Txt>
        </Pressable>
        <IconButton icon="close-outline" spoken={`Delete ${expression}`} color={palette.textSoft} onPress={forget} />
      </Panel>
    </Swipeable>
  );
});

const paint = (palette: Palette) =>
  StyleSheet.create({
    swipeable: { marginBottom: SPACE.s, borderRadius: CORNER.key },
    row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
    entry: { flex: 1, paddingVertical: SPACE.m, paddingLeft: SPACE.l },
    bin: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: SPACE.xl,
      borderRadius: CORNER.key,
      backgroundColor: palette.errorWash,
    },
  });
