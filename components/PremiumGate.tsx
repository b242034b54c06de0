import type { ReactNode } from 'react';

import { usePremium } from '@/store/premium';

import { Paywall } from './paywall/Paywall';

/** Wraps a premium route. Without premium the Paywall stands in its place, so a deep link cannot pass. */
export function PremiumGate({ children }: { children: ReactNode }) {
  return usePremium() ? children : <Paywall />;
}
