import { PremiumGate } from '@/components/PremiumGate';
import { Scanner } from '@/components/scan/Scanner';

export default function ScanRoute() {
  return (
    <PremiumGate>
      <Scanner />
    </PremiumGate>
  );
}
