import { contains, isLink, type Layout, type Part, textsOf } from './layout.ts';

const MAX_CANDIDATES = 60;
const NEAR = 4;
const MAX_PLAIN_NAME_LENGTH = 40;

const wordsOf = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

export function ancestorsOf(part: Part, limit: number): Part[] {
  const ancestors = [];
  for (let at = part.parent; at && ancestors.length < limit; at = at.parent) ancestors.push(at);
  return ancestors;
}

/** A link to the site's front page, or something named as its logo. */
export const isLogo = (part: Part): boolean =>
  part.hints.has('logo') ||
  (isLink(part) && /^(?:\/|(?:https?:)?\/\/[^/]+\/?|\/?index\.\w+)$/.test(part.attribs.href ?? ''));

/** The heading that names what the page is about. Whatever holds it is content, whatever it is called. */
export function findHeadline(layout: Layout, title: string): Part | null {
  const headings = (levels: number[]) =>
    layout.parts
      .filter((part) => levels.includes(part.level ?? 0) && part.length > 0)
      .slice(0, MAX_CANDIDATES);
  const named = layout.parts
    .filter(
      ({ hints, heading, control, length }) => hints.has('itemName') && !heading && !control && length > 0,
    )
    .filter(({ runs, prices, links }) => runs <= 2 && prices + links === 0)
    .slice(0, MAX_CANDIDATES);
  const candidates = [...headings([1]), ...headings([2, 3, 4]), ...named].filter(
    (part) => !namesTheSite(part, layout),
  );
  const texts = textsOf(layout, new Set(candidates));
  const titleWords = new Set(wordsOf(title));
  let best: Part | null = null;
  let bestScore = 0;
  for (const part of candidates) {
    const words = wordsOf(texts.get(part) ?? '');
    const shared = words.filter((word) => titleWords.has(word)).length;
    const likeness = (2 * shared) / (words.length + titleWords.size || 1);
    const overlaid = ancestorsOf(part, 2 * NEAR).some(({ hints }) => hints.has('overlay'));
    const score = likeness + (part.level === 1 ? 0.5 : -0.4) - (overlaid ? 0.45 : 0);
    if (score > bestScore) [best, bestScore] = [part, score];
  }
  return best;
}

function namesTheSite(heading: Part, { parts }: Layout): boolean {
  const ancestors = ancestorsOf(heading, NEAR);
  const inside = parts.slice(heading.index, Math.min(heading.lastIndex, heading.index + NEAR) + 1);
  if ([...inside, ...ancestors.slice(0, 2)].some(isLogo)) return true;
  if (heading.length > MAX_PLAIN_NAME_LENGTH) return false;
  const header = ancestors.find(({ hints }) => hints.has('header'));
  if (!header || header.prices > 1 || ancestors.some(({ tag }) => tag === 'main' || tag === 'article')) {
    return false;
  }
  // The page's header shows its menu too, or stands apart from a heading further down.
  const later = parts.find((part) => (part.level ?? Infinity) <= 2 && part.index > header.lastIndex);
  const hasMenu = header.children.some((child) => child.hints.has('menu') && !contains(child, heading));
  return header.offset < 200 && later !== undefined && (hasMenu || later.level === 1);
}
