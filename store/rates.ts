import { readRates, writeRates } from '@/db/rates';
import { isStale, mayReplace } from '@/lib/currency/freshness';
import type { RateSet } from '@/lib/currency/rate-set';
import { askIsOnline } from '@/services/network';
import { fetchRates } from '@/services/rates';

import { createStore, watchForWipe } from './create-store';

interface Rates {
  set?: RateSet;
  /** Whether storage has been asked for a cached set. */
  isLoaded: boolean;
  isFetching: boolean;
  /** Why the last refresh changed nothing. */
  failure?: string;
  /** When that was, if the refresh was asked for. */
  failedAt?: Date;
  /** The set is in memory only. */
  isUnsaved?: boolean;
}

export const useRates = createStore<Rates>({ isLoaded: false, isFetching: false });

/** Storage that fails counts as empty: rates can still be fetched and used. */
export async function loadRates(): Promise<void> {
  if (useRates.getState().set) return;
  const wasWiped = watchForWipe();
  const stored = await readRates().catch(() => undefined);
  if (!wasWiped()) useRates.setState(({ set }) => ({ set: set ?? stored, isLoaded: true }));
}

async function download(wasWiped: () => boolean): Promise<Partial<Rates>> {
  const [fetched] = await Promise.all([fetchRates(), loadRates()]);
  if (wasWiped()) return {};
  if (!fetched.ok) return { failure: fetched.message };
  const cached = useRates.getState().set;
  if (cached && !mayReplace(cached, fetched.value, new Date())) return { failure: 'The reply held older rates.' };

  const isUnsaved = await writeRates(fetched.value).then(
    () => false,
    () => true,
  );
  return wasWiped() ? {} : { set: fetched.value, failure: undefined, isUnsaved };
}

/** Whatever goes wrong, the cached set stays. */
async function refresh(isAskedFor: boolean): Promise<void> {
  if (useRates.getState().isFetching) return;
  useRates.setState({ isFetching: true });
  const outcome = await download(watchForWipe());
  useRates.setState({
    ...outcome,
    failedAt: isAskedFor && outcome.failure ? new Date() : undefined,
    isFetching: false,
  });
}

/** It tries even if the device calls itself offline, which it can be wrong about. */
export const refreshRates = () => refresh(true);

/** While online, refreshes rates that are missing or stale, and tries a failed refresh again. */
export async function refreshRatesIfDue(): Promise<void> {
  const wasWiped = watchForWipe();
  const [isOnline] = await Promise.all([askIsOnline(), loadRates()]);
  const { set, failure } = useRates.getState();
  if (isOnline && !wasWiped() && (!set || failure || isStale(set, new Date()))) await refresh(false);
}
