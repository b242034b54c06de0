import { Panel } from '@/components/Panel';
import { DateTimeField } from '@/components/DateTimeField';
import { TextField } from '@/components/TextField';
import { NumberField } from '@/components/NumberField';
import { PickerField } from '@/components/PickerField';
import { Swatch, Swatches } from '@/components/Swatch';
import { FieldRow } from '@/components/tools/FieldRow';
import { Txt } from '@/components/Txt';
import { NAME_OF_CURRENCY, currencyChoice } from '@/constants/currencies';
import { JOB_COLOURS } from '@/constants/pay';
import type { JobErrors, JobForm } from '@/lib/pay/job-form';

const CURRENCIES = Object.keys(NAME_OF_CURRENCY).map(currencyChoice);

interface Props {
  form: JobForm;
  errors: JobErrors;
  disabled: boolean;
  onChange: (change: Partial<JobForm>) => void;
}

export function JobFields({ form, errors, disabled, onChange }: Props) {
  const typed = (key: keyof JobForm) => ({
    value: form[key],
    error: errors[key],
    readOnly: disabled,
    onChangeText: (text: string) => onChange({ [key]: text }),
  });
  const picked = (key: keyof JobForm) => ({
    value: form[key],
    error: errors[key],
    disabled,
    onChange: (value: string) => onChange({ [key]: value }),
  });
  const multiplier = { unit: '× base rate', placeholder: '1' };

  return (
    <>
      <Panel>
        <TextField label="Name" autoCapitalize="words" returnKeyType="done" {...typed('name')} />
        <NumberField label="Base hourly rate" unit={form.currency} {...typed('baseRate')} />
        <PickerField label="Currency" options={CURRENCIES} {...picked('currency')} />
        <Txt kind="caption">Colour</Txt>
        <Swatches label="Colour">
          {JOB_COLOURS.map(({ name, colour }) => (
            <Swatch
              key={name}
              name={name}
              color={colour}
              isChosen={colour === form.colour}
              disabled={disabled}
              onPress={() => onChange({ colour })}
            />
          ))}
        </Swatches>
      </Panel>
      <Panel>
        <FieldRow>
          <DateTimeField mode="time" label="Night starts" {...picked('nightStart')} />
          <DateTimeField mode="time" label="Night ends" {...picked('nightEnd')} />
        </FieldRow>
        <NumberField
          label="Night multiplier"
          hint={form.nightStart === form.nightEnd ? 'Not used: the night starts and ends at the same time.' : undefined}
          {...multiplier}
          {...typed('nightMultiplier')}
        />
        <NumberField
          label="Weekend multiplier"
          hint="All of Saturday and Sunday."
          {...multiplier}
          {...typed('weekendMultiplier')}
        />
        <NumberField
          label="Overtime after"
          unit="hours a day"
          placeholder="None"
          hint="Counts this job’s paid time in one calendar day, across its shifts, and starts again at midnight."
          {...typed('overtimeAfterHours')}
        />
        <NumberField
          label="Overtime multiplier"
          hint={form.overtimeAfterHours.trim() ? undefined : 'Not used until the hours above are set.'}
          {...multiplier}
          {...typed('overtimeMultiplier')}
        />
        <Txt kind="hint">Where several multipliers apply, only the highest is paid.</Txt>
      </Panel>
    </>
  );
}
