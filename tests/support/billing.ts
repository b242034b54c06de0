/** A stand-in for Billing that can be told to succeed, be cancelled, lose the network or return an expired entitlement. */
import { afterPurchase, checked, kindsOnOffer } from '@/lib/premium';

const { BillingError } = jest.requireActual('@/services/billing');

export { BillingError };
/** `elsewhere` is a purchase that only a restore finds. Purchases and restores wait for `delay`. */
export const shop = { behaviour: 'succeed', owned: undefined, elsewhere: undefined, delay: undefined };

const getEntitlement = async () => checked(shop.owned, new Date());

async function answer(entitlement) {
  await shop.delay;
  if (shop.behaviour === 'cancelled' || shop.behaviour === 'network') throw new BillingError(shop.behaviour);
  if (shop.behaviour === 'expired') return checked({ kind: 'yearly', expiresAt: '2020-01-01T00:00:00Z' }, new Date());
  return (shop.owned = entitlement);
}

export const billing = {
  getOffers: async () => kindsOnOffer(await getEntitlement()).map((kind) => ({ kind })),
  purchase: async (kind) => answer(afterPurchase(await getEntitlement(), kind, new Date())),
  restore: async () => answer(checked(shop.elsewhere ?? shop.owned, new Date())),
  getEntitlement,
};
