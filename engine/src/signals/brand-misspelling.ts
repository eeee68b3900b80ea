import { bySeverity, type Severity } from '#contract';
import type { ListingFeatures } from '../features/index.ts';
import { type Passage, says } from '../features/passages.ts';
import { withContext } from '../features/quotes.ts';
import { findMisspeltBrands, type Misspelling, tradeFit } from '../lexicon/brands.ts';
import type { Finding } from './finding.ts';

const MAX_FLAGS = 2;
const QUOTE_REACH = 30;

function severityOf({ disguised }: Misspelling, passage: Passage, features: ListingFeatures): Severity {
  const { isPrivate, isNew, isCatalogue, shopNames, item } = features;
  if (disguised || (!isPrivate && (shopNames.includes(passage) || says(passage, 'sold_by')))) return 'high';
  const isTitle = passage.block === item?.block || (isCatalogue && says(passage, 'item'));
  if (isNew && isTitle) return 'high';
  return isNew && !isPrivate ? 'medium' : 'low';
}

/** The OCR confuses 0 with a capital O, but does not put a digit among small letters: "R0lex" is as written. */
const couldBeMisread = ({ ocrCouldCause, start, end }: Misspelling, { block, text }: Passage) =>
  block.words !== undefined && ocrCouldCause && !/\p{L}\d\p{Ll}{2}/u.test(text.slice(start, end));

export function brandMisspelling(features: ListingFeatures): Finding[] {
  const { passages, offer, shopNames, item } = features;
  const named = passages.filter(
    ({ role, block }) => role === 'title' || (role === 'main' && block.isAlt && !block.box),
  );
  const inOtherTrade = ({ brand, disguised }: Misspelling, { text }: Passage) =>
    !disguised && tradeFit(brand, `${text} ${item?.text ?? ''}`) === 'other';

  const findings = [...new Set([...offer, ...shopNames, ...named])]
    .filter((passage) => !says(passage, 'keywords', 'generic_review', 'specific_review'))
    .flatMap((passage) =>
      findMisspeltBrands(passage.text)
        .filter((misspelling) => !couldBeMisread(misspelling, passage) && !inOtherTrade(misspelling, passage))
        .map((misspelling): Finding => ({
          kind: 'brand_misspelt',
          severity: severityOf(misspelling, passage, features),
          quote: withContext(passage.text, misspelling, QUOTE_REACH),
          block: passage.block,
          summaryParams: { name: misspelling.brand.name },
        })),
    )
    .sort(bySeverity);
  const isFirstOfBrand = (finding: Finding) =>
    finding === findings.find((other) => other.summaryParams?.name === finding.summaryParams?.name);
  return findings.filter(isFirstOfBrand).slice(0, MAX_FLAGS);
}
