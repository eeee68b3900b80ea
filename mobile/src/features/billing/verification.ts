import { isSubscribed, Me, type ReceiptRequest } from '@contract';
import { failedWith, keys, queryClient, request, rereadMe } from '@/api';
import type { Purchase, StoreClient } from './storeClient';

/** Has the server verify a purchase. Resolves to whether the user is now subscribed. */
export async function verify(storeClient: StoreClient, { receipt, unfinishedId }: Purchase, restore = false) {
  const data: ReceiptRequest = { store: storeClient.store, receipt, restore };
  const me = await request('POST /billing/verify', { data, answer: Me });
  queryClient.setQueryData(keys.me, me);
  void rereadMe();
  // Not before now, so that the store keeps offering a purchase that the server has not stored.
  if (unfinishedId) await storeClient.finish(unfinishedId);
  return isSubscribed(me.entitlement, new Date());
}

/** Renewals, approvals, purchases made elsewhere and those whose verification failed. */
export async function verifyOutstanding(storeClient: StoreClient) {
  // A phone with no store has no purchases.
  for (const purchase of await storeClient.outstanding().catch(() => [])) {
    await verify(storeClient, purchase).catch((error: unknown) => {
      // One that the server refuses must not hold up the others, or a new purchase.
      if (!failedWith(error, 'invalid_receipt')) throw error;
    });
  }
}

export const SYNC_KEY = ['purchase sync'];

export const syncPurchases = () => void queryClient.invalidateQueries({ queryKey: SYNC_KEY });
