/** Pictures as data URLs, for the web build, which has no file system. */
import { withDatabase } from './database';

export const insertFile = (name: string, dataUrl: string) =>
  withDatabase((db) => db.runAsync('INSERT INTO files (name, dataUrl) VALUES (?, ?)', [name, dataUrl]));

export async function selectFile(name: string): Promise<string | undefined> {
  const row = await withDatabase((db) =>
    db.getFirstAsync<{ dataUrl: string }>('SELECT dataUrl FROM files WHERE name = ?', name),
  );
  return row?.dataUrl;
}

export const deleteFileRow = (name: string) =>
  withDatabase((db) => db.runAsync('DELETE FROM files WHERE name = ?', name));
