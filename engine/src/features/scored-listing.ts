import { type Retailer, retailerAt } from '../lexicon/retailers.ts';
import type { Listing } from '../listing.ts';
import type { Classifier } from '../model/classifier.ts';
import { type Amount, readAmounts } from './amounts.ts';
import { type Deal, findDeals } from './deals.ts';
import { type Language, languageOf } from './language.ts';
import { type Passage, splitBlocks } from './passages.ts';
import { placePassages } from './sections.ts';
import { selectForEncoding } from './selection.ts';
import { scoreInContext } from './windows.ts';

/** A listing with all that the classifier says of it. Everything after this is a pure function. */
export interface ScoredListing {
  listing: Listing;
  retailer: Retailer | null;
  language: Language;
  passages: Passage[];
  /** What the seller says about the offer, without the page's header and footer. */
  offer: Passage[];
  amounts: Amount[];
  deals: Deal[];
  /** False where reading broke off, or more passages were suspect than the encoder has time for. */
  isFullyWeighed: boolean;
}

function isAboutOffer({ role, block }: Passage, { extent }: Listing): boolean {
  if (block.isAlt) return false;
  return (
    role === 'main' || role === 'seller' || role === 'preview' || (role === 'title' && extent === 'preview')
  );
}

export async function scoreListing(
  listing: Listing,
  classifier: Classifier,
  signal?: AbortSignal,
): Promise<ScoredListing> {
  const unscored = splitBlocks(listing.blocks);
  const lexical = await classifier.lexical(unscored.map(({ input }) => input));
  const passages = unscored.map(({ start, end, text, input, block, place, role }, index): Passage => {
    const scores = lexical[index]!;
    return {
      start,
      end,
      text,
      input,
      block,
      place,
      index,
      role,
      scores,
      lexicalScores: scores,
      isEncoded: false,
      windows: [],
      clauses: [],
    };
  });

  const { inputs, isComplete } = selectForEncoding(passages);
  const selected = passages.filter(({ input }) => inputs.has(input));
  const contextual = await classifier.contextual(
    selected.map(({ input }) => input),
    signal,
  );
  selected.forEach((passage, at) => Object.assign(passage, { scores: contextual[at], isEncoded: true }));

  placePassages(passages, listing);
  await scoreInContext(passages, classifier, signal);
  const offer = passages.filter((passage) => isAboutOffer(passage, listing));
  const amounts = await readAmounts(offer, listing.blocks, classifier, signal);
  return {
    listing,
    retailer: listing.url ? retailerAt(listing.url) : null,
    language: languageOf(passages),
    passages,
    offer,
    amounts,
    deals: findDeals(amounts),
    isFullyWeighed: isComplete && listing.extent !== 'broken',
  };
}
