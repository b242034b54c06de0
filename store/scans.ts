import { randomUUID } from 'expo-crypto';

import { deleteScan, insertPendingScan, recoverScans, updateScan } from '@/db/scans';
import type { Failure } from '@/lib/scan/failure';
import type { ScanQuestion, ScanRecord, SolutionOrFailure } from '@/lib/scan/record';
import { eraseFile, fileForUpload, writeFile } from '@/services/files';
import { getInstallId } from '@/services/install-id';
import { requestSolution } from '@/services/solve';

import { createStore, watchForWipe } from './create-store';
import { hasPremium } from './premium';
import { storageReporter } from './try-storage';

interface ScansState {
  /** Newest first. Undefined until they have been read. */
  scans?: ScanRecord[];
  /** For each scan with a request under way, the share that is uploaded. */
  uploads: Record<string, number | undefined>;
  /** For each scan, and for `NEW_PROBLEM`, what has been typed and not sent, so that going back loses none of it. */
  unsent: Record<string, string | undefined>;
  /** What the latest use of storage failed to do. */
  problem?: string;
}

export const useScans = createStore<ScansState>({ uploads: {}, unsent: {} });

export const NEW_PROBLEM = 'new';

export const keepUnsent = (id: string, text: string | undefined) =>
  useScans.setState(({ unsent }) => ({ unsent: { ...unsent, [id]: text } }));

const changeScans = (change: (scans: ScanRecord[]) => ScanRecord[]) =>
  useScans.setState(({ scans }) => ({ scans: scans && change(scans) }));

const setUpload = (id: string, share: number | undefined) =>
  useScans.setState(({ uploads }) => ({ uploads: { ...uploads, [id]: share } }));

const isUnderWay = (id: string) => useScans.getState().uploads[id] !== undefined;

const tryStorage = storageReporter(useScans);

/** Once for each launch, and before any request, so that a pending row can only be left from an earlier launch. */
async function readOnce(): Promise<void> {
  if (!useScans.getState().scans) useScans.setState({ scans: await recoverScans() });
}

export const loadScans = () =>
  tryStorage('Past scans cannot be opened. If the app is open twice, close the other one.', readOnce);

const deletePictures = ({ image, imageThumb }: ScanQuestion) =>
  Promise.all([image, imageThumb].map((name) => name && eraseFile(name)));

async function replaceScan(changed: ScanRecord): Promise<void> {
  changeScans((scans) => scans.map((scan) => (scan.id === changed.id ? changed : scan)));
  await tryStorage('The result could not be saved, and will be gone after a restart.', () => updateScan(changed));
}

async function ask({ id, image, typedText }: ScanQuestion, wasWiped: () => boolean): Promise<SolutionOrFailure> {
  try {
    const problem = typedText ?? (await fileForUpload(image!));
    if (wasWiped()) return { status: 'failed', failure: { reason: 'interrupted' } };
    // axios throttles its reports, so the last can come after the reply.
    return await requestSolution(problem, await getInstallId(), (share) => isUnderWay(id) && setUpload(id, share));
  } catch {
    return { status: 'failed', failure: { reason: 'storage' } };
  }
}

/**
 * Sends a stored scan, or the `correction` that from now on stands for its problem. Without one, a scan that is solved
 * already keeps its solution through a failure, which is then returned.
 */
export async function solveScan(scan: ScanRecord, correction?: string): Promise<Failure | undefined> {
  const { id, image, imageThumb, createdAt } = scan;
  if (isUnderWay(id) || !hasPremium()) return;
  const wasWiped = watchForWipe();
  const question = { id, image, imageThumb, createdAt, typedText: correction ?? scan.typedText };
  const keepsSolution = scan.status === 'done' && (!correction || correction === scan.solution.problemText);
  setUpload(id, 0);
  if (correction) keepUnsent(id, undefined);
  if (!keepsSolution) await replaceScan({ ...question, status: 'pending' });
  const reply = await ask(question, wasWiped);
  if (wasWiped()) return;
  const unstored = keepsSolution && reply.status === 'failed' ? reply.failure : undefined;
  if (!unstored) await replaceScan({ ...question, ...reply });
  setUpload(id, undefined);
  return unstored;
}

const newScan = () => ({ id: randomUUID(), createdAt: new Date().toISOString(), status: 'pending' }) as const;

/** Stores a pending scan with no photo. If it cannot, the text stays unsent and `problem` says why. */
export async function addTypedScan(typedText: string): Promise<ScanRecord | undefined> {
  const scan = { ...newScan(), typedText };
  const isStored = await tryStorage('The problem could not be saved, so it was not sent.', async () => {
    await readOnce();
    await insertPendingScan(scan);
    changeScans((scans) => [scan, ...scans]);
    keepUnsent(NEW_PROBLEM, undefined);
  });
  return isStored ? scan : undefined;
}

/**
 * Stores a pending scan with its two base64 JPEGs. It rejects, leaving nothing behind, if they cannot be stored,
 * and resolves to undefined if all data was deleted meanwhile.
 */
export async function addScan(
  makePictures: () => Promise<{ image: string; thumbnail: string }>,
): Promise<ScanRecord | undefined> {
  const wasWiped = watchForWipe();
  const blank = newScan();
  const scan = { ...blank, image: `${blank.id}.jpg`, imageThumb: `${blank.id}-thumb.jpg` };
  let isStored = false;
  try {
    await readOnce();
    const { image, thumbnail } = await makePictures();
    await writeFile(scan.image, image);
    await writeFile(scan.imageThumb, thumbnail);
    if (!wasWiped()) await insertPendingScan(scan);
    isStored = !wasWiped();
  } finally {
    if (!isStored) await deletePictures(scan);
  }
  if (!isStored) return;
  changeScans((scans) => [scan, ...scans]);
  return scan;
}

/** The pictures go first, so that none is ever left without a scan to delete it by. */
export const forgetScan = (scan: ScanRecord) =>
  tryStorage('The scan could not be deleted.', async () => {
    await deletePictures(scan);
    await deleteScan(scan.id);
    changeScans((scans) => scans.filter(({ id }) => id !== scan.id));
  });
