import type { Failure } from '@/lib/scan/failure';
import type { ScanQuestion, ScanRecord } from '@/lib/scan/record';

import { inTransaction, withDatabase } from './database';

/** `steps` and `failure` are JSON. The columns that a status has no use for are null. */
type Row = Pick<ScanRecord, 'id' | 'createdAt' | 'status'> &
  Record<'image' | 'imageThumb' | 'typedText', string | null> &
  Record<'problemText' | 'steps' | 'answer' | 'failure', string>;

function toRecord({
  id,
  createdAt,
  image,
  imageThumb,
  typedText,
  status,
  problemText,
  steps,
  answer,
  failure,
}: Row): ScanRecord {
  const scan = {
    id,
    createdAt,
    image: image ?? undefined,
    imageThumb: imageThumb ?? undefined,
    typedText: typedText ?? undefined,
  };
  return status === 'done'
    ? { ...scan, status, solution: { problemText, steps: JSON.parse(steps) as string[], answer } }
    : { ...scan, status: 'failed', failure: JSON.parse(failure) as Failure };
}

/** Newest first. For use at launch: a scan that is still pending has lost its request, and is marked as failed. */
export function recoverScans(): Promise<ScanRecord[]> {
  const failure: Failure = { reason: 'interrupted' };
  return inTransaction(async (db) => {
    await db.runAsync(
      "UPDATE scans SET status = 'failed', failure = ? WHERE status = 'pending'",
      JSON.stringify(failure),
    );
    return (await db.getAllAsync<Row>('SELECT * FROM scans ORDER BY createdAt DESC, rowid DESC')).map(toRecord);
  });
}

export const insertPendingScan = ({ id, image, imageThumb, typedText, createdAt }: ScanQuestion) =>
  withDatabase((db) =>
    db.runAsync(
      "INSERT INTO scans (id, image, imageThumb, typedText, createdAt, status) VALUES (?, ?, ?, ?, ?, 'pending')",
      [id, image ?? null, imageThumb ?? null, typedText ?? null, createdAt],
    ),
  );

/** A scan that has been deleted stays deleted. */
export function updateScan(scan: ScanRecord) {
  const solution = scan.status === 'done' ? scan.solution : undefined;
  return withDatabase((db) =>
    db.runAsync(
      'UPDATE scans SET typedText = ?, status = ?, problemText = ?, steps = ?, answer = ?, failure = ? WHERE id = ?',
      [
        scan.typedText ?? null,
        scan.status,
        solution?.problemText ?? null,
        solution ? JSON.stringify(solution.steps) : null,
        solution?.answer ?? null,
        scan.status === 'failed' ? JSON.stringify(scan.failure) : null,
        scan.id,
      ],
    ),
  );
}

export const deleteScan = (id: string) => withDatabase((db) => db.runAsync('DELETE FROM scans WHERE id = ?', id));
