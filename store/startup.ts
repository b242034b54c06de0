/** What every screen depends on: the settings and the entitlement. */
import { checked, type Entitlement } from '@/lib/premium';

import { useCalculator } from './calculator';
import { createKeptStore } from './create-store';
import { hasPremium, loadEntitlement, useEntitlement } from './premium';
import { refreshRatesIfDue } from './rates';
import { loadSettings, useSettings, type Settings } from './settings';

interface Preferences {
  settings: Settings;
  owned?: Pick<Entitlement, 'kind' | 'expiresAt'>;
}

function currentPreferences(): Preferences {
  const { isUnsaved, ...settings } = useSettings.getState();
  const { kind = 'none', expiresAt = null } = useEntitlement.getState().entitlement ?? {};
  return { settings, owned: kind === 'none' ? undefined : { kind, expiresAt } };
}

/** A copy, which the first screen is drawn from while SQLite opens. */
const launchCopy = createKeptStore(currentPreferences(), {
  name: 'preferences',
  version: 1,
  keep: (copy) => copy,
  restore: (stored) => stored as Preferences,
});
useSettings.subscribe(() => launchCopy.setState(currentPreferences()));
useEntitlement.subscribe(({ entitlement }, before) => {
  if (entitlement !== before.entitlement) launchCopy.setState(currentPreferences());
});

/** Reads what the first screen needs, without waiting for SQLite. */
export async function loadFirstScreen(): Promise<void> {
  await Promise.all([useCalculator.persist.rehydrate(), launchCopy.persist.rehydrate()]);
  const { settings, owned } = launchCopy.getState();
  useSettings.setState({ ...settings });
  if (owned) useEntitlement.setState({ entitlement: checked(owned, new Date()) });
}

/** Reads SQLite's own. If storage fails, the app runs on the copy or the defaults. */
export async function loadPreferences(): Promise<void> {
  await Promise.allSettled([loadSettings(), loadEntitlement()]);
}

/** Makes the screens look at the clock again, so that they see a lapse, and tries storage again if it had failed. */
export function recheck(): void {
  if (useEntitlement.getState().entitlement) useEntitlement.setState({});
  else void loadPreferences();
}

/** So that a traveller lands with fresh rates, without having opened Currency. */
export function refreshInBackground(): void {
  if (hasPremium()) void refreshRatesIfDue();
}
