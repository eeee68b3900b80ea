import { addHours } from 'date-fns/addHours';
import { and, desc, gt, inArray } from 'drizzle-orm';
import { FAIR_USE_CHECKS, FAIR_USE_DAYS, Problem } from '#contract';
import type { Db } from '../db/database.ts';
import { subscriptionUses } from '../db/schema.ts';

const WINDOW_HOURS = 24 * FAIR_USE_DAYS;

export const fairUseWindowStart = (now: Date): Date => addHours(now, -WINDOW_HOURS);

/** How many more checks these subscriptions allow together. Refuses when there are none. */
export async function requireFairUseRoom(db: Db, subscriptionIds: string[], now: Date): Promise<number> {
  const uses = await db
    .select({ usedAt: subscriptionUses.usedAt })
    .from(subscriptionUses)
    .where(
      and(
        inArray(subscriptionUses.subscriptionId, subscriptionIds),
        gt(subscriptionUses.usedAt, fairUseWindowStart(now)),
      ),
    )
    .orderBy(desc(subscriptionUses.usedAt))
    .limit(FAIR_USE_CHECKS);
  const nextToLapse = uses[FAIR_USE_CHECKS - 1];
  if (!nextToLapse) return FAIR_USE_CHECKS - uses.length;

  const resetsAt = addHours(nextToLapse.usedAt, WINDOW_HOURS);
  throw new Problem(
    'fair_use',
    `You have reached the fair-use limit of ${FAIR_USE_CHECKS} checks in ${FAIR_USE_DAYS} days.`,
    {
      resetsAt: resetsAt.toISOString(),
      retryAfterSeconds: Math.ceil((resetsAt.getTime() - now.getTime()) / 1000),
    },
  );
}

export async function useSubscription(tx: Db, subscriptionId: string, usedAt: Date): Promise<void> {
  await tx.insert(subscriptionUses).values({ subscriptionId, usedAt });
}
