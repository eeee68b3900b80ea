import type { Entitlement, Store } from '#contract';

/** One subscription as its store vouches for it. */
export interface StoreState {
  store: Store;
  environment: 'production' | 'sandbox';
  /** Apple's original transaction id, or Google's purchase token. */
  key: string;
  status: Entitlement['status'];
  /** When access ends, which in a grace period is the end of grace. */
  periodEnd: Date;
  /** When the store vouched for this. An older state never replaces a newer one. */
  stateAt: Date;
  /** The billing id that the purchase carries, if any. */
  billingId: string | null;
  /** When the shopper chose to buy or resubscribe; null for a renewal or when the store does not say. */
  boughtAt: Date | null;
}

export interface StoreGateway {
  /** Throws `invalid_receipt` for what the store does not vouch for, and `busy` when it cannot be asked. */
  verify(receipt: string): Promise<StoreState>;
}

/** The stores that this server is set up for. */
export type StoreGateways = Partial<Record<Store, StoreGateway>>;
