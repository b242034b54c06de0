import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { CATALOGUE } from '@/constants/tools';
import { resetStores } from '@/store/create-store';
import { hasPremium } from '@/store/premium';
import { useSettings } from '@/store/settings';

import { openApp, settle } from '../native/open-app';
import { shop } from '../support/billing';

jest.mock('@/services/billing', () => jest.requireActual('../support/billing'));

const LIFETIME = { kind: 'lifetime', expiresAt: null };
const button = (name) => screen.getByRole('button', { name });
const isOn = (title) => screen.queryByRole('heading', { name: title }) !== null;

async function tap(name) {
  await fireEvent.press(button(name));
  await settle();
}

async function openPaywall() {
  await openApp('/settings');
  await tap(/Premium/);
}

/** Keeps the store from answering until the returned function is called. */
function slowDown() {
  let answer;
  shop.delay = new Promise((done) => (answer = done));
  return () => {
    answer();
    return settle();
  };
}

beforeEach(() => {
  Object.assign(shop, { behaviour: 'succeed', owned: undefined, elsewhere: undefined, delay: undefined });
  resetStores();
});

test('a purchase closes the Paywall, and applies the theme that led to it', async () => {
  await openApp('/settings');
  await fireEvent.press(screen.getByRole('radio', { name: 'Teal, locked' }));
  await settle();
  await tap('Lifetime');
  expect([isOn('Settings'), hasPremium(), useSettings.getState().themeId]).toEqual([true, true, 3]);
});

test('a slow purchase shows as busy, also on a Paywall opened again, and closes no other screen', async () => {
  await openPaywall();
  const finish = slowDown();
  await tap('Yearly');
  expect(button('Yearly')).toBeBusy();
  await tap('Back');
  await tap(/Premium/);
  expect(button('Yearly')).toBeBusy();
  expect(button('Lifetime')).toBeDisabled();
  await tap('Back');
  await act(() => router.navigate('/tools/units'));
  await finish();
  expect([isOn('Units'), hasPremium()]).toEqual([true, true]);
});

test.each([
  ['cancelled', 'The purchase was cancelled.'],
  ['network', 'The store could not be reached. Check your connection.'],
  ['expired', 'That purchase has expired.'],
])('a slow purchase that ends as %s says so, and can be retried', async (behaviour, message) => {
  await openPaywall();
  shop.behaviour = behaviour;
  const finish = slowDown();
  await tap('Yearly');
  await finish();
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(hasPremium()).toBe(false);
  shop.behaviour = 'succeed';
  await tap('Retry');
  expect([isOn('Settings'), shop.owned.kind]).toEqual([true, 'yearly']);
});

test('a restore says what came of it before the locked tool opens', async () => {
  await openApp('/tools/loan');
  await tap('Restore purchases');
  expect(screen.getByRole('alert')).toHaveTextContent('No purchase was found.');
  shop.elsewhere = LIFETIME;
  await tap('Retry');
  expect([isOn('Your purchase was restored'), isOn('Loan')]).toEqual([true, false]);
  await tap('OK');
  expect(isOn('Loan')).toBe(true);
});

test.each(CATALOGUE)('the catalogue decides whether $route is locked', async ({ route, premium }) => {
  await openApp(`/tools/${route}`);
  expect(isOn('Premium')).toBe(premium);
});

test('a second tap on the same spot does nothing, while one elsewhere acts at once', async () => {
  const at = (pageY) => ({ nativeEvent: { pageX: 200, pageY } });
  await openApp('/settings');
  await fireEvent.press(button('Delete all data'), at(500));
  await fireEvent.press(button('Delete everything'), at(510));
  expect(isOn('Delete all data?')).toBe(true);
  await fireEvent.press(button('Cancel'), at(400));
  await settle();
  expect([isOn('Delete all data?'), screen.queryByText('All data was deleted.')]).toEqual([false, null]);
});

test('Settings says what this phone does with a backup', async () => {
  await openApp('/settings');
  const words = {
    ios: /in your own iCloud or computer backup, which leaves out the photos/,
    android: /out of cloud backups/,
  };
  expect(screen.getByText(words[Platform.OS])).toBeVisible();
});
