import { webAddress } from './guard.ts';

/**
 * Host and path of each redirector or share page, with the parameters that hold its target. Only known ones count:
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
  [/^(?:www|m)\.facebook\.com\/sharer(?:\/sharer)?\.php$/, ['u']],
  [/^(?:star|sale|m|www)\.aliexpress\.(?:com|us|ru)\/.*share[\w-]*\.html?$/i, ['redirectUrl']],
  [/^s\.click\.aliexpress\.com\/deep_link\.htm$/, ['dl_target_url']],
  [/^shopee\.(?:com?\.)?[a-z]{2}\/universal-link\b/, ['redir']],
  [/^rover\.ebay\.com\/rover\//, ['mpre']],
  // Services that open a shop's app where it is installed, and its web page elsewhere.
  [/^[\w-]+\.onelink\.me\//, ['af_web_dp']],
  [/^[\w-]+\.app\.link\//, ['$desktop_url', '$fallback_url']],
  [/^(?:app\.adjust\.com|[\w-]+\.(?:adj\.st|go\.link))\//, ['adj_fallback', 'adjust_fallback', 'fallback']],
  [/^[\w-]+\.page\.link\//, ['ofl', 'link']],
];

/** A longer wait is a session timeout or a periodic reload, and the shopper sees the page itself. */
const MAX_REFRESH_SECONDS = 5;
const REFRESH = /^\s*(\d+)(?:\.[\d.]*)?[\s;,]+(?:url\s*=\s*)?(?:"([^"]*)|'([^']*)|([^]*))/i;

export function redirectorTarget(url: URL): URL | null {
  const names = REDIRECTORS.find(([pattern]) => pattern.test(url.hostname + url.pathname))?.[1] ?? [];
  return names.map((name) => webAddress(url.searchParams.get(name) ?? '')).find(Boolean) ?? null;
}

/** Where a `Refresh` header or its <meta> sends the shopper at once, if it does. */
export function refreshTarget(refresh: string | undefined, url: URL): URL | null {
  const [, seconds, ...spellings] = REFRESH.exec(refresh ?? '') ?? [];
  const address = spellings.find(Boolean);
  const target = address && Number(seconds) <= MAX_REFRESH_SECONDS ? webAddress(address, url) : null;
  const withoutFragment = ({ href }: URL) => href.split('#', 1)[0];
  return target && withoutFragment(target) !== withoutFragment(url) ? target : null;
}

/** Node reads a header's bytes as Latin-1, and browsers read an address in one as UTF-8. */
export const headerText = (value: string | string[] = ''): string =>
  Buffer.from(String(value), 'latin1').toString();
