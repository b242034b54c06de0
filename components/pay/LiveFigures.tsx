import { AnswerPanel, AnswerLine } from '@/components/content/AnswerPanel';
import { currentRate, priceShift, totalSeconds } from '@/lib/pay/price';
import { openBreakOf, secondsIn, soFar } from '@/lib/pay/intervals';
import type { Instant, Shift } from '@/lib/pay/types';
import { describeMoment, describeStopwatch } from '@/lib/pay/wording';
import { deviceHourCycle } from '@/services/calendar';

import { usePayFigures } from './use-pay-figures';

/** Worked out afresh from the stored times every second. */
export function LiveFigures({ shift, others, now }: { shift: Shift; others: readonly Shift[]; now: Instant }) {
  const figures = usePayFigures();
  const pay = priceShift(shift, others, now);
  return (
    <AnswerPanel
      ticks
      caption="Earned so far"
      figure={figures.money(pay.earnings, shift.rules.currency)}
      sentence={`Since ${describeMoment(shift.start, shift.zone, deviceHourCycle)}`}
    >
      <AnswerLine label="Elapsed" figure={describeStopwatch(secondsIn(soFar(shift, now)))} />
      <AnswerLine label="Paid time" figure={describeStopwatch(totalSeconds(pay.bands))} />
      <AnswerLine
        label="Rate now"
        figure={openBreakOf(shift) ? 'Unpaid break' : figures.band(currentRate(shift, others, now))}
      />
    </AnswerPanel>
  );
}
