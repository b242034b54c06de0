import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';

import { minorUnits } from '@/lib/money';
import { monthsOf, principalRule, rateRule, termRule, type TermUnit } from '@/lib/tools/loan';
import { deviceCurrency } from '@/services/locale';

import { Panel } from '../Panel';
import { DateTimeField } from '../DateTimeField';
import { NumberField } from '../NumberField';
import { Pills } from '../Pills';
import { FieldRow } from '../tools/FieldRow';
import { NoResult } from '../tools/NoResult';
import { useNumber } from '../tools/use-number';
import { LoanSummary } from './LoanSummary';

const PLACES = minorUnits(deviceCurrency);
const TERM_UNITS = [
  { value: 'months', label: 'Term in months' },
  { value: 'years', label: 'Term in years' },
] as const;

export function LoanCalculator() {
  const [unit, setUnit] = useState<TermUnit>('months');
  const [startDay, setStartDay] = useState(() => lightFormat(new Date(), 'yyyy-MM-dd'));
  const principal = useNumber({ rule: principalRule(PLACES) });
  const rate = useNumber({ percent: true, rule: rateRule });
  const term = useNumber({ rule: termRule(unit) });

  return (
    <>
      <Pills label="Unit of the term" options={TERM_UNITS} value={unit} onChange={setUnit} />
      <Panel>
        <FieldRow>
          <NumberField label="Principal" {...principal.field} />
          <NumberField label="Annual rate" unit="%" {...rate.field} />
        </FieldRow>
        <FieldRow>
          <NumberField label="Term" unit={unit} {...term.field} />
          <DateTimeField mode="date" label="Start date" value={startDay} onChange={setStartDay} />
        </FieldRow>
      </Panel>
      {principal.value && rate.value && term.value ? (
        <LoanSummary
          loan={{
            principal: principal.value,
            annualRate: rate.value,
            months: monthsOf(term.value, unit),
            places: PLACES,
          }}
          startDay={startDay}
        />
      ) : (
        <NoResult
          caption="Monthly payment"
          fields={[principal, rate, term]}
          prompt="Enter the principal, the rate and the term."
        />
      )}
    </>
  );
}
