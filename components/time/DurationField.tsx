import { DURATION_KEYS, NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import { otherMeaning, readDuration } from '@/lib/tools/read-duration';
import { readField, type FieldReading } from '@/lib/tools/read-field';
import { toWords } from '@/lib/tools/time';
import { deviceNumberStyle } from '@/services/locale';

import { useFigures } from '../tools/use-figures';

export const readDurationField = (text: string) => readField(text, (typed) => readDuration(typed, deviceNumberStyle));

/** Says under the text how it was read, because 7.30 is not 7:30. */
export function DurationField({
  reading: { read, error, lateError },
  ...field
}: NumberFieldProps & { reading: FieldReading }) {
  const figures = useFigures();
  const hint = read && `Read as ${figures.duration(toWords(read.value))}. ${otherMeaning(field.value) ?? ''}`.trim();
  return <NumberField keys={DURATION_KEYS} placeholder="1:30 or 1h 30m" {...{ hint, error, lateError }} {...field} />;
}
