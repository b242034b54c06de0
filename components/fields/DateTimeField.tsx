import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { usePalette } from '@/components/hooks/use-look';
import { deviceLanguage } from '@/services/locale';

import type { DateTimeFieldProps } from './date-time-field';
import { FieldBox } from './FieldBox';
import { FieldOpener } from './FieldOpener';

/** The platform's own picker. */
export function DateTimeField({ mode, value, onChange, disabled, ...box }: DateTimeFieldProps) {
  const palette = usePalette();
  // No zone changed its clocks on this day, so every time exists on it.
  const date = parseISO(mode === 'date' ? `${value}T12:00` : `2001-01-10T${value}`);
  const onValueChange = (_: unknown, picked: Date) =>
    onChange(lightFormat(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));

  if (Platform.OS === 'ios') {
    return (
      <FieldBox {...box}>
        <DateTimePicker
          {...{ mode, disabled, onValueChange }}
          value={date}
          display="compact"
          accentColor={palette.accent}
          accessibilityLabel={box.label}
        />
      </FieldBox>
    );
  }

  const is24Hour = getCalendars()[0].uses24hourClock ?? true;
  const shown =
    mode === 'date'
      ? date.toLocaleDateString(deviceLanguage, { dateStyle: 'medium' })
      : lightFormat(date, is24Hour ? 'HH:mm' : 'h:mm a');
  return (
    <FieldBox {...box}>
      <FieldOpener
        label={box.label}
        shown={shown}
        disabled={disabled}
        onPress={() => DateTimePickerAndroid.open({ mode, value: date, is24Hour, onValueChange })}
      />
    </FieldBox>
  );
}
