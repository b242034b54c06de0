import { themeInForce } from '@/constants/themes';
import type { Tool } from '@/constants/tools';
import { isPremium, kindsOnOffer, type Entitlement, type PurchaseKind } from '@/lib/premium';
import { billing, BillingError, type Offer } from '@/services/billing';

import { createStore } from './create-store';
import { useSettings } from './settings';

interface PremiumState {
  /** Undefined until it has been read. */
  entitlement?: Entitlement;
  offers: Offer[];
  /** What the store is busy with. It can outlast the Paywall that asked for it. */
  pending?: PurchaseKind | 'restore';
}

export const useEntitlement = createStore<PremiumState>({ offers: [] });

const isPremiumNow = ({ entitlement }: PremiumState) => entitlement !== undefined && isPremium(entitlement, new Date());

export const hasPremium = () => isPremiumNow(useEntitlement.getState());
export const usePremium = () => useEntitlement(isPremiumNow);
export const useIsLocked = (tool: Tool) => !usePremium() && tool.premium;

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

const describeFailure = (error: unknown) => FAILURES[error instanceof BillingError ? error.reason : 'storage'];

/** This and the jobs below resolve to what went wrong, if anything did. */
export async function loadOffers(): Promise<string | undefined> {
  try {
    await loadEntitlement();
    useEntitlement.setState({ offers: await billing.getOffers() });
  } catch (error) {
    return describeFailure(error);
  }
}

async function unlock(pending: PremiumState['pending'], job: () => Promise<Entitlement>): Promise<string | undefined> {
  if (useEntitlement.getState().pending) return 'The store is still busy with your last request.';
  useEntitlement.setState({ pending });
  try {
    const entitlement = await job();
    const kinds = kindsOnOffer(entitlement);
    useEntitlement.setState(({ offers }) => ({
      entitlement,
      offers: offers.filter(({ kind }) => kinds.includes(kind)),
    }));
    if (!hasPremium()) return entitlement.kind === 'none' ? 'No purchase was found.' : 'That purchase has expired.';
  } catch (error) {
    return describeFailure(error);
  } finally {
    useEntitlement.setState({ pending: undefined });
  }
}

export const purchase = (kind: PurchaseKind) => unlock(kind, () => billing.purchase(kind));
export const restorePurchases = () => unlock('restore', () => billing.restore());
