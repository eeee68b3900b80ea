import { dataFile, lazy, readRows } from './data-file.ts';
import { wrappedHost } from './proxies.ts';

export interface Retailer {
  name: string;
  /** Strangers sell there, as on a classified site. */
  marketplace: boolean;
}

export interface ListedRetailer extends Retailer {
  domains: string[];
  /** What kind of name it is, for telling imitations: see brands.tsv. */
  marks: string;
}

// Subdomains are allowed rather than denied, since retailers also run forums and clouds.
const STOREFRONT_LABELS = new Set(
  `mobile web touch shop shops store stores shopping smile intl global world international eur asia row euqs
  item items product products produto articulo lista listado detail page catalog search suchen
  groceries grocery direct outlet fashion books music home tienda loja boutique spesaonline simple super
  befr benl cafr cgi offer motors auto carro moto secure checkout cart basket buy deals marketplace
  sale best campaign pages inmueble casa departamento imovel`.split(/\s+/),
);
const SHARE_LABEL = /^(?:a|s|dl|app|share|sharing|star|click|onelink|api-shein)$/;
const MOBILE_OR_LOCALE_LABEL = /^(?:www\d?|m|[a-z]{2}(?:-[a-z]{2})?)$/;

function isStorefrontLabel(label: string): boolean {
  return MOBILE_OR_LOCALE_LABEL.test(label) || SHARE_LABEL.test(label) || STOREFRONT_LABELS.has(label);
}

export function expandDomains(pattern: string): string[] {
  const [stem = '', suffixes] = pattern.split(/[{}]/);
  return suffixes ? suffixes.split(',').map((suffix) => stem + suffix) : [stem];
}

const directory = lazy(() => {
  const byDomain = new Map<string, { retailer: Retailer; ownsEverySubdomain: boolean }>();
  const all = readRows(dataFile('retailers.tsv')).map(([name = '', kind, patterns = '', marks = '']) => {
    const retailer = { name, marketplace: kind === 'market' };
    const domains = patterns
      .split(' ')
      .flatMap(expandDomains)
      .map((pattern) => {
        const domain = pattern.replace('*.', '');
        byDomain.set(domain, { retailer, ownsEverySubdomain: domain !== pattern });
        return domain;
      });
    return { ...retailer, domains, marks };
  });
  return { all, byDomain };
});

export function allRetailers(): readonly ListedRetailer[] {
  return directory().all;
}

/**
 * The retailer whose storefront or share page is at this address, directly or through a translation or AMP proxy.
 * A share link can lead anywhere, so ask only of the address that finally served or refused the page.
 */
export function retailerAt(url: string): Retailer | null {
  const address = URL.parse(url);
  if (!address || !/^https?:$/.test(address.protocol)) return null;
  const labels = (wrappedHost(url) ?? address.hostname).replace(/\.$/, '').split('.');
  for (let from = Math.max(0, labels.length - 6); from < labels.length - 1; from++) {
    const entry = directory().byDomain.get(labels.slice(from).join('.'));
    if (!entry) continue;
    const isStorefront = labels.slice(0, from).every(isStorefrontLabel);
    return entry.ownsEverySubdomain || isStorefront ? entry.retailer : null;
  }
  return null;
}
