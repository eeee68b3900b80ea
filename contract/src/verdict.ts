import { z } from 'zod';
import { QUOTE_MAX_LENGTH } from './limits.ts';

export const Verdict = z.enum(['fine', 'check_first', 'dont_buy', 'not_enough_data']);
export type Verdict = z.infer<typeof Verdict>;

export const FlagCategory = z.enum([
  'unprotected_payment',
  'missing_identity',
  'brand_misspelling',
  'pressure_tactic',
  'implausible_discount',
  'templated_reviews',
  'random_seller_name',
]);
export type FlagCategory = z.infer<typeof FlagCategory>;

export const Severity = z.enum(['low', 'medium', 'high']);
export type Severity = z.infer<typeof Severity>;

const fraction = z.number().min(0).max(1);

/** Fractions of the upright image, from its top left. */
export const EvidenceBox = z.object({ x: fraction, y: fraction, w: fraction, h: fraction });
export type EvidenceBox = z.infer<typeof EvidenceBox>;

export const CitedFlag = z.object({
  category: FlagCategory,
  severity: Severity,
  evidenceText: z.string().min(2).max(QUOTE_MAX_LENGTH),
  evidenceBox: EvidenceBox.nullable(),
});
export type CitedFlag = z.infer<typeof CitedFlag>;

/** What a check could not look at, so that `fine` is not read as more than it is. */
export const UnseenPart = z.enum(['checkout', 'company_details', 'rest_of_page']);
export type UnseenPart = z.infer<typeof UnseenPart>;

/** Sorts the most severe first. */
export const bySeverity = (a: { severity: Severity }, b: { severity: Severity }): number =>
  Severity.options.indexOf(b.severity) - Severity.options.indexOf(a.severity);
