import { StyleSheet, View } from 'react-native';

import { IconRow } from '@/components/content/IconRow';
import { Txt } from '@/components/content/Txt';
import { IconButton } from '@/components/controls/IconButton';
import { Pills } from '@/components/controls/Pills';
import { usePalette } from '@/components/hooks/use-look';
import { changeSettings, MAX_DECIMALS, useSettings } from '@/store/settings';

import { SwitchRow } from './SwitchRow';

const ANGLES = [
  { value: 'deg', label: 'Degrees' },
  { value: 'rad', label: 'Radians' },
] as const;

export function NumberSettings() {
  const { accent, accentTint } = usePalette();
  const { decimals, angle, separator } = useSettings();
  const step = (by: number) => () => changeSettings({ decimals: Math.min(MAX_DECIMALS, Math.max(0, decimals + by)) });
  return (
    <>
      <IconRow icon="ellipsis-horizontal-outline" color={accent} name="Decimal places">
        <View style={styles.stepper}>
          <IconButton
            repeats
            icon="remove"
            spoken="Fewer decimal places"
            color={accent}
            fill={accentTint}
            onPress={step(-1)}
          />
          <Txt testID="decimals" aria-live="polite" kind="strong" style={styles.count}>
            {decimals}
          </Txt>
          <IconButton
            repeats
            icon="add"
            spoken="More decimal places"
            color={accent}
            fill={accentTint}
            onPress={step(1)}
          />
        </View>
      </IconRow>
      <SwitchRow
        icon="reorder-four-outline"
        name="Thousands separator"
        value={separator}
        onChange={(value) => changeSettings({ separator: value })}
      />
      <IconRow icon="compass-outline" color={accent} name="Angle unit" />
      <Pills label="Angle unit" options={ANGLES} value={angle} onChange={(value) => changeSettings({ angle: value })} />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: 30, textAlign: 'center' },
});
