import { useState } from 'react';

import type { Decimal } from '@/lib/decimal';
import { equation } from '@/lib/equation';
import { toDuration } from '@/lib/tools/time';

import { Panel } from '../Panel';
import { Pills } from '../Pills';
import { AnswerPanel, AnswerLine } from '../AnswerPanel';
import { NoResult } from '../tools/NoResult';
import { useFigures } from '../tools/use-figures';
import { DurationField, useDuration } from './DurationField';

const OPERATIONS = [
  { value: '+', label: 'Add' },
  { value: '−', label: 'Subtract' },
] as const;

export function DurationSum() {
  const figures = useFigures();
  const [first, second] = [useDuration(), useDuration()];
  const [operation, setOperation] = useState<'+' | '−'>('+');
  const total = second.value && first.value?.add(operation === '+' ? second.value : second.value.negate());
  const write = (hours: Decimal) => figures.duration(toDuration(hours));

  return (
    <>
      <Panel>
        <DurationField label="First duration" {...first.field} />
        <Pills label="Operation" options={OPERATIONS} value={operation} onChange={setOperation} />
        <DurationField label="Second duration" {...second.field} />
      </Panel>
      {first.value && second.value && total ? (
        <AnswerPanel
          caption="Total"
          figure={write(total)}
          sentence={equation(`${write(first.value)} ${operation} ${write(second.value)}`, write(total))}
        >
          <AnswerLine label="In decimal hours" figure={figures.result(total)} />
        </AnswerPanel>
      ) : (
        <NoResult caption="Total" fields={[first, second]} prompt="Enter two durations." />
      )}
    </>
  );
}
