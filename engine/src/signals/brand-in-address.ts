import { companyLine, showsAnyIdentity } from '../features/company.ts';
import type { ListingFeatures } from '../features/index.ts';
import { isSellers, type Passage, says } from '../features/passages.ts';
import { clip, wordsIn } from '../features/quotes.ts';
import { readingForName } from '../lexicon/address-names.ts';
import { kindOfWord, type WordKind } from '../lexicon/address-words.ts';
import { type Imitation, imitatedInAddress, tradeFit } from '../lexicon/brands.ts';
import { keyOf } from '../lexicon/letters.ts';
import type { Block } from '../listing.ts';
import type { Finding } from './finding.ts';

const TITLE_PARTS = /\s[|–—·•:-]\s|[|®™]/;

/** What the page calls itself: its logo, and the parts of its title. */
export const ownNames = ({ shopNames, listing }: ListingFeatures): string[] => [
  ...shopNames.map(({ text }) => text),
  ...listing.blocks.filter(({ role }) => role === 'title').flatMap(({ text }) => text.split(TITLE_PARTS)),
];

const ownWords = ({ passages }: ListingFeatures) =>
  passages.filter(
    (passage) =>
      passage.isEncoded && (isSellers(passage) || passage.role === 'title' || passage.role === 'siteName'),
  );

const claimsToBe = (name: string, features: ListingFeatures) =>
  ownWords(features).some(
    (passage: Passage) => says(passage, 'official') && keyOf(passage.text).includes(name),
  );

const isIndependent = (features: ListingFeatures) =>
  ownWords(features).some((passage) => says(passage, 'independent'));

/** A dealer trades under its own name and says who it is; a page that poses as the brand does neither. */
function posesAs({ name, addedKinds }: Imitation, features: ListingFeatures): boolean {
  const brand = keyOf(name);
  const isLure = addedKinds.some(({ kind }) => kind === 'lure');
  // Fans' forums and news sites borrow a brand's name too, and sell nothing.
  if (
    isIndependent(features) ||
    (features.content === 'no_offer' && !isLure && features.offer.some((passage) => says(passage, 'article')))
  )
    return false;
  if (claimsToBe(brand, features)) return true;
  const isBrandsName = (text: string) =>
    keyOf(text).includes(brand) &&
    wordsIn(text)
      .map(keyOf)
      .every((word) => brand.includes(word) || kindOfWord(word));
  const { shopNames } = features;
  const hasNameOfItsOwn = shopNames.length > 0 && !shopNames.some(({ text }) => keyOf(text).includes(brand));
  if (companyLine(features))
    return !hasNameOfItsOwn && ownNames(features).some(isBrandsName) && addedKinds.length > 0;
  const namesBrand = [...ownNames(features), features.item?.text ?? ''].some((text) =>
    keyOf(text).includes(brand),
  );
  return namesBrand || isLure;
}

function listedBrand(block: Block, imitation: Imitation, features: ListingFeatures): Finding[] {
  const { how, brand, name, start, end, ocrCouldCause } = imitation;
  if (block.words && ocrCouldCause) return [];
  const words = features.passages.map(({ text }) => text).join(' ');
  const isOtherTrade = how !== 'embedded' && tradeFit(brand, words) === 'other' && showsAnyIdentity(features);
  if (isOtherTrade || (how === 'words_added' && !posesAs(imitation, features))) return [];
  return [
    {
      kind: 'brand_in_address',
      severity: 'high',
      quote: clip(block.text.slice(start, end)),
      block,
      summaryParams: { name },
    },
  ];
}

/** The page goes by a name, its address is that name plus selling words or a place, and no company stands behind it. */
function unlistedBrand(block: Block, features: ListingFeatures): Finding[] {
  const { retailer, isPrivate, listing, passages } = features;
  const reading = ownNames(features)
    .map((name) => readingForName(name, block.text))
    .find(Boolean);
  if (!reading || retailer || isPrivate || showsAnyIdentity(features) || isIndependent(features)) return [];
  const adds = (...kinds: WordKind[]) => reading.added.some(({ kind }) => kinds.includes(kind));
  // A shop called "Zorbel Outlet" borrows a brand only if "Zorbel" is also the make of its goods.
  const isMakeOfGoods = features.offer.some(
    (passage) => says(passage, 'item') && keyOf(passage.text).includes(reading.name),
  );
  const isTelling = reading.isBare
    ? adds('lure', 'place', 'product')
    : isMakeOfGoods && adds('lure', 'place');
  const sawFooter = listing.extent === 'whole' || passages.some((passage) => says(passage, 'copyright'));
  if (!claimsToBe(reading.name, features) && !(sawFooter && isTelling)) return [];
  const name = reading.name.charAt(0).toUpperCase() + reading.name.slice(1);
  return [
    {
      kind: 'poses_as_brand',
      severity: 'medium',
      quote: clip(block.text.slice(reading.start, reading.end)),
      block,
      summaryParams: { name },
    },
  ];
}

export const brandInAddress = (features: ListingFeatures): Finding[] =>
  features.listing.blocks
    .filter(({ role }) => role === 'address')
    .flatMap((block) => {
      const imitation = imitatedInAddress(block.text);
      return imitation ? listedBrand(block, imitation, features) : unlistedBrand(block, features);
    })
    .slice(0, 1);
