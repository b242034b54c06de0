import type { SQLiteDatabase } from 'expo-sqlite';

/** Numbers the ids in the order taken, so that old ones can be pruned. Those already there all count as the newest. */
export const migrateInbox = (db: SQLiteDatabase) =>
  db.execAsync(
    `ALTER TABLE inbox ADD COLUMN position INTEGER NOT NULL DEFAULT 0;
     CREATE INDEX inboxByPosition ON inbox (position);`,
  );
