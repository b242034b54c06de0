import { CurrencyPage } from '@/components/currency/CurrencyPage';
import { PremiumGate } from '@/components/PremiumGate';

export default function CurrencyScreen() {
  return (
    <PremiumGate>
      <CurrencyPage />
    </PremiumGate>
  );
}
