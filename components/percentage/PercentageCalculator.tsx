import { useState } from 'react';

import { baseRule } from '@/lib/tools/percentage';

import { Panel } from '../Panel';
import { NumberField } from '../NumberField';
import { Pills } from '../Pills';
import { AnswerPanel } from '../AnswerPanel';
import { NoResult } from '../tools/NoResult';
import { useFigures } from '../tools/use-figures';
import { useNumber } from '../tools/use-number';
import { PERCENT_QUESTIONS, type Question, type QuestionId } from './questions';

const OPTIONS = Object.entries(PERCENT_QUESTIONS).map(([id, { label }]) => ({ value: id as QuestionId, label }));

export function PercentageCalculator() {
  const figures = useFigures();
  const [id, setId] = useState<QuestionId>('of');
  const { fields, base, takesPercent, answer, sentence }: Question = PERCENT_QUESTIONS[id];
  const x = useNumber({ percent: takesPercent, rule: base === 'x' ? baseRule : undefined });
  const y = useNumber({ rule: base === 'y' ? baseRule : undefined });
  const result = x.value && y.value && figures.result(answer(x.value, y.value)) + (takesPercent ? '' : '%');

  return (
    <>
      <Pills label="Question" options={OPTIONS} value={id} onChange={setId} />
      <Panel>
        <NumberField label={fields.x} unit={takesPercent ? '%' : undefined} signed {...x.field} />
        <NumberField label={fields.y} signed {...y.field} />
      </Panel>
      {x.value && y.value && result ? (
        <AnswerPanel
          caption="Result"
          figure={result}
          sentence={sentence(figures.typed(x.value), figures.typed(y.value), result)}
        />
      ) : (
        <NoResult caption="Result" fields={[x, y]} prompt="Enter both numbers." />
      )}
    </>
  );
}
