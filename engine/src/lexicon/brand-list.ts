import { allRetailers } from './retailers.ts';
import { dataFile, lazy, readRows } from './data-file.ts';
import { keyOf } from './letters.ts';

export interface Brand {
  name: string;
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
  const brands = readRows(dataFile('brands.tsv')).map(([name = '', tier, marks = '', domains]) => ({
    name,
    tier: tier as Brand['tier'],
    ...fromMarks(marks),
    isRetailer: false,
    domains: domains?.split(' ') ?? [],
  }));
  const keys = new Set(brands.map(({ name }) => keyOf(name)));
  const retailers = allRetailers()
    .filter(({ name }) => !keys.has(keyOf(name)))
    .map(({ name, marks, domains }) => ({
      name,
      tier: 'everyday' as const,
      ...fromMarks(marks),
      isRetailer: true,
      domains,
    }));
  return [...brands, ...retailers];
});
