import { Frame } from '@/components/frame/Frame';
import { TimeConverter } from '@/components/time/TimeConverter';

export default function TimeScreen() {
  return (
    <Frame title="Time">
      <TimeConverter />
    </Frame>
  );
}
