import { domainToUnicode } from 'node:url';
import { parse } from 'tldts';
import type { Span } from '../listing.ts';
import { wrappedHost } from './proxies.ts';

/** The host that an address is judged by. The span is where it stands in the address. */
export interface Host extends Span {
  hostname: string;
  domain: string;
  /** The part that its owner chose: "shop" in www.shop.co.uk, and in shop.myshopify.com. */
  label: string;
  subdomain: string;
  suffix: string;
  /** The suffix belongs to a firm that rents out names under it. */
  isRented: boolean;
  /** What stands before an "@", where a host can be faked. */
  userinfo: string;
}

const ADDRESS = /^(\s*(?:[a-z][a-z\d+]{0,15}:\/\/)?)([^\s/?#@]{1,253}@)?([^\s/?#:@]{1,253})/i;

/** So cheap and so abused that no established firm trades under them. */
const THROWAWAY_SUFFIXES = new Set(
  `top xyz vip icu cyou sbs cfd buzz click site online sale cheap discount deals bargains blackfriday bond monster quest
  rest lol mom pics beauty hair skin makeup boats autos homes website space fun pw cc tk ml ga cf gq su ws win bid loan
  stream date racing review trade party cam uno best today`.split(/\s+/),
);
/** Cheap too, but honest young shops use them. */
const SHOP_SUFFIXES = new Set('shop store shopping boutique club life live world'.split(' '));
/** Private suffixes dressed as a country's: us.com, co.com, in.net, com.de. */
const POSES_AS_COUNTRY = /^(?:[a-z]{2}|jpn|mex)\.(?:com|net|org)$|^com\.(?:de|se)$/;

const toUnicode = (labels: string) => (labels ? domainToUnicode(`${labels}.x`).slice(0, -2) : '');

/** The host of a link or of an address bar. A translation or AMP proxy stands for the host that it wraps. */
export function hostOf(address: string): Host | null {
  const [, scheme = '', userinfo = '', written] = ADDRESS.exec(address) ?? [];
  if (!written) return null;
  const wrapped = wrappedHost(address);
  const hostname = (wrapped ?? URL.parse(`http://${written}`)?.hostname)?.replace(/\.$/, '');
  if (!hostname) return null;
  const { domain, domainWithoutSuffix, subdomain, publicSuffix, isPrivate } = parse(hostname, {
    allowPrivateDomains: true,
  });
  if (!domain || !domainWithoutSuffix || !publicSuffix) return null;
  const inPath = wrapped ? address.indexOf(wrapped) : -1;
  const start = inPath < 0 ? scheme.length + userinfo.length : inPath;
  return {
    start,
    end: start + (inPath < 0 ? written : hostname).length,
    hostname,
    domain,
    label: toUnicode(domainWithoutSuffix),
    subdomain: toUnicode(subdomain ?? ''),
    suffix: publicSuffix,
    isRented: isPrivate === true,
    userinfo: wrapped ? '' : userinfo,
  };
}

export const hasThrowawaySuffix = ({ suffix }: Host): boolean =>
  THROWAWAY_SUFFIXES.has(suffix) || POSES_AS_COUNTRY.test(suffix);

export const hasCheapSuffix = (host: Host): boolean =>
  hasThrowawaySuffix(host) || SHOP_SUFFIXES.has(host.suffix);

/** Whether an address ends in a suffix that fake shops favour. Weak evidence alone: honest shops use some too. */
export function isCheapSuffix(address: string): boolean {
  const host = hostOf(address);
  return host !== null && hasCheapSuffix(host);
}

export const wordsOfLabels = (labels: string): string[] =>
  labels.split(/[._-]+/).filter((word) => !/^(?:www\d?|m|)$/.test(word));
