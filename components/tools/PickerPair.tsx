import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { PickerField } from '@/components/fields/PickerField';
import { usePalette } from '@/components/hooks/use-look';
import { CORNER, SPACE } from '@/constants/tokens';
import type { Choice } from '@/lib/search';

interface Props {
  options: readonly Choice<string>[];
  from: string;
  to: string;
  onChange: (from: string, to: string) => void;
  errorOf?: (value: string) => string | undefined;
}

/** A converter's "From" and "To", and the button that swaps them. */
export function PickerPair({ options, from, to, onChange, errorOf }: Props) {
  const palette = usePalette();
  return (
    <View style={styles.pair}>
      <View style={styles.pickers}>
        <PickerField
          label="From"
          options={options}
          value={from}
          onChange={(next) => onChange(next, to)}
          error={errorOf?.(from)}
        />
        <PickerField
          label="To"
          options={options}
          value={to}
          onChange={(next) => onChange(from, next)}
          error={errorOf?.(to)}
        />
      </View>
      <View style={styles.swap}>
        <IconButton
          repeats
          icon="swap-vertical-outline"
          spoken="Swap"
          color={palette.accent}
          fill={palette.accentTint}
          onPress={() => onChange(to, from)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  pickers: { flex: 1, gap: SPACE.m },
  swap: { marginTop: SPACE.l, borderRadius: CORNER.round, overflow: 'hidden' },
});
