import { router } from 'expo-router';
import { useCallback } from 'react';

import { BlankSlate } from '@/components/content/BlankSlate';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { readJobCards } from '@/store/pay-reads';
import { usePremium } from '@/store/premium';

import { JobCard } from './JobCard';
import { openShifts } from './links';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { Unread } from './Unread';
import { useToday } from './use-clock';
import { usePayData } from './use-pay-data';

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

export function JobList() {
  const premium = usePremium();
  const today = useToday();
  const { latest: cards, retry } = usePayData(useCallback(() => readJobCards(today), [today]));
  if (!cards) return <Unread retry={retry} />;
  if (cards.length === 0) return <NoJobs />;
  return (
    <>
      <ReadOnlyNotice />
      {cards.map((sheets) => (
        <JobCard key={sheets.week.job.id} {...sheets} />
      ))}
      <ButtonRow>
        <Button kind="soft" icon="calendar-outline" label="Shifts" onPress={() => openShifts()} />
        {premium && addJob}
      </ButtonRow>
    </>
  );
}
