import type { Listing } from '../listing.ts';
import { retailerAt } from '../lexicon/retailers.ts';
import { type Amount, readAmounts } from './amounts.ts';
import type { Classifier } from '../model/classifier.ts';
import { type Deal, findDeals } from './deals.ts';
import type { Passage } from './passages.ts';
import { wordsIn } from './quotes.ts';
import { type Rereadings, reread } from './reread.ts';
import { placePassages } from './sections.ts';
import { studyListing } from './study.ts';
import { isPrivateSale } from './seller.ts';
import { findTitle } from './title.ts';

/** All that was gathered about a listing. Each signal is a pure function of it. */
export interface Scene extends Rereadings {
  listing: Listing;
  retailer: ReturnType<typeof retailerAt>;
  passages: Passage[];
  /** What the seller says about the offer. */
  offer: Passage[];
  title?: Passage;
  amounts: Amount[];
  deals: Deal[];
  /** A front or category page, where every tile is on offer. */
  isCatalogue: boolean;
  isPrivate: boolean;
  /** The passages that name the shop. */
  shopNames: Passage[];
  /** How sure the classifier must be to raise a flag: the more there is to read, the more chances it has to slip. */
  bar: number;
}

const FEWEST_TILES = 3;
const LONGEST_NAME = 5;

function speaksForSeller({ role, block, is }: Passage, { extent }: Listing): boolean {
  if (block.isAlt || is.instruction > 0.8) return false;
  return (
    role === 'main' || role === 'seller' || role === 'preview' || (role === 'title' && extent === 'preview')
  );
}

function shopNamesIn(passages: Passage[]): Passage[] {
  const marked = passages.filter(({ role }) => role === 'siteName');
  const first = passages.find(({ role, text }) => role === 'header' && wordsIn(text).length <= LONGEST_NAME);
  return marked.length > 0 || !first ? marked : [first];
}

const barFor = (passages: number) => Math.min(0.99, 1 - 0.35 / (1 + (passages / 18) ** 2));

export async function gather(listing: Listing, classifier: Classifier, signal?: AbortSignal): Promise<Scene> {
  const passages = await studyListing(listing, classifier, signal);
  placePassages(passages);
  const offer = passages.filter((passage) => speaksForSeller(passage, listing));
  const amounts = await readAmounts(offer, listing.blocks, classifier, signal);
  const deals = findDeals(amounts);
  const title = findTitle(passages, deals[0]?.asking.passage);

  const tiles = new Set(deals.map(({ asking }) => asking.passage.block.group));
  const hasOwnButton = offer.some(({ is, block }) => is.buy > 0.8 && block.group === undefined);
  const isProductPage = title?.block.heading === 1 && title.is.item > 0.7 && hasOwnButton;

  return {
    listing,
    retailer: listing.url ? retailerAt(listing.url) : null,
    passages,
    offer,
    title,
    amounts,
    deals,
    isCatalogue: tiles.size >= FEWEST_TILES && !isProductPage,
    isPrivate: isPrivateSale(passages, offer),
    shopNames: shopNamesIn(passages),
    bar: barFor(offer.length),
    ...(await reread(passages, classifier, signal)),
  };
}
