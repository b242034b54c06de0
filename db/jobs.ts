/** The jobs table. Like the other pay files, it takes the open database, and its caller holds the transaction. */
import type { SQLiteDatabase } from 'expo-sqlite';

import { rulesFromText, rulesToText, type RulesText } from '@/lib/pay/rules';
import type { Job } from '@/lib/pay/types';

export type JobRow = Omit<Job, 'rules'> & RulesText;

export const jobOfRow = (row: JobRow): Job => ({
  id: row.id,
  name: row.name,
  colour: row.colour,
  createdAt: row.createdAt,
  rules: rulesFromText(row),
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

export async function upsertJob(db: SQLiteDatabase, { id, name, colour, createdAt, rules }: Job): Promise<void> {
  const row: JobRow = { id, name, colour, createdAt, ...rulesToText(rules) };
  const columns = Object.keys(row);
  await db.runAsync(
    `INSERT INTO jobs (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    Object.values(row),
  );
}

export async function deleteJob(db: SQLiteDatabase, id: string): Promise<void> {
  await db.runAsync('DELETE FROM shifts WHERE jobId = ?', id);
  await db.runAsync('DELETE FROM jobs WHERE id = ?', id);
}
