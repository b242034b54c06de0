import { Frame } from '@/components/frame/Frame';
import { ShiftList } from '@/components/pay/ShiftList';

export default function ShiftsScreen() {
  return (
    <Frame title="Shifts" scrolls={false}>
      <ShiftList />
    </Frame>
  );
}
