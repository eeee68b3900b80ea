import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { Store } from '#contract';
import type { Db } from '../db/database.ts';
import { type Subscription, subscriptions } from '../db/schema.ts';
import { repeat } from '../repeat.ts';
import type { Services } from '../services.ts';
import { isLongOver, nextRead } from './schedule.ts';
import { ignoreRefusal } from './store-api.ts';
import { acceptState } from './subscriptions.ts';

const INTERVAL_MS = 30_000;
const MAX_READS_AT_ONCE = 25;
/** Keeps other servers off a row, and is also when a failed or interrupted read is tried again. */
const LEASE_MINUTES = 5;

type Needs = Pick<Services, 'db' | 'stores' | 'now' | 'log'>;

/** Asks the stores about the subscriptions that are due. Safe to run on several servers at once. */
export async function rereadDue({ db, stores, now, log }: Needs): Promise<void> {
  const readable = Store.options.filter((store) => stores[store]?.lookUp);
  if (readable.length === 0) return;

  async function reread(subscription: Subscription) {
    const state = await stores[subscription.store]?.lookUp?.(subscription).catch(ignoreRefusal);
    await (state ? acceptState(db, state, now()) : keepLastState(db, subscription, now()));
  }

  const due = await leaseDue(db, readable, now());
  await Promise.all(due.map((row) => reread(row).catch((err) => log.warn({ err }, 're-read failed'))));
}

function leaseDue(db: Db, stores: Store[], now: Date): Promise<Subscription[]> {
  const due = db
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(and(lte(subscriptions.readAt, now), inArray(subscriptions.store, stores)))
    .orderBy(subscriptions.readAt)
    .limit(MAX_READS_AT_ONCE)
    .for('no key update', { skipLocked: true });
  return db
    .update(subscriptions)
    .set({ readAt: addMinutes(now, LEASE_MINUTES) })
    .where(inArray(subscriptions.id, due))
    .returning();
}

/** A wrong APP_ID also makes a store deny a purchase, so a denial never cuts a paid period short. */
async function keepLastState(db: Db, subscription: Subscription, now: Date): Promise<void> {
  const status = isLongOver(subscription, now) ? 'none' : subscription.status;
  await db
    .update(subscriptions)
    .set({ status, readAt: nextRead({ ...subscription, status }, now) })
    .where(and(eq(subscriptions.id, subscription.id), eq(subscriptions.stateAt, subscription.stateAt)));
}

export const startRereading = (services: Services) =>
  repeat('re-read subscriptions', INTERVAL_MS, services.log, () => rereadDue(services));
