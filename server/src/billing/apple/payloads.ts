import { z } from 'zod';
import { SUBSCRIPTION_PRODUCT_ID } from '#contract';
import type { StoreState } from '../gateway.ts';

const moment = z.number().transform((ms) => new Date(ms));

export const Transaction = z.object({
  bundleId: z.string(),
  productId: z.literal(SUBSCRIPTION_PRODUCT_ID),
  // App Review and TestFlight buy in the sandbox. Xcode's local purchases are not signed by Apple.
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().regex(/^\d+$/),
  appAccountToken: z.string().optional(),
  transactionReason: z.string().optional(),
  purchaseDate: moment,
  expiresDate: moment,
  revocationDate: moment.optional(),
});
export type Transaction = z.infer<typeof Transaction>;

export const Renewal = z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: moment.optional() });
type Renewal = z.infer<typeof Renewal>;

export const Notification = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

const LastTransaction = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

export const Statuses = z.object({ data: z.array(z.object({ lastTransactions: z.array(LastTransaction) })) });

const PAID = 1;
const BILLING_RETRY = 3;
const GRACE = 4;

export function accessOf(
  status: number,
  { expiresDate, revocationDate }: Transaction,
  { autoRenewStatus, gracePeriodExpiresDate }: Renewal,
): Pick<StoreState, 'status' | 'periodEnd'> {
  if (revocationDate) return { status: 'none', periodEnd: revocationDate };
  switch (status) {
    case PAID:
      return { status: autoRenewStatus === 1 ? 'active' : 'canceled', periodEnd: expiresDate };
    case GRACE:
      return { status: 'past_due', periodEnd: gracePeriodExpiresDate ?? expiresDate };
    case BILLING_RETRY:
      return { status: 'past_due', periodEnd: expiresDate };
    default:
      return { status: 'none', periodEnd: expiresDate };
  }
}
