import { applyTap, readOut } from '@/lib/companion/keypad';
import { PLAIN_STYLE } from '@/lib/decimal';

import { DEFAULTS } from './helpers';
import { drawn, keyIn, keysOf } from './keying';

/** A launch, with `stored` in AsyncStorage. */
async function launch(stored = {}) {
  jest.resetModules();
  await jest.requireActual('@react-native-async-storage/async-storage').multiSet(Object.entries(stored));
  const paths = ['store/calculator', 'store/history', 'store/settings', 'store/startup', 'db/history'];
  const app = Object.assign({}, ...paths.map((path) => jest.requireActual(`@/${path}`)));
  await app.loadFirstScreen();
  const act = (key) => {
    if (key.startsWith('[')) app.reuseResult(keyIn(`${key.slice(1, -1)}=`).result);
    else if (key === '↶') app.undo();
    else app.press(key === 'C' ? 'clear' : key);
  };
  return { ...app, keyIn: (keys) => keysOf(keys).forEach(act), editor: () => app.useCalculator.getState().editor };
}

test.each([
  ['12+30 C ↶', '12+30'],
  ['12+30 CC ↶', '12+30'],
  ['12+30 C 7+ ↶', '12+30'],
  ['12+30 C 7 C ↶↶', '12+30'],
  ['12+30= C ↶ ×', '42×'],
  ['12+30 [100÷3] ↶', '12+30'],
  ['12+[100÷3] 5 ↶', '12+≈33.3333'],
  ['5÷0= 2 ↶', '5÷0'],
  ['12 C 1+1= ↶', '1+1'],
])('%s leaves %s, where ↶ is Undo', async (keys, sum) => {
  const app = await launch();
  app.keyIn(keys);
  expect(drawn(app.editor())).toBe(sum);
});

test('one Undo brings back a failed sum that typing replaced', async () => {
  const app = await launch();
  app.keyIn('5÷0=');
  for (const char of 'sin(3') app.type(char);
  app.undo();
  expect(drawn(app.editor())).toBe('5÷0');
});

test('a result follows the angle unit, and = saves it once in each', async () => {
  const app = await launch();
  app.keyIn('sin(30==');
  await app.toggleAngle();
  expect(app.editor().result.text).toBe('-0.9880316241');
  app.keyIn('== 1+1=');
  await app.toggleAngle();
  app.keyIn('=');
  expect((await app.selectHistory()).map(({ angle }) => angle)).toEqual([undefined, 'rad', 'deg']);
});

test('a sum comes back from History in its own angle unit, with its reused result whole', async () => {
  const app = await launch();
  app.keyIn('100÷3= ×3× sin(30= 8');
  await app.toggleAngle();
  const [{ pieces, angle }] = await app.selectHistory();
  app.recallSum(pieces, angle);
  expect(app.editor().note).toBe('Switched to DEG for this sum');
  app.keyIn('=');
  expect(app.editor().result).toMatchObject({ text: '50', rounded: false });
});

test('deleted entries go back to their places', async () => {
  const app = await launch();
  app.keyIn('1+1= 2+2= 3+3=');
  await app.loadHistory();
  const { entries } = app.useHistory.getState();
  await Promise.all([entries[1], entries[1], entries[2]].map(app.forgetEntry));
  expect(await app.selectHistory()).toEqual([entries[0]]);
  for (const entry of app.useHistory.getState().deleted) await app.restoreEntry(entry);
  expect(app.useHistory.getState()).toEqual({ entries, deleted: [] });
});

test.each([
  ['rad', '0.5', '-0.9880316241'],
  ['deg', '-0.9880316241', '0.5'],
])('in %s, a stored sin(30) = %s opens as %s', async (angle, text, expected) => {
  const result = { text, rounded: false, value: { exact: text } };
  const app = await launch({
    calculator: JSON.stringify({ pieces: ['sin(', '3', '0', ')'], result, scientific: true }),
    preferences: JSON.stringify({ settings: { angle } }),
  });
  expect(app.editor().result.text).toBe(expected);
});

const reusing = (value) => ({ pieces: [{ text: '1', rounded: true, value }] });

describe.each([
  [{ expression: '1+2' }, ''],
  [{ pieces: '1+2' }, ''],
  [{ pieces: ['1', null] }, ''],
  [{ pieces: ['1', 'mod', '2'] }, ''],
  [{ pieces: ['12', ''] }, ''],
  [{ pieces: Array(5000).fill('1') }, ''],
  [['1'], ''],
  [7, ''],
  [reusing(undefined), ''],
  [reusing({ exact: '1/0' }), ''],
  [reusing({ mid: '1', radius: '0', exponent: 1e9 }), ''],
  [{ pieces: ['1', '+'], tail: 9 }, '1+'],
  [{ pieces: ['1', '+'], tail: 'end', result: 3, error: { cause: 'other', position: 0, detail: '' } }, '1+'],
])('stored sum %#', (stored, sum) => {
  test.each([stored, { version: 1, state: stored }, { version: 99, state: stored }].map((each) => [each]))(
    'opens in the app with only what can be read (%#)',
    async (calculator) => {
      const app = await launch({ calculator: JSON.stringify(calculator) });
      app.keyIn('7');
      expect(drawn(app.editor())).toBe(`${sum}7`);
    },
  );

  test('opens so in a widget or the watch', () => {
    expect(readOut(stored, { settings: DEFAULTS, style: PLAIN_STYLE }).line).toBe(sum);
    expect(drawn(applyTap(stored, { kind: 'key', key: '7' }, DEFAULTS, {}).editor)).toBe(`${sum}7`);
  });
});

test('text that is not JSON is dropped', async () => {
  expect((await launch({ calculator: '{"pieces":[' })).editor().pieces).toEqual([]);
});

test('in a widget or the watch too, a digit after Error starts afresh', () => {
  const tap = (editor, key) => JSON.parse(JSON.stringify(applyTap(editor, { kind: 'key', key }, DEFAULTS, {}).editor));
  expect([...'5÷0=2+2='].reduce(tap, undefined).result.text).toBe('4');
});
