import { type ChildProcess, fork } from 'node:child_process';
import type { EngineSettings } from '#engine';
import type { FromWorker, JobOutcome, Task, ToWorker } from './messages.ts';

const ENTRY = new URL('./entry.js', import.meta.url);
/** The engine looks at the abort between its steps. Past this, loading a new worker is the quicker way. */
const ABORT_GRACE_MS = 2500;

/** One child process that holds the models and checks one source at a time. */
export class ModelWorker {
  /** Rejects if the models cannot be loaded. */
  readonly ready: Promise<void>;
  /** Resolves with how it ended. */
  readonly exited: Promise<string>;
  readonly #child: ChildProcess;
  #onOutcome: ((outcome: JobOutcome | undefined) => void) | undefined;

  constructor(settings: EngineSettings, threads: number) {
    // No execArgv: the server's own, such as a debugger's port or a loader found from its folder, do not suit a worker.
    const child = fork(ENTRY, {
      execArgv: [],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    this.#child = child;
    this.exited = new Promise((resolve) => {
      child.once('exit', (code, signal) => resolve(signal ?? `exit code ${code}`));
      child.on('error', (error) => resolve(error.message));
    });
    this.ready = new Promise((resolve, reject) => {
      child.on('message', (message: FromWorker) => {
        if (message.type === 'ready') resolve();
        else if (message.type === 'unusable') reject(new Error(message.message));
        else this.#onOutcome?.(message);
      });
      void this.exited.then((ending) => {
        reject(new Error(`the worker stopped (${ending})`));
        this.#onOutcome?.(undefined);
      });
    });
    this.#send({ type: 'open', settings, threads });
  }

  get pid(): number | undefined {
    return this.#child.pid;
  }

  get isAlive(): boolean {
    return this.#child.connected && !this.#child.killed;
  }

  /** Resolves when the worker is free again, or with nothing when it has died. */
  run(task: Task, signal: AbortSignal): Promise<JobOutcome | undefined> {
    return new Promise((resolve) => {
      let grace: NodeJS.Timeout | undefined;
      const abort = () => {
        this.#send({ type: 'abort' });
        grace = setTimeout(() => this.kill(), ABORT_GRACE_MS);
      };
      signal.addEventListener('abort', abort, { once: true });
      this.#onOutcome = (outcome) => {
        clearTimeout(grace);
        signal.removeEventListener('abort', abort);
        this.#onOutcome = undefined;
        resolve(outcome);
      };
      this.#send({ type: 'check', task });
    });
  }

  kill(): void {
    this.#child.kill('SIGKILL');
  }

  #send(message: ToWorker): void {
    this.#child.send(message, (error) => error && this.kill());
  }
}
