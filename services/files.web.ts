/** The twin of `files.ts` for browsers, where expo-file-system throws. The files are rows of the database. */
import { deleteFileRow, insertFile, selectFile } from '@/db/files';

export async function writeFile(name: string, base64: string): Promise<void> {
  await insertFile(name, `data:image/jpeg;base64,${base64}`);
}

export async function locateFile(name: string): Promise<string> {
  const dataUrl = await selectFile(name);
  if (!dataUrl) throw new Error(`There is no file ${name}`);
  return dataUrl;
}

export async function fileForUpload(name: string): Promise<Blob> {
  return (await fetch(await locateFile(name))).blob();
}

export async function eraseFile(name: string): Promise<void> {
  await deleteFileRow(name);
}

/** A browser holds its working copies in memory only. */
export async function deleteScratchFiles(): Promise<void> {}

/** The rows go when the database is wiped. */
export async function deleteAllFiles(): Promise<void> {}
