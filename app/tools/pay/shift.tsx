import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { Frame } from '@/components/frame/Frame';
import { NoJobs } from '@/components/pay/JobList';
import { Missing } from '@/components/pay/Missing';
import { ShiftEditor } from '@/components/pay/ShiftEditor';
import { Unread } from '@/components/pay/Unread';
import { usePayData } from '@/components/pay/use-pay-data';
import { readShiftToEdit } from '@/store/pay-reads';

/** Edits the shift `id`, or a new one on `date` and in `job`. */
export default function ShiftScreen() {
  const { id, date, job } = useLocalSearchParams<{ id?: string; date?: string; job?: string }>();
  const read = useCallback(() => readShiftToEdit(id, job), [id, job]);
  const { data, retry } = usePayData(read, { once: true });

  function content() {
    if (!data) return <Unread retry={retry} />;
    if (id && !data.shift) return <Missing what="shift" />;
    return data.firstJob ? <ShiftEditor {...data} firstJob={data.firstJob} date={date} /> : <NoJobs />;
  }

  return (
    <Frame title={id ? 'Shift' : 'New shift'} scrolls={false}>
      {content()}
    </Frame>
  );
}
