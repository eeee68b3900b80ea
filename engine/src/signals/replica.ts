import type { ListingFeatures } from '../features/index.ts';
import { around, claimOdds, highest, REACH } from '../features/measures.ts';
import type { Passage } from '../features/passages.ts';
import { CLAIM_TOPICS } from '../features/topics.ts';
import { candidatesFor } from '../features/windows.ts';
import { findBrands } from '../lexicon/brands.ts';
import type { Decision } from '../model/decision.ts';
import { citing } from './cite.ts';
import { onlyReported } from './claims.ts';
import type { Signal } from './finding.ts';

/** Which passage admits that the goods are copies of a brand's. */
export const REPLICA: Decision<Passage, ListingFeatures> = {
  name: 'replica',
  features(passage, features) {
    const story = around(passage, features, REACH.story);
    const tiers = [passage, features.item]
      .flatMap((named) => findBrands(named?.text ?? ''))
      .map(({ brand }) => brand.tier);
    return {
      for: {
        ...claimOdds(passage, CLAIM_TOPICS.replica),
        toldTwice: highest(
          story.filter((other) => other !== passage),
          'replica',
        ),
        namesSoughtAfterBrand: tiers.some((tier) => tier !== 'everyday'),
        sellsLuxury: highest(story, 'luxury'),
      },
      against: { ...onlyReported(passage, features), isModelOrPart: features.item?.scores.accessory ?? 0 },
    };
  },
};

export const replica: Signal = (features, decisions) => {
  const admission = decisions.choose(
    REPLICA,
    candidatesFor(features.passages, CLAIM_TOPICS.replica),
    features,
  );
  return admission ? [{ kind: 'replica', severity: 'high', ...citing(admission) }] : [];
};
