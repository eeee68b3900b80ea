import { CATEGORY_OF_KIND, type FlagKind } from '#contract';
import { featuresOf, type ListingFeatures } from '../features/index.ts';
import { says } from '../features/passages.ts';
import { scoreListing } from '../features/scored-listing.ts';
import type { Listing } from '../listing.ts';
import type { Classifier } from '../model/classifier.ts';
import type { Decisions } from '../model/decision.ts';
import type { Finding } from '../signals/finding.ts';
import { findingsOf } from '../signals/index.ts';
import type { Judge, Judgement } from './judgement.ts';
import { shouldReadReviews } from './review-advice.ts';
import { seenIn } from './seen.ts';

export interface Model {
  classifier: Classifier;
  decisions: Decisions;
}

/** Findings that are clear even where no offer was made out. */
const SELF_EVIDENT: FlagKind[] = [
  'giveaway',
  'price_too_low',
  'recurring_charge',
  'replica',
  'brand_in_address',
];

const isPayment = ({ kind }: Finding) => CATEGORY_OF_KIND[kind] === 'unprotected_payment';

/** The findings that can stand on what was read. */
function standing(findings: Finding[], { content }: ListingFeatures): Finding[] {
  switch (content) {
    case 'blocked':
    case 'gone':
    case 'closed':
      return [];
    // A demand reads the same with a letter or two wrong; a name or a price does not.
    case 'unclear_image':
      return findings.filter(isPayment);
    case 'unsupported_language':
      return findings.filter(({ kind }) => kind === 'brand_in_address');
    case 'no_text':
    case 'no_offer':
    case 'empty':
      return findings.some((finding) => isPayment(finding) || SELF_EVIDENT.includes(finding.kind))
        ? findings
        : [];
    default:
      return findings;
  }
}

export function judgeFeatures(features: ListingFeatures, decisions: Decisions): Judgement {
  const { content, item, isCatalogue, shopNames } = features;
  const findings = standing(findingsOf(features, decisions), features);
  const seen = seenIn(features);
  const isSureOfItem = item !== undefined && says(item, 'item');
  return {
    content,
    findings,
    seen,
    subject: isCatalogue ? shopNames[0]?.text : isSureOfItem ? seen.item?.quote : undefined,
    suggestReadReviews: shouldReadReviews(features, findings),
    sawCheckout: seen.payment !== undefined && features.offer.some((passage) => says(passage, 'checkout')),
  };
}

export const describe = async (listing: Listing, { classifier, decisions }: Model, signal?: AbortSignal) =>
  featuresOf(await scoreListing(listing, classifier, signal), decisions);

export const builtInJudge = (model: Model): Judge => ({
  weigh: async (listing, signal) => judgeFeatures(await describe(listing, model, signal), model.decisions),
});
