import { useState } from 'react';
import { Platform } from 'react-native';

import { Notice } from '@/components/content/Notice';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { useOneJob } from '@/components/controls/Tap';
import { usePassing } from '@/components/hooks/use-passing';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { PLAN_NAMES } from '@/components/paywall/describe-premium';
import { useEntitlement, usePremium } from '@/store/premium';
import { deleteAllData } from '@/store/wipe';

const NOTICE_MS = 5000;

export function DeleteAllData() {
  const premium = usePremium();
  const kind = useEntitlement(({ entitlement }) => entitlement?.kind ?? 'none');
  const [run, isBusy] = useOneJob();
  const [stage, setStage] = useState<'idle' | 'asking' | 'failed'>('idle');
  const [news, setNews] = usePassing(NOTICE_MS);
  const wipe = () =>
    deleteAllData().then(
      () => setNews('All data was deleted.'),
      () => setStage('failed'),
    );
  return (
    <>
      {news && <Notice kind="info" text={news} />}
      {stage === 'failed' && (
        <Notice text="Some data could not be deleted. If the app is open twice, close the other one and try again." />
      )}
      <Button
        kind="danger"
        icon="trash-outline"
        label="Delete all data"
        busy={isBusy}
        onPress={() => setStage('asking')}
      />
      {stage === 'asking' && (
        <ConfirmDialog
          question="Delete all data?"
          detail="This deletes your history, jobs, shifts, scans and their photos, exchange rates, the last loan, settings and the install ID, and clears the widget and the watch. It cannot be undone."
          action="Delete everything"
          onConfirm={() => run(wipe)}
          onClose={() => setStage('idle')}
        >
          {Platform.OS === 'ios' && <Txt tone="textSoft">Backups made earlier keep their copy.</Txt>}
          {premium && kind !== 'none' && (
            <Notice kind="warning" text={`Premium goes too. ${PLAN_NAMES[kind]} is deleted and cannot be restored.`} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
