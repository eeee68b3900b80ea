import { getDomain } from 'tldts';

/** The root, with at most a language, a country and an index file. */
const FRONT_PATH = /^(?:\/[a-z]{2}(?:[-_][a-z]{2})?){0,2}(?:\/(?:index|default|home)(?:\.\w{3,4})?)?\/?$/i;
const SELECTS_CONTENT =
  /^(?:p|id|pid|sku|route|main_page|(?:product|item|goods|ad|listing|post|page)s?(?:_?id)?)$/i;
/** Addresses that are made to lead to the front page. */
const ENTRANCE = /^\/(?:(?:shop|store|start|welcome)\/?$|(?:discount|ref|refer|r|go|invite|promo)\/)/i;
const ITEM_PATH = /\/(?:p|dp|products?|produkte?|produits?|productos?|items?|itm|goods|ads?|listings?)\/./i;

const isFrontPage = ({ pathname, searchParams, hash }: URL): boolean =>
  FRONT_PATH.test(pathname) &&
  !/^#!?\/./.test(hash) &&
  ![...searchParams.keys()].some((name) => SELECTS_CONTENT.test(name));

const siteOf = ({ hostname }: URL): string => getDomain(hostname, { allowPrivateDomains: true }) ?? hostname;
const isSameHost = (a: URL, b: URL) =>
  a.hostname.replace(/^(?:www|m)\./, '') === b.hostname.replace(/^(?:www|m)\./, '');

/**
 * Shops answer for a deleted item with their front page, which is not what the shopper asked about. A short
 * link that leads to a front page is a link to that page.
 */
export function fellBackToFrontPage(trail: URL[]): boolean {
  const end = trail.at(-1);
  if (!end || !isFrontPage(end)) return false;
  return trail.some((url) => {
    if (isFrontPage(url) || ENTRANCE.test(url.pathname)) return false;
    const looksLikeItem = siteOf(url) === siteOf(end) && /\w-\w|\d{5}|\.html?$/.test(url.pathname);
    return isSameHost(url, end) || looksLikeItem || ITEM_PATH.test(url.pathname);
  });
}
