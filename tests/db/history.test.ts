import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import { byDay } from '@/components/history/days';
import { insertHistory, selectHistory } from '@/db/history';
import { withSettings } from '@/lib/calculator/editor';

import { DEFAULTS } from '../calculator/helpers';
import { drawn, keyIn } from '../calculator/keying';

test('history keeps the newest 1,000 entries whole, however fast they come', async () => {
  const entries = Array.from({ length: 1003 }, (_, i) => ({
    id: `entry-${i}`,
    expression: `${i}÷3`,
    pieces: [...`${i}÷3`],
    result: { text: 'shown', rounded: true, value: { exact: `${i}/3` } },
    mode: 'standard',
    createdAt: '2027-01-06T09:00:00.000Z',
  }));
  await Promise.all(entries.map(insertHistory));
  expect(await selectHistory()).toMatchObject(entries.slice(3).reverse());
});

/** History once a database of that format, with `rows` of drawing and result added, has been opened. */
async function openFormat(version, rows = []) {
  const old = new (await initSqlJs()).Database(readFileSync(`${__dirname}/formats/${version}.db`));
  rows.forEach(([expression, { text, rounded, value }], index) =>
    old.run(
      `INSERT INTO history (id, expression, result, rounded, value, mode, createdAt)
       VALUES (?, ?, ?, ?, ?, 'scientific', '2030-01-01T00:00:00.000Z')`,
      [index, expression, text, Number(rounded), JSON.stringify(value)],
    ),
  );
  jest.resetModules();
  jest.requireActual('../support/expo-sqlite').sqlite.file = old.export();
  return jest.requireActual('@/db/history').selectHistory();
}

test.each([1, 5])('the sums of format %i can be edited', async (version) => {
  expect((await openFormat(version)).map(drawn)).toEqual(['√(2)', '100÷3']);
});

test.each([
  ['2²²', '2²²=', 'deg', '(2²)²', undefined],
  ['(−4)²', '1−5=²=', 'deg', '(−4)²', undefined],
  ['2×e−3', '2e−3=', 'deg', '2×e−3', undefined],
  ['27^(1÷3+1)', '27^(1÷3+1=', 'deg', '27^(1÷3+1)', undefined],
  ['(≈33.3333333333)×3', '100÷3=×3=', 'deg', '≈33.3333×3', undefined],
  ['1+(≈1.4142135624)', '1+√(2=', 'deg', '1+≈1.41421', undefined],
  ['sin(30)', 'sin(30=', 'deg', 'sin(30)', 'deg'],
  ['asin(0.3)', 'asin(0.3=', 'rad', 'asin(0.3)', 'rad'],
  ['sin(0)', 'sin(0=', 'rad', 'sin(0)', undefined],
  // The reused result is no longer in History, or only one that looks like it is.
  ['(≈0.1428571429)×7', '1÷7=×7=', 'deg', undefined, undefined],
  ['(≈33.3333333333)×3', '33.33333333331×3=', 'deg', undefined, undefined],
  ['(≈33.3333333333)×0', '33.33333333331×0=', 'deg', undefined, undefined],
])('the drawing %s, keyed as %s in %s, comes back as %s', async (expression, keys, unit, sum, angle) => {
  const { result } = withSettings(keyIn(keys), { ...DEFAULTS, angle: unit });
  const [entry] = await openFormat(5, [[expression, result]]);
  expect(entry).toMatchObject({ expression, result, angle });
  expect(entry.pieces && drawn(entry)).toBe(sum);
});

test('a damaged entry does not keep the database from opening', async () => {
  expect(await openFormat(5, [['sin(1)', { text: '1', rounded: true, value: { exact: 'x' } }]])).toHaveLength(3);
});

test('entries stand under their local day', () => {
  const times = ['2027-01-02T09:00', '2027-01-02T00:00', '2027-01-01T23:59', '2026-12-31T23:59'];
  const entries = times.map((time) => ({ createdAt: new Date(time).toISOString() }));
  expect(byDay(entries, new Date('2027-01-02T12:00')).map(({ title, data }) => [title, data.length])).toEqual([
    ['Today', 2],
    ['Yesterday', 1],
    ['Thursday, December 31, 2026', 1],
  ]);
});
