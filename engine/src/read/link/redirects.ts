import { Parser } from 'htmlparser2';
import type { Source } from '../../listing.ts';
import { decodePage } from '../page/decode.ts';
import { webAddress } from './guard.ts';

/**
 * Host and path of each redirector, with the parameters that hold its target. Only known ones count:
 * any shop could put a retailer's address in a parameter.
 */
const REDIRECTORS: [RegExp, string[]][] = [
  [/^(?:lm?|m|www)\.(?:facebook|messenger)\.com\/l\.php$/, ['u']],
  [/^l\.(?:instagram\.com|threads\.(?:net|com))\/$/, ['u']],
  [/^(?:www\.)?google\.(?:com|(?:com?\.)?[a-z]{2})\/url$/, ['q', 'url']],
  [/^(?:www\.|m\.)?youtube\.com\/redirect$/, ['q']],
  [/^(?:www\.)?tiktok\.com\/link\/v2$/, ['target']],
  [/^out\.reddit\.com\//, ['url']],
  [/^duckduckgo\.com\/l\/$/, ['uddg']],
  [/^\w+\.safelinks\.protection\.outlook\.com\/$/, ['url']],
];

/** A longer wait is a session timeout or a periodic reload, and the shopper sees the page itself. */
const MAX_REFRESH_SECONDS = 5;
const REFRESH = /^\s*(\d+)(?:\.[\d.]*)?[\s;,]+(?:url\s*=\s*)?(?:"([^"]*)|'([^']*)|([^]*))/i;

export function redirectorTarget(url: URL): URL | null {
  const names = REDIRECTORS.find(([pattern]) => pattern.test(url.hostname + url.pathname))?.[1] ?? [];
  return names.map((name) => webAddress(url.searchParams.get(name) ?? '')).find(Boolean) ?? null;
}

/** Where the page's meta refresh sends the shopper at once, if it does. */
export function refreshTarget(page: Extract<Source, { kind: 'page' }>, url: URL): URL | null {
  const [, seconds, ...spellings] = REFRESH.exec(refreshOf(decodePage(page))) ?? [];
  const address = spellings.find(Boolean);
  const target = address && Number(seconds) <= MAX_REFRESH_SECONDS ? webAddress(address, url) : null;
  const withoutFragment = ({ href }: URL) => href.split('#', 1)[0];
  return target && withoutFragment(target) !== withoutFragment(url) ? target : null;
}

function refreshOf(html: string): string {
  if (!/http-equiv\s*=\s*["']?refresh/i.test(html)) return '';
  let content = '';
  let inertDepth = 0;
  const isInert = (tag: string) => tag === 'noscript' || tag === 'template';
  new Parser({
    onopentag(tag, attribs) {
      if (isInert(tag)) inertDepth++;
      else if (tag === 'meta' && inertDepth === 0 && attribs['http-equiv']?.toLowerCase() === 'refresh') {
        content ||= attribs.content ?? '';
      }
    },
    onclosetag(tag) {
      if (isInert(tag)) inertDepth--;
    },
  }).end(html);
  return content;
}
