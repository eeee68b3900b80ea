import type { SeenKind } from '#contract';
import type { Content } from '../features/content.ts';
import type { Listing } from '../listing.ts';
import type { Citation, Finding } from '../signals/finding.ts';

export interface Judgement {
  content: Content;
  findings: Finding[];
  seen: Partial<Record<SeenKind, Citation>>;
  /** The item, or a front page's shop, where it is sure enough to stand in the summary. */
  subject?: string;
  suggestReadReviews: boolean;
  sawCheckout: boolean;
}

export interface Judge {
  weigh(listing: Listing, signal?: AbortSignal): Promise<Judgement>;
}
