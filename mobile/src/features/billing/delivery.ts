import { isSubscribed, Me, type ReceiptRequest } from '@contract';
import { failedWith, keys, queryClient, request, rereadMe } from '@/api';
import type { Purchase, Till } from './till';

/** Has the server verify a purchase. Resolves to whether the user is now subscribed. */
export async function deliver(till: Till, { receipt, unfinishedId }: Purchase, restore = false) {
  const data: ReceiptRequest = { store: till.store, receipt, restore };
  const me = await request('POST /billing/verify', { data, answer: Me });
  queryClient.setQueryData(keys.me, me);
  void rereadMe();
  // Not before now, so that the store keeps offering a purchase that the server has not stored.
  if (unfinishedId) await till.finish(unfinishedId);
  return isSubscribed(me.entitlement, new Date());
}

/** Renewals, approvals, purchases made elsewhere and those whose delivery failed. */
export async function deliverNews(till: Till) {
  // A phone with no store has no news.
  for (const purchase of await till.news().catch(() => [])) {
    await deliver(till, purchase).catch((error: unknown) => {
      // One that the server refuses must not hold up the others, or a new purchase.
      if (!failedWith(error, 'invalid_receipt')) throw error;
    });
  }
}

export const NEWS_KEY = ['store news'];

export const lookForNews = () => void queryClient.invalidateQueries({ queryKey: NEWS_KEY });
