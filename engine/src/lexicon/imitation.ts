import type { Span } from '../listing.ts';
import { type AddedWord, addedWordsIn } from './address-words.ts';
import type { Brand } from './brand-list.ts';

export interface Imitation extends Span {
  name: string;
  brand: Brand;
  /**
   * `embedded` holds the brand's own domain, and `suffix` is its bare name under a cheap or rented suffix. `words_added`
   * is also how dealers and fans name their sites, so it tells only on a page that poses as the brand.
   */
  how: 'misspelt' | 'embedded' | 'suffix' | 'words_added';
  /** The other words of the host, without "www" and the suffix. */
  added: string[];
  /** Those of them that we know, glued ones set apart. */
  addedKinds: AddedWord[];
  /** False for `misspelt`, and for a lesser slip or a short name that counts only because of the words added. */
  isSpeltRightly: boolean;
  /** Whether a misspelling could be a misreading, had the address come from a screenshot. */
  ocrCouldCause: boolean;
}

export type Finding = Omit<Imitation, 'start' | 'end'>;

export function finding(brand: Brand, how: Finding['how'], added: string[], ocrCouldCause = false): Finding {
  const addedKinds = addedWordsIn(added);
  return {
    name: brand.name,
    brand,
    how,
    added,
    addedKinds,
    isSpeltRightly: how !== 'misspelt',
    ocrCouldCause,
  };
}
