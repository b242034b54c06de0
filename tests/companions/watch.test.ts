import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { STANDARD_KEYS } from '@/constants/keypads';
import { paletteOf } from '@/constants/themes';
import { selectHistory } from '@/db/history';
import { purchase } from '@/store/premium';
import { changeSettings } from '@/store/settings';
import { deleteAllData } from '@/store/wipe';

import { sqlite } from '../support/expo-sqlite';
import { AppState, native } from './react-native';
import { freshInstall, history, HOUR, keysOf, settle, START, wait } from './support';
import { structsIn } from './swift';
import samples from './watch-samples.json';

jest.mock('react-native', () => jest.requireActual('./react-native'));
jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));

const replyHandlers = new Map();
let context;

/** Like the library's native side, which files the reply handler under an `id` that it adds to the message. */
const sendRaw = (message) =>
  new Promise((resolve) => {
    const id = randomUUID();
    replyHandlers.set(id, (reply) => resolve(JSON.parse(reply.json)));
    native.events.emit('WatchReceiveMessage', { ...message, id });
  });
const send = (presses, epoch = START) => sendRaw({ json: JSON.stringify({ epoch, presses }) });
const pressesOf = (text) => keysOf(text).map((key) => ({ id: randomUUID().toUpperCase(), key, at: Date.now() }));

const structs = structsIn('targets/watch/Messages.swift');

/** Holds a value to a Swift type, with no property missing or left over. */
function expectSwiftType(value, type) {
  if (type.startsWith('[')) return value.forEach((item) => expectSwiftType(item, type.slice(1, -1)));
  if (type === 'Int64') return expect(Number.isSafeInteger(value)).toBe(true);
  if (!structs[type]) return expect(typeof value).toBe({ String: 'string', Bool: 'boolean' }[type]);
  expect(Object.keys(value).sort()).toEqual(Object.keys(structs[type]).sort());
  for (const [name, inner] of Object.entries(structs[type])) expectSwiftType(value[name], inner);
}

beforeAll(() => {
  native.modules.WatchConnectivity = {
    replyToMessageWithId: (id, reply) => replyHandlers.get(id)(reply),
    updateApplicationContext: ({ json }) => (context = JSON.parse(json)),
  };
  // As when the watch starts the app: no screen is ever drawn.
  AppState.currentState = 'background';
  jest.requireActual('@/widgets/start.ios');
});
beforeEach(() => freshInstall());

test.each(Object.entries(samples))('the sample %s is what the Swift code declares', (type, sample) =>
  expectSwiftType(sample, type),
);

test('the sample request gets the sample reply, and is saved with the time of its =', async () => {
  await freshInstall(samples.Request.epoch);
  wait(48 * HOUR);
  const reply = await sendRaw({ json: JSON.stringify(samples.Request) });
  expectSwiftType(reply, 'Reply');
  expect({ ...reply, face: { ...reply.face, rows: [[reply.face.rows[0][0]]] } }).toEqual(samples.Reply);
  expect(await selectHistory()).toMatchObject([{ expression: '2÷3', createdAt: '2026-01-06T09:00:01.200Z' }]);
});

test('the watch is given the standard keypad in the theme, also when it is installed later', async () => {
  await purchase('lifetime');
  await changeSettings({ themeId: 5 });
  await settle();
  expect(JSON.stringify(context)).toContain(paletteOf(5, 'dark').accent);
  context = undefined;
  native.events.emit('WatchInstallStatusChanged', { installed: true });
  await settle();
  expectSwiftType(context, 'Face');
  const keys = (rows) => rows.map((row) => row.map(({ key }) => key));
  expect(keys(context.rows)).toEqual(keys(STANDARD_KEYS));
  for (const { fill, ink } of context.rows.flat()) expect(fill + ink).toMatch(/^(#[0-9A-F]{6}){2}$/);
  expect((await send([], 0)).face).toEqual(context);
});

test('keys sent one at a time build up a sum, and an error is not saved', async () => {
  const figures = [];
  for (const press of pressesOf('2+3×4=÷0=')) figures.push((await send([press])).readout.figure);
  expect(figures).toEqual(['2', '2', '5', '5', '14', '14', '14', '', 'Error']);
  expect(await history()).toEqual(['2+3×4=14']);
});

test('however messages are repeated or overtaken, each key counts once', async () => {
  const presses = pressesOf('0.1+0.2=×(1+9)=C100+105<%=');
  // Each message starts at the oldest press that is not acknowledged. Some replies are lost, and some come late.
  const trips = fc.array(fc.record({ count: fc.nat(8), isAnswered: fc.boolean(), isLate: fc.boolean() }));
  await fc.assert(
    fc.asyncProperty(trips, async (plan) => {
      await freshInstall();
      const late = [];
      let done = 0;
      for (const { count, isAnswered, isLate } of plan) {
        const message = presses.slice(done, done + count);
        if (isLate) late.unshift(message);
        else done += (await send(message)).acknowledged.length * Number(isAnswered);
      }
      for (const message of [presses.slice(done), ...late]) expect((await send(message)).readout.figure).toBe('110');
      expect(await history()).toEqual(['100+10%=110', '0.3×(1+9)=3', '0.1+0.2=0.3']);
    }),
    { numRuns: 25 },
  );
});

test.each([
  ['no text', {}],
  ['broken JSON', { json: '{"epoch":' }],
  ['null', { json: 'null' }],
  ...[{ key: 'sin(' }, { id: '' }, { at: 1e300 }, { at: '1' }].map((fault) => [
    JSON.stringify(fault),
    { json: JSON.stringify({ epoch: START, presses: [...pressesOf('1='), { ...pressesOf('1')[0], ...fault }] }) },
  ]),
])('a message with %s is answered and changes nothing', async (_, message) => {
  expect(await sendRaw(message)).toEqual(samples.Failure);
  expect(await history()).toEqual([]);
});

test('keys that cannot be stored are not acknowledged, and count when they are sent again', async () => {
  const presses = pressesOf('6×7=');
  sqlite.failure = new Error('disk full');
  expect(await send(presses)).toEqual({ problem: 'iPhone cannot save' });
  sqlite.failure = undefined;
  expect((await send(presses)).readout.figure).toBe('42');
  expect(await history()).toEqual(['6×7=42']);
});

test('"Delete all data" is passed on, and only later sums count from a watch that has not heard', async () => {
  const delivered = pressesOf('1+1=');
  await send(delivered);
  wait(HOUR);
  const waiting = pressesOf('2+2=');
  wait(HOUR);
  await deleteAllData();
  expect(context.epoch).toBe(START + 2 * HOUR);
  const reply = await send([...delivered, ...waiting]);
  expect([reply.acknowledged.length, reply.readout]).toEqual([8, { line: '', figure: '0', isFinal: false }]);
  wait(HOUR);
  await send([...waiting, ...pressesOf('3+3=')]);
  expect(await history()).toEqual(['3+3=6']);
});
