import { and, eq, gt } from 'drizzle-orm';
import { Assessment, type Check, MAX_ADDITIONS, Problem } from '#contract';
import type { Checked } from '#engine';
import { untilAborted } from '../abort.ts';
import { lockUser, lockUserOrAccount } from '../accounts/users.ts';
import type { Db } from '../db/database.ts';
import { only } from '../db/only.ts';
import { type Addition, type CheckRow, checks, flags, openListings } from '../db/schema.ts';
import { limits } from '../limits/limits.ts';
import { requireAllowance } from '../limits/rate-limit.ts';
import type { Services } from '../services.ts';
import { findCheck, presentCheck } from './history.ts';
import { digestOf, type Pictures } from './input.ts';
import { countFailure, keyReused, type Order } from './order.ts';
import { storeFlags } from './settlement.ts';

const checkClosed = () =>
  new Problem('check_closed', 'No more pictures can be added to this check. Start a new one.');

const additionWithKey = ({ additions }: CheckRow, key: string | null) =>
  additions.find(({ idempotencyKey }) => key !== null && idempotencyKey === key);

/** Reads further pictures into finished checks. */
export class Additions {
  readonly #services: Services;
  /** Each user's latest addition on this server. They go one at a time, since each builds on the last. */
  readonly #latest = new Map<string, Promise<unknown>>();

  constructor(services: Services) {
    this.#services = services;
  }

  /** Refuses, before the upload takes any room, an addition that could not be made. */
  screen(userId: string, checkId: string, idempotencyKey: string | null): Promise<void> {
    return this.#services.db.transaction(async (tx) => {
      await lockUser(tx, userId);
      const row = await findCheck(tx, userId, checkId);
      if (!additionWithKey(row, idempotencyKey)) await this.#openListing(tx, row);
    });
  }

  add(checkId: string, order: Order<Pictures>): Promise<Check> {
    const { user, signal } = order;
    const before = this.#latest.get(user.id) ?? Promise.resolve();
    const adding = untilAborted(before, signal).then(() => this.#apply(checkId, order));
    const latest = Promise.allSettled([before, adding]).then(() => {
      if (this.#latest.get(user.id) === latest) this.#latest.delete(user.id);
    });
    this.#latest.set(user.id, latest);
    return adding;
  }

  /** Waits for cancelled additions, which outlive their requests by a moment. */
  async close(): Promise<void> {
    await Promise.all(this.#latest.values());
  }

  async #apply(checkId: string, order: Order<Pictures>): Promise<Check> {
    const { db, workers, log } = this.#services;
    const { input, sender, signal, idempotencyKey } = order;
    const addition = { idempotencyKey, inputHash: digestOf(input) };
    const { check, listing } = await this.#begin(checkId, order, addition);
    if (!listing) return check;

    const earlier = { assessment: Assessment.parse(check), listing, pictureCount: check.pictureCount };
    const checked = await workers
      .check({ source: { kind: 'pictures', parts: input.parts }, earlier }, sender, signal)
      .catch(async (error: unknown) => {
        const failure = { userId: check.userId, pictureCount: input.parts.length, error };
        await countFailure(db, this.#services, failure).catch((err: unknown) =>
          log.warn({ err }, 'an addition’s failure was not recorded'),
        );
        throw error;
      });
    // Starts over if another server has added to the check meanwhile.
    return (await this.#store(check, order, addition, checked)) ?? this.#apply(checkId, order);
  }

  /** The check as it stands, with what it has read unless this addition was made already. */
  #begin(checkId: string, { user }: Order, { idempotencyKey, inputHash }: Addition) {
    return this.#services.db.transaction(async (tx) => {
      const row = await findCheck(tx, (await lockUserOrAccount(tx, user)).id, checkId);
      const repeated = additionWithKey(row, idempotencyKey);
      if (repeated && repeated.inputHash !== inputHash) throw keyReused();
      const listing = repeated ? undefined : await this.#openListing(tx, row);
      return { listing, check: await presentCheck(tx, row, this.#services.now()) };
    });
  }

  async #openListing(tx: Db, { id, userId }: CheckRow) {
    const { settings, now } = this.#services;
    const [open] = await tx
      .select()
      .from(openListings)
      .where(and(eq(openListings.checkId, id), gt(openListings.openUntil, now())));
    if (!open) throw checkClosed();
    await requireAllowance(tx, limits.failedChecks(settings, userId), now());
    return open.listing;
  }

  #store(before: Check, { user, input, signal }: Order<Pictures>, addition: Addition, checked: Checked) {
    const { flags: cited, ...columns } = checked.assessment;
    return this.#services.db.transaction(async (tx) => {
      const row = await findCheck(tx, (await lockUserOrAccount(tx, user)).id, before.id);
      if (row.pictureCount !== before.pictureCount) return undefined;

      const additions = [...row.additions, addition];
      const updated = await tx
        .update(checks)
        .set({ ...columns, additions, pictureCount: before.pictureCount + input.parts.length })
        .where(eq(checks.id, row.id))
        .returning()
        .then(only);
      await tx.delete(flags).where(eq(flags.checkId, row.id));
      await storeFlags(tx, row.id, cited);
      const ofCheck = eq(openListings.checkId, row.id);
      if (additions.length >= MAX_ADDITIONS) await tx.delete(openListings).where(ofCheck);
      else await tx.update(openListings).set({ listing: checked.listing }).where(ofCheck);

      const check = await presentCheck(tx, updated, this.#services.now());
      signal.throwIfAborted();
      return check;
    });
  }
}
