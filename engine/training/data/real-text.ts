import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { getDomain } from 'tldts';
import { sentencesOf } from '../../src/features/sentences.ts';
import { findPrices } from '../../src/lexicon/prices.ts';
import type { Listing } from '../../src/listing.ts';
import type { Label } from '../../src/model/labels.ts';
import type { Annotation } from './annotation.ts';
import type { Case } from './cases.ts';
import { lineOf, type WrittenPassage } from './corpus.ts';
import { fingerprintOf, randomFor, splitOf } from './hashing.ts';
import { readHtml, toHtml } from './render.ts';

export const readUnzipped = (path: string): Buffer =>
  path.endsWith('.gz') ? gunzipSync(readFileSync(path)) : readFileSync(path);

export const readJsonLines = <Row>(path: string): Row[] =>
  String(readUnzipped(path))
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

interface Ad {
  id: string;
  category: string;
  title: string;
  price: number | null;
  description: string[];
}

/** The ads come without their pages, so each is set into one of a few plain ones. */
function adPage({ id, title, price, description }: Ad): Listing {
  const random = randomFor(id);
  const amount = price ? `$${price}` : '';
  const top = random.pick([
    [lineOf('h1', `${title} - ${amount}`)],
    [lineOf('h1', title), lineOf('p', amount)],
    [lineOf('h2', amount), lineOf('h1', title)],
  ]);
  const lines = [
    lineOf('title', title),
    ...top,
    ...description.map((paragraph) => lineOf('p', paragraph)),
    lineOf('button', random.pick(['Reply', 'Message seller', 'Contact', 'Save', 'Share'])),
  ];
  const host = random.pick(['www.kijiji.ca', 'offerup.com', 'www.gumtree.com', 'classifieds.example']);
  return readHtml(Buffer.from(toHtml({ lines })), `https://${host}/ad/${id}`);
}

const PAGE_FACTS: Record<string, Partial<Case>> = {
  product: { content: 'offer', isCatalogue: false, isPrivate: false },
  collection: { isPrivate: false },
  service: { isPrivate: false },
  article: { content: 'no_offer' },
  forum: { content: 'no_offer' },
};

const FEWEST_TILES = 5;

/** A page's type tells what it is, as far as it was saved with its content and its prices. */
function factsOf(type: string, { extent, blocks }: Listing): Partial<Case> | undefined {
  if (extent === 'preview') return undefined;
  const prices = blocks.filter(({ role, text }) => role === 'main' && findPrices(text).length > 0);
  const isCatalogue = type === 'collection' && prices.length >= FEWEST_TILES;
  return { ...PAGE_FACTS[type], ...(isCatalogue && { content: 'offer', isCatalogue }) };
}

/** Real ads and pages, which are taken to be honest except where our labels mark a finding. */
export function realCases(folder: string, labels: Map<string, Annotation>): Case[] {
  const evidenceIn = ({ blocks }: Listing) =>
    blocks
      .flatMap(({ text }) => sentencesOf(text))
      .flatMap((text) => labels.get(fingerprintOf(text))?.kinds.map((kind) => ({ kind, text })) ?? []);

  const ads = readJsonLines<Ad>(join(folder, 'texts/classified-ads.jsonl.gz')).map((ad): Case => {
    const listing = adPage(ad);
    const headline = listing.blocks.find(({ heading }) => heading === 1);
    return {
      id: ad.id,
      origin: 'ad',
      language: 'en',
      // Dealers post one text many times, under one title.
      split: splitOf(ad.title.toLowerCase()),
      listing,
      content: 'offer',
      isCatalogue: false,
      isPrivate: ['housing', 'car'].includes(ad.category) ? undefined : true,
      items: headline && [headline.text],
      price: ad.price || undefined,
      evidence: evidenceIn(listing),
    };
  });

  type Page = { id: string; file: string; url: string; type: string };
  const pages = readJsonLines<Page>(join(folder, 'training-pages/pages.jsonl')).map(
    ({ id, file, url, type }): Case => {
      const listing = readHtml(readUnzipped(join(folder, 'training-pages', file)), url);
      const facts = factsOf(type, listing);
      return {
        id,
        origin: 'page',
        language: 'en',
        split: splitOf(getDomain(url)!),
        listing,
        ...facts,
        evidence: evidenceIn(listing),
      };
    },
  );
  return [...ads, ...pages];
}

/** The types of Mathur et al. that are a kind of pressure, and null for harmless text. */
const DARK_PATTERNS = new Map<string | null, Label[]>([
  ['Countdown Timer', ['countdown']],
  ['Limited-time Message', ['deadline']],
  ['Low-stock Message', ['low_stock']],
  ['High-demand Message', ['in_demand']],
  ['Activity Notification', ['in_demand']],
  [null, []],
]);

export function darkPatterns(folder: string): (WrittenPassage & { site: string })[] {
  type Row = { text: string; type: string | null; site: string | null };
  return readJsonLines<Row>(join(folder, 'texts/dark-patterns.jsonl')).flatMap(({ text, type, site }) => {
    const labels = DARK_PATTERNS.get(type);
    return labels ? [{ text, labels, language: 'en', teaches: ['pressure'], site: site ?? text }] : [];
  });
}
