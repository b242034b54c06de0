import { BAND_NAMES } from '@/constants/pay';
import { localize, type Decimal } from '@/lib/decimal';
import { writeMoney, roundMoney } from '@/lib/money';
import type { PayRules, Rate } from '@/lib/pay/types';
import { useNumberStyle } from '@/store/settings';

export function usePayFigures() {
  const style = useNumberStyle();
  const inFull = (value: Decimal) => localize(value.toString(), style);
  const money = (amount: Decimal, currency: string) => `${writeMoney(amount, currency, style)} ${currency}`;
  return {
    money,
    /** A rate finer than the minor unit keeps all its digits. */
    hourly({ baseRate, currency }: PayRules) {
      const isRound = roundMoney(baseRate, currency).equals(baseRate);
      return `${isRound ? money(baseRate, currency) : `${inFull(baseRate)} ${currency}`} an hour`;
    },
    band: ({ band, multiplier }: Rate) => BAND_NAMES[band] + (band === 'base' ? '' : ` ×${inFull(multiplier)}`),
  };
}
