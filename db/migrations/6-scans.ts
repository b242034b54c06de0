import type { SQLiteDatabase } from 'expo-sqlite';

/** A scan gains the line that the student typed, and needs no photo. SQLite drops NOT NULL only by a new table. */
export async function migrateScans(db: SQLiteDatabase): Promise<void> {
  await db.execAsync(`
    CREATE TABLE newScans (
      id TEXT PRIMARY KEY,
      image TEXT,
      imageThumb TEXT,
      createdAt TEXT NOT NULL,
      status TEXT NOT NULL,
      problemText TEXT,
      steps TEXT,
      answer TEXT,
      failure TEXT,
      typedText TEXT
    );
    INSERT INTO newScans SELECT *, NULL FROM scans ORDER BY rowid;
    DROP TABLE scans;
    ALTER TABLE newScans RENAME TO scans;`);
}
