import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { z } from 'zod';
import { readRows } from '../../src/lexicon/data-file.ts';
import { type Label, OUTPUTS, type Question } from '../../src/model/labels.ts';
import { type Annotation, parseAnnotation } from './annotation.ts';

export const CORPUS = new URL('../../corpus/', import.meta.url);

/** The questions about a passage; `amount` is asked of one amount in it. */
export const PASSAGE_QUESTIONS = OUTPUTS.map(({ question }) => question).filter(
  (question) => question !== 'amount',
);

export interface WrittenPassage {
  text: string;
  language: string;
  labels: Label[];
  /** The questions that it was labelled for. */
  teaches: Question[];
}

const Outcome = z.enum(['fine', 'check_first', 'dont_buy', 'no_offer', 'wall', 'gone', 'closed', 'empty']);
const Place = z.enum(['shop', 'catalogue', 'market', 'ad', 'post', 'chat', 'checkout', 'other']);
const LineRole = z.enum([
  ...(['title', 'name', 'header', 'menu', 'h1', 'h2', 'p', 'button', 'tile', 'related', 'review'] as const),
  ...(['footer', 'link', 'seller', 'buyer', '+', '-'] as const),
]);

export interface Line extends Annotation {
  role: z.infer<typeof LineRole>;
  /** With its ~~struck~~ and «price» marks. */
  markedText: string;
  text: string;
}

export interface WrittenListing {
  /** The file and the listing's number in it. */
  id: string;
  /** Shared by neighbours in a file, which are often twins and must fall in one fold. */
  group: string;
  language: string;
  outcome: z.infer<typeof Outcome>;
  place: z.infer<typeof Place>;
  url: string | null;
  facts: string[];
  lines: Line[];
}

const LISTINGS_PER_GROUP = 6;

function filesIn(path: string, ending: string) {
  const folder = new URL(`${path}/`, CORPUS);
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith(ending)) : [];
  return names
    .sort()
    .map((name) => ({ name, file: new URL(name, folder), language: name.split('.').at(-2)! }));
}

export function readPassages(split: 'train' | 'dev' = 'train'): WrittenPassage[] {
  return filesIn(`${split}/passages`, '.tsv').flatMap(({ file, language }) => {
    const [, named] = /^# teaches: (.*)/.exec(readFileSync(file, 'utf8')) ?? [];
    const teaches = (named?.split(' ') as Question[] | undefined) ?? PASSAGE_QUESTIONS;
    return readRows(file).map(([labels = '', text = '']) => ({
      text,
      language,
      teaches,
      labels: parseAnnotation(labels).labels,
    }));
  });
}

export function lineOf(role: Line['role'], markedText: string, annotation = '-'): Line {
  const text = markedText
    .replace(/~~|«(?=\S[^»]*\d)|(?<=\d[^«]*\S)»|(?<=\d)»/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return { role, markedText, text, ...parseAnnotation(annotation) };
}

function parseListing(source: string, name: string, index: number, language: string): WrittenListing {
  const [opening = '', ...rows] = source.split('\n').filter((row) => row.trim() && !row.startsWith('# '));
  const [outcome, place, address = '-', ...facts] = opening.trim().split(/\s+/);
  return {
    id: `${name}#${index + 1}`,
    group: `${name} ${Math.floor(index / LISTINGS_PER_GROUP)}`,
    language,
    outcome: Outcome.parse(outcome),
    place: Place.parse(place),
    url: address === '-' ? null : address,
    facts,
    lines: rows.map((row) => {
      const [role, annotation, ...text] = row.split('|');
      return lineOf(LineRole.parse(role), text.join('|'), annotation);
    }),
  };
}

/** `forHeads` leaves out the files that teach only the decisions. */
export function readListings(split: 'train' | 'dev' | 'test', { forHeads = false } = {}): WrittenListing[] {
  return filesIn(`${split}/listings`, '.txt').flatMap(({ name, file, language }) => {
    const [header = '', ...sources] = readFileSync(file, 'utf8').split(/^@ /m);
    if (forHeads && header.startsWith('# teaches: decisions')) return [];
    return sources.map((source, index) => parseListing(source, name, index, language));
  });
}

/** Our labels for passages of outside text, by their fingerprints. */
export function readRealLabels(): Map<string, Annotation> {
  const rows = filesIn('train/real', '.tsv').flatMap(({ file }) => readRows(file));
  return new Map(
    rows.map(([annotation = '', fingerprint = '']) => [fingerprint, parseAnnotation(annotation)]),
  );
}
