import { useState } from 'react';

import { AnswerPanel, AnswerLine } from '@/components/content/AnswerPanel';
import { Panel } from '@/components/content/Panel';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { timeBetween, toDuration } from '@/lib/tools/time';

import { FieldRow } from '../tools/FieldRow';
import { useFigures } from '../tools/use-figures';

export function TimeDifference() {
  const figures = useFigures();
  const [start, setStart] = useState('09:00');
  const [end, setEnd] = useState('17:00');
  const { hours, crossesMidnight } = timeBetween(start, end);

  return (
    <>
      <Panel>
        <FieldRow>
          <DateTimeField mode="time" label="Start time" value={start} onChange={setStart} />
          <DateTimeField mode="time" label="End time" value={end} onChange={setEnd} />
        </FieldRow>
      </Panel>
      <AnswerPanel
        caption="Difference"
        figure={figures.duration(toDuration(hours))}
        sentence={`Hours and minutes, ending on the ${crossesMidnight ? 'next' : 'same'} day.`}
      >
        <AnswerLine label="In decimal hours" figure={figures.result(hours)} />
      </AnswerPanel>
    </>
  );
}
