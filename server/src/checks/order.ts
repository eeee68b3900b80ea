import { Problem } from '#contract';
import type { Db } from '../db/database.ts';
import type { User } from '../db/schema.ts';
import { limits } from '../limits/limits.ts';
import { countEvent } from '../limits/rate-limit.ts';
import type { Sender } from '../load/sender.ts';
import type { Services } from '../services.ts';
import { Cancelled } from './deadline.ts';
import type { CheckInput } from './input.ts';

/** A request to check something, once it has been read. */
export interface Order<Input extends CheckInput = CheckInput> {
  user: User;
  sender: Sender;
  input: Input;
  idempotencyKey: string | null;
  signal: AbortSignal;
}

export const keyReused = () =>
  new Problem('key_reused', 'This Idempotency-Key was already used for another link or image.');

/** The server's own trouble is not held against the user. */
const isDueToRequest = (error: unknown) =>
  error instanceof Cancelled || (error instanceof Problem && !['busy', 'internal'].includes(error.body.code));

/** Work that ends without a verdict is free, so it is limited instead: each of its pictures counts. */
export async function countFailure(
  tx: Db,
  { settings, now }: Services,
  { userId, pictureCount, error }: { userId: string; pictureCount: number; error: unknown },
): Promise<void> {
  if (!isDueToRequest(error)) return;
  await countEvent(tx, limits.failedChecks(settings, userId), now(), Math.max(1, pictureCount));
}
