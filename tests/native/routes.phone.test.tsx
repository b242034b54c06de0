import { readdirSync, readFileSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { withDatabase } from '@/db/database';
import { billing } from '@/services/billing';
import { hasPremium } from '@/store/premium';
import { deleteAllData } from '@/store/wipe';

import { sqlite } from '../support/expo-sqlite';
import { openApp } from './open-app';

const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/\(.+?\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);

// It holds Premium, History, rates, scans, jobs and shifts. The later cases start by deleting all of that.
sqlite.file = readFileSync('tests/db/formats/5.db');

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

describe.each([
  ['with stored data', true, async () => {}],
  ['new, without Premium', false, deleteAllData],
  ['new, with Premium', true, () => deleteAllData().then(() => billing.purchase('lifetime'))],
])('%s', (_, isPremium, prepare) => {
  test.each(ROUTES)('%s is drawn', async (route) => {
    await prepare();
    const scan = await withDatabase((db) => db.getFirstAsync('SELECT id FROM scans'));
    jest.clearAllMocks();

    await openApp(route.replace('[id]', scan?.id ?? 'gone'));
    expect(complaints.flatMap((spy) => spy.mock.calls.map(String))).toEqual([]);
    expect(screen.queryByText('This screen could not be shown')).toBeNull();
    expect(screen.queryByText('There is no such screen') !== null).toBe(route === '/+not-found');
    expect(screen.getAllByRole('button')).not.toHaveLength(0);
    expect(hasPremium()).toBe(isPremium);
  });
});
