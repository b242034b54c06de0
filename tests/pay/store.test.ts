import { THE_BEGINNING } from '@/lib/pay/rule-history';
import { totalsOf } from '@/lib/pay/timesheet';
import { describeShift } from '@/lib/pay/wording';

import {
  app,
  changedFrom,
  changeRules,
  earnings,
  entry,
  listed,
  OK,
  press,
  refused,
  save,
  setNow,
  startWith,
  stored,
  storedJob,
} from './app';
import { at, interval, inZone, jobWith, OVERTIME, travelTo } from './support';

inZone('Europe/Berlin');
beforeEach(async () => {
  setNow('04-01 12:00');
  await startWith(OVERTIME);
});

describe('saving a shift', () => {
  test('reprices the later shifts of its day when it is added, moved and deleted', async () => {
    await save('late', '03-11 14:00', '03-11 20:00');
    expect(await earnings()).toEqual(['60.00']);
    await save('early', '03-11 08:00', '03-11 12:00');
    expect(await earnings()).toEqual(['40.00', '75.00']);
    await save('early', '01-10 08:00', '01-10 12:00');
    expect(await earnings()).toEqual(['40.00', '60.00']);
    await save('early', '03-10 22:00', '03-11 04:00');
    expect(await earnings()).toEqual(['90.00', '75.00']);
    await app.removeShift('early');
    expect(await earnings()).toEqual(['60.00']);
  });

  test('refuses an overlap within a job, but not shifts that touch or belong to two jobs', async () => {
    await save('a', '03-11 20:00', '03-12 00:00');
    expect(await save('b', '03-11 23:00', '03-12 01:00')).toEqual(refused(/overlaps/));
    expect(await save('b', '03-01 10:00', '03-22 10:00')).toEqual(refused(/overlaps/));
    expect(await save('b', '03-12 00:00', '03-28 01:00')).toEqual(OK);
    expect(await save('c', '03-20 09:00', '03-20 10:00')).toEqual(refused(/overlaps/));
    expect(await save('c', '03-11 23:00', '03-12 01:00', { jobId: 'bar' })).toEqual(OK);
    expect(await stored()).toHaveLength(2);
  });

  test('refuses a break of no length', async () => {
    const breaks = [interval('03-11 12:00', '03-11 12:00')];
    expect(await save('a', '03-11 09:00', '03-11 17:00', { breaks })).toEqual(refused(/after the start/));
  });

  test('stores all of its copies or nothing', async () => {
    await save('a', '03-13 16:00', '03-13 18:00');
    const [first, ...copies] = ['11', '12', '13'].map((day) => entry(day, `03-${day} 09:00`, `03-${day} 17:00`));
    expect(await app.storeShift(first, undefined, copies)).toEqual(refused(/overlaps the one on Thu/));
    expect(await earnings()).toEqual(['20.00']);
    expect(await app.storeShift(first, undefined, copies.slice(0, 1))).toEqual(OK);
    expect(await earnings()).toEqual(['80.00', '80.00', '20.00']);
  });

  test('stores text as text', async () => {
    const text = `O'Neil "<b>" 🌙'); DROP TABLE shifts; --`;
    await app.storeJob(jobWith('ward', {}, text));
    await save('a', '03-11 09:00', '03-11 10:00', { note: text });
    expect([(await storedJob()).name, (await stored())[0].note]).toEqual([text, text]);
  });

  test('is reported if it fails half way, and leaves nothing behind', async () => {
    const run = (sql) => app.withDatabase((db) => db.execAsync(sql));
    await run("CREATE TRIGGER broken BEFORE UPDATE ON jobs BEGIN SELECT RAISE(ABORT, 'disk full'); END");
    const verdict = await save('a', '03-11 09:00', '03-11 10:00');
    await run('DROP TRIGGER broken');
    expect(verdict).toEqual(refused(/could not be saved/));
    expect(await stored()).toEqual([]);
  });

  test('in New York leaves a night in Berlin at its pay and its times', async () => {
    await save('berlin', '03-11 22:00', '03-12 06:00');
    travelTo('America/New_York');
    await save('new york', '03-11 09:00', '03-11 12:00');
    expect(await earnings()).toEqual(['30.00', '120.00']);
    expect(describeShift((await stored())[1], 'h23')).toMatch(/11.*, 22:00 – 06:00 next day, Berlin time$/);
  });
});

describe('a change of rules', () => {
  const nights = () => Promise.all(['04', '11', '18'].map((day) => save(day, `03-${day} 22:00`, `03-${day} 23:00`)));

  test('to the night multiplier, from the beginning, leaves the rates from before a raise', async () => {
    await nights();
    await changeRules('2025-03-11', { baseRate: '20' });
    expect(await earnings()).toEqual(['15.00', '30.00', '30.00']);
    await changeRules(THE_BEGINNING, { nightMultiplier: '2' });
    expect(await earnings()).toEqual(['20.00', '40.00', '40.00']);
  });

  test('holds for a shift by when it starts, also if it is entered later or moved', async () => {
    await changeRules('2025-03-11', { baseRate: '20' });
    await save('a', '03-10 23:00', '03-11 01:00');
    expect(await earnings()).toEqual(['30.00']);
    await save('a', '03-11 00:00', '03-11 02:00');
    expect(await earnings()).toEqual(['60.00']);
  });

  test('says what it would do, and has then changed nothing', async () => {
    await nights();
    await press('clockIn', '04-01 12:00');
    setNow('04-01 13:00');
    const effect = await app.readRuleEffect(await changedFrom('2025-03-11', { baseRate: '12', currency: 'USD' }));
    expect(JSON.parse(JSON.stringify(effect))).toEqual({
      count: 3,
      before: [{ amount: '40', currency: 'EUR' }],
      after: [{ amount: '48', currency: 'USD' }],
    });
    expect(await earnings()).toEqual(['15.00', '15.00', '15.00', undefined]);
  });

  test('entered out of order holds until the next one', async () => {
    await nights();
    await changeRules('2025-03-18', { baseRate: '30' });
    await changeRules('2025-03-11', { baseRate: '20' });
    await changeRules(THE_BEGINNING, { baseRate: '12' });
    expect(await earnings()).toEqual(['18.00', '30.00', '45.00']);
  });

  test('does not count a running shift and its plan twice', async () => {
    await save('plan', '04-01 12:00', '04-01 20:00');
    await press('clockIn', '04-01 12:00');
    setNow('04-01 13:00');
    const { count, before, after } = await app.readRuleEffect(await changedFrom('2025-04-01', { baseRate: '12' }));
    expect(`${count}: ${before[0].amount} to ${after[0].amount}`).toBe('1: 10 to 12');
  });

  test('can replace those up to today, and leaves a raise that is still to come', async () => {
    await nights();
    await save('may', '05-06 22:00', '05-06 23:00');
    await changeRules('2025-05-01', { baseRate: '40' });
    await changeRules('2025-03-18', { baseRate: '30' });
    await changeRules('2025-03-11', { baseRate: '20' }, 'ward', 'replace');
    expect(await earnings()).toEqual(['15.00', '30.00', '30.00', '60.00']);
    expect((await storedJob()).history.map(({ from }) => from)).toEqual([THE_BEGINNING, '2025-03-11', '2025-05-01']);
  });

  test('can be removed again', async () => {
    await nights();
    const job = await storedJob();
    await changeRules('2025-03-11', { baseRate: '20' });
    await app.storeJob(job);
    expect(await earnings()).toEqual(['15.00', '15.00', '15.00']);
  });
});

describe('a period', () => {
  const rows = async (...view) => (await listed(...view)).map(({ id, counts }) => `${id} ${counts}`);

  test('lists last night’s shift on Monday, and counts it in the week before', async () => {
    await save('evening', '03-09 18:00', '03-09 21:00');
    await save('night', '03-09 22:00', '03-10 06:00');
    expect(await rows('week', '2025-03-08')).toEqual(['evening earned', 'night earned']);
    expect(await rows('week', '2025-03-10')).toEqual(['night earlier']);
    setNow('03-10 09:00');
    expect(await rows('week', '2025-03-10')).toEqual(['evening earlier', 'night earlier']);
    expect(totalsOf(await listed('week', '2025-03-10'), 'earned')).toEqual([]);
  });

  test('follows the job’s cycle, and breaks down by band, rate and currency', async () => {
    await app.storeJob({ ...(await storedJob()), cycle: { length: 'twoWeeks', from: '2025-01-08' } });
    await changeRules('2025-03-13', { baseRate: '12' });
    await changeRules('2025-03-18', { currency: 'USD' });
    for (const day of ['04', '05', '08', '13', '18', '19']) await save(day, `03-${day} 05:00`, `03-${day} 15:00`);
    const [euros, dollars] = totalsOf(await listed('period', '2025-03-11'), 'earned');
    expect(
      euros.lines.map((line) => `${line.band} at ${line.rules.baseRate}: ${line.seconds / 3600} h, ${line.amount}`),
    ).toEqual([
      'base at 10: 7 h, 70',
      'base at 12: 7 h, 84',
      'night at 10: 1 h, 15',
      'night at 12: 1 h, 18',
      'weekend at 10: 10 h, 200',
      'overtime at 10: 2 h, 35',
      'overtime at 12: 2 h, 42',
    ]);
    expect([euros, dollars].map((total) => `${total.seconds / 3600} h, ${total.earnings} ${total.currency}`)).toEqual([
      '30 h, 464 EUR',
      '10 h, 144 USD',
    ]);
  });
});

test('two jobs cannot have one name', async () => {
  expect(await app.storeJob(jobWith('third', {}, 'WARD'))).toEqual(refused(/Another job/));
  expect(await app.storeJob(jobWith('ward', {}, 'WARD'))).toEqual(OK);
});

test('two taps at once make one shift, and listeners hear of it once', async () => {
  const listener = jest.fn();
  const stop = app.onPayChange(listener);
  const verdicts = await Promise.all([app.startShift('ward'), app.startShift('ward')]);
  stop();
  expect(verdicts.map(({ ok }) => ok)).toEqual([true, false]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('without premium nothing changes, but a running shift and its break can be given their ends', async () => {
  await press('clockIn', '03-11 12:00');
  await press('startBreak', '03-11 13:00');
  setNow('03-11 18:00');
  app.useEntitlement.setState({ entitlement: undefined });
  const changes = [
    changeRules('2025-03-01', { baseRate: '20' }),
    app.removeJob('ward'),
    save('a', '03-11 09:00', '03-11 10:00'),
    app.pressClock('ward', 'startBreak'),
  ];
  for (const verdict of await Promise.all(changes)) expect(verdict).toEqual(refused(/read-only/));

  const [paused] = await stored();
  const working = { ...paused, breaks: [interval('03-11 13:00', '03-11 13:30')] };
  expect(await app.storeShift(working, paused)).toEqual(OK);
  expect(await app.storeShift({ ...working, end: at('03-11 15:00') }, working)).toEqual(OK);
  expect(await earnings()).toEqual(['25.00']);
  expect(await app.startShift('ward')).toEqual(refused(/read-only/));
});
