import { themeInForce } from '@/constants/themes';
import { isPremium, type Entitlement, type PurchaseKind } from '@/lib/premium';
import { billing, BillingError, type Offer } from '@/services/billing';

import { createStore } from './create-store';
import { useSettings } from './settings';

interface PremiumState {
  /** Undefined until it has been read. */
  entitlement?: Entitlement;
  offers: Offer[];
}

export const useEntitlement = createStore<PremiumState>({ offers: [] });

const isPremiumNow = ({ entitlement }: PremiumState) => entitlement !== undefined && isPremium(entitlement, new Date());

export const hasPremium = () => isPremiumNow(useEntitlement.getState());
export const usePremium = () => useEntitlement(isPremiumNow);

const chosenTheme = (settings: { themeId: number }) => settings.themeId;

export const useThemeId = () => themeInForce(useSettings(chosenTheme), usePremium());

export async function loadEntitlement(): Promise<void> {
  useEntitlement.setState({ entitlement: await billing.getEntitlement() });
}

const FAILURES = {
  cancelled: 'The purchase was cancelled.',
  network: 'The store could not be reached. Check your connection.',
  storage: 'Purchases cannot be read or saved. If the app is open twice, close the other one.',
};

/** Resolves to what went wrong, if anything did. */
async function shop(job: () => Promise<Entitlement>): Promise<string | undefined> {
  try {
    useEntitlement.setState({ entitlement: await job() });
    useEntitlement.setState({ offers: await billing.getOffers() });
  } catch (error) {
    return FAILURES[error instanceof BillingError ? error.reason : 'storage'];
  }
}

async function unlock(job: () => Promise<Entitlement>): Promise<string | undefined> {
  const failure = await shop(job);
  if (failure || hasPremium()) return failure;
  return useEntitlement.getState().entitlement?.kind === 'none'
    ? 'No purchase was found.'
    : 'That purchase has expired.';
}

export const loadOffers = () => shop(() => billing.getEntitlement());
export const purchase = (kind: PurchaseKind) => unlock(() => billing.purchase(kind));
export const restorePurchases = () => unlock(() => billing.restore());
