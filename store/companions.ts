/** Keeps the widgets and the watch in step with the app. */
import { AppState } from 'react-native';

import { oneAtATime } from '@/lib/queue';

import { preferences, useInbox } from './inbox';
import { onPayChange } from './pay';
import { hasPremium, useEntitlement } from './premium';
import { useSettings } from './settings';
import { onWipe } from './wipe';

/** Runs jobs one at a time, so that an older state is never drawn over a newer one. */
export const inTurn = oneAtATime();

/** The stores also fire when nothing has changed, and a phone rations the redraws of a widget. */
const summary = () => JSON.stringify([preferences(), hasPremium(), useInbox.getState().refusals.length > 0]);

/**
 * Runs `sync` now, when the app comes to the front, when what a companion shows has changed, and for "Delete all data".
 * Returns a function that runs it once more.
 */
export function keepInStep(sync: () => Promise<unknown>): () => void {
  // A sync that fails has acknowledged nothing, so the next one makes up for it.
  const refresh = () => void inTurn(sync).catch((error) => console.warn('A widget or the watch is out of date', error));

  let last = summary();
  const refreshIfChanged = () => {
    const before = last;
    last = summary();
    if (last !== before) refresh();
  };
  for (const store of [useSettings, useEntitlement, useInbox]) store.subscribe(refreshIfChanged);
  onPayChange(refresh);
  onWipe(() => inTurn(sync));
  AppState.addEventListener('change', (state) => state === 'active' && refresh());
  refresh();
  return refresh;
}
