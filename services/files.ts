/** Every file that the app keeps, all of them JPEGs in one folder. `files.web.ts` is the twin for browsers. */
import { Directory, File, Paths } from 'expo-file-system';

/** Where expo-camera, expo-image-picker and expo-image-manipulator leave their output, in the cache. */
const SCRATCH_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** `plugins/with-no-photo-backup.js` keeps the folder of this name out of iOS backups. */
const folder = () => new Directory(Paths.document, 'files');

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function writeFile(name: string, base64: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(folder(), name).write(base64, { encoding: 'base64' });
}

/** An address for an `Image`. It rejects if the file is gone. */
export async function locateFile(name: string): Promise<string> {
  const file = new File(folder(), name);
  if (!file.exists) throw new Error(`There is no file ${name}`);
  return file.uri;
}

/** The file as a value for `FormData`. React Native takes this object where a browser takes a Blob. */
export async function fileForUpload(name: string): Promise<Blob> {
  return { uri: await locateFile(name), name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

export async function eraseFile(name: string): Promise<void> {
  remove(new File(folder(), name));
}

/** Removes the uncropped photos and working copies. */
export async function deleteScratchFiles(): Promise<void> {
  for (const name of SCRATCH_FOLDERS) remove(new Directory(Paths.cache, name));
}

export async function deleteAllFiles(): Promise<void> {
  // The folder itself stays, since a new one would be backed up on iOS until the next launch.
  if (folder().exists) folder().list().forEach(remove);
  await deleteScratchFiles();
}
