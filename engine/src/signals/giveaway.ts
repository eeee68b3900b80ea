import { goodsNamed } from '../features/goods.ts';
import type { ListingFeatures } from '../features/index.ts';
import { around, claimOdds, highest, REACH } from '../features/measures.ts';
import { chanceOf, type Passage, says } from '../features/passages.ts';
import { CLAIM_TOPICS } from '../features/topics.ts';
import { candidatesFor } from '../features/windows.ts';
import type { Decision } from '../model/decision.ts';
import { citing } from './cite.ts';
import { onlyReported, seenFirst } from './claims.ts';
import type { Signal } from './finding.ts';
import { storyFinding } from './payment-story.ts';
import { dollarsOf } from './severity.ts';

const MAX_TOKEN_DOLLARS = 40;

const hasRealPrice = (features: ListingFeatures) =>
  features.price !== undefined && (dollarsOf(features.price, features) ?? 0) > MAX_TOKEN_DOLLARS;

/** Which passage offers something valuable for nothing, for a token price or for its transport alone. */
export const GIVEAWAY: Decision<Passage, ListingFeatures> = {
  name: 'giveaway',
  features(passage, features) {
    const { item, isCatalogue, retailer } = features;
    const story = around(passage, features, REACH.story);
    const goods = goodsNamed(item ?? passage, features);
    const isGift = chanceOf(passage.scores, CLAIM_TOPICS.gift);
    return {
      for: {
        ...claimOdds(passage, CLAIM_TOPICS.gift),
        saysGift: isGift,
        isValuable: isGift * highest(story, 'valuable', 'unclaimed'),
        valuableBeside: isGift * highest(around(passage, features, REACH.beside), 'valuable', 'unclaimed'),
        isBranded: isGift * +(goods.isBranded || goods.isElectronic),
        toldTwice: highest(
          story.filter((other) => other !== passage),
          ...CLAIM_TOPICS.gift,
        ),
        isUnclaimed: highest(story, 'unclaimed'),
        callsOnStrangers: highest(story, 'first_to_reply'),
        costsTransport: highest(story, 'postage_only', 'fee_asked', 'middleman'),
        tellsHardship: highest(story, 'hardship', 'unseen_goods'),
      },
      against: {
        ...seenFirst(passage, features),
        ...onlyReported(passage, features),
        isPromotion: passage.scores.promotion,
        promotionNear: highest(around(passage, features, REACH.near), 'promotion', 'subscription'),
        isWornOut: highest(story, 'not_full_price'),
        hasRealPrice: hasRealPrice(features),
        givesCompany: highest(story, 'company'),
        isCatalogue,
        hasBasket: highest(features.offer, 'basket'),
        onRetailersOwnSite: retailer?.marketplace === false,
      },
    };
  },
};

/** Which passage starts a much larger recurring charge after a token price. */
export const RECURRING_CHARGE: Decision<Passage, ListingFeatures> = {
  name: 'recurringCharge',
  features(passage, features) {
    const charges = features.amounts.filter((amount) => amount.passage === passage && amount.currency);
    const first = features.price?.asking.value ?? Infinity;
    return {
      for: {
        ...claimOdds(passage, CLAIM_TOPICS.rebilling),
        namesCharge: charges.length > 0,
        dwarfsPrice: charges.some(({ value }) => value >= 4 * first),
        hasTokenOffer: highest(features.offer, ...CLAIM_TOPICS.gift),
      },
      against: {
        ...onlyReported(passage, features),
        plainlyPriced: highest(around(passage, features, REACH.near), 'subscription'),
        hasRealPrice: hasRealPrice(features),
      },
    };
  },
};

export const giveaway: Signal = (features, decisions) => {
  const gift = decisions.choose(GIVEAWAY, candidatesFor(features.passages, CLAIM_TOPICS.gift), features);
  if (!gift) return [];
  const story = around(gift, features, REACH.story).filter(({ isEncoded }) => isEncoded);
  const saying = (...labels: Parameters<typeof says>[1][]) =>
    [gift, ...story].find((passage) => says(passage, ...labels));
  const postage = saying('postage_only');
  const transport = postage ?? saying('middleman') ?? saying('fee_asked');

  // A shop's "free, just pay shipping" is a price; a person's is the story that leads up to a demand.
  if (transport && features.isPrivate) return [storyFinding('transport_fee', transport, features)];
  if (postage && !saying('unclaimed'))
    return [{ kind: 'price_too_low', severity: 'high', ...citing(postage) }];
  return [{ kind: 'giveaway', severity: 'medium', ...citing(gift) }];
};

export const recurringCharge: Signal = (features, decisions) => {
  const charge = decisions.choose(
    RECURRING_CHARGE,
    candidatesFor(features.passages, CLAIM_TOPICS.rebilling),
    features,
  );
  return charge ? [{ kind: 'recurring_charge', severity: 'medium', ...citing(charge) }] : [];
};
