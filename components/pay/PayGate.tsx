import type { ReactNode } from 'react';

import { Frame } from '@/components/Frame';
import { Paywall } from '@/components/paywall/Paywall';
import { readJobs } from '@/store/pay-reads';
import { usePremium } from '@/store/premium';

import { Unread } from './Unread';
import { usePayData } from './use-pay-data';

/** Wraps every pay route. Without premium, stored jobs open read-only, and having none leads to the Paywall. */
export function PayGate({ children }: { children: ReactNode }) {
  const premium = usePremium();
  const { data: jobs, retry } = usePayData(readJobs);
  if (premium || jobs?.length) return children;
  if (jobs) return <Paywall />;
  return (
    <Frame title="Pay Tracker">
      <Unread retry={retry} />
    </Frame>
  );
}
