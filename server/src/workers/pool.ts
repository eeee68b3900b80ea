import { setTimeout as sleep } from 'node:timers/promises';
import { type Assessment, Problem } from '#contract';
import { SetupError, type Source } from '#engine';
import type { Logger } from '../log.ts';
import type { Settings } from '../settings.ts';
import { ModelWorker } from './worker.ts';

/** After a slow fetch and this wait, there is still time to assess before the request's deadline. */
const MAX_WAIT_MS = 15_000;
const RESTART_PAUSE_MS = 2000;

export const tooBusy = () =>
  new Problem('busy', 'The server is busy, and this check was not counted. Try again in a moment.', {
    retryAfterSeconds: 5,
  });

interface Job {
  source: Source;
  signal: AbortSignal;
  waitTimer: NodeJS.Timeout;
  resolve: (assessment: Assessment) => void;
  reject: (reason: unknown) => void;
}

/** A fixed number of workers, each replaced when it dies, behind a bounded queue. */
export class WorkerPool {
  readonly #settings: Settings;
  readonly #log: Logger;
  readonly #workers = new Map<ModelWorker, 'loading' | 'idle' | 'busy'>();
  readonly #queue = new Set<Job>();
  readonly #firstLoads: Promise<void>[];
  #closed = false;

  constructor(settings: Settings, log: Logger) {
    this.#settings = settings;
    this.#log = log;
    this.#firstLoads = Array.from({ length: settings.WORKERS }, () => this.#spawn().ready);
  }

  async started(): Promise<void> {
    await Promise.all(this.#firstLoads).catch((error: Error) => {
      throw new SetupError(`The models in MODELS_DIR could not be loaded: ${error.message}`);
    });
  }

  get isReady(): boolean {
    return [...this.#workers.values()].some((state) => state !== 'loading');
  }

  /** Refuses when a job could not even be queued, which spares fetching its page. */
  requireRoom(): void {
    const { WORKERS, QUEUE_PER_WORKER } = this.#settings;
    if (this.#queue.size >= WORKERS * QUEUE_PER_WORKER && !this.#idleWorker()) throw tooBusy();
  }

  /** Rejects as soon as the signal aborts; the worker is freed, or replaced, a moment later. */
  assess(source: Source, signal: AbortSignal): Promise<Assessment> {
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      this.requireRoom();
      const giveUp = (reason: unknown) => {
        this.#dequeue(job);
        reject(reason);
      };
      const job = {
        source,
        signal,
        resolve,
        reject,
        waitTimer: setTimeout(() => giveUp(tooBusy()), MAX_WAIT_MS),
      };
      signal.addEventListener('abort', () => giveUp(signal.reason), { once: true });
      this.#queue.add(job);
      this.#dispatch();
    });
  }

  async close(): Promise<void> {
    this.#closed = true;
    const workers = [...this.#workers.keys()];
    for (const worker of workers) worker.kill();
    await Promise.all(workers.map((worker) => worker.exited));
  }

  #idleWorker(): ModelWorker | undefined {
    return [...this.#workers].find(([worker, state]) => state === 'idle' && worker.isAlive)?.[0];
  }

  #dequeue(job: Job): void {
    clearTimeout(job.waitTimer);
    this.#queue.delete(job);
  }

  #dispatch(): void {
    for (const job of this.#queue) {
      const worker = this.#idleWorker();
      if (!worker) return;
      this.#dequeue(job);
      void this.#work(worker, job);
    }
  }

  async #work(worker: ModelWorker, job: Job): Promise<void> {
    this.#workers.set(worker, 'busy');
    this.#log.debug({ workerPid: worker.pid }, 'worker took a job');
    const outcome = await worker.run(job.source, job.signal);
    if (!outcome) {
      job.reject(tooBusy());
    } else if (outcome.type === 'assessed') {
      job.resolve(outcome.assessment);
    } else if (outcome.type === 'refused') {
      const { code, message, ...details } = outcome.problem;
      job.reject(new Problem(code, message, details));
    } else if (outcome.type === 'failed') {
      this.#log.error({ error: outcome.error }, 'the engine failed');
      job.reject(new Problem('internal', 'The check failed and was not counted.'));
    }
    this.#markIdle(worker);
  }

  #markIdle(worker: ModelWorker): void {
    if (!worker.isAlive) return;
    this.#workers.set(worker, 'idle');
    this.#dispatch();
  }

  #spawn(): ModelWorker {
    const worker = new ModelWorker(this.#settings, this.#settings.WORKER_THREADS);
    this.#workers.set(worker, 'loading');
    void this.#supervise(worker);
    return worker;
  }

  async #supervise(worker: ModelWorker): Promise<void> {
    const workerPid = worker.pid;
    const loaded = await worker.ready.then(
      () => true,
      () => false,
    );
    if (loaded) {
      this.#log.info({ workerPid }, 'worker ready');
      this.#markIdle(worker);
    } else {
      worker.kill();
    }
    await worker.exited;
    this.#workers.delete(worker);
    if (this.#closed) return;

    this.#log.warn({ workerPid, loaded }, 'worker stopped; starting another');
    if (!loaded) await sleep(RESTART_PAUSE_MS, undefined, { ref: false });
    if (!this.#closed) this.#spawn();
  }
}
