import type { z } from 'zod';
import { Problem, type Store } from '#contract';
import type { Logger } from '../log.ts';

/** A receipt takes up to three calls, and the app waits twelve seconds. */
const MAX_CALL_MS = 3500;

export const notVouchedFor = (why: string) => new Problem('invalid_receipt', why);

export const isNotVouchedFor = (error: unknown) =>
  error instanceof Problem && error.body.code === 'invalid_receipt';

/** Turns a refusal into null. An outage stays an error. */
export function ignoreRefusal(error: unknown): null {
  if (isNotVouchedFor(error)) return null;
  throw error;
}

interface Call<Answer> extends RequestInit {
  /** Leave it out where the answer has no body. */
  answer?: z.ZodType<Answer>;
  /** Tells the answers that mean "no such purchase" from trouble at the store or with our key. */
  meansUnknown?: (response: Response) => boolean | Promise<boolean>;
}

export type AskStore = <Answer = void>(url: string, call: Call<Answer>) => Promise<Answer>;

export const storeApi =
  (store: Store, log: Logger): AskStore =>
  async <Answer>(url: string, { answer, meansUnknown, ...request }: Call<Answer>) => {
    let response: Response | undefined;
    let err: unknown;
    try {
      const signal = AbortSignal.timeout(MAX_CALL_MS);
      response = await fetch(url, { ...request, redirect: 'error', signal });
      if (response.ok) return answer?.parse(await response.json()) as Answer;
      if (await meansUnknown?.(response)) throw notVouchedFor('The store does not know this purchase.');
    } catch (error) {
      if (isNotVouchedFor(error)) throw error;
      err = error;
    }
    log.warn({ store, status: response?.status, err }, 'store call failed');
    throw new Problem('busy', 'The store could not be asked about this purchase. Try again in a moment.', {
      retryAfterSeconds: 30,
    });
  };
