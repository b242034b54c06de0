import type { Entitlement } from '@/lib/premium';
import { writeDateTime } from '@/services/locale';

export function describePremium({ kind, expiresAt }: Entitlement, premium: boolean): string {
  if (!expiresAt) return kind === 'lifetime' ? 'Premium is yours for life' : 'Unlock every tool and theme';
  const end = writeDateTime(expiresAt);
  return `${kind === 'trial' ? 'Your trial' : 'Your yearly plan'} ${premium ? 'runs until' : 'ended on'} ${end}`;
}
