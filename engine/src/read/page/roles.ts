import type { Role } from '../../listing.ts';
import { isTile, markGroups } from './groups.ts';
import { ancestorsOf, findHeadline } from './headline.ts';
import { contains, type Layout, type Part, textRuns } from './layout.ts';
import { hasOwnOffer } from './own-offer.ts';
import { findSiteName } from './site-name.ts';

interface Page {
  length: number;
  headline: Part | null;
  /** The parts of the seller's description, where a class name is the seller's own and proves nothing. */
  described: Set<Part | null>;
}

const MIN_PARAGRAPH_LENGTH = 25;
const MAX_OFFER_LENGTH = 5000;
const MAX_TOP_BAR_LENGTH = 600;
const MAX_PRICE_LINE_LENGTH = 40;
const MAX_PLAIN_FOOTER_LENGTH = 1500;
const CONTENT_TAGS = /^(?:main|article|blockquote|figure|li)$/;

/** Gives every part its role and group, and returns the page's headline. */
export function assignRoles(layout: Layout, title: string, isFrontPage: boolean): Part | null {
  const { parts, root } = layout;
  const page: Page = { length: root.length, headline: findHeadline(layout, title), described: new Set() };
  for (const part of parts) {
    if (page.described.has(part.parent) || isDescription(part, page)) page.described.add(part);
    part.role = roleOf(part, page);
  }
  rankHeadings(layout, page.headline);
  markSiteName(layout, page);
  markUnnamedFooter(layout, page);
  const tiles = markGroups(layout, page.headline);
  const recastTiles = (from: Role, to: Role) => {
    for (const tile of tiles) if (tile.role === from) recast(layout, tile, to);
  };
  if (hasOwnOffer(layout, page.headline, tiles)) recastTiles('main', 'related');
  // On a front or category page the tiles are the offer, even those that the shop calls recommended.
  else if (isFrontPage) recastTiles('related', 'main');
  return page.headline;
}

/** Sites give the top level to any heading, or to none. */
function rankHeadings({ parts }: Layout, headline: Part | null): void {
  if (!headline) return;
  for (const part of parts) if (part.level === 1) part.level = 2;
  headline.level = 1;
  for (const part of parts.slice(headline.index, headline.lastIndex + 1)) part.heading = headline;
}

function isDescription(part: Part, { headline }: Page): boolean {
  if (part.parent?.role !== 'main' || !headline || part.index <= headline.lastIndex) return false;
  return part.tag === 'iframe' || (part.hints.has('description') && !part.hints.has('overlay'));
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
  if (page.described.has(part) && inherited === 'main') {
    if (hints.has('reviews') && part.children.length > 1 && part.runs > 3) return 'reviews';
    if (part.tag === 'dialog' || part.attribs.role === 'dialog') return 'overlay';
    return part.tag === 'select' || isLinkList(part) ? 'menu' : 'main';
  }
  if (hints.has('overlay') && (part.isBlock || part.length > MAX_PRICE_LINE_LENGTH)) return 'overlay';
  if ((inherited === 'menu' || inherited === 'related') && isSellersParagraph(part, page)) return 'main';
  if (inherited === 'footer' || inherited === 'related' || inherited === 'menu') return inherited;
  if (inherited === 'reviews') return part.tag === 'select' ? 'menu' : inherited;
  if (inherited === 'main') {
    if (hints.has('footer') && isPageFooter(part, page)) return 'footer';
    if (hints.has('header') && isPageHeader(part, page)) return 'header';
    if (isSellersParagraph(part, page) && !hints.has('reviews')) return 'main';
    if (hints.has('related')) return 'related';
    if (hints.has('reviews') && (part.isBlock || part.length > MAX_PRICE_LINE_LENGTH)) return 'reviews';
  }
  return isMenu(part) ? 'menu' : inherited;
}

/** A sentence of plain text by the offer is no menu or advert, whatever its box is called. */
function isSellersParagraph(part: Part, { headline }: Page): boolean {
  const { isBlock, length, linkLength, runs, longRuns, control, heading, parent, offset } = part;
  if (!headline || part.index < headline.index || !isBlock || control || heading) return false;
  if (longRuns === 0 || runs > 3 || length - linkLength < MIN_PARAGRAPH_LENGTH * runs) return false;
  if (/^(?:select|option|li|ul)$/.test(part.tag)) return false;
  if (parent?.role === 'main') return true;
  // Inside a menu or an advert it has to stand at the top level, not in one of the entries.
  const box = ancestorsOf(part, 2).find((outer) => outer.parent?.role === 'main');
  if (!box || (box !== parent && parent?.links !== 0)) return false;
  return (
    offset - headline.offset < MAX_OFFER_LENGTH && !(box.role === 'related' && isTile(box) && box.links < 3)
  );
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

function isMenu(part: Part): boolean {
  const { tag, hints, length, linkLength, prices, longRuns } = part;
  if (tag === 'select' || hints.has('switch')) return true;
  // Tab strips and sliders are often named "nav" too, and hold descriptions or tiles.
  if (hints.has('menu')) return tag === 'nav' || linkLength >= length / 2 || (longRuns < 3 && prices === 0);
  return isLinkList(part);
}

const isLinkList = ({ isBlock, links, length, linkLength, prices }: Part): boolean =>
  isBlock && links >= 4 && prices === 0 && linkLength >= length * 0.9 && linkLength <= links * 30;

function markSiteName(layout: Layout, { headline }: Page): void {
  const name = findSiteName(layout, headline);
  if (!name) return;
  recast(layout, name, 'siteName');
  if (name.offset > MAX_TOP_BAR_LENGTH) return;
  for (const part of layout.parts)
    if (part.lastIndex < name.index && part.role === 'main') part.role = 'header';
}

/** Where nothing is called a footer, it surrounds a late copyright sign, or is a last box that holds links. */
function markUnnamedFooter(layout: Layout, { headline, length, described }: Page): void {
  if (layout.parts.some((part) => part.role === 'footer' && part.length > 0)) return;
  let copyright: Part | undefined;
  let last = layout.root;
  for (const [text, part] of textRuns(layout)) {
    if (part.role === 'overlay') continue;
    last = part;
    if (text.includes('©')) copyright = last;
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
  if (fits(footer) && !described.has(start) && (start === copyright || isLastBox))
    recast(layout, footer, 'footer');
}
