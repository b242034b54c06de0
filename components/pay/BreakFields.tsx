import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { IconButton } from '@/components/IconButton';
import { IconRow } from '@/components/IconRow';
import { Txt } from '@/components/Txt';
import { usePalette } from '@/components/use-look';
import { newBreakFor, type ShiftErrors, type ShiftForm, type SpanForm } from '@/lib/pay/shift-form';

import { SpanFields } from './SpanFields';

interface Props {
  shift: ShiftForm;
  errors: ShiftErrors['breaks'];
  editable: boolean;
  onChange: (breaks: SpanForm[]) => void;
}

export function BreakFields({ shift, errors, editable, onChange }: Props) {
  const palette = usePalette();
  const { breaks } = shift;
  return (
    <>
      {breaks.map((pause, index) => {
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
            <SpanFields
              {...{ name, shift }}
              span={pause}
              editable={{ start: editable, end: editable }}
              onChange={(change) => onChange(breaks.map((one) => (one === pause ? { ...one, ...change } : one)))}
            />
            {!!errors?.[index] && (
              <Txt role="alert" kind="hint" tone="error">
                {errors[index]}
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
          onPress={() => onChange([...breaks, newBreakFor(shift, Date.now())])}
        />
      )}
    </>
  );
}
