import { subHours } from 'date-fns/subHours';
import { eq } from 'drizzle-orm';
import { Problem, type Session } from '#contract';
import type { Db } from '../db/database.ts';
import { deletedSessions, sessions, type User, users } from '../db/schema.ts';
import { digest, newSecret } from '../digest.ts';
import { limits } from '../limits/limits.ts';
import { spendAllowance } from '../limits/rate-limit.ts';
import { lockUser, signedOut } from './users.ts';

const daysBefore = (now: Date, days: number) => subHours(now, 24 * days);

/** A token unused since then has lapsed, and must be exchanged. */
const lapseCutoff = (now: Date) => daysBefore(now, 90);

/** An account's token unused since then is dead. An anonymous one never is: it is the only way to its history. */
export const accountSessionCutoff = (now: Date) => daysBefore(now, 365);

export interface Caller {
  user: User;
  sessionId: string;
  token: string;
}

export async function openSession(
  db: Db,
  userId: string,
  now: Date,
  { replacesId, token = newSecret() }: { replacesId?: string; token?: string } = {},
): Promise<Session> {
  await db.insert(sessions).values({ userId, tokenHash: digest(token), replacesId, lastUsedAt: now });
  return { userId, token };
}

export async function endSession(db: Db, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

async function whyUnknown(db: Db, token: string): Promise<Problem> {
  return (await db.$count(deletedSessions, eq(deletedSessions.tokenHash, digest(token))))
    ? new Problem('unauthorized', 'This account was deleted.', { reason: 'account_deleted' })
    : signedOut();
}

async function findSession(db: Db, token: string) {
  const [found] = await db
    .select({ session: sessions, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, digest(token)));
  if (!found) throw await whyUnknown(db, token);
  const { id, replacesId } = found.session;
  // Only now is it certain that the new token reached the device.
  if (replacesId) {
    await endSession(db, replacesId);
    await db.update(sessions).set({ replacesId: null }).where(eq(sessions.id, id));
  }
  return found;
}

export async function identifyCaller(db: Db, token: string, now: Date): Promise<Caller> {
  const { session, user } = await findSession(db, token);
  if (session.lastUsedAt < lapseCutoff(now)) throw signedOut();
  if (session.lastUsedAt < daysBefore(now, 1)) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
  }
  return { user, sessionId: session.id, token };
}

/** Exchanges a token, lapsed or not, for a new one of the same user. */
export async function refreshSession(db: Db, token: string, now: Date): Promise<Session> {
  const { session, user } = await findSession(db, token);
  if (user.email && session.lastUsedAt < accountSessionCutoff(now)) throw signedOut();
  return db.transaction(async (tx) => {
    // An anonymous session must not outlive its user's sign-in, which ends it.
    if ((await lockUser(tx, user.id)).email !== user.email) throw signedOut();
    await spendAllowance(tx, limits.refreshes(user.id), now);
    return openSession(tx, user.id, now, { replacesId: session.id });
  });
}
