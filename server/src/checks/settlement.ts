import { and, eq } from 'drizzle-orm';
import { type Assessment, type Check, Problem } from '#contract';
import { lockUser } from '../accounts/users.ts';
import type { Db } from '../db/database.ts';
import { type CheckRow, checks, flags } from '../db/schema.ts';
import { limits } from '../limits/limits.ts';
import { countEvent } from '../limits/rate-limit.ts';
import { useSubscription } from '../quota/fair-use.ts';
import { useFreeCheck } from '../quota/free-week.ts';
import type { Services } from '../services.ts';
import { Cancelled } from './deadline.ts';
import { presentCheck } from './history.ts';
import { isPending, uncounted } from './leases.ts';

export type Finding = Assessment & Pick<Check, 'url' | 'domain' | 'pictureCount'>;

/** Stores the verdict and counts it in one transaction, so that neither happens without the other. */
export function completeCheck(
  db: Db,
  pending: CheckRow,
  finding: Finding,
  signal: AbortSignal,
): Promise<Check> {
  const { flags: cited, ...columns } = finding;
  return db.transaction(async (tx) => {
    await lockUser(tx, pending.userId);
    const [done] = await tx
      .update(checks)
      .set({ ...columns, status: 'done', leaseUntil: null })
      .where(and(eq(checks.id, pending.id), isPending))
      .returning();
    if (!done) {
      throw new Problem('busy', 'The check was interrupted and not counted. Try again.', {
        retryAfterSeconds: 1,
      });
    }
    if (cited.length > 0) {
      await tx.insert(flags).values(cited.map((flag, position) => ({ ...flag, position, checkId: done.id })));
    }
    await (done.subscriptionId
      ? useSubscription(tx, done.subscriptionId, done.createdAt)
      : useFreeCheck(tx, done.userId, done.createdAt));
    const check = await presentCheck(tx, done);
    signal.throwIfAborted();
    return check;
  });
}

/** The server's own trouble is not held against the user. */
const isDueToRequest = (error: unknown) =>
  error instanceof Cancelled || (error instanceof Problem && !['busy', 'internal'].includes(error.body.code));

/** Gives the reserved check back. If the database is away, the lease does that by running out. */
export async function releaseCheck(services: Services, pending: CheckRow, error: unknown): Promise<void> {
  const { db, settings, log } = services;
  const ending =
    error instanceof Cancelled
      ? uncounted('canceled', null)
      : uncounted('failed', error instanceof Problem ? error.body.code : 'internal');
  try {
    await db.transaction(async (tx) => {
      await lockUser(tx, pending.userId);
      await tx
        .update(checks)
        .set(ending)
        .where(and(eq(checks.id, pending.id), isPending));
      if (isDueToRequest(error))
        await countEvent(tx, limits.failedChecks(settings, pending.userId), services.now());
    });
  } catch (err) {
    log.warn({ err }, 'a check’s failure was not recorded');
  }
}
