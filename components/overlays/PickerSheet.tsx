import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { Tap } from '@/components/controls/Tap';
import { TextField } from '@/components/fields/TextField';
import { useLook } from '@/components/hooks/use-look';
import { CORNER, PRESSED, SPACE, type Palette } from '@/constants/tokens';
import { searchOf, type Choice } from '@/lib/search';

import { Sheet } from './Sheet';
import { SheetInput } from './sheet-input';

interface Props<Value> {
  title: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function PickerSheet<Value extends string>({ title, options, value, onChange, onClose }: Props<Value>) {
  const [styles, palette] = useLook(paint);
  const [query, setQuery] = useState('');
  const search = useMemo(() => searchOf(options), [options]);

  const renderItem = ({ item }: { item: Choice<Value> }) => (
    <Tap
      role="radio"
      aria-checked={item.value === value}
      onPress={() => {
        onChange(item.value);
        onClose();
      }}
      style={({ pressed }) => [styles.row, item.value === value && styles.chosen, pressed && PRESSED]}
    >
      <View style={styles.words}>
        <Txt kind="strong">{item.label}</Txt>
        {!!item.detail && <Txt kind="hint">{item.detail}</Txt>}
      </View>
      {item.value === value && <Ionicons aria-hidden name="checkmark" size={20} color={palette.accent} />}
    </Tap>
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label="Search"
        Input={SheetInput}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        autoCapitalize="none"
      />
      <BottomSheetFlatList
        data={search(query)}
        keyExtractor={(item: Choice<Value>) => item.value}
        renderItem={renderItem}
        initialNumToRender={30}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={<Txt tone="textSoft">Nothing matches. Try fewer letters.</Txt>}
      />
    </Sheet>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    row: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACE.m,
      paddingVertical: SPACE.s,
      borderRadius: CORNER.field,
    },
    chosen: { backgroundColor: palette.accentTint },
    words: { flex: 1 },
  });
