import type { Decision, Decisions } from '../model/decision.ts';
import { around, closeness, fullness, highest, oddsOf, REACH } from './measures.ts';
import { best, chanceOf, type Passage } from './passages.ts';
import { wordsIn } from './quotes.ts';
import type { ScoredListing } from './scored-listing.ts';

interface Surroundings {
  scored: ScoredListing;
  titleWords: Set<string>;
  addressWords: Set<string>;
  altWords: Set<string>;
  siteNames: Set<string>;
  firstHeadline?: Passage;
}

const wordsOf = (texts: string[]) => new Set(texts.flatMap(wordsIn));

/** Which passage names what is for sale. */
export const ITEM: Decision<Passage, Surroundings> = {
  name: 'item',
  features(passage, { scored, titleWords, addressWords, altWords, siteNames, firstHeadline }) {
    const { text, block, role, scores, index } = passage;
    const { deals, offer } = scored;
    const words = wordsIn(text);
    const shareIn = (others: Set<string>) =>
      words.filter((word) => others.has(word)).length / Math.max(2, words.length);
    const toPrice = (asking?: Passage) => (asking ? closeness(asking.place - passage.place, 2) : 0);
    const isContent = role !== 'title';
    const near = around(passage, scored, REACH.near);
    return {
      for: {
        readsAsItem: oddsOf(scores, ['item']),
        wordsOfItem: oddsOf(passage.lexicalScores, ['item']),
        isHeadline: block.heading === 1 && !block.box,
        isFirstHeadline: passage === firstHeadline,
        isHeading: block.heading !== undefined,
        inPageTitle: isContent && shareIn(titleWords),
        inAddress: isContent && shareIn(addressWords),
        inAltText: isContent && shareIn(altWords),
        nearFirstPrice: toPrice(deals[0]?.asking.passage),
        nearAnyPrice: toPrice(best(deals, ({ asking }) => toPrice(asking.passage))?.asking.passage),
        nearButton: highest(near, 'buy'),
        nearTop: isContent && closeness(index - (offer[0]?.index ?? 0), 6),
        opensBlock: passage.start === 0,
        length: fullness(words.length, 4),
      },
      against: {
        isPageTitle: !isContent,
        isSiteName: siteNames.has(text),
        inTile: block.group !== undefined,
        isControl: block.controls !== undefined && block.heading !== 1,
        isSentence: fullness(Math.max(0, words.length - 12), 15),
        readsAsOther: chanceOf(scores, [
          'buy',
          'wall',
          'article',
          'rating',
          'related_heading',
          'reviews_heading',
          'sold_by',
        ]),
      },
    };
  },
};

export function findItem(scored: ScoredListing, decisions: Decisions): Passage | undefined {
  const { passages, listing, offer } = scored;
  const textsOf = (role: Passage['role']) =>
    listing.blocks.filter((block) => block.role === role).map(({ text }) => text);
  const candidates = passages.filter(
    ({ role, block, text, isEncoded }) =>
      ['main', 'seller', 'title'].includes(role) && isEncoded && !block.isAlt && /\p{L}{2}/u.test(text),
  );
  return decisions.choose(ITEM, candidates, {
    scored,
    titleWords: wordsOf(textsOf('title')),
    addressWords: wordsOf(textsOf('address').map((address) => address.replace(/^[^/]*/, ''))),
    altWords: wordsOf(
      listing.blocks
        .filter(({ isAlt, role }) => isAlt && role === 'main')
        .slice(0, 5)
        .map(({ text }) => text),
    ),
    siteNames: new Set(textsOf('siteName')),
    firstHeadline: offer.find(({ block }) => block.heading === 1),
  });
}
