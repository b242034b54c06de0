import { ageInDays, isOld } from '@/lib/currency/freshness';
import type { RateSet } from '@/lib/currency/rate-set';
import { useRates } from '@/store/rates';

import { Notice } from '../Notice';

/** Whatever makes the cached rates less than they seem. */
export function RatesNotices({ set, now, isOffline }: { set: RateSet; now: Date; isOffline: boolean }) {
  const { failure, isUnsaved } = useRates();
  const cause = isOffline ? 'You are offline.' : failure;
  return (
    <>
      {cause && isOld(set, now) ? (
        <Notice kind="warning" text={`${cause} The saved rates are ${ageInDays(set, now)} days old.`} />
      ) : (
        cause && <Notice kind={isOffline ? 'info' : 'warning'} text={`${cause} The saved rates are in use.`} />
      )}
      {isUnsaved && <Notice text="These rates could not be saved, so they will be gone when the app closes." />}
    </>
  );
}
