import type { ReactNode } from 'react';

import { AnswerPanel } from '@/components/content/AnswerPanel';
import { Panel } from '@/components/content/Panel';
import { Pills } from '@/components/controls/Pills';
import { NumberField } from '@/components/fields/NumberField';
import { UNIT_CATEGORIES } from '@/constants/units';
import { equation } from '@/lib/equation';
import { unitChoice } from '@/lib/tools/unit-choice';
import { calculateShort, convertUnit, readingRule, type Unit } from '@/lib/tools/units';
import { useUnitInputs } from '@/store/tool-inputs';

import { NoResult } from '../tools/NoResult';
import { PickerPair } from '../tools/PickerPair';
import { useFigures } from '../tools/use-figures';
import { useQuantity } from '../tools/use-number';

const CATEGORY_OPTIONS = UNIT_CATEGORIES.map(({ name }) => ({ value: name, label: name }));

export function UnitConverter() {
  const { category, pairs } = useUnitInputs();
  const { name, units } = UNIT_CATEGORIES.find((each) => each.name === category) ?? UNIT_CATEGORIES[0];
  const chosen = (side: 0 | 1) => units.find(({ symbol }) => symbol === pairs[name]?.[side]) ?? units[side];
  const [from, to] = [chosen(0), chosen(1)];
  return (
    <>
      <Pills
        label="Category"
        options={CATEGORY_OPTIONS}
        value={name}
        onChange={(next) => useUnitInputs.setState({ category: next })}
      />
      <Conversion {...{ from, to }}>
        <PickerPair
          options={units.map(unitChoice)}
          from={from.symbol}
          to={to.symbol}
          onChange={(...pair) => useUnitInputs.setState({ pairs: { ...pairs, [name]: pair } })}
        />
      </Conversion>
    </>
  );
}

/** The pickers are its `children`, so that a key does not draw them again. */
function Conversion({ from, to, children }: { from: Unit; to: Unit; children: ReactNode }) {
  const figures = useFigures();
  const reading = useQuantity({ unit: from.symbol, rule: readingRule(from) });
  const converted = reading.read && convertUnit(reading.read.tree, from, to);
  const inFull = converted && figures.formula(converted);
  return (
    <>
      <Panel>
        <NumberField label="Value" unit={from.symbol} signed={!!from.offset} {...reading.field} />
        {children}
      </Panel>
      {reading.read && converted && inFull ? (
        <AnswerPanel
          caption="Result"
          figure={figures.formula(converted, calculateShort)}
          sentence={equation(`${figures.typed(reading.read)} ${from.symbol}`, `${inFull} ${to.symbol}`)}
        />
      ) : (
        <NoResult caption="Result" fields={[reading]} prompt="Enter a value to convert." />
      )}
    </>
  );
}
