import { useState } from 'react';

import { AnswerPanel } from '@/components/content/AnswerPanel';
import { Panel } from '@/components/content/Panel';
import { Pills } from '@/components/controls/Pills';
import { NumberField } from '@/components/fields/NumberField';
import { baseRule } from '@/lib/tools/percentage';

import { NoResult } from '../tools/NoResult';
import { useFigures } from '../tools/use-figures';
import { useQuantity } from '../tools/use-number';
import { PERCENT_QUESTIONS, type Question, type QuestionId } from './questions';

const OPTIONS = Object.entries(PERCENT_QUESTIONS).map(([id, { label }]) => ({ value: id as QuestionId, label }));

export function PercentageCalculator() {
  const figures = useFigures();
  const [id, setId] = useState<QuestionId>('of');
  const { fields, base, takesPercent, answer, sentence }: Question = PERCENT_QUESTIONS[id];
  const x = useQuantity({ percent: takesPercent, rule: base === 'x' ? baseRule : undefined });
  const y = useQuantity({ rule: base === 'y' ? baseRule : undefined });
  const digits = x.read && y.read && figures.formula(answer(x.read.tree, y.read.tree));
  const result = digits && (takesPercent ? digits : `${digits}%`);

  return (
    <>
      <Pills label="Question" options={OPTIONS} value={id} onChange={setId} />
      <Panel>
        <NumberField label={fields.x} unit={takesPercent ? '%' : undefined} signed {...x.field} />
        <NumberField label={fields.y} signed {...y.field} />
      </Panel>
      {x.read && y.read && result ? (
        <AnswerPanel
          caption="Result"
          figure={result}
          sentence={sentence(figures.typed(x.read), figures.typed(y.read), result)}
        />
      ) : (
        <NoResult caption="Result" fields={[x, y]} prompt="Enter both numbers." />
      )}
    </>
  );
}
