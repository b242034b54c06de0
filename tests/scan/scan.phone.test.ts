/** The whole app under a phone's preset, from the camera's permission to the deletion of the files. */
import { uploads } from './phone-network';

import axios from 'axios';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking } from 'react-native';

import { billing } from '@/services/billing';
import { deleteAllData } from '@/store/wipe';

import { openApp, settle } from '../native/open-app';
import { disk } from '../support/expo-file-system';
import { camera } from './camera';
import { pictureAt, savePicture } from './image-manipulator';

jest.mock('expo-camera', () => jest.requireActual('./camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./image-manipulator'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
const [BLACK, WHITE, CLEAR] = [
  [0, 0, 0, 255],
  [255, 255, 255, 255],
  [0, 0, 0, 0],
];
/** With writing along its top edge. */
const sheet = (width, height, ink = BLACK, paper = WHITE) => ({ width, height, at: (_, y) => (y < 9 ? ink : paper) });

beforeEach(async () => {
  await deleteAllData();
  await billing.purchase('lifetime');
  Object.assign(camera, { status: 'undetermined', answer: 'granted', scene: sheet(6000, 8000) });
  uploads.length = 0;
  axios.defaults.adapter = 'xhr';
});

async function tap(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function openScan() {
  await openApp('/tools');
  await tap('Scan');
}

function pick(picture) {
  launchImageLibraryAsync.mockImplementation(async () =>
    picture ? { canceled: false, assets: [savePicture('ImagePicker', picture)] } : { canceled: true, assets: null },
  );
  return tap('Library');
}

const scratchFiles = () => [...disk.keys()].filter((uri) => /\/(Camera|ImagePicker|ImageManipulator)\//.test(uri));

test('a photo is taken and its framed part sent; the photo goes on leaving Scan, and the part with its scan', async () => {
  await openScan();
  await fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });
  await tap('Take photo');
  await fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });
  await tap('Send');
  expect(screen.getByTestId('figure')).toHaveTextContent('x = 4');
  const [{ image, installId, ...request }] = uploads;
  // The system sets the type, with its own boundary. Android throws on a form that is given another.
  expect(request).toEqual({ target: 'POST http://127.0.0.1:8787/solve', timeout: 30_000, type: undefined });
  expect(image.headers).toEqual({
    'content-disposition': 'form-data; name="image"; filename="photo.jpg"',
    'content-type': 'image/jpeg',
  });
  expect(pictureAt(image.uri)).toMatchObject({ width: 1600, height: 970, format: 'jpeg', compress: 0.8 });
  expect(installId.string).toMatch(/^[0-9a-f-]{36}$/);

  await tap('Back to the photo');
  expect(pictureAt(screen.getByLabelText('Your photo').props.source.uri)).toMatchObject({ width: 2400, height: 3200 });
  await tap('Back');
  expect([scratchFiles(), disk.has(image.uri), disk.size]).toEqual([[], true, 2]);

  for (const name of ['Scan', 'Past scans', 'Delete 2x + 3 = 11', 'Delete']) await tap(name);
  expect(disk.size).toBe(0);
});

test('a refused camera leads to Settings, and starts on the way back', async () => {
  camera.answer = 'denied';
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  await openScan();
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  camera.status = 'granted';
  await act(async () => [...listeners].forEach((listener) => listener('active')));
  await settle();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('the picker needs no camera, and a cancelled pick or a damaged file sends nothing', async () => {
  camera.answer = 'denied';
  await openScan();
  await pick(undefined);
  expect(screen.queryByRole('alert')).toBeNull();
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/ImagePicker/damaged' }],
  });
  await tap('Library');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened as a picture/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await pick(sheet(4000, 1000));
  await tap('Send');
  expect(uploads.map(({ image }) => pictureAt(image.uri))).toMatchObject([{ width: 1600, height: 400 }]);
});

test.each([
  ['dark', BLACK, WHITE],
  ['light', WHITE, BLACK],
])('%s writing on a clear PNG can still be seen in what is sent', async (_, ink, backdrop) => {
  await openScan();
  await pick(sheet(200, 80, ink, CLEAR));
  await tap('Send');
  const sent = pictureAt(uploads[0].image.uri);
  expect([sent.format, sent.at(100, 4), sent.at(100, 60)]).toEqual(['jpeg', ink, backdrop]);
});

test('a typed problem is sent as text', async () => {
  await openScan();
  await tap('Type a problem');
  await fireEvent.changeText(screen.getByLabelText('Problem'), '2x + 3 = 11 ');
  await tap('Solve');
  expect(screen.getByTestId('figure')).toHaveTextContent('x = 4');
  expect([uploads[0].image, uploads[0].text.string]).toEqual([undefined, '2x + 3 = 11']);
});

test('a scan that came from a backup without its photo can be read and deleted', async () => {
  await openScan();
  await pick(sheet(400, 100));
  for (const name of ['Send', 'New photo']) await tap(name);
  disk.clear();
  for (const name of ['Past scans', /^2x \+ 3 = 11/, 'Retry']) await tap(name);
  expect(screen.getByText('The photo is not on this device.')).toBeOnTheScreen();
  expect(screen.getByTestId('figure')).toHaveTextContent('x = 4');
  for (const name of ['Delete scan', 'Delete']) await tap(name);
  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('a release without a server says so, and does not ask for the camera', async () => {
  await openApp('/tools');
  const mode = jest.replaceProperty(globalThis, '__DEV__', false);
  await tap('Scan').finally(() => mode.restore());
  expect(screen.getByText('Scan is not set up')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send|Type|Library/ })).toBeNull();
  expect(camera.status).toBe('undetermined');
});
