import { useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { usePalette } from '@/components/hooks/use-look';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import type { ScanRecord } from '@/lib/scan/record';
import { forgetScan } from '@/store/scans';

interface Props {
  scan: ScanRecord;
  spoken: string;
  onDeleted?: () => void;
}

export function DeleteScan({ scan, spoken, onDeleted }: Props) {
  const palette = usePalette();
  const [isAsking, setAsking] = useState(false);
  const forget = async () => {
    if (await forgetScan(scan)) onDeleted?.();
  };
  return (
    <>
      <IconButton icon="trash-outline" spoken={spoken} color={palette.error} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          question="Delete this scan?"
          detail={`${scan.image ? 'Its photo is deleted too. ' : ''}This cannot be undone.`}
          action="Delete"
          onConfirm={forget}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
