import type { Label, Scores } from '../model/labels.ts';
import { chanceOf, isSellers, type Passage } from './passages.ts';
import { wordsIn } from './quotes.ts';
import type { ScoredListing } from './scored-listing.ts';

/** How many passages to either side count as beside one, as near it, and as part of the same story. */
export const REACH = { beside: 2, near: 8, story: 30 };

const SUREST = 0.9995;

/** Log-odds of any of the labels, scaled to run from about -2 to 2. */
export function oddsOf(scores: Scores, labels: Label[]): number {
  const chance = Math.min(SUREST, Math.max(1 - SUREST, chanceOf(scores, labels)));
  return Math.log(chance / (1 - chance)) / 4;
}

/** The features of a passage's claim to some labels: by itself, with its neighbours, and by its words alone. */
export function claimOdds({ scores, windows, lexicalScores }: Passage, labels: Label[]) {
  const alone = oddsOf(scores, labels);
  const inContext = windows.length > 0 ? windows.map((window) => oddsOf(window, labels)) : [alone];
  return {
    alone,
    meanInContext: inContext.reduce((sum, odds) => sum + odds) / inContext.length,
    lowestInContext: Math.min(...inContext),
    lexical: oddsOf(lexicalScores, labels),
  };
}

/** The highest probability of any of the labels among some passages. */
export const highest = (passages: Passage[], ...labels: Label[]): number =>
  passages.reduce(
    (top, { scores, isEncoded }) => (isEncoded ? Math.max(top, chanceOf(scores, labels)) : top),
    0,
  );

/** The seller's passages within reach of one, itself included. */
export const around = ({ index }: Passage, { passages }: ScoredListing, reach: number): Passage[] =>
  passages.slice(Math.max(0, index - reach), index + reach + 1).filter(isSellers);

export const countWords = (passages: Passage[]): number =>
  passages.reduce((sum, { text }) => sum + wordsIn(text).length, 0);

/** The share of some passages' characters that carry any of the labels. */
export function shareOf(passages: Passage[], ...labels: Label[]): number {
  const sum = (weight: (passage: Passage) => number) =>
    passages.reduce((total, passage) => total + passage.text.length * weight(passage), 0);
  return (
    sum(({ scores }) => chanceOf(scores, labels)) /
    Math.max(
      1,
      sum(() => 1),
    )
  );
}

/** 1 at no distance, a half at `halfAt`, and towards 0 beyond. */
export const closeness = (distance: number, halfAt: number): number => 1 / (1 + Math.abs(distance) / halfAt);

/** 0 for none, and 1 from `full` on. */
export const fullness = (count: number, full: number): number => Math.min(1, count / full);
