import { and, eq, inArray } from 'drizzle-orm';
import { Problem } from '#contract';
import { lockUserOrAccount } from '../accounts/users.ts';
import { givesAccess, subscriptionsOf } from '../billing/entitlement.ts';
import type { Db } from '../db/database.ts';
import { only } from '../db/only.ts';
import { type CheckRow, checks } from '../db/schema.ts';
import { limits } from '../limits/limits.ts';
import { requireAllowance } from '../limits/rate-limit.ts';
import { requireFairUseRoom } from '../quota/fair-use.ts';
import { freeChecksLeft, quotaExhausted } from '../quota/free-week.ts';
import type { Services } from '../services.ts';
import { digestOf } from './input.ts';
import { freshLease, isPending, isRunning, releaseAbandoned } from './leases.ts';
import { keyReused, type Order } from './order.ts';

const MAX_RUNNING_PER_USER = 2;

type Applicant = Pick<CheckRow, 'userId' | 'sourceType' | 'idempotencyKey' | 'inputHash'>;

export type Admission =
  | { step: 'run'; check: CheckRow }
  /** The same request was answered before. */
  | { step: 'replay'; check: CheckRow }
  /** The answer depends on how a running check ends: ask again then. */
  | { step: 'wait'; check: CheckRow };

/** Refuses, before their upload takes any room, a user whose check could not start. */
export async function screenUser(
  services: Services,
  userId: string,
  idempotencyKey: string | null,
): Promise<void> {
  const { db, settings, now } = services;
  // A retry needs no quota. Asked only after a refusal, since its first try may finish in between.
  try {
    await findAllowance(db, services, userId, [], now());
    await requireAllowance(db, limits.failedChecks(settings, userId), now());
  } catch (error) {
    const earlier = await checkWithKey(db, userId, idempotencyKey);
    if (!earlier || hasFailed(earlier)) throw error;
  }
}

/** Decides whether a check may start, and if so reserves its share of the quota. Nothing is counted yet. */
export function admitCheck(
  services: Services,
  { user, sender, input, idempotencyKey }: Order,
): Promise<Admission> {
  const inputHash = digestOf(input);
  return services.db.transaction(async (tx) => {
    const { id: userId } = await lockUserOrAccount(tx, user);
    const applicant = { userId, sourceType: input.sourceType, idempotencyKey, inputHash };
    await releaseAbandoned(tx, userId);
    const repeated = await sameRequest(tx, applicant);
    if (repeated) return { step: repeated.status === 'done' ? 'replay' : 'wait', check: repeated };

    const now = services.now();
    const running = await tx
      .select()
      .from(checks)
      .where(and(eq(checks.userId, userId), isPending));
    const { subscriptionId, left, reserved } = await findAllowance(tx, services, userId, running, now);
    if (reserved[0] && reserved.length >= left) return { step: 'wait', check: reserved[0] };

    await requireAllowance(tx, limits.failedChecks(services.settings, userId), now);
    services.workers.requireRoom(sender.tier);
    if (running.length >= MAX_RUNNING_PER_USER) {
      throw new Problem('busy', 'You already have two checks running. Try again when one has finished.', {
        retryAfterSeconds: 3,
      });
    }

    const check = await tx
      .insert(checks)
      .values({
        ...applicant,
        status: 'pending',
        countedAgainst: subscriptionId ? 'subscription' : 'free',
        subscriptionId,
        leaseUntil: freshLease,
        createdAt: now,
      })
      .returning()
      .then(only);
    return { step: 'run', check };
  });
}

const hasFailed = ({ status }: CheckRow) => status === 'failed' || status === 'canceled';

async function checkWithKey(db: Db, userId: string, idempotencyKey: string | null) {
  if (idempotencyKey === null) return undefined;
  const [check] = await db
    .select()
    .from(checks)
    .where(and(eq(checks.userId, userId), eq(checks.idempotencyKey, idempotencyKey)));
  return check;
}

/** The finished or running check with this key. One that failed makes way for the retry. */
async function sameRequest(tx: Db, { userId, idempotencyKey, inputHash }: Applicant) {
  const earlier = await checkWithKey(tx, userId, idempotencyKey);
  if (!earlier) return undefined;
  if (earlier.inputHash !== inputHash) throw keyReused();
  if (!hasFailed(earlier)) return earlier;
  await tx.delete(checks).where(eq(checks.id, earlier.id));
  return undefined;
}

/** What would pay for a check, how many it has left, and the running checks that have reserved one. */
async function findAllowance(tx: Db, { settings }: Services, userId: string, running: CheckRow[], now: Date) {
  const owned = await subscriptionsOf(tx, settings, userId);
  const paying = owned.find((subscription) => givesAccess(subscription, now));
  if (paying) {
    const ids = owned.map(({ id }) => id);
    // A former owner's checks may be among them. Read before the uses, so that one finishing now is not missed.
    const reserved = await tx
      .select()
      .from(checks)
      .where(and(inArray(checks.subscriptionId, ids), isRunning));
    return { subscriptionId: paying.id, reserved, left: await requireFairUseRoom(tx, ids, now) };
  }
  const left = await freeChecksLeft(tx, userId, now);
  if (left <= 0) throw quotaExhausted(now);
  return { subscriptionId: null, reserved: running.filter((check) => check.countedAgainst === 'free'), left };
}
