import { loadEntitlement } from './premium';
import { loadSettings } from './settings';

/** Reads what every screen depends on. If storage fails, the app runs on its defaults and may call this again. */
export async function loadPreferences(): Promise<void> {
  await Promise.allSettled([loadSettings(), loadEntitlement()]);
}
