import axios, { AxiosError } from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { billing } from '@/services/billing';
import { deleteAllData } from '@/store/wipe';

import { openApp, settle } from '../native/open-app';
import { ratesFeed } from '../support/rates-feed';

// The library's own code runs, over a stand-in for its native module.
const mockNetwork = { state: {}, listeners: new Set() };
jest.mock('expo-network', () => jest.requireActual('expo-network'));
jest.mock('../../node_modules/expo-network/build/ExpoNetwork', () => ({
  getNetworkStateAsync: async () => mockNetwork.state,
  addListener(_, listener) {
    mockNetwork.listeners.add(listener);
    return { remove: () => mockNetwork.listeners.delete(listener) };
  },
}));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };
const NO_INTERNET = { isConnected: true, isInternetReachable: false };

async function changeNetwork(state) {
  mockNetwork.state = state;
  await act(() => mockNetwork.listeners.forEach((listener) => listener(state)));
  await settle();
}

let requests;
beforeEach(async () => {
  await deleteAllData();
  requests = 0;
  mockNetwork.state = ONLINE;
  axios.defaults.adapter = async () => {
    requests++;
    if (mockNetwork.state !== ONLINE) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return { status: 200, data: ratesFeed() };
  };
});

test('the screen follows the connection: it waits, tells of a failed Retry, downloads, and goes on offline', async () => {
  mockNetwork.state = OFFLINE;
  await billing.purchase('lifetime');
  await openApp('/tools/currency');
  await changeNetwork(NO_INTERNET);
  expect(screen.getByText('Rates not yet downloaded')).toBeVisible();
  expect(requests).toBe(0);

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await settle();
  expect(screen.getByRole('alert')).toHaveTextContent(/^The download failed at .+\. You are offline\.$/);

  await changeNetwork(ONLINE);
  await changeNetwork(OFFLINE);
  await fireEvent.changeText(screen.getByLabelText('Amount'), '100');
  expect(screen.getByTestId('figure')).toHaveTextContent('108.75');
  expect(screen.getByText(/^You are offline\. The saved rates are/)).toBeVisible();
  expect(requests).toBe(2);
});

test.each([
  ['lifetime', [1, 1, 1, 2]],
  ['no purchase', [0, 0, 0, 0]],
])('with %s, coming to the front fetches stale rates only for an owner who is online', async (kind, expected) => {
  if (kind === 'lifetime') await billing.purchase(kind);
  AppState.addEventListener.mockClear();
  await openApp('/');
  const counts = [requests];
  for (const [hours, state] of [
    [11, ONLINE],
    [2, OFFLINE],
    [0, ONLINE],
  ]) {
    jest.setSystemTime(Date.now() + hours * 3_600_000);
    mockNetwork.state = state;
    await act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await settle();
    counts.push(requests);
  }
  expect(counts).toEqual(expected);
});
