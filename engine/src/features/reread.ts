import type { Classifier } from '../model/classifier.ts';
import type { Scores } from '../model/labels.ts';
import { chanceOf, type Passage } from './passages.ts';
import { clip, wordsIn } from './quotes.ts';

/** A stretch of the listing, longer or shorter than a passage, as the classifier takes it. */
export interface Reading {
  text: string;
  passages: Passage[];
  is: Scores;
}

export interface Rereadings {
  /** Talk of payment, fees or time, read together with the passage before it and with the one after. */
  pairs: Reading[];
  /** The parts of an urgent sentence, which may press in more than one way. */
  clauses: Reading[];
}

const MOST_REREAD = 10;
const SHORT_LISTING = 40;
const LONGEST_PAIR = 320;

export const TIMER =
  /\d{1,2} ?: ?\d\d|\d ?\p{L}{1,8}[ .:,]{0,3}(?:\p{L}{1,3} )?\d{1,2} ?\p{L}{1,8}\b|\b\d\d \d\d \d\d\b/u;

const riskOf = (passage: Passage) =>
  chanceOf(passage, 'pay_demand', 'pay_push', 'pay_risky', 'pay_discount', 'giveaway');
export const urgencyOf = (reading: { is: Scores }): number =>
  chanceOf(reading, 'countdown', 'deadline', 'low_stock', 'in_demand');

function clausesOf(text: string): string[] {
  const marked = text.split(/(?<=[,;!]|\p{L}:) | [-–—] /u).filter((part) => wordsIn(part).length >= 2);
  const words = text.split(' ');
  if (marked.length > 1 || words.length < 8) return marked.length > 1 ? marked.slice(0, 4) : [];
  return [words.slice(0, words.length / 2).join(' '), words.slice(words.length / 2).join(' ')];
}

export async function reread(
  passages: Passage[],
  classifier: Classifier,
  signal?: AbortSignal,
): Promise<Rereadings> {
  const spoken = passages.filter(
    ({ role, block }) => ['main', 'seller', 'header', 'preview', 'footer'].includes(role) && !block.isAlt,
  );
  const most = (weight: (passage: Passage) => number) =>
    spoken
      .filter((passage) => passage.studied && weight(passage) > 0.2)
      .sort((a, b) => weight(b) - weight(a))
      .slice(0, MOST_REREAD);

  const unsettled = new Set([
    ...most(riskOf),
    ...most(({ is }) => (spoken.length < SHORT_LISTING ? is.side_price : 0)),
    ...most((passage) => passage.is.countdown + Number(TIMER.test(passage.text)) * passage.is.calm_time),
  ]);
  const pairs = spoken.flatMap((first, index) => {
    const second = spoken[index + 1];
    if (!second || second.role !== first.role || !(unsettled.has(first) || unsettled.has(second))) return [];
    return [{ text: clip(`${first.text} ${second.text}`, LONGEST_PAIR), passages: [first, second] }];
  });
  const clauses = most(urgencyOf).flatMap((passage) =>
    clausesOf(passage.text).map((text) => ({ text, passages: [passage] })),
  );

  const weigh = async (stretches: Omit<Reading, 'is'>[]) => {
    const scores = await classifier.study(
      stretches.map(({ text }) => text),
      signal,
    );
    return stretches.map((stretch, index) => ({ ...stretch, is: scores[index]! }));
  };
  return { pairs: await weigh(pairs), clauses: await weigh(clauses) };
}
