import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { IconButton } from '@/components/controls/IconButton';
import { swallowClick } from '@/components/controls/swallow-click';
import { Tap } from '@/components/controls/Tap';
import { goBack } from '@/components/frame/Header';
import { useLook } from '@/components/hooks/use-look';
import { CORNER, PRESSED, SPACE, type Palette } from '@/constants/tokens';
import type { HistoryEntry } from '@/db/history';
import { formBeside, formOfResult, withDecimals } from '@/lib/calculator/details';
import { writeShown } from '@/lib/calculator/pieces';
import { recallSum, reuseResult } from '@/store/calculator';
import { forgetEntry } from '@/store/history';
import { numberStyleOf, useSettings } from '@/store/settings';

import { EntrySum, writeSum } from './EntrySum';

const DELETING_SWIPE = 100;
/** On iOS a swipe to the right goes back, so no drag that way is long enough to move a row. */
const RIGHTWARD_DRAG = Platform.OS === 'ios' ? 10_000 : undefined;

export const HistoryRow = memo(function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const [styles, palette] = useLook(paint);
  const settings = useSettings();
  const swipeable = useRef<SwipeableMethods>(null);

  const style = numberStyleOf(settings);
  const result = withDecimals(entry.result, settings.decimals);
  const { pieces, angle } = entry;
  const expression = writeSum(entry, style);
  const figure = writeShown(result, style);
  const form = formBeside(result, formOfResult(result.value), style);
  const unit = angle?.toUpperCase();
  const spoken = [`Use ${figure}, the result of ${expression}`, unit && `in ${unit}`, form && `exactly ${form}`];

  const leaveWith = (change: () => void) => () => {
    change();
    goBack();
  };
  // The row is still there only if deleting failed.
  const forget = () => forgetEntry(entry).then(() => swipeable.current?.close());
  const bin = () => (
    <View aria-hidden style={styles.bin}>
      <Ionicons name="trash-outline" size={22} color={palette.error} />
      <Ionicons name="trash-outline" size={22} color={palette.error} />
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      dragOffsetFromLeft={RIGHTWARD_DRAG}
      leftThreshold={DELETING_SWIPE}
      rightThreshold={DELETING_SWIPE}
      renderLeftActions={bin}
      renderRightActions={bin}
      onSwipeableOpenStartDrag={swallowClick}
      onSwipeableWillOpen={forget}
      containerStyle={styles.swipeable}
    >
      <Panel style={styles.row}>
        <Tap
          role="button"
          aria-label={spoken.filter(Boolean).join(', ')}
          onPress={leaveWith(() => reuseResult(result))}
          style={({ pressed }) => [styles.entry, pressed && PRESSED]}
        >
          <EntrySum entry={entry} style={style} />
          <View style={styles.answer}>
            <Txt kind="title" style={styles.figure}>
              {figure}
            </Txt>
            {form && (
              <Txt kind="strong" tone="accent">
                = {form}
              </Txt>
            )}
            {unit && (
              <Txt kind="caption" style={styles.unit}>
                {unit}
              </Txt>
            )}
          </View>
        </Tap>
        {pieces && (
          <IconButton
            icon="create-outline"
            spoken={`Edit ${expression}`}
            color={palette.textSoft}
            onPress={leaveWith(() => recallSum(pieces, angle))}
          />
        )}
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
    answer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
    figure: { flexShrink: 1 },
    unit: {
      overflow: 'hidden',
      paddingHorizontal: 6,
      paddingVertical: 2,
      borderRadius: 6,
      backgroundColor: palette.accentTint,
    },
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
