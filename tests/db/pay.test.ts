import * as fc from 'fast-check';

import { clockIn, clockOut, punch, selectClockJob } from '@/db/clock';
import { withDatabase } from '@/db/database';
import { deleteJob, selectJobs, upsertJob } from '@/db/jobs';
import { applyRulesToShifts, deleteShift, saveShift } from '@/db/shift-changes';
import { countShifts, selectRunningShift, selectShift, selectShiftsReaching } from '@/db/shifts';

import { referencePay } from '../pay/reference';
import { at, inZone, OVERTIME, rulesWith, span } from '../pay/support';

inZone('Europe/Berlin');

const OK = { ok: true };
const refused = (message) => ({ ok: false, message: expect.stringMatching(message) });
const job = (id, rules = OVERTIME) => ({ id, name: id, colour: '#000000', createdAt: '', rules: rulesWith(rules) });

let db;
async function reset() {
  db = await withDatabase(async (open) => open);
  for (const id of ['ward', 'bar']) await deleteJob(db, id);
  for (const id of ['ward', 'bar']) await upsertJob(db, job(id));
}
beforeEach(reset);

const entry = (id, start, end, rest = {}) => ({
  id,
  jobId: 'ward',
  note: '',
  breaks: [],
  ...span(start, end),
  ...rest,
});
const save = (...args) => saveShift(db, entry(...args), at('04-01 12:00'));
const shiftsOf = (jobId = 'ward') => selectShiftsReaching(db, jobId, { start: 0, end: at('12-31 00:00') });
const earnings = async (jobId) => (await shiftsOf(jobId)).map(({ pay }) => pay.earnings.toFixed(2));

describe('saving a shift', () => {
  test('reprices the later shifts of its day when it is added, moved and deleted', async () => {
    await save('late', '03-11 14:00', '03-11 20:00');
    expect(await earnings()).toEqual(['60.00']);
    await save('early', '03-11 08:00', '03-11 12:00');
    expect(await earnings()).toEqual(['40.00', '75.00']);
    await save('early', '03-10 08:00', '03-10 12:00');
    expect(await earnings()).toEqual(['40.00', '60.00']);
    await save('early', '03-10 22:00', '03-11 04:00');
    expect(await earnings()).toEqual(['90.00', '75.00']);
    await deleteShift(db, 'early');
    expect(await earnings()).toEqual(['60.00']);
  });

  test('refuses an overlap within a job, but not shifts that touch or belong to two jobs', async () => {
    await save('a', '03-11 20:00', '03-12 00:00');
    expect(await save('b', '03-11 23:00', '03-12 01:00')).toEqual(refused(/overlaps/));
    expect(await save('b', '03-11 10:00', '03-12 10:00')).toEqual(refused(/overlaps/));
    expect(await save('b', '03-12 00:00', '03-12 01:00')).toEqual(OK);
    expect(await save('c', '03-11 23:00', '03-12 01:00', { jobId: 'bar' })).toEqual(OK);
    expect(await countShifts(db, 'ward')).toBe(2);
  });

  test('keeps old rules through a pay rise, until they are applied', async () => {
    await save('old', '03-11 14:00', '03-11 16:00');
    const raised = job('ward', { baseRate: '20' });
    await upsertJob(db, raised);
    await save('new', '03-11 08:00', '03-11 10:00');
    await save('old', '03-11 14:00', '03-11 17:00');
    expect(await earnings()).toEqual(['40.00', '30.00']);
    await applyRulesToShifts(db, raised);
    expect(await earnings()).toEqual(['40.00', '60.00']);
  });

  test('does not undo a clock-out that came while the editor was open', async () => {
    await clockIn(db, 'ward', at('03-11 09:00'));
    const opened = await selectRunningShift(db, 'ward');
    await clockOut(db, 'ward', at('03-11 10:00'));
    expect(await saveShift(db, { ...opened, note: 'x' }, at('03-11 10:01'), opened)).toEqual(refused(/was changed/));
  });

  test('stores text as text', async () => {
    const text = `O'Neil "<b>" 🌙'); DROP TABLE shifts; --`;
    await upsertJob(db, { ...job('ward'), name: text });
    await save('a', '03-11 09:00', '03-11 10:00', { note: text });
    expect([(await selectJobs(db))[0].name, (await selectShift(db, 'a')).note]).toEqual([text, text]);
  });

  test('never leaves stale earnings, whatever is added, moved or deleted', async () => {
    const change = fc.record({
      id: fc.constantFrom(...'abcdef'),
      jobId: fc.constantFrom('ward', 'ward', 'ward', 'bar'),
      from: fc.nat(72),
      hours: fc.nat(16),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 8, maxLength: 20 }), async (changes) => {
        await reset();
        for (const { id, jobId, from, hours } of changes) {
          const start = at('03-26 12:00') + from * 3_600_000;
          if (hours === 0) await deleteShift(db, id);
          else await saveShift(db, { id, jobId, start, end: start + hours * 3_600_000, breaks: [], note: '' }, 0);
        }
        for (const id of ['ward', 'bar']) expect(await earnings(id)).toEqual(referencePay(await shiftsOf(id)));
      }),
      { numRuns: 80 },
    );
  });
});

describe('the clock', () => {
  test('pays to the second, and clock-out ends an open break', async () => {
    expect(await clockIn(db, 'ward', new Date(at('03-11 20:00:00.700')))).toEqual(OK);
    await punch(db, 'ward', 'startBreak', at('03-11 21:00'));
    await punch(db, 'ward', 'startBreak', at('03-11 21:00:01'));
    await punch(db, 'ward', 'endBreak', at('03-11 21:30'));
    await punch(db, 'ward', 'startBreak', at('03-11 23:00:12'));
    expect(await clockOut(db, 'ward', at('03-11 23:15'))).toEqual(OK);
    expect((await shiftsOf())[0].breaks).toEqual([
      span('03-11 21:00', '03-11 21:30'),
      span('03-11 23:00:12', '03-11 23:15'),
    ]);
    expect(await earnings()).toEqual(['30.05']);
  });

  test('runs one shift for a job, and drops one of no length', async () => {
    await clockIn(db, 'ward', at('03-11 09:00'));
    expect(await clockIn(db, 'ward', at('03-11 09:00:01'))).toEqual(refused(/already running/));
    expect(await clockOut(db, 'ward', at('03-11 09:00:00.300'))).toEqual(OK);
    expect(await clockOut(db, 'ward', at('03-11 09:00:01'))).toEqual(refused(/No shift/));
    expect(await countShifts(db, 'ward')).toBe(0);
  });

  test('keeps the shift running when the clock has been set back', async () => {
    await clockIn(db, 'ward', at('03-11 09:00'));
    expect(await clockOut(db, 'ward', at('03-11 08:00'))).toEqual(refused(/clock is behind/));
    expect(await selectRunningShift(db, 'ward')).toBeDefined();
  });

  test('never overlaps a stored shift', async () => {
    await save('planned', '03-11 12:00', '03-11 18:00');
    expect(await clockIn(db, 'ward', at('03-11 12:00'))).toEqual(refused(/overlaps/));
    expect(await clockIn(db, 'ward', at('03-11 08:00'))).toEqual(OK);
    expect(await save('inside', '03-11 09:00', '03-11 10:00')).toEqual(refused(/running since/));
    expect(await clockOut(db, 'ward', at('03-11 12:01'))).toEqual(refused(/overlaps/));
    expect(await clockOut(db, 'ward', at('03-11 12:00'))).toEqual(OK);
    expect(await earnings()).toEqual(['40.00', '75.00']);
  });

  test('offers the running job, else the last one clocked in to, else the newest', async () => {
    expect(await selectClockJob(db)).toMatchObject({ id: 'bar', runningSince: null });
    await clockIn(db, 'bar', at('03-11 08:00'));
    await clockIn(db, 'ward', at('03-11 09:00'));
    await clockOut(db, 'ward', at('03-11 10:00'));
    expect(await selectClockJob(db)).toMatchObject({ id: 'bar', runningSince: at('03-11 08:00') });
    await clockOut(db, 'bar', at('03-11 11:00'));
    expect(await selectClockJob(db)).toMatchObject({ id: 'ward', runningSince: null });
  });

  test('a deleted job takes its shifts along, and cannot be clocked in to', async () => {
    await clockIn(db, 'ward', at('03-11 09:00'));
    await deleteJob(db, 'ward');
    expect(await countShifts(db, 'ward')).toBe(0);
    expect(await clockIn(db, 'ward', at('03-11 09:00'))).toEqual(refused(/deleted/));
  });
});
