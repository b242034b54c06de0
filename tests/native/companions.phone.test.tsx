/** The whole app with its widget and its watch, against stand-ins for their native modules. */
import { randomUUID } from 'node:crypto';

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { APP_LINK, PAY_LINK, WIDGET_NAME } from '@/constants/companions';
import { inTransaction } from '@/db/database';
import { selectHistory } from '@/db/history';
import { upsertJob } from '@/db/jobs';
import { tapWithOutbox } from '@/lib/companion/outbox';
import { billing } from '@/services/billing';
import { addScan } from '@/store/scans';

import { jobWith } from '../pay/support';
import { disk, Paths } from '../support/expo-file-system';
import { openApp, settle } from './open-app';

/** What the widget and the watch were last given. */
const mockHeld = { widget: undefined, watch: undefined };

jest.mock('../../widgets/ios/bundle.generated', () => ({ LAYOUT_SOURCE: '' }), { virtual: true });
jest.mock('expo-widgets', () => ({
  createWidget: () => ({
    getTimeline: async () => (mockHeld.widget ? [{ props: mockHeld.widget }] : []),
    updateSnapshot: (props) => (mockHeld.widget = props),
  }),
}));

let answerWatch;

beforeAll(() => {
  globalThis.expo.modules.ExpoWidgets = {};
  NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetName: WIDGET_NAME, widgetId: 1 }],
    drawWidgetById: (picture) => (mockHeld.widget = picture),
  };
  NativeModules.WatchConnectivity = {
    addListener() {},
    removeListeners() {},
    replyToMessageWithId: (_, { json }) => answerWatch(JSON.parse(json)),
    updateApplicationContext: ({ json }) => (mockHeld.watch = JSON.parse(json)),
  };
  jest.requireActual('@/widgets/start');
});

const tapWidget = Platform.select({
  ios(tap) {
    mockHeld.widget = { state: JSON.stringify(tapWithOutbox(JSON.parse(mockHeld.widget.state), tap, Date.now())) };
  },
  android: (tap) =>
    jest
      .requireActual('@/widgets/android/connect-widget')
      .handleTask({ widgetInfo: { pressId: randomUUID(), pressedAt: Date.now() }, clickActionData: tap }),
});

const heldByWidget = () => mockHeld.widget.state ?? JSON.stringify(mockHeld.widget);

const sendFromWatch = (request) =>
  new Promise((resolve) => {
    answerWatch = resolve;
    DeviceEventEmitter.emit('WatchReceiveMessage', { id: randomUUID(), json: JSON.stringify(request) });
  });

async function deleteAllDataInSettings() {
  for (const name of ['Delete all data', 'Delete everything']) {
    await settle();
    await fireEvent.press(screen.getByRole('button', { name }));
  }
  await settle();
  expect(screen.getByText('All data was deleted.')).toBeTruthy();
}

test('"Delete all data" reaches the widget and the photo files', async () => {
  await billing.purchase('lifetime');
  await inTransaction((db) => upsertJob(db, jobWith('Bakery')));
  await addScan(async () => ({ image: btoa('photo'), thumbnail: btoa('thumbnail') }));
  disk.set(`${Paths.cache}/Camera/uncropped.jpg`, 'photo');
  await openApp('/settings');
  for (const key of '123×4=') await act(() => tapWidget({ kind: 'key', key }));
  const traces = () => ['123×4', '"492"', 'Bakery'].filter((text) => heldByWidget().includes(text));
  expect([traces().length, disk.size]).toEqual([3, 3]);

  await deleteAllDataInSettings();
  expect([traces(), [...disk.keys()], await selectHistory()]).toEqual([[], [], []]);
});

if (Platform.OS === 'ios')
  test('"Delete all data" reaches the watch, and keys that it sends again stay deleted', async () => {
    await openApp('/settings');
    const { epoch } = mockHeld.watch;
    const request = { epoch, presses: [...'6×7='].map((key) => ({ id: randomUUID(), key, at: Date.now() })) };
    expect((await act(() => sendFromWatch(request))).readout.figure).toBe('42');

    await deleteAllDataInSettings();
    expect(mockHeld.watch.epoch).not.toBe(epoch);
    expect((await act(() => sendFromWatch(request))).readout.figure).toBe('0');
    expect(await selectHistory()).toEqual([]);
  });

test("the widget's link opens Pay Tracker with the calculator to go back to", async () => {
  await billing.purchase('lifetime');
  const app = await openApp(PAY_LINK.replace(APP_LINK, '/'));
  expect(screen.getByRole('heading', { name: 'Pay Tracker' })).toBeTruthy();
  expect(router.canGoBack()).toBe(true);
  await act(() => router.back());
  await settle();
  expect(app.getPathname()).toBe('/');
});
