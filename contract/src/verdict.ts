import { z } from 'zod';
import { FlagCategory, FlagKind } from './flag-kind.ts';
import { MAX_QUOTE_LENGTH } from './limits.ts';

export const Verdict = z.enum(['fine', 'check_first', 'dont_buy', 'not_enough_data']);
export type Verdict = z.infer<typeof Verdict>;

export const Severity = z.enum(['low', 'medium', 'high']);
export type Severity = z.infer<typeof Severity>;

const fraction = z.number().min(0).max(1);

/** Fractions of the upright image, from its top left. */
export const EvidenceBox = z.object({ x: fraction, y: fraction, w: fraction, h: fraction });
export type EvidenceBox = z.infer<typeof EvidenceBox>;

/** Pictures are numbered from 0 in the order in which the check received them. Null for a page's text. */
const picture = z.number().int().min(0).nullable();
const quote = z.string().min(2).max(MAX_QUOTE_LENGTH);

export const CitedFlag = z.object({
  category: FlagCategory,
  /** Null in checks that were stored before flags had kinds. */
  kind: FlagKind.nullable(),
  severity: Severity,
  evidenceText: quote,
  evidenceBox: EvidenceBox.nullable(),
  picture,
});
export type CitedFlag = z.infer<typeof CitedFlag>;

export const SeenKind = z.enum(['item', 'price', 'former_price', 'seller', 'payment', 'company']);
export type SeenKind = z.infer<typeof SeenKind>;

/** Something that the verdict rests on, in the listing's own words. */
export const Seen = z.object({ kind: SeenKind, text: quote, box: EvidenceBox.nullable(), picture });
export type Seen = z.infer<typeof Seen>;

/** What a check could not look at, so that `fine` is not read as more than it is. */
export const UnseenPart = z.enum(['checkout', 'company_details', 'rest_of_page']);
export type UnseenPart = z.infer<typeof UnseenPart>;

/** Sorts the most severe first. */
export const bySeverity = (a: { severity: Severity }, b: { severity: Severity }): number =>
  Severity.options.indexOf(b.severity) - Severity.options.indexOf(a.severity);
