import { keyOf } from '../lexicon/letters.ts';
import type { Decision } from '../model/decision.ts';
import type { ItemAndPrice } from './index.ts';
import { fullness, highest } from './measures.ts';
import { type Passage, says } from './passages.ts';
import { wordsIn } from './quotes.ts';
import type { ScoredListing } from './scored-listing.ts';

const MAX_NAME_WORDS = 5;
const MAX_LABEL_WORDS = 3;
/** "Sold by A and fulfilled by B" and "Ships from B, sold by A" each hold two statements. */
const STATEMENT_BREAK = / (?:and|und|et|y|e|en|&) |[,;.] /i;
const SELLS = /sold|seller|verk[aäo]|vend/i;

/** Whether a person is selling their own thing. */
export const PRIVATE_SALE: Decision<ItemAndPrice> = {
  name: 'privateSale',
  features({ offer, passages, retailer, deals }) {
    const footer = passages.filter(({ role }) => role === 'footer');
    return {
      for: {
        speaksAsPerson: highest(offer, 'private'),
        oftenSpeaksAsPerson: fullness(offer.filter((passage) => says(passage, 'private')).length, 3),
        sellsUsedGoods: highest(offer, 'used'),
        meetsInPerson: highest(offer, 'pay_in_person', 'viewable'),
        tellsHardship: highest(offer, 'hardship'),
        isChat: offer.some(({ role }) => role === 'seller'),
        onMarketplace: retailer?.marketplace ?? false,
      },
      against: {
        hasBasket: highest(offer, 'basket'),
        speaksAsShop: highest(offer, 'shop_account', 'official'),
        takesOrdersByChat: highest(offer, 'dm_orders'),
        namesSeller: highest(offer, 'sold_by'),
        givesCompany: highest(offer, 'company'),
        hasShopsFooter:
          !retailer && highest(footer, 'company', 'placeholder', 'empty_label', 'informal_contact'),
        hasStruckPrice: deals.some(({ former }) => former?.isStruck),
        hasManyPrices: fullness(deals.length, 8),
        onRetailersOwnSite: retailer?.marketplace === false,
      },
    };
  },
};

export function shopNamesIn(passages: Passage[]): Passage[] {
  const marked = passages.filter(({ role }) => role === 'siteName');
  const first = passages.find(
    ({ role, text }) => role === 'header' && wordsIn(text).length <= MAX_NAME_WORDS,
  );
  return marked.length > 0 || !first ? marked : [first];
}

/** The lines that name a marketplace's seller: "Sold by A", or the line after a bare "Seller". */
export function sellerLines({ offer }: ScoredListing): Passage[] {
  return offer.flatMap((passage, index) => {
    if (!passage.isEncoded || !says(passage, 'sold_by')) return [];
    const words = passage.text.split(' ');
    const isBareLabel = words.length <= MAX_LABEL_WORDS && !/\p{Lu}|\d/u.test(words.slice(1).join(''));
    const next = offer[index + 1];
    return isBareLabel && next?.place === passage.place + 1 ? [next, passage] : [passage];
  });
}

/** Whether the listing names a seller, and that seller is not the retailer whose site it is. */
export function hasThirdPartySeller(scored: ScoredListing): boolean {
  const lines = sellerLines(scored).map(({ text }) => text);
  const statements = lines.flatMap((line) => line.split(STATEMENT_BREAK));
  // Where a statement says who sells, who ships is beside the point; "Sold and shipped by A" is one statement.
  const ofSelling = statements.filter((statement) => SELLS.test(statement) && wordsIn(statement).length > 2);
  const retailer = scored.retailer && keyOf(scored.retailer.name);
  const naming = ofSelling.length > 0 ? ofSelling : lines;
  return lines.length > 0 && !naming.some((text) => retailer && keyOf(text).includes(retailer));
}
