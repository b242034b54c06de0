import { Fragment } from 'react';

import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { Pills } from '@/components/controls/Pills';
import { Swatch, Swatches } from '@/components/controls/Swatch';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { TextField } from '@/components/fields/TextField';
import { FieldRow } from '@/components/tools/FieldRow';
import { JOB_COLOURS, PAY_CYCLES } from '@/constants/pay';
import { dayProblem } from '@/lib/pay/days';
import type { JobErrors, JobForm } from '@/lib/pay/job-form';
import { periodAround, usualCycle } from '@/lib/pay/period';
import { namesIn, PAY_RULES, RULE_FIELDS, type FieldName } from '@/lib/pay/rules';
import type { Day } from '@/lib/pay/types';
import { describePeriod } from '@/lib/pay/wording';
import { deviceWeekStart } from '@/services/calendar';

import { RuleInput } from './RuleInput';

interface Props {
  form: JobForm;
  errors: JobErrors;
  today: Day;
  disabled: boolean;
  onChange: (change: Partial<JobForm>) => void;
}

export function JobFields({ form, errors, today, disabled, onChange }: Props) {
  const input = (name: FieldName, hint?: string | false) => (
    <RuleInput
      key={name}
      {...RULE_FIELDS[name]}
      {...(hint && { hint })}
      value={form[name]}
      currency={form.currency}
      error={errors[name]}
      disabled={disabled}
      onChange={(value) => onChange({ [name]: value })}
    />
  );
  const cycle = { length: form.cycleLength, from: form.cycleFrom };

  return (
    <>
      <Panel>
        <TextField
          label="Name"
          autoCapitalize="words"
          returnKeyType="done"
          value={form.name}
          error={errors.name}
          readOnly={disabled}
          onChangeText={(name) => onChange({ name })}
        />
        {input('baseRate')}
        {input('currency')}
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
        {Object.values(PAY_RULES).map(({ name, fields, paidAt, isIdle }) => {
          const times = namesIn(fields).filter((field) => RULE_FIELDS[field].kind === 'time');
          const others = namesIn(fields).filter((field) => !times.includes(field));
          return (
            <Fragment key={name}>
              {times.length > 0 && <FieldRow>{times.map((field) => input(field))}</FieldRow>}
              {others.map((field) => input(field, field === paidAt && isIdle?.(form)))}
            </Fragment>
          );
        })}
        <Txt kind="hint">Where several multipliers apply, only the highest is paid.</Txt>
      </Panel>
      <Panel>
        <Txt kind="caption">Pay period</Txt>
        <Pills
          label="Pay period"
          options={PAY_CYCLES}
          value={form.cycleLength}
          disabled={disabled}
          onChange={(length) => {
            if (length !== cycle.length)
              onChange({ cycleLength: length, cycleFrom: usualCycle(length, today, deviceWeekStart).from });
          }}
        />
        <DateTimeField
          mode="date"
          label="A period starts on"
          hint={dayProblem(cycle.from) ?? `The present period is ${describePeriod(periodAround(today, cycle))}.`}
          value={form.cycleFrom}
          error={errors.cycleFrom}
          disabled={disabled}
          onChange={(cycleFrom) => onChange({ cycleFrom })}
        />
      </Panel>
    </>
  );
}
