import { parse } from 'tldts';
import { rejoinWrappedLinks, withoutAdditions } from './pasted-text.ts';

export type FoundLink = { ok: true; url: string } | { ok: false; reason: 'no_link' | 'several_links' };

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Unicode counts ™, ® and © as emoji, but shops put them in their addresses. */
const SEPARATORS =
  /(?![™®©])[\s\p{Cc}<>"“”„«»‹›，。、！？；：（）【】「」『』《》\p{Extended_Pictographic}\ufe0f]/u;
const SCHEME = /^https?:\/\//i;
/** A scheme after `=` or `/` belongs to the link around it, as in a redirector or an archive. */
const BEFORE_SCHEME = /(?<![=/?])(?=https?:\/\/)/i;
const BARE_LINK = /^([\p{L}\p{M}\p{N}.-]+)(:\d{1,5})?([/?#].*)?$/u;
const TRAILING_PUNCTUATION = ".,;:!?…'‘’*`|";
const OPENER_OF: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

const SCREENSHOT_DOMAINS = [
  'facebook.com',
  'fb.com',
  'fb.me',
  'fb.watch',
  'm.me',
  'instagram.com',
  'instagr.am',
  'ig.me',
  'tiktok.com',
];
/** These only pass the shopper on to another site. */
const OUTBOUND_HOST = /^lm?\./;

/** App stores, and the pages that apps and mailers advertise themselves with. */
const NO_LISTING =
  /^(?:(?:play\.google|(?:apps|itunes)\.apple|linkedin)\.com|aka\.ms|mail\.onelink\.me|wa\.me|tiktok\.com\/tiktoklite)(?![\w.-])/;
/** With no scheme, "Kindle.Fire/Echo" and "incl.case/charger" are addresses only by accident. */
const USUAL_HOST = /^www\.|\p{L}[\p{L}\d-]{2}\.(?:com|net|org|shop|store|(?:com?\.)?[a-z]{2})$/u;
const INTENT = /^intent:([^#]*)#Intent;(.*)/;

interface Link {
  url: URL;
  /** Written as nothing but a link would be. A share sentence often names the shop ("Amazon.de: …") too. */
  explicit: boolean;
}

/** Finds the one web link in whatever was typed, pasted or shared. It never holds `user:password@`. */
export function findLink(text: string): FoundLink {
  const links = linksIn(text);
  const bestFirst = [
    linksIn(withoutAdditions(text)).filter(couldBeListing),
    links.filter(couldBeListing),
    links.filter(({ url, explicit }) => explicit && !NO_LISTING.test(pageOf(url))),
    links.filter(({ explicit }) => explicit),
    links,
  ];
  const [first, ...others] = bestFirst.find((choice) => choice.length > 0) ?? [];
  if (!first) return { ok: false, reason: 'no_link' };
  if (others.some((other) => pageOf(other.url) !== pageOf(first.url))) {
    return { ok: false, reason: 'several_links' };
  }
  return { ok: true, url: first.url.href };
}

/** The web address behind an Android `intent:` link. Its stated fallback is often only an app store. */
export function webFallback(address: string): string | null {
  const [, target = '', extras] = INTENT.exec(address) ?? [];
  if (!extras) return null;
  const fields = new URLSearchParams(extras.replaceAll('&', '%26').replaceAll(';', '&'));
  const addresses = [fields.get('S.browser_fallback_url') ?? '', `${fields.get('scheme')}:${target}`, target];
  const urls = addresses.flatMap((one) => (SCHEME.test(one) && parseUrl(one)) || []);
  return urls.find((url) => !NO_LISTING.test(pageOf(url)))?.href ?? null;
}

export const displayDomain = (url: string): string =>
  (parseUrl(url)?.hostname ?? '').replace(/^www\./, '').replace(/\.$/, '');

/** Whether the site nearly always shows a server a login page in place of the post. */
export function prefersScreenshot(url: string): boolean {
  const host = displayDomain(url);
  return (
    !OUTBOUND_HOST.test(host) &&
    SCREENSHOT_DOMAINS.some((domain) => host === domain || host.endsWith(`.${domain}`))
  );
}

const linksIn = (text: string): Link[] => candidatesIn(text).flatMap((candidate) => toLink(candidate) ?? []);

const couldBeListing = ({ url, explicit }: Link): boolean =>
  explicit && (url.pathname.length > 1 || url.search !== '') && !NO_LISTING.test(pageOf(url));

function candidatesIn(text: string): string[] {
  return rejoinWrappedLinks(text.replace(INVISIBLE, ''), (word) => toLink(word) !== null)
    .replace(/\bintent:\S+/g, (intent) => webFallback(intent) ?? '')
    .replace(/(https?) ?: ?\/\/? ?/gi, '$1://')
    .replaceAll('](', ' ')
    .split(SEPARATORS)
    .flatMap((word) => withoutLeadIn(withoutRepeat(word)).split(BEFORE_SCHEME))
    .map(trimPunctuation);
}

/** Paste tapped twice. */
function withoutRepeat(word: string): string {
  const half = word.slice(0, word.length / 2);
  return half + half === word ? half : word;
}

/** A word glued to the front of a link, as in "real?https://…", unless it is a link itself. */
function withoutLeadIn(word: string): string {
  const start = word.search(/https?:\/\//i);
  return start > 0 && !toLink(trimPunctuation(word.slice(0, start))) ? word.slice(start) : word;
}

function trimPunctuation(word: string): string {
  const candidate = word.replace(/^[([{'‘’*_`¡¿]+/, '');
  const count = (character: string) => candidate.split(character).length - 1;
  const unmatched = new Map(
    Object.entries(OPENER_OF).map(([closer, opener]) => [closer, count(closer) - count(opener)]),
  );
  let end = candidate.length;
  for (; end > 0; end--) {
    const last = candidate.charAt(end - 1);
    const surplus = unmatched.get(last) ?? 0;
    if (surplus > 0) unmatched.set(last, surplus - 1);
    else if (!TRAILING_PUNCTUATION.includes(last)) break;
  }
  return candidate.slice(0, end);
}

function toLink(candidate: string): Link | null {
  if (SCHEME.test(candidate)) {
    const url = parseUrl(candidate);
    const named = url && (/[^.]\.[^.]|^\[/.test(url.hostname) || url.hostname === 'localhost');
    return named ? { url, explicit: true } : null;
  }
  // A label may be glued to the front: "Link:shop.com/item".
  const [, host, , path] = BARE_LINK.exec(candidate.replace(/^\p{L}+:(?=\p{L})/u, '')) ?? [];
  if (!host || /^(javascript|mailto|data|tel|file):/i.test(candidate)) return null;
  const { isIcann, domain } = parse(host);
  const url = isIcann && domain ? parseUrl(`https://${candidate.slice(candidate.indexOf(host))}`) : null;
  return url && { url, explicit: (path?.length ?? 0) > 1 && USUAL_HOST.test(host) };
}

function parseUrl(address: string): URL | null {
  try {
    const url = new URL(address);
    // Expo's URL leaves the host's case as it was typed.
    url.hostname = url.hostname.toLowerCase();
    url.username = url.password = '';
    return url;
  } catch {
    return null;
  }
}

const pageOf = ({ host, pathname, search }: URL): string =>
  host.replace(/^www\./, '') + pathname.replace(/\/$/, '') + search;
