import { FlatList } from 'react-native';

import { BlankSlate } from '@/components/content/BlankSlate';
import { Button } from '@/components/controls/Button';
import { Frame } from '@/components/frame/Frame';
import { backToScanner } from '@/components/scan/routes';
import { ScanRow } from '@/components/scan/ScanRow';
import { StorageNotice } from '@/components/scan/StorageNotice';
import { useScans } from '@/store/scans';

export default function PastScansRoute() {
  const scans = useScans((state) => state.scans);
  return (
    <Frame title="Past scans" scrolls={false}>
      <StorageNotice />
      {scans?.length === 0 ? (
        <BlankSlate icon="scan-outline" title="No scans yet" hint="Each problem that you send is kept here.">
          <Button label="Scan a problem" onPress={backToScanner} />
        </BlankSlate>
      ) : (
        <FlatList data={scans} renderItem={({ item }) => <ScanRow scan={item} />} />
      )}
    </Frame>
  );
}
