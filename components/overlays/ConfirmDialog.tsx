import type { ReactNode } from 'react';

import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';

import { Dialog } from './Dialog';

interface Props {
  question: string;
  detail: string;
  action: string;
  /** Of the action's button. */
  kind?: 'danger' | 'main';
  onConfirm: () => void;
  /** Called for either answer. */
  onClose: () => void;
  /** Shown under the detail. */
  children?: ReactNode;
}

/** Asks before something is destroyed or bought. */
export function ConfirmDialog({ question, detail, action, kind = 'danger', onConfirm, onClose, children }: Props) {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Dialog title={question} onClose={onClose}>
      <Txt tone="textSoft">{detail}</Txt>
      {children}
      <ButtonRow>
        <Button kind="soft" label="Cancel" onPress={onClose} />
        <Button kind={kind} label={action} onPress={confirm} />
      </ButtonRow>
    </Dialog>
  );
}
