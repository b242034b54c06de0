import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useOneJob } from '@/components/controls/Tap';
import { goBack } from '@/components/frame/Header';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import type { Verdict } from '@/lib/verdict';

import { useRefusal } from './use-refusal';

/** What both editors do around their `form`: ask before changes to it are lost, and store it and then leave. */
export function useEditor(form: unknown) {
  const text = JSON.stringify(form);
  const [opened] = useState(text);
  const [isLeaving, setLeaving] = useState(false);
  const [blocked, setBlocked] = useState<{ repeat: () => void }>();
  const [refusal, refuseWith] = useRefusal(text);
  const [run] = useOneJob();
  const allowLeaving = usePreventRemove(text !== opened && !isLeaving, setBlocked);

  const finish = (store: () => Promise<Verdict>) =>
    run(async () => {
      if (isLeaving) return;
      const verdict = await store();
      if (!verdict.ok) return refuseWith(verdict.message);
      setLeaving(true);
      allowLeaving();
      goBack();
    });

  const discardDialog = blocked && (
    <ConfirmDialog
      question="Discard your changes?"
      detail="They have not been saved."
      action="Discard"
      onClose={() => setBlocked(undefined)}
      onConfirm={() => {
        setLeaving(true);
        blocked.repeat();
      }}
    />
  );

  return { finish, refuseWith, refusal, discardDialog };
}
