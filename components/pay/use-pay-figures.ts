import { Decimal, localize } from '@/lib/decimal';
import { writeMoney, roundMoney } from '@/lib/money';
import { nameOfBand, secondsOf, type PayRules, type RuleField } from '@/lib/pay/rules';
import type { Rate } from '@/lib/pay/types';
import { describeLength } from '@/lib/pay/wording';
import { useNumberStyle } from '@/store/settings';

export function usePayFigures() {
  const style = useNumberStyle();
  const times = (multiplier: Decimal | string) => `×${localize(String(multiplier), style)}`;
  /** A rate finer than the minor unit keeps all its digits. */
  function rate(baseRate: string, currency: string) {
    const value = Decimal.from(baseRate);
    return roundMoney(value, currency).equals(value) ? writeMoney(value, currency, style) : localize(baseRate, style);
  }
  return {
    rate,
    money: (amount: Decimal, currency: string) => `${writeMoney(amount, currency, style)} ${currency}`,
    hourly: ({ baseRate, currency }: PayRules) => `${rate(baseRate, currency)} ${currency} an hour`,
    band: ({ band, multiplier }: Rate) => nameOfBand(band) + (band === 'base' ? '' : ` ${times(multiplier)}`),
    ruleValue({ kind }: RuleField, value: string, currency: string) {
      if (kind === 'hours') return value ? describeLength(secondsOf(Decimal.from(value))) : 'none';
      return kind === 'rate' ? rate(value, currency) : kind === 'multiplier' ? times(value) : value;
    },
  };
}
