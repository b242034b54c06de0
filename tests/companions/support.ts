import { inTransaction, withDatabase } from '@/db/database';
import { selectHistory } from '@/db/history';
import { upsertJob } from '@/db/jobs';
import { inTurn } from '@/store/companions';
import { firstScreenDrawn, reportFirstScreen } from '@/store/first-screen';
import { payChanged } from '@/store/pay';
import { purchase } from '@/store/premium';
import { deleteAllData } from '@/store/wipe';

import { jobWith } from '../pay/support';
import { sqlite } from '../support/expo-sqlite';
import { native } from './react-native';

export const HOUR = 3_600_000;
/** A Tuesday morning, local time. */
export const START = new Date(2026, 0, 6, 9).getTime();

/** Only the date is faked. */
export const setClock = (now) => jest.setSystemTime(now);
export const wait = (ms) => setClock(Date.now() + ms);

/** Lets every sync that is under way, and each that it sets off, finish. */
export async function settle() {
  for (let round = 0; round < 3; round++) await inTurn(() => new Promise(setImmediate));
}

export async function launch(platform) {
  jest.requireActual(`@/widgets/start.${platform}`);
  reportFirstScreen();
  await firstScreenDrawn;
}

export async function openApp() {
  native.events.emit('change', 'active');
  await settle();
}

export async function freshInstall(now = START) {
  jest.useFakeTimers({ now, doNotFake: ['setImmediate', 'setTimeout', 'nextTick', 'queueMicrotask', 'performance'] });
  sqlite.failure = undefined;
  // An epoch of its own in between, so that nothing is left from the test before.
  for (const moment of [now - 1, now]) {
    setClock(moment);
    await deleteAllData();
    await settle();
  }
}

export async function addJob(id = 'cafe', name = 'Café', kind = 'lifetime') {
  await purchase(kind);
  await inTransaction((db) => upsertJob(db, jobWith(id, { weekendMultiplier: '1' }, name)));
  payChanged();
  await settle();
}

/** Newest first. */
export const history = async () =>
  (await selectHistory()).map(({ expression, result }) => `${expression}=${result.text}`);

export const shifts = () =>
  withDatabase((db) => db.getAllAsync('SELECT jobId, startAt, endAt, earnings FROM shifts ORDER BY startAt'));

/** `C` stands for AC and `<` for backspace. */
export const keysOf = (text) => [...text].map((key) => ({ C: 'clear', '<': 'backspace' })[key] ?? key);
