import { useState } from 'react';

import { spanBetween, toDuration } from '@/lib/tools/time';

import { Panel } from '../Panel';
import { DateTimeField } from '../DateTimeField';
import { AnswerPanel, AnswerLine } from '../AnswerPanel';
import { FieldRow } from '../tools/FieldRow';
import { useFigures } from '../tools/use-figures';

export function TimeDifference() {
  const figures = useFigures();
  const [start, setStart] = useState('09:00');
  const [end, setEnd] = useState('17:00');
  const { hours, crossesMidnight } = spanBetween(start, end);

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
