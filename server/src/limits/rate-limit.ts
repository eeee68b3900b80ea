import { addHours } from 'date-fns/addHours';
import { and, eq, gt, sql } from 'drizzle-orm';
import { Problem } from '#contract';
import type { Db } from '../db/database.ts';
import { only } from '../db/only.ts';
import { rateLimits } from '../db/schema.ts';
import { digest } from '../digest.ts';

/** So many events in a window that opens with the first. Kept in the database, so all servers share it. */
export interface RateLimit {
  name: string;
  /** Whom it counts: a user's id, a client's network or an e-mail address. */
  subject: string;
  /** Set when the count should be deleted with a user. */
  userId?: string;
  max: number;
  hours: number;
  message: string;
}

const keyOf = ({ name, subject }: RateLimit) => digest(`${name}\n${subject}`);

const refusal = ({ message }: RateLimit, resetsAt: Date, now: Date) =>
  new Problem('rate_limited', message, {
    retryAfterSeconds: Math.ceil((resetsAt.getTime() - now.getTime()) / 1000),
  });

/** Counts an event, whether or not it is within the limit. */
export async function countEvent(db: Db, limit: RateLimit, now: Date, weight = 1) {
  const lapsed = sql`${rateLimits.resetsAt} <= ${now.toISOString()}`;
  return db
    .insert(rateLimits)
    .values({ key: keyOf(limit), userId: limit.userId, count: weight, resetsAt: addHours(now, limit.hours) })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${lapsed} then 0 else ${rateLimits.count} end + excluded.count`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning()
    .then(only);
}

/** Counts one event, and refuses it if it is past the limit. */
export async function spendAllowance(db: Db, limit: RateLimit, now: Date): Promise<void> {
  const { count, resetsAt } = await countEvent(db, limit, now);
  if (count > limit.max) throw refusal(limit, resetsAt, now);
}

/** Refuses once the limit is reached, without counting; for limits on failures. */
export async function requireAllowance(db: Db, limit: RateLimit, now: Date): Promise<void> {
  const [window] = await db
    .select()
    .from(rateLimits)
    .where(and(eq(rateLimits.key, keyOf(limit)), gt(rateLimits.resetsAt, now)));
  if (window && window.count >= limit.max) throw refusal(limit, window.resetsAt, now);
}

/** Takes back an event that was counted before it was known to happen. */
export async function refundEvent(db: Db, limit: RateLimit): Promise<void> {
  await db
    .update(rateLimits)
    .set({ count: sql`greatest(0, ${rateLimits.count} - 1)` })
    .where(eq(rateLimits.key, keyOf(limit)));
}

export async function forgetEvents(db: Db, limit: RateLimit): Promise<void> {
  await db.delete(rateLimits).where(eq(rateLimits.key, keyOf(limit)));
}
