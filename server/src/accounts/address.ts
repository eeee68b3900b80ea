import { domainToASCII, domainToUnicode } from 'node:url';
import { Problem } from '#contract';

export const addressRefused = () =>
  new Problem('invalid_request', 'Mail to this address was refused. Check it for typing mistakes.', {
    reason: 'address_refused',
  });

/** With its domain in ASCII, so that both spellings of an international address are one account. */
export function storedAddress(typed: string): string {
  const [mailbox, domain = ''] = typed.split('@');
  const asciiDomain = domainToASCII(domain);
  if (!asciiDomain) throw addressRefused();
  return `${mailbox}@${asciiDomain}`;
}

export const shownAddress = (stored: string): string =>
  stored.replace(/[^@]+$/, (domain) => domainToUnicode(domain) || domain);
