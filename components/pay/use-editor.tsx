import { usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { goBack } from '@/components/Header';
import type { Verdict } from '@/lib/pay/types';

/**
 * What both editors do around their `draft`: ask before changes to it are lost, store once however often a button is
 * tapped, and then leave, or else keep the refusal until the draft changes.
 */
export function useEditor(draft: unknown) {
  const text = JSON.stringify(draft);
  const [opened] = useState(text);
  const [isLeaving, setLeaving] = useState(false);
  const [blocked, setBlocked] = useState<{ repeat: () => void }>();
  const [refusal, setRefusal] = useState<{ text: string; message: string }>();
  const isBusy = useRef(false);
  const allowLeaving = usePreventRemove(text !== opened && !isLeaving, setBlocked);

  const refuseWith = (message: string) => setRefusal({ text, message });

  async function finish(store: () => Promise<Verdict>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    const verdict = await store();
    if (!verdict.ok) {
      isBusy.current = false;
      return refuseWith(verdict.message);
    }
    setLeaving(true);
    allowLeaving();
    goBack();
  }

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

  return { finish, refuseWith, refusal: refusal?.text === text ? refusal.message : undefined, discardDialog };
}
