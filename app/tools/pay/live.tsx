import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { Frame } from '@/components/frame/Frame';
import { LiveShift } from '@/components/pay/LiveShift';
import { Missing } from '@/components/pay/Missing';
import { Unread } from '@/components/pay/Unread';
import { usePayData } from '@/components/pay/use-pay-data';
import { readLiveShift } from '@/store/pay-reads';

export default function LiveShiftScreen() {
  const { job: jobId = '' } = useLocalSearchParams<{ job?: string }>();
  const { data, retry } = usePayData(useCallback(() => readLiveShift(jobId), [jobId]));
  return (
    <Frame title="Live Shift">
      {!data ? <Unread retry={retry} /> : data.job ? <LiveShift {...data} job={data.job} /> : <Missing what="job" />}
    </Frame>
  );
}
