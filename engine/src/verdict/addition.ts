import {
  type Assessment,
  bySeverity,
  type CitedFlag,
  type Seen,
  SeenKind,
  type SummaryKey,
  type Verdict,
  writeSummary,
} from '#contract';
import type { Listing } from '../listing.ts';
import { appendScreen, lettersOf } from '../read/image/append.ts';

export interface Checked {
  assessment: Assessment;
  listing: Listing;
}

/** A checkout or a footer says these better than the item's own page does. */
const BETTER_WHEN_ADDED: SeenKind[] = ['payment', 'company'];

const isJudged = ({ verdict }: Assessment) => verdict !== 'not_enough_data';

/** Judges added pictures as more of an earlier listing. No earlier warning is lost or lowered. */
export async function judgeAddition(
  earlier: Checked,
  added: Listing,
  judge: (listing: Listing) => Promise<Assessment>,
): Promise<Checked> {
  if (added.blocks.every(({ role }) => role === 'chrome')) return earlier;

  const listing = join(earlier.listing, added);
  const together = await judge(listing);
  // Alone too, so that a harmless page cannot outweigh what the new picture shows.
  const alone = await judge({ ...added, url: listing.url });
  // The company's details may well stand in the earlier part.
  const aloneFlags = alone.flags.filter(
    ({ category }) => category !== 'missing_identity' || !isJudged(together),
  );
  const flags = mergeFlags([...earlier.assessment.flags, ...together.flags, ...aloneFlags]);
  const judged = [together, earlier.assessment, alone].filter(isJudged);
  const seen = mergeSeen(earlier.assessment, together, alone, added.blocks[0]?.picture ?? 0);
  if (judged.length === 0) return { listing, assessment: { ...together, seen } };

  return {
    listing,
    assessment: {
      ...judged[0]!,
      ...summarise(flags, judged),
      seen,
      suggestReadReviews: judged.some(({ suggestReadReviews }) => suggestReadReviews),
      notSeen: judged[0]!.notSeen.filter((part) => judged.every(({ notSeen }) => notSeen.includes(part))),
    },
  };
}

function join(earlier: Listing, added: Listing): Listing {
  return {
    ...earlier,
    blocks: appendScreen(earlier.blocks, added.blocks),
    extent: added.extent === 'broken' ? 'broken' : earlier.extent,
    unread: Math.max(earlier.unread ?? 0, added.unread ?? 0),
  };
}

/** Of two flags on one line, the first stays unless the second is more severe. */
function mergeFlags(flags: CitedFlag[]): CitedFlag[] {
  const kept: CitedFlag[] = [];
  for (const flag of flags.toSorted(bySeverity)) {
    if (!kept.some((other) => isSameLine(other, flag))) kept.push(flag);
  }
  return kept;
}

function isSameLine(a: CitedFlag, b: CitedFlag): boolean {
  if (a.category !== b.category) return false;
  // A timer shows other digits on each screenshot.
  const [first, second] = [a, b].map(({ evidenceText, kind }) =>
    lettersOf(kind === 'countdown' ? evidenceText.replace(/\d/g, '0') : evidenceText),
  ) as [string, string];
  return first.includes(second) || second.includes(first);
}

function mergeSeen(earlier: Assessment, together: Assessment, alone: Assessment, firstAdded: number): Seen[] {
  const fresh = [...together.seen, ...alone.seen];
  const better = fresh.filter(
    ({ kind, picture }) =>
      !isJudged(earlier) || (BETTER_WHEN_ADDED.includes(kind) && picture !== null && picture >= firstAdded),
  );
  const ranked = [...better, ...earlier.seen, ...fresh];
  return SeenKind.options.flatMap((kind) => ranked.find((seen) => seen.kind === kind) ?? []);
}

/** The summary's own words come from the assessment that is led by the same flag. */
function summarise(merged: CitedFlag[], judged: Assessment[]) {
  const [top] = merged;
  const isLead = (flag: CitedFlag, lead?: CitedFlag) =>
    lead !== undefined &&
    flag.severity === top?.severity &&
    lead.severity === flag.severity &&
    flag.kind === lead.kind &&
    isSameLine(flag, lead);
  const source = judged.find(({ flags }) => merged.some((flag) => isLead(flag, flags[0])));
  const leading = merged.find((flag) => isLead(flag, source?.flags[0])) ?? top;
  const flags = leading ? [leading, ...merged.filter((flag) => flag !== leading)] : [];
  const item = judged.find(({ summaryParams }) => summaryParams.item)?.summaryParams.item;
  const answer = (verdict: Verdict, summaryKey: SummaryKey, params = {}) => {
    const summaryParams = { ...params, ...(item && { item }) };
    return { verdict, flags, summaryKey, summaryParams, summary: writeSummary(summaryKey, summaryParams) };
  };

  if (!leading || leading.severity === 'low') return answer('fine', leading ? 'minor_flags' : 'no_flags');
  const { name, percent } = source?.summaryParams ?? {};
  return answer(
    leading.severity === 'high' ? 'dont_buy' : 'check_first',
    leading.kind ?? (source ?? judged[0]!).summaryKey,
    {
      ...(name && { name }),
      ...(percent && { percent }),
      ...(flags.length > 1 && { more: flags.length - 1 }),
    },
  );
}
