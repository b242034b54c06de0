import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { afterPurchase, type Entitlement, type PurchaseKind } from '@/lib/premium';
import { writeDateTime } from '@/services/locale';

import { describePremium } from './describe-premium';

interface Props {
  /** It is in force. */
  owned: Entitlement;
  kind: PurchaseKind;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks an owner before anything more is bought. */
export function ConfirmExtension({ owned, kind, ...answers }: Props) {
  const { expiresAt } = afterPurchase(owned, kind, new Date());
  const outcome = expiresAt ? `run until ${writeDateTime(expiresAt)}` : 'never end';
  return (
    <ConfirmDialog
      kind="main"
      question={expiresAt ? 'Add a year of Premium?' : 'Change to Lifetime?'}
      detail={`${describePremium(owned, true)}. After this, Premium will ${outcome}.`}
      action={expiresAt ? 'Buy a year' : 'Buy Lifetime'}
      {...answers}
    />
  );
}
