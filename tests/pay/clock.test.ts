import { totalsOf } from '@/lib/pay/timesheet';

import {
  app,
  changeRules,
  earnings,
  listed,
  OK,
  press,
  refused,
  restart,
  save,
  setNow,
  startWith,
  stored,
} from './app';
import { at, interval, inZone, OVERTIME } from './support';

inZone('Europe/Berlin');
beforeEach(() => startWith(OVERTIME));

const running = async () => (await app.readLiveShift('ward')).running;
const week = async () => (await listed('week', '2025-03-11')).map(({ counts, pay }) => `${counts} ${pay.earnings}`);

test('pays to the second, and clock-out ends an open break', async () => {
  expect(await press('clockIn', '03-11 20:00:00.700')).toEqual(OK);
  await press('startBreak', '03-11 21:00');
  await press('startBreak', '03-11 21:00:01');
  await press('endBreak', '03-11 21:30');
  await press('startBreak', '03-11 22:00');
  await press('endBreak', '03-11 22:00:00.900');
  await press('startBreak', '03-11 23:00:12');
  expect(await press('clockOut', '03-11 23:15')).toEqual(OK);
  expect((await stored())[0].breaks).toEqual([
    interval('03-11 21:00', '03-11 21:30'),
    interval('03-11 23:00:12', '03-11 23:15'),
  ]);
  expect(await earnings()).toEqual(['30.05']);
});

test('runs one shift for a job, and drops one of no length', async () => {
  await press('clockIn', '03-11 09:00');
  expect(await press('clockIn', '03-11 09:00:01')).toEqual(refused(/already running/));
  expect(await press('clockOut', '03-11 09:00:00.300')).toEqual(OK);
  expect(await press('clockOut', '03-11 09:00:01')).toEqual(refused(/No shift/));
  expect(await stored()).toEqual([]);
});

test('keeps the shift running when the clock has been set back', async () => {
  await press('clockIn', '03-11 09:00');
  expect(await press('clockOut', '03-11 08:00')).toEqual(refused(/clock is behind/));
  expect(await running()).toBeDefined();
});

test('never overlaps a shift that was worked, even when the clock has been set back', async () => {
  setNow('03-11 19:00');
  await save('worked', '03-11 12:00', '03-11 18:00');
  expect(await press('clockIn', '03-11 12:00')).toEqual(refused(/overlaps/));
  expect(await press('clockIn', '03-11 08:00')).toEqual(OK);
  expect(await press('clockOut', '03-11 12:01')).toEqual(refused(/overlaps/));
  expect(await save('inside', '03-11 09:00', '03-11 10:00')).toEqual(refused(/running since/));
  expect(await press('clockOut', '03-11 12:00')).toEqual(OK);
  expect(await earnings()).toEqual(['40.00', '75.00']);
});

test('an end in the future does not stop a running shift', async () => {
  await press('clockIn', '03-11 09:00');
  const shift = await running();
  expect(await app.storeShift({ ...shift, end: at('03-11 17:00') }, shift)).toEqual(refused(/end in the future/));
});

test('an editor does not undo a clock-out that came while it was open', async () => {
  await press('clockIn', '03-11 09:00');
  const opened = await running();
  await press('clockOut', '03-11 10:00');
  expect(await app.storeShift({ ...opened, note: 'x' }, opened)).toEqual(refused(/was changed/));
});

test('offers the running job, else the last one clocked in to, else the newest', async () => {
  const offered = () => app.withDatabase(app.selectClockJob);
  expect(await offered()).toMatchObject({ id: 'bar', runningSince: null });
  await press('clockIn', '03-11 08:00', 'bar');
  await press('clockIn', '03-11 09:00');
  await press('clockOut', '03-11 10:00');
  expect(await offered()).toMatchObject({ id: 'bar', runningSince: at('03-11 08:00') });
  await press('clockOut', '03-11 11:00', 'bar');
  expect(await offered()).toMatchObject({ id: 'ward', runningSince: null });
});

test('a deleted job takes its shifts along, and cannot be clocked in to', async () => {
  await press('clockIn', '03-11 09:00');
  await app.removeJob('ward');
  expect(await stored()).toEqual([]);
  expect(await press('clockIn', '03-11 09:00')).toEqual(refused(/deleted/));
});

describe('with 09:00 to 17:00 entered ahead', () => {
  beforeEach(async () => {
    setNow('03-10 20:00');
    await save('plan', '03-11 09:00', '03-11 17:00', { note: 'Cover' });
  });

  test('it is totalled apart until it has ended', async () => {
    await save('worked', '03-10 09:00', '03-10 10:00');
    const totals = async () => {
      const shifts = await listed('week', '2025-03-11');
      return ['earned', 'planned'].map((counts) => totalsOf(shifts, counts)[0]?.earnings.toString());
    };
    setNow('03-11 16:59');
    expect(await totals()).toEqual(['10', '80']);
    setNow('03-11 17:00');
    expect(await totals()).toEqual(['90', undefined]);
  });

  test.each([
    ['08:55', '17:25', '80.00'],
    ['09:30', '18:00', '80.00'],
    ['08:55', '12:55', '35.00'],
  ])('a shift clocked from %s to %s takes its place, with its note', async (start, end, pay) => {
    expect(await press('clockIn', `03-11 ${start}`)).toEqual(OK);
    expect(await week()).toEqual(['earned 0']);
    expect(await press('startBreak', '03-11 12:00')).toEqual(OK);
    expect(await press('endBreak', '03-11 12:30')).toEqual(OK);
    setNow(`03-11 ${end}`);
    expect(await week()).toEqual([`earned ${Number(pay)}`]);
    expect(await press('clockOut', `03-11 ${end}`)).toEqual(OK);
    expect(await earnings()).toEqual([pay]);
    expect(await stored()).toMatchObject([{ note: 'Cover' }]);
  });

  test('it stays beside an earlier shift, and after a clock-in by mistake', async () => {
    await press('clockIn', '03-11 06:00');
    expect(await week()).toEqual(['earned 0', 'planned 80']);
    await press('clockOut', '03-11 07:00');
    await press('clockIn', '03-11 09:05');
    await app.removeShift((await running()).id);
    expect(await week()).toEqual(['earned 10', 'planned 87.5']);
  });

  test.each([
    ['16:54', '20:00', '09:00', '16:54'],
    ['06:00', '09:06', '09:06', '17:00'],
  ])('a shift clocked from %s to %s only cuts it short', async (start, end, ...left) => {
    await press('clockIn', `03-11 ${start}`);
    setNow(`03-11 ${end}`);
    expect(await week()).toHaveLength(2);
    await press('clockOut', `03-11 ${end}`);
    expect((await stored()).find(({ id }) => id === 'plan')).toMatchObject(
      interval(...left.map((time) => `03-11 ${time}`)),
    );
  });

  test('a forgotten clock-out, once corrected, leaves the next day’s plan', async () => {
    await save('next', '03-12 09:00', '03-12 17:00');
    await press('clockIn', '03-11 09:00');
    setNow('03-13 08:00');
    const shift = await running();
    expect(await app.storeShift({ ...shift, end: at('03-11 16:00') }, shift)).toEqual(OK);
    expect(await week()).toEqual(['earned 70', 'earned 80']);
  });

  test.each([
    ['at once', [], ['earned 70', 'earned 96', 'planned 96']],
    ['during the next shift', ['clockIn', 'startBreak'], ['earned 70', 'earned 96', 'earned 0']],
  ])('a clock-out two days late, corrected %s, gives back the plans at their present pay', async (_, presses, rows) => {
    for (const day of ['12', '13']) await save(day, `03-${day} 09:00`, `03-${day} 17:00`);
    await press('clockIn', '03-11 09:00');
    await changeRules('2025-03-12', { baseRate: '12' });
    for (const action of ['clockOut', ...presses]) await press(action, '03-13 09:02');
    await restart();
    const [late] = await stored();
    expect(await app.storeShift({ ...late, end: at('03-11 16:00') }, late)).toEqual(OK);
    expect(await week()).toEqual(rows);
  });

  describe('and three more days, all covered by a late clock-out', () => {
    const ids = async () => (await stored()).slice(1).map(({ id }) => id);
    async function correctEnd(end) {
      const [late] = await stored();
      expect(await app.storeShift({ ...late, end: at(end) }, late)).toEqual(OK);
    }

    beforeEach(async () => {
      for (const day of ['12', '13', '14']) await save(day, `03-${day} 09:00`, `03-${day} 17:00`);
      await press('clockIn', '03-11 09:00');
      await press('clockOut', '03-14 10:00');
    });

    test('the plans come back after other shifts were added and clocked, and over several corrections', async () => {
      await save('extra', '03-15 09:00', '03-15 10:00');
      await press('clockIn', '03-16 09:00');
      await press('clockOut', '03-16 10:00');
      await restart();
      await correctEnd('03-12 16:00');
      expect(await ids()).toEqual(['13', '14', 'extra', expect.any(String)]);
      await correctEnd('03-11 16:00');
      expect((await earnings()).slice(0, 4)).toEqual(['70.00', '80.00', '80.00', '80.00']);
    });

    test('a plan that was edited or deleted since stays as it was left', async () => {
      await save('14', '03-14 12:00', '03-14 13:00');
      await correctEnd('03-12 16:00');
      await app.removeShift('13');
      await correctEnd('03-13 18:00');
      await correctEnd('03-11 16:00');
      expect([await ids(), await earnings()]).toEqual([
        ['12', '14'],
        ['70.00', '80.00', '10.00'],
      ]);
    });

    test('a plan that was cut short keeps a note that it was given since', async () => {
      await save('14', '03-14 10:00', '03-14 17:00', { note: 'Bring keys' });
      await correctEnd('03-11 16:00');
      expect((await stored()).at(-1)).toMatchObject({ start: at('03-14 09:00'), note: 'Bring keys' });
    });
  });

  test('it comes back when the end that was typed for a running shift is corrected', async () => {
    await press('clockIn', '03-10 21:00');
    setNow('03-12 08:00');
    for (const end of ['03-11 23:00', '03-10 23:00']) {
      const [shift] = await stored();
      await app.storeShift({ ...shift, end: at(end) }, shift);
    }
    expect(await earnings()).toEqual(['25.00', '80.00']);
  });

  test('undoing a clock-out gives it back at its present pay', async () => {
    await press('clockIn', '03-10 21:00');
    await press('clockOut', '03-11 18:00');
    await changeRules('2025-03-11', { baseRate: '12' });
    expect(await press('undo', '03-11 18:05')).toEqual(OK);
    await app.removeShift((await running()).id);
    expect(await earnings()).toEqual(['96.00']);
  });

  test('it comes back when a shift that was clocked in and out by mistake is deleted', async () => {
    const before = JSON.stringify(await stored());
    await press('clockIn', '03-11 10:00');
    await press('clockOut', '03-11 10:00:05');
    await app.removeShift((await stored())[0].id);
    expect(JSON.stringify(await stored())).toBe(before);
  });

  test('once it is over, a mistyped start of a running shift cannot swallow it', async () => {
    await press('clockIn', '03-12 09:00');
    const shift = await running();
    expect(await app.storeShift({ ...shift, start: at('03-11 09:00') }, shift)).toEqual(refused(/overlaps/));
  });

  test('undoing the clock-out brings back the running shift, its open break and the plan, also after a restart', async () => {
    await press('clockIn', '03-11 08:55');
    await press('startBreak', '03-11 12:00');
    const before = JSON.stringify(await stored());
    await press('clockOut', '03-11 12:10');
    await restart();
    expect(await press('undo', '03-11 12:15')).toEqual(OK);
    expect(JSON.stringify(await stored())).toBe(before);
    expect(await press('undo', '03-11 12:15')).toEqual(refused(/too late/));
  });
});

test('a clock-out cannot be undone while the next shift runs', async () => {
  await press('clockIn', '03-11 09:00');
  await press('clockOut', '03-11 10:00');
  await press('clockIn', '03-11 10:01');
  expect(await press('undo', '03-11 10:02')).toEqual(refused(/already running/));
  await app.removeShift((await running()).id);
  expect(await press('undo', '03-11 10:03')).toEqual(OK);
});

test('a clock-out cannot be undone after an hour, or over a later change', async () => {
  await press('clockIn', '03-11 09:00');
  await press('clockOut', '03-11 10:00');
  expect(await press('undo', '03-11 11:00:01')).toEqual(refused(/too late/));
  await save('later', '03-11 10:00', '03-11 10:10');
  expect(await press('undo', '03-11 10:20')).toEqual(refused(/too late/));
});
