import type { SummaryKey } from '#contract';
import type { Decision, Decisions } from '../model/decision.ts';
import type { ListingFeatures } from './index.ts';
import { closeness, countWords, fullness, highest, oddsOf, shareOf } from './measures.ts';
import { type Passage, says } from './passages.ts';

/** Why something that was read cannot be called fine. */
export type Doubt = Extract<
  SummaryKey,
  | 'no_text'
  | 'no_offer'
  | 'unsupported_language'
  | 'unclear_image'
  | 'preview_only'
  | 'price_unread'
  | 'partly_read'
>;
/** What a link showed in place of the listing. */
const OBSTACLES = ['blocked', 'gone', 'closed', 'empty', 'incomplete'] as const;
export type Obstacle = (typeof OBSTACLES)[number];
export type Content = 'offer' | Doubt | Obstacle;

export const isObstacle = (content: Content): content is Obstacle =>
  OBSTACLES.some((obstacle) => obstacle === content);

type Subject = Omit<ListingFeatures, 'content'>;

const FEWEST_WORDS = 4;
const MAX_UNREAD_SHARE = 0.35;

/** How surely the price is an item's own, and not a tile's or a delivery fee. */
const ownPrice = ({ price }: Subject) =>
  price && price.asking.passage.block.group === undefined ? price.asking.passage.scores.price : 0;

const bodyOf = ({ passages }: Subject) =>
  passages.filter(({ block }) => block.role === 'main' || block.role === 'preview');
const headingsOf = ({ passages }: Subject) =>
  passages.filter(({ role, block }) => role === 'title' || (role === 'main' && block.heading === 1));

/** Whether something is for sale or rent, or is being given away. */
export const OFFER: Decision<Subject> = {
  name: 'offer',
  features(subject) {
    const { offer, item, price, isCatalogue, deals, passages, retailer } = subject;
    const isChat = offer.some(({ role }) => role === 'seller');
    const talk = passages.filter(({ role }) => role === 'seller' || role === 'buyer');
    return {
      for: {
        namesItem: item !== undefined,
        itemIsClear: item?.scores.item ?? 0,
        titleIsItem: highest(headingsOf(subject), 'item'),
        hasOwnPrice: ownPrice(subject),
        priceIsBesideItem:
          item && price ? item.scores.item * closeness(price.asking.passage.place - item.place, 5) : 0,
        hasPrices: fullness(deals.length, 3),
        isCatalogue,
        invitesToBuy: highest(offer, 'buy', 'dm_orders'),
        hasBasket: highest(offer, 'basket'),
        headlineWithBasket: item?.block.heading === 1 && highest(offer, 'basket'),
        speaksAsSeller: highest(offer, 'private', 'shop_account', 'sold_by'),
        tellsCondition: highest(offer, 'new', 'used'),
        setsTerms: highest(
          offer,
          'pay_demand',
          'pay_push',
          'pay_protected',
          'pay_in_person',
          'viewable',
          'unseen_goods',
          'checkout',
        ),
        givesAway: highest(offer, 'given_away', 'unclaimed', 'postage_only'),
        haggles: isChat && highest(talk, 'price', 'pay_in_person', 'pay_protected', 'pay_risky', 'viewable'),
        onRetailer: retailer !== null,
      },
      against: {
        lacksItemAndPrice: (1 - ownPrice(subject)) * (1 - highest(offer, 'item', 'valuable')),
        proseShare: shareOf(offer, 'article'),
        headlineIsProse: highest(headingsOf(subject), 'article') * (1 - highest(offer, 'basket')),
        adviceShare: shareOf(offer, 'safety_tip', 'pay_refusal'),
        wallShare: shareOf(bodyOf(subject), 'wall', 'consent'),
        fewWords: closeness(countWords(offer), 6),
      },
    };
  },
};

/** Whether a page shows a notice in place of the listing: a wall, an error, an expired ad. */
export const NOTICE: Decision<Subject> = {
  name: 'notice',
  features(subject) {
    const { offer, item, deals, listing, isCatalogue } = subject;
    const firstPrice = deals[0]?.asking.passage.index ?? Infinity;
    const body = bodyOf(subject);
    const top = body[0]?.index ?? 0;
    const weighted = ({ scores, index, isEncoded }: Passage) =>
      isEncoded ? Math.max(scores.gone, scores.closed) * closeness(index - top, 10) : 0;
    return {
      for: {
        wallShare: shareOf(body, 'wall', 'consent'),
        headingIsNotice: highest(headingsOf(subject), 'wall', 'consent'),
        saysWall: highest(body, 'wall'),
        saysGoneNearTop: Math.max(0, ...offer.map(weighted)),
        saysGoneAbovePrices: highest(
          offer.filter(({ index }) => index < firstPrice),
          'gone',
          'closed',
        ),
        hasGate: listing.gates !== undefined,
        fewWords: closeness(countWords(offer), 40),
      },
      against: {
        itemIsClear: item && item.block.group === undefined ? Math.max(0, oddsOf(item.scores, ['item'])) : 0,
        hasOwnPrice: ownPrice(subject),
        hasOwnButton: highest(
          offer.filter(({ block }) => block.group === undefined),
          'buy',
        ),
        hasBasket: highest(offer, 'basket'),
        isCatalogue,
        proseShare: shareOf(offer, 'article'),
      },
    };
  },
};

/** Whether a page with no offer has nothing else to read either: a frame around something that did not load. */
export const EMPTY_PAGE: Decision<Subject> = {
  name: 'emptyPage',
  features: ({ offer }) => ({
    for: {
      fewWords: closeness(countWords(offer), 30),
      noticeShare: shareOf(offer, 'wall', 'consent', 'promotion', 'policy_link'),
    },
    against: { hasProse: highest(offer, 'article'), proseShare: shareOf(offer, 'article') },
  }),
};

function causeOf(subject: Subject): Obstacle {
  const said = [...headingsOf(subject), ...bodyOf(subject)];
  if (said.some((passage) => says(passage, 'gone'))) return 'gone';
  return said.some((passage) => says(passage, 'closed')) ? 'closed' : 'blocked';
}

/** An unknown shop's price may be filled in by a script, and may be the very thing that gives it away. */
function lacksPrice({ retailer, isPrivate, isCatalogue, price, offer, listing }: Subject): boolean {
  if (retailer || isPrivate || isCatalogue) return false;
  const isRead = price !== undefined && !says(price.asking.passage, 'side_price');
  return listing.unfilled === true || (!isRead && offer.some((passage) => says(passage, 'basket')));
}

function contentOfPicture({ listing, offer, language, isFullyWeighed }: Subject, hasOffer: boolean): Content {
  if ((listing.unread ?? 0) > MAX_UNREAD_SHARE) return 'unclear_image';
  if (!hasOffer && countWords(offer) < FEWEST_WORDS) return 'no_text';
  if (language === 'other') return 'unsupported_language';
  if (!isFullyWeighed) return 'partly_read';
  return hasOffer ? 'offer' : 'no_offer';
}

function contentOfPage(subject: Subject, hasOffer: boolean, decisions: Decisions): Content {
  const { listing, language, isFullyWeighed, deals } = subject;
  const isEmpty = !hasOffer && decisions.holds(EMPTY_PAGE, subject);
  if (decisions.holds(NOTICE, subject)) return causeOf(subject);
  if (listing.extent === 'preview') return hasOffer || deals.length > 0 ? 'preview_only' : 'empty';
  if (!isFullyWeighed) return 'incomplete';
  if (isEmpty || (listing.unfilled && !subject.item)) return 'empty';
  if (language === 'other') return 'unsupported_language';
  if (!hasOffer) return 'no_offer';
  return lacksPrice(subject) ? 'price_unread' : 'offer';
}

/** Whether an offer was read, and if not, what stood in its place. */
export function contentOf(subject: Subject, decisions: Decisions): Content {
  const hasOffer = decisions.holds(OFFER, subject);
  return subject.listing.source === 'image'
    ? contentOfPicture(subject, hasOffer)
    : contentOfPage(subject, hasOffer, decisions);
}
