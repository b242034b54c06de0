import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CORNER, PRESSED, SPACE, type Palette } from '@/constants/tokens';

import { TextField } from './TextField';
import { Sheet } from './Sheet';
import { Txt } from './Txt';
import { useLook } from './use-look';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A second line, which the search also reads. */
  detail?: string;
  /** Other spellings for the search. They are not shown. */
  keywords?: string;
}

interface Props<Value> {
  title: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

const unaccented = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

export function PickerSheet<Value extends string>({ title, options, value, onChange, onClose }: Props<Value>) {
  const [styles, palette] = useLook(paint);
  const [query, setQuery] = useState('');
  const words = unaccented(query).split(/\s+/);
  const found = options.filter(({ label, detail = '', keywords = '' }) => {
    const text = unaccented(`${label} ${detail} ${keywords}`);
    return words.every((word) => text.includes(word));
  });

  const renderItem = ({ item }: { item: Choice<Value> }) => (
    <Pressable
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
    </Pressable>
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField label="Search" value={query} onChangeText={setQuery} autoCorrect={false} autoCapitalize="none" />
      <BottomSheetFlatList
        data={found}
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
