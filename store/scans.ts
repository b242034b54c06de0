import { randomUUID } from 'expo-crypto';

import { deleteScan, insertPendingScan, recoverScans, updateScan } from '@/db/scans';
import type { Failure } from '@/lib/scan/failure';
import type { Outcome, ScanRecord, Standing } from '@/lib/scan/record';
import { eraseFile, fileForUpload, writeFile } from '@/services/files';
import { getInstallId } from '@/services/install-id';
import { requestSolution } from '@/services/solve';

import { createStore, watchForWipe } from './create-store';

interface ScansState {
  /** Newest first. Undefined until they have been read. */
  scans?: ScanRecord[];
  /** For each scan with a request under way, the share that is uploaded. */
  uploads: Record<string, number | undefined>;
  /** What the latest use of storage failed to do. */
  problem?: string;
}

export const useScans = createStore<ScansState>({ uploads: {} });

const changeScans = (change: (scans: ScanRecord[]) => ScanRecord[]) =>
  useScans.setState(({ scans }) => ({ scans: scans && change(scans) }));

const setUpload = (id: string, share: number | undefined) =>
  useScans.setState(({ uploads }) => ({ uploads: { ...uploads, [id]: share } }));

const isUnderWay = (id: string) => useScans.getState().uploads[id] !== undefined;

async function succeeds(job: () => Promise<unknown>, problem: string): Promise<boolean> {
  try {
    await job();
    useScans.setState({ problem: undefined });
    return true;
  } catch {
    useScans.setState({ problem });
    return false;
  }
}

/** Once for each launch, and before any request, so that a pending row can only be left from an earlier launch. */
async function readOnce(): Promise<void> {
  if (!useScans.getState().scans) useScans.setState({ scans: await recoverScans() });
}

export const loadScans = () =>
  succeeds(readOnce, 'Past scans cannot be opened. If the app is open twice, close the other one.');

const deletePictures = ({ image, imageThumb }: ScanRecord) => Promise.all([image, imageThumb].map(eraseFile));

async function setStanding({ id, image, imageThumb, createdAt }: ScanRecord, standing: Standing): Promise<void> {
  const changed = { id, image, imageThumb, createdAt, ...standing };
  changeScans((scans) => scans.map((scan) => (scan.id === id ? changed : scan)));
  await succeeds(() => updateScan(id, standing), 'The result could not be saved, and will be gone after a restart.');
}

async function ask({ id, image }: ScanRecord, wasWiped: () => boolean): Promise<Outcome> {
  try {
    const photo = await fileForUpload(image);
    if (wasWiped()) return { status: 'failed', failure: { reason: 'interrupted' } };
    // axios throttles its reports, so the last can come after the reply.
    return await requestSolution(photo, await getInstallId(), (share) => isUnderWay(id) && setUpload(id, share));
  } catch {
    return { status: 'failed', failure: { reason: 'storage' } };
  }
}

/** Sends a stored scan. One that is solved already keeps its solution through a failure, which is then returned. */
export async function solveScan(scan: ScanRecord): Promise<Failure | undefined> {
  if (isUnderWay(scan.id)) return;
  const wasWiped = watchForWipe();
  setUpload(scan.id, 0);
  if (scan.status === 'failed') await setStanding(scan, { status: 'pending' });
  const outcome = await ask(scan, wasWiped);
  if (wasWiped()) return;
  const unstored = scan.status === 'done' && outcome.status === 'failed' ? outcome.failure : undefined;
  if (!unstored) await setStanding(scan, outcome);
  setUpload(scan.id, undefined);
  return unstored;
}

/**
 * Stores a pending scan with its two base64 JPEGs. It rejects, leaving nothing behind, if they cannot be stored,
 * and resolves to undefined if all data was deleted meanwhile.
 */
export async function addScan(
  makePictures: () => Promise<{ image: string; thumbnail: string }>,
): Promise<ScanRecord | undefined> {
  const wasWiped = watchForWipe();
  const id = randomUUID();
  const scan: ScanRecord = {
    id,
    image: `${id}.jpg`,
    imageThumb: `${id}-thumb.jpg`,
    createdAt: new Date().toISOString(),
    status: 'pending',
  };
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
  succeeds(async () => {
    await deletePictures(scan);
    await deleteScan(scan.id);
    changeScans((scans) => scans.filter(({ id }) => id !== scan.id));
  }, 'The scan could not be deleted.');
