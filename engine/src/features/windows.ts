import type { Classifier } from '../model/classifier.ts';
import type { Label } from '../model/labels.ts';
import { windowInput } from '../model/model-input.ts';
import { chanceOf, isSellers, type Passage } from './passages.ts';
import { wordsIn } from './quotes.ts';
import { CLAIM_TOPICS, RISKY_PAYMENT, TIMER, URGENCY } from './topics.ts';

/** A passage is a candidate for a topic's findings from this probability. */
const CANDIDATE = 0.05;
const MAX_CANDIDATES = 6;
const MAX_CLAUSES = 4;
/** A sentence without punctuation is halved from this many words. */
const RUN_ON_WORDS = 8;

/** The likeliest few passages in the seller's voice that may carry one of the labels, each wording once. */
export function candidatesFor(passages: Passage[], labels: Label[]): Passage[] {
  const isTimer = (text: string) => labels.includes('countdown') && TIMER.test(text);
  const seen = new Set<string>();
  return passages
    .filter((passage) => passage.isEncoded && isSellers(passage))
    .map((passage) => ({ passage, chance: chanceOf(passage.scores, labels) + +isTimer(passage.text) }))
    .filter(({ passage, chance }) => chance > CANDIDATE || chanceOf(passage.lexicalScores, labels) > 0.5)
    .sort((a, b) => b.chance - a.chance)
    .map(({ passage }) => passage)
    .filter(({ input }) => !seen.has(input) && seen.add(input))
    .slice(0, MAX_CANDIDATES);
}

/** The passages before and after one, where the same voice says them. */
export function neighboursOf({ index, role }: Passage, passages: Passage[]): (Passage | undefined)[] {
  return [passages[index - 1], passages[index + 1]].map((other) =>
    other?.role === role && !other.block.isAlt ? other : undefined,
  );
}

function windowsAround(passage: Passage, passages: Passage[]): string[] {
  const [before, after] = neighboursOf(passage, passages);
  return [
    [before, passage],
    [passage, after],
    [before, passage, after],
  ].map((members) => {
    const [first, ...rest] = members.filter((member) => member !== undefined);
    return windowInput([first!.input, ...rest.map(({ text }) => text)]);
  });
}

function clausesOf(text: string): string[] {
  const marked = text.split(/(?<=[,;!]|\p{L}:) | [-–—] /u);
  if (marked.length > 1) return marked.filter((part) => wordsIn(part).length >= 2).slice(0, MAX_CLAUSES);
  const words = text.split(' ');
  const middle = words.length / 2;
  return words.length < RUN_ON_WORDS ? [] : [words.slice(0, middle).join(' '), words.slice(middle).join(' ')];
}

/** Fills in the windows of every candidate, and the clauses of those about urgency or payment. */
export async function scoreInContext(
  passages: Passage[],
  classifier: Classifier,
  signal?: AbortSignal,
): Promise<void> {
  const claims = [
    ...new Set(Object.values(CLAIM_TOPICS).flatMap((labels) => candidatesFor(passages, labels))),
  ];
  const compound = [URGENCY, RISKY_PAYMENT].flatMap((labels) => candidatesFor(passages, labels));
  const windows = claims.map((passage) => windowsAround(passage, passages));
  const clauses = compound.map(({ text }) => clausesOf(text));

  const texts = [...windows, ...clauses].flat();
  const scores = await classifier.contextual(texts, signal);
  const scoresOf = (text: string) => scores[texts.indexOf(text)]!;
  claims.forEach((passage, at) => (passage.windows = windows[at]!.map(scoresOf)));
  compound.forEach(
    (passage, at) => (passage.clauses = clauses[at]!.map((text) => ({ text, scores: scoresOf(text) }))),
  );
}
