import { eq } from 'drizzle-orm';
import { Problem } from '#contract';
import type { Db } from '../db/database.ts';
import { only } from '../db/only.ts';
import { signInRequests, type User, users } from '../db/schema.ts';
import { limits } from '../limits/limits.ts';
import { forgetEvents } from '../limits/rate-limit.ts';

export const signedOut = () => new Problem('unauthorized', 'This session is not valid. Sign in again.');

export const createUser = (db: Db, email: string | null, now: Date): Promise<User> =>
  db.insert(users).values({ email, createdAt: now }).returning().then(only);

/**
 * Makes transactions about one user take turns, on whichever server they run.
 * Take this lock before any other.
 */
export async function lockUser(tx: Db, userId: string): Promise<User> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw signedOut();
  return user;
}

/** The foreign keys delete the user's other rows, and leave their subscriptions without an owner. */
export async function deleteUser(db: Db, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const [deleted] = await tx.delete(users).where(eq(users.id, userId)).returning();
    if (!deleted?.email) return;
    await tx.delete(signInRequests).where(eq(signInRequests.email, deleted.email));
    await forgetEvents(tx, limits.mailToAddress(deleted.email));
    await forgetEvents(tx, limits.wrongCodes(deleted.email));
  });
}
