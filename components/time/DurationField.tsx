import { readDuration } from '@/lib/tools/read-duration';

import { TextField, type FieldProps } from '../TextField';
import { useNumber } from '../tools/use-number';

/** Its value is in hours. */
export const useDuration = () => useNumber({ reader: readDuration });

/** A number pad has no colon, so this takes the keyboard that has. */
export function DurationField(field: FieldProps) {
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      returnKeyType="done"
      placeholder="1:30 or 1h 30m"
      {...field}
    />
  );
}
