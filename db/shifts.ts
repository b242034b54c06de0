/** The shifts table, row by row. Changes go through `shift-changes`, which keeps the cached pay right. */
import { startOfDay } from 'date-fns/startOfDay';
import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';

import { Decimal } from '@/lib/decimal';
import { rulesFromText, rulesToText, type RulesText } from '@/lib/pay/rules';
import type { Band, Instant, OpenSpan, Pay, PayRules, Shift, Span } from '@/lib/pay/types';

interface Row {
  id: string;
  jobId: string;
  startAt: number;
  endAt: number | null;
  breaks: string;
  note: string;
  rules: string;
  earnings: string | null;
  bands: string | null;
}

function payOfRow({ earnings, bands }: Row): Pay | null {
  if (earnings === null || bands === null) return null;
  const stored = JSON.parse(bands) as { band: Band; multiplier: string; seconds: number; amount: string }[];
  return {
    earnings: Decimal.from(earnings),
    bands: stored.map((band) => ({
      ...band,
      multiplier: Decimal.from(band.multiplier),
      amount: Decimal.from(band.amount),
    })),
  };
}

async function select(db: SQLiteDatabase, where: string, ...values: SQLiteBindValue[]): Promise<Shift[]> {
  const rows = await db.getAllAsync<Row>(`SELECT * FROM shifts WHERE ${where}`, values);
  // Most shifts share their rules, so each set is read once.
  const known = new Map<string, PayRules>();
  return rows.map((row) => {
    const rules = known.get(row.rules) ?? rulesFromText(JSON.parse(row.rules) as RulesText);
    known.set(row.rules, rules);
    const { id, jobId, startAt: start, endAt: end, note } = row;
    return { id, jobId, start, end, breaks: JSON.parse(row.breaks) as OpenSpan[], note, rules, pay: payOfRow(row) };
  });
}

export const selectShift = async (db: SQLiteDatabase, id: string) => (await select(db, 'id = ?', id))[0];

export const selectRunningShifts = (db: SQLiteDatabase) => select(db, 'endAt IS NULL');

export const selectRunningShift = async (db: SQLiteDatabase, jobId: string) =>
  (await select(db, 'jobId = ? AND endAt IS NULL', jobId))[0];

/** Every job's finished shifts that start within the span, latest first. */
export const selectShiftsStartingIn = (db: SQLiteDatabase, { start, end }: Span) =>
  select(db, 'startAt >= ? AND startAt < ? AND endAt IS NOT NULL ORDER BY startAt DESC', start, end);

/** One job's finished shifts that reach into the span, earliest first. */
export const selectShiftsReaching = (db: SQLiteDatabase, jobId: string, { start, end }: Span) =>
  select(db, 'jobId = ? AND endAt > ? AND startAt < ? ORDER BY endAt', jobId, start, end);

/** The shifts that count towards the overtime of one that begins at `start`. */
export const selectEarlierThatDay = (db: SQLiteDatabase, jobId: string, start: Instant) =>
  selectShiftsReaching(db, jobId, { start: startOfDay(start).getTime(), end: start });

/** The job's shift that ended last, leaving out those planned for after `now`. */
export const selectLastShift = async (db: SQLiteDatabase, jobId: string, now: Instant) =>
  (await select(db, 'jobId = ? AND endAt <= ? ORDER BY endAt DESC LIMIT 1', jobId, now))[0];

export async function countShifts(db: SQLiteDatabase, jobId: string): Promise<number> {
  const row = await db.getFirstAsync<{ count: number }>('SELECT count(*) AS count FROM shifts WHERE jobId = ?', jobId);
  return row?.count ?? 0;
}

const payValues = (pay: Pay | null) => (pay ? [pay.earnings.toString(), JSON.stringify(pay.bands)] : [null, null]);
const rulesValue = (rules: PayRules) => JSON.stringify(rulesToText(rules));

export const upsertShift = (db: SQLiteDatabase, { id, jobId, start, end, breaks, note, rules, pay }: Shift) =>
  db.runAsync(
    `INSERT INTO shifts (id, jobId, startAt, endAt, breaks, note, rules, earnings, bands)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET jobId = excluded.jobId, startAt = excluded.startAt, endAt = excluded.endAt,
       breaks = excluded.breaks, note = excluded.note, rules = excluded.rules,
       earnings = excluded.earnings, bands = excluded.bands`,
    [id, jobId, start, end, JSON.stringify(breaks), note, rulesValue(rules), ...payValues(pay)],
  );

export const updatePay = (db: SQLiteDatabase, id: string, pay: Pay) =>
  db.runAsync('UPDATE shifts SET earnings = ?, bands = ? WHERE id = ?', [...payValues(pay), id]);

export const updateRules = (db: SQLiteDatabase, jobId: string, rules: PayRules) =>
  db.runAsync('UPDATE shifts SET rules = ? WHERE jobId = ?', [rulesValue(rules), jobId]);

export const deleteShiftRow = (db: SQLiteDatabase, id: string) => db.runAsync('DELETE FROM shifts WHERE id = ?', id);
