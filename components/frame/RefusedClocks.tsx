import { Notice } from '@/components/content/Notice';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { Dialog } from '@/components/overlays/Dialog';
import type { RefusedClock } from '@/db/inbox';
import { deviceZone } from '@/lib/pay/device-zone';
import { describeMoment } from '@/lib/pay/wording';
import { deviceHourCycle } from '@/services/calendar';
import { dismissRefusals, useInbox } from '@/store/inbox';

function describe({ press, reason }: RefusedClock): string {
  if (!press) return `A press of the clock button: ${reason}`;
  const job = press.jobName ? ` for ${press.jobName}` : '';
  return `Clock ${press.direction}${job}, ${describeMoment(press.at, deviceZone(), deviceHourCycle)}: ${reason}`;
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
