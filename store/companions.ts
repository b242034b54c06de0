/** Keeps the widgets and the watch in step with the app. */
import { oneAtATime } from '@/lib/queue';
import { onFront } from '@/services/ticker';

import { preferences, useInbox } from './inbox';
import { onPayChange } from './pay';
import { hasPremium, useEntitlement } from './premium';
import { useSettings } from './settings';
import { onWipe } from './wipe';

/** Runs jobs one at a time, so that an older state is never drawn over a newer one. */
export const inTurn = oneAtATime();

export const warnOutOfDate = (error: unknown) => console.warn('A widget or the watch is out of date', error);

/** What a redraw depends on. A phone limits a widget's redraws, and stores notify even when none of this has changed. */
const summary = () => JSON.stringify([preferences(), hasPremium(), useInbox.getState().refusals.length > 0]);

/**
 * Runs `sync` now, when the app comes to the front, when what a companion shows has changed, and for "Delete all data".
 * Returns a function that runs it once more.
 */
export function keepInStep(sync: () => Promise<unknown>): () => void {
  // After a failed sync the messages are still waiting, and the next sync takes them.
  const refresh = () => void inTurn(sync).catch(warnOutOfDate);

  let last = summary();
  const refreshIfChanged = () => {
    const before = last;
    last = summary();
    if (last !== before) refresh();
  };
  for (const store of [useSettings, useEntitlement, useInbox]) store.subscribe(refreshIfChanged);
  onPayChange(refresh);
  onWipe(() => inTurn(sync));
  onFront(refresh);
  refresh();
  return refresh;
}
