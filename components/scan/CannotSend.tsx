import { router } from 'expo-router';

import { Notice } from '@/components/content/Notice';
import { describeFailure } from '@/lib/scan/failure';
import { useIsOnline } from '@/services/network';
import { isScanSetUp } from '@/services/solve';
import { usePremium } from '@/store/premium';

/** Whether to offer anything that sends. Offline it is still offered, and disabled. */
export const useMaySend = () => usePremium() && isScanSetUp();

/** Says why nothing can be sent now, if that is so. */
export function CannotSend() {
  const isPremium = usePremium();
  const isOnline = useIsOnline();
  if (!isScanSetUp()) return <Notice kind="warning" text={describeFailure({ reason: 'not_set_up' }).title} />;
  if (isPremium) return isOnline === false && <Notice kind="warning" text="Needs a connection" />;
  return (
    <Notice
      kind="info"
      text="Premium has ended. Past scans can still be read and deleted."
      action={{ label: 'Renew Premium', onPress: () => router.push('/paywall') }}
    />
  );
}
