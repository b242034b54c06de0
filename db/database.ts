import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { oneAtATime } from '@/lib/queue';

import { MIGRATIONS } from './migrations';

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync('calculator.db');
  const version = (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version < MIGRATIONS.length) {
    await db.withTransactionAsync(async () => {
      for (const step of MIGRATIONS.slice(version)) await (typeof step === 'string' ? db.execAsync(step) : step(db));
      await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return db;
}

let database: SQLiteDatabase | undefined;
const inTurn = oneAtATime();

/** Runs jobs one at a time, because overlapping transactions both fail. A failed open is tried again. */
export function withDatabase<T>(job: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
  return inTurn(async () => job((database ??= await open())));
}

/** All of `job` is stored, or none of it. */
export function inTransaction<T>(job: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
  return withDatabase(async (db) => {
    let result!: T;
    await db.withTransactionAsync(async () => {
      result = await job(db);
    });
    return result;
  });
}

/** Empties every table there is, so that a later one cannot be missed, and leaves no trace in the file. */
export async function wipeDatabase(): Promise<void> {
  await inTransaction(async (db) => {
    const tables = await db.getAllAsync<{ name: string }>("SELECT name FROM sqlite_master WHERE type = 'table'");
    await db.execAsync('PRAGMA secure_delete = ON; PRAGMA defer_foreign_keys = ON;');
    for (const { name } of tables) await db.execAsync(`DELETE FROM "${name}"`);
  });
  await withDatabase((db) => db.execAsync('VACUUM'));
}
