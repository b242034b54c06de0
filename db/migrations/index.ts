import type { SQLiteDatabase } from 'expo-sqlite';

import { migrateHistory } from './6-history';
import { migrateInbox } from './6-inbox';
import { migratePay } from './6-pay';
import { migrateScans } from './6-scans';

/** SQL, or a function for what SQL alone cannot do. It runs inside a transaction. */
type Migration = string | ((db: SQLiteDatabase) => Promise<void>);

/** Entry n takes the database from version n to n + 1. Add entries; never change a released one. */
export const MIGRATIONS: Migration[] = [
  `CREATE TABLE history (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     expression TEXT NOT NULL,
     result TEXT NOT NULL,
     rounded INTEGER NOT NULL,
     value TEXT NOT NULL,
     mode TEXT NOT NULL,
     createdAt TEXT NOT NULL
   );`,
  `CREATE TABLE records (name TEXT PRIMARY KEY, value TEXT NOT NULL);`,
  `CREATE TABLE scans (
     id TEXT PRIMARY KEY,
     image TEXT NOT NULL,
     imageThumb TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     status TEXT NOT NULL,
     problemText TEXT,
     steps TEXT,
     answer TEXT,
     failure TEXT
   );
   CREATE TABLE files (name TEXT PRIMARY KEY, dataUrl TEXT NOT NULL);`,
  `CREATE TABLE jobs (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     colour TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     clockedAt INTEGER,
     baseRate TEXT NOT NULL,
     currency TEXT NOT NULL,
     nightStart TEXT NOT NULL,
     nightEnd TEXT NOT NULL,
     nightMultiplier TEXT NOT NULL,
     weekendMultiplier TEXT NOT NULL,
     overtimeAfterHours TEXT,
     overtimeMultiplier TEXT NOT NULL
   );
   CREATE TABLE shifts (
     id TEXT PRIMARY KEY,
     jobId TEXT NOT NULL REFERENCES jobs (id),
     startAt INTEGER NOT NULL,
     endAt INTEGER CHECK (endAt > startAt),
     breaks TEXT NOT NULL,
     note TEXT NOT NULL,
     rules TEXT NOT NULL,
     earnings TEXT,
     bands TEXT
   );
   CREATE INDEX shiftsByStart ON shifts (startAt);
   CREATE INDEX shiftsByJob ON shifts (jobId, endAt);
   CREATE UNIQUE INDEX runningShifts ON shifts (jobId) WHERE endAt IS NULL;`,
  `CREATE TABLE inbox (id TEXT PRIMARY KEY) WITHOUT ROWID;`,
  async (db) => {
    for (const migrate of [migrateHistory, migratePay, migrateScans, migrateInbox]) await migrate(db);
  },
];
