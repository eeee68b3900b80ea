import { isSellers, type Passage, says } from './passages.ts';
import type { ScoredListing } from './scored-listing.ts';

/** Nine digits or more, which a span of years never has. */
const PHONE_NUMBER = /(?:\d[ ().\-/]{0,2}){8}\d/;
const LEGAL_FORM =
  /\b(?:ltda?|limited|llc|llp|inc|corp(?:oration)?|plc|pty|pvt|gmbh|ug|ohg|gbr|e\.k|sarl|s\.?a\.?s|s\.?r\.?l|s\.p\.a|s\.[al]|[bn]\.?v)\b/i;

/** The line that best shows who runs the shop: an address, a registration or a landline. */
export function companyLine({ passages }: ScoredListing): Passage | undefined {
  const lines = passages.filter(
    (passage) => isSellers(passage) && passage.isEncoded && says(passage, 'company'),
  );
  return lines.find(({ role }) => role === 'footer') ?? lines[0];
}

/** Whether the page gives a company's name, a postal address or a phone number, anywhere. */
export function showsAnyIdentity(scored: ScoredListing): boolean {
  const isIdentity = (passage: Passage) =>
    !says(passage, 'placeholder', 'informal_contact') &&
    (PHONE_NUMBER.test(passage.text) ||
      ((passage.role === 'footer' || says(passage, 'copyright')) && LEGAL_FORM.test(passage.text)));
  const margins = scored.passages.filter(
    (passage) => ['footer', 'header', 'menu'].includes(passage.role) || says(passage, 'copyright'),
  );
  return companyLine(scored) !== undefined || margins.some(isIdentity);
}
