import { setTimeout as sleep } from 'node:timers/promises';
import { Problem } from '#contract';
import { type Checked, SetupError } from '#engine';
import { FairQueue } from '../load/fair-queue.ts';
import { Overloaded, type Sender, type Tier } from '../load/sender.ts';
import type { Logger } from '../log.ts';
import type { Settings } from '../settings.ts';
import type { Task } from './messages.ts';
import { ModelWorker } from './worker.ts';

/** Long enough to outlast two long captures, and still leaves time to work before the request's deadline. */
const MAX_WAIT_MS = 20_000;
const FIRST_RESTART_PAUSE_MS = 1000;
const MAX_RESTART_PAUSE_MS = 60_000;

export const interrupted = () =>
  new Problem('busy', 'The check was interrupted and not counted. Try again.', { retryAfterSeconds: 5 });

interface Job {
  task: Task;
  sender: Sender;
  signal: AbortSignal;
  waitTimer: NodeJS.Timeout;
  resolve: (checked: Checked) => void;
  reject: (reason: unknown) => void;
}

/** A fixed number of workers, each replaced when it dies, behind a bounded queue. */
export class WorkerPool {
  readonly #settings: Settings;
  readonly #log: Logger;
  readonly #workers = new Map<ModelWorker, 'loading' | 'idle' | 'busy'>();
  readonly #queue = new FairQueue<Job>();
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
  requireRoom(tier: Tier): void {
    const { WORKERS, QUEUE_PER_WORKER } = this.#settings;
    if (this.#queue.length(tier) >= WORKERS * QUEUE_PER_WORKER && !this.#idleWorker()) throw new Overloaded();
  }

  /** Rejects as soon as the signal aborts; the worker is freed, or replaced, a moment later. */
  check(task: Task, sender: Sender, signal: AbortSignal): Promise<Checked> {
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      this.requireRoom(sender.tier);
      const giveUp = (reason: unknown) => {
        clearTimeout(waitTimer);
        this.#queue.remove(job);
        reject(reason);
      };
      const waitTimer = setTimeout(() => giveUp(new Overloaded()), MAX_WAIT_MS);
      const job = { task, sender, signal, waitTimer, resolve, reject };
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

  #dispatch(): void {
    for (let worker; (worker = this.#idleWorker());) {
      const job = this.#queue.take();
      if (!job) return;
      clearTimeout(job.waitTimer);
      void this.#work(worker, job);
    }
  }

  async #work(worker: ModelWorker, job: Job): Promise<void> {
    this.#workers.set(worker, 'busy');
    this.#log.debug({ workerPid: worker.pid, tier: job.sender.tier }, 'worker took a job');
    const started = performance.now();
    const outcome = await worker.run(job.task, job.signal);
    this.#queue.recordWork(job, performance.now() - started);
    if (!outcome) {
      job.reject(interrupted());
    } else if (outcome.type === 'checked') {
      job.resolve(outcome.checked);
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

  #spawn(pauseMs = FIRST_RESTART_PAUSE_MS): ModelWorker {
    const worker = new ModelWorker(this.#settings, this.#settings.WORKER_THREADS);
    this.#workers.set(worker, 'loading');
    void this.#supervise(worker, pauseMs);
    return worker;
  }

  /** Replaces the worker when it stops: at once if it had worked, and after a growing pause if it could not load. */
  async #supervise(worker: ModelWorker, pauseMs: number): Promise<void> {
    const workerPid = worker.pid;
    const reason = await worker.ready.catch((error: Error) => error.message);
    if (reason === undefined) {
      this.#log.info({ workerPid }, 'worker ready');
      this.#markIdle(worker);
    } else {
      worker.kill();
    }
    const ending = await worker.exited;
    this.#workers.delete(worker);
    if (this.#closed) return;

    if (reason === undefined) {
      this.#log.warn({ workerPid, ending }, 'worker stopped; starting another');
      this.#spawn();
      return;
    }
    // Unlike a check's error, this one has seen no listing, so its message can be logged.
    this.#log.error({ workerPid, reason, pauseMs }, 'a worker could not load the models');
    await sleep(pauseMs, undefined, { ref: false });
    if (!this.#closed) this.#spawn(Math.min(2 * pauseMs, MAX_RESTART_PAUSE_MS));
  }
}
