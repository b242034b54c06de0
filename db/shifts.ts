/** The shifts table, row by row. Changes go through `shift-changes`, which keeps the stored pay right. */
import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';

import { Decimal } from '@/lib/decimal';
import { remembered } from '@/lib/pay/collections';
import { UNSET_RULES, type Band, type PayRules } from '@/lib/pay/rules';
import type { Instant, Interval, OpenInterval, Pay, Shift, ShiftEntry } from '@/lib/pay/types';

const rowOf = ({ id, jobId, start, end, breaks, zone, note, rules, isEnteredAhead, displaced, pay }: Shift) => ({
  id,
  jobId,
  startAt: start,
  endAt: end,
  breaks: JSON.stringify(breaks),
  zone,
  note,
  rules: JSON.stringify(rules),
  isEnteredAhead: Number(isEnteredAhead),
  displaced: JSON.stringify(displaced),
  earnings: pay && pay.earnings.toString(),
  bands: pay && JSON.stringify(pay.bands),
});

type Row = ReturnType<typeof rowOf>;

/** Each statement is a trip to another thread, so one carries many rows. */
const ROWS_AT_ONCE = 200;

function payOfRow({ earnings, bands }: Row): Pay | null {
  if (earnings === null || bands === null) return null;
  const stored = JSON.parse(bands) as { band: Band; multiplier: string; seconds: number; amount: string }[];
  return {
    earnings: Decimal.from(earnings),
    bands: stored.map(({ band, multiplier, seconds, amount }) => ({
      band,
      multiplier: Decimal.from(multiplier),
      seconds,
      amount: Decimal.from(amount),
    })),
  };
}

const knownRules = new Map<string, PayRules>();

/** Shifts have the same rules from one raise to the next, so each text is read once. */
const rulesOfRow = ({ rules }: Row) =>
  remembered(knownRules, rules, () => ({ ...UNSET_RULES, ...(JSON.parse(rules) as Partial<PayRules>) }));

async function select(db: SQLiteDatabase, where: string, ...values: SQLiteBindValue[]): Promise<Shift[]> {
  const rows = await db.getAllAsync<Row>(`SELECT * FROM shifts WHERE ${where}`, values);
  return rows.map((row) => ({
    id: row.id,
    jobId: row.jobId,
    start: row.startAt,
    end: row.endAt,
    breaks: JSON.parse(row.breaks) as OpenInterval[],
    zone: row.zone,
    note: row.note,
    rules: rulesOfRow(row),
    isEnteredAhead: row.isEnteredAhead === 1,
    displaced: JSON.parse(row.displaced) as ShiftEntry[],
    pay: payOfRow(row),
  }));
}

export const selectShift = async (db: SQLiteDatabase, id: string) => (await select(db, 'id = ?', id))[0];

export const selectRunningShift = async (db: SQLiteDatabase, jobId: string) =>
  (await select(db, 'jobId = ? AND endAt IS NULL', jobId))[0];

/**
 * One job's finished shifts that reach into the interval, and its running one. Finished shifts never overlap, so the
 * search of the index can stop at the first that ends after the interval.
 */
export const selectShiftsAround = (db: SQLiteDatabase, jobId: string, { start, end }: Interval) =>
  select(
    db,
    `jobId = ?1 AND endAt > ?2 AND startAt < ?3
       AND endAt <= coalesce((SELECT min(endAt) FROM shifts WHERE jobId = ?1 AND endAt >= ?3), ?3)
     UNION ALL SELECT * FROM shifts WHERE jobId = ?1 AND endAt IS NULL
     ORDER BY startAt`,
    jobId,
    start,
    end,
  );

/** The job's shift that ended last, leaving out those planned for after `now`. */
export const selectLastWorked = async (db: SQLiteDatabase, jobId: string, now: Instant) =>
  (await select(db, 'jobId = ? AND endAt <= ? ORDER BY endAt DESC LIMIT 1', jobId, now))[0];

/** Each job's finished shift that was added last. */
export const selectLastAdded = (db: SQLiteDatabase) =>
  select(db, 'rowid IN (SELECT max(rowid) FROM shifts WHERE endAt IS NOT NULL GROUP BY jobId)');

export async function countShifts(db: SQLiteDatabase, jobId: string): Promise<number> {
  const row = await db.getFirstAsync<{ count: number }>('SELECT count(*) AS count FROM shifts WHERE jobId = ?', jobId);
  return row?.count ?? 0;
}

export async function upsertShifts(db: SQLiteDatabase, shifts: readonly Shift[]): Promise<void> {
  for (let done = 0; done < shifts.length; done += ROWS_AT_ONCE) {
    const rows = shifts.slice(done, done + ROWS_AT_ONCE).map(rowOf);
    const columns = Object.keys(rows[0] ?? {});
    const slots = `(${columns.map(() => '?').join()})`;
    await db.runAsync(
      `INSERT INTO shifts (${columns.join()}) VALUES ${rows.map(() => slots).join()}
       ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
      rows.flatMap((row) => Object.values(row)),
    );
  }
}

export const deleteShiftRow = (db: SQLiteDatabase, id: string) => db.runAsync('DELETE FROM shifts WHERE id = ?', id);
