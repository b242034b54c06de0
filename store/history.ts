import { randomUUID } from 'expo-crypto';

import { deleteAllHistory, deleteHistoryEntry, insertHistory, selectHistory, type HistoryEntry } from '@/db/history';

import { createStore } from './create-store';

interface HistoryState {
  /** Undefined until the History screen has read them. */
  entries?: HistoryEntry[];
  /** What the latest use of storage failed to do. */
  problem?: string;
}

export const useHistory = createStore<HistoryState>({});

async function tryStorage(problem: string, job: () => Promise<unknown>): Promise<void> {
  try {
    await job();
    useHistory.setState({ problem: undefined });
  } catch {
    useHistory.setState({ problem });
  }
}

const reload = async () => useHistory.setState({ entries: await selectHistory() });

export const loadHistory = () =>
  tryStorage('History cannot be opened. If the app is open twice, close the other one.', reload);

export const recordCalculation = (entry: Pick<HistoryEntry, 'expression' | 'result' | 'mode'>) =>
  tryStorage('History is not being saved', async () =>
    insertHistory({ ...entry, id: randomUUID(), createdAt: new Date().toISOString() }),
  );

export const forgetEntry = (id: string) =>
  tryStorage('The entry could not be deleted', async () => {
    await deleteHistoryEntry(id);
    useHistory.setState(({ entries }) => ({ entries: entries?.filter((entry) => entry.id !== id) }));
  });

export const forgetAll = () => tryStorage('History could not be cleared', () => deleteAllHistory().then(reload));
