import { and, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import { lockUser } from '../accounts/users.ts';
import type { Db } from '../db/database.ts';
import { only } from '../db/only.ts';
import { billingAliases, type Subscription, subscriptions, subscriptionUses, users } from '../db/schema.ts';
import { limits } from '../limits/limits.ts';
import { spendAllowance } from '../limits/rate-limit.ts';
import { givesAccess } from './entitlement.ts';
import type { StoreState } from './gateway.ts';
import { nextRead, soon } from './schedule.ts';

/** The user who sent a receipt. Store notifications and re-reads have none. */
export interface Claim {
  userId: string;
  restore: boolean;
  confirmMove?: boolean;
}

/** Records a state, then tells a store that is waiting for it that the purchase was delivered. */
export async function acceptState(
  db: Db,
  state: StoreState,
  now: Date,
  claim?: Claim,
): Promise<Subscription> {
  const subscription = await recordSubscription(db, state, now, claim);
  // A failure is already logged, and the row is due to be read again in a minute, which retries it.
  if (isDelivered(subscription, now)) await state.acknowledge?.().catch(() => undefined);
  return subscription;
}

/** What nobody received stays unacknowledged, so that the store refunds it. */
const isDelivered = (subscription: Subscription, now: Date) =>
  subscription.ownerId !== null && givesAccess(subscription, now);

/** Stores what a store has vouched for, and settles who owns the subscription. */
export function recordSubscription(
  db: Db,
  state: StoreState,
  now: Date,
  claim?: Claim,
): Promise<Subscription> {
  const { store, status, periodEnd, stateAt } = state;
  return db.transaction(async (tx) => {
    if (claim) await lockUser(tx, claim.userId);
    const stored = await lockSubscription(tx, state, now);
    const formerOwnerId = await takeOver(tx, stored, state, now);

    const holderId = await rightfulOwner(tx, stored, state, formerOwnerId);
    const ownerId = claim && (await mayTake(tx, claim, holderId)) ? claim.userId : holderId;
    const changesHands = ownerId !== stored.ownerId;
    if (changesHands && stored.ownerId && claim?.restore && store !== 'test') {
      await spendAllowance(tx, limits.transfers(stored.id), now);
    }
    const changes = {
      ownerId,
      ...(changesHands && { ownedSince: now }),
      ...(stateAt > stored.stateAt && !stored.replaced && { status, periodEnd, stateAt }),
    };
    const changed = { ...stored, ...changes };
    const readAt = state.acknowledge && isDelivered(changed, now) ? soon(now) : nextRead(changed, now);
    return tx
      .update(subscriptions)
      .set({ ...changes, readAt })
      .where(eq(subscriptions.id, stored.id))
      .returning()
      .then(only);
  });
}

/** Locks a subscription's row, which is made from `state` if there is none. */
async function lockSubscription(tx: Db, state: StoreState, now: Date): Promise<Subscription> {
  const { store, environment, key, status, periodEnd, stateAt } = state;
  await tx
    .insert(subscriptions)
    .values({ store, environment, key, status, periodEnd, stateAt, ownedSince: now })
    .onConflictDoNothing();
  return tx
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
}

/**
 * Ends for good the subscription that `state` replaces, even one not seen yet, and moves its fair-use count
 * to the successor. Returns its owner.
 */
async function takeOver(tx: Db, successor: Subscription, state: StoreState, now: Date) {
  if (!state.replacesKey) return null;
  const { id, ownerId } = await lockSubscription(tx, { ...state, key: state.replacesKey }, now);
  await tx
    .update(subscriptions)
    .set({ replaced: true, status: 'none', readAt: null })
    .where(eq(subscriptions.id, id));
  await tx
    .update(subscriptionUses)
    .set({ subscriptionId: successor.id })
    .where(eq(subscriptionUses.subscriptionId, id));
  return ownerId;
}

async function mayTake(tx: Db, { restore, confirmMove }: Claim, holderId: string | null): Promise<boolean> {
  if (holderId === null) return true;
  if (!restore) return false;
  // An account's other devices would lose the subscription, so its owner should sign in instead.
  return confirmMove || (await tx.$count(users, and(eq(users.id, holderId), isNotNull(users.email)))) === 0;
}

async function rightfulOwner(tx: Db, stored: Subscription, state: StoreState, formerOwnerId: string | null) {
  // A renewal may still carry the first buyer's id, so only a new purchase takes a subscription from its owner.
  const boughtAnew = state.boughtAt !== null && state.boughtAt > stored.ownedSince;
  if (stored.ownerId && !boughtAnew) return stored.ownerId;
  const buyerId = await userWithBillingId(tx, state.billingId);
  return buyerId ?? stored.ownerId ?? formerOwnerId;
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
