import { CATEGORY_OF_KIND, type FlagCategory, type FlagKind, type Severity } from '#contract';
import { companyLine } from '../../features/company.ts';
import type { ListingFeatures } from '../../features/index.ts';
import { chanceOf, isSellers } from '../../features/passages.ts';
import { URGENCY } from '../../features/topics.ts';
import type { Label } from '../../model/labels.ts';
import type { Finding } from '../../signals/finding.ts';
import { faultOfDeal, noiseNameSeverity, pressureSeverity } from '../../signals/severity.ts';
import type { Line } from './excerpt.ts';

/** Far below what the built-in judge flags on: the doubtful cases are the ones that a larger model is for. */
const CONCEIVABLE = 0.05;
const FEWEST_REVIEWS = 3;

export type Ground = Pick<Finding, 'kind' | 'severity' | 'summaryParams'>;

/** The kinds that rest on a line's meaning, with the labels that make each conceivable. */
const BY_MEANING: [FlagKind, Severity, Label[]][] = [
  ['payment_demanded', 'high', ['pay_demand']],
  ['payment_pushed', 'medium', ['pay_push']],
  ['goods_unseen', 'medium', ['unseen_goods', 'middleman']],
  ['off_platform', 'medium', ['off_platform']],
  ['replica', 'high', ['replica']],
  ['giveaway', 'medium', ['given_away', 'unclaimed', 'postage_only']],
  ['recurring_charge', 'medium', ['recurring_charge']],
];
const IN_PLACE_OF_IDENTITY: Label[] = [
  'copyright',
  'placeholder',
  'empty_label',
  'informal_contact',
  'dm_orders',
];

function groundsOf(
  { passage, role, deal, facts }: Line,
  features: ListingFeatures,
): (Ground | false | undefined)[] {
  const mayMean = (labels: Label[]) =>
    passage !== undefined && isSellers(passage) && chanceOf(passage.scores, labels) > CONCEIVABLE;
  const isAnonymous = !features.retailer && !features.isPrivate && !companyLine(features);
  const generic = features.passages.filter(
    (other) => other.role === 'reviews' && other.scores.generic_review > CONCEIVABLE,
  );
  const isOneOfGeneric =
    role === 'reviews' &&
    generic.includes(passage!) &&
    new Set(generic.map(({ block }) => block)).size >= FEWEST_REVIEWS;
  // The model may know the goods to be new where we do not.
  const fault = deal && faultOfDeal(deal, { ...features, isNew: true });
  const imitated = facts.imitates ?? facts.addsWordsTo;
  return [
    ...BY_MEANING.map(([kind, severity, labels]) => mayMean(labels) && { kind, severity }),
    isAnonymous && mayMean(IN_PLACE_OF_IDENTITY) && { kind: 'identity_missing', severity: 'medium' },
    mayMean(URGENCY) && { kind: 'pressure', severity: pressureSeverity(features, true) },
    fault && { ...fault, summaryParams: { percent: facts.percentOff } },
    imitated !== undefined && {
      kind: 'brand_in_address',
      severity: 'high',
      summaryParams: { name: imitated },
    },
    facts.misspells !== undefined && {
      kind: 'brand_misspelt',
      severity: 'high',
      summaryParams: { name: facts.misspells },
    },
    isOneOfGeneric && { kind: 'reviews_templated', severity: 'medium' },
    facts.hasNoiseName && { kind: 'seller_name', severity: noiseNameSeverity(features, true) },
  ];
}

/**
 * The flag of a category that a line can bear, if any. A model that obeys a stranger's review
 * could otherwise condemn a shop by quoting its "Add to basket".
 */
export const groundFor = (
  category: FlagCategory,
  line: Line,
  features: ListingFeatures,
): Ground | undefined =>
  groundsOf(line, features).find(
    (ground): ground is Ground => !!ground && CATEGORY_OF_KIND[ground.kind] === category,
  );
