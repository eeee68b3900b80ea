import type { Logger } from './log.ts';

/** Runs a chore at intervals, never two at once. The returned function stops it and waits for it. */
export function repeat(
  name: string,
  intervalMs: number,
  log: Logger,
  chore: () => Promise<unknown>,
): () => Promise<void> {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= chore()
      .catch((err: unknown) => log.warn({ err, chore: name }, 'chore failed'))
      .finally(() => (running = undefined));
  }, intervalMs).unref();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
