import { Frame } from '@/components/frame/Frame';
import { LoanCalculator } from '@/components/loan/LoanCalculator';

export default function LoanScreen() {
  return (
    <Frame title="Loan">
      <LoanCalculator />
    </Frame>
  );
}
