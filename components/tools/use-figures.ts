import { calculate, type Shown, type Tree } from '@/lib/calculator';
import { writeShown } from '@/lib/calculator/pieces';
import { FIELD_DECIMALS, type Quantity } from '@/lib/calculator/read-number';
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
  const angle = useSettings((settings) => settings.angle);
  const marked = ({ text, rounding }: Digits, isExact = true) =>
    writeShown({ text, rounded: rounding !== 0 || !isExact }, style);
  return {
    /** As the calculator would show it. */
    result: (value: Decimal) => marked(toDisplayDigits(value, decimals)),
    /** Undefined if its digits cannot be made certain. */
    formula(tree: Tree, workOut = calculate) {
      const shown = workOut(tree, { angle, decimals });
      return shown.ok ? writeShown(shown.value, style) : undefined;
    },
    /** A field's value: in full, if its digits end. */
    typed({ value, isExact = true }: Pick<Quantity, 'value'> & Partial<Quantity>) {
      const text = value.toString();
      return isExact && !text.includes('/')
        ? localize(text, style)
        : marked(toDisplayDigits(value, FIELD_DECIMALS), isExact);
    },
    rate: (value: Decimal) => marked(toSignificantDigits(value, RATE_DIGITS)),
    money: (amount: Decimal, currency = deviceCurrency) => writeMoney(amount, currency, style),
    duration: (shown: Shown) => writeShown(shown, style),
  };
}
