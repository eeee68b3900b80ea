import { allRetailers, expandDomains } from './retailers.ts';
import { dataFile, lazy, readRows } from './data-file.ts';
import type { Host } from './host.ts';
import { keyOf } from './letters.ts';
import type { Trade } from './trades.ts';

export interface Brand {
  name: string;
  trade: Trade;
  /** `premium` is sought after and often faked. */
  tier: 'luxury' | 'premium' | 'everyday';
  /** Also an ordinary word or name, so a mention may mean something else. */
  isWord: boolean;
  /** A household name. */
  isFamous: boolean;
  /** A retailer's name, which can be imitated but is no mark on goods. */
  isRetailer: boolean;
  /** Its own domains, besides the name under any suffix. */
  domains: readonly string[];
}

function fromMarks(marks: string): Pick<Brand, 'isWord' | 'isFamous'> {
  return { isWord: marks.includes('word'), isFamous: marks.includes('famous') };
}

/** Brands, then the retailers that are not brands too. */
export const allBrands = lazy((): Brand[] => {
  const brands = readRows(dataFile('brands.tsv')).map(([name = '', trade, tier, marks = '', domains]) => ({
    name,
    trade: trade as Trade,
    tier: tier as Brand['tier'],
    ...fromMarks(marks),
    isRetailer: trade === 'retail' || marks.includes('chain'),
    domains: domains?.split(' ').flatMap(expandDomains) ?? [],
  }));
  const keys = new Set(brands.map(({ name }) => keyOf(name)));
  const retailers = allRetailers()
    .filter(({ name }) => !keys.has(keyOf(name)))
    .map(({ name, marks, domains }) => ({
      name,
      trade: 'retail' as const,
      tier: 'everyday' as const,
      ...fromMarks(marks),
      isRetailer: true,
      domains,
    }));
  return [...brands, ...retailers];
});

const ownerByDomain = lazy(() => {
  const byKey = new Map(allBrands().map((brand) => [keyOf(brand.name), brand]));
  return new Map(
    [...allBrands().toReversed(), ...allRetailers()].flatMap(({ name, domains }) =>
      domains.map((domain) => [domain, byKey.get(keyOf(name))!] as const),
    ),
  );
});

/** The brand or retailer for which this very domain is listed. */
export const ownerOfDomain = (domain: string): Brand | undefined => ownerByDomain().get(domain);

export const ownerOfHost = ({ domain, hostname }: Host): Brand | undefined =>
  ownerOfDomain(domain) ?? ownerOfDomain(hostname);

export const brandsByShortName = lazy(() => {
  const byName = new Map(allBrands().map((brand) => [brand.name, brand]));
  return new Map(
    readRows(dataFile('brand-short-names.tsv')).flatMap(([name = '', shortNames = '']) =>
      shortNames.split(' ').map((shortName) => [shortName, byName.get(name)] as const),
    ),
  );
});
