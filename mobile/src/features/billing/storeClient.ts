import type { Store } from '@contract';
import type { Product, Purchase, Sale } from '../../../modules/store-purchases';

export type { Purchase, Sale };

/** Where the money is taken. It knows nothing of our server, and grants nothing. */
export interface StoreClient {
  store: Store;
  product(): Promise<Product>;
  /** Shows the payment sheet. Rejects when the payment is refused. */
  sell(billingId: string): Promise<Sale>;
  /** What the server should hear about without the shopper doing anything. */
  outstanding(): Promise<Purchase[]>;
  /** Everything that can be restored; null if the shopper declined to sign in to the store. */
  restorable(): Promise<Purchase[] | null>;
  finish(unfinishedId: string): Promise<void>;
  onChange?(listener: () => void): { remove(): void } | undefined;
}
