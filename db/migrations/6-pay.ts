/** Jobs gain dated rules and a pay period, and shifts gain a time zone. Every shift keeps its rules and its pay. */
import type { SQLiteDatabase } from 'expo-sqlite';

import { deviceZone } from '@/lib/pay/device-zone';

const FIELDS = [
  'baseRate',
  'currency',
  'nightStart',
  'nightEnd',
  'nightMultiplier',
  'weekendMultiplier',
  'overtimeAfterHours',
  'overtimeMultiplier',
] as const;

type Rules = Record<(typeof FIELDS)[number], string | null>;

/** The device's date, worked out without a date library because this file loads at launch. */
function dayOf(at: number, daysLater = 0): string {
  const date = new Date(at);
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate() + daysLater)).toISOString().slice(0, 10);
}

/** Format 5 dated no change, so the dates come from the shifts. The job's own rules hold after the last of them. */
function historyOf(present: Rules, shifts: { startAt: number; rules: string }[], now: number) {
  const last = shifts[shifts.length - 1]?.startAt ?? now;
  const rulesOn = new Map(shifts.map(({ startAt, rules }) => [dayOf(startAt), JSON.parse(rules) as Rules]));
  const [first = present] = rulesOn.values();
  rulesOn.set(dayOf(last, dayOf(last) < dayOf(now) ? 1 : 0), present);

  const dated: [string, Rules][] = [['1900-01-01', first], ...rulesOn];
  return dated.flatMap(([from, rules], index) => {
    const changed = FIELDS.filter((field) => rules[field] !== dated[index - 1]?.[1][field]);
    const values = Object.fromEntries(changed.map((field) => [field, rules[field] ?? '']));
    return changed.length > 0 ? [{ from, rules: values }] : [];
  });
}

export async function migratePay(db: SQLiteDatabase): Promise<void> {
  const now = Date.now();
  await db.execAsync(
    `ALTER TABLE jobs ADD COLUMN history TEXT NOT NULL DEFAULT '[]';
     ALTER TABLE jobs ADD COLUMN cycle TEXT NOT NULL DEFAULT 'null';
     ALTER TABLE jobs ADD COLUMN lastClockOut TEXT;
     ALTER TABLE shifts ADD COLUMN zone TEXT NOT NULL DEFAULT 'UTC';
     ALTER TABLE shifts ADD COLUMN isEnteredAhead INTEGER NOT NULL DEFAULT 0;
     ALTER TABLE shifts ADD COLUMN displaced TEXT NOT NULL DEFAULT '[]';
     DROP INDEX shiftsByStart;`,
  );
  for (const job of await db.getAllAsync<Rules & { id: string }>('SELECT * FROM jobs')) {
    const shifts = await db.getAllAsync<{ startAt: number; rules: string }>(
      'SELECT startAt, rules FROM shifts WHERE jobId = ? AND startAt <= ? ORDER BY startAt',
      [job.id, now],
    );
    await db.runAsync('UPDATE jobs SET history = ? WHERE id = ?', [
      JSON.stringify(historyOf(job, shifts, now)),
      job.id,
    ]);
  }
  // A shift that ends after its job's clock was started can only have been entered ahead.
  await db.runAsync(
    `UPDATE shifts SET zone = ?, rules = replace(rules, ':null', ':""'),
       isEnteredAhead = endAt IS NOT NULL AND endAt > coalesce(
         (SELECT startAt FROM shifts AS running WHERE running.jobId = shifts.jobId AND running.endAt IS NULL), ?)`,
    [deviceZone(), now],
  );
  for (const field of FIELDS) await db.execAsync(`ALTER TABLE jobs DROP COLUMN ${field}`);
}
