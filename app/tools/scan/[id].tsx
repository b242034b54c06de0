import { useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/Button';
import { BlankSlate } from '@/components/BlankSlate';
import { Frame } from '@/components/Frame';
import { goBack } from '@/components/Header';
import { PremiumGate } from '@/components/PremiumGate';
import { DeleteScan } from '@/components/scan/DeleteScan';
import { backToScanner, ScanDetail } from '@/components/scan/ScanDetail';
import { StorageNotice } from '@/components/scan/StorageNotice';
import { useScans } from '@/store/scans';

export default function SolutionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const scans = useScans((state) => state.scans);
  const scan = scans?.find((each) => each.id === id);
  return (
    <PremiumGate>
      <Frame title="Solution" action={scan && <DeleteScan scan={scan} spoken="Delete scan" onDeleted={goBack} />}>
        <StorageNotice />
        {scan && <ScanDetail scan={scan} />}
        {scans && !scan && (
          <BlankSlate icon="scan-outline" title="This scan is gone" hint="It was deleted from this device.">
            <Button label="Scan a problem" onPress={backToScanner} />
          </BlankSlate>
        )}
      </Frame>
    </PremiumGate>
  );
}
