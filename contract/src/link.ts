import { parse } from 'tldts';

export type FoundLink = { ok: true; url: string } | { ok: false; reason: 'no_link' | 'several_links' };

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Unicode counts ™, ® and © as emoji, but shops put them in their addresses. */
const SEPARATORS =
  /(?![™®©])[\s\p{Cc}<>"“”„«»‹›，。、！？；：（）【】「」『』《》\p{Extended_Pictographic}\ufe0f]/u;
const SCHEME = /^https?:\/\//i;
/** A scheme after `=` or `/` belongs to the link around it, as in a redirector or an archive. */
const BEFORE_SCHEME = /(?<![=/?])(?=https?:\/\/)/i;
const BARE_LINK = /^([\p{L}\p{M}\p{N}.-]+)(:\d{1,5})?([/?#].*)?$/u;
/** What fits in this was not wrapped, so "H&M" or a date under a short link is no part of it. */
const NARROWEST_LINE = 40;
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

/** Finds the one web link in whatever was typed, pasted or shared. */
export function findLink(text: string): FoundLink {
  const links = candidatesIn(text).flatMap((candidate) => toLink(candidate) ?? []);
  // A share sentence often names the shop ("Amazon.de: …") beside its real link.
  const explicit = links.filter((link) => link.explicit);
  const [first, ...others] = explicit.length > 0 ? explicit : links;
  if (!first) return { ok: false, reason: 'no_link' };
  if (others.some((other) => pageOf(other.url) !== pageOf(first.url))) {
    return { ok: false, reason: 'several_links' };
  }
  return { ok: true, url: first.url.href };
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

function candidatesIn(text: string): string[] {
  return rejoinWrappedLink(text.replace(INVISIBLE, ''))
    .replace(/(https?) ?: ?\/\/? ?/gi, '$1://')
    .replaceAll('](', ' ')
    .split(SEPARATORS)
    .flatMap((word) => withoutLeadIn(withoutRepeat(word)).split(BEFORE_SCHEME))
    .map(trimPunctuation);
}

/** Mail and terminals break long links; a following line of ordinary words is left alone. */
function rejoinWrappedLink(text: string): string {
  let link = '';
  return text
    .split(/\r\n?|\n/)
    .map((line) => {
      const piece = line.trim();
      const continues =
        SCHEME.test(link) &&
        (link.length + piece.length > NARROWEST_LINE || piece.includes('=')) &&
        /^[\w%&=?/#+.~-]+$/.test(piece) &&
        /[/=&%_]|\w-\w+-\w|\.html?$/.test(piece) &&
        !toLink(piece);
      link = continues ? link + piece : piece.slice(piece.lastIndexOf(' ') + 1);
      return continues ? piece : ` ${piece}`;
    })
    .join('');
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

function toLink(candidate: string): { url: URL; explicit: boolean } | null {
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
  return url && { url, explicit: (path?.length ?? 0) > 1 };
}

function parseUrl(address: string): URL | null {
  try {
    const url = new URL(address);
    // Expo's URL leaves the host's case as it was typed.
    url.hostname = url.hostname.toLowerCase();
    return url;
  } catch {
    return null;
  }
}

const pageOf = ({ host, pathname, search }: URL): string =>
  host.replace(/^www\./, '') + pathname.replace(/\/$/, '') + search;
