import { Pressable, StyleSheet, Text, View } from 'react-native';

import { goBack } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { useLook } from '@/components/use-look';
import { CORNER, SPACE, TYPEFACE, type Palette } from '@/constants/tokens';
import type { HistoryEntry } from '@/db/history';
import { writeShown } from '@/lib/calculator/pieces';
import { localizeAll } from '@/lib/decimal';
import { deviceNumberStyle } from '@/services/locale';
import { reuseResult } from '@/store/calculator';
import { forgetEntry } from '@/store/history';

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const [styles, palette] = useLook(paint);
  const expression = localizeAll(entry.expression, deviceNumberStyle);
  const result = writeShown(entry.result, deviceNumberStyle);
  const reuse = () => {
    reuseResult(entry.result);
    goBack();
  };
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`Use ${result}, the result of ${expression}`}
        onPress={reuse}
        style={({ pressed }) => [styles.entry, pressed && styles.pressed]}
      >
        <Text numberOfLines={3} style={styles.expression}>
          {expression}
        </Text>
        <Text style={styles.result}>{result}</Text>
      </Pressable>
      <IconButton
        icon="close-outline"
        spoken={`Delete ${expression}`}
        color={palette.textSoft}
        onPress={() => forgetEntry(entry.id)}
      />
    </View>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      marginBottom: SPACE.s,
      borderRadius: CORNER.key,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    entry: { flex: 1, paddingVertical: SPACE.m, paddingLeft: SPACE.l },
    pressed: { opacity: 0.6 },
    expression: { color: palette.textSoft, fontFamily: TYPEFACE.medium, fontSize: 15 },
    result: { color: palette.text, fontFamily: TYPEFACE.bold, fontSize: 20 },
  });
