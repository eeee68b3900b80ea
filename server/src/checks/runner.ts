import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import { type Check, displayDomain } from '#contract';
import { asLinkFailure, fetchLink, type Source } from '#engine';
import { untilAborted } from '../abort.ts';
import { type CheckRow, checks } from '../db/schema.ts';
import { digest } from '../digest.ts';
import { repeat } from '../repeat.ts';
import type { Services } from '../services.ts';
import { admitCheck } from './admission.ts';
import { Cancelled } from './deadline.ts';
import { presentCheck } from './history.ts';
import type { CheckInput } from './input.ts';
import { isRunning, LEASE_RENEWAL_MS, renewLeases } from './leases.ts';
import { completeCheck, releaseCheck } from './settlement.ts';

const WATCH_INTERVAL_MS = 150;

export interface CheckOrder {
  userId: string;
  input: CheckInput;
  idempotencyKey: string | null;
}

/** Takes checks from admission to their stored verdict. */
export class CheckRunner {
  readonly #services: Services;
  readonly #running = new Map<string, Promise<Check>>();
  readonly #watches = new Map<string, Promise<void>>();
  readonly #stopRenewing: () => Promise<void>;

  constructor(services: Services) {
    this.#services = services;
    this.#stopRenewing = repeat('leases', LEASE_RENEWAL_MS, services.log, () =>
      renewLeases(services.db, [...this.#running.keys()]),
    );
  }

  async check({ userId, input, idempotencyKey }: CheckOrder, signal: AbortSignal): Promise<Check> {
    const { sourceType } = input;
    const inputHash = digest(sourceType === 'link' ? input.url : input.bytes);
    for (;;) {
      signal.throwIfAborted();
      const { step, check } = await admitCheck(this.#services, {
        userId,
        sourceType,
        idempotencyKey,
        inputHash,
      });
      if (step === 'replay') return presentCheck(this.#services.db, check);
      if (step === 'run') {
        const run = this.#run(check, input, signal).finally(() => this.#running.delete(check.id));
        this.#running.set(check.id, run);
        return run;
      }
      await untilAborted(this.#ending(check.id), signal);
    }
  }

  /** Waits for cancelled checks too, which outlive their requests by a moment. */
  async close(): Promise<void> {
    await Promise.allSettled(this.#running.values());
    await this.#stopRenewing();
  }

  async #run(pending: CheckRow, input: CheckInput, signal: AbortSignal): Promise<Check> {
    const { db, workers, log } = this.#services;
    try {
      const started = performance.now();
      const source = await untilAborted(this.#gather(input, signal), signal);
      const gathered = performance.now();
      const assessment = await workers.assess(source, signal).catch((error: unknown) => {
        throw input.sourceType === 'link'
          ? asLinkFailure(error, source.kind === 'pictures' ? null : source.url)
          : error;
      });
      const timings = {
        fetchMs: Math.round(gathered - started),
        assessMs: Math.round(performance.now() - gathered),
      };

      // The domain is the one that served the page, which after a short link is the shop's.
      const place =
        input.sourceType === 'link'
          ? {
              url: input.url,
              domain: displayDomain((source.kind === 'pictures' ? null : source.url) ?? input.url),
              pictureCount: 0,
            }
          : { url: null, domain: null, pictureCount: 1 };
      const check = await completeCheck(db, pending, { ...assessment, ...place }, signal);
      log.info({ sourceType: check.sourceType, verdict: check.verdict, ...timings }, 'check done');
      return check;
    } catch (error) {
      if (error instanceof Cancelled) log.info({ sourceType: input.sourceType }, 'check cancelled');
      await releaseCheck(this.#services, pending, error);
      throw error;
    }
  }

  async #gather(input: CheckInput, signal: AbortSignal): Promise<Source> {
    if (input.sourceType === 'screenshot') return { kind: 'image', bytes: input.bytes, url: null };
    const { settings, lookup, log } = this.#services;
    const onNetworkError = (code: string) => log.info({ code }, 'link got no answer');
    return fetchLink(input.url, { allowHosts: settings.ALLOW_FETCH_HOSTS, lookup, signal, onNetworkError });
  }

  /** Resolves when a check stops running. It may be on another server, so this polls, once for all who wait. */
  #ending(checkId: string): Promise<void> {
    const poll = async () => {
      do await sleep(WATCH_INTERVAL_MS);
      while (await this.#services.db.$count(checks, and(eq(checks.id, checkId), isRunning)));
    };
    const watch = this.#watches.get(checkId) ?? poll().finally(() => this.#watches.delete(checkId));
    this.#watches.set(checkId, watch);
    return watch;
  }
}
