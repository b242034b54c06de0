import type { SQLiteDatabase } from 'expo-sqlite';

import { selectClockJob } from '@/db/clock';
import { inTransaction } from '@/db/database';
import { currentEpoch, deleteRefusals, deliver, selectRefusals, type RefusedClock } from '@/db/inbox';
import type { Setup } from '@/lib/companion/setup';

import { createStore } from './create-store';
import { loadHistory, useHistory } from './history';
import { payChanged } from './pay';
import { loadEntitlement, useEntitlement } from './premium';
import { loadSettings, numberStyleOf, useSettings } from './settings';

export const useInbox = createStore<{ refusals: RefusedClock[] }>({ refusals: [] });

/** The part of the setup that is held in memory. */
export function preferences(): Pick<Setup, 'settings' | 'style' | 'themeId' | 'entitlement'> {
  const settings = useSettings.getState();
  const { kind = 'none', expiresAt = null } = useEntitlement.getState().entitlement ?? {};
  const { angle, decimals, themeId } = settings;
  return { settings: { angle, decimals }, style: numberStyleOf(settings), themeId, entitlement: { kind, expiresAt } };
}

async function selectSetup(db: SQLiteDatabase): Promise<Setup> {
  const job = await selectClockJob(db);
  return {
    ...preferences(),
    epoch: await currentEpoch(db),
    job: job && { id: job.id, name: job.name, isRunning: job.runningSince !== null },
    hasRefusals: (await selectRefusals(db)).length > 0,
  };
}

/**
 * Applies the messages that `collect` returns, in one transaction with whatever it stores itself, and resolves to the
 * setup that they leave. If storage fails it rejects, and the same messages can be offered again.
 */
export async function receive(
  collect: (db: SQLiteDatabase, setup: Setup) => Promise<readonly unknown[]> | readonly unknown[],
): Promise<Setup> {
  // If a widget or the watch started the app, nothing has loaded these yet. The entitlement is loaded last, so its
  // presence means that the settings are there too.
  if (!useEntitlement.getState().entitlement) await loadSettings().then(loadEntitlement);

  const { delivery, refusals, setup } = await inTransaction(async (db) => {
    const before = await selectSetup(db);
    const delivery = await deliver(db, await collect(db, before), before);
    const setup = delivery.hasClockEvents ? await selectSetup(db) : before;
    return { delivery, setup, refusals: await selectRefusals(db) };
  });

  useInbox.setState({ refusals });
  if (delivery.hasClockEvents) payChanged();
  if (delivery.hasResults && useHistory.getState().entries) await loadHistory();
  return setup;
}

export const readSetup = () => receive(() => []);

export async function dismissRefusals(): Promise<void> {
  const ids = useInbox.getState().refusals.map(({ id }) => id);
  // If this fails, they are shown again later.
  await inTransaction((db) => deleteRefusals(db, ids)).catch(() => undefined);
  useInbox.setState(({ refusals }) => ({ refusals: refusals.filter(({ id }) => !ids.includes(id)) }));
}
