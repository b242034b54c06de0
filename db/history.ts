import type { KeptValue } from '@/lib/calculator';
import type { ResultPiece } from '@/lib/calculator/pieces';

import { withDatabase } from './database';

export const HISTORY_LIMIT = 1000;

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
      'SELECT id, expression, result, rounded, value, mode, createdAt FROM history ORDER BY position DESC',
    ),
  );
  return rows.map(({ result, rounded, value, ...entry }) => ({
    ...entry,
    result: { text: result, rounded: rounded === 1, value: JSON.parse(value) as KeptValue },
  }));
}

export function insertHistory({ id, expression, result, mode, createdAt }: HistoryEntry): Promise<void> {
  const values = [id, expression, result.text, Number(result.rounded), JSON.stringify(result.value), mode, createdAt];
  return withDatabase((db) =>
    db.withTransactionAsync(async () => {
      await db.runAsync(
        'INSERT INTO history (id, expression, result, rounded, value, mode, createdAt) VALUES (?, ?, ?, ?, ?, ?, ?)',
        values,
      );
      await db.runAsync(
        'DELETE FROM history WHERE position <= (SELECT position FROM history ORDER BY position DESC LIMIT 1 OFFSET ?)',
        HISTORY_LIMIT,
      );
    }),
  );
}

export const deleteHistoryEntry = (id: string) =>
  withDatabase((db) => db.runAsync('DELETE FROM history WHERE id = ?', id));

export const deleteAllHistory = () => withDatabase((db) => db.runAsync('DELETE FROM history'));
