import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { Txt } from './Txt';

interface Props {
  question: string;
  detail: string;
  action: string;
  onConfirm: () => void;
  /** Called for either answer. */
  onClose: () => void;
}

/** Asks before something is destroyed. */
export function ConfirmDialog({ question, detail, action, onConfirm, onClose }: Props) {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Dialog title={question} onClose={onClose}>
      <Txt tone="textSoft">{detail}</Txt>
      <ButtonRow>
        <Button kind="soft" label="Cancel" onPress={onClose} />
        <Button kind="danger" label={action} onPress={confirm} />
      </ButtonRow>
    </Dialog>
  );
}
