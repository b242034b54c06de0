import { currencyChoice } from '@/constants/currencies';
import { describeRates } from '@/lib/currency/freshness';
import { crossRate, currenciesOf, exchange, type RateSet } from '@/lib/currency/rate-set';
import { equation } from '@/lib/equation';
import { notNegative } from '@/lib/tools/rules';
import { useRates } from '@/store/rates';
import { changeSettings, useSettings } from '@/store/settings';

import { Panel } from '../Panel';
import { NumberField } from '../NumberField';
import { AnswerPanel } from '../AnswerPanel';
import { NoResult } from '../tools/NoResult';
import { PickerPair } from '../tools/PickerPair';
import { useFigures } from '../tools/use-figures';
import { useNumber } from '../tools/use-number';
import { Txt } from '../Txt';

export function CurrencyConverter({ set, now }: { set: RateSet; now: Date }) {
  const figures = useFigures();
  const { lastFromCurrency: from, lastToCurrency: to } = useSettings();
  const isFetching = useRates((rates) => rates.isFetching);
  const amount = useNumber({ rule: notNegative });
  const codes = currenciesOf(set);
  const rate = crossRate(set, from, to);
  const errorOf = (code: string) =>
    codes.includes(code) ? undefined : `The ECB no longer publishes a rate for ${code}. Choose another currency.`;

  return (
    <>
      <Panel>
        <NumberField label="Amount" unit={from} {...amount.field} />
        <PickerPair
          options={codes.map(currencyChoice)}
          {...{ from, to, errorOf }}
          onChange={(lastFromCurrency, lastToCurrency) => changeSettings({ lastFromCurrency, lastToCurrency })}
        />
      </Panel>
      {amount.value && rate ? (
        <AnswerPanel
          caption={`In ${to}`}
          figure={figures.money(exchange(amount.value, rate, to), to)}
          sentence={equation(`1 ${from}`, `${figures.rate(rate)} ${to}`)}
        />
      ) : (
        <NoResult
          caption={`In ${to}`}
          fields={[amount, { error: errorOf(from) ?? errorOf(to) }]}
          prompt="Enter an amount to convert."
        />
      )}
      <Txt tone="textSoft">{isFetching ? `Rates of ${set.date} · updating…` : describeRates(set, now)}</Txt>
    </>
  );
}
