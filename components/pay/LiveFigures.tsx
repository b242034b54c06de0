import { AnswerPanel, AnswerLine } from '@/components/AnswerPanel';
import { useNow } from '@/components/use-now';
import { currentRate, paidSeconds, priceShift } from '@/lib/pay/price';
import { openBreakOf, secondsIn, spanUntil } from '@/lib/pay/spans';
import type { Running } from '@/lib/pay/timesheet';
import { describeMoment, describeStopwatch } from '@/lib/pay/wording';
import { deviceHourCycle } from '@/services/calendar';

import { usePayFigures } from './use-pay-figures';

/** Worked out afresh from the stored times every second. */
export function LiveFigures({ shift, earlier }: Running) {
  const figures = usePayFigures();
  const now = useNow(1000).getTime();
  const pay = priceShift(shift, earlier, now);
  return (
    <AnswerPanel
      ticks
      caption="Earned so far"
      figure={figures.money(pay.earnings, shift.rules.currency)}
      sentence={`Since ${describeMoment(shift.start, deviceHourCycle)}`}
    >
      <AnswerLine label="Elapsed" figure={describeStopwatch(secondsIn(spanUntil(shift, now)))} />
      <AnswerLine label="Paid time" figure={describeStopwatch(paidSeconds(pay))} />
      <AnswerLine
        label="Rate now"
        figure={openBreakOf(shift) ? 'Unpaid break' : figures.band(currentRate(shift, earlier, now))}
      />
    </AnswerPanel>
  );
}
