import { and, desc, eq, ne } from 'drizzle-orm';
import type { Entitlement } from '#contract';
import type { Db } from '../db/database.ts';
import { type Subscription, subscriptions } from '../db/schema.ts';
import type { Settings } from '../settings.ts';

/** The user's subscriptions, the longest-lasting first. Test purchases count only while test billing is on. */
export const subscriptionsOf = (db: Db, settings: Settings, userId: string): Promise<Subscription[]> =>
  db
    .select()
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.ownerId, userId),
        settings.BILLING === 'test' ? undefined : ne(subscriptions.store, 'test'),
      ),
    )
    .orderBy(desc(subscriptions.periodEnd));

export const givesAccess = ({ status, periodEnd }: Subscription, now: Date): boolean =>
  status !== 'none' && now < periodEnd;

export function deriveEntitlement(longestFirst: Subscription[], now: Date): Entitlement {
  const live = longestFirst.filter((subscription) => givesAccess(subscription, now));
  // A failing payment is shown even without access, so that the shopper fixes it and does not buy twice.
  const leading = live[0] ?? longestFirst.find(({ status }) => status === 'past_due');
  return {
    status: leading?.status ?? 'none',
    periodEnd: leading?.periodEnd.toISOString() ?? null,
    store: leading?.store ?? null,
    billedTwice: live.filter(({ status }) => status !== 'canceled').length > 1,
  };
}
