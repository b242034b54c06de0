import { Frame } from '@/components/Frame';
import { JobList } from '@/components/pay/JobList';
import { PayGate } from '@/components/pay/PayGate';

export default function JobsScreen() {
  return (
    <PayGate>
      <Frame title="Pay Tracker">
        <JobList />
      </Frame>
    </PayGate>
  );
}
