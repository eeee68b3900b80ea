import { parse } from 'tldts';
import { kindOfWord } from '../lexicon/address-words.ts';
import { keyOf } from '../lexicon/letters.ts';
import type { Finding } from '../verdict/judgement.ts';
import { best, type Passage } from '../features/passages.ts';
import { wordsIn } from '../features/quotes.ts';
import type { Scene } from '../features/scene.ts';
import { citing } from './cite.ts';

const LAST_BLOCKS = 4;
/** What Cloudflare puts in place of an e-mail address until its script has run. */
const HIDDEN_ADDRESS = /\[email\sprotected\]/i;

const ownWords = ({ passages }: Scene) =>
  passages.filter(
    ({ role, block }) => ['main', 'footer', 'header', 'preview'].includes(role) && !block.isAlt,
  );

export const showsCompany = (scene: Scene): boolean => ownWords(scene).some(({ is }) => is.company > 0.7);

/** The footer, or the closing lines where nothing marks one. */
function footOf(scene: Scene): Passage[] {
  const own = ownWords(scene);
  const end = own.at(-1)?.place ?? 0;
  return own.filter(
    ({ role, place, studied }) => studied && (role === 'footer' || place > end - LAST_BLOCKS),
  );
}

const namesIn = (text: string) =>
  wordsIn(text)
    .map(keyOf)
    .filter((word) => word.length > 2 && (kindOfWord(word) ?? 'place') === 'place');

/** A copyright line that names nobody, or a stranger in a footer that never names the shop. */
function isHollow(line: Passage, { listing, shopNames }: Scene): boolean {
  const [, before = '', holder] =
    /^(.*?)(?:©|\(c\)|copyright)(?:copyright|[^\p{L}.])*([^.|·]*)/iu.exec(line.text) ?? [];
  if (holder === undefined) return false;
  const textOf = (inFooter: boolean) =>
    keyOf(
      listing.blocks
        .filter((block) => (block.role === 'footer' || block === line.block) === inFooter)
        .map(({ text }) => text)
        .join(' '),
    );
  const [footer, rest] = [textOf(true), textOf(false)];
  const shop = [...shopNames.map(({ text }) => text), parse(listing.url ?? '').domainWithoutSuffix ?? ''];
  const mentionsShop = (text: string) =>
    shop.flatMap((name) => [keyOf(name), ...namesIn(name)]).some((name) => name && text.includes(name));
  if (mentionsShop(keyOf(line.block.text))) return false;

  const holders = namesIn(`${before} ${holder}`);
  return holders.length === 0 || !(mentionsShop(footer) || holders.every((name) => rest.includes(name)));
}

function whatStandsInstead(scene: Scene): Passage | undefined {
  const { listing, offer, passages } = scene;
  const foot = footOf(scene);
  // On a screenshot, one such line outside a footer is more often a form field's hint.
  const leftovers = foot.filter(
    ({ is, text }) => is.placeholder > Math.max(0.8, scene.bar) && !HIDDEN_ADDRESS.test(text),
  );
  const leftover = leftovers.find(
    ({ role, block }) => role === 'footer' || !block.box || leftovers.length > 1,
  );
  if (leftover) return leftover;

  const chatOrders = best(
    offer.filter(({ studied }) => studied),
    ({ is }) => is.dm_orders,
    scene.bar,
  );
  if (chatOrders && !offer.some(({ is }) => is.company > 0.7 || is.basket > 0.7)) return chatOrders;
  if (showsCompany(scene)) return undefined;

  // A label's value may stand in the next block.
  const isFollowedByValue = ({ place }: Passage) =>
    /[\d@]/.test(listing.blocks[place + 1]?.text.replace(/©.*/, '') ?? '');
  const emptyLabels = best(foot, (label) => (isFollowedByValue(label) ? 0 : label.is.empty_label), 0.9);
  if (emptyLabels) return emptyLabels;
  const copyright = best(foot, ({ is }) => is.copyright, 0.6);
  const hasPolicies = passages.some(({ is, role }) => is.policy_link > 0.6 && role !== 'overlay');
  if (hasPolicies)
    return copyright && listing.source === 'page' && isHollow(copyright, scene) ? copyright : undefined;

  const contact = best(foot, (line) => (/[@\s]/.test(line.text) ? line.is.informal_contact : 0), 0.5);
  const reachedEnd = listing.extent === 'whole' || (listing.source === 'image' && copyright);
  const footer = foot.filter(({ role }) => role === 'footer');
  const isBare = offer.some(({ is }) => is.basket > 0.7) && !footer.some(({ block }) => block.controls);
  return reachedEnd ? (contact ?? copyright ?? (isBare ? footer[0] : undefined)) : undefined;
}

export function missingIdentity(scene: Scene): Finding[] {
  if (scene.retailer || scene.isPrivate) return [];
  const passage = whatStandsInstead(scene);
  return passage
    ? [
        {
          category: 'missing_identity',
          severity: 'medium',
          ...citing(passage),
          summaryKey: 'identity_missing',
        },
      ]
    : [];
}
