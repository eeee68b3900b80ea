import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

export interface ErrorOutline {
  type: string;
  code?: string;
  frames: string[];
  cause?: ErrorOutline;
}

/** An error without its message, which may quote a query's values, an address or a listing. */
export function outlineError(error: unknown): ErrorOutline {
  if (!(error instanceof Error)) return { type: typeof error, frames: [] };
  const { stack = '', message, cause } = error;
  const afterMessage = stack.includes(message) ? stack.slice(stack.indexOf(message) + message.length) : '';
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: afterMessage
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: cause instanceof Error ? outlineError(cause) : undefined,
  };
}

/** Drops lines while the disk is full. Pino's own stream would retry for ever, and hang the server. */
const standardOutput = () => process.stdout.on('error', () => {});

export const createLogger = (level: string, destination: DestinationStream = standardOutput()): Logger =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: outlineError },
    },
    destination,
  );

/** A warning that may come in floods: it is written at most once in the interval, with how often it came. */
export function rareWarning(log: Logger, message: string, intervalMs: number): () => void {
  let quietUntil = 0;
  let count = 0;
  return () => {
    count++;
    if (performance.now() < quietUntil) return;
    log.warn({ count }, message);
    [quietUntil, count] = [performance.now() + intervalMs, 0];
  };
}
