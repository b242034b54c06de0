import axios, { isAxiosError, isCancel } from 'axios';

import feed from '@/constants/rates-feed.json';
import { readFeed, type FeedReading } from '@/lib/currency/feed';

import { RATES_URL } from './rates-url';

function describeFailure(error: unknown): string {
  const status = isAxiosError(error) && error.response?.status;
  if (isCancel(error)) return 'The rates server took too long to answer.';
  if (!status) return 'The rates server could not be reached.';
  return status < 300 ? 'The reply was cut off.' : `The rates server answered with error ${status}.`;
}

/** Never rejects. */
export async function fetchRates(url = RATES_URL, timeoutMs = feed.timeoutMs): Promise<FeedReading> {
  // One deadline for the whole reply. What axios's own timeout covers differs by platform.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    const options = { signal: deadline.signal, responseType: 'text', headers: { Accept: '*/*' } } as const;
    return readFeed((await axios.get<string>(url, options)).data, new Date());
  } catch (error) {
    return { ok: false, message: describeFailure(error) };
  } finally {
    clearTimeout(timer);
  }
}
