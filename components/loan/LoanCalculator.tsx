import { lightFormat } from 'date-fns/lightFormat';
import { memo } from 'react';

import { Panel } from '@/components/content/Panel';
import { Pills } from '@/components/controls/Pills';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { NumberField } from '@/components/fields/NumberField';
import { minorUnits } from '@/lib/money';
import { monthsOf, principalRule, rateRule, termRule } from '@/lib/tools/loan';
import { deviceCurrency } from '@/services/locale';
import { useLoanInputs } from '@/store/tool-inputs';

import { FieldRow } from '../tools/FieldRow';
import { NoResult } from '../tools/NoResult';
import { useNumber } from '../tools/use-number';
import { LoanSummary } from './LoanSummary';

const PLACES = minorUnits(deviceCurrency);
const TERM_UNITS = [
  { value: 'months', label: 'Months' },
  { value: 'years', label: 'Years' },
] as const;

function TermUnitSwitch() {
  const unit = useLoanInputs((inputs) => inputs.termUnit);
  return (
    <Pills
      label="Unit of the term"
      options={TERM_UNITS}
      value={unit}
      onChange={(termUnit) => useLoanInputs.setState({ termUnit })}
    />
  );
}

// These are made once, so that a key redraws only the field that it was typed in.
const TERM_UNIT_SWITCH = <TermUnitSwitch />;
const StartField = memo(DateTimeField);
const setPrincipal = (principal: string) => useLoanInputs.setState({ principal });
const setRate = (rate: string) => useLoanInputs.setState({ rate });
const setTerm = (term: string) => useLoanInputs.setState({ term });
const setStartDay = (startDay: string) => useLoanInputs.setState({ startDay });

export function LoanCalculator() {
  const { termUnit, startDay = lightFormat(new Date(), 'yyyy-MM-dd'), ...texts } = useLoanInputs();
  const principal = useNumber({ rule: principalRule(PLACES) }, [texts.principal, setPrincipal]);
  const rate = useNumber({ percent: true, rule: rateRule }, [texts.rate, setRate]);
  const term = useNumber({ rule: termRule(termUnit) }, [texts.term, setTerm]);

  return (
    <>
      <Panel>
        <FieldRow>
          <NumberField label="Principal" {...principal.field} />
          <NumberField label="Annual rate" unit="%" {...rate.field} />
        </FieldRow>
        <NumberField label="Term" beside={TERM_UNIT_SWITCH} {...term.field} />
        <StartField mode="date" label="Start date" value={startDay} onChange={setStartDay} />
      </Panel>
      {principal.value && rate.value && term.value ? (
        <LoanSummary
          loan={{
            principal: principal.value,
            annualRate: rate.value,
            months: monthsOf(term.value, termUnit),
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
