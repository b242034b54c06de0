/**
 * The one way in for results and clock events from the widgets and the watch. The caller holds the transaction, so an
 * id is marked as taken only together with its effect.
 */
import type { SQLiteDatabase } from 'expo-sqlite';

import { readMessages, type BrokenClock, type ClockMessage } from '@/lib/companion/messages';
import type { Setup } from '@/lib/companion/setup';
import { isPremium } from '@/lib/premium';
import { refuse, type Verdict } from '@/lib/verdict';

import { clockIn, clockOut } from './clock';
import { addHistory } from './history';
import { selectJob } from './jobs';
import { putRecord, selectRecord } from './records';

export interface RefusedClock {
  id: string;
  reason: string;
  /** Missing if the event could not be read. */
  press?: Pick<ClockMessage, 'direction' | 'at'> & { jobName?: string };
}

const EPOCH = 'inbox-epoch';
const REFUSALS = 'inbox-refusals';
/** A sender repeats only its last batch, which is at most 200 keys from the watch, so older ids are of no more use. */
export const KEPT_IDS = 5000;

/** "Delete all data" removes the record, so a new epoch begins even if the app stops before it has cleared a widget. */
export async function currentEpoch(db: SQLiteDatabase): Promise<number> {
  const stored = await selectRecord<number>(db, EPOCH);
  if (stored !== undefined) return stored;
  const epoch = Date.now();
  await putRecord(db, EPOCH, epoch);
  return epoch;
}

/** True the first time that it is given this id. */
async function takeId(db: SQLiteDatabase, id: string): Promise<boolean> {
  const insert = 'INSERT OR IGNORE INTO inbox (id, position) SELECT ?, IFNULL(MAX(position), 0) + 1 FROM inbox';
  return (await db.runAsync(insert, id)).changes > 0;
}

/** True the first time that it is given this press. The prefix leaves its id free for the message that it may cause. */
export const takePress = (db: SQLiteDatabase, id: string) => takeId(db, `key:${id}`);

const pruneIds = (db: SQLiteDatabase) =>
  db.runAsync('DELETE FROM inbox WHERE position <= (SELECT MAX(position) FROM inbox) - ?', KEPT_IDS);

export const selectRefusals = async (db: SQLiteDatabase) => (await selectRecord<RefusedClock[]>(db, REFUSALS)) ?? [];

export async function deleteRefusals(db: SQLiteDatabase, ids: string[]): Promise<void> {
  const kept = (await selectRefusals(db)).filter(({ id }) => !ids.includes(id));
  await putRecord(db, REFUSALS, kept);
}

async function clockInOrOut(
  db: SQLiteDatabase,
  { direction, jobId, at }: ClockMessage,
  setup: Setup,
): Promise<Verdict> {
  if (direction === 'out') return clockOut(db, jobId, at);
  return isPremium(setup.entitlement, new Date(at)) ? clockIn(db, jobId, at) : refuse('Clocking in needs Premium.');
}

async function applyClock(
  db: SQLiteDatabase,
  message: ClockMessage | BrokenClock,
  setup: Setup,
): Promise<RefusedClock | undefined> {
  if (message.kind === 'broken-clock') return { id: message.id, reason: 'It could not be read.' };
  const verdict = await clockInOrOut(db, message, setup);
  if (verdict.ok) return undefined;
  const { id, direction, at, jobId } = message;
  return { id, reason: verdict.message, press: { direction, at, jobName: (await selectJob(db, jobId))?.name } };
}

export interface Delivery {
  hasResults: boolean;
  hasClockEvents: boolean;
}

export async function deliver(db: SQLiteDatabase, received: readonly unknown[], setup: Setup): Promise<Delivery> {
  const delivery = { hasResults: false, hasClockEvents: false };
  for (const message of readMessages(received, setup.epoch)) {
    if (!(await takeId(db, message.id))) continue;
    if (message.kind === 'result') {
      const { id, expression, pieces, result, at } = message;
      await addHistory(db, { id, expression, pieces, result, mode: 'standard', createdAt: new Date(at).toISOString() });
      delivery.hasResults = true;
    } else {
      const refusal = await applyClock(db, message, setup);
      if (refusal) await putRecord(db, REFUSALS, [...(await selectRefusals(db)), refusal]);
      delivery.hasClockEvents = true;
    }
  }
  await pruneIds(db);
  return delivery;
}
