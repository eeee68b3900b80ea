import { and, eq, lt, sql } from 'drizzle-orm';
import { FREE_CHECKS_PER_WEEK, Problem, quotaWeek } from '#contract';
import type { Db } from '../db/database.ts';
import { quotaWeeks } from '../db/schema.ts';

export const quotaExhausted = (now: Date) =>
  new Problem('quota_exhausted', 'This week’s free check is used. Subscribe, or wait until it resets.', {
    resetsAt: quotaWeek(now).resetsAt.toISOString(),
  });

export async function freeChecksLeft(db: Db, userId: string, now: Date): Promise<number> {
  const [week] = await db
    .select()
    .from(quotaWeeks)
    .where(and(eq(quotaWeeks.userId, userId), eq(quotaWeeks.weekStart, quotaWeek(now).weekStart)));
  return FREE_CHECKS_PER_WEEK - (week?.freeUsed ?? 0);
}

/** A merge may have used the week's check since this one began. It was rightly begun, so it still ends. */
export async function useFreeCheck(tx: Db, userId: string, startedAt: Date): Promise<void> {
  await tx
    .insert(quotaWeeks)
    .values({ userId, weekStart: quotaWeek(startedAt).weekStart, freeUsed: 1 })
    .onConflictDoUpdate({
      target: [quotaWeeks.userId, quotaWeeks.weekStart],
      set: { freeUsed: sql`${quotaWeeks.freeUsed} + 1` },
      setWhere: lt(quotaWeeks.freeUsed, FREE_CHECKS_PER_WEEK),
    });
}
