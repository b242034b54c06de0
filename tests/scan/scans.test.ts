import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import Constants from 'expo-constants';

import { fileForUpload } from '@/services/files';
import { resetStores } from '@/store/create-store';
import { loadEntitlement, purchase } from '@/store/premium';
import {
  addScan,
  addTypedScan,
  forgetScan,
  keepUnsent,
  loadScans,
  NEW_PROBLEM,
  solveScan,
  useScans,
} from '@/store/scans';
import { deleteAllData } from '@/store/wipe';

import { disk } from '../support/expo-file-system';
import { sqlite } from '../support/expo-sqlite';
import { SAMPLE, startStandIn } from '../support/solve-stand-in';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

let standIn;
beforeEach(async () => {
  sqlite.failure = undefined;
  await deleteAllData();
  await purchase('lifetime');
  globalThis.__DEV__ = true;
  standIn = await startStandIn();
  process.env.EXPO_PUBLIC_SOLVE_URL = standIn.url;
});
afterEach(() => {
  standIn.stop();
  axios.interceptors.request.clear();
});

const pictures = async () => ({ image: btoa('full'), thumbnail: btoa('small') });
const scans = () => useScans.getState().scans;

async function scanWith(reply) {
  standIn.reply = reply;
  await solveScan(await addScan(pictures));
}

async function restart() {
  resetStores();
  await Promise.all([loadScans(), loadEntitlement()]);
  return scans();
}

/** Resolves once the stand-in holds the request. */
async function startDelayed() {
  standIn.reply = 'delayed';
  const arrived = standIn.nextUpload();
  const scan = await addScan(pictures);
  const finished = solveScan(scan);
  await arrived;
  return { scan, finish: () => (standIn.release(), finished) };
}

test('solutions are stored word for word, newest first, and sent with one install ID', async () => {
  const odd = { problemText: "'); DROP TABLE scans; --", steps: ['<b>"√(2)"</b>'], answer: '007' };
  await scanWith('sample');
  await scanWith([200, odd]);
  expect((await restart()).map(({ solution }) => solution)).toEqual([odd, SAMPLE]);
  const installId = await AsyncStorage.getItem('installId');
  expect(installId).toMatch(/^[0-9a-f-]{36}$/);
  expect(standIn.uploads).toMatchObject([{ path: '/solve', installId }, { installId }]);
});

test.each([
  ['no_math', { reason: 'no_math' }],
  [[200, { error: 'unsupported' }], { reason: 'unsupported' }],
  [[200, { error: 'unsupported', reading: '2x + 3 = 1l' }], { reason: 'doubtful', reading: '2x + 3 = 1l' }],
  [[408, ''], { reason: 'timeout' }],
  [[504, ''], { reason: 'timeout' }],
  ['failing', { reason: 'server' }],
  ['dropped', { reason: 'network' }],
  [[413, { error: 'too_large', message: 'Over 5 MB.' }], { reason: 'refused', message: 'Over 5 MB.' }],
  [[400, { message: { not: 'text' } }], { reason: 'refused' }],
  [[429, ''], { reason: 'busy' }],
  [[503, { error: 'busy', message: 'Full.' }], { reason: 'busy', message: 'Full.' }],
  [[200, '<html>Sign in</html>'], { reason: 'malformed' }],
  [[200, { ...SAMPLE, steps: [] }], { reason: 'malformed' }],
  [[200, { error: 'new_kind' }], { reason: 'malformed' }],
])('the reply %j fails the scan, and Retry works after a restart', async (reply, failure) => {
  await scanWith(reply);
  const [scan] = await restart();
  expect([scan.status, scan.failure]).toEqual(['failed', failure]);
  standIn.reply = 'sample';
  await solveScan(scan);
  expect(await restart()).toMatchObject([{ id: scan.id, status: 'done', solution: SAMPLE }]);
});

test.each([
  [undefined, 'http://127.0.0.1:8787'],
  ['dev-machine.test:8081', 'http://dev-machine.test:8787'],
])('with no build setting and the bundle served by %s, the server is %s', async (hostUri, address) => {
  delete process.env.EXPO_PUBLIC_SOLVE_URL;
  Constants.expoConfig = { hostUri };
  let asked;
  axios.interceptors.request.use((config) => {
    asked = config.baseURL;
    throw new Error('Stopped before it is sent');
  });
  await scanWith('sample');
  expect(asked).toBe(address);
});

test('a release with no build setting sends nothing', async () => {
  delete process.env.EXPO_PUBLIC_SOLVE_URL;
  globalThis.__DEV__ = false;
  const onRequest = jest.fn(() => Promise.reject(new Error('Stopped before it is sent')));
  axios.interceptors.request.use(onRequest);
  await scanWith('sample');
  expect(onRequest).not.toHaveBeenCalled();
  expect(scans()[0].failure).toEqual({ reason: 'not_set_up' });
});

test('without Premium nothing is sent, and a scan can still be deleted', async () => {
  await scanWith('failing');
  resetStores();
  await loadScans();
  await solveScan(scans()[0]);
  await forgetScan(scans()[0]);
  expect([standIn.uploads.length, await restart()]).toEqual([1, []]);
});

test('a correction takes the place of the photo and of its solution, also after a failure and a restart', async () => {
  await scanWith('sample');
  standIn.reply = 'dropped';
  await solveScan(scans()[0], '2x + 8 = 11');
  const [scan] = await restart();
  expect(scan).toMatchObject({ status: 'failed', typedText: '2x + 8 = 11', image: `${scan.id}.jpg` });
  await solveScan(scan);
  expect(standIn.uploads.map(({ image, text }) => [!!image, text])).toEqual([
    [true, undefined],
    [false, '2x + 8 = 11'],
    [false, '2x + 8 = 11'],
  ]);
});

test('a typed problem needs no photo, and is kept when it cannot be solved', async () => {
  standIn.reply = [200, { error: 'unsupported', reading: 'x < y' }];
  await solveScan(await addTypedScan('x < y'));
  const [scan] = await restart();
  expect(scan).toMatchObject({ image: undefined, typedText: 'x < y', failure: { reason: 'unsolved' } });
  await forgetScan(scan);
  expect(await restart()).toEqual([]);
});

test('a typed problem that cannot be stored stays in its field', async () => {
  keepUnsent(NEW_PROBLEM, '1 + 2');
  sqlite.failure = new Error('disk full');
  expect(await addTypedScan('1 + 2')).toBeUndefined();
  expect(useScans.getState()).toMatchObject({
    unsent: { [NEW_PROBLEM]: '1 + 2' },
    problem: expect.stringContaining('not sent'),
  });
});

test('a request is given 30 s, and then fails', async () => {
  let asked;
  axios.interceptors.request.use((config) => ((asked = config.timeout), { ...config, timeout: 1 }));
  await scanWith('delayed');
  expect(asked).toBe(30_000);
  expect(scans()).toMatchObject([{ status: 'failed', failure: { reason: 'timeout' } }]);
});

test('a scan that is pending at launch becomes failed and keeps its full image', async () => {
  await addScan(pictures);
  const [scan] = await restart();
  expect(scan).toMatchObject({ status: 'failed', failure: { reason: 'interrupted' } });
  const part = await fileForUpload(scan.image);
  expect(part).toMatchObject({ name: 'photo.jpg', type: 'image/jpeg' });
  expect(String(disk.get(part.uri))).toBe('full');
});

test('a scan under way is neither failed by opening the list nor sent twice', async () => {
  const { scan, finish } = await startDelayed();
  await loadScans();
  await solveScan(scan);
  expect(scans()[0].status).toBe('pending');
  await finish();
  expect(standIn.uploads).toHaveLength(1);
  expect(scans()[0].status).toBe('done');
});

test('a failed retry leaves a solution in place', async () => {
  await scanWith('sample');
  standIn.reply = 'failing';
  expect(await solveScan(scans()[0])).toEqual({ reason: 'server' });
  expect(await restart()).toMatchObject([{ status: 'done', solution: SAMPLE }]);
});

test('a lost photo is reported, and nothing is sent', async () => {
  const scan = await addScan(pictures);
  disk.clear();
  await solveScan(scan);
  expect(scans()[0].failure).toEqual({ reason: 'storage' });
  expect(standIn.uploads).toEqual([]);
});

test('a scan deleted while under way stays deleted, with its files', async () => {
  const { scan, finish } = await startDelayed();
  await forgetScan(scan);
  await finish();
  expect([scans(), await restart(), disk.size]).toEqual([[], [], 0]);
});

test('a scan that cannot be stored leaves no file', async () => {
  await loadScans();
  sqlite.failure = new Error('disk full');
  await expect(addScan(pictures)).rejects.toThrow('disk full');
  expect([scans(), disk.size]).toEqual([[], 0]);
});

test('a solution that cannot be stored is still shown, with a warning', async () => {
  const { finish } = await startDelayed();
  sqlite.failure = new Error('disk full');
  await finish();
  expect(useScans.getState()).toMatchObject({
    scans: [{ solution: SAMPLE }],
    problem: expect.stringContaining('not be saved'),
  });
});

test('Delete all data removes the scans, every photo and the install ID, and a late reply stores nothing', async () => {
  for (const folder of ['Camera', 'ImagePicker', 'ImageManipulator'])
    disk.set(`file:///cache/${folder}/a.jpg`, 'photo');
  const { finish } = await startDelayed();
  await deleteAllData();
  await finish();
  expect(useScans.getState()).toEqual({ uploads: {}, unsent: {} });
  expect([await restart(), disk.size, await AsyncStorage.getAllKeys()]).toEqual([[], 0, []]);
});

test('a photo that is being cut when all data is deleted is not kept', async () => {
  expect(await addScan(() => deleteAllData().then(pictures))).toBeUndefined();
  expect([await restart(), disk.size]).toEqual([[], 0]);
});
