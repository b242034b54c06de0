import { Frame } from '@/components/frame/Frame';
import { JobList } from '@/components/pay/JobList';

export default function JobsScreen() {
  return (
    <Frame title="Pay Tracker">
      <JobList />
    </Frame>
  );
}
