/**
 * A copy of the settings and the entitlement, which the first screen is drawn from while SQLite opens. SQLite's own
 * then replace them. With nothing to copy, as on a fresh install, nothing is stored.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { checked, type Entitlement } from '@/lib/premium';

import { useEntitlement } from './premium';
import { useSettings, type Settings } from './settings';

const KEY = 'preferences';

interface Copy {
  settings: Settings;
  owned?: Pick<Entitlement, 'kind' | 'expiresAt'>;
}

function copyOf(
  { isUnsaved, ...settings }: ReturnType<typeof useSettings.getState>,
  entitlement?: Entitlement,
): string {
  const { kind = 'none', expiresAt = null } = entitlement ?? {};
  return JSON.stringify({ settings, owned: kind === 'none' ? undefined : { kind, expiresAt } } satisfies Copy);
}

const FRESH = copyOf(useSettings.getInitialState());
let latest = FRESH;

function save(): void {
  const copy = copyOf(useSettings.getState(), useEntitlement.getState().entitlement);
  if (copy === latest) return;
  latest = copy;
  // Without the copy, the first screen only starts from the defaults.
  (copy === FRESH ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, copy)).catch(() => undefined);
}

useSettings.subscribe(save);
useEntitlement.subscribe(save);

export async function loadLaunchCopy(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY);
  if (!stored) return;
  const { settings, owned } = JSON.parse(stored) as Copy;
  useSettings.setState(settings);
  useEntitlement.setState({ entitlement: checked(owned, new Date()) });
}
