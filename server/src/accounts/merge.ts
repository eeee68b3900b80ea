import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { billingAliases, checks, quotaWeeks, subscriptions, type User, users } from '../db/schema.ts';

/** Moves an anonymous user's checks, running ones too, and subscriptions into an account. Both users are locked. */
export async function mergeInto(tx: Db, accountId: string, anonymous: User): Promise<void> {
  const keysInUse = tx
    .select({ key: checks.idempotencyKey })
    .from(checks)
    .where(eq(checks.userId, accountId));
  const history = eq(checks.userId, anonymous.id);
  await tx
    .update(checks)
    .set({ idempotencyKey: null })
    .where(and(history, inArray(checks.idempotencyKey, keysInUse)));
  await tx.update(checks).set({ userId: accountId }).where(history);

  const weeks = await tx.select().from(quotaWeeks).where(eq(quotaWeeks.userId, anonymous.id));
  if (weeks.length > 0) {
    await tx
      .insert(quotaWeeks)
      .values(weeks.map((week) => ({ ...week, userId: accountId })))
      .onConflictDoUpdate({
        target: [quotaWeeks.userId, quotaWeeks.weekStart],
        set: { freeUsed: sql`greatest(${quotaWeeks.freeUsed}, excluded.free_used)` },
      });
  }

  await tx.update(subscriptions).set({ ownerId: accountId }).where(eq(subscriptions.ownerId, anonymous.id));
  await tx.insert(billingAliases).values({ billingId: anonymous.billingId, userId: accountId });
  await tx.delete(users).where(eq(users.id, anonymous.id));
}
