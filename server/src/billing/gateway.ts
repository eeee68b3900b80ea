import type { Entitlement, Store } from '#contract';

export interface SubscriptionRef {
  environment: 'production' | 'sandbox';
  /** Apple's original transaction id, or Google's purchase token. */
  key: string;
}

/** One subscription as its store vouches for it. */
export interface StoreState extends SubscriptionRef {
  store: Store;
  status: Entitlement['status'];
  /** When access ends, which in a grace period is the end of grace. */
  periodEnd: Date;
  /** When the store was asked. An older state never replaces a newer one. */
  stateAt: Date;
  /** The billing id that the purchase carries, if any. */
  billingId: string | null;
  /** When the shopper chose to buy or resubscribe; null for a renewal or when the store does not say. */
  boughtAt: Date | null;
  /** The key of the subscription that this one takes over from. */
  replacesKey?: string;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<unknown>;
}

/** Its calls throw `invalid_receipt` for what the store does not vouch for, and `busy` when it cannot be asked. */
export interface StoreGateway {
  verify(receipt: string): Promise<StoreState>;
  /** Absent where a subscription never changes. */
  lookUp?(subscription: SubscriptionRef): Promise<StoreState>;
  /**
   * The present state of the subscription that a notification is about, or null if it is about none of ours.
   * What the notification itself says is never used, so repeats and their order do not matter.
   */
  hear?(payload: string, authorization?: string): Promise<StoreState | null>;
}

/** The stores that this server is set up for. */
export type StoreGateways = Partial<Record<Store, StoreGateway>>;
