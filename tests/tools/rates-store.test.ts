import { createServer } from 'node:http';

import { readRates } from '@/db/rates';
import { writeRecord } from '@/db/records';
import { fetchRates } from '@/services/rates';
import { resetStores } from '@/store/create-store';
import { loadRates, refreshRates, refreshRatesIfDue, useRates } from '@/store/rates';
import { deleteAllData } from '@/store/wipe';

import relayRates from '../../scripts/relay-rates';
import { sqlite } from '../support/expo-sqlite';
import { BAD_FEEDS, ratesFeed, SAMPLE_RATES } from '../support/rates-feed';

let mockUrl;
jest.mock('@/services/rates-url', () => ({
  get RATES_URL() {
    return mockUrl;
  },
}));

const mockNetwork = { isConnected: true };
jest.mock('expo-network', () => ({ getNetworkStateAsync: async () => mockNetwork }));

let answer;
let requests;
const server = createServer((request, response) => {
  requests++;
  answer(response, request);
});
const listen = (each) =>
  new Promise((done) => each.listen(0, '127.0.0.1', () => done(`http://127.0.0.1:${each.address().port}`)));
const serve = (body, status = 200) => (answer = (response) => response.writeHead(status).end(body));
const redirect = (response) => response.writeHead(302, { Location: '/moved' }).end();

/** Promises the whole feed, sends half of it, and then does as told. */
function serveHalf(then) {
  const feed = ratesFeed('2025-03-17');
  answer = (response) =>
    response
      .writeHead(200, { 'Content-Length': feed.length })
      .write(feed.slice(0, feed.length / 2), () => then(response));
}

beforeAll(async () => void (mockUrl = await listen(server)));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
beforeEach(async () => {
  sqlite.failure = undefined;
  await deleteAllData();
  requests = 0;
  mockNetwork.isConnected = true;
  serve(ratesFeed());
});

test('no rates are built in', async () => {
  await loadRates();
  expect(useRates.getState()).toEqual({ isLoaded: true, isFetching: false });
});

test('downloaded rates survive a restart, and are fetched again only when stale', async () => {
  await Promise.all([refreshRatesIfDue(), refreshRatesIfDue()]);
  resetStores();
  await refreshRatesIfDue();
  const { set } = useRates.getState();
  expect([set.date, set.rates, requests]).toEqual(['2025-03-14', SAMPLE_RATES, 1]);

  useRates.setState({ set: { ...set, fetchedAt: new Date(Date.now() - 13 * 3_600_000).toISOString() } });
  serve(ratesFeed('2025-03-17', { USD: '1.1' }));
  await refreshRatesIfDue();
  expect(await readRates()).toMatchObject({ date: '2025-03-17', rates: { USD: '1.1' } });
});

test.each([
  ['an HTML page', () => serve(BAD_FEEDS['an HTML page']), 'not a complete list'],
  ['a cut-off file', () => serve(BAD_FEEDS['a cut-off file']), 'not a complete list'],
  ['an empty reply', () => serve('', 204), 'not a complete list'],
  ['a bad rate', () => serve(BAD_FEEDS['a bad rate']), 'not valid'],
  ['an older date', () => serve(ratesFeed('2025-03-13', { USD: '9' })), 'older rates'],
  ['a server error', () => serve(ratesFeed('2025-03-17'), 503), 'error 503'],
  ['a connection cut halfway', () => serveHalf((response) => response.destroy()), 'was cut off'],
  ['endless redirects', () => (answer = redirect), 'could not be reached'],
  ['a dropped connection', () => (answer = (response) => response.destroy()), 'could not be reached'],
])('%s keeps the cached set, until a good reply clears the message', async (_, spoil, message) => {
  await refreshRates();
  const cached = await readRates();
  resetStores();
  spoil();
  await refreshRates();
  expect(useRates.getState()).toMatchObject({
    set: cached,
    isFetching: false,
    failure: expect.stringContaining(message),
  });
  expect(await readRates()).toEqual(cached);

  serve(ratesFeed());
  await refreshRatesIfDue();
  expect(useRates.getState().failure).toBeUndefined();
});

test('a redirect is followed', async () => {
  answer = (response, { url }) => (url === '/moved' ? response.end(ratesFeed()) : redirect(response));
  await refreshRates();
  expect([(await readRates()).rates, requests]).toEqual([SAMPLE_RATES, 2]);
});

test('offline, only a refresh that is asked for is tried, and its failure is timed', async () => {
  mockNetwork.isConnected = false;
  serve('', 503);
  await refreshRatesIfDue();
  expect(requests).toBe(0);
  await refreshRates();
  expect([requests, useRates.getState().failedAt]).toEqual([1, expect.any(Date)]);
});

test.each([
  ['never answers', () => (answer = () => {})],
  ['stalls halfway', () => serveHalf(() => {})],
])('a server that %s is given up on', async (_, stall) => {
  stall();
  expect(await fetchRates(mockUrl, 200)).toEqual({ ok: false, message: 'The rates server took too long to answer.' });
});

test('rates that cannot be saved are still used, and marked', async () => {
  sqlite.failure = new Error('disk full');
  await refreshRatesIfDue();
  expect(useRates.getState()).toMatchObject({ set: { date: '2025-03-14' }, isUnsaved: true });
});

test('a damaged record is replaced', async () => {
  await writeRecord('rates', { date: '2099-01-01', rates: { USD: '0' } });
  await refreshRatesIfDue();
  expect((await readRates()).rates).toEqual(SAMPLE_RATES);
});

test('a reply that arrives after "Delete all data" is dropped', async () => {
  answer = (response) => deleteAllData().then(() => response.end(ratesFeed()));
  await refreshRates();
  expect([useRates.getState().set, await readRates()]).toEqual([undefined, undefined]);
});

test('the dev server relays the feed and its failures, and leaves other paths to Metro', async () => {
  const relay = createServer(relayRates(mockUrl)((_, response) => response.end('Metro')));
  const origin = await listen(relay);
  try {
    expect((await fetchRates(`${origin}/ecb-rates.xml`)).value.rates).toEqual(SAMPLE_RATES);
    expect(await (await fetch(`${origin}/index.bundle`)).text()).toBe('Metro');
    answer = (response) => response.destroy();
    expect((await fetchRates(`${origin}/ecb-rates.xml`)).message).toContain('error 502');
  } finally {
    relay.closeAllConnections();
    relay.close();
  }
});
