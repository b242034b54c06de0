/** What is owned, and until when. The first screen needs this, so it loads no date library. */

export type PurchaseKind = 'trial' | 'yearly' | 'lifetime';

export interface Entitlement {
  /** As of `checkedAt`. Ask `isPremium` for any other moment. */
  premium: boolean;
  kind: PurchaseKind | 'none';
  expiresAt: string | null;
  checkedAt: string;
}

const TRIAL_MS = 72 * 3_600_000;

export function isPremium({ kind, expiresAt }: Pick<Entitlement, 'kind' | 'expiresAt'>, now: Date): boolean {
  return kind === 'lifetime' || (expiresAt !== null && now < new Date(expiresAt));
}

/** What is owned, as it stands at `now`. */
export function checked(owned: Pick<Entitlement, 'kind' | 'expiresAt'> | undefined, now: Date): Entitlement {
  const { kind, expiresAt } = owned ?? { kind: 'none', expiresAt: null };
  return { premium: isPremium({ kind, expiresAt }, now), kind, expiresAt, checkedAt: now.toISOString() };
}

/** The trial is for those who never had premium, and a lifetime owner needs nothing more. */
export function kindsOnOffer({ kind }: Entitlement): PurchaseKind[] {
  if (kind === 'lifetime') return [];
  return kind === 'none' ? ['trial', 'yearly', 'lifetime'] : ['yearly', 'lifetime'];
}

/** Never shortens what is owned: a kind that is not on offer changes nothing, and a year starts when the time owned ends. */
export function afterPurchase(owned: Entitlement, kind: PurchaseKind, now: Date): Entitlement {
  if (!kindsOnOffer(owned).includes(kind)) return checked(owned, now);
  if (kind === 'lifetime') return checked({ kind, expiresAt: null }, now);
  const end = new Date(owned.expiresAt && isPremium(owned, now) ? owned.expiresAt : now);
  if (kind === 'trial') end.setTime(end.getTime() + TRIAL_MS);
  else end.setFullYear(end.getFullYear() + 1);
  return checked({ kind, expiresAt: end.toISOString() }, now);
}
