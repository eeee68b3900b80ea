import type { Role } from '../../listing.ts';
import { markGroups } from './groups.ts';
import { ancestorsOf, findHeadline, isLogo } from './headline.ts';
import { contains, type Layout, type Part } from './layout.ts';

interface Page {
  length: number;
  headline: Part | null;
}

const MAX_SITE_NAME_LENGTH = 60;
const MAX_PRICE_LINE_LENGTH = 40;
const MAX_PLAIN_FOOTER_LENGTH = 1500;
const CONTENT_TAGS = /^(?:main|article|blockquote|figure|li)$/;

/** Gives every part its role and group, and returns the page's headline. */
export function assignRoles(layout: Layout, title: string): Part | null {
  const { parts, root } = layout;
  const page = { length: root.length, headline: findHeadline(layout, title) };
  for (const part of parts) part.role = roleOf(part, page);
  markSiteName(layout, page);
  markUnnamedFooter(layout, page);
  const tiles = markGroups(layout, page.headline).filter((tile) => tile.role === 'main');
  // On a front or category page the tiles are the offer.
  if (hasOwnPrice(layout, page, tiles)) {
    for (const tile of tiles) if (tile.role === 'main') recast(layout, tile, 'related');
  }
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
  if (hints.has('overlay')) return 'overlay';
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
  return atTop && (part.offset === 0 || !isInContent(part));
}

function isPageFooter(part: Part, { headline, length }: Page): boolean {
  if (headline && part.index < headline.index) return false;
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
    part.role !== 'overlay';
  const top = layout.parts.filter(isName);
  const name =
    top.find((part) => isLogo(part) && (part.role !== 'menu' || part.hints.has('logo') || part.images > 0)) ??
    top.find((part) => part.role === 'header' && /^(?:h1|h2|b|strong)$/.test(part.tag) && standsAlone(part));
  if (name) recast(layout, name, 'siteName');
}

const standsAlone = (part: Part) =>
  part.isBlock || (part.parent?.tag === 'header' && part.offset === part.parent.offset);

/** Where nothing is called a footer, it is what surrounds a copyright sign near the end. */
function markUnnamedFooter(layout: Layout, { headline, length }: Page): void {
  if (layout.parts.some((part) => part.role === 'footer' && part.length > 0)) return;
  const open = [layout.root];
  let footer: Part | undefined;
  for (const item of layout.flow) {
    if (item === null) open.pop();
    else if (typeof item !== 'string') open.push(item);
    else if (item.includes('©')) footer = open.at(-1);
  }
  const fits = (part: Part) =>
    part.offset > length / 2 && part.length <= MAX_PLAIN_FOOTER_LENGTH && !contains(part, headline);
  if (!footer || !fits(footer) || length - footer.offset - footer.length > length * 0.2) return;
  while (footer.parent && fits(footer.parent) && footer.parent.prices === footer.prices)
    footer = footer.parent;
  recast(layout, footer, 'footer');
}

/** Whether a price of the page's own stands between its headline and the tiles. */
function hasOwnPrice({ parts }: Layout, { headline }: Page, tiles: Part[]): boolean {
  if (!headline) return false;
  const end = tiles.reduce(
    (first, { index }) => (index > headline.index ? Math.min(first, index) : first),
    parts.length,
  );
  return parts
    .slice(headline.lastIndex + 1, end)
    .some(
      (part) =>
        part.role === 'main' &&
        part.prices > 0 &&
        part.lastIndex < end &&
        part.control?.tag !== 'a' &&
        part.links === 0 &&
        !/^(?:label|li)$/.test(part.tag) &&
        (part.hints.has('price') || part.struck !== null || part.length <= MAX_PRICE_LINE_LENGTH / 2),
    );
}
