import { Frame } from '@/components/Frame';
import { PayGate } from '@/components/pay/PayGate';
import { ShiftList } from '@/components/pay/ShiftList';

export default function ShiftsScreen() {
  return (
    <PayGate>
      <Frame title="Shifts" scrolls={false}>
        <ShiftList />
      </Frame>
    </PayGate>
  );
}
