import axios, { AxiosError, isAxiosError } from 'axios';

import feed from '@/constants/rates-feed.json';
import { readFeed, type FeedReading } from '@/lib/currency/feed';

import { RATES_URL } from './rates-url';

function describeFailure(error: unknown): string {
  if (isAxiosError(error) && error.response) return `The rates server answered with error ${error.response.status}.`;
  const isLate = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
  return isLate ? 'The rates server took too long to answer.' : 'The rates server could not be reached.';
}

/** Never rejects. */
export function fetchRates(url = RATES_URL, timeout = feed.timeoutMs): Promise<FeedReading> {
  return axios
    .get<string>(url, {
      timeout,
      responseType: 'text',
      headers: { Accept: '*/*' },
      transitional: { clarifyTimeoutError: true },
    })
    .then(
      ({ data }) => readFeed(data, new Date()),
      (error) => ({ ok: false, message: describeFailure(error) }),
    );
}
