import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';

export const CORRECT_FIELDS = 'Not saved. Correct the marked fields above.';

interface Props {
  refusal?: string;
  onSave?: () => void;
  removal?: { label: string; question: string; detail: string; onConfirm: () => void };
}

/** Save and Delete, each where it is allowed, under the reason that the last try failed. */
export function EditorFooter({ refusal, onSave, removal }: Props) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      {!!refusal && <Notice text={refusal} />}
      {onSave && <Button label="Save" onPress={onSave} />}
      {removal && <Button kind="danger" icon="trash-outline" label={removal.label} onPress={() => setAsking(true)} />}
      {removal && isAsking && <ConfirmDialog {...removal} action="Delete" onClose={() => setAsking(false)} />}
    </>
  );
}
