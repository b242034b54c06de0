import { useEffect } from 'react';

import { Notice } from '@/components/content/Notice';
import { loadScans, useScans } from '@/store/scans';

/** Reads the scans, and shows what storage failed to do. */
export function StorageNotice() {
  const problem = useScans((state) => state.problem);
  const isLoaded = useScans((state) => state.scans !== undefined);
  useEffect(() => {
    if (!isLoaded) void loadScans();
  }, [isLoaded]);
  return problem && <Notice text={problem} action={isLoaded ? undefined : { label: 'Retry', onPress: loadScans }} />;
}
