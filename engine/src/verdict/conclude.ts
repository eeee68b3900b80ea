import {
  type Assessment,
  bySeverity,
  CATEGORY_OF_KIND,
  type CitedFlag,
  FlagCategory,
  type Seen,
  SeenKind,
  type SummaryKey,
  type SummaryParams,
  type UnseenPart,
  type Verdict,
  writeSummary,
} from '#contract';
import { isObstacle } from '../features/content.ts';
import { clip } from '../features/quotes.ts';
import { retailerAt } from '../lexicon/retailers.ts';
import type { Listing } from '../listing.ts';
import { fetchFailure } from '../read/link/failure.ts';
import type { Finding } from '../signals/finding.ts';
import { evidenceGate } from './evidence-gate.ts';
import type { Judgement } from './judgement.ts';

type Gate = ReturnType<typeof evidenceGate>;

const MAX_SUBJECT_LENGTH = 48;
/** A listing's own promises must not pass into our sentence. */
const PROMISE = /safe|verif|certif|guarant/i;

/** Within one severity, what costs the shopper most comes first. */
const PRECEDENCE: FlagCategory[] = ['unprotected_payment', 'brand_misspelling', 'implausible_discount'];
const rank = ({ kind }: Finding) => [...PRECEDENCE, ...FlagCategory.options].indexOf(CATEGORY_OF_KIND[kind]);

/** The findings whose quotes are in the listing, the gravest first, with one flag of a category to a quote. */
function cite(findings: Finding[], gate: Gate): { finding: Finding; flag: CitedFlag }[] {
  const quoted = new Set<string>();
  return findings
    .toSorted((a, b) => bySeverity(a, b) || rank(a) - rank(b))
    .flatMap((finding) => {
      const { kind, severity } = finding;
      const category = CATEGORY_OF_KIND[kind];
      const evidence = gate(finding);
      const key = `${category} ${evidence?.text.toLowerCase()}`;
      if (!evidence || quoted.has(key)) return [];
      quoted.add(key);
      const { text: evidenceText, box: evidenceBox, picture } = evidence;
      return [{ finding, flag: { category, kind, severity, evidenceText, evidenceBox, picture } }];
    });
}

const citeSeen = ({ seen }: Judgement, gate: Gate): Seen[] =>
  SeenKind.options.flatMap((kind) => {
    const evidence = seen[kind] && gate(seen[kind]);
    return evidence ? [{ kind, ...evidence }] : [];
  });

function nameSubject(subject?: string): SummaryParams {
  if (!subject || PROMISE.test(subject)) return {};
  const short = clip(subject, MAX_SUBJECT_LENGTH).replace(/[\s,.;:!?–—-]+$/, '');
  return { item: subject.length > MAX_SUBJECT_LENGTH ? `${short}…` : short };
}

function unseen(listing: Listing, { seen, sawCheckout }: Judgement): UnseenPart[] {
  const parts: UnseenPart[] = [];
  if (!sawCheckout) parts.push('checkout');
  if (!seen.company) parts.push('company_details');
  if (listing.extent !== 'whole') parts.push('rest_of_page');
  return parts;
}

/** Turns any judge's judgement into the answer, keeping only what is quoted from the listing. */
export function conclude(listing: Listing, judgement: Judgement): Assessment {
  const { content, findings, subject } = judgement;
  const gate = evidenceGate(listing);
  const cited = cite(findings, gate);
  const retailer = listing.url ? retailerAt(listing.url) : null;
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
      knownRetailer: retailer?.name ?? null,
      isMarketplace: retailer?.marketplace ?? false,
      suggestReadReviews: isJudged && judgement.suggestReadReviews,
      notSeen: isJudged ? unseen(listing, judgement) : [],
      flags: isJudged ? cited.map(({ flag }) => flag) : [],
      seen:
        isJudged || content === 'price_unread' || content === 'preview_only' ? citeSeen(judgement, gate) : [],
    };
  };

  const leading = cited[0]?.finding;
  if (leading && leading.severity !== 'low') {
    const params = {
      ...nameSubject(subject),
      ...leading.summaryParams,
      ...(cited.length > 1 && { more: cited.length - 1 }),
    };
    return answer(leading.severity === 'high' ? 'dont_buy' : 'check_first', leading.kind, params);
  }
  if (isObstacle(content)) throw fetchFailure(content, listing.url);
  if (content !== 'offer') return answer('not_enough_data', content);
  if (findings.some(({ severity }) => severity !== 'low'))
    return answer('not_enough_data', 'evidence_missing');
  return answer('fine', leading ? 'minor_flags' : 'no_flags', nameSubject(subject));
}
