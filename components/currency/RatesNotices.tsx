import { Notice } from '@/components/content/Notice';
import { ageInDays, isOld } from '@/lib/currency/freshness';
import type { RateSet } from '@/lib/currency/rate-set';
import { useRates } from '@/store/rates';

import { useTrouble } from './use-trouble';

/** Says why the saved rates are in use, how old they are, or that they could not be saved. */
export function RatesNotices({ set, now, isOffline }: { set: RateSet; now: Date; isOffline: boolean }) {
  const isUnsaved = useRates((rates) => rates.isUnsaved);
  const trouble = useTrouble(isOffline);
  const state = isOld(set, now) ? `${ageInDays(set, now)} days old` : 'in use';
  return (
    <>
      {trouble && (
        <Notice
          kind={trouble.isFailure || isOld(set, now) ? 'warning' : 'info'}
          text={`${trouble.text} The saved rates are ${state}.`}
        />
      )}
      {isUnsaved && <Notice text="These rates could not be saved, so they will be gone when the app closes." />}
    </>
  );
}
