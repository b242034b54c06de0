import { AnswerPanel, AnswerLine } from '@/components/content/AnswerPanel';
import { Panel } from '@/components/content/Panel';
import { NumberField } from '@/components/fields/NumberField';
import { Decimal } from '@/lib/decimal';
import { minorUnits } from '@/lib/money';
import { applyDiscounts, discountRule, priceRule } from '@/lib/tools/discount';
import { isUsable } from '@/lib/tools/read-field';
import { deviceCurrency } from '@/services/locale';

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
    isUsable(second) &&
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
