import { addDays, addHours, addMinutes } from 'date-fns';

import { MAX_FEED_LENGTH, readFeed } from '@/lib/currency/feed';
import { describeRates, isOld, isStale, mayReplace } from '@/lib/currency/freshness';
import { crossRate, currenciesOf, exchange } from '@/lib/currency/rate-set';
import { Decimal } from '@/lib/decimal';

import { BAD_FEEDS, ratesFeed, SAMPLE_RATES } from '../support/rates-feed';

const FETCHED = new Date(2025, 2, 14, 17);
const SET = { date: '2025-03-14', base: 'EUR', rates: SAMPLE_RATES, fetchedAt: FETCHED.toISOString() };

describe('the feed', () => {
  test('gives its date and every rate digit for digit', () => {
    expect(readFeed(ratesFeed(), FETCHED)).toEqual({ ok: true, value: SET });
    expect(readFeed(`\ufeff${ratesFeed().replace(/'/g, '"')}\n`, FETCHED)).toEqual({ ok: true, value: SET });
  });

  test('may hold one rate, of a currency that the app has never seen', () => {
    expect(readFeed(ratesFeed('2025-03-14', { XYZ: '2' }), FETCHED).value.rates).toEqual({ XYZ: '2' });
  });

  test('is refused wherever it is cut off', () => {
    const whole = ratesFeed();
    expect([...whole].map((_, end) => whole.slice(0, end)).filter((cut) => readFeed(cut, FETCHED).ok)).toEqual([]);
  });

  test.each(['0', '0.000', '-1.1', '1,1', '1e3', 'NaN', '', '1.1.1', '9'.repeat(16)])(
    'is refused for the rate %j',
    (rate) => {
      const reading = readFeed(ratesFeed('2025-03-14', { ...SAMPLE_RATES, GBP: rate }), FETCHED);
      expect(reading).toEqual({ ok: false, message: expect.stringContaining('not valid') });
    },
  );

  test.each(
    Object.entries({
      ...BAD_FEEDS,
      JSON: '{"rates":{"USD":1}}',
      'no rates': ratesFeed('2025-03-14', {}),
      'a day that does not exist': ratesFeed('2025-02-30'),
      'a missing rate': ratesFeed().replace(" rate='0.84'", ''),
      'a currency listed twice': ratesFeed().replace('GBP', 'USD'),
      'a rate for the euro': ratesFeed().replace('GBP', 'EUR'),
      'a bad code': ratesFeed().replace('GBP', '__proto__'),
      'too much text': ratesFeed() + ' '.repeat(MAX_FEED_LENGTH),
    }),
  )('is refused for %s', (_, text) => expect(readFeed(text, FETCHED).ok).toBe(false));
});

describe('conversion', () => {
  test.each([
    ['100', 'EUR', 'USD', '108.75'],
    ['108.75', 'USD', 'EUR', '100'],
    ['1000000', 'GBP', 'JPY', '191071429'],
    ['0.4', 'EUR', 'USD', '0.44'],
    ['100000', 'EUR', 'BGN', '195583'],
    ['753.45', 'HRK', 'USD', '108.75'],
    ['12.34', 'CHF', 'CHF', '12.34'],
  ])('%s %s in %s', (amount, from, to, expected) => {
    expect(exchange(Decimal.from(amount), crossRate(SET, from, to), to).toString()).toBe(expected);
  });

  test('has no rate for a currency outside the feed', () => {
    expect([crossRate(SET, 'RUB', 'EUR'), crossRate(SET, 'EUR', 'RUB')]).toEqual([undefined, undefined]);
  });

  test('offers the feed, the euro and the two that it replaced', () =>
    expect(currenciesOf(SET)).toEqual(['BGN', 'CHF', 'EUR', 'GBP', 'HRK', 'JPY', 'USD']));
});

describe('freshness', () => {
  test('rates are stale after 12 hours, or when the clock has gone back', () => {
    const stale = [0, 720, 721, -1].map((minutes) => isStale(SET, addMinutes(FETCHED, minutes)));
    expect(stale).toEqual([false, false, true, true]);
  });

  test("Friday's rates are not old on Monday, and are on Tuesday", () => {
    expect([3, 4].map((days) => isOld(SET, addDays(FETCHED, days)))).toEqual([false, true]);
  });

  test('an older day replaces only a day that has yet to come', () => {
    const on = (date) => ({ ...SET, date });
    const cached = ['2025-03-13', '2025-03-14', '2025-03-15', '2052-03-14'];
    expect(cached.map((date) => mayReplace(on(date), SET, FETCHED))).toEqual([true, true, false, true]);
  });

  test.each([
    [FETCHED, 'just now'],
    [addMinutes(FETCHED, 59), '59 min ago'],
    [addMinutes(FETCHED, 179), '2 h ago'],
    [addHours(FETCHED, 100), '4 days ago'],
  ])('the line under the result %#', (now, ago) => {
    expect(describeRates(SET, now)).toBe(`Rates of 2025-03-14 · updated ${ago}`);
  });
});
