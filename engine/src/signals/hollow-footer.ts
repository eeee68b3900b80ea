import { showsAnyIdentity } from '../features/company.ts';
import type { ListingFeatures } from '../features/index.ts';
import { isSellers, type Passage, says } from '../features/passages.ts';
import { wordsIn } from '../features/quotes.ts';
import { namesMatchAddress } from '../lexicon/address-names.ts';
import { kindOfWord } from '../lexicon/address-words.ts';
import { hostOf } from '../lexicon/host.ts';
import { keyOf } from '../lexicon/letters.ts';
import { ownNames } from './brand-in-address.ts';
import { citing } from './cite.ts';
import type { Finding } from './finding.ts';

const LAST_BLOCKS = 4;
/** Below this likeness, names and an address have nothing to do with each other. */
const UNRELATED = 0.35;
const COPYRIGHT = /^(.*?)(?:©|\(c\)|copyright)(?:copyright|[^\p{L}.])*(.*?)(?:\.(?: |$)|[|·]|$)/iu;
const IMPRESSUM =
  /impress?um|imprint|anbieterkennzeichnung|offenlegung|legal notice|rechtliche (?:hinweise|angaben)/i;
const LEGAL_FORM = /^(?:inc|ltd|llc|co|company|limited|all|rights|reserved)$/;

/** The footer, or the closing lines where nothing marks one. */
export function footOf({ passages }: ListingFeatures): Passage[] {
  const own = passages.filter(isSellers);
  const end = own.at(-1)?.place ?? 0;
  return own.filter(
    ({ role, place, isEncoded }) => isEncoded && (role === 'footer' || place > end - LAST_BLOCKS),
  );
}

export const identityFlag = (kind: Finding['kind'], passage?: Passage): Finding[] =>
  passage ? [{ kind, severity: 'medium', ...citing(passage) }] : [];

const copyrightIn = (foot: Passage[]) => foot.find((line) => says(line, 'copyright'));
const isShop = ({ offer, isCatalogue }: ListingFeatures) =>
  isCatalogue || offer.some((passage) => says(passage, 'basket', 'buy'));

const namesIn = (text: string) =>
  wordsIn(text)
    .map(keyOf)
    .filter((word) => word.length > 2 && !LEGAL_FORM.test(word) && (kindOfWord(word) ?? 'place') === 'place');

/** A copyright line that names nobody, or a stranger in a footer that never names the shop. */
function namesNobody(line: Passage, features: ListingFeatures): boolean {
  const { listing, shopNames } = features;
  const [, before = '', holder] = COPYRIGHT.exec(line.text) ?? [];
  if (holder === undefined) return false;
  const textOf = (inFooter: boolean) =>
    keyOf(
      listing.blocks
        .filter((block) => (block.role === 'footer' || block === line.block) === inFooter)
        .map(({ text }) => text)
        .join(' '),
    );
  const shop = [...shopNames.map(({ text }) => text), hostOf(listing.url ?? '')?.label ?? ''];
  const mentionsShop = (text: string) =>
    shop.flatMap((name) => [keyOf(name), ...namesIn(name)]).some((name) => name && text.includes(name));
  if (mentionsShop(keyOf(line.block.text))) return false;

  const holders = namesIn(`${before} ${holder}`);
  if (holders.length === 0) return true;
  return (
    !showsAnyIdentity(features) &&
    !mentionsShop(textOf(true)) &&
    !holders.every((name) => textOf(false).includes(name))
  );
}

/** What stands in place of a company's details, where the footer was read and gives none. */
export function hollowFooter(features: ListingFeatures): Passage | undefined {
  const { listing, passages } = features;
  const foot = footOf(features);
  // A label's value may stand in the next block.
  const isFollowedByValue = ({ place }: Passage) =>
    /[\d@]/.test(listing.blocks[place + 1]?.text.replace(/©.*/, '') ?? '');
  const labels = foot.filter(
    (line) => says(line, 'empty_label') && line.text.includes(':') && !isFollowedByValue(line),
  );
  // An ad may end on one label whose value the site has hidden.
  if (labels[0] && (labels.length > 1 || labels[0].role === 'footer' || /:.+:/.test(labels[0].text)))
    return labels[0];

  const copyright = copyrightIn(foot);
  const hasPolicies = passages.some((passage) => says(passage, 'policy_link') && passage.role !== 'overlay');
  if (hasPolicies)
    return copyright && listing.source === 'page' && namesNobody(copyright, features) ? copyright : undefined;

  if (listing.extent !== 'whole' && !(listing.source === 'image' && copyright)) return undefined;
  const contact = passages.findLast(
    (line) => isSellers(line) && line.isEncoded && says(line, 'informal_contact') && /[@\s]/.test(line.text),
  );
  const footer = foot.filter(({ role }) => role === 'footer');
  const isBare = isShop(features) && !footer.some(({ block }) => block.controls);
  return contact ?? copyright ?? (isBare ? footer[0] : undefined);
}

/** On a whole page with no company name, postal address or phone number: how the shop avoids naming itself. */
export function unnamedShop(features: ListingFeatures): Finding[] {
  const { listing, passages, shopNames, language } = features;
  const host = hostOf(listing.url ?? '');
  const foot = footOf(features).filter((line) => line.role === 'footer' || says(line, 'copyright'));
  if (!host || listing.extent !== 'whole' || foot.length === 0 || !isShop(features)) return [];
  const copyright = copyrightIn(foot);

  if (copyright?.text.toLowerCase().includes(host.domain)) return identityFlag('address_as_name', copyright);
  const name = shopNames[0] ?? passages.find(({ role }) => role === 'title');
  const names = [...ownNames(features), ...(copyright ? [copyright.text] : [])];
  const isAddressNamed = passages.some(({ text }) =>
    keyOf(text.toLowerCase().replaceAll(host.domain, '')).includes(keyOf(host.label)),
  );
  if (name && !isAddressNamed && namesMatchAddress(names, listing.url!) < UNRELATED)
    return identityFlag('name_mismatch', name);
  if (language === 'de' && !passages.some(({ text }) => IMPRESSUM.test(text)))
    return identityFlag('no_impressum', copyright ?? foot.at(-1)!);
  return [];
}
