import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Pills } from '@/components/controls/Pills';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldRow } from '@/components/tools/FieldRow';
import { SPACE } from '@/constants/tokens';
import { daysBetween } from '@/lib/pay/days';
import { endingNow } from '@/lib/pay/shift-form';
import type { IntervalForm, IntervalReading, ShiftForm } from '@/lib/pay/shift-reading';
import type { Instant } from '@/lib/pay/types';
import { describeDay } from '@/lib/pay/wording';

const OCCURRENCES = [
  { value: 0, label: 'Before the change' },
  { value: 1, label: 'After the change' },
] as const;

const EDGE_NAMES = { start: 'Start', end: 'End' };
type Edge = keyof typeof EDGE_NAMES;

interface Props {
  interval: IntervalForm;
  reading: IntervalReading;
  shift: ShiftForm;
  now: Instant;
  /** Such as “Break 1”. The shift's own fields have none. */
  name?: string;
  editable: Record<Edge, boolean>;
  onChange: (change: Partial<IntervalForm>) => void;
}

/** The start and end of a shift or of a break. Dates are shown only where the times leave them open. */
export function IntervalFields({ interval, reading, shift, now, name, editable, onChange }: Props) {
  const labelOf = (edge: Edge) => (name ? `${name} ${edge}` : EDGE_NAMES[edge]);

  function timeField(edge: Edge) {
    const [form, read] = [interval[edge], reading[edge]];
    if (!form || !read) return null;
    // A picker shows no seconds, but a clocked time has them until another time is picked.
    const seconds = Number(form.time.slice(6));
    const isNextDay = form.daysLater === undefined && read.day > reading.start.day;
    const hints = [seconds > 0 && `Plus ${seconds} s`, isNextDay && `Next day, ${describeDay(read.day)}`];
    return (
      <View style={styles.time}>
        <DateTimeField
          mode="time"
          label={labelOf(edge)}
          value={form.time.slice(0, 5)}
          hint={hints.filter(Boolean).join('. ')}
          error={read.problem}
          disabled={!editable[edge]}
          onChange={(picked) => onChange({ [edge]: { time: `${picked}:00`, daysLater: form.daysLater } })}
        />
        {read.meanings.length > 1 && (
          <Pills
            label={`${labelOf(edge)}, as the clocks go back`}
            options={OCCURRENCES}
            value={OCCURRENCES.find(({ value }) => read.meanings[value] === read.at)?.value}
            disabled={!editable[edge]}
            onChange={(occurrence) => onChange({ [edge]: { ...form, occurrence } })}
          />
        )}
      </View>
    );
  }

  function dateField(edge: Edge, isShown = interval[edge]?.daysLater !== undefined) {
    const read = reading[edge];
    if (!read || !isShown) return null;
    return (
      <DateTimeField
        mode="date"
        label={`${labelOf(edge)} date`}
        value={read.day}
        disabled={!editable[edge]}
        onChange={(day) => onChange({ [edge]: { time: read.time, daysLater: daysBetween(shift.date, day) } })}
      />
    );
  }

  const isInLongShift = !!name && shift.end?.daysLater !== undefined;
  return (
    <>
      {dateField('start', isInLongShift || undefined)}
      {interval.end ? (
        <FieldRow>
          {timeField('start')}
          {timeField('end')}
        </FieldRow>
      ) : (
        timeField('start')
      )}
      {!interval.end && editable.end && (
        <Button
          kind="soft"
          label={name ? `Set end of ${name.toLowerCase()}` : 'Set end time'}
          onPress={() => onChange({ end: endingNow(shift, reading.start.at, now) })}
        />
      )}
      {dateField('end')}
    </>
  );
}

const styles = StyleSheet.create({ time: { gap: SPACE.s } });
