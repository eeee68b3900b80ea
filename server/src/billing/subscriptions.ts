import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { lockUser } from '../accounts/users.ts';
import type { Db } from '../db/database.ts';
import { only } from '../db/only.ts';
import { billingAliases, type Subscription, subscriptions, users } from '../db/schema.ts';
import { limits } from '../limits/limits.ts';
import { spendAllowance } from '../limits/rate-limit.ts';
import type { StoreState } from './gateway.ts';

/** The user who sent a receipt. Store notifications and re-reads have none. */
export interface Claim {
  userId: string;
  restore: boolean;
}

/** Stores what a store has vouched for, and settles who owns the subscription. */
export function recordSubscription(
  db: Db,
  state: StoreState,
  now: Date,
  claim?: Claim,
): Promise<Subscription> {
  const { store, environment, key, status, periodEnd, stateAt } = state;
  return db.transaction(async (tx) => {
    if (claim) await lockUser(tx, claim.userId);
    await tx
      .insert(subscriptions)
      .values({ store, environment, key, status, periodEnd, stateAt, ownedSince: now })
      .onConflictDoNothing();
    const stored = await tx
      .select()
      .from(subscriptions)
      .where(
        and(
          eq(subscriptions.store, store),
          eq(subscriptions.environment, environment),
          eq(subscriptions.key, key),
        ),
      )
      .for('no key update')
      .then(only);

    const ownerId = await rightfulOwner(tx, stored, state, claim);
    const changesHands = ownerId !== stored.ownerId;
    if (changesHands && stored.ownerId && claim?.restore && store !== 'test') {
      await spendAllowance(tx, limits.transfers(stored.id), now);
    }
    return tx
      .update(subscriptions)
      .set({
        ownerId,
        ...(changesHands && { ownedSince: now }),
        ...(stateAt > stored.stateAt && { status, periodEnd, stateAt }),
      })
      .where(eq(subscriptions.id, stored.id))
      .returning()
      .then(only);
  });
}

async function rightfulOwner(tx: Db, stored: Subscription, state: StoreState, claim?: Claim) {
  if (claim?.restore) return claim.userId;
  // A renewal may still carry the first buyer's id, so only a new purchase takes a subscription from its owner.
  const boughtAnew = state.boughtAt !== null && state.boughtAt > stored.ownedSince;
  if (stored.ownerId && !boughtAnew) return stored.ownerId;
  return (await userWithBillingId(tx, state.billingId)) ?? stored.ownerId ?? claim?.userId ?? null;
}

async function userWithBillingId(tx: Db, quoted: string | null): Promise<string | undefined> {
  // The stores echo whatever a client gave them.
  const { data: billingId } = z.guid().safeParse(quoted);
  if (!billingId) return undefined;
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.billingId, billingId))
    .union(
      tx
        .select({ id: billingAliases.userId })
        .from(billingAliases)
        .where(eq(billingAliases.billingId, billingId)),
    );
  return user?.id;
}
