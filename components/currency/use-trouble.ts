import { writeTime } from '@/services/locale';
import { useRates } from '@/store/rates';

/** Why there are no fresh rates. It gives the time of a refresh that was asked for, so that each one shows. */
export function useTrouble(isOffline: boolean): { text: string; isFailure: boolean } | undefined {
  const { failure, failedAt } = useRates();
  const cause = isOffline ? 'You are offline.' : failure;
  if (!cause) return undefined;
  return failedAt
    ? { text: `The download failed at ${writeTime(failedAt)}. ${cause}`, isFailure: true }
    : { text: cause, isFailure: !isOffline };
}
