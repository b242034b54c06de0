import * as fc from 'fast-check';

import { inTransaction } from '@/db/database';
import { KEPT_IDS, takePress } from '@/db/inbox';
import { resetStores } from '@/store/create-store';
import { forgetAll, loadHistory, useHistory } from '@/store/history';
import { dismissRefusals, readSetup, receive, useInbox } from '@/store/inbox';
import { onPayChange, storeShift } from '@/store/pay';
import { deleteAllData } from '@/store/wipe';

import { sqlite } from '../support/expo-sqlite';
import { addJob, freshInstall, history, HOUR, setClock, shifts, START } from './support';

jest.mock('react-native', () => jest.requireActual('./react-native'));

const stamp = (id, hours) => ({ id, at: START + hours * HOUR, epoch: START });
const result = (n, hours) => ({
  kind: 'result',
  ...stamp(`result-${n}`, hours),
  expression: `${n}×1`,
  result: { text: `${n}`, rounded: false, value: { exact: `${n}` } },
});
const clock = (direction, hours, jobId = 'cafe') => ({
  kind: 'clock',
  ...stamp(`${direction}-${hours}`, hours),
  direction,
  jobId,
});

const offer = (...messages) => receive(() => messages);
const reasons = () => useInbox.getState().refusals.map(({ reason }) => reason);
const hoursWorked = async () =>
  (await shifts()).map(({ startAt, endAt }) => [startAt, endAt].map((at) => at && (at - START) / HOUR));

async function begin(kind = 'lifetime') {
  await freshInstall();
  await readSetup();
  await addJob('cafe', 'Café', kind);
  setClock(START + 100 * HOUR);
}
beforeEach(() => begin());

test('messages in any order, with any repeats, are applied once in time order', async () => {
  const all = [result(1, 1), result(2, 5), clock('in', 0), clock('out', 2), clock('in', 3), clock('out', 4)];
  const repeats = fc.array(fc.constantFrom(...all));
  const jumbled = repeats.chain((extra) =>
    fc.shuffledSubarray([...all, ...extra], { minLength: all.length + extra.length }),
  );
  await fc.assert(
    fc.asyncProperty(jumbled, repeats, async (first, second) => {
      await begin();
      await Promise.all([offer(...first), offer(...second)]);
      expect(await history()).toEqual(['2×1=2', '1×1=1']);
      expect(await hoursWorked()).toEqual([
        [0, 2],
        [3, 4],
      ]);
      expect(reasons()).toEqual([]);
    }),
    { numRuns: 25 },
  );
});

test('a late result takes its place by time in an open History, and a deleted one stays deleted', async () => {
  await loadHistory();
  await offer(result(2, 2));
  await offer(result(1, 1));
  expect(useHistory.getState().entries.map(({ expression }) => expression)).toEqual(['2×1', '1×1']);
  await forgetAll();
  await offer(result(1, 1));
  expect(await history()).toEqual([]);
});

test('only the newest ids are kept, and they are known however long a sender stays away', async () => {
  await receive(async (db) => {
    for (let n = 0; n < KEPT_IDS + 100; n++) await takePress(db, `${n}`);
    return [result(1, 1)];
  });
  expect(await inTransaction((db) => db.getFirstAsync('SELECT COUNT(*) AS ids FROM inbox'))).toEqual({ ids: KEPT_IDS });
  setClock(START + 1000 * 24 * HOUR);
  await offer(result(1, 1));
  expect(await history()).toEqual(['1×1=1']);
  const isNew = (n) => inTransaction((db) => takePress(db, `${n}`));
  expect([await isNew(100), await isNew(101)]).toEqual([true, false]);
});

test('a shift is priced, and the pay screens are told', async () => {
  const listener = jest.fn();
  const stop = onPayChange(listener);
  await offer(clock('in', 11), clock('out', 15));
  stop();
  expect(await shifts()).toMatchObject([{ earnings: '50' }]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['a second clock in', [clock('in', 0), clock('in', 1)], /already running/, [[0, null]]],
  ['a clock out with no shift', [clock('out', 1)], /No shift is running/, []],
  ['a clock out from before the shift', [clock('in', 2), clock('out', 1)], /behind this shift/, [[2, null]]],
  ['a job that is gone', [clock('in', 0, "x'; DROP TABLE jobs; --")], /deleted/, []],
  ['a late clock in', [clock('in', 0), clock('out', 4), clock('in', 2)], /overlap/i, [[0, 4]]],
])('%s is refused by the rules of the app, and shown once', async (_, messages, reason, left) => {
  for (const message of [...messages, ...messages]) await offer(message);
  expect(reasons()).toEqual([expect.stringMatching(reason)]);
  expect(await hoursWorked()).toEqual(left);
});

test('a press inside a shift that was added by hand is refused, with its job and time', async () => {
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  await storeShift({ id: 'hand', jobId: 'cafe', start: START, end: START + 4 * HOUR, zone, breaks: [], note: '' });
  await offer(clock('in', 1));
  expect(useInbox.getState().refusals).toMatchObject([
    { press: { direction: 'in', jobName: 'Café', at: START + HOUR } },
  ]);
});

test('premium is judged at the time of the press, and clocking out needs none', async () => {
  await begin('trial');
  await offer(clock('in', 71), clock('out', 73), clock('in', 74));
  expect(await hoursWorked()).toEqual([[71, 73]]);
  expect(reasons()).toEqual(['Clocking in needs Premium.']);
});

test('a refusal outlasts a restart until it is dismissed, and one that came meanwhile stays', async () => {
  await offer(clock('out', 1));
  resetStores();
  await readSetup();
  expect(reasons()).toHaveLength(1);
  await Promise.all([offer(clock('in', 2, 'gone')), dismissRefusals()]);
  await offer(clock('out', 1));
  expect(reasons()).toEqual(['This job has been deleted.']);
});

test('malformed messages hold up no others, and a malformed clock event is shown', async () => {
  const good = result(1, 1);
  const badResults = [
    { id: '' },
    { at: NaN },
    { at: 1e17 },
    { kind: 'sum' },
    { expression: 7 },
    { result: { ...good.result, text: 'NaN' } },
    { result: { ...good.result, value: { exact: '1/0' } } },
    { result: { ...good.result, value: { mid: '1', radius: '-1', exponent: 0 } } },
  ].map((fault, n) => ({ ...result(n + 2, 0), ...fault }));
  const badClocks = [{ ...clock('in', 0), at: 'noon' }, clock('sideways', 0), { kind: 'clock' }];
  const messages = [null, undefined, 3, 'text', [], {}, ...badResults, ...badClocks, good];
  await offer(...messages);
  await offer(...messages);
  expect(await history()).toEqual(['1×1=1']);
  expect(await shifts()).toEqual([]);
  expect(reasons()).toEqual(badClocks.map(() => 'It could not be read.'));
});

test('a batch that fails part way stores nothing, and can be offered again', async () => {
  const messages = [clock('in', 0), result(1, 1)];
  sqlite.db.run("CREATE TRIGGER full BEFORE INSERT ON history BEGIN SELECT RAISE(ABORT, 'disk full'); END");
  await expect(offer(...messages)).rejects.toThrow('disk full');
  sqlite.db.run('DROP TRIGGER full');
  expect(await shifts()).toEqual([]);
  await offer(...messages);
  expect([await history(), await hoursWorked()]).toEqual([['1×1=1'], [[0, null]]]);
});

test('nothing from before "Delete all data" comes back, and a clock set back loses nothing', async () => {
  const old = [result(1, 1), clock('out', 2), clock('sideways', 3)];
  await offer(...old);
  await deleteAllData();
  const { epoch } = await offer(...old, result(2, 4));
  expect([await history(), reasons()]).toEqual([[], []]);
  await offer({ ...result(3, 5), epoch });
  expect(await history()).toEqual(['3×1=3']);
});
