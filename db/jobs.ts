/** The jobs table. Like the other pay files, it takes the open database, and its caller holds the transaction. */
import type { SQLiteDatabase } from 'expo-sqlite';

import type { Job, PayCycle, RuleChange } from '@/lib/pay/types';

export type JobRow = Record<keyof Job, string>;

export const jobOfRow = ({ id, name, colour, createdAt, history, cycle }: JobRow): Job => ({
  id,
  name,
  colour,
  createdAt,
  history: JSON.parse(history) as RuleChange[],
  cycle: JSON.parse(cycle) as PayCycle | null,
});

/** Oldest first. */
export async function selectJobs(db: SQLiteDatabase): Promise<Job[]> {
  return (await db.getAllAsync<JobRow>('SELECT * FROM jobs ORDER BY rowid')).map(jobOfRow);
}

export async function selectJob(db: SQLiteDatabase, id: string): Promise<Job | undefined> {
  const row = await db.getFirstAsync<JobRow>('SELECT * FROM jobs WHERE id = ?', id);
  return row ? jobOfRow(row) : undefined;
}

/** The job of the shift that was added last, or else the oldest job. */
export async function selectLastUsedJob(db: SQLiteDatabase): Promise<Job | undefined> {
  const row = await db.getFirstAsync<JobRow>(
    'SELECT * FROM jobs ORDER BY id = (SELECT jobId FROM shifts ORDER BY rowid DESC LIMIT 1) DESC, rowid LIMIT 1',
  );
  return row ? jobOfRow(row) : undefined;
}

export const upsertJob = (db: SQLiteDatabase, { id, name, colour, createdAt, history, cycle }: Job) =>
  db.runAsync(
    `INSERT INTO jobs (id, name, colour, createdAt, history, cycle) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, colour = excluded.colour,
       history = excluded.history, cycle = excluded.cycle`,
    [id, name, colour, createdAt, JSON.stringify(history), JSON.stringify(cycle)],
  );

export async function deleteJob(db: SQLiteDatabase, id: string): Promise<void> {
  await db.runAsync('DELETE FROM shifts WHERE jobId = ?', id);
  await db.runAsync('DELETE FROM jobs WHERE id = ?', id);
}
