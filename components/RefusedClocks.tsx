import type { RefusedClock } from '@/db/inbox';
import { describeMoment } from '@/lib/pay/wording';
import { deviceHourCycle } from '@/services/calendar';
import { dismissRefusals, useInbox } from '@/store/inbox';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { Txt } from './Txt';

function describe({ press, reason }: RefusedClock): string {
  if (!press) return `A press of the clock button: ${reason}`;
  const job = press.jobName ? ` for ${press.jobName}` : '';
  return `Clock ${press.direction}${job}, ${describeMoment(press.at, deviceHourCycle)}: ${reason}`;
}

/** The widget's clock events that the inbox refused. They come back at every launch until they are dismissed. */
export function RefusedClocks() {
  const refusals = useInbox((state) => state.refusals);
  if (refusals.length === 0) return null;
  return (
    <Dialog title="Not saved from the widget" onClose={dismissRefusals}>
      {refusals.map((refusal) => (
        <Notice key={refusal.id} text={describe(refusal)} />
      ))}
      <Txt tone="textSoft">You can add or correct a shift in Pay Tracker.</Txt>
      <Button label="OK" onPress={dismissRefusals} />
    </Dialog>
  );
}
