import { withDatabase } from '@/db/database';
import { onPayChange, punchShift, removeJob, startShift, storeJob, storeShift } from '@/store/pay';
import { readLiveShift, readShiftsOfDay } from '@/store/pay-reads';
import { purchase, useEntitlement } from '@/store/premium';
import { deleteAllData } from '@/store/wipe';

import { at, inZone, rulesWith, span } from './support';

inZone('Europe/Berlin');

const job = { id: 'ward', name: 'Ward', colour: '#000000', createdAt: '', rules: rulesWith() };
const shift = () => ({ id: 'a', jobId: 'ward', note: '', breaks: [], ...span('03-11 09:00', '03-11 10:00') });
const stored = () => readShiftsOfDay('ward', shift().start);

beforeEach(async () => {
  await deleteAllData();
  await purchase('lifetime');
  await storeJob(job, false);
});

test('two taps at once make one shift, and listeners hear of it once', async () => {
  const listener = jest.fn();
  const stop = onPayChange(listener);
  const verdicts = await Promise.all([startShift('ward'), startShift('ward')]);
  stop();
  expect(verdicts.map(({ ok }) => ok)).toEqual([true, false]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a save that fails while repricing is reported, and leaves nothing behind', async () => {
  const run = (sql) => withDatabase((db) => db.execAsync(sql));
  await run("CREATE TRIGGER broken BEFORE UPDATE ON shifts BEGIN SELECT RAISE(ABORT, 'disk full'); END");
  const verdict = await storeShift(shift());
  await run('DROP TRIGGER broken');
  expect(verdict.message).toMatch(/could not be saved/);
  expect(await stored()).toEqual([]);
});

test('without premium nothing changes, but a running shift can be given its end', async () => {
  await startShift('ward', at('03-11 12:00'));
  useEntitlement.setState({ entitlement: undefined });
  const running = (await readLiveShift('ward')).running.shift;
  const refused = [storeJob(job, true), removeJob('ward'), storeShift(shift()), punchShift('ward', 'startBreak')];
  for (const verdict of await Promise.all(refused)) expect(verdict.message).toMatch(/read-only/);

  expect(await storeShift({ ...running, end: at('03-11 15:00') }, running)).toEqual({ ok: true });
  expect((await stored()).map(({ pay }) => pay.earnings.toFixed(2))).toEqual(['30.00']);
  expect((await startShift('ward')).message).toMatch(/read-only/);
});
