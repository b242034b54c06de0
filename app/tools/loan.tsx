import { LoanCalculator } from '@/components/loan/LoanCalculator';
import { Frame } from '@/components/Frame';
import { PremiumGate } from '@/components/PremiumGate';

export default function LoanScreen() {
  return (
    <PremiumGate>
      <Frame title="Loan">
        <LoanCalculator />
      </Frame>
    </PremiumGate>
  );
}
