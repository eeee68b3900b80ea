import { min } from 'date-fns/min';
import { z } from 'zod';
import { SUBSCRIPTION_PRODUCT_ID } from '#contract';
import type { StoreState } from '../gateway.ts';
import { notVouchedFor } from '../store-api.ts';

const moment = z.iso.datetime({ offset: true }).transform((time) => new Date(time));

export const Purchase = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: moment.optional() })),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  linkedPurchaseToken: z.string().optional(),
  outOfAppPurchaseContext: z.object({ expiredPurchaseToken: z.string().optional() }).optional(),
});

/** Paused, expired, pending and any state that Google adds give no access. */
const STATUS_OF: Record<string, StoreState['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'canceled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'past_due',
  SUBSCRIPTION_STATE_ON_HOLD: 'past_due',
};

export function stateOf(token: string, purchase: z.infer<typeof Purchase>, stateAt: Date): StoreState {
  const { subscriptionState } = purchase;
  const item = purchase.lineItems.find(({ productId }) => productId === SUBSCRIPTION_PRODUCT_ID);
  if (!item) throw notVouchedFor('This is not a purchase of this app’s subscription.');
  const expiry = item.expiryTime ?? new Date(0);
  // Until it is paid for, a purchase replaces nothing.
  const wasPaid = !subscriptionState.startsWith('SUBSCRIPTION_STATE_PENDING');
  const earlierToken = purchase.linkedPurchaseToken ?? purchase.outOfAppPurchaseContext?.expiredPurchaseToken;
  return {
    store: 'google',
    environment: purchase.testPurchase ? 'sandbox' : 'production',
    key: token,
    status: STATUS_OF[subscriptionState] ?? 'none',
    periodEnd: subscriptionState === 'SUBSCRIPTION_STATE_ON_HOLD' ? min([expiry, stateAt]) : expiry,
    stateAt,
    billingId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    // Buying anew gives a new token, so no token changes hands by a purchase.
    boughtAt: null,
    replacesKey: wasPaid ? earlierToken : undefined,
  };
}
