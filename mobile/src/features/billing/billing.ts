import { AcceptedStores, isSubscribed, SUBSCRIPTION_PRODUCT_ID } from '@contract';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { meQuery, queryClient, request, setUnconfirmedPurchase, useUnconfirmedPurchase } from '@/api';
import { verify, verifyOutstanding, syncPurchases, type Claim } from './verification';
import { planOf, type Plan } from './plan';
import { nativeStore } from './nativeStore';
import { testStore } from './testStore';
import type { StoreClient } from './storeClient';

export type Outcome =
  | 'subscribed'
  | 'cancelled'
  | 'refused'
  | 'pending'
  /** Paid, but the server has not stored it yet. It is sent again by itself. */
  | 'unconfirmed'
  /** The store account has the subscription, but another user of ours holds it. */
  | 'owned'
  | 'not_sold_here'
  | 'restore_cancelled'
  | 'nothing_to_restore'
  | 'store_unreachable';

/** `purchase` and `restore` reject, with a `Failure`, only when nothing was charged. */
export interface Billing {
  getPlan(): Promise<Plan>;
  purchase(): Promise<Outcome>;
  /** Rejects with `subscription_in_account` when it would leave an e-mail account, unless that is confirmed. */
  restore(confirmation?: Pick<Claim, 'confirmMove'>): Promise<Outcome>;
  /** At the store that bills, which need not be this phone's. Null for a test subscription or none. */
  manageUrl(): string | null;
}

async function isAccepted({ store }: StoreClient) {
  const { stores } = await request('GET /billing/stores', { answer: AcceptedStores });
  return stores.includes(store);
}

async function purchase(storeClient: StoreClient): Promise<Outcome> {
  // Sell nothing that the server could not honour, or that the shopper has already paid for.
  if (!(await isAccepted(storeClient))) return 'not_sold_here';
  await verifyOutstanding(storeClient);
  const { user, entitlement } = await queryClient.fetchQuery({ ...meQuery, staleTime: 0 });
  if (isSubscribed(entitlement, new Date())) return 'subscribed';
  if (useUnconfirmedPurchase.getState()) return 'unconfirmed';

  const sale = await storeClient.sell(user.billingId).catch(() => ({ outcome: 'refused' as const }));
  if (sale.outcome !== 'purchased') return sale.outcome;
  setUnconfirmedPurchase(true);
  try {
    const subscribed = await verify(storeClient, sale);
    setUnconfirmedPurchase(false);
    return subscribed ? 'subscribed' : 'owned';
  } catch {
    syncPurchases();
    return 'unconfirmed';
  }
}

async function restore(storeClient: StoreClient, claim: Claim): Promise<Outcome> {
  const purchases = await storeClient.restorable().catch(() => 'store_unreachable' as const);
  if (purchases === 'store_unreachable') return purchases;
  if (!purchases) return 'restore_cancelled';
  for (const each of purchases) if (await verify(storeClient, each, claim)) return 'subscribed';
  return 'nothing_to_restore';
}

function manageUrl() {
  const store = queryClient.getQueryData(meQuery.queryKey)?.entitlement.store;
  if (store === 'apple') return 'https://apps.apple.com/account/subscriptions';
  if (store !== 'google') return null;
  const all = 'https://play.google.com/store/account/subscriptions';
  const appId = Constants.expoConfig?.android?.package;
  return appId ? `${all}?sku=${SUBSCRIPTION_PRODUCT_ID}&package=${appId}` : all;
}

export const storeClient =
  Platform.OS === 'web' || process.env.EXPO_PUBLIC_BILLING === 'test' ? testStore : nativeStore;

export const billing: Billing = {
  getPlan: () => planOf(storeClient),
  purchase: () => purchase(storeClient),
  restore: (confirmation) => restore(storeClient, { restore: true, ...confirmation }),
  manageUrl,
};
