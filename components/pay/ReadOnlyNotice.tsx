import { router } from 'expo-router';

import { Notice } from '@/components/content/Notice';
import { usePremium } from '@/store/premium';

export function ReadOnlyNotice() {
  if (usePremium()) return null;
  return (
    <Notice
      kind="warning"
      text="Premium has ended, so jobs and shifts are read-only. A running shift can still be ended."
      action={{ label: 'Renew Premium', onPress: () => router.navigate('/paywall') }}
    />
  );
}
