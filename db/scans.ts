import type { Failure } from '@/lib/scan/failure';
import type { ScanRecord, Standing } from '@/lib/scan/record';

import { inTransaction, withDatabase } from './database';

/** `steps` and `failure` are JSON. The columns that a status has no use for are null. */
type Row = Pick<ScanRecord, 'id' | 'image' | 'imageThumb' | 'createdAt' | 'status'> &
  Record<'problemText' | 'steps' | 'answer' | 'failure', string>;

function toRecord({ status, problemText, steps, answer, failure, ...scan }: Row): ScanRecord {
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

export const insertPendingScan = ({ id, image, imageThumb, createdAt }: ScanRecord) =>
  withDatabase((db) =>
    db.runAsync("INSERT INTO scans (id, image, imageThumb, createdAt, status) VALUES (?, ?, ?, ?, 'pending')", [
      id,
      image,
      imageThumb,
      createdAt,
    ]),
  );

/** A scan that has been deleted stays deleted. */
export function updateScan(id: string, standing: Standing) {
  const solution = standing.status === 'done' ? standing.solution : undefined;
  return withDatabase((db) =>
    db.runAsync('UPDATE scans SET status = ?, problemText = ?, steps = ?, answer = ?, failure = ? WHERE id = ?', [
      standing.status,
      solution?.problemText ?? null,
      solution ? JSON.stringify(solution.steps) : null,
      solution?.answer ?? null,
      standing.status === 'failed' ? JSON.stringify(standing.failure) : null,
      id,
    ]),
  );
}

export const deleteScan = (id: string) => withDatabase((db) => db.runAsync('DELETE FROM scans WHERE id = ?', id));
