import type { FlagKind, Severity, SummaryParams } from '#contract';
import type { ListingFeatures } from '../features/index.ts';
import type { Block } from '../listing.ts';
import type { Decisions } from '../model/decision.ts';

export interface Citation {
  quote: string;
  /** Where the quote begins, for words that stand in the listing more than once. */
  block?: Block;
}

/** A flag as a signal raises it, before the evidence gate has looked for its quote. */
export interface Finding extends Citation {
  kind: FlagKind;
  severity: Severity;
  summaryParams?: SummaryParams;
}

export type Signal = (features: ListingFeatures, decisions: Decisions) => Finding[];
