import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { checks } from '../db/schema.ts';

/**
 * A pending check holds its share of the quota on a short lease, which its server keeps renewing.
 * After a crash the lease runs out and the share is free again. Leases go by the database's clock,
 * the one clock that all servers share.
 */
export const LEASE_RENEWAL_MS = 2000;
export const freshLease = sql`clock_timestamp() + interval '8 seconds'`;

export const isPending = eq(checks.status, 'pending');
export const isRunning = sql`${checks.status} = 'pending' and ${checks.leaseUntil} > clock_timestamp()`;

export async function renewLeases(db: Db, checkIds: string[]): Promise<void> {
  if (checkIds.length === 0) return;
  // A locked row is being settled. Waiting for it could deadlock with a statement that changes several.
  const unlocked = db
    .select({ id: checks.id })
    .from(checks)
    .where(and(inArray(checks.id, checkIds), isPending))
    .for('no key update', { skipLocked: true });
  await db.update(checks).set({ leaseUntil: freshLease }).where(inArray(checks.id, unlocked));
}

/** For a server that knows itself to be the only one, so that no check can still be running. */
export async function endLeases(db: Db): Promise<void> {
  await db.update(checks).set(uncounted('failed', 'interrupted')).where(isPending);
}

/** The columns of a check that ended without a verdict. */
export const uncounted = (status: 'failed' | 'canceled', errorCode: string | null) =>
  ({ status, errorCode, countedAgainst: 'none', subscriptionId: null, leaseUntil: null }) as const;

export async function releaseAbandoned(tx: Db, userId: string): Promise<void> {
  await tx
    .update(checks)
    .set(uncounted('failed', 'interrupted'))
    .where(and(eq(checks.userId, userId), isPending, sql`${checks.leaseUntil} <= clock_timestamp()`));
}
