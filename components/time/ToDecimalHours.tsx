import { equation } from '@/lib/equation';
import { toDuration } from '@/lib/tools/time';

import { Panel } from '../Panel';
import { AnswerPanel } from '../AnswerPanel';
import { NoResult } from '../tools/NoResult';
import { useFigures } from '../tools/use-figures';
import { DurationField, useDuration } from './DurationField';

export function ToDecimalHours() {
  const figures = useFigures();
  const duration = useDuration();
  const hours = duration.value;

  return (
    <>
      <Panel>
        <DurationField label="Duration" {...duration.field} />
      </Panel>
      {hours ? (
        <AnswerPanel
          caption="Decimal hours"
          figure={figures.result(hours)}
          sentence={equation(figures.duration(toDuration(hours)), `${figures.result(hours)} h`)}
        />
      ) : (
        <NoResult caption="Decimal hours" fields={[duration]} prompt="Enter a duration." />
      )}
    </>
  );
}
