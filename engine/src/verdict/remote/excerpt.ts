import type { FlagKind } from '#contract';
import { imitatedInAddress } from '../../lexicon/brands.ts';
import type { Block, Role } from '../../listing.ts';
import type { Deal } from '../../features/deals.ts';
import { goodsOf } from '../../features/goods.ts';
import type { Finding } from '../../signals/finding.ts';
import { dollarsOf } from '../../signals/severity.ts';
import type { Passage } from '../../features/passages.ts';
import { clip } from '../../features/quotes.ts';
import type { ListingFeatures } from '../../features/index.ts';

/** What code worked out about a line. The values are numbers or names from our own lists, never listing text. */
export interface Facts {
  percentOff?: number;
  priceInDollars?: number;
  lowestPlausibleDollarsWhenNew?: number;
  imitates?: string;
  addsWordsTo?: string;
  misspells?: string;
  hasNoiseName?: true;
  isLikeOtherReviews?: true;
}

/** A part of the listing that the model is shown, and so may quote. */
export interface Line {
  text: string;
  role: Role;
  block: Block;
  facts: Facts;
  /** Absent for the address. */
  passage?: Passage;
  deal?: Deal;
}

const MAX_CHARACTERS = 7000;
/** What a line's role and punctuation cost, in characters. */
const OVERHEAD = 26;
const LIKELY_INSTRUCTION = 0.3;
/** Strangers write these, or they are not about the offer, and no flag may quote them. */
const NEVER_SHOWN: Role[] = ['related', 'overlay', 'buyer'];
const UP_TO_PATH = /^(?:[a-z]+:\/\/)?[^\s/?#]*/i;

function factsFound({ text, block }: Pick<Line, 'text' | 'block'>, findings: Finding[]): Facts {
  const here = findings.filter(
    (finding) => finding.block === block && (text.includes(finding.quote) || finding.quote.includes(text)),
  );
  const found = (kind: FlagKind) => here.find((finding) => finding.kind === kind);
  return {
    misspells: found('brand_misspelt')?.summaryParams?.name,
    hasNoiseName: found('seller_name') && true,
    isLikeOtherReviews: found('reviews_templated') && true,
  };
}

function priceFacts(deal: Deal, features: ListingFeatures): Facts {
  const dollars = dollarsOf(deal, features);
  return {
    percentOff: deal.percentOff || undefined,
    priceInDollars: dollars ? Math.ceil(dollars) : undefined,
    lowestPlausibleDollarsWhenNew: goodsOf(deal, features).cost?.dollars,
  };
}

/** Only the host is shown: nothing has screened the path for instructions, and it may hold the shopper's tokens. */
function addressLine(block: Block, findings: Finding[]): Line {
  const text = clip(UP_TO_PATH.exec(block.text)![0]);
  const facts = factsFound({ text, block }, findings);
  const imitation = imitatedInAddress(block.text);
  if (imitation && !(block.words && imitation.ocrCouldCause)) {
    facts[imitation.how === 'words_added' ? 'addsWordsTo' : 'imitates'] = imitation.name;
  }
  return { text, role: 'address', block, facts };
}

/** The passages that fit, chosen by how telling they are. */
function mostTelling({ passages, item, deals }: ListingFeatures, findings: Finding[]): Set<Passage> {
  const cited = new Set(findings.map(({ block }) => block));
  const priced = new Set(deals.slice(0, 8).flatMap(({ evidence }) => evidence.map(({ passage }) => passage)));
  const weight = (passage: Passage) =>
    Number(passage === item || priced.has(passage)) * 4 +
    Number(passage.isEncoded) * (cited.has(passage.block) ? 4 : 2) +
    Number(passage.role !== 'menu' && !passage.block.isAlt);

  const ranked = passages
    .filter(({ role, scores }) => !NEVER_SHOWN.includes(role) && scores.instruction < LIKELY_INSTRUCTION)
    .sort((a, b) => weight(b) - weight(a));
  const chosen = new Set<Passage>();
  const said = new Set<string>();
  let room = MAX_CHARACTERS;
  for (const passage of ranked) {
    const { text, role } = passage;
    // Among reviews, repetition is itself the evidence.
    if (said.has(`${role} ${text}`) && role !== 'reviews' && !priced.has(passage)) continue;
    room -= text.length + OVERHEAD;
    if (room < 0) break;
    said.add(`${role} ${text}`);
    chosen.add(passage);
  }
  return chosen;
}

/** What the model is shown, in reading order. Passages that speak to an AI are left out. */
export function excerptOf(features: ListingFeatures, findings: Finding[]): Line[] {
  const address = features.listing.blocks.find(({ role }) => role === 'address');
  const chosen = mostTelling(features, findings);
  const lines = features.passages
    .filter((passage) => chosen.has(passage))
    .map((passage): Line => {
      const { text, role, block } = passage;
      const deal = features.deals.find(({ evidence }) =>
        evidence.some((amount) => amount.passage === passage),
      );
      const facts = { ...factsFound(passage, findings), ...(deal && priceFacts(deal, features)) };
      return { text, role, block, facts, passage, deal };
    });
  return address ? [addressLine(address, findings), ...lines] : lines;
}
