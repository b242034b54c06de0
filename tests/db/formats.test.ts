/** formats/N.db is a database as the release with format version N left it. Never change one; add the next. */
import { readdirSync, readFileSync } from 'node:fs';

import { MIGRATIONS } from '@/db/migrations';
import { EMPTY_EDITOR, insertResult, pressKey } from '@/lib/calculator/editor';

import { DEFAULTS } from '../calculator/helpers';

const FOLDER = `${__dirname}/formats`;
const VERSIONS = readdirSync(FOLDER).map((name) => parseInt(name));

function launchWith(version) {
  jest.resetModules();
  jest.requireActual('../support/expo-sqlite').sqlite.file = readFileSync(`${FOLDER}/${version}.db`);
  const paths = ['db/database', 'db/history', 'db/jobs', 'db/rates', 'db/scans', 'db/shifts'];
  const stores = ['store/premium', 'store/settings', 'store/startup'];
  return Object.assign({}, ...[...paths, ...stores].map((path) => jest.requireActual(`@/${path}`)));
}

const continued = ({ result }, keys) =>
  [...keys].reduce((editor, key) => pressKey(editor, key, DEFAULTS), insertResult(EMPTY_EDITOR, result)).result;

test('the present format has a file', () => expect(VERSIONS).toContain(MIGRATIONS.length));

test.each(VERSIONS)('format %i opens with its history at full value, and is brought up to date', async (version) => {
  const app = launchWith(version);
  const [root, third, ...rest] = await app.selectHistory();
  expect([root.expression, root.mode, third.result.text, rest]).toEqual(['√(2)', 'scientific', '33.3333333333', []]);
  // These formats kept 250 digits of the root and no exact form, so its square is not proved.
  expect(continued(root, '²=')).toMatchObject({ text: '2', rounded: true });
  expect(continued(third, '×3=')).toMatchObject({ text: '100', rounded: false });
  const { user_version } = await app.withDatabase((db) => db.getFirstAsync('PRAGMA user_version'));
  expect(user_version).toBe(MIGRATIONS.length);
});

test.each(VERSIONS.filter((version) => version >= 5))('format %i opens with all else that it held', async (version) => {
  const app = launchWith(version);
  await app.loadPreferences();
  expect(app.hasPremium()).toBe(true);
  expect(app.useSettings.getState()).toMatchObject({ themeId: 3, decimals: 4, angle: 'rad', separator: false });
  expect(await app.readRates()).toMatchObject({ date: '2025-03-14', rates: { USD: '1.0875' } });

  const [job] = await app.withDatabase(app.selectJobs);
  expect([job.name, job.history[0].rules.nightMultiplier]).toEqual(['St Mary’s "B" 🌙', '1.5']);
  const shift = await app.withDatabase((db) => app.selectShift(db, 'tuesday'));
  expect([shift.note, shift.breaks.length, shift.pay.earnings.toString()]).toEqual(['<cover>', 1, '45']);
  expect(await app.withDatabase((db) => app.selectRunningShift(db, job.id))).toMatchObject({
    start: Date.parse('2025-03-13T19:00Z'),
    breaks: [{ start: Date.parse('2025-03-13T22:00Z'), end: null }],
  });

  expect(await app.recoverScans()).toMatchObject([
    { id: 'unsent', status: 'failed', image: 'unsent.jpg' },
    { id: 'solved', solution: { problemText: '2x = 8', steps: ['Divide by 2: x = 4'], answer: 'x = 4' } },
  ]);
});

test('the stored expression in progress opens', async () => {
  const { setItem } = jest.requireActual('@react-native-async-storage/async-storage');
  const third = '{"text":"0.33","rounded":true,"value":{"exact":"1/3"}}';
  await setItem('calculator', `{"pieces":[${third},"×","3"],"tail":1,"scientific":true}`);
  await jest.requireActual('@/store/startup').loadFirstScreen();
  const { editor, scientific } = jest.requireActual('@/store/calculator').useCalculator.getState();
  expect([pressKey(pressKey(editor, '3', DEFAULTS), '=', DEFAULTS).result.text, scientific]).toEqual(['11', true]);
});

test('the stored preferences and install ID open', async () => {
  jest.resetModules();
  const { multiSet } = jest.requireActual('@react-native-async-storage/async-storage');
  const settings = {
    themeId: 3,
    decimals: 4,
    angle: 'rad',
    separator: false,
    lastFromCurrency: 'GBP',
    lastToCurrency: 'JPY',
  };
  const installId = '0b9f6c1e-5d0a-4b6e-8f43-2a7c9e1d3b55';
  await multiSet([
    ['preferences', JSON.stringify({ settings, owned: { kind: 'lifetime', expiresAt: null } })],
    ['installId', installId],
  ]);
  await jest.requireActual('@/store/startup').loadFirstScreen();
  expect(jest.requireActual('@/store/settings').useSettings.getState()).toMatchObject(settings);
  expect(jest.requireActual('@/store/premium').hasPremium()).toBe(true);
  expect(await jest.requireActual('@/services/install-id').getInstallId()).toBe(installId);
});
