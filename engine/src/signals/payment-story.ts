import type { ListingFeatures } from '../features/index.ts';
import { around, claimOdds, highest, REACH } from '../features/measures.ts';
import { type Passage, says } from '../features/passages.ts';
import { CLAIM_TOPICS } from '../features/topics.ts';
import { candidatesFor } from '../features/windows.ts';
import type { Decision } from '../model/decision.ts';
import { citing } from './cite.ts';
import { onlyReported, seenFirst } from './claims.ts';
import type { Finding, Signal } from './finding.ts';

/** Which passage tells that the goods cannot be seen, and that someone else will handle the deal. */
export const GOODS_UNSEEN: Decision<Passage, ListingFeatures> = {
  name: 'goodsUnseen',
  features(passage, features) {
    const story = around(passage, features, REACH.story);
    const [unseen, middleman] = [highest(story, 'unseen_goods'), highest(story, 'middleman')];
    return {
      for: {
        ...claimOdds(passage, CLAIM_TOPICS.story),
        saysUnseen: passage.scores.unseen_goods,
        unseen,
        middleman,
        unseenWithMiddleman: unseen * middleman,
        feeIsAsked: highest(story, 'fee_asked', 'pay_demand'),
        tellsHardship: highest(story, 'hardship'),
        isPrivate: features.isPrivate,
      },
      against: {
        ...seenFirst(passage, features),
        ...onlyReported(passage, features),
        protectedWay: highest(story, 'pay_protected'),
      },
    };
  },
};

/** Which passage tells the buyer not to use the platform's messages or checkout. */
export const OFF_PLATFORM: Decision<Passage, ListingFeatures> = {
  name: 'offPlatform',
  features: (passage, features) => ({
    for: {
      ...claimOdds(passage, CLAIM_TOPICS.offPlatform),
      toldTwice: highest(
        around(passage, features, REACH.near).filter((other) => other !== passage),
        'off_platform',
      ),
      onMarketplace: features.retailer?.marketplace ?? false,
    },
    against: {
      ...seenFirst(passage, features),
      ...onlyReported(passage, features),
      protectedWayBeside: highest(around(passage, features, REACH.beside), 'pay_protected'),
      takesOrdersByChat: passage.scores.dm_orders,
    },
  }),
};

/** A story is a reason to check, and a reason not to buy once money is asked for. */
export function storyFinding(kind: Finding['kind'], passage: Passage, features: ListingFeatures): Finding {
  const asksForMoney = around(passage, features, REACH.story).some(
    (other) => other.isEncoded && (says(other, 'fee_asked') || says(other, 'pay_demand')),
  );
  return { kind, severity: asksForMoney ? 'high' : 'medium', ...citing(passage) };
}

export const paymentStory: Signal = (features, decisions) => {
  const unseen = decisions.choose(
    GOODS_UNSEEN,
    candidatesFor(features.passages, CLAIM_TOPICS.story),
    features,
  );
  const steer = decisions.choose(
    OFF_PLATFORM,
    candidatesFor(features.passages, CLAIM_TOPICS.offPlatform),
    features,
  );
  return [
    ...(unseen ? [storyFinding('goods_unseen', unseen, features)] : []),
    ...(steer ? [storyFinding('off_platform', steer, features)] : []),
  ];
};
