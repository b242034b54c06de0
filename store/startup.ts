import { loadEntitlement, useEntitlement } from './premium';
import { loadSettings } from './settings';

/** Reads what every screen depends on. If storage fails, the app runs on its defaults. */
export async function loadPreferences(): Promise<void> {
  await Promise.allSettled([loadSettings(), loadEntitlement()]);
}

/** Makes the screens look at the clock again, so that they see a lapse, and tries storage again if it had failed. */
export function recheck(): void {
  if (useEntitlement.getState().entitlement) useEntitlement.setState({});
  else void loadPreferences();
}
