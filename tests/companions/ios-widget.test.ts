import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { PAY_LINK, WIDGET_KEYS } from '@/constants/companions';
import { paletteOf } from '@/constants/themes';
import { selectHistory } from '@/db/history';
import { buildWidget } from '@/scripts/build-widget';
import { press, useCalculator } from '@/store/calculator';
import { useInbox } from '@/store/inbox';
import { removeJob, startShift } from '@/store/pay';
import { purchase } from '@/store/premium';
import { recheck } from '@/store/startup';
import { changeSettings } from '@/store/settings';
import { deleteAllData } from '@/store/wipe';

import { sqlite } from '../support/expo-sqlite';
import { placeholderViews, startEngine, tap, views, widgetStorage } from './ios-engine';
import released from './released-widget-state.json';
import {
  addJob,
  freshInstall,
  history,
  HOUR,
  keysOf,
  launch,
  openApp,
  setClock,
  settle,
  shifts,
  START,
  wait,
} from './support';

jest.mock('react-native', () => jest.requireActual('./react-native'));
jest.mock('expo', () => ({ requireOptionalNativeModule: () => ({}) }));
jest.mock('expo-widgets/build/ExpoWidgets', () => jest.requireActual('./ios-engine').nativeModule);

const type = (text) => keysOf(text).forEach(tap);
const texts = (drawn = views()) => drawn.flatMap(({ type, props }) => (type === 'TextView' ? [props.text.trim()] : []));
const display = () => texts().slice(0, 2);
const clockLabel = () => texts().at(-1);
const colours = (environment) => JSON.stringify(views(environment)[0]);

beforeAll(() => {
  buildWidget();
  startEngine();
  return launch('ios');
}, 300_000);
beforeEach(() => freshInstall());

test('sums done with the app closed reach History once, in order', async () => {
  type('0.1+0.2=');
  expect(display()).toEqual(['0.1+0.2 =', '0.3']);
  type('100+10%==');
  expect(display()).toEqual(['100+10% =', '110']);
  expect(await history()).toEqual([]);

  await openApp();
  await openApp();
  expect(await history()).toEqual(['100+10%=110', '0.1+0.2=0.3']);
  expect(display()).toEqual(['100+10% =', '110']);
  type('÷3=×3=');
  await openApp();
  expect((await history())[0]).toBe('≈36.6667×3=110');
});

test('a placeholder, which gets no props, is an empty keypad', async () => {
  const empty = texts();
  await addJob();
  type('6×7=');
  expect(texts(placeholderViews())).toEqual(empty);
});

test('the sum and the messages that release 1.0.0 left on the widget carry on', async () => {
  await freshInstall(released.setup.epoch);
  await addJob();
  widgetStorage.timeline = [{ timestamp: Date.now(), props: { state: JSON.stringify(released) } }];
  await openApp();
  type('3=');
  expect([display()[1], await history()]).toEqual(['1', ['1÷3=0.3333333333']]);
  expect(await shifts()).toMatchObject([{ startAt: released.setup.epoch }]);
});

test('an error names its cause and is not saved', async () => {
  type('5÷0=');
  expect(display()).toEqual(['Division by zero', 'Error']);
  await openApp();
  expect(await history()).toEqual([]);
});

test('any keys give the History that they give in the app', async () => {
  const saved = async () =>
    (await selectHistory()).map(({ expression, pieces, result }) => ({ expression, pieces, result }));
  const keys = fc.array(fc.constantFrom(...WIDGET_KEYS.flat(), '=', '='), { minLength: 20, maxLength: 60 });
  await fc.assert(
    fc.asyncProperty(keys, async (pressed) => {
      await freshInstall();
      pressed.forEach(press);
      const inApp = await saved();
      await freshInstall();
      pressed.forEach(tap);
      await openApp();
      expect(await saved()).toEqual(inApp);
      expect(useCalculator.getState().editor.pieces).toEqual([]);
    }),
    { numRuns: 25 },
  );
});

test('it uses only views and modifiers that the native side has', () => {
  const sources = [
    'expo-widgets/ios/Widgets/ViewRenderer.swift',
    '@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
  ].map((file) => readFileSync(`node_modules/${file}`, 'utf8'));
  for (const { type, props } of views()) {
    expect(sources[0]).toContain(`case "${type}"`);
    for (const { $type } of props.modifiers ?? []) expect(sources[1]).toContain(`register("${$type}")`);
  }
});

test('it follows the display settings, also for a result on show', async () => {
  type('10000÷3=');
  expect(display()).toEqual(['10,000÷3 =', '≈3,333.3333333333']);
  await changeSettings({ decimals: 2, separator: false });
  await settle();
  expect(display()).toEqual(['10000÷3 =', '≈3333.33']);
});

test('it follows the theme and the scheme, and sees a lapse with the app closed', async () => {
  await purchase('trial');
  await changeSettings({ themeId: 3 });
  await settle();
  expect(colours()).toContain(paletteOf(3, 'light').accent);
  expect(colours({ colorScheme: 'dark' })).toContain(paletteOf(3, 'dark').accent);
  expect(colours({ widgetRenderingMode: 'accented' })).not.toContain(paletteOf(3, 'light').accentTint);
  wait(72 * HOUR);
  expect(colours()).toContain(paletteOf(1, 'light').accent);
});

test('it is not redrawn when nothing has changed', async () => {
  const { writes } = widgetStorage;
  recheck();
  await changeSettings({ lastToCurrency: 'GBP' });
  await settle();
  expect(widgetStorage.writes).toBe(writes);
});

test('a shift gets the times of the presses, and a double tap counts once', async () => {
  await addJob();
  expect(clockLabel()).toBe('Clock in · Café');
  tap('clock-in');
  tap('clock-in');
  expect(clockLabel()).toBe('Clock out · Café');
  wait(8 * HOUR);
  tap('clock-out');
  wait(48 * HOUR);
  await openApp();
  expect(await shifts()).toEqual([{ jobId: 'cafe', startAt: START, endAt: START + 8 * HOUR, earnings: '80' }]);
  expect(useInbox.getState().refusals).toEqual([]);
  expect(clockLabel()).toBe('Clock in · Café');
});

test('the clock button opens the app with no job, or with no premium and no running shift', async () => {
  const link = () => views().find(({ type }) => type === 'LinkView')?.props.destination;
  expect(link()).toBe(PAY_LINK);
  await addJob('bar', 'Bar', 'trial');
  await addJob('cafe', 'Café', 'trial');
  await startShift('bar');
  await settle();
  wait(73 * HOUR);
  expect([clockLabel(), link()]).toEqual(['Clock out · Bar', undefined]);
  tap('clock-out');
  expect(link()).toBe(PAY_LINK);
  await openApp();
  expect(await shifts()).toMatchObject([{ jobId: 'bar', endAt: START + 73 * HOUR }]);
});

test('a refused press is put right on the widget and reported', async () => {
  await addJob();
  tap('clock-in');
  await removeJob('cafe');
  await settle();
  expect(useInbox.getState().refusals).toMatchObject([{ reason: 'This job has been deleted.' }]);
  expect([display()[0], clockLabel()]).toEqual(['Clock press not saved. Open the app.', 'Open Pay Tracker']);
});

test('presses made while the app is collecting are kept', async () => {
  await addJob();
  type('1+1=');
  widgetStorage.afterRead = () => {
    type('2+2=');
    tap('clock-in');
  };
  await openApp();
  expect(clockLabel()).toBe('Clock out · Café');
  type('3+3=');
  await openApp();
  expect(await history()).toEqual(['3+3=6', '2+2=4', '1+1=2']);
  expect(await shifts()).toHaveLength(1);
});

test('nothing is lost while storage fails', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  type('6×7=');
  sqlite.failure = new Error('disk full');
  await openApp();
  sqlite.failure = undefined;
  await openApp();
  expect(await history()).toEqual(['6×7=42']);
  warn.mockRestore();
});

test.each([HOUR, -HOUR])('"Delete all data" clears it for good, with the clock moved by %i ms', async (shift) => {
  await addJob();
  type('6×7=');
  tap('clock-in');
  const { timeline } = widgetStorage;
  setClock(START + shift);
  await deleteAllData();
  expect([...display(), clockLabel()]).toEqual(['', '0', 'Open Pay Tracker']);
  expect(JSON.stringify(widgetStorage.timeline)).not.toMatch(/Café|6×7/);

  // As if the app had been stopped before it could clear the widget.
  await settle();
  widgetStorage.timeline = timeline;
  await openApp();
  expect([await history(), await shifts(), useInbox.getState().refusals]).toEqual([[], [], []]);
  expect(display()).toEqual(['', '0']);
});
