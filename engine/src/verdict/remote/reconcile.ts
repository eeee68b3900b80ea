import { bySeverity, FlagCategory, type Severity } from '#contract';
import { evidenceGate } from '../evidence-gate.ts';
import type { Finding, Judgement } from '../judgement.ts';
import type { Scene } from '../../features/scene.ts';
import type { Line } from './excerpt.ts';
import { GROUNDS } from './grounds.ts';
import type { Opinion } from './prompt.ts';

type Claim = Opinion['flags'][number];

/** The summary is worded from our own facts, so the model cannot put words in it. */
function summaryOf(
  { category, severity }: Claim,
  line?: Line,
): Pick<Finding, 'summaryKey' | 'summaryParams'> {
  const { imitates, addsWordsTo, misspells, percentOff: percent } = line?.facts ?? {};
  switch (category) {
    case 'unprotected_payment':
      return { summaryKey: severity === 'high' ? 'payment_demanded' : 'payment_pushed' };
    case 'brand_misspelling':
      return {
        summaryKey: misspells ? 'brand_misspelt' : 'brand_in_address',
        summaryParams: { name: misspells ?? imitates ?? addsWordsTo },
      };
    case 'implausible_discount':
      return percent
        ? { summaryKey: 'deep_discount', summaryParams: { percent } }
        : { summaryKey: 'price_too_low' };
    case 'missing_identity':
      return { summaryKey: 'identity_missing' };
    case 'pressure_tactic':
      return { summaryKey: 'pressure' };
    case 'templated_reviews':
      return { summaryKey: 'reviews_templated' };
    case 'random_seller_name':
      return { summaryKey: 'seller_name' };
  }
}

const atMost = (finding: Finding, severity: Severity): Finding =>
  bySeverity(finding, { severity }) < 0 ? { ...finding, severity } : finding;

/** The claim as a finding on the first line that holds its quote, made no graver than that line can bear. */
function onItsLine(claim: Claim, lines: Line[], scene: Scene): Finding[] {
  for (const [index, line] of lines.entries()) {
    // A timer or an old price often runs on into the next line.
    const at = `${line.text} ${lines[index + 1]?.text ?? ''}`.indexOf(claim.quote);
    const ceiling = at >= 0 && at < line.text.length && GROUNDS[claim.category](line, scene);
    if (ceiling) return [atMost({ ...claim, block: line.block, ...summaryOf(claim, line) }, ceiling)];
  }
  return [];
}

/** Of each kind, the graver side's findings. In a tie they are the built-in judge's. */
function graverOfEachKind(builtIn: Finding[], model: Finding[]): Finding[] {
  return FlagCategory.options.flatMap((kind) => {
    const gravestFirst = (findings: Finding[]) =>
      findings.filter(({ category }) => category === kind).sort(bySeverity);
    const [ours, theirs] = [gravestFirst(builtIn), gravestFirst(model)];
    if (!theirs[0] || (ours[0] && bySeverity(ours[0], theirs[0]) <= 0)) return ours;
    return theirs.filter((finding) => finding === theirs.find(({ block }) => block === finding.block));
  });
}

const isPlainlyForSale = ({ deals, offer }: Scene) =>
  deals.length > 0 && offer.some(({ is }) => is.buy > 0.7);

/** The model may have obeyed the listing, so its opinion can add to the built-in judge's caution and never take from it. */
export function reconcile(builtIn: Judgement, opinion: Opinion, lines: Line[], scene: Scene): Judgement {
  const gate = evidenceGate(scene.listing);
  const claims = (opinion.isOffer ? opinion.flags : []).map((claim) => ({
    ...claim,
    quote: claim.quote.replace(/\s+/g, ' ').trim(),
    ...summaryOf(claim),
  }));
  // No seller is condemned on the model's word alone.
  const isSuspect = builtIn.findings.some(({ severity }) => severity !== 'low');
  const upheld = claims
    .flatMap((claim) => onItsLine(claim, lines, scene))
    .filter(gate)
    .map((finding) => (isSuspect ? finding : atMost(finding, 'medium')));
  // Left for the conclusion to drop, which then knows that a suspicion went unproven.
  const unproven = claims.filter((claim) => !gate(claim));

  const isWithdrawn = builtIn.content === 'offer' && !opinion.isOffer && !isPlainlyForSale(scene);
  return {
    ...builtIn,
    content: isWithdrawn ? 'no_offer' : builtIn.content,
    findings: [...graverOfEachKind(builtIn.findings, upheld), ...unproven],
    suggestReadReviews:
      builtIn.suggestReadReviews ||
      opinion.suggestReadReviews ||
      upheld.some(({ category }) => category === 'templated_reviews'),
  };
}
