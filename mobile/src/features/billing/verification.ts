import { isSubscribed, Me, type ReceiptRequest } from '@contract';
import {
  failedWith,
  keys,
  queryClient,
  request,
  rereadMe,
  setUnconfirmedPurchase,
  useUnconfirmedPurchase,
} from '@/api';
import type { Purchase, StoreClient } from './storeClient';

export type Claim = Pick<ReceiptRequest, 'restore' | 'confirmMove'>;

/** Has the server verify a purchase. Resolves to whether the user is now subscribed. */
export async function verify(
  storeClient: StoreClient,
  { receipt, unfinishedId }: Purchase,
  claim: Claim = {},
) {
  const data: ReceiptRequest = { store: storeClient.store, receipt, restore: false, ...claim };
  const me = await request('POST /billing/verify', { data, answer: Me });
  const subscribed = isSubscribed(me.entitlement, new Date());
  if (subscribed) setUnconfirmedPurchase(false);
  queryClient.setQueryData(keys.me, me);
  void rereadMe();
  // Not before now, so that the store keeps offering a purchase that the server has not stored.
  if (unfinishedId) await storeClient.finish(unfinishedId);
  return subscribed;
}

/** Renewals, approvals, purchases made elsewhere and those whose verification failed. */
export async function verifyOutstanding(storeClient: StoreClient) {
  const wasUnconfirmed = useUnconfirmedPurchase.getState();
  const purchases = await storeClient.outstanding().catch(() => null);
  // A store that cannot be reached settles nothing.
  if (!purchases) return;

  let refused = false;
  for (const purchase of purchases) {
    await verify(storeClient, purchase).catch((error: unknown) => {
      // One that the server refuses must not hold up the others.
      if (!failedWith(error, 'invalid_receipt')) throw error;
      refused = true;
    });
  }
  // Either the server has the purchase now, or the store has taken it back.
  if (wasUnconfirmed && !refused) setUnconfirmedPurchase(false);
}

export const SYNC_KEY = ['purchase sync'];

export const syncPurchases = () => void queryClient.invalidateQueries({ queryKey: SYNC_KEY });
