import { jobFormOf, readJobForm } from '@/lib/pay/job-form';
import { editedFields } from '@/lib/pay/rule-history';
import {
  editedBreak,
  endingNow,
  newBreakFor,
  newShiftForm,
  noteProblem,
  readCopies,
  shiftFormOf,
} from '@/lib/pay/shift-form';
import { readShiftForm } from '@/lib/pay/shift-reading';

import { at, interval, inZone, priced, rulesWith, times } from './support';

inZone('Europe/Berlin');

const groupMarkBeside = (decimalMark) => (decimalMark === '.' ? ',' : '.');

describe('the job form', () => {
  const formOf = (rules, mark) =>
    jobFormOf({ name: 'Ward', colour: '#000000', cycle: { length: 'week', from: '2025-03-10' }, rules }, mark);
  const read = (changes, mark = '.') =>
    readJobForm({ ...formOf(rulesWith({ overtimeMultiplier: '2' }), mark), ...changes }, groupMarkBeside(mark), [
      'St Mary',
    ]);

  test.each([
    ['baseRate', ' 12,50 € ', ',', '12.5'],
    ['baseRate', '12,50', '.', '12.5'],
    ['baseRate', '1.200', ',', '1200'],
    ['baseRate', '10,000', '.', '10000'],
    ['baseRate', '0', '.', '0'],
    ['nightMultiplier', '1,25x', ',', '1.25'],
    ['nightMultiplier', '× 5', '.', '5'],
    ['nightMultiplier', '150%', '.', '1.5'],
    ['weekendMultiplier', ' ', '.', '1'],
    ['overtimeAfterHours', '7,6', ',', '7.6'],
    ['overtimeAfterHours', ' ', '.', ''],
    ['overtimeAfterHours', '7:30', '.', '7.5'],
    ['overtimeAfterHours', '7h 20m', '.', '22/3'],
  ])('reads %s “%s” with the mark %s', (field, text, mark, value) => {
    expect(read({ [field]: text }, mark).job.rules[field]).toBe(value);
  });

  test.each([
    ['name', '  ', /Enter a name/],
    ['name', 'a'.repeat(41), /at most 40/],
    ['name', ' st  MARY ', /Another job/],
    ['cycleFrom', '0025-03-10', /2000 to 2099/],
    ['overtimeAfterHours', '7:75', /below 60/],
    ['baseRate', '', /Enter a number/],
    ['baseRate', '-1', /from 0 to/],
    ['baseRate', '10000.01', /from 0 to/],
    ['nightMultiplier', '0.99', /from 1 to 5/],
    ['weekendMultiplier', '5.01', /from 1 to 5/],
    ['nightMultiplier', '25%', /from 1 to 5/],
    ['overtimeAfterHours', '0', /leave it empty/],
    ['overtimeAfterHours', '24.5', /up to 24/],
    ['nightStart', '25:00', /Choose a time/],
  ])('refuses %s “%s”', (field, text, message) => {
    expect(read({ [field]: text }).errors).toEqual({ [field]: expect.stringMatching(message) });
  });

  test('counts an emoji as one character', () => expect(read({ name: '🌙'.repeat(40) }).ok).toBe(true));

  test.each(['', '1', '1.0x'])('asks what overtime pays when its multiplier is “%s”', (overtimeMultiplier) => {
    expect(read({ overtimeAfterHours: '8', overtimeMultiplier })).toMatchObject({
      errors: { overtimeMultiplier: expect.stringMatching(/what overtime pays/) },
      summary: 'Check “Overtime multiplier”',
    });
    expect(read({ overtimeMultiplier }).ok).toBe(true);
  });

  test.each([
    ['.', '7.625'],
    [',', '7.625'],
    ['.', '22/3'],
  ])('gives back the rules that it was opened with, under the mark %s', (mark, overtimeAfterHours) => {
    const rules = rulesWith({ baseRate: '12.345', overtimeMultiplier: '1.125', overtimeAfterHours });
    expect(read(formOf(rules, mark), mark).job.rules).toEqual(rules);
  });

  test('changes only the fields that were edited, but a rate keeps its currency', () => {
    expect(editedFields(rulesWith(), rulesWith({ nightMultiplier: '2' }))).toEqual({ nightMultiplier: '2' });
    expect(editedFields(rulesWith(), rulesWith({ baseRate: '12' }))).toEqual({ baseRate: '12', currency: 'EUR' });
  });
});

describe('the shift form', () => {
  const time = (text, rest) => ({ time: `${text}:00`, ...rest });
  const pause = (start, end) => ({ start: time(start), end: time(end) });
  const formOn = (date, start, end, rest) => ({
    ...newShiftForm(`2025-${date}`, 'Europe/Berlin', 0),
    ...pause(start, end),
    ...rest,
  });
  const read = (...details) => readShiftForm(formOn(...details), 0);

  test('takes an end before the start as the next day, and puts breaks in order on their day', () => {
    const breaks = [pause('02:00', '02:30'), pause('23:45', '00:15')];
    expect(read('03-11', '22:00', '06:00', { breaks }).times).toEqual(
      times('03-11 22:00', '03-12 06:00', [
        interval('03-11 23:45', '03-12 00:15'),
        interval('03-12 02:00', '03-12 02:30'),
      ]),
    );
  });

  test('takes 24 hours only with an end date', () => {
    expect(read('03-11', '08:00', '08:00').end.problem).toMatch(/after the start/);
    expect(read('03-11', '08:00', '', { end: time('08:00', { daysLater: 1 }) }).times.end).toBe(at('03-12 08:00'));
  });

  test('moves the end and the breaks of a long shift with its date', () => {
    const moved = (...shift) => readShiftForm({ ...shiftFormOf(times(...shift)), date: '2025-03-04' }, 0).times;
    expect(moved('03-11 08:00', '03-12 08:00')).toEqual(times('03-04 08:00', '03-05 08:00'));
    expect(moved('03-11 08:00', '03-13 08:00', [interval('03-12 12:00', '03-12 13:00')])).toEqual(
      times('03-04 08:00', '03-06 08:00', [interval('03-05 12:00', '03-05 13:00')]),
    );
  });

  test('refuses an end in the minute of a clocked start', () => {
    const form = shiftFormOf(times('03-11 09:00:37', '03-13 17:00', [interval('03-11 12:00:20', '03-11 12:30')]));
    expect(readShiftForm({ ...form, end: time('09:00') }, 0).end.problem).toMatch(/after the start/);
    const breaks = [{ ...form.breaks[0], end: time('12:00') }];
    expect(readShiftForm({ ...form, breaks }, 0).breaks[0].problem).toMatch(/after the start/);
  });

  test('refuses a time that the clocks skip, and dates past its limits', () => {
    expect(read('03-30', '02:30', '08:00').start.problem).toMatch(/clocks go forward/);
    for (const date of ['0002-03-11', '9999-12-31'])
      expect(read('03-11', '22:00', '09:00', { date, breaks: [pause('02:00', '01:00')] }).start.problem).toMatch(
        /2000 to 2099/,
      );
    expect(read('03-11', '08:00', '', { end: time('09:00', { daysLater: 367 }) }).end.problem).toMatch(/366 days/);
  });

  describe('on the night when the clocks repeat 02:00 to 03:00', () => {
    const rules = rulesWith({ nightMultiplier: '1', weekendMultiplier: '1' });
    const pay = (reading) => priced([{ ...reading.times, rules }])[0].pay.earnings.toFixed(2);

    test.each([
      ['02:30', '03:00'],
      ['01:45', '02:15'],
      ['02:10', '02:40'],
      ['02:45', '02:15'],
    ])('a break from %s to %s lasts half an hour', (start, end) => {
      expect(pay(read('10-25', '22:00', '06:00', { breaks: [pause(start, end)] }))).toBe('85.00');
    });

    test('a break can be set to the other occurrence, until it is given a new time', () => {
      const breaks = [{ start: time('02:30', { occurrence: 0 }), end: time('03:00') }];
      expect(pay(read('10-25', '22:00', '06:00', { breaks }))).toBe('75.00');
      const retimed = [editedBreak(breaks[0], { end: time('03:30') })];
      expect(pay(read('10-25', '22:00', '06:00', { breaks: retimed }))).toBe('80.00');
    });

    test('it asks which start or end is meant, unless only one can be', () => {
      expect(read('10-25', '22:00', '02:30').end.problem).toMatch(/twice/);
      expect(read('10-26', '02:30', '08:00').start.problem).toMatch(/twice/);
      const ends = [0, 1].map((occurrence) => read('10-25', '22:00', '', { end: time('02:30', { occurrence }) }));
      expect(ends.map(pay)).toEqual(['45.00', '55.00']);
      expect(pay(read('10-26', '', '02:15', { start: time('02:45', { occurrence: 0 }) }))).toBe('5.00');
    });
  });

  test('keeps breaks inside the shift and apart, though they may touch', () => {
    const problems = (...breaks) => read('03-11', '09:00', '17:00', { breaks }).breaks.map(({ problem }) => problem);
    expect(problems(pause('09:00', '10:00'), pause('10:00', '17:00'))).toEqual([undefined, undefined]);
    expect(problems(pause('08:30', '09:30'))[0]).toMatch(/inside the shift/);
    expect(problems(pause('12:00', '13:00'), pause('16:45', '17:01'))).toEqual([undefined, expect.any(String)]);
    expect(problems(pause('12:00', '13:00'), pause('12:59', '13:30'))[1]).toMatch(/overlaps another/);
    expect(problems(pause('12:00', '12:00'))[0]).toMatch(/after the start/);
  });

  test('suggests breaks that fit, however many are added', () => {
    const form = formOn('03-11', '22:00', '06:00');
    for (let count = 0; count < 8; count++) form.breaks.push(newBreakFor(form, 0));
    expect(form.breaks[0]).toEqual(pause('02:00', '02:30'));
    expect(readShiftForm(form, 0).times.breaks).toHaveLength(8);
  });

  test('starts from the last shift’s times and breaks to the minute, and on today if a link names no real date', () => {
    const breaks = [interval('03-04 23:00:05', '03-04 23:00:09'), interval('03-05 02:00:10', '03-05 02:30:50')];
    const like = (last) => readShiftForm(newShiftForm('2025-02-30', 'Europe/Berlin', at('03-11 09:00'), last), 0).times;
    expect(like(times('03-04 21:58:41', '03-05 06:00:02', breaks))).toEqual(
      times('03-11 21:58', '03-12 06:00', [interval('03-12 02:00', '03-12 02:30')]),
    );
    expect(like(times('03-04 21:58:41', '03-04 21:58:44'))).toEqual(times('03-11 09:00', '03-11 17:00'));
  });

  test('copies times of day, and names a day on which they are in doubt', () => {
    const copy = (end) => readCopies(formOn('10-20', '22:00', end), ['2025-10-21', '2025-10-25'], 0);
    expect(copy('06:00').copies).toEqual([times('10-21 22:00', '10-22 06:00'), times('10-25 22:00', '10-26 06:00')]);
    expect(copy('02:30').message).toMatch(/cannot be copied to Sat/);
  });

  test('takes a note of up to 500 characters', () => {
    expect([500, 501].map((count) => noteProblem('🌙'.repeat(count)))).toEqual([
      undefined,
      expect.stringMatching(/500/),
    ]);
  });

  test('leaves the other times alone when one is edited', () => {
    const secondHalfPastTwo = Date.parse('2025-10-26T01:30:17Z');
    const form = shiftFormOf({ ...times('10-25 22:00:41'), end: secondHalfPastTwo });
    expect(readShiftForm({ ...form, start: time('21:00') }, 0).times.end).toBe(secondHalfPastTwo);
    expect(readShiftForm({ ...form, end: time('04:00') }, 0).times.start).toBe(at('10-25 22:00:41'));
  });

  test('corrects a running shift, and ends it with its open break', () => {
    const form = shiftFormOf(times('03-11 09:10', null, [interval('03-11 16:30', null)]));
    const now = at('03-13 08:00');
    const edited = (change) => readShiftForm({ ...form, ...change }, now);
    expect(edited({ start: time('09:00') }).times).toMatchObject(interval('03-11 09:00', null));
    expect(edited({ date: '2025-03-14' }).start.problem).toMatch(/future/);
    expect(edited({ end: time('09:00', { daysLater: 2 }) }).end.problem).toMatch(/future/);
    expect(edited({ end: endingNow(form, at('03-11 09:10'), now) }).times.end).toBe(now);
    expect(edited({ end: time('17:00') }).times).toEqual(
      times('03-11 09:10', '03-11 17:00', [interval('03-11 16:30', '03-11 17:00')]),
    );
  });
});
