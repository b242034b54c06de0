import type { SQLiteDatabase } from 'expo-sqlite';

import type { AngleUnit } from '@/lib/calculator';
import type { Calculation } from '@/lib/calculator/sum/record';

import { inTransaction, withDatabase } from './database';

const HISTORY_LIMIT = 1000;

export interface HistoryEntry extends Calculation {
  id: string;
  mode: 'standard' | 'scientific';
  createdAt: string;
  /** Given when it is stored. It orders entries of the same moment, so one that is put back returns to its place. */
  position?: number;
}

interface Row extends Omit<HistoryEntry, 'pieces' | 'angle' | 'result'> {
  pieces: string | null;
  angle: AngleUnit | null;
  result: string;
  rounded: number;
  value: string;
}

/** Newest first. */
export async function selectHistory(): Promise<HistoryEntry[]> {
  const rows = await withDatabase((db) =>
    db.getAllAsync<Row>('SELECT * FROM history ORDER BY createdAt DESC, position DESC'),
  );
  return rows.map(({ pieces, angle, result, rounded, value, ...entry }) => ({
    ...entry,
    pieces: pieces ? JSON.parse(pieces) : undefined,
    angle: angle ?? undefined,
    result: { text: result, rounded: rounded === 1, value: JSON.parse(value) },
  }));
}

/** Call it inside a transaction, so that the cap always holds. */
export async function addHistory(db: SQLiteDatabase, entry: HistoryEntry): Promise<void> {
  const { position = null, id, expression, angle = null, result, mode, createdAt } = entry;
  const [pieces, value] = [entry.pieces ? JSON.stringify(entry.pieces) : null, JSON.stringify(result.value)];
  await db.runAsync(
    `INSERT INTO history (position, id, expression, pieces, angle, result, rounded, value, mode, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [position, id, expression, pieces, angle, result.text, Number(result.rounded), value, mode, createdAt],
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
