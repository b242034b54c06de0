import { Decimal } from '@/lib/decimal';
import { minorUnits } from '@/lib/money';
import { applyDiscounts, discountRule, priceRule } from '@/lib/tools/discount';
import { deviceCurrency } from '@/services/locale';

import { Panel } from '../Panel';
import { NumberField } from '../NumberField';
import { AnswerPanel, AnswerLine } from '../AnswerPanel';
import { FieldRow } from '../tools/FieldRow';
import { NoResult } from '../tools/NoResult';
import { useFigures } from '../tools/use-figures';
import { useNumber } from '../tools/use-number';

const PLACES = minorUnits(deviceCurrency);

export function DiscountCalculator() {
  const figures = useFigures();
  const price = useNumber({ rule: priceRule(PLACES) });
  const first = useNumber({ percent: true, rule: discountRule });
  const second = useNumber({ percent: true, rule: discountRule });
  const sale =
    price.value &&
    first.value &&
    !second.error &&
    applyDiscounts(price.value, [first.value, second.value ?? Decimal.ZERO], PLACES);

  return (
    <>
      <Panel>
        <NumberField label="Original price" {...price.field} />
        <FieldRow>
          <NumberField label="Discount" unit="%" {...first.field} />
          <NumberField label="Second discount" unit="%" placeholder="Optional" {...second.field} />
        </FieldRow>
      </Panel>
      {sale ? (
        <AnswerPanel
          caption="Final price"
          figure={figures.money(sale.finalPrice)}
          sentence={second.value && `Together the discounts take off ${figures.result(sale.overall)}%.`}
        >
          <AnswerLine label="You save" figure={figures.money(sale.saving)} />
        </AnswerPanel>
      ) : (
        <NoResult caption="Final price" fields={[price, first, second]} prompt="Enter a price and a discount." />
      )}
    </>
  );
}
