import type { SQLiteDatabase } from 'expo-sqlite';

import type { KeptValue } from '@/lib/calculator';
import type { ResultPiece } from '@/lib/calculator/pieces';

import { inTransaction, withDatabase } from './database';

const HISTORY_LIMIT = 1000;

export interface HistoryEntry {
  id: string;
  /** With plain numbers; the reader's marks are put in when it is shown. */
  expression: string;
  result: ResultPiece;
  mode: 'standard' | 'scientific';
  createdAt: string;
}

type Row = Omit<HistoryEntry, 'result'> & { result: string; rounded: number; value: string };

/** Newest first. */
export async function selectHistory(): Promise<HistoryEntry[]> {
  const rows = await withDatabase((db) =>
    db.getAllAsync<Row>(
      'SELECT id, expression, result, rounded, value, mode, createdAt FROM history ORDER BY createdAt DESC, position DESC',
    ),
  );
  return rows.map(({ result, rounded, value, ...entry }) => ({
    ...entry,
    result: { text: result, rounded: rounded === 1, value: JSON.parse(value) as KeptValue },
  }));
}

/** Call it inside a transaction, so that the cap always holds. */
export async function addHistory(db: SQLiteDatabase, entry: HistoryEntry): Promise<void> {
  const { id, expression, result, mode, createdAt } = entry;
  await db.runAsync(
    'INSERT INTO history (id, expression, result, rounded, value, mode, createdAt) VALUES (?, ?, ?, ?, ?, ?, ?)',
    [id, expression, result.text, Number(result.rounded), JSON.stringify(result.value), mode, createdAt],
  );
  await db.runAsync(
    `DELETE FROM history WHERE position IN
       (SELECT position FROM history WHERE id != ? ORDER BY createdAt DESC, position DESC LIMIT -1 OFFSET ?)`,
    [id, HISTORY_LIMIT - 1],
  );
}

export const insertHistory = (entry: HistoryEntry) => inTransaction((db) => addHistory(db, entry));

export const deleteHistoryEntry = (id: string) =>
  withDatabase((db) => db.runAsync('DELETE FROM history WHERE id = ?', id));

export const deleteAllHistory = () => withDatabase((db) => db.runAsync('DELETE FROM history'));
