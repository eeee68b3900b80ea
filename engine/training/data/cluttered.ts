import { findPrices } from '../../src/lexicon/prices.ts';
import type { Block } from '../../src/listing.ts';
import type { Random } from '../random.ts';
import type { Case } from './cases.ts';
import { pickersBy, randomFor } from './hashing.ts';

const COPIES = 3;
/** The most blocks that go in above the item, between it and its price, and below. */
const MAX_BLOCKS = { above: 12, between: 25, below: 90 };
/** Keeps the groups of the borrowed blocks apart from the listing's own. */
const GROUP_OFFSET = 1000;

const clutterOf = ({ listing }: Case): Block[] =>
  listing.blocks
    .filter(({ role, text }) => role === 'main' && findPrices(text).length === 0)
    .map(({ heading, group, ...block }) => ({
      ...block,
      heading: heading && Math.max(2, heading),
      group: group === undefined ? undefined : group + GROUP_OFFSET,
    }));

function runOf(blocks: Block[], most: number, random: Random): Block[] {
  const from = random.between(0, Math.max(0, blocks.length - most));
  return blocks.slice(from, from + Math.floor(most * random.fraction() ** 2));
}

/** Written shop pages with stretches of real businesses' pages around their lines, as written ones are too tidy. */
export function clutteredCases(cases: Case[]): Case[] {
  const donors = cases.filter(
    ({ origin, isPrivate, evidence }) => origin === 'page' && isPrivate === false && evidence.length === 0,
  );
  const pickDonor = pickersBy(
    donors.map((donor) => ({ ...donor, clutter: clutterOf(donor) })),
    ({ split }) => `${split}`,
    ({ id }) => id,
  );
  const pages = cases.filter(
    ({ origin, listing, isPrivate }) =>
      origin === 'written' && listing.source === 'page' && isPrivate === false,
  );

  return pages.flatMap((page) =>
    Array.from({ length: COPIES }, (_, copy): Case => {
      const random = randomFor(`clutter ${page.id} ${copy}`);
      const { clutter } = pickDonor(`${page.split}`, random)!;
      const { blocks } = page.listing;
      const isMain = ({ role }: Block) => role === 'main';
      const headline = blocks.findIndex((block) => block.heading === 1);
      const added = new Map([
        [blocks.findIndex(isMain), runOf(clutter, MAX_BLOCKS.above, random)],
        [blocks.findLastIndex(isMain) + 1, runOf(clutter, MAX_BLOCKS.below, random)],
      ]);
      if (headline >= 0) added.set(headline + 1, runOf(clutter, MAX_BLOCKS.between, random));
      const listing = {
        ...page.listing,
        blocks: blocks.flatMap((block, at) => [...(added.get(at) ?? []), block]),
      };
      return { ...page, origin: 'cluttered', listing };
    }),
  );
}
