import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { Frame } from '@/components/frame/Frame';
import { JobEditor } from '@/components/pay/JobEditor';
import { Missing } from '@/components/pay/Missing';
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
    <Frame title={id ? 'Job' : 'New job'} scrolls={false}>
      {!data ? <Unread retry={retry} /> : id && !job ? <Missing what="job" /> : <JobEditor {...data} job={job} />}
    </Frame>
  );
}
