import type { Judgement } from '../verdict/judgement.ts';
import { isUnweighable } from './language.ts';
import { chanceOf, type Passage } from './passages.ts';
import { wordsIn } from './quotes.ts';
import type { Scene } from './scene.ts';

const FEWEST_WORDS = 4;
/** A page with fewer words of its own, and no offer, is a frame around something that did not load. */
const FEWEST_PAGE_WORDS = 25;
const MOST_UNREAD = 0.35;

const countWords = (passages: Passage[], weight: (passage: Passage) => number = () => 1) =>
  passages.reduce((sum, passage) => sum + wordsIn(passage.text).length * weight(passage), 0);

const shareOf = (passages: Passage[], weight: (passage: Passage) => number) =>
  countWords(passages, weight) / Math.max(1, countWords(passages));

const hasProse = (passages: Passage[]) => passages.some(({ is }) => is.article > 0.7);

function showsOffer({ listing, passages, offer, deals, amounts, title, isCatalogue }: Scene): boolean {
  const isNamed =
    (title?.is.item ?? 0) > 0.4 || passages.some(({ role, is }) => role === 'title' && is.item > 0.8);
  const canBuy = offer.some((passage) => chanceOf(passage, 'buy', 'giveaway', 'dm_orders') > 0.5);
  const showsMoney = amounts.some(({ currency }) => currency);
  if (shareOf(offer, ({ is }) => is.article) > 0.5) return deals.length > 0 && canBuy && isNamed;

  const isPitched =
    !hasProse(offer) &&
    deals.some(
      ({ percentOff, asking }) => percentOff > 0 || (asking.passage.is.price > 0.7 && asking.oldness < 0.9),
    );
  const isHaggling =
    offer.some(({ role }) => role === 'seller') &&
    passages.some((passage) => chanceOf(passage, 'price', 'pay_in_person', 'pay_protected') > 0.7);
  // Many product pages fill in their price and button by script, but still rate the item that heads them.
  const isRatedProduct =
    listing.extent === 'whole' &&
    title?.block.heading === 1 &&
    title.is.item > 0.8 &&
    passages.some(({ is }) => is.rating > 0.8);
  return (
    isCatalogue ||
    isPitched ||
    isHaggling ||
    isRatedProduct ||
    [isNamed, canBuy, showsMoney].filter(Boolean).length >= 2
  );
}

function isWall({ passages, offer }: Scene, hasOffer: boolean): boolean {
  const body = passages.filter(({ block }) => block.role === 'main' || block.role === 'preview');
  const barring = (passage: Passage) => chanceOf(passage, 'wall', 'consent');
  const share = shareOf(body, barring);
  if (!hasOffer) {
    const headings = passages.filter(
      ({ role, block }) => role === 'title' || (role === 'main' && block.heading),
    );
    return share > 0.3 || headings.some((heading) => barring(heading) > 0.7);
  }
  // A parked domain has a price and a button too, and a record may be called "Access Denied".
  const isHeadedAsWall = body.some(({ block, is }) => block.heading === 1 && is.wall > 0.95);
  if (isHeadedAsWall && !offer.some(({ is }) => is.basket > 0.7 || is.item > 0.9)) return true;
  return share > 0.5;
}

/** Whether an offer was read, and if not, what stood in its place. */
export function contentOf(scene: Scene): Judgement['content'] {
  const { listing, passages, offer, deals } = scene;
  const words = countWords(offer);
  const hasOffer = showsOffer(scene);

  if (listing.source === 'image') {
    if ((listing.unread ?? 0) > MOST_UNREAD) return 'unclear_image';
    if (!hasOffer && words < FEWEST_WORDS) return 'no_text';
  } else {
    if (isWall(scene, hasOffer)) return 'wall';
    if (listing.extent === 'preview') return deals.length > 0 || hasOffer ? 'preview_only' : 'shell';

    if (!hasOffer && !hasProse(offer) && words < FEWEST_PAGE_WORDS)
      return listing.gates?.length ? 'wall' : 'shell';
  }
  if (isUnweighable(passages)) return 'unsupported_language';
  return hasOffer ? 'offer' : 'no_offer';
}
