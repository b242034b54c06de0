import { DateTimeField } from '@/components/fields/DateTimeField';
import { DURATION_KEYS, NumberField } from '@/components/fields/NumberField';
import { PickerField } from '@/components/fields/PickerField';
import { currencyChoice } from '@/lib/currency/choice';
import { NAME_OF_CURRENCY } from '@/lib/currency/names';
import { secondsOf, type RuleField } from '@/lib/pay/rules';
import { describeLength } from '@/lib/pay/wording';
import { otherMeaning, readDuration } from '@/lib/tools/read-duration';
import { deviceNumberStyle } from '@/services/locale';

const CURRENCIES = Object.keys(NAME_OF_CURRENCY).map(currencyChoice);

/** Says how a part of an hour was read, because 7.30 is not 7:30. */
function readAs(hours: string): string | undefined {
  const read = readDuration(hours, deviceNumberStyle);
  if (!read.ok || read.value.isWhole() || read.value.sign < 0) return undefined;
  return `Read as ${describeLength(secondsOf(read.value))}. ${otherMeaning(hours) ?? ''}`;
}

interface Props extends Omit<RuleField, 'unset'> {
  value: string;
  currency: string;
  error?: string;
  disabled: boolean;
  onChange: (value: string) => void;
}

/** The control for each kind of field that a pay rule can have. */
export function RuleInput({ kind, label, hint, value, currency, error, disabled, onChange }: Props) {
  const picked = { label, hint, value, error, disabled, onChange };
  const typed = { label, hint, value, error, readOnly: disabled, onChangeText: onChange };
  switch (kind) {
    case 'rate':
      return <NumberField unit={currency} {...typed} />;
    case 'currency':
      return <PickerField options={CURRENCIES} {...picked} />;
    case 'time':
      return <DateTimeField mode="time" {...picked} />;
    case 'hours':
      return (
        <NumberField
          keys={DURATION_KEYS}
          unit="hours a day"
          placeholder="None"
          {...typed}
          hint={readAs(value) ?? hint}
        />
      );
    case 'multiplier':
      return <NumberField unit="× base rate" placeholder="1" {...typed} />;
  }
}
