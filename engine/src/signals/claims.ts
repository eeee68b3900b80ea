import type { ListingFeatures } from '../features/index.ts';
import { around, highest, REACH, shareOf } from '../features/measures.ts';
import type { Passage } from '../features/passages.ts';

/** Features against any claim: the words only report or warn of a scam, and make no offer. */
export function onlyReported(passage: Passage, features: ListingFeatures) {
  return {
    isSafetyTip: passage.scores.safety_tip,
    besideSafetyTip: highest(around(passage, features, REACH.beside), 'safety_tip'),
    amidProse: shareOf(around(passage, features, REACH.near), 'article'),
    offersNothing: features.content === 'no_offer',
    isArticle: features.content === 'no_offer' && highest(features.offer, 'article'),
  };
}

/** Features against a story: the buyer can see the goods before paying. */
export function seenFirst(passage: Passage, features: ListingFeatures) {
  return {
    paidInPersonBeside: highest(around(passage, features, REACH.beside), 'pay_in_person'),
    paidInPerson: highest(around(passage, features, REACH.story), 'pay_in_person'),
    canBeViewed: highest(around(passage, features, REACH.story), 'viewable'),
  };
}
