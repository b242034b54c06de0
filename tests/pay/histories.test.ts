/** Random histories of use, checked after every step against a model that knows only what the person did. */
import * as fc from 'fast-check';

import { deviceDay, plusDays } from '@/lib/pay/days';
import { deviceZone } from '@/lib/pay/device-zone';
import { besideTheClock } from '@/lib/pay/plans';

import { app, changedFrom, listed, press, restart, setNow, startWith, stored, storedJob } from './app';
import { referencePay } from './reference';
import { inZone, OVERTIME, priced, rulesWith, travelTo } from './support';

inZone('Europe/Berlin');

const QUARTER = 15 * 60_000;
const DAY = 96 * QUARTER;
const JOBS = ['ward', 'bar'];
// The ten days from here hold the end of a month, and the clocks going back in Berlin and in New York.
const FIRST = Date.parse('2025-10-24T00:00Z');

const quarters = (min, max) => fc.noBias(fc.integer({ min, max })).map((count) => count * QUARTER);
const date = fc.noBias(fc.nat(11)).map((days) => plusDays('2025-10-23', days));
const jobId = fc.constantFrom('ward', 'ward', 'ward', 'bar');
const step = (kind, weight, fields) => ({ weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) });
const shiftFields = { jobId, from: quarters(0, 960), length: quarters(4, 60), pause: quarters(0, 2) };

const steps = fc.oneof(
  step('add', 14, shiftFields),
  step('edit', 5, { ...shiftFields, pick: fc.nat() }),
  step('remove', 3, { pick: fc.nat() }),
  step('raise', 6, {
    jobId,
    from: date,
    field: fc.constantFrom('baseRate', 'nightMultiplier', 'weekendMultiplier', 'overtimeAfterHours'),
    later: fc.constantFrom('keep', 'replace'),
  }),
  step('travel', 4, {
    zone: fc.constantFrom(
      'Europe/Berlin',
      'America/New_York',
      'Asia/Kathmandu',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    ),
  }),
  step('clock', 8, {
    jobId,
    action: fc.constantFrom('clockIn', 'clockIn', 'startBreak', 'endBreak', 'clockOut', 'clockOut'),
    wait: quarters(1, 30),
    isUndone: fc.boolean(),
  }),
  step('cycle', 2, {
    jobId,
    from: date,
    length: fc.constantFrom('week', 'twoWeeks', 'fourWeeks', 'halfMonth', 'month'),
  }),
  step('restart', 1, {}),
);

function dayIn(zone, instant) {
  const goBack = travelTo(zone);
  const day = deviceDay(instant);
  goBack();
  return day;
}

/** A field has the value of its latest-dated change, leaving out those that a later change replaced. */
function modelRules(raises, { jobId, start, zone }) {
  const day = dayIn(zone, start);
  const own = raises.filter((raise) => raise.jobId === jobId);
  const isOverruled = ({ field, from }, index) =>
    own.slice(index + 1).some((later) => later.field === field && later.from <= from && from <= later.through);
  const standing = own.filter((raise, index) => raise.from <= day && !isOverruled(raise, index));
  standing.sort((a, b) => a.from.localeCompare(b.from));
  return rulesWith({ ...OVERTIME, ...Object.fromEntries(standing.map(({ field, value }) => [field, value])) });
}

const allShifts = async () => (await Promise.all(JOBS.map((id) => stored(id)))).flat();
const text = (value) => JSON.stringify(value);

/** True for a shift that starts on a day which one of `places` touches. */
const onDaysOf = (places) => (shift) =>
  places.some(({ jobId, start, end }) => {
    const [first, day, last] = [start, shift.start, end ?? Date.now()].map((instant) => dayIn(shift.zone, instant));
    return jobId === shift.jobId && ((day >= first && day <= last) || (shift.start < start && shift.end > start));
  });

/** Takes the step, and returns the test for the shifts that it may change. */
async function take({ kind, ...details }, count, before, raises) {
  const { jobId, from, length } = details;
  const picked = before[details.pick % before.length];
  if (kind === 'add' || (kind === 'edit' && picked)) {
    const start = FIRST + from;
    const breaks = details.pause ? [{ start: start + QUARTER, end: start + QUARTER + details.pause }] : [];
    const entry = { id: picked?.id ?? `${count}`, jobId, start, end: start + length, breaks, note: '' };
    const verdict = await app.storeShift({ ...entry, zone: picked?.zone ?? deviceZone() }, picked);
    if (verdict.ok) return onDaysOf(picked ? [entry, picked] : [entry]);
    expect(verdict.message).toMatch(/overlaps|in the future/);
  } else if (kind === 'remove' && picked) {
    await app.removeShift(picked.id);
    return onDaysOf([picked]);
  } else if (kind === 'raise') {
    // Every value is new, so that no raise repeats the rules already in force.
    const value = `${details.field === 'overtimeAfterHours' ? (count + 1) / 4 : (301 + count) / 100}`;
    raises.push({ ...details, value, through: details.later === 'replace' ? deviceDay(Date.now()) : from });
    const job = await changedFrom(from, { [details.field]: value }, jobId, details.later);
    const effect = await app.readRuleEffect(job);
    await app.storeJob(job);
    const standing = besideTheClock(await stored(jobId), Date.now());
    expect(standing.filter(({ rules }) => rules[details.field] === value)).toHaveLength(effect.count);
    return (shift) => shift.jobId === jobId && dayIn(shift.zone, shift.start) >= from;
  } else if (kind === 'clock') {
    const verdict = await press(details.action, Date.now() + details.wait, jobId);
    if (!verdict.ok) expect(verdict.message).toMatch(/is (already )?running/);
    else if (details.action === 'clockOut' && details.isUndone) await press('undo', Date.now(), jobId);
    else return onDaysOf(before.filter((shift) => shift.jobId === jobId && shift.end === null));
  } else if (kind === 'cycle') await app.storeJob({ ...(await storedJob(jobId)), cycle: { length, from } });
  else if (kind === 'travel') travelTo(details.zone);
  else if (kind === 'restart') await restart();
  return () => false;
}

async function expectFreshFigures(jobId, raises) {
  const shifts = await stored(jobId);
  expect(shifts.map(({ rules }) => rules)).toEqual(shifts.map((shift) => modelRules(raises, shift)));
  const finished = shifts.filter(({ end }) => end !== null);
  expect(finished.filter(({ start }, index) => start < finished[index - 1]?.end)).toEqual([]);
  expect(finished.map(({ pay }) => pay.earnings.toFixed(2))).toEqual(referencePay(finished, 15));
  expect(priced(finished).map(({ pay }) => text(pay))).toEqual(finished.map(({ pay }) => text(pay)));
}

async function expectCountedOnce(jobId, unit) {
  const counted = [];
  for (let day = '2025-10-20'; day < '2025-11-20';) {
    const shifts = await listed(unit, day, jobId);
    counted.push(...shifts.filter(({ counts }) => counts !== 'earlier').map(({ id }) => id));
    day = plusDays(shifts.period.last, 1);
  }
  expect(counted.sort()).toEqual((await stored(jobId)).map(({ id }) => id).sort());
}

test('stored figures stay fresh, no step changes a day that it does not name, and periods count each shift once', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 20, maxLength: 30 }), async (history) => {
      travelTo('Europe/Berlin');
      setNow(FIRST + 5 * DAY);
      await startWith(OVERTIME);
      const raises = [];
      for (const [count, one] of history.entries()) {
        const before = await allShifts();
        const mayChange = await take(one, count, before, raises);
        const after = new Set((await allShifts()).map(text));
        expect(before.filter((shift) => !after.has(text(shift)) && !mayChange(shift))).toEqual([]);
        for (const id of JOBS) await expectFreshFigures(id, raises);
      }
      for (const id of JOBS) {
        await press('clockOut', Date.now(), id);
        for (const unit of ['week', 'month', 'period']) await expectCountedOnce(id, unit);
      }
    }),
    { numRuns: Math.ceil(fc.readConfigureGlobal().numRuns / 8) },
  );
}, 600_000);
