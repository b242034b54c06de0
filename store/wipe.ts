import AsyncStorage from '@react-native-async-storage/async-storage';

import { wipeDatabase } from '@/db/database';
import { deleteAllFiles } from '@/services/files';

import { abandonWork, resetStores } from './create-store';
import { loadPreferences } from './startup';

const jobs: (() => Promise<unknown>)[] = [];

/** For data that lives outside the app, such as a widget's. Register at launch: screens load only when opened. */
export function onWipe(job: () => Promise<unknown>): void {
  jobs.push(job);
}

/** Leaves the app as freshly installed. It rejects if any store could not be emptied, and can be run again. */
export async function deleteAllData(): Promise<void> {
  abandonWork();
  await wipeDatabase();
  resetStores();
  await Promise.all([loadPreferences(), AsyncStorage.clear(), deleteAllFiles(), ...jobs.map((job) => job())]);
}
