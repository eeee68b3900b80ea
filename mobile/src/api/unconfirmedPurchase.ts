import { create } from 'zustand';
import { keyValues } from '@/storage/keyValues';

const KEY = 'unconfirmed-purchase';

/** The store has taken a payment on this device that our server has not yet accepted. It outlasts the app. */
export const useUnconfirmedPurchase = create<boolean>(() => keyValues.getItem(KEY) !== null);

export function setUnconfirmedPurchase(unconfirmed: boolean) {
  if (unconfirmed) keyValues.setItem(KEY, 'yes');
  else keyValues.removeItem(KEY);
  useUnconfirmedPurchase.setState(unconfirmed);
}
