import { IconRow } from '@/components/content/IconRow';
import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { usePalette } from '@/components/hooks/use-look';
import { editedBreak, newBreakFor } from '@/lib/pay/shift-form';
import type { IntervalForm, ShiftForm, ShiftReading } from '@/lib/pay/shift-reading';
import type { Instant, ShiftTimes } from '@/lib/pay/types';

import { IntervalFields } from './IntervalFields';

interface Props {
  shift: ShiftForm;
  reading: ShiftReading;
  /** Its open break can be ended even if nothing else is `editable`. */
  stored?: ShiftTimes;
  now: Instant;
  editable: boolean;
  onChange: (breaks: IntervalForm[]) => void;
}

export function BreakFields({ shift, reading, stored, now, editable, onChange }: Props) {
  const palette = usePalette();
  const { breaks } = shift;
  return (
    <>
      {reading.breaks.map((read, index) => {
        const pause = breaks[index] as IntervalForm;
        const name = `Break ${index + 1}`;
        const hint = pause.end === null ? 'Unpaid, and lasts until the shift ends' : 'Unpaid';
        return (
          <Panel key={index}>
            <IconRow icon="cafe-outline" color={palette.accent} name={name} hint={hint}>
              {editable && (
                <IconButton
                  icon="trash-outline"
                  spoken={`Remove ${name.toLowerCase()}`}
                  color={palette.error}
                  onPress={() => onChange(breaks.filter((other) => other !== pause))}
                />
              )}
            </IconRow>
            <IntervalFields
              {...{ name, shift }}
              interval={pause}
              reading={read}
              now={Math.min(now, reading.end?.at ?? now)}
              editable={{ start: editable, end: editable || stored?.breaks[index]?.end === null }}
              onChange={(change) => onChange(breaks.map((one) => (one === pause ? editedBreak(one, change) : one)))}
            />
            {!!read.problem && (
              <Txt role="alert" kind="hint" tone="error">
                {read.problem}
              </Txt>
            )}
          </Panel>
        );
      })}
      {editable && (
        <Button
          kind="soft"
          icon="cafe-outline"
          label="Add break"
          onPress={() => onChange([...breaks, newBreakFor(shift, now)])}
        />
      )}
    </>
  );
}
