import type { Block } from '../../listing.ts';
import { isLogo } from './headline.ts';
import { contains, type Layout, type Part, textsOf } from './layout.ts';

const MAX_SITE_NAME_LENGTH = 60;
const MAX_CANDIDATES = 20;
/** What a logo's alt text says besides the name. */
const LOGO_WORDS =
  /^(?:logo(?:tipo)?(?: (?:of|de|di|van|von))?[ :-]+)|[ ,|:–-]+(?:logo\b.*|home(?: ?page)?|startseite|accueil)$/gi;
/** The labels of controls that stand by a logo, and the ending that a logo's picture leaves to text. */
const NO_NAME =
  /^(?:\.[\w.]+|\P{L}*|(?:site |main |header |store )?logo|home(?: ?page)?|men[uúü]|log ?in|sign in|search|cart|close|startseite|accueil|in[ií]cio|categor\p{L}+)$/iu;

const nameIn = (text: string): string => {
  const name = text.trim().replace(LOGO_WORDS, '');
  return NO_NAME.test(name) ? '' : name;
};

/** The logo or the name at the top of the page. Needs the other roles. */
export function findSiteName(layout: Layout, headline: Part | null): Part | undefined {
  const end = headline?.offset ?? layout.root.length * 0.3;
  const candidates = layout.parts
    .filter(
      (part) =>
        part.offset <= end &&
        part.length <= MAX_SITE_NAME_LENGTH &&
        part.links <= 1 &&
        (part.length > 0 || part.images > 0) &&
        !contains(part, headline) &&
        part.role !== 'overlay' &&
        part.role !== 'footer' &&
        part.control?.tag !== 'button' &&
        ((isLogo(part) && isBrand(part)) || (part.role === 'header' && isPlainName(part))),
    )
    .slice(0, MAX_CANDIDATES);
  const texts = textsOf(layout, new Set(candidates));
  const altsOf = ({ index, lastIndex }: Part) =>
    layout.parts.slice(index, lastIndex + 1).map(({ attribs }) => attribs.alt ?? '');
  const isNamed = (part: Part) =>
    [texts.get(part) ?? '', ...altsOf(part)].some((text) => nameIn(text.slice(0, 2 * MAX_SITE_NAME_LENGTH)));
  // A logo with no words still shows where the header ends.
  return candidates.find(isNamed) ?? candidates[0];
}

/** A lone link to the front page in a row of links is "Home", not the name. */
const isBrand = (part: Part) =>
  part.hints.has('logo') ||
  part.role !== 'menu' ||
  part.images > 0 ||
  (part.offset === 0 && fillsItsBox(part));

const fillsItsBox = ({ parent, length }: Part) => parent?.length === length && parent.tag !== 'li';

const isPlainName = ({ tag, parent, offset }: Part) =>
  /^(?:h1|h2|b|strong)$/.test(tag) &&
  (tag === 'h1' || (parent?.tag === 'header' && offset === parent.offset));

/** Leaves the role to one block, cut to the name; a slogan or a label beside it is part of the header. */
export function withOneSiteName(blocks: Block[]): Block[] {
  const named = blocks.find(
    ({ role, text }) => role === 'siteName' && text.length <= MAX_SITE_NAME_LENGTH && nameIn(text),
  );
  return blocks.map((block) => {
    if (block !== named) return block.role === 'siteName' ? { ...block, role: 'header' } : block;
    const text = block.isAlt ? nameIn(block.text) : block.text;
    return {
      ...block,
      text,
      ...(block.isAlt && block.controls && { controls: [{ start: 0, end: text.length }] }),
    };
  });
}
