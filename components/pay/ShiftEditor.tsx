import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { TextField } from '@/components/TextField';
import { PickerField } from '@/components/PickerField';
import { useNow } from '@/components/use-now';
import {
  blankShiftForm,
  endDateOf,
  noteProblem,
  readShiftForm,
  shiftFormOf,
  type ShiftForm,
} from '@/lib/pay/shift-form';
import type { Job, Shift } from '@/lib/pay/types';
import { removeShift, storeShift } from '@/store/pay';
import { usePremium } from '@/store/premium';
import { showShiftsAround } from '@/store/shifts-view';

import { BreakFields } from './BreakFields';
import { CORRECT_FIELDS, EditorFooter } from './EditorFooter';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { ShiftPreview } from './ShiftPreview';
import { SpanFields } from './SpanFields';
import { useEditor } from './use-editor';

interface Props {
  /** Undefined for a new one, which starts out on `date` and with `firstJob`. */
  shift?: Shift;
  date?: string;
  firstJob: Job;
  jobs: Job[];
}

export function ShiftEditor({ shift, date, firstJob, jobs }: Props) {
  const premium = usePremium();
  const now = useNow(shift?.end === null ? 1000 : 60_000).getTime();
  const [form, setForm] = useState(() => (shift ? shiftFormOf(shift) : blankShiftForm(date, now)));
  const [jobId, setJobId] = useState(shift?.jobId ?? firstJob.id);
  const [note, setNote] = useState(shift?.note ?? '');
  const { finish, refuseWith, refusal, discardDialog } = useEditor([form, jobId, note]);

  const change = (fields: Partial<ShiftForm>) => setForm((before) => ({ ...before, ...fields }));
  const read = readShiftForm(form, now);
  const errors = read.ok ? {} : read.errors;
  const job = jobs.find(({ id }) => id === jobId) ?? firstJob;
  const canEnd = premium || shift?.end === null;

  function save() {
    if (!read.ok || noteProblem(note)) return refuseWith(CORRECT_FIELDS);
    void finish(async () => {
      const verdict = await storeShift(
        { ...read.times, id: shift?.id ?? randomUUID(), jobId, note: note.trim() },
        shift,
      );
      if (verdict.ok && read.times.start !== shift?.start) showShiftsAround(read.times.start);
      return verdict;
    });
  }

  const removal = shift && {
    label: 'Delete shift',
    question: 'Delete this shift?',
    detail: 'This cannot be undone.',
    onConfirm: () => finish(() => removeShift(shift.id)),
  };

  return (
    <>
      <ReadOnlyNotice />
      <Panel>
        <PickerField
          label="Job"
          options={jobs.map(({ id, name }) => ({ value: id, label: name }))}
          value={jobId}
          onChange={setJobId}
          disabled={!premium}
        />
        <SpanFields
          span={form}
          shift={form}
          errors={errors}
          editable={{ start: premium, end: canEnd }}
          onChange={change}
        />
        {canEnd && form.end !== null && form.endDate === null && (
          <Button kind="soft" label="Ends on another day" onPress={() => change({ endDate: endDateOf(form, form) })} />
        )}
        <TextField
          label="Note"
          multiline
          readOnly={!premium}
          value={note}
          error={noteProblem(note)}
          onChangeText={setNote}
        />
      </Panel>
      <BreakFields shift={form} errors={errors.breaks} editable={premium} onChange={(breaks) => change({ breaks })} />
      {read.ok && <ShiftPreview times={read.times} job={job} stored={shift} now={now} />}
      <EditorFooter
        refusal={refusal}
        onSave={premium || (canEnd && form.end !== null) ? save : undefined}
        removal={premium ? removal : undefined}
      />
      {discardDialog}
    </>
  );
}
