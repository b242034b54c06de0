import type { Entitlement } from '@/lib/premium';
import { deviceLanguage } from '@/services/locale';

export function describePremium({ kind, expiresAt }: Entitlement, premium: boolean): string {
  if (!expiresAt) return kind === 'lifetime' ? 'Premium is yours for life' : 'Unlock every tool and theme';
  const end = new Date(expiresAt).toLocaleString(deviceLanguage, { dateStyle: 'medium', timeStyle: 'short' });
  return `${kind === 'trial' ? 'Your trial' : 'Your yearly plan'} ${premium ? 'runs until' : 'ended on'} ${end}`;
}
