import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { MIGRATIONS } from './migrations';

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync('calculator.db');
  const version = (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index >= version)
      await db.withTransactionAsync(() => db.execAsync(`${sql} PRAGMA user_version = ${index + 1};`));
  }
  return db;
}

let database: SQLiteDatabase | undefined;
let queue: Promise<unknown> = Promise.resolve();

/** Runs jobs one at a time, because overlapping transactions both fail. A failed open is tried again. */
export function withDatabase<T>(job: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
  const done = queue.then(async () => job((database ??= await open())));
  queue = done.catch(() => undefined);
  return done;
}
