import { eq, sql } from 'drizzle-orm';
import { Problem, quotaWeek } from '#contract';
import type { Db } from '../db/database.ts';
import { only } from '../db/only.ts';
import { billingAliases, deletedSessions, sessions, signInRequests, type User, users } from '../db/schema.ts';
import { limits } from '../limits/limits.ts';
import { forgetEvents } from '../limits/rate-limit.ts';

export const signedOut = () => new Problem('unauthorized', 'This session is not valid. Sign in again.');

export const createUser = (db: Db, email: string | null, now: Date): Promise<User> =>
  db.insert(users).values({ email, createdAt: now }).returning().then(only);

const lockRow = async (tx: Db, userId: string) =>
  (await tx.select().from(users).where(eq(users.id, userId)).for('no key update'))[0];

/**
 * Makes transactions about one user take turns, on whichever server they run.
 * Take this lock before any other.
 */
export async function lockUser(tx: Db, userId: string): Promise<User> {
  const user = await lockRow(tx, userId);
  if (!user) throw signedOut();
  return user;
}

/** Locks the user, or the account that they have merged into since their request began. */
export async function lockUserOrAccount(tx: Db, { id, billingId }: User): Promise<User> {
  const user = await lockRow(tx, id);
  if (user) return user;
  const [alias] = await tx.select().from(billingAliases).where(eq(billingAliases.billingId, billingId));
  if (!alias) throw signedOut();
  return lockUser(tx, alias.userId);
}

/** The foreign keys delete the user's other rows, and leave their subscriptions without an owner. */
export async function deleteUser(db: Db, userId: string, now: Date): Promise<void> {
  await db.transaction(async (tx) => {
    const user = await lockRow(tx, userId);
    if (!user) return;
    const deletedInWeek = sql<string>`${quotaWeek(now).weekStart}::date`.as('deleted_in_week');
    await tx
      .insert(deletedSessions)
      .select(
        tx
          .select({ tokenHash: sessions.tokenHash, deletedInWeek })
          .from(sessions)
          .where(eq(sessions.userId, userId)),
      );
    await tx.delete(users).where(eq(users.id, userId));
    if (!user.email) return;
    await tx.delete(signInRequests).where(eq(signInRequests.email, user.email));
    await forgetEvents(tx, limits.mailToAddress(user.email));
    await forgetEvents(tx, limits.wrongCodes(user.email));
  });
}
