import { useState } from 'react';
import { keyValues } from '@/storage/keyValues';

const KEY = 'sign-in-mail';
const CODE_LIFETIME_MS = 10 * 60_000;

export const forgetMailedAddress = () => keyValues.removeItem(KEY);

function remembered(): string | null {
  const mail = JSON.parse(keyValues.getItem(KEY) ?? 'null') as { address: string; sentAt: number } | null;
  if (mail && Date.now() - mail.sentAt < CODE_LIFETIME_MS) return mail.address;
  forgetMailedAddress();
  return null;
}

/** Where the latest code went. It outlasts the app, which may be closed while the shopper reads their mail. */
export function useMailedAddress() {
  const [address, setAddress] = useState(remembered);
  const remember = (next: string | null) => {
    if (next) keyValues.setItem(KEY, JSON.stringify({ address: next, sentAt: Date.now() }));
    else forgetMailedAddress();
    setAddress(next);
  };
  return [address, remember] as const;
}
