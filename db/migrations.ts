/** Entry n takes the database from version n to n + 1. Add entries; never change a released one. */
export const MIGRATIONS = [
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
];
