/** Single values, such as the settings, stored as JSON under a name. */
import type { SQLiteDatabase } from 'expo-sqlite';

import { withDatabase } from './database';

export async function selectRecord<T>(db: SQLiteDatabase, name: string): Promise<T | undefined> {
  const row = await db.getFirstAsync<{ value: string }>('SELECT value FROM records WHERE name = ?', name);
  return row ? (JSON.parse(row.value) as T) : undefined;
}

export const putRecord = (db: SQLiteDatabase, name: string, value: unknown) =>
  db.runAsync('INSERT OR REPLACE INTO records (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]);

export const readRecord = <T>(name: string) => withDatabase((db) => selectRecord<T>(db, name));

/** Reads, changes and writes with no other job in between. Returns what was written. */
export function updateRecord<T>(name: string, change: (stored: T | undefined) => T): Promise<T> {
  return withDatabase(async (db) => {
    const value = change(await selectRecord<T>(db, name));
    await putRecord(db, name, value);
    return value;
  });
}

export const writeRecord = (name: string, value: unknown) => withDatabase((db) => putRecord(db, name, value));
