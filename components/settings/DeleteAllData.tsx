import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { deleteAllData } from '@/store/wipe';

export function DeleteAllData() {
  const [stage, setStage] = useState<'idle' | 'asking' | 'done' | 'failed'>('idle');
  const wipe = () =>
    deleteAllData().then(
      () => setStage('done'),
      () => setStage('failed'),
    );
  return (
    <>
      {stage === 'done' && <Notice kind="info" text="All data was deleted." />}
      {stage === 'failed' && (
        <Notice text="Some data could not be deleted. If the app is open twice, close the other one and try again." />
      )}
      <Button kind="danger" icon="trash-outline" label="Delete all data" onPress={() => setStage('asking')} />
      {stage === 'asking' && (
        <ConfirmDialog
          question="Delete all data?"
          detail="This deletes your history, jobs, shifts, scans and their photos, exchange rates, settings, the install ID and the premium record, and clears the widget and the watch. It cannot be undone."
          action="Delete everything"
          onConfirm={wipe}
          onClose={() => setStage('idle')}
        />
      )}
    </>
  );
}
