import {
  type Assessment,
  bySeverity,
  type CitedFlag,
  FlagCategory,
  type SummaryKey,
  type SummaryParams,
  type UnseenPart,
  type Verdict,
  writeSummary,
} from '#contract';
import type { Listing } from '../listing.ts';
import { fetchFailure } from '../read/link/failure.ts';
import { retailerAt } from '../lexicon/retailers.ts';
import { evidenceGate } from './evidence-gate.ts';
import type { Finding, Judgement } from './judgement.ts';
import { clip } from '../features/quotes.ts';

const LONGEST_ITEM = 48;
/** A listing's own promises must not pass into our sentence. */
const PROMISE = /safe|verif|certif|guarant/i;

/** Within one severity, what costs the shopper most comes first. */
const PRECEDENCE: FlagCategory[] = ['unprotected_payment', 'brand_misspelling', 'implausible_discount'];
const rank = ({ category }: Finding) => [...PRECEDENCE, ...FlagCategory.options].indexOf(category);

function cite(listing: Listing, findings: Finding[]): { finding: Finding; flag: CitedFlag }[] {
  const gate = evidenceGate(listing);
  const seen = new Set<string>();
  return findings
    .toSorted((a, b) => bySeverity(a, b) || rank(a) - rank(b))
    .flatMap((finding) => {
      const flag = gate(finding);
      const key = `${finding.category} ${flag?.evidenceText.toLowerCase()}`;
      if (!flag || seen.has(key)) return [];
      seen.add(key);
      return [{ finding, flag }];
    });
}

function nameItem(item?: string): SummaryParams {
  if (!item || PROMISE.test(item)) return {};
  const short = clip(item, LONGEST_ITEM).replace(/[\s,.;:!?–—-]+$/, '');
  return { item: item.length > LONGEST_ITEM ? `${short}…` : short };
}

function unseen(listing: Listing, { sawCompanyDetails }: Judgement): UnseenPart[] {
  const parts: UnseenPart[] = ['checkout'];
  if (!sawCompanyDetails) parts.push('company_details');
  if (listing.extent !== 'whole') parts.push('rest_of_page');
  return parts;
}

/** Turns any judge's judgement into the answer, keeping only the flags whose evidence is in the listing. */
export function conclude(listing: Listing, judgement: Judgement): Assessment {
  const { content, findings, item } = judgement;
  const cited = cite(listing, findings);
  const answer = (
    verdict: Verdict,
    summaryKey: SummaryKey,
    summaryParams: SummaryParams = {},
  ): Assessment => {
    const isJudged = verdict !== 'not_enough_data';
    return {
      verdict,
      summary: writeSummary(summaryKey, summaryParams),
      summaryKey,
      summaryParams,
      knownRetailer: (listing.url && retailerAt(listing.url)?.name) || null,
      isMarketplace: Boolean(listing.url && retailerAt(listing.url)?.marketplace),
      seen: [],
      suggestReadReviews: isJudged && judgement.suggestReadReviews,
      notSeen: isJudged ? unseen(listing, judgement) : [],
      flags: isJudged ? cited.map(({ flag }) => flag) : [],
    };
  };

  const leading = cited[0]?.finding;
  if (leading && leading.severity !== 'low') {
    const params = {
      ...nameItem(item),
      ...leading.summaryParams,
      ...(cited.length > 1 && { more: cited.length - 1 }),
    };
    return answer(leading.severity === 'high' ? 'dont_buy' : 'check_first', leading.summaryKey, params);
  }
  if (content === 'wall' || content === 'shell')
    throw fetchFailure(content === 'wall' ? 'blocked' : 'empty', listing.url);
  if (content !== 'offer') return answer('not_enough_data', content);
  if (findings.some(({ severity }) => severity !== 'low'))
    return answer('not_enough_data', 'evidence_missing');
  return answer('fine', leading ? 'minor_flags' : 'no_flags', nameItem(item));
}
