import { bySeverity, CATEGORY_OF_KIND, FlagCategory, FlagKind, type Severity } from '#contract';
import type { ListingFeatures } from '../../features/index.ts';
import { says } from '../../features/passages.ts';
import type { Finding } from '../../signals/finding.ts';
import { evidenceGate } from '../evidence-gate.ts';
import type { Judgement } from '../judgement.ts';
import type { Line } from './excerpt.ts';
import { groundFor } from './grounds.ts';
import type { Opinion } from './prompt.ts';

type Claim = Opinion['flags'][number];

const atMost = (finding: Finding, severity: Severity): Finding =>
  bySeverity(finding, { severity }) < 0 ? { ...finding, severity } : finding;

/** The claim as a finding on the first line that holds its quote. Its kind and summary come from our own facts. */
function onItsLine(
  { category, quote, severity }: Claim,
  lines: Line[],
  features: ListingFeatures,
): Finding[] {
  for (const [index, line] of lines.entries()) {
    // A timer or an old price often runs on into the next line.
    const at = `${line.text} ${lines[index + 1]?.text ?? ''}`.indexOf(quote);
    const ground = at >= 0 && at < line.text.length && groundFor(category, line, features);
    if (ground) return [atMost({ ...ground, quote, block: line.block }, severity)];
  }
  return [];
}

/** Of each category, the graver side's findings. In a tie they are the built-in judge's. */
function graverOfEachCategory(builtIn: Finding[], model: Finding[]): Finding[] {
  return FlagCategory.options.flatMap((category) => {
    const gravestFirst = (findings: Finding[]) =>
      findings.filter(({ kind }) => CATEGORY_OF_KIND[kind] === category).sort(bySeverity);
    const [ours, theirs] = [gravestFirst(builtIn), gravestFirst(model)];
    if (!theirs[0] || (ours[0] && bySeverity(ours[0], theirs[0]) <= 0)) return ours;
    return theirs.filter((finding) => finding === theirs.find(({ block }) => block === finding.block));
  });
}

const isPlainlyForSale = ({ deals, offer }: ListingFeatures) =>
  deals.length > 0 && offer.some((passage) => says(passage, 'buy'));

/** The model may have obeyed the listing, so its opinion can add to the built-in judge's caution and never take from it. */
export function reconcile(
  builtIn: Judgement,
  opinion: Opinion,
  lines: Line[],
  features: ListingFeatures,
): Judgement {
  const gate = evidenceGate(features.listing);
  const claims = (opinion.isOffer ? opinion.flags : []).map((claim) => ({
    ...claim,
    quote: claim.quote.replace(/\s+/g, ' ').trim(),
  }));
  // No seller is condemned on the model's word alone.
  const isSuspect = builtIn.findings.some(({ severity }) => severity !== 'low');
  const upheld = claims
    .flatMap((claim) => onItsLine(claim, lines, features))
    .filter(gate)
    .map((finding) => (isSuspect ? finding : atMost(finding, 'medium')));
  // Left for the conclusion to drop, which then knows that a suspicion went unproven.
  const unproven = claims
    .filter((claim) => !gate(claim))
    .map(({ category, ...claim }) => ({
      ...claim,
      kind: FlagKind.options.find((kind) => CATEGORY_OF_KIND[kind] === category)!,
    }));

  const isWithdrawn = builtIn.content === 'offer' && !opinion.isOffer && !isPlainlyForSale(features);
  return {
    ...builtIn,
    content: isWithdrawn ? 'no_offer' : builtIn.content,
    findings: [...graverOfEachCategory(builtIn.findings, upheld), ...unproven],
    suggestReadReviews:
      builtIn.suggestReadReviews ||
      opinion.suggestReadReviews ||
      upheld.some(({ kind }) => kind === 'reviews_templated'),
  };
}
