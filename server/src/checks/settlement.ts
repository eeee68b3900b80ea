import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq } from 'drizzle-orm';
import { ADDITION_WINDOW_MS, type Check, type CitedFlag, Problem } from '#contract';
import type { Checked } from '#engine';
import { lockUserOrAccount } from '../accounts/users.ts';
import type { Db } from '../db/database.ts';
import { checks, flags, openListings } from '../db/schema.ts';
import { useSubscription } from '../quota/fair-use.ts';
import { useFreeCheck } from '../quota/free-week.ts';
import type { Services } from '../services.ts';
import { interrupted } from '../workers/pool.ts';
import { Cancelled } from './deadline.ts';
import { presentCheck } from './history.ts';
import { pictureCountOf } from './input.ts';
import { isPending, uncounted } from './leases.ts';
import { countFailure, type Order } from './order.ts';

export type Finding = Checked & Pick<Check, 'url' | 'domain'>;

export async function storeFlags(tx: Db, checkId: string, cited: CitedFlag[]): Promise<void> {
  if (cited.length === 0) return;
  await tx.insert(flags).values(cited.map((flag, position) => ({ ...flag, position, checkId })));
}

/** Stores the verdict and counts it in one transaction, so that neither happens without the other. */
export function completeCheck(
  { db, now }: Services,
  { user, input, signal }: Order,
  checkId: string,
  { assessment, listing, ...place }: Finding,
): Promise<Check> {
  const { flags: cited, ...columns } = assessment;
  return db.transaction(async (tx) => {
    await lockUserOrAccount(tx, user);
    const [done] = await tx
      .update(checks)
      .set({ ...columns, ...place, pictureCount: pictureCountOf(input), status: 'done', leaseUntil: null })
      .where(and(eq(checks.id, checkId), isPending))
      .returning();
    if (!done) throw interrupted();
    await storeFlags(tx, checkId, cited);
    await tx
      .insert(openListings)
      .values({ checkId, listing, openUntil: addMilliseconds(now(), ADDITION_WINDOW_MS) });
    await (done.subscriptionId
      ? useSubscription(tx, done.subscriptionId, done.createdAt)
      : useFreeCheck(tx, done.userId, done.createdAt));
    const check = await presentCheck(tx, done, now());
    signal.throwIfAborted();
    return check;
  });
}

/** Gives the reserved check back. If the database is away, the lease does that by running out. */
export async function releaseCheck(
  services: Services,
  { user, input }: Order,
  checkId: string,
  error: unknown,
): Promise<void> {
  const ending =
    error instanceof Cancelled
      ? uncounted('canceled', null)
      : uncounted('failed', error instanceof Problem ? error.body.code : 'internal');
  try {
    await services.db.transaction(async (tx) => {
      const { id: userId } = await lockUserOrAccount(tx, user);
      await tx
        .update(checks)
        .set(ending)
        .where(and(eq(checks.id, checkId), isPending));
      await countFailure(tx, services, { userId, pictureCount: pictureCountOf(input), error });
    });
  } catch (err) {
    services.log.warn({ err }, 'a check’s failure was not recorded');
  }
}
