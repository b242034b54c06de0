import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { Frame } from '@/components/Frame';
import { JobEditor } from '@/components/pay/JobEditor';
import { Missing } from '@/components/pay/Missing';
import { PayGate } from '@/components/pay/PayGate';
import { Unread } from '@/components/pay/Unread';
import { usePayData } from '@/components/pay/use-pay-data';
import { readJobToEdit } from '@/store/pay-reads';

/** Edits the job `id`, or a new one. */
export default function JobScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const read = useCallback(() => readJobToEdit(id), [id]);
  const { data, retry } = usePayData(read, { once: true });
  const job = data?.jobs.find((one) => one.id === id);
  return (
    <PayGate>
      <Frame title={id ? 'Job' : 'New job'}>
        {!data ? <Unread retry={retry} /> : id && !job ? <Missing what="job" /> : <JobEditor {...data} job={job} />}
      </Frame>
    </PayGate>
  );
}
