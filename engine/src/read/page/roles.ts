import type { Role } from '../../listing.ts';
import { markGroups } from './groups.ts';
import { ancestorsOf, findHeadline, isLogo } from './headline.ts';
import { contains, type Layout, type Part } from './layout.ts';

interface Page {
  length: number;
  headline: Part | null;
}

const MAX_SITE_NAME_LENGTH = 60;
const MAX_TOP_BAR_LENGTH = 600;
const MAX_PRICE_LINE_LENGTH = 40;
const MAX_PLAIN_FOOTER_LENGTH = 1500;
const CONTENT_TAGS = /^(?:main|article|blockquote|figure|li)$/;

/** Gives every part its role and group, and returns the page's headline. */
export function assignRoles(layout: Layout, title: string, isFrontPage: boolean): Part | null {
  const { parts, root } = layout;
  const page = { length: root.length, headline: findHeadline(layout, title) };
  for (const part of parts) part.role = roleOf(part, page);
  markSiteName(layout, page);
  markUnnamedFooter(layout, page);
  const tiles = markGroups(layout, page.headline);
  const recastTiles = (from: Role, to: Role) => {
    for (const tile of tiles) if (tile.role === from) recast(layout, tile, to);
  };
  if (hasOwnPrice(layout, page, tiles)) recastTiles('main', 'related');
  // On a front or category page the tiles are the offer, even those that the shop calls recommended.
  else if (isFrontPage) recastTiles('related', 'main');
  return page.headline;
}

function recast({ parts }: Layout, part: Part, role: Role): void {
  for (const inner of parts.slice(part.index, part.lastIndex + 1)) {
    if (inner.role !== 'overlay') inner.role = role;
  }
}

function roleOf(part: Part, page: Page): Role {
  const { hints } = part;
  const inherited = part.parent?.role ?? 'main';
  if (contains(part, page.headline) || inherited === 'overlay') return inherited;
  // With no headline to go by, what holds nearly all the text is the content.
  if (!page.headline && part.length > page.length * 0.9 && !/^(?:nav|footer)$/.test(part.tag))
    return inherited;
  // An inline element stays with the sentence or the price that it stands in.
  if (!part.isBlock && part.children.length === 0) return inherited;
  if (hints.has('overlay') && (part.isBlock || part.length > MAX_PRICE_LINE_LENGTH)) return 'overlay';
  if (inherited === 'footer' || inherited === 'related' || inherited === 'menu') return inherited;
  if (inherited === 'reviews') return part.tag === 'select' ? 'menu' : inherited;
  if (inherited === 'main') {
    if (hints.has('footer') && isPageFooter(part, page)) return 'footer';
    if (hints.has('header') && isPageHeader(part, page)) return 'header';
    if (hints.has('related')) return 'related';
    if (hints.has('reviews') && (part.isBlock || part.length > MAX_PRICE_LINE_LENGTH)) return 'reviews';
  }
  return isMenu(part) ? 'menu' : inherited;
}

const isInContent = (part: Part) => ancestorsOf(part, 6).some(({ tag }) => CONTENT_TAGS.test(tag));

function isPageHeader(part: Part, { headline, length }: Page): boolean {
  const atTop = headline ? part.index < headline.index : part.offset <= length * 0.1;
  const headsASection = part.tag !== 'header' && part.offset > MAX_TOP_BAR_LENGTH && part.links < 2;
  return atTop && !headsASection && (part.offset === 0 || !isInContent(part));
}

function isPageFooter(part: Part, { headline, length }: Page): boolean {
  // A streamed page sends its footer ahead of its content.
  if (headline && part.index < headline.index)
    return part.tag === 'footer' && part.links > 0 && !isInContent(part);
  const after = length - part.offset - part.length;
  if (isInContent(part)) return after < length * 0.05 && !/^(?:blockquote|li)$/.test(part.parent?.tag ?? '');
  const isRepeated = part.parent?.parent?.children.at(-1) !== part.parent && part.links === 0;
  return part.links >= 5 || after < length * (isRepeated ? 0.1 : 0.35) || part.parent?.tag === 'body';
}

function isMenu({ tag, hints, isBlock, links, length, linkLength, prices, longRuns }: Part): boolean {
  if (tag === 'select') return true;
  // Tab strips and sliders are often named "nav" too, and hold descriptions or tiles.
  if (hints.has('menu')) return tag === 'nav' || linkLength >= length / 2 || (longRuns < 3 && prices === 0);
  return isBlock && links >= 4 && prices === 0 && linkLength >= length * 0.9 && linkLength <= links * 30;
}

function markSiteName(layout: Layout, { headline, length }: Page): void {
  const end = headline?.offset ?? length * 0.3;
  const isName = (part: Part) =>
    part.offset <= end &&
    part.length <= MAX_SITE_NAME_LENGTH &&
    part.links <= 1 &&
    (part.length > 0 || part.images > 0) &&
    !contains(part, headline) &&
    part.role !== 'overlay' &&
    part.role !== 'footer';
  // A lone link to the front page in a row of links is "Home", not the name.
  const isBrand = (part: Part) =>
    part.hints.has('logo') ||
    part.role !== 'menu' ||
    part.images > 0 ||
    (part.offset === 0 && fillsItsBox(part));
  const name = layout.parts.find(
    (part) =>
      isName(part) && ((isLogo(part) && isBrand(part)) || (part.role === 'header' && isPlainName(part))),
  );
  if (!name) return;
  recast(layout, name, 'siteName');
  if (name.offset > MAX_TOP_BAR_LENGTH) return;
  for (const part of layout.parts)
    if (part.lastIndex < name.index && part.role === 'main') part.role = 'header';
}

const fillsItsBox = ({ parent, length }: Part) => parent?.length === length && parent.tag !== 'li';

const isPlainName = ({ tag, parent, offset }: Part) =>
  /^(?:h1|h2|b|strong)$/.test(tag) &&
  (tag === 'h1' || (parent?.tag === 'header' && offset === parent.offset));

/** Where nothing is called a footer, it surrounds a late copyright sign, or is a last box that holds links. */
function markUnnamedFooter(layout: Layout, { headline, length }: Page): void {
  if (layout.parts.some((part) => part.role === 'footer' && part.length > 0)) return;
  const open = [layout.root];
  let copyright: Part | undefined;
  let last = layout.root;
  for (const item of layout.flow) {
    if (item === null) open.pop();
    else if (typeof item !== 'string') open.push(item);
    else if (item.trim() && open.at(-1)?.role !== 'overlay') {
      last = open.at(-1) ?? last;
      if (item.includes('©')) copyright = last;
    }
  }
  const start = copyright && length - copyright.offset - copyright.length < length * 0.2 ? copyright : last;
  const fits = (part: Part) =>
    part.offset > length / 2 &&
    part.length <= MAX_PLAIN_FOOTER_LENGTH &&
    part.prices === (start === copyright ? start.prices : 0) &&
    !contains(part, headline);
  let footer = start;
  while (footer.parent && fits(footer.parent)) footer = footer.parent;
  const isLastBox = footer.isBlock && footer.links >= 2 && footer.role !== 'reviews' && !isInContent(footer);
  if (fits(footer) && (start === copyright || isLastBox)) recast(layout, footer, 'footer');
}

/** Whether a price of the page's own stands by its headline, before the tiles. */
function hasOwnPrice({ parts }: Layout, { headline }: Page, tiles: Part[]): boolean {
  if (!headline) return false;
  const end = tiles.reduce(
    (first, { index, role }) => (role === 'main' && index > headline.index ? Math.min(first, index) : first),
    parts.length,
  );
  const isPrice = (part: Part) => {
    if (part.role !== 'main' || part.prices === 0 || part.links > 0 || part.control?.tag === 'a')
      return false;
    const marked = part.hints.has('price') || part.struck !== null;
    if (part.index <= headline.lastIndex) {
      return marked && part.group === undefined && headline.offset - part.offset < MAX_TOP_BAR_LENGTH;
    }
    return marked || (part.length <= MAX_PRICE_LINE_LENGTH / 2 && !/^(?:label|li)$/.test(part.tag));
  };
  return parts.some((part) => part.lastIndex < end && isPrice(part));
}
