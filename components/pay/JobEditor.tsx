import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { JOB_COLOURS } from '@/constants/pay';
import { jobFormOf, readJobForm, typedRules } from '@/lib/pay/job-form';
import { namesTakenFor } from '@/lib/pay/job-name';
import { usualCycle } from '@/lib/pay/period';
import { changedFields, editedFields, hasFields, rulesOn, THE_BEGINNING } from '@/lib/pay/rule-history';
import { UNSET_RULES, type PayRules } from '@/lib/pay/rules';
import type { Day, Job, RuleChange } from '@/lib/pay/types';
import { countOfShifts } from '@/lib/pay/wording';
import { deviceWeekStart } from '@/services/calendar';
import { deviceCurrency, deviceNumberStyle } from '@/services/locale';
import { removeJob, storeJob } from '@/store/pay';
import { usePremium } from '@/store/premium';

import { EditorPage } from './EditorPage';
import { JobFields } from './JobFields';
import { RuleChangeDialog } from './RuleChangeDialog';
import { RuleChanges } from './RuleChanges';
import { useEditor } from './use-editor';
import { useToday } from './use-clock';

const { decimalMark, groupMark } = deviceNumberStyle;

/** A stored job opens with today's rules. A new one takes the newest job's currency, and a colour that no job has. */
function firstForm(job: Job | undefined, jobs: Job[], today: Day) {
  const cycle = job?.cycle ?? usualCycle('week', today, deviceWeekStart);
  if (job) return jobFormOf({ ...job, cycle, rules: rulesOn(job.history, today) }, decimalMark);
  const { colour } = JOB_COLOURS.find((one) => jobs.every((other) => other.colour !== one.colour)) ?? JOB_COLOURS[0];
  const currency = rulesOn(jobs[jobs.length - 1]?.history ?? [], today).currency || deviceCurrency;
  return jobFormOf({ name: '', colour, cycle, rules: { ...UNSET_RULES, currency } }, decimalMark);
}

interface Props {
  /** Undefined for a new one. */
  job?: Job;
  jobs: Job[];
  shiftCount: number;
}

export function JobEditor({ job, jobs, shiftCount }: Props) {
  const premium = usePremium();
  const today = useToday();
  // The form shows the rules of this day, even if midnight passes while it is open.
  const [openedOn] = useState(today);
  const [form, setForm] = useState(() => firstForm(job, jobs, openedOn));
  const [history, setHistory] = useState(job?.history ?? []);
  const [hasTried, setTried] = useState(false);
  const [undated, setUndated] = useState<{ job: Job; fields: Partial<PayRules> }>();
  const { finish, refuseWith, refusal, discardDialog } = useEditor([form, history]);
  const read = readJobForm(form, groupMark, namesTakenFor(job?.id, jobs));

  function store(edited: Job) {
    setUndated(undefined);
    void finish(() => storeJob(edited));
  }

  function save() {
    setTried(true);
    if (!read.ok) return refuseWith(`Not saved. ${read.summary}.`);
    const { rules, ...details } = read.job;
    if (!job) {
      const createdAt = new Date().toISOString();
      return store({ id: randomUUID(), createdAt, ...details, history: [{ from: THE_BEGINNING, rules }] });
    }
    const edited = { ...job, ...details, history };
    const fields = editedFields(rulesOn(history, openedOn), rules);
    if (hasFields(fields) || history !== job.history) setUndated({ job: edited, fields });
    else store(edited);
  }

  function removeChange(change: RuleChange) {
    const rest = history.filter((other) => other !== change);
    const restored = changedFields(rulesOn(history, openedOn), rulesOn(rest, openedOn));
    setHistory(rest);
    setForm({ ...form, ...typedRules(restored, decimalMark) });
  }

  const removal = job && {
    label: 'Delete job',
    question: `Delete “${job.name}”?`,
    detail: `${shiftCount > 0 ? `Its ${countOfShifts(shiftCount)} will be deleted too. ` : ''}This cannot be undone.`,
    onConfirm: () => finish(() => removeJob(job.id)),
  };

  return (
    <EditorPage refusal={refusal} {...(premium && { onSave: save, removal })}>
      <JobFields
        {...{ form, today }}
        errors={hasTried && !read.ok ? read.errors : {}}
        disabled={!premium}
        onChange={(change) => setForm((before) => ({ ...before, ...change }))}
      />
      <RuleChanges history={history} onRemove={premium ? removeChange : undefined} />
      {undated && <RuleChangeDialog {...undated} today={today} onApply={store} onClose={() => setUndated(undefined)} />}
      {discardDialog}
    </EditorPage>
  );
}
