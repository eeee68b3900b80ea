import { subHours } from 'date-fns/subHours';
import { and, eq, exists, isNotNull, lt, ne } from 'drizzle-orm';
import { quotaWeek } from '#contract';
import { accountSessionCutoff } from './accounts/sessions.ts';
import { fairUseWindowStart } from './quota/fair-use.ts';
import { repeat } from './repeat.ts';
import type { Services } from './services.ts';
import type { Db } from './db/database.ts';
import {
  checks,
  deletedSessions,
  openListings,
  rateLimits,
  sessions,
  signInRequests,
  subscriptionUses,
  users,
} from './db/schema.ts';

const SWEEP_INTERVAL_MS = 5 * 60_000;
const UNFINISHED_CHECK_HOURS = 24;

/** Deletes rows that no rule reads any more. Safe to run on several servers at once. */
export async function sweep(db: Db, now: Date): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.resetsAt, now));
  await db.delete(openListings).where(lt(openListings.openUntil, now));
  await db.delete(signInRequests).where(lt(signInRequests.expiresAt, now));
  await db.delete(subscriptionUses).where(lt(subscriptionUses.usedAt, fairUseWindowStart(now)));
  await db
    .delete(checks)
    .where(and(ne(checks.status, 'done'), lt(checks.createdAt, subHours(now, UNFINISHED_CHECK_HOURS))));
  const oldestWeek = quotaWeek(accountSessionCutoff(now)).weekStart;
  await db.delete(deletedSessions).where(lt(deletedSessions.deletedInWeek, oldestWeek));
  const ownerHasEmail = db
    .select()
    .from(users)
    .where(and(eq(users.id, sessions.userId), isNotNull(users.email)));
  await db
    .delete(sessions)
    .where(and(lt(sessions.lastUsedAt, accountSessionCutoff(now)), exists(ownerHasEmail)));
}

export const startSweeping = ({ db, log, now }: Services) =>
  repeat('sweep', SWEEP_INTERVAL_MS, log, () => sweep(db, now()));
