import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/DateTimeField';
import { FieldRow } from '@/components/tools/FieldRow';
import { describeEndDay, endDateOf, startDateOf, timeOf, type ShiftForm, type SpanForm } from '@/lib/pay/shift-form';

interface Props {
  span: SpanForm;
  shift: ShiftForm;
  /** Such as “Break 1”. The shift's own fields have none. */
  name?: string;
  errors?: { start?: string; end?: string };
  editable: { start: boolean; end: boolean };
  onChange: (change: Partial<SpanForm> & { date?: string }) => void;
}

/** A picker shows no seconds, but a clocked time has them until another time is picked. */
const secondsHint = (time: string) => (time.endsWith(':00') ? undefined : `Plus ${Number(time.slice(6))} s`);

/** The start and end of a shift or of a break. Dates are shown only where the times leave them open. */
export function SpanFields({ span, shift, name, errors, editable, onChange }: Props) {
  const label = (text: string) => (name ? `${name} ${text.toLowerCase()}` : text);
  const time = (field: 'start' | 'end', value: string) => ({
    mode: 'time' as const,
    value: value.slice(0, 5),
    error: errors?.[field],
    disabled: !editable[field],
    onChange: (picked: string) => onChange({ [field]: `${picked}:00` }),
  });
  const { start, end } = span;
  const startField = <DateTimeField label={label('Start')} hint={secondsHint(start)} {...time('start', start)} />;

  return (
    <>
      {(span.date !== null || shift.endDate !== null) && (
        <DateTimeField
          mode="date"
          label={label('Date')}
          value={startDateOf(span, shift)}
          disabled={!editable.start}
          onChange={(date) => onChange({ date })}
        />
      )}
      {end === null ? (
        <>
          {startField}
          {editable.end && (
            <Button
              kind="soft"
              label={name ? `Set end of ${name.toLowerCase()}` : 'Set end time'}
              onPress={() => onChange({ end: timeOf(Date.now()) })}
            />
          )}
        </>
      ) : (
        <FieldRow>
          {startField}
          <DateTimeField
            label={label('End')}
            hint={[secondsHint(end), describeEndDay(span, shift)].filter(Boolean).join('. ')}
            {...time('end', end)}
          />
        </FieldRow>
      )}
      {span.endDate !== null && (
        <DateTimeField
          mode="date"
          label={label('End date')}
          value={endDateOf(span, shift)}
          disabled={!editable.end}
          onChange={(endDate) => onChange({ endDate })}
        />
      )}
    </>
  );
}
