/** A stand-in for Billing that can be told to succeed, be cancelled, lose the network or return an expired entitlement. */
import { afterPurchase, checked, kindsOnOffer } from '@/lib/premium';

const { BillingError } = jest.requireActual('@/services/billing');

export { BillingError };
export const shop = { behaviour: 'succeed', owned: undefined };

const getEntitlement = async () => checked(shop.owned, new Date());

async function answer(entitlement) {
  if (shop.behaviour === 'cancelled' || shop.behaviour === 'network') throw new BillingError(shop.behaviour);
  if (shop.behaviour === 'expired') return checked({ kind: 'yearly', expiresAt: '2020-01-01T00:00:00Z' }, new Date());
  return (shop.owned = entitlement);
}

export const billing = {
  getOffers: async () => kindsOnOffer(await getEntitlement()).map((kind) => ({ kind })),
  purchase: async (kind) => answer(afterPurchase(await getEntitlement(), kind, new Date())),
  restore: async () => answer(await getEntitlement()),
  getEntitlement,
};
