import { useState } from 'react';

import { UNIT_CATEGORIES, type UnitCategory } from '@/constants/units';
import { equation } from '@/lib/equation';
import { convertUnit, otherSpellings, readingRule, type Unit } from '@/lib/tools/units';

import { Panel } from '../Panel';
import { NumberField } from '../NumberField';
import { Pills } from '../Pills';
import { AnswerPanel } from '../AnswerPanel';
import { NoResult } from '../tools/NoResult';
import { PickerPair } from '../tools/PickerPair';
import { useFigures } from '../tools/use-figures';
import { useNumber } from '../tools/use-number';

const CATEGORY_OPTIONS = UNIT_CATEGORIES.map(({ name }, value) => ({ value, label: name }));

const choiceOf = (unit: Unit) => ({
  value: unit.symbol,
  label: unit.name,
  detail: unit.symbol,
  keywords: otherSpellings(unit),
});
const opening = (category: UnitCategory) => ({ category, from: category.units[0], to: category.units[1] });

export function UnitConverter() {
  const figures = useFigures();
  const [{ category, from, to }, setChoice] = useState(opening(UNIT_CATEGORIES[0]));
  const reading = useNumber({ rule: readingRule(from) });
  const unitOf = (symbol: string) => category.units.find((unit) => unit.symbol === symbol) ?? from;
  const result = reading.value && figures.result(convertUnit(reading.value, from, to));

  return (
    <>
      <Pills
        label="Category"
        options={CATEGORY_OPTIONS}
        value={UNIT_CATEGORIES.indexOf(category)}
        onChange={(index) => {
          const next = UNIT_CATEGORIES[index];
          if (next && next !== category) setChoice(opening(next));
        }}
      />
      <Panel>
        <NumberField label="Value" unit={from.symbol} signed={!!from.offset} {...reading.field} />
        <PickerPair
          options={category.units.map(choiceOf)}
          from={from.symbol}
          to={to.symbol}
          onChange={(first, second) => setChoice({ category, from: unitOf(first), to: unitOf(second) })}
        />
      </Panel>
      {reading.value && result ? (
        <AnswerPanel
          caption="Result"
          figure={result}
          sentence={equation(`${figures.typed(reading.value)} ${from.symbol}`, `${result} ${to.symbol}`)}
        />
      ) : (
        <NoResult caption="Result" fields={[reading]} prompt="Enter a value to convert." />
      )}
    </>
  );
}
