import type { Role } from '../listing.ts';
import { chanceOf, isSellers, type Passage } from './passages.ts';
import { CLAIM_TOPICS, TIMER, TOPICS } from './topics.ts';

/** About 0.7 s of the encoder's time on two cores. Most listings fit whole. */
const USUAL_CHARACTERS = 7000;
/** Passages that could be a finding are encoded beyond the usual amount, up to this. */
const MAX_CHARACTERS = 40_000;
/** What even the shortest passage costs, in characters. */
const OVERHEAD = 8;
/** Lexical probabilities: from which a passage joins a topic's queue, and from which it must not be skipped. */
const RELEVANT = 0.03;
const SUSPECT = 0.15;

const NAMING_ROLES: Role[] = ['title', 'preview', 'siteName'];
const CLAIMS = Object.values(CLAIM_TOPICS);

/** Inputs that differ only in their figures say the same thing. */
const wordingOf = ({ input }: Passage) => input.replace(/\d+/g, '0');

function firstOfEachWording(passages: Passage[]): Passage[] {
  const seen = new Set<string>();
  return passages.filter((passage) => !seen.has(wordingOf(passage)) && seen.add(wordingOf(passage)));
}

function likeliestFirst(passages: Passage[], chance: (passage: Passage) => number, floor: number): Passage[] {
  return passages
    .map((passage) => ({ passage, chance: chance(passage) }))
    .filter(({ chance }) => chance > floor)
    .sort((a, b) => b.chance - a.chance)
    .map(({ passage }) => passage);
}

function queuesOf(passages: Passage[]): Passage[][] {
  const shown = passages.filter((passage) => isSellers(passage) || passage.role === 'reviews');
  const content = shown.filter(({ role }) => role === 'main' || role === 'seller');
  const headline = content.find(({ block }) => block.heading === 1)?.index ?? 0;
  const fromHeadline = ({ index }: Passage) => Math.abs(index - headline);
  const nearestFirst = content.toSorted((a, b) => fromHeadline(a) - fromHeadline(b));
  return [
    passages.filter(({ role }) => NAMING_ROLES.includes(role)),
    content.filter(({ block }) => block.heading === 1),
    shown.filter(({ text }) => TIMER.test(text)),
    // The content has two queues, and so two shares.
    nearestFirst,
    nearestFirst,
    shown.filter(({ role }) => role !== 'reviews').toReversed(),
    ...TOPICS.map((labels) =>
      firstOfEachWording(
        likeliestFirst(shown, ({ lexicalScores }) => chanceOf(lexicalScores, labels), RELEVANT),
      ),
    ),
  ];
}

/** The inputs that the encoder reads, and whether they include all that could be a finding. */
export function selectForEncoding(passages: Passage[]): { inputs: Set<string>; isComplete: boolean } {
  const inputs = new Set<string>();
  let spent = 0;
  function take({ input }: Passage): number {
    const cost = inputs.has(input) ? 0 : input.length + OVERHEAD;
    inputs.add(input);
    spent += cost;
    return cost;
  }

  let queues = queuesOf(passages).map((waiting) => ({ waiting, next: 0, spent: 0 }));
  while (spent < USUAL_CHARACTERS) {
    queues = queues.filter(({ waiting, next }) => next < waiting.length).sort((a, b) => a.spent - b.spent);
    const [queue] = queues;
    if (!queue) break;
    queue.spent += take(queue.waiting[queue.next++]!);
  }

  const suspicion = ({ lexicalScores }: Passage) =>
    Math.max(...CLAIMS.map((labels) => chanceOf(lexicalScores, labels)));
  for (const passage of firstOfEachWording(likeliestFirst(passages.filter(isSellers), suspicion, SUSPECT))) {
    if (spent > MAX_CHARACTERS) return { inputs, isComplete: false };
    take(passage);
  }
  return { inputs, isComplete: true };
}
