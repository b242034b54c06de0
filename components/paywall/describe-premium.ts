import type { Entitlement } from '@/lib/premium';
import { writeDateTime } from '@/services/locale';

export const PLAN_NAMES = { trial: 'Your trial', yearly: 'Your yearly plan', lifetime: 'Your Lifetime purchase' };

export function describePremium({ kind, expiresAt }: Entitlement, premium: boolean): string {
  if (kind === 'none') return 'Unlock every tool and theme';
  if (!expiresAt) return 'Premium is yours for life';
  const end = writeDateTime(expiresAt);
  return `${PLAN_NAMES[kind]} ${premium ? 'runs until' : 'ended on'} ${end}`;
}
