import { goBack } from '@/components/Header';
import { Paywall } from '@/components/paywall/Paywall';

export default function PaywallRoute() {
  return <Paywall onUnlocked={goBack} />;
}
