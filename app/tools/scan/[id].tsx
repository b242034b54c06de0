import { useLocalSearchParams } from 'expo-router';

import { BlankSlate } from '@/components/content/BlankSlate';
import { Button } from '@/components/controls/Button';
import { Frame } from '@/components/frame/Frame';
import { goBack } from '@/components/frame/Header';
import { DeleteScan } from '@/components/scan/DeleteScan';
import { backToScanner } from '@/components/scan/routes';
import { ScanDetail } from '@/components/scan/ScanDetail';
import { StorageNotice } from '@/components/scan/StorageNotice';
import { useScans } from '@/store/scans';

export default function SolutionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const scans = useScans((state) => state.scans);
  const scan = scans?.find((each) => each.id === id);
  return (
    <Frame title="Solution" action={scan && <DeleteScan scan={scan} spoken="Delete scan" onDeleted={goBack} />}>
      <StorageNotice />
      {scan && <ScanDetail scan={scan} />}
      {scans && !scan && (
        <BlankSlate icon="scan-outline" title="This scan is gone" hint="It was deleted from this device.">
          <Button label="Scan a problem" onPress={backToScanner} />
        </BlankSlate>
      )}
    </Frame>
  );
}
