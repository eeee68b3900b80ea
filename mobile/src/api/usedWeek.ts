// A date and no identifier. It outlasts the user, so that signing out or deleting brings no new free check.
import { quotaWeek, type Me } from '@contract';
import { keyValues } from '@/storage/keyValues';

const KEY = 'free-check-used-in-week';

export const usedWeek = () => keyValues.getItem(KEY) ?? undefined;

export function rememberUsedWeek({ freeLeft, resetsAt }: Me['quota']) {
  // By the server's clock, not the phone's.
  if (freeLeft === 0) keyValues.setItem(KEY, quotaWeek(new Date(Date.parse(resetsAt) - 1)).weekStart);
}
