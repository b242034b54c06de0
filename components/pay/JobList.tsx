import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { BlankSlate } from '@/components/BlankSlate';
import { usePremium } from '@/store/premium';
import { showShiftsAround } from '@/store/shifts-view';

import { JobCard } from './JobCard';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { Unread } from './Unread';
import { useTimesheet } from './use-timesheet';

const addJob = <Button icon="add-outline" label="Add job" onPress={() => router.navigate('/tools/pay/job')} />;

export function NoJobs() {
  return (
    <BlankSlate
      icon="briefcase-outline"
      title="Add your first job"
      hint="Set its rates once, and every shift is priced."
    >
      {addJob}
    </BlankSlate>
  );
}

function openShifts() {
  showShiftsAround(null);
  router.navigate('/tools/pay/shifts');
}

export function JobList() {
  const premium = usePremium();
  const { sheet, retry, totals } = useTimesheet('week', null);
  if (!sheet) return <Unread retry={retry} />;
  if (sheet.jobs.length === 0) return <NoJobs />;
  return (
    <>
      <ReadOnlyNotice />
      {sheet.jobs.map((job) => (
        <JobCard
          key={job.id}
          job={job}
          totals={totals.filter(({ jobId }) => jobId === job.id)}
          running={sheet.running.find(({ shift }) => shift.jobId === job.id)?.shift}
        />
      ))}
      <ButtonRow>
        <Button kind="soft" icon="calendar-outline" label="Shifts" onPress={openShifts} />
        {premium && addJob}
      </ButtonRow>
    </>
  );
}
