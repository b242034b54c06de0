import { Frame } from '@/components/frame/Frame';
import { PercentageCalculator } from '@/components/percentage/PercentageCalculator';

export default function PercentageScreen() {
  return (
    <Frame title="Percentage">
      <PercentageCalculator />
    </Frame>
  );
}
