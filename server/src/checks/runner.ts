import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import { type Check, displayDomain } from '#contract';
import { asLinkFailure, fetchLink } from '#engine';
import { untilAborted } from '../abort.ts';
import { checks } from '../db/schema.ts';
import { repeat } from '../repeat.ts';
import type { Services } from '../services.ts';
import { admitCheck } from './admission.ts';
import { Cancelled } from './deadline.ts';
import { presentCheck } from './history.ts';
import { isRunning, LEASE_RENEWAL_MS, renewLeases } from './leases.ts';
import type { Order } from './order.ts';
import { completeCheck, type Finding, releaseCheck } from './settlement.ts';

const WATCH_INTERVAL_MS = 150;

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

  async check(order: Order): Promise<Check> {
    const { db, now } = this.#services;
    for (;;) {
      order.signal.throwIfAborted();
      const { step, check } = await admitCheck(this.#services, order);
      if (step === 'replay') return presentCheck(db, check, now());
      if (step === 'run') {
        const run = this.#run(order, check.id).finally(() => this.#running.delete(check.id));
        this.#running.set(check.id, run);
        return run;
      }
      await untilAborted(this.#ending(check.id), order.signal);
    }
  }

  /** Waits for cancelled checks too, which outlive their requests by a moment. */
  async close(): Promise<void> {
    await Promise.allSettled(this.#running.values());
    await this.#stopRenewing();
  }

  async #run(order: Order, checkId: string): Promise<Check> {
    const { log } = this.#services;
    const { sourceType } = order.input;
    try {
      const started = performance.now();
      const { fetchMs, ...finding } = await this.#examine(order);
      const assessMs = Math.round(performance.now() - started) - fetchMs;
      const check = await completeCheck(this.#services, order, checkId, finding);
      log.info({ sourceType, verdict: check.verdict, fetchMs, assessMs }, 'check done');
      return check;
    } catch (error) {
      if (error instanceof Cancelled) log.info({ sourceType }, 'check cancelled');
      await releaseCheck(this.#services, order, checkId, error);
      throw error;
    }
  }

  async #examine({ input, sender, signal }: Order): Promise<Finding & { fetchMs: number }> {
    const { settings, lookup, workers, log } = this.#services;
    if (input.sourceType === 'screenshot') {
      const checked = await workers.check(
        { source: { kind: 'pictures', parts: input.parts } },
        sender,
        signal,
      );
      return { ...checked, url: null, domain: null, fetchMs: 0 };
    }
    const started = performance.now();
    const onNetworkError = (code: string) => log.info({ code }, 'link got no answer');
    const fetching = fetchLink(input.url, {
      allowHosts: settings.ALLOW_FETCH_HOSTS,
      lookup,
      signal,
      onNetworkError,
    });
    const source = await untilAborted(fetching, signal);
    const fetchMs = Math.round(performance.now() - started);
    // After a short link, this is the shop's address.
    const servedFrom = ('url' in source && source.url) || input.url;
    const checked = await workers.check({ source }, sender, signal).catch((error: unknown) => {
      throw asLinkFailure(error, servedFrom);
    });
    return { ...checked, url: input.url, domain: displayDomain(servedFrom), fetchMs };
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
