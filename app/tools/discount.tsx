import { DiscountCalculator } from '@/components/discount/DiscountCalculator';
import { Frame } from '@/components/frame/Frame';

export default function DiscountScreen() {
  return (
    <Frame title="Discount">
      <DiscountCalculator />
    </Frame>
  );
}
