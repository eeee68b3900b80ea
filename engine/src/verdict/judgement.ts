import type { FlagCategory, Severity, SummaryKey, SummaryParams } from '#contract';
import type { Block, Listing } from '../listing.ts';

/** A flag as a judge raises it, before the evidence gate has looked for its quote. */
export interface Finding {
  category: FlagCategory;
  severity: Severity;
  quote: string;
  /** Where the quote begins, for words that stand in the listing more than once. */
  block?: Block;
  summaryKey: SummaryKey;
  summaryParams?: SummaryParams;
}

/** Why something that was read cannot be called fine. */
export type Doubt = Extract<
  SummaryKey,
  'no_text' | 'no_offer' | 'unsupported_language' | 'unclear_image' | 'preview_only'
>;

export interface Judgement {
  /** `wall` and `shell` are links that showed nothing of the listing. */
  content: 'offer' | 'wall' | 'shell' | Doubt;
  findings: Finding[];
  item?: string;
  suggestReadReviews: boolean;
  sawCompanyDetails: boolean;
}

export interface Judge {
  weigh(listing: Listing, signal?: AbortSignal): Promise<Judgement>;
}
