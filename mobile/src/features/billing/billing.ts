import { AcceptedStores, isSubscribed, SUBSCRIPTION_PRODUCT_ID } from '@contract';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { meQuery, queryClient, request } from '@/api';
import { deliver, deliverNews, lookForNews } from './delivery';
import { planOf, type Plan } from './plan';
import { storeTill } from './storeTill';
import { testTill } from './testTill';
import type { Till } from './till';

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
  restore(): Promise<Outcome>;
  /** At the store that bills, which need not be this phone's. Null for a test subscription or none. */
  manageUrl(): string | null;
}

async function isAccepted({ store }: Till) {
  const { stores } = await request('GET /billing/stores', { answer: AcceptedStores });
  return stores.includes(store);
}

async function purchase(till: Till): Promise<Outcome> {
  // Sell nothing that the server could not honour, or that the shopper has already paid for.
  if (!(await isAccepted(till))) return 'not_sold_here';
  await deliverNews(till);
  const { user, entitlement } = await queryClient.fetchQuery({ ...meQuery, staleTime: 0 });
  if (isSubscribed(entitlement, new Date())) return 'subscribed';

  const sale = await till.sell(user.billingId).catch(() => ({ outcome: 'refused' as const }));
  if (sale.outcome !== 'purchased') return sale.outcome;
  try {
    return (await deliver(till, sale)) ? 'subscribed' : 'owned';
  } catch {
    lookForNews();
    return 'unconfirmed';
  }
}

async function restore(till: Till): Promise<Outcome> {
  const purchases = await till.restorable().catch(() => 'store_unreachable' as const);
  if (purchases === 'store_unreachable') return purchases;
  if (!purchases) return 'restore_cancelled';
  for (const each of purchases) if (await deliver(till, each, true)) return 'subscribed';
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

export const till =
  Platform.OS === 'web' || process.env.EXPO_PUBLIC_BILLING === 'test' ? testTill : storeTill;

export const billing: Billing = {
  getPlan: () => planOf(till),
  purchase: () => purchase(till),
  restore: () => restore(till),
  manageUrl,
};
