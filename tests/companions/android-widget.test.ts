import { randomUUID } from 'node:crypto';

import { PAY_LINK } from '@/constants/companions';
import { paletteOf } from '@/constants/themes';
import { BUTTONS } from '@/plugins/android-widget-edits';
import { resetStores } from '@/store/create-store';
import { dismissRefusals, useInbox } from '@/store/inbox';
import { startShift } from '@/store/pay';
import { purchase } from '@/store/premium';
import { changeSettings } from '@/store/settings';
import { deleteAllData } from '@/store/wipe';

import { sqlite } from '../support/expo-sqlite';
import { native, Platform } from './react-native';
import { addJob, freshInstall, history, HOUR, keysOf, launch, openApp, settle, shifts, START, wait } from './support';

jest.mock('react-native', () => jest.requireActual('./react-native'));

/** What was last drawn for each of two copies of the widget. */
const drawn = {};
const info = (widgetId) => ({ widgetName: 'Calculator', widgetId, width: 320, height: 360 });

const flatten = (node) => [node, ...node.children.flatMap(flatten)];
const views = (id = 1) => flatten(drawn[id].light).map(({ props }) => props);
const texts = (id) => views(id).flatMap(({ text }) => text ?? []);
const display = (id) => texts(id).slice(0, 2);
const clockButton = () => views().findLast(({ clickAction }) => clickAction);

const runTask = (task) => native.tasks.RNWidgetBackgroundTask({ ...info(1), ...task });
const click = ({ clickAction, clickActionData }, { pressedAt = Date.now(), pressId = randomUUID() } = {}) =>
  runTask({
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
    pressedAt,
    pressId,
  });

/** All at once, as after a press that took longer than Android waits for it. */
async function type(text) {
  const buttons = keysOf(text).map((key) => views().find(({ clickActionData }) => clickActionData?.key === key));
  await Promise.all(buttons.map((button) => click(button)));
}

beforeAll(() => {
  Platform.OS = 'android';
  native.modules.AndroidWidget = {
    getWidgetInfo: async (name) => (name === 'Calculator' ? [info(1), info(2)] : []),
    drawWidgetById: (picture, _name, id) => (drawn[id] = picture),
  };
  return launch('android');
});
beforeEach(() => freshInstall());

test('its sums are shown on every copy and reach History', async () => {
  await type('0.1+0.2=');
  expect(display()).toEqual(['0.1+0.2 =', '0.3']);
  await type('100+10%==');
  expect(display(2)).toEqual(['100+10% =', '110']);
  await type('5÷0=');
  expect(display()).toEqual(['Division by zero', 'Error']);
  expect(await history()).toEqual(['100+10%=110', '0.1+0.2=0.3']);
});

test('started with no screen, it reads the stored settings and carries on the sum', async () => {
  await purchase('lifetime');
  await changeSettings({ decimals: 2, themeId: 7 });
  await type('2000÷');
  await settle();
  resetStores();
  await type('0.3=');
  expect(display()).toEqual(['2,000÷0.3 =', '≈6,666.67']);
  expect(JSON.stringify(drawn[1].light)).toContain(paletteOf(7, 'light').accent);
  expect(JSON.stringify(drawn[1].dark)).toContain(paletteOf(7, 'dark').accent);
});

test('a new or resized widget is drawn, and a click that is not ours changes nothing', async () => {
  await type('12');
  delete drawn[1];
  await runTask({ widgetAction: 'WIDGET_ADDED' });
  await click({ clickAction: 'TAP', clickActionData: { kind: 'key', key: 'sin(' } });
  expect(display()).toEqual(['12', '12']);
});

test('the native layout has a button for everything that can be pressed', () =>
  expect(views().filter(({ clickAction }) => clickAction)).toHaveLength(BUTTONS.length));

test('a press that Android hands over twice counts once', async () => {
  await addJob();
  for (const button of [views().find(({ clickActionData }) => clickActionData?.key === '7'), clockButton()]) {
    const pressId = randomUUID();
    await click(button, { pressId });
    await click(button, { pressId });
  }
  expect(display()).toEqual(['7', '7']);
  expect(await shifts()).toHaveLength(1);
});

test('a shift gets the time of the press, however late the handler runs', async () => {
  expect(clockButton()).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri: PAY_LINK } });
  await addJob();
  expect(clockButton().accessibilityLabel).toBe('Clock in · Café');
  wait(HOUR);
  await click(clockButton(), { pressedAt: START });
  expect(clockButton().accessibilityLabel).toBe('Clock out · Café');
  await click(clockButton());
  expect(await shifts()).toEqual([{ jobId: 'cafe', startAt: START, endAt: START + HOUR, earnings: '10' }]);
});

test('a refused press is reported on the widget until it is dismissed in the app', async () => {
  await addJob();
  const stale = clockButton();
  await startShift('cafe');
  await click(stale);
  expect(useInbox.getState().refusals).toMatchObject([{ reason: 'A shift is already running for this job.' }]);
  expect(display()[0]).toBe('Clock press not saved. Open the app.');
  await dismissRefusals();
  await settle();
  expect(display()[0]).toBe('');
});

test('it says so when a press cannot be stored', async () => {
  await addJob();
  sqlite.failure = new Error('disk full');
  await click(clockButton());
  expect(texts()).toEqual(['Storage cannot be used, so that press was not saved. Tap to open the app.']);
  sqlite.failure = undefined;
  await openApp();
  expect(clockButton().accessibilityLabel).toBe('Clock in · Café');
});

test('a redraw that fails ends its task, and the key still counts', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(native.modules.AndroidWidget, 'getWidgetInfo').mockRejectedValueOnce(new Error('no home screen'));
  await type('12');
  expect(display()).toEqual(['12', '12']);
  warn.mockRestore();
});

test('"Delete all data" clears it', async () => {
  await addJob();
  await type('6×7=');
  wait(1000);
  await deleteAllData();
  expect([...display(2), texts().at(-1)]).toEqual(['', '0', 'Open Pay Tracker']);
});
