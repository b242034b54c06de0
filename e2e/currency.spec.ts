import { expect, test } from '@playwright/test';

import { BAD_FEEDS, ratesFeed } from '../tests/support/rates-feed';
import { inspect, openTab, startTrial, tap } from './support';
import { expectRefusal, field, figure, fill, pick, sheetAtRest } from './tool-screen';

const FRIDAY = new Date('2025-03-14T17:00:00Z');
const hoursLater = (hours) => new Date(FRIDAY.getTime() + hours * 3_600_000);

/** What the feed answers, and how often it was asked. With no body the connection fails. */
let feed;

test.use({ timezoneId: 'UTC' });
test.beforeEach(async ({ page }) => {
  feed = { body: ratesFeed(), requests: 0 };
  await page.route('**/rates.xml', (route) => {
    feed.requests++;
    return feed.body ? route.fulfill({ body: feed.body }) : route.abort();
  });
  // Premium is then in force on every day that a test moves the clock to.
  await page.clock.install({ time: hoursLater(24 * 30) });
  await startTrial(page);
  await page.clock.setSystemTime(FRIDAY);
});

async function convert100(page) {
  await page.goto('/tools/currency');
  await fill(page, { Amount: '100' });
  await expect(figure(page)).toHaveText('108.75');
}

/** Starts the app afresh, and opens Currency with no connection. */
async function reopenOffline(page) {
  await page.goto('/');
  await openTab(page, 'Tools');
  await page.evaluate(() => document.fonts.ready);
  feed.body = undefined;
  await page.context().setOffline(true);
  await page.getByText('Currency', { exact: true }).click();
}

test('check 7: offline, 100 EUR converts at the cached rate and shows its date', async ({ page }) => {
  await convert100(page);
  await expect(page.getByText(/European Central Bank.*free on its website.*calculated here/)).toBeVisible();
  await inspect(page, 'currency');
  await page.clock.setSystemTime(hoursLater(2.5));
  await reopenOffline(page);
  await fill(page, { Amount: '100' });
  await expect(figure(page)).toHaveText('108.75');
  await expect(page.getByText('Rates of 2025-03-14 · updated 2 h ago')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await tap(page, 'Swap');
  await expect(figure(page)).toHaveText('91.95');
  await expect(page.getByText('1 USD ≈ 0.9195402 EUR')).toBeVisible();
});

test('offline rates over 3 days old get a warning, until the connection returns', async ({ page }) => {
  await convert100(page);
  await page.clock.setSystemTime(hoursLater(96));
  await reopenOffline(page);
  await expect(page.getByRole('alert')).toHaveText('You are offline. The saved rates are 4 days old.');
  await inspect(page, 'currency-offline');
  expect(feed.requests).toBe(1);
  feed.body = ratesFeed('2025-03-18');
  await page.context().setOffline(false);
  await expect(page.getByText('Rates of 2025-03-18 · updated just now')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a first launch with no connection has no rates, and a failed Retry says so', async ({ page }) => {
  await reopenOffline(page);
  await expect(page.getByText('Rates not yet downloaded')).toBeVisible();
  await tap(page, 'Retry');
  await expect(page.getByRole('alert')).toHaveText(/^The download failed at 5:00:\d\d\sPM\. You are offline\.$/);
  await inspect(page, 'currency-empty');
});

test('a first download that times out can be retried', async ({ page }) => {
  await page.route('**/rates.xml', () => {}, { times: 1 });
  // Not by a new launch, whose own refresh could try again before the tap does.
  await openTab(page, 'Tools');
  await Promise.all([page.waitForRequest('**/rates.xml'), page.getByText('Currency', { exact: true }).click()]);
  await expect(page.getByText('Downloading rates…')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(page.getByText('took too long')).toBeVisible();
  await tap(page, 'Retry');
  await expect(field(page, 'Amount')).toBeVisible();
});

test('rates are fetched again only after 12 hours', async ({ page }) => {
  await convert100(page);
  await page.clock.setSystemTime(hoursLater(11.9));
  await convert100(page);
  expect(feed.requests).toBe(1);
  feed.body = ratesFeed('2025-03-15', { USD: '1.2' });
  await page.clock.fastForward('15:00');
  await expect(figure(page)).toHaveText('120.00');
});

for (const [name, body] of Object.entries({ ...BAD_FEEDS, 'an older date': ratesFeed('2025-03-13', { USD: '2' }) })) {
  test(`${name} keeps the cached rates`, async ({ page }) => {
    await convert100(page);
    feed.body = body;
    await tap(page, 'Refresh rates');
    await expect(page.getByRole('alert')).toContainText('The saved rates are in use.');
    await expect(figure(page)).toHaveText('108.75');
    await convert100(page);
  });
}

test('the picker follows the feed, and a saved currency that has left it is named', async ({ page }) => {
  await convert100(page);
  await page.getByRole('button', { name: 'To: ' }).click();
  await expect(page.getByRole('radio')).toHaveText([
    /BGN/,
    /CHF/,
    /EUR/,
    /GBP/,
    /HRK.*Replaced by the euro/,
    /JPY/,
    /USD/,
  ]);
  await sheetAtRest(page);
  await inspect(page, 'currency-picker');
  await tap(page, 'Close');
  await pick(page, 'To', 'yen');
  await expect(figure(page)).toHaveText('16,050');
  await pick(page, 'To', 'bgn');
  await expect(figure(page)).toHaveText('195.58');
  await expect(page.getByText('BGN was replaced by the euro in 2026, at the fixed rate of 1.95583')).toBeVisible();
  await pick(page, 'To', '£');
  await expect(figure(page)).toHaveText('84.00');

  feed.body = ratesFeed('2025-03-14', { USD: '1.0875' });
  await tap(page, 'Refresh rates');
  await expectRefusal(page, 'no longer publishes a rate for GBP');
  await page.reload();
  await expectRefusal(page, 'no longer publishes a rate for GBP');
  await inspect(page, 'currency-error');
  await pick(page, 'To', 'dollar');
  await fill(page, { Amount: '1,200' });
  await expect(figure(page)).toHaveText('1,305.00');
});
