import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { Frame } from '@/components/Frame';
import { NoJobs } from '@/components/pay/JobList';
import { Missing } from '@/components/pay/Missing';
import { PayGate } from '@/components/pay/PayGate';
import { ShiftEditor } from '@/components/pay/ShiftEditor';
import { Unread } from '@/components/pay/Unread';
import { usePayData } from '@/components/pay/use-pay-data';
import { readShiftToEdit } from '@/store/pay-reads';

/** Edits the shift `id`, or a new one on `date`. */
export default function ShiftScreen() {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  const read = useCallback(() => readShiftToEdit(id), [id]);
  const { data, retry } = usePayData(read, { once: true });

  function content() {
    if (!data) return <Unread retry={retry} />;
    if (id && !data.shift) return <Missing what="shift" />;
    return data.firstJob ? <ShiftEditor {...data} firstJob={data.firstJob} date={date} /> : <NoJobs />;
  }

  return (
    <PayGate>
      <Frame title={id ? 'Shift' : 'New shift'}>{content()}</Frame>
    </PayGate>
  );
}
