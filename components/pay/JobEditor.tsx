import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Txt } from '@/components/Txt';
import { JOB_COLOURS } from '@/constants/pay';
import { blankJobForm, jobFormOf, readJobForm } from '@/lib/pay/job-form';
import { sameRules } from '@/lib/pay/rules';
import type { Job } from '@/lib/pay/types';
import { deviceCurrency, deviceNumberStyle } from '@/services/locale';
import { removeJob, storeJob } from '@/store/pay';
import { usePremium } from '@/store/premium';

import { CORRECT_FIELDS, EditorFooter } from './EditorFooter';
import { JobFields } from './JobFields';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { useEditor } from './use-editor';

const { decimalMark } = deviceNumberStyle;

/** In the currency of the newest job, and in a colour that no job has. */
function formForNewJob(jobs: Job[]) {
  const { colour } = JOB_COLOURS.find((one) => jobs.every((job) => job.colour !== one.colour)) ?? JOB_COLOURS[0];
  return blankJobForm(jobs[jobs.length - 1]?.rules.currency ?? deviceCurrency, colour);
}

interface Props {
  /** Undefined for a new one. */
  job?: Job;
  jobs: Job[];
  shiftCount: number;
}

export function JobEditor({ job, jobs, shiftCount }: Props) {
  const premium = usePremium();
  const [form, setForm] = useState(() => (job ? jobFormOf(job, decimalMark) : formForNewJob(jobs)));
  const [hasTried, setTried] = useState(false);
  const [changed, setChanged] = useState<Job>();
  const { finish, refuseWith, refusal, discardDialog } = useEditor(form);
  const read = readJobForm(form, decimalMark);
  const shifts = shiftCount === 1 ? '1 shift' : `${shiftCount} shifts`;

  function store(edited: Job, appliesToShifts: boolean) {
    setChanged(undefined);
    void finish(() => storeJob(edited, appliesToShifts));
  }

  function save() {
    setTried(true);
    if (!read.ok) return refuseWith(CORRECT_FIELDS);
    const edited = { ...(job ?? { id: randomUUID(), createdAt: new Date().toISOString() }), ...read.job };
    if (job && shiftCount > 0 && !sameRules(job.rules, edited.rules)) setChanged(edited);
    else store(edited, false);
  }

  const removal = job && {
    label: 'Delete job',
    question: `Delete “${job.name}”?`,
    detail: `${shiftCount > 0 ? `Its ${shifts} will be deleted too. ` : ''}This cannot be undone.`,
    onConfirm: () => finish(() => removeJob(job.id)),
  };

  return (
    <>
      <ReadOnlyNotice />
      <JobFields
        form={form}
        errors={hasTried && !read.ok ? read.errors : {}}
        disabled={!premium}
        onChange={(change) => setForm((before) => ({ ...before, ...change }))}
      />
      {premium && <EditorFooter refusal={refusal} onSave={save} removal={removal} />}
      {changed && (
        <Dialog title="Which shifts take the new rules?" onClose={() => setChanged(undefined)}>
          <Txt tone="textSoft">
            This job has {shifts} priced with earlier rules. Reprice only if those rules were a mistake.
          </Txt>
          <Button label="Only new shifts" onPress={() => store(changed, false)} />
          <Button kind="soft" label="Existing shifts too" onPress={() => store(changed, true)} />
          <Button kind="soft" label="Cancel" onPress={() => setChanged(undefined)} />
        </Dialog>
      )}
      {discardDialog}
    </>
  );
}
