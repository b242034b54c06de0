import type { Shown } from '@/lib/calculator';
import { writeShown } from '@/lib/calculator/pieces';
import { localize, toDisplayDigits, toSignificantDigits, type Decimal, type Digits } from '@/lib/decimal';
import { writeMoney } from '@/lib/money';
import { deviceCurrency } from '@/services/locale';
import { useNumberStyle, useSettings } from '@/store/settings';

/** As many as the longest rate that the ECB publishes. */
const RATE_DIGITS = 7;

/** The ways that the tools write a number, under the current settings. */
export function useFigures() {
  const style = useNumberStyle();
  const decimals = useSettings((settings) => settings.decimals);
  const marked = ({ text, rounding }: Digits) => writeShown({ text, rounded: rounding !== 0 }, style);
  return {
    /** As the calculator would show it. */
    result: (value: Decimal) => marked(toDisplayDigits(value, decimals)),
    /** A field's value, in full. */
    typed: (value: Decimal) => localize(value.toString(), style),
    rate: (value: Decimal) => marked(toSignificantDigits(value, RATE_DIGITS)),
    money: (amount: Decimal, currency = deviceCurrency) => writeMoney(amount, currency, style),
    duration: (shown: Shown) => writeShown(shown, style),
  };
}
