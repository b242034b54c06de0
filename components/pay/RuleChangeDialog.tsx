import { useCallback, useMemo, useState } from 'react';

import { AnswerLine, AnswerPanel } from '@/components/content/AnswerPanel';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Pills } from '@/components/controls/Pills';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { Dialog } from '@/components/overlays/Dialog';
import { dayProblem } from '@/lib/pay/days';
import { changesPassed, hasFields, THE_BEGINNING, withRuleChange } from '@/lib/pay/rule-history';
import type { PayRules } from '@/lib/pay/rules';
import type { Money } from '@/lib/pay/shift-changes';
import type { Day, Job } from '@/lib/pay/types';
import { countOfShifts, describeDate } from '@/lib/pay/wording';
import { readRuleEffect } from '@/store/pay-reads';

import { Unread } from './Unread';
import { usePayData } from './use-pay-data';
import { usePayFigures } from './use-pay-figures';

const STARTS = [
  { value: 'date', label: 'A date' },
  { value: 'beginning', label: 'The beginning' },
] as const;

const LATER_CHANGES = [
  { value: 'keep', label: 'Keep that' },
  { value: 'replace', label: 'Replace it' },
] as const;

interface Props {
  /** As edited, but for `fields`. */
  job: Job;
  /** Those that still need a date. There are none if the edit only removes an earlier change. */
  fields: Partial<PayRules>;
  today: Day;
  onApply: (job: Job) => void;
  onClose: () => void;
}

/** Asks from when new rules hold, and shows what that does to stored shifts before anything is saved. */
export function RuleChangeDialog({ job, fields, today, onApply, onClose }: Props) {
  const figures = usePayFigures();
  const [start, setStart] = useState<(typeof STARTS)[number]['value']>('date');
  const [date, setDate] = useState(today);
  const [later, setLater] = useState<(typeof LATER_CHANGES)[number]['value']>('keep');
  const problem = start === 'date' ? dayProblem(date) : undefined;
  const from = start === 'beginning' ? THE_BEGINNING : problem ? today : date;
  const through = later === 'replace' ? today : from;
  const dated = useMemo(
    () => ({ ...job, history: withRuleChange(job.history, { from, rules: fields }, through) }),
    [job, fields, from, through],
  );
  const {
    data,
    latest: effect,
    retry,
  } = usePayData(
    useCallback(() => readRuleEffect(dated), [dated]),
    { once: true },
  );
  const passed = changesPassed(job.history, { from, rules: fields }, today).map((one) => describeDate(one.from));
  const sum = (totals: Money[]) => totals.map(({ amount, currency }) => figures.money(amount, currency)).join(' + ');
  const needsDate = hasFields(fields);

  return (
    <Dialog title={needsDate ? 'From when?' : 'Go back to the earlier pay?'} onClose={onClose}>
      {needsDate && <Pills label="From" options={STARTS} value={start} onChange={setStart} />}
      {needsDate && start === 'date' && (
        <DateTimeField
          mode="date"
          label="First day"
          hint="Earlier shifts keep their pay."
          value={date}
          error={problem}
          onChange={setDate}
        />
      )}
      {passed.length > 0 && (
        <>
          <Txt kind="strong">Also changed from {passed.join(' and from ')}</Txt>
          <Pills label="The later change" options={LATER_CHANGES} value={later} onChange={setLater} />
        </>
      )}
      {!effect ? (
        <Unread retry={retry} />
      ) : effect.count === 0 ? (
        <AnswerPanel caption="Touches no shifts so far" />
      ) : (
        <AnswerPanel caption={`Touches ${countOfShifts(effect.count)}`}>
          <AnswerLine label="Before" figure={sum(effect.before)} />
          <AnswerLine label="After" figure={sum(effect.after)} />
        </AnswerPanel>
      )}
      <ButtonRow>
        <Button kind="soft" label="Cancel" onPress={onClose} />
        <Button label="Apply" disabled={!data || !!problem} onPress={() => onApply(dated)} />
      </ButtonRow>
    </Dialog>
  );
}
