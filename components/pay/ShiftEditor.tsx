import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { PickerField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { deviceZone } from '@/lib/pay/device-zone';
import { newShiftForm, noteProblem, readCopies, shiftFormOf } from '@/lib/pay/shift-form';
import { readShiftForm, type ShiftForm } from '@/lib/pay/shift-reading';
import type { Day, Job, Shift } from '@/lib/pay/types';
import { countOfShifts, describeZone } from '@/lib/pay/wording';
import { removeShift, storeShift } from '@/store/pay';
import { usePremium } from '@/store/premium';
import { showShifts } from '@/store/shifts-view';

import { BreakFields } from './BreakFields';
import { DayPicker } from './DayPicker';
import { EditorPage } from './EditorPage';
import { IntervalFields } from './IntervalFields';
import { ShiftPreview } from './ShiftPreview';
import { useEditor } from './use-editor';
import { useClock } from './use-clock';

interface Props {
  /** Undefined for a new one, which starts out on `date`, in `firstJob`, like that job's shift in `lastAdded`. */
  shift?: Shift;
  date?: string;
  firstJob: Job;
  lastAdded: Shift[];
  jobs: Job[];
}

export function ShiftEditor({ shift, date, firstJob, lastAdded, jobs }: Props) {
  const premium = usePremium();
  const now = useClock(shift?.end === null);
  const usualForm = (id: string, day?: string) =>
    newShiftForm(
      day,
      deviceZone(),
      now,
      lastAdded.find((last) => last.jobId === id),
    );
  const [form, setForm] = useState(() => (shift ? shiftFormOf(shift) : usualForm(firstJob.id, date)));
  const [jobId, setJobId] = useState(shift?.jobId ?? firstJob.id);
  const [note, setNote] = useState(shift?.note ?? '');
  const [ticked, setTicked] = useState<Day[]>();
  const copyDays = ticked?.filter((day) => day !== form.date) ?? [];
  const { finish, refuseWith, refusal, discardDialog } = useEditor([form, jobId, note, copyDays]);

  const change = (fields: Partial<ShiftForm>) => setForm((before) => ({ ...before, ...fields }));
  const reading = readShiftForm(form, now);
  const { times } = reading;
  const { end } = form;
  const job = jobs.find(({ id }) => id === jobId) ?? firstJob;
  const canEnd = premium || form.isRunning;
  const zoneName = describeZone(reading.start.at ?? now, form.zone);

  /** Times that a new shift took from one job, and that nobody has touched, give way to the other job's. */
  function changeJob(id: string) {
    if (!shift && JSON.stringify(form) === JSON.stringify(usualForm(jobId, form.date)))
      setForm(usualForm(id, form.date));
    setJobId(id);
  }

  function save() {
    if (!times || noteProblem(note)) return refuseWith(`Not saved. ${reading.problem ?? 'The note is too long'}.`);
    const read = readCopies(form, copyDays, now);
    if (!read.ok) return refuseWith(read.message);
    const entry = { ...times, id: shift?.id ?? randomUUID(), jobId, note: note.trim() };
    const copies = read.copies.map((copy) => ({ ...copy, id: randomUUID(), jobId, note: '' }));
    void finish(async () => {
      const verdict = await storeShift(entry, shift, copies);
      const around = times.start === shift?.start ? copyDays[0] : form.date;
      if (verdict.ok) showShifts({ jobId, ...(around && { around }) });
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
    <EditorPage
      refusal={refusal}
      saveLabel={copyDays.length > 0 ? `Save ${countOfShifts(copyDays.length + 1)}` : undefined}
      onSave={canEnd ? save : undefined}
      removal={premium ? removal : undefined}
    >
      <Panel>
        <PickerField
          label="Job"
          options={jobs.map(({ id, name }) => ({ value: id, label: name }))}
          value={jobId}
          onChange={changeJob}
          disabled={!premium}
        />
        <DateTimeField
          mode="date"
          label="Date"
          value={form.date}
          disabled={!premium}
          onChange={(day) => change({ date: day })}
        />
        <IntervalFields
          {...{ reading, now }}
          interval={form}
          shift={form}
          editable={{ start: premium, end: canEnd }}
          onChange={change}
        />
        {!!zoneName && <Txt kind="hint">In {zoneName}, where this shift was entered.</Txt>}
        {canEnd && end && end.daysLater === undefined && (
          <Button
            kind="soft"
            label="Lasts 24 hours or more"
            onPress={() => change({ end: { ...end, daysLater: 1 } })}
          />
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
      <BreakFields
        {...{ reading, now }}
        shift={form}
        stored={shift}
        editable={premium}
        onChange={(breaks) => change({ breaks })}
      />
      {ticked ? (
        <DayPicker own={form.date} chosen={copyDays} onChange={setTicked} />
      ) : (
        premium &&
        !form.isRunning && (
          <Button kind="soft" icon="copy-outline" label="Copy to other days" onPress={() => setTicked([])} />
        )
      )}
      {times && <ShiftPreview {...{ times, job, now }} stored={shift} />}
      {discardDialog}
    </EditorPage>
  );
}
