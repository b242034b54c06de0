import { AnswerPanel, AnswerLine } from '@/components/content/AnswerPanel';
import type { Pay } from '@/lib/pay/types';
import { describeLength } from '@/lib/pay/wording';

import { usePayFigures } from './use-pay-figures';

interface Props {
  caption: string;
  sentence: string;
  pay: Pay;
  currency: string;
  ticks?: boolean;
}

/** A shift's earnings, with its time and pay in each band. */
export function PayCard({ pay, currency, ...card }: Props) {
  const figures = usePayFigures();
  return (
    <AnswerPanel {...card} figure={figures.money(pay.earnings, currency)}>
      {pay.bands.map((band) => (
        <AnswerLine
          key={band.band}
          label={`${figures.band(band)} · ${describeLength(band.seconds)}`}
          figure={figures.money(band.amount, currency)}
        />
      ))}
    </AnswerPanel>
  );
}
