import { router } from 'expo-router';

import { BlankSlate } from '@/components/content/BlankSlate';
import { Button } from '@/components/controls/Button';

/** For a link to a job or shift that is not stored. */
export function Missing({ what }: { what: 'job' | 'shift' }) {
  return (
    <BlankSlate icon="search-outline" title={`No such ${what}`} hint="It may have been deleted.">
      <Button label="Show jobs" onPress={() => router.dismissTo('/tools/pay')} />
    </BlankSlate>
  );
}
