import { useState } from 'react';

import { AnswerPanel } from '@/components/content/AnswerPanel';
import { Panel } from '@/components/content/Panel';
import { equation } from '@/lib/equation';
import { toDuration } from '@/lib/tools/time';

import { NoResult } from '../tools/NoResult';
import { useFigures } from '../tools/use-figures';
import { DurationField, readDurationField } from './DurationField';

export function ToDecimalHours() {
  const figures = useFigures();
  const [text, setText] = useState('');
  const duration = readDurationField(text);
  const hours = duration.read?.value;

  return (
    <>
      <Panel>
        <DurationField label="Duration" value={text} onChangeText={setText} reading={duration} />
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
