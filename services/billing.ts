import { readRecord, updateRecord } from '@/db/records';
import { afterPurchase, checked, kindsOnOffer, type Entitlement, type PurchaseKind } from '@/lib/premium';

export interface Offer {
  kind: PurchaseKind;
  /** As it is shown. The local Billing has none. */
  price?: string;
}

export class BillingError extends Error {
  constructor(readonly reason: 'cancelled' | 'network') {
    super(reason);
  }
}

/** A call that fails or is cancelled rejects, and leaves the entitlement as it was. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(kind: PurchaseKind): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

const RECORD = 'entitlement';
const getEntitlement = async () => checked(await readRecord<Entitlement>(RECORD), new Date());

/** Keeps the entitlement in SQLite, and takes no money. */
export const billing: Billing = {
  getOffers: async () => kindsOnOffer(await getEntitlement()).map((kind) => ({ kind })),
  purchase(kind) {
    const now = new Date();
    return updateRecord<Entitlement>(RECORD, (owned) => afterPurchase(checked(owned, now), kind, now));
  },
  restore: getEntitlement,
  getEntitlement,
};
