import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import { THE_BEGINNING } from '@/lib/pay/rule-history';

import { app, changeRules, earnings, launch, OK, press, save, setNow, stored, storedJob } from './app';
import { at, interval, inZone, jobWith, rulesWith, travelTo } from './support';

inZone('Europe/Berlin');
beforeEach(() => setNow('03-20 12:00'));

const format = (version) => readFileSync(`${__dirname}/../db/formats/${version}.db`);
const open = async (version) => new (await initSqlJs()).Database(format(version));
const oldRules = (baseRate) => rulesWith({ baseRate, overtimeAfterHours: null });

/** Format 5 with the job `ward` at `baseRate`, and its shifts as `[start, end, rate, earnings]`. */
async function formatFiveWith(baseRate, shifts) {
  const db = await open(5);
  const job = { id: 'ward', name: 'Ward', colour: '#000000', createdAt: '', ...oldRules(baseRate) };
  db.run('DELETE FROM shifts; DELETE FROM jobs');
  db.run(`INSERT INTO jobs (${Object.keys(job)}) VALUES (${Object.keys(job).map(() => '?')})`, Object.values(job));
  for (const [start, end, rate, earned = null] of shifts) {
    const row = [start, at(start), end && at(end), JSON.stringify(oldRules(rate)), earned, end && '[]'];
    db.run(`INSERT INTO shifts VALUES (?, 'ward', ?, ?, '[]', '', ?, ?, ?)`, row);
  }
  return db.export();
}

test('format 1, which had no pay, takes a job and a shift', async () => {
  await launch(format(1));
  await app.storeJob(jobWith('ward'));
  await save('a', '03-11 20:00', '03-12 00:00');
  expect(await earnings()).toEqual(['50.00']);
});

test.each(['Europe/Berlin', 'Asia/Tokyo'])('format 5 keeps every amount, and takes the zone %s', async (zone) => {
  const AMOUNTS = 'SELECT id, startAt, endAt, breaks, earnings, bands FROM shifts ORDER BY id';
  const [{ values }] = (await open(5)).exec(AMOUNTS);
  travelTo(zone);
  await launch(format(5));
  const read = (sql) => app.withDatabase((db) => db.getAllAsync(sql));
  expect((await read(AMOUNTS)).map(Object.values)).toEqual(values);
  expect(await read('SELECT DISTINCT zone FROM shifts')).toEqual([{ zone }]);
});

test('a night worked in Berlin and upgraded in New York keeps its pay when its day changes', async () => {
  const file = await formatFiveWith('10', [['03-11 22:00', '03-12 06:00', '10', '120']]);
  travelTo('America/New_York');
  await launch(file);
  await save('a', '03-11 09:00', '03-11 10:00');
  await changeRules(THE_BEGINNING, { weekendMultiplier: '3' });
  expect(await earnings()).toEqual(['10.00', '120.00']);
});

test('earlier raises get their dates from the shifts', async () => {
  await launch(
    await formatFiveWith('14', [
      ['03-04 22:00', '03-04 23:00', '10', '15'],
      ['03-11 04:00', '03-11 05:00', '10', '15'],
      ['03-11 22:00', '03-11 23:00', '12', '18'],
    ]),
  );
  expect((await storedJob()).history).toEqual([
    { from: THE_BEGINNING, rules: rulesWith() },
    { from: '2025-03-11', rules: { baseRate: '12' } },
    { from: '2025-03-12', rules: { baseRate: '14' } },
  ]);
  await changeRules(THE_BEGINNING, { nightMultiplier: '2' });
  expect(await earnings()).toEqual(['20.00', '20.00', '24.00']);
});

test('a running shift that a plan was in the way of can be clocked out', async () => {
  await launch(
    await formatFiveWith('10', [
      ['03-20 07:00', null, '10'],
      ['03-20 07:05', '03-20 11:05', '10', '40'],
    ]),
  );
  expect(await press('clockOut', '03-20 12:00')).toEqual(OK);
  expect(await stored()).toMatchObject([{ start: at('03-20 07:00'), end: at('03-20 12:00') }]);
});

test('a running shift with a break of no length, which format 5 took, can start another', async () => {
  await launch(await formatFiveWith('10', [['03-20 07:00', null, '10']]));
  const breaks = JSON.stringify([interval('03-20 08:00', '03-20 08:00')]);
  await app.withDatabase((db) => db.runAsync('UPDATE shifts SET breaks = ?', breaks));
  expect(await press('startBreak', '03-20 12:00')).toEqual(OK);
});
