import { BlankSlate } from '@/components/content/BlankSlate';
import { Scanner } from '@/components/scan/Scanner';
import { ScanPage } from '@/components/scan/ScanPage';
import { describeFailure } from '@/lib/scan/failure';
import { isScanSetUp } from '@/services/solve';

export default function ScanRoute() {
  if (isScanSetUp()) return <Scanner />;
  const { title, hint } = describeFailure({ reason: 'not_set_up' });
  return (
    <ScanPage>
      <BlankSlate icon="cloud-offline-outline" title={title} hint={hint} />
    </ScanPage>
  );
}
