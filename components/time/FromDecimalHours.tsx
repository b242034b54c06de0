import { AnswerPanel } from '@/components/content/AnswerPanel';
import { Panel } from '@/components/content/Panel';
import { NumberField } from '@/components/fields/NumberField';
import { equation } from '@/lib/equation';
import { toHoursMinutes } from '@/lib/tools/time';

import { NoResult } from '../tools/NoResult';
import { useFigures } from '../tools/use-figures';
import { useNumber } from '../tools/use-number';

export function FromDecimalHours() {
  const figures = useFigures();
  const hours = useNumber();
  const result = hours.value && figures.duration(toHoursMinutes(hours.value));

  return (
    <>
      <Panel>
        <NumberField label="Decimal hours" unit="h" signed {...hours.field} />
      </Panel>
      {hours.read && result ? (
        <AnswerPanel
          caption="Hours and minutes"
          figure={result}
          sentence={equation(`${figures.typed(hours.read)} h`, result)}
        />
      ) : (
        <NoResult caption="Hours and minutes" fields={[hours]} prompt="Enter a number of hours." />
      )}
    </>
  );
}
