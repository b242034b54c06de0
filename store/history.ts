import { randomUUID } from 'expo-crypto';

import { deleteAllHistory, deleteHistoryEntry, insertHistory, selectHistory, type HistoryEntry } from '@/db/history';

import { createStore } from './create-store';
import { storageReporter } from './try-storage';

interface HistoryState {
  /** Undefined until the History screen has read them. */
  entries?: HistoryEntry[];
  /** What Undo brings back, the latest first. */
  deleted: HistoryEntry[];
  /** What the latest use of storage failed to do. */
  problem?: string;
}

export const useHistory = createStore<HistoryState>({ deleted: [] });

const { getState, setState } = useHistory;
const tryStorage = storageReporter(useHistory);
const reload = async () => setState({ entries: await selectHistory() });
const without = (entries: HistoryEntry[], { id }: HistoryEntry) => entries.filter((entry) => entry.id !== id);

export const loadHistory = () =>
  tryStorage('History cannot be opened. If the app is open twice, close the other one.', reload);

export const recordCalculation = (entry: Omit<HistoryEntry, 'id' | 'createdAt'>) =>
  tryStorage('History is not being saved', async () =>
    insertHistory({ ...entry, id: randomUUID(), createdAt: new Date().toISOString() }),
  );

export const forgetEntry = (entry: HistoryEntry) =>
  tryStorage('The entry could not be deleted', async () => {
    await deleteHistoryEntry(entry.id);
    const { entries = [], deleted } = getState();
    setState({ entries: without(entries, entry), deleted: [entry, ...without(deleted, entry)] });
  });

export const restoreEntry = (entry: HistoryEntry) =>
  tryStorage('The entry could not be put back', async () => {
    await insertHistory(entry);
    setState(({ deleted }) => ({ deleted: without(deleted, entry) }));
    await reload();
  });

/** Ends the offer of Undo. */
export const settleDeletions = () => setState({ deleted: [] });

export const forgetAll = () =>
  tryStorage('History could not be cleared', () => deleteAllHistory().then(settleDeletions).then(reload));
