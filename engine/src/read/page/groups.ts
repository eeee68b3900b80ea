import { contains, type Layout, type Part } from './layout.ts';

const MAX_TILE_LENGTH = 700;
const MAX_CARD_LENGTH = 3000;
const MIN_CARD_LENGTH = 15;

/** An item for sale: a price under a heading, or with a link that has a picture or is much of the text. */
export const isTile = (part: Part): boolean =>
  part.prices > 0 &&
  part.length > 8 &&
  part.length <= MAX_TILE_LENGTH &&
  ((part.links > 0 && part.images > 0) ||
    part.linkLength > part.length / 4 ||
    (part.controls + part.images > 0 && part.children.some((child) => child.level)));

const isCard = (part: Part): boolean =>
  part.isBlock &&
  part.length >= MIN_CARD_LENGTH &&
  part.length <= MAX_CARD_LENGTH &&
  part.heading === null &&
  part.linkLength < part.length * 0.8;

/** A table, or a specification with its label. */
const isData = ({ tag, children, labels, runs, numbers }: Part): boolean =>
  /^(?:tr|table)$/.test(tag) ||
  children[0]?.tag === 'table' ||
  numbers > runs / 2 ||
  (labels > 0 && runs <= 3);

const isQuoted = ({ tag, hints }: Part) => tag === 'blockquote' || tag === 'article' || hints.has('reviews');

/** Numbers the repeated tiles and reviews, and returns the tiles. Needs the roles. */
export function markGroups({ parts }: Layout, headline: Part | null): Part[] {
  const tiles: Part[] = [];
  /** For each group, how many siblings a repetition inside it needs to be the better reading. */
  const strengths: number[] = [];
  for (const part of parts) {
    part.group ??= part.parent?.group;
    if (
      part.children.length < 2 ||
      (part.role !== 'main' && part.role !== 'related' && part.role !== 'reviews')
    ) {
      continue;
    }
    const toBeat = part.group === undefined ? 0 : (strengths[part.group] ?? 0);
    for (const siblings of lookAlikes(part.children, headline)) {
      const ownTiles = siblings.filter(isTile);
      const areTiles = ownTiles.length >= 2 && ownTiles.length >= siblings.length / 2;
      const members = areTiles ? ownTiles : cardsAmong(siblings, contains(part, headline));
      if (!areTiles && members.length <= toBeat) continue;
      const settled = areTiles || (members.length > 2 && members.every(isQuoted));
      for (const member of members) {
        member.group = strengths.push(settled ? Infinity : members.length) - 1;
        if (areTiles) tiles.push(member);
      }
    }
  }
  return tiles;
}

function lookAlikes(children: Part[], headline: Part | null): Part[][] {
  const bySignature = new Map<string, Part[]>();
  for (const child of children) {
    if (child.length === 0 || contains(child, headline)) continue;
    const signature = `${child.tag} ${child.classes[0]?.replace(/\d+/g, '') ?? ''}`;
    const siblings = bySignature.get(signature) ?? [];
    siblings.push(child);
    bySignature.set(signature, siblings);
  }
  return [...bySignature.values()].filter((siblings) => siblings.length > 1);
}

function cardsAmong(siblings: Part[], besideHeadline: boolean): Part[] {
  const cards = siblings.filter(isCard);
  if (cards.length < 2 || cards.length < siblings.length * 0.6) return [];
  if (cards.every((card) => card.role === 'reviews' || isQuoted(card))) return cards;
  // Elsewhere only a like build tells repeated cards from the sections of one description.
  const build = ({ children }: Part) => children.map(({ tag }) => tag).join();
  const [first] = cards;
  const firstBuild = first && build(first);
  const alike = cards.every(
    (card) => card.runs > 1 && card.length <= MAX_TILE_LENGTH && !isData(card) && build(card) === firstBuild,
  );
  return alike && cards.length > 2 && !besideHeadline ? cards : [];
}
