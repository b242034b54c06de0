import { blankJobForm, jobFormOf, readJobForm } from '@/lib/pay/job-form';
import { periodAround } from '@/lib/pay/period';
import { rulesToText } from '@/lib/pay/rules';
import { blankShiftForm, newBreakFor, noteProblem, readShiftForm, shiftFormOf } from '@/lib/pay/shift-form';

import { at, inZone, rulesWith, span } from './support';

inZone('Europe/Berlin');

describe('the job form', () => {
  const read = (changes, mark = '.') =>
    readJobForm({ ...blankJobForm('EUR', '#000000'), name: 'Ward', baseRate: '10', ...changes }, mark);

  test.each([
    ['baseRate', ' 12,50 € ', ',', '12.5'],
    ['baseRate', '12,50', '.', '12.5'],
    ['baseRate', '1.200', ',', '1200'],
    ['baseRate', '10,000', '.', '10000'],
    ['baseRate', '0', '.', '0'],
    ['nightMultiplier', '1,25x', ',', '1.25'],
    ['nightMultiplier', '× 5', '.', '5'],
    ['weekendMultiplier', ' ', '.', '1'],
    ['overtimeAfterHours', '7,6', ',', '7.6'],
    ['overtimeAfterHours', ' ', '.', null],
  ])('reads %s “%s” with the mark %s', (field, text, mark, value) => {
    expect(rulesToText(read({ [field]: text }, mark).job.rules)[field]).toBe(value);
  });

  test.each([
    ['name', '  ', /Enter a name/],
    ['name', 'a'.repeat(41), /at most 40/],
    ['baseRate', '', /Enter a number/],
    ['baseRate', '-1', /from 0 to/],
    ['baseRate', '10000.01', /from 0 to/],
    ['nightMultiplier', '0.99', /from 1 to 5/],
    ['weekendMultiplier', '5.01', /from 1 to 5/],
    ['overtimeMultiplier', '150%', /one number/],
    ['overtimeAfterHours', '0', /leave it empty/],
    ['overtimeAfterHours', '24.5', /up to 24/],
    ['nightStart', '25:00', /Choose a time/],
  ])('refuses %s “%s”', (field, text, message) => {
    expect(read({ [field]: text }).errors).toEqual({ [field]: expect.stringMatching(message) });
  });

  test('counts an emoji as one character', () => expect(read({ name: '🌙'.repeat(40) }).ok).toBe(true));

  test.each(['.', ','])('gives back the rules that it was opened with, under the mark %s', (mark) => {
    const rules = rulesWith({ baseRate: '12.345', nightMultiplier: '1.125', overtimeAfterHours: '7.625' });
    const { job } = readJobForm(jobFormOf({ name: 'Ward', colour: '#000000', rules }, mark), mark);
    expect(rulesToText(job.rules)).toEqual(rulesToText(rules));
  });
});

describe('the shift form', () => {
  const pause = (start, end) => ({ date: null, start: `${start}:00`, end: `${end}:00`, endDate: null });
  const read = (date, start, end, rest = {}) =>
    readShiftForm({ ...pause(start, end), date: `2025-${date}`, breaks: [], ...rest }, 0);

  test('takes an end before the start as the next day, and puts breaks in order on their day', () => {
    const breaks = [pause('02:00', '02:30'), pause('23:45', '00:15')];
    expect(read('03-11', '22:00', '06:00', { breaks }).times).toEqual({
      ...span('03-11 22:00', '03-12 06:00'),
      breaks: [span('03-11 23:45', '03-12 00:15'), span('03-12 02:00', '03-12 02:30')],
    });
  });

  test('takes 24 hours only with an end date', () => {
    expect(read('03-11', '08:00', '08:00').errors.end).toMatch(/after the start/);
    expect(read('03-11', '08:00', '08:00', { endDate: '2025-03-12' }).times.end).toBe(at('03-12 08:00'));
  });

  test('refuses a time that the clocks skip, and dates past its limits', () => {
    expect(read('03-30', '02:30', '08:00').errors.start).toMatch(/clocks go forward/);
    expect(read('03-11', '08:00', '09:00', { date: '0025-03-11' }).errors.start).toMatch(/2000 to 2099/);
    expect(read('03-11', '08:00', '09:00', { endDate: '2026-03-13' }).errors.end).toMatch(/366 days/);
  });

  test('keeps breaks inside the shift and apart, though they may touch', () => {
    const problems = (...breaks) => read('03-11', '09:00', '17:00', { breaks }).errors?.breaks;
    expect(problems(pause('09:00', '10:00'), pause('10:00', '17:00'))).toBeUndefined();
    expect(problems(pause('08:30', '09:30'))[0]).toMatch(/inside the shift/);
    expect(problems(pause('12:00', '13:00'), pause('16:45', '17:01'))).toEqual([undefined, expect.any(String)]);
    expect(problems(pause('12:00', '13:00'), pause('12:59', '13:30'))[1]).toMatch(/overlaps another/);
    expect(problems(pause('12:00', '12:00'))[0]).toMatch(/after the start/);
  });

  test('suggests breaks that fit, however many are added', () => {
    const form = { ...blankShiftForm('2025-03-11', 0), start: '22:00:00', end: '06:00:00' };
    for (let count = 0; count < 8; count++) form.breaks.push(newBreakFor(form, 0));
    expect(form.breaks[0]).toMatchObject(pause('02:00', '02:30'));
    expect(readShiftForm(form, 0).times.breaks).toHaveLength(8);
  });

  test('starts on today if a link names no real date', () => {
    expect(blankShiftForm('2025-02-30', at('03-11 09:00')).date).toBe('2025-03-11');
  });

  test('takes a note of up to 500 characters', () => {
    expect([500, 501].map((count) => noteProblem('🌙'.repeat(count)))).toEqual([
      undefined,
      expect.stringMatching(/500/),
    ]);
  });

  test('leaves the other times alone when one is edited', () => {
    const secondHalfPastTwo = Date.parse('2025-10-26T01:30:17Z');
    const form = shiftFormOf({ start: at('10-25 22:00:41'), end: secondHalfPastTwo, breaks: [] });
    expect(readShiftForm({ ...form, start: '21:00:00' }, 0).times.end).toBe(secondHalfPastTwo);
    expect(readShiftForm({ ...form, end: '04:00:00' }, 0).times.start).toBe(at('10-25 22:00:41'));
  });

  test('corrects a running shift, and ends it with its open break', () => {
    const form = shiftFormOf({ ...span('03-11 09:10', null), breaks: [span('03-11 16:30', null)] });
    const now = at('03-13 08:00');
    expect(readShiftForm({ ...form, start: '09:00:00' }, now).times).toMatchObject(span('03-11 09:00', null));
    expect(readShiftForm({ ...form, date: '2025-03-14' }, now).errors.start).toMatch(/future/);
    expect(readShiftForm({ ...form, end: '17:00:00' }, now).times).toEqual({
      ...span('03-11 09:10', '03-11 17:00'),
      breaks: [span('03-11 16:30', '03-11 17:00')],
    });
  });
});

test('a week starts on the given weekday, and periods follow the calendar over a clock change', () => {
  expect(periodAround(at('03-30 12:00'), 'week', 1)).toEqual(span('03-24 00:00', '03-31 00:00'));
  expect(periodAround(at('03-30 12:00'), 'week', 0)).toEqual(span('03-30 00:00', '04-06 00:00'));
  expect(periodAround(at('03-31 23:59'), 'month', 1)).toEqual(span('03-01 00:00', '04-01 00:00'));
});
