import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Subscription } from '../db/schema.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
/** Both stores give up on a failing payment within this time, and Google then forgets the token. */
const MEMORY_MS = 60 * DAY_MS;

export const isLongOver = ({ periodEnd }: Pick<Subscription, 'periodEnd'>, now: Date): boolean =>
  now.getTime() - periodEnd.getTime() > MEMORY_MS;

export const soon = (now: Date): Date => addMilliseconds(now, MINUTE_MS);

/** Daily, and more often on both sides of the period's end, which is when renewals happen. Null for never. */
export function nextRead(
  subscription: Pick<Subscription, 'store' | 'status' | 'periodEnd' | 'replaced'>,
  now: Date,
): Date | null {
  const { store, status, periodEnd, replaced } = subscription;
  if (store === 'test' || replaced || (status === 'none' && isLongOver(subscription, now))) return null;
  const halfway = Math.abs(periodEnd.getTime() - now.getTime()) / 2;
  return addMilliseconds(now, Math.min(Math.max(halfway, MINUTE_MS), DAY_MS));
}
