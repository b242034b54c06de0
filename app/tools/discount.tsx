import { DiscountCalculator } from '@/components/discount/DiscountCalculator';
import { Frame } from '@/components/Frame';
import { PremiumGate } from '@/components/PremiumGate';

export default function DiscountScreen() {
  return (
    <PremiumGate>
      <Frame title="Discount">
        <DiscountCalculator />
      </Frame>
    </PremiumGate>
  );
}
