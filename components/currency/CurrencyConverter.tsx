import type { ReactNode } from 'react';

import { AnswerPanel } from '@/components/content/AnswerPanel';
import { Notice } from '@/components/content/Notice';
import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { NumberField } from '@/components/fields/NumberField';
import { currencyChoice } from '@/lib/currency/choice';
import { describeRates } from '@/lib/currency/freshness';
import { crossRate, currenciesOf, exchange, type RateSet } from '@/lib/currency/rate-set';
import { REPLACED_BY_EURO } from '@/lib/currency/replaced';
import { localize, type Decimal } from '@/lib/decimal';
import { equation } from '@/lib/equation';
import { notNegative } from '@/lib/tools/rules';
import { useRates } from '@/store/rates';
import { changeSettings, useNumberStyle, useSettings } from '@/store/settings';

import { NoResult } from '../tools/NoResult';
import { PickerPair } from '../tools/PickerPair';
import { useFigures } from '../tools/use-figures';
import { useNumber } from '../tools/use-number';

export function CurrencyConverter({ set, now }: { set: RateSet; now: Date }) {
  const style = useNumberStyle();
  const { lastFromCurrency: from, lastToCurrency: to } = useSettings();
  const isFetching = useRates((rates) => rates.isFetching);
  const codes = currenciesOf(set);
  const errorOf = (code: string) =>
    codes.includes(code) ? undefined : `The ECB no longer publishes a rate for ${code}. Choose another currency.`;
  const replaced = Object.entries(REPLACED_BY_EURO).filter(([code]) => code === from || code === to);

  return (
    <>
      <Exchange {...{ from, to }} rate={crossRate(set, from, to)} pairError={errorOf(from) ?? errorOf(to)}>
        <PickerPair
          options={codes.map(currencyChoice)}
          {...{ from, to, errorOf }}
          onChange={(lastFromCurrency, lastToCurrency) => changeSettings({ lastFromCurrency, lastToCurrency })}
        />
      </Exchange>
      {replaced.map(([code, { rate, year }]) => (
        <Notice
          key={code}
          kind="info"
          text={`${code} was replaced by the euro in ${year}, at the fixed rate of ${localize(rate, style)} to 1 EUR.`}
        />
      ))}
      <Txt tone="textSoft">{isFetching ? `Rates of ${set.date} · updating…` : describeRates(set, now)}</Txt>
    </>
  );
}

interface ExchangeProps {
  from: string;
  to: string;
  rate?: Decimal;
  /** Why there is no rate. */
  pairError?: string;
  /** The pickers, which a key then does not draw again. */
  children: ReactNode;
}

function Exchange({ from, to, rate, pairError, children }: ExchangeProps) {
  const figures = useFigures();
  const amount = useNumber({ unit: from, rule: notNegative });
  return (
    <>
      <Panel>
        <NumberField label="Amount" unit={from} {...amount.field} />
        {children}
      </Panel>
      {amount.value && rate ? (
        <AnswerPanel
          caption={`In ${to}`}
          figure={figures.money(exchange(amount.value, rate, to), to)}
          sentence={equation(`1 ${from}`, `${figures.rate(rate)} ${to}`)}
        />
      ) : (
        <NoResult caption={`In ${to}`} fields={[amount, { error: pairError }]} prompt="Enter an amount to convert." />
      )}
    </>
  );
}
