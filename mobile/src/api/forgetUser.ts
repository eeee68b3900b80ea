import type { Me } from '@contract';
import { create } from 'zustand';
import { screenshots } from '@/storage/screenshots';
import { keys, queryClient } from './cache';
import { dropSession } from './session';
import { rememberUsedWeek } from './usedWeek';

/** Set when the device was cleared because its account turned out to be deleted, until the shopper has been told. */
export const useAccountWasDeleted = create<boolean>(() => false);

/**
 * Leaves nothing of the user on the device. The next call starts a new anonymous one.
 * Given a token, does so only if that is still the session's, and says whether it did.
 */
export async function forgetUser(token?: string): Promise<boolean> {
  const me = queryClient.getQueryData<Me>(keys.me);
  if (me) rememberUsedWeek(me.quota);
  if (!(await dropSession(token))) return false;
  void queryClient.resetQueries();
  await screenshots.removeWhere(() => true);
  return true;
}
