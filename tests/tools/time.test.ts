import * as fc from 'fast-check';

import { Decimal } from '@/lib/decimal';
import { otherMeaning, readDuration } from '@/lib/tools/read-duration';
import { timeBetween, toDuration, toHoursMinutes, toWords } from '@/lib/tools/time';

const d = Decimal.from;
const read = (text, decimalMark = '.') => {
  const reading = readDuration(text, { groupMark: decimalMark === '.' ? ',' : '.' });
  return reading.ok ? reading.value.toString() : reading.message;
};

test.each([
  '1:30',
  ' 01 : 30 ',
  '1:30:00',
  '1:30 h',
  '+1:30',
  '1h30',
  '1hr30',
  '1:30 hrs',
  '1 hr. 30 min.',
  '1 hour and 30 minutes',
  '1H 30M',
  '1 hour, 30 minutes',
  '90 min',
  '5,400s',
  '1.5',
  '1½',
  '1 1/2 hours',
  '1,5 hrs',
  '１：３０',
  '١:٣٠',
  '\u200e1:30',
])('%j is an hour and a half', (text) => expect(read(text)).toBe('1.5'));

test.each([
  ['-0:45', '-0.75'],
  ['− 1h 30m', '-1.5'],
  [':45', '0.75'],
  ['1h.6m', '1.01'],
  ['1,200:30', '1200.5'],
  ['0:00:01', '1/3600'],
  ['1:60', 'Minutes must be below 60'],
  ['1h75', 'Minutes must be below 60'],
  ['1:00:60', 'Seconds must be below 60'],
  ['1.5:30', 'Hours must be whole when minutes follow'],
  ['1.2.3h', '“1.2.3” is not a number that can be used'],
  ['1'.repeat(101), 'Too long: over 100 characters'],
])('%j reads as %s', (text, expected) => expect(read(text)).toBe(expected));

test.each(['', '-', 'h', '1:', '1:2:3:4', '1:-30', '30m 1h', '--1', 'soon', '1²', '1:300', '1:30 pm'])(
  '%j is refused',
  (text) => expect(read(text)).toMatch(/^Enter a duration/),
);

test.each([
  ['7.30', '7 h 18 min', 'For 7 h 30 min, type 7:30.'],
  ['45', '45 h', 'For minutes, type 45m.'],
  ['7.75', '7 h 45 min', undefined],
  ['8', '8 h', undefined],
  ['8.00', '8 h', undefined],
  ['-0:05:09', '-5 min 9 s', undefined],
  ['0', '0 min', undefined],
])('%j is shown as %s', (text, words, tip) => {
  expect([toWords(d(read(text))).text, otherMeaning(text)]).toEqual([words, tip]);
});

test('the locale decides an ambiguous mark', () =>
  expect([read('1,200'), read('1,200', ',')]).toEqual(['1200', '1.2']));

test.each([
  ['1.999', '2:00', true],
  ['7.75', '7:45', false],
  ['49.5', '49:30', false],
  ['-0.5', '-0:30', false],
  ['-0.001', '0:00', true],
  ['1/120', '0:01', true],
])('%s h is %s', (hours, text, rounded) => expect(toHoursMinutes(d(hours))).toEqual({ text, rounded }));

test('seconds show only where there are some, and never as 60', () => {
  expect(['1.5', '1.51', '1.99999'].map((hours) => toDuration(d(hours)))).toEqual([
    { text: '1:30', rounded: false },
    { text: '1:30:36', rounded: false },
    { text: '2:00:00', rounded: true },
  ]);
});

test('a written duration reads back as itself', () => {
  fc.assert(
    fc.property(fc.bigInt(-(10n ** 20n), 10n ** 20n), (seconds) => {
      const hours = d(`${seconds}/3600`);
      expect(read(toDuration(hours).text)).toBe(hours.toString());
    }),
  );
});

test.each([
  ['09:00', '17:30', '8.5', false],
  ['22:00', '06:15', '8.25', true],
  ['00:01', '00:00', '1439/60', true],
  ['08:00', '08:00', '0', false],
])('from %j to %j', (start, end, hours, crossesMidnight) => {
  const elapsed = timeBetween(start, end);
  expect([elapsed.hours.toString(), elapsed.crossesMidnight]).toEqual([hours, crossesMidnight]);
});
