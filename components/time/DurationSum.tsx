import { useState } from 'react';

import type { Decimal } from '@/lib/decimal';
import { toDuration } from '@/lib/tools/time';

import { Card } from '../Card';
import { Pills } from '../Pills';
import { ResultCard, ResultLine } from '../ResultCard';
import { NoResult } from '../tools/NoResult';
import { equation, useFigures } from '../tools/use-figures';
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
      <Card>
        <DurationField label="First duration" {...first.field} />
        <Pills label="Operation" options={OPERATIONS} value={operation} onChange={setOperation} />
        <DurationField label="Second duration" {...second.field} />
      </Card>
      {first.value && second.value && total ? (
        <ResultCard
          caption="Total"
          figure={write(total)}
          sentence={equation(`${write(first.value)} ${operation} ${write(second.value)}`, write(total))}
        >
          <ResultLine label="In decimal hours" figure={figures.result(total)} />
        </ResultCard>
      ) : (
        <NoResult caption="Total" fields={[first, second]} prompt="Enter two durations." />
      )}
    </>
  );
}
