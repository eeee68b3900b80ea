import type { Block, Role, Span } from '../listing.ts';
import type { Label, Scores } from '../model/labels.ts';
import { answerInput } from '../model/model-input.ts';
import { wordsIn } from './quotes.ts';
import { splitSentences } from './sentences.ts';

/** A sentence or short line: the unit that the classifier scores and that a flag quotes. */
export interface Passage extends Span {
  text: string;
  /** What the classifier is given: the text, after the buyer's question if it answers one. */
  input: string;
  block: Block;
  /** The block's place in the listing. */
  place: number;
  /** The passage's own place among the listing's passages. */
  index: number;
  /** The block's role, refined by the words. */
  role: Role;
  /** From the encoder where `isEncoded`, and otherwise the lexical ones. */
  scores: Scores;
  lexicalScores: Scores;
  isEncoded: boolean;
  /** Where it could be a finding: its scores when read with the passage before, the one after, and both. */
  windows: Scores[];
  /** Where it is urgent or speaks of a risky payment: its parts, which may each say something else. */
  clauses: { text: string; scores: Scores }[];
}

export type UnscoredPassage = Pick<Passage, keyof Span | 'text' | 'input' | 'block' | 'place' | 'role'>;

/** Longer sentences make sense without the question, which would only blur them. */
const MAX_ANSWER_WORDS = { first: 10, later: 4 };

/** What the classifier is given for a seller's words in a chat. */
export function inputOf(answer: string, question: string | undefined, isFirst: boolean): string {
  const isShort = wordsIn(answer).length <= MAX_ANSWER_WORDS[isFirst ? 'first' : 'later'];
  return question && isShort ? answerInput(question, answer) : answer;
}

export function splitBlocks(blocks: Block[]): UnscoredPassage[] {
  let question: string | undefined;
  return blocks.flatMap((block, place) => {
    const { role } = block;
    if (role === 'address' || role === 'chrome') return [];
    if (role === 'buyer') question = block.text;
    return splitSentences(block.text).map(({ start, end }) => {
      const text = block.text.slice(start, end);
      const isFirst = start === 0 && blocks[place - 1]?.role !== 'seller';
      return {
        start,
        end,
        text,
        input: role === 'seller' ? inputOf(text, question, isFirst) : text,
        block,
        place,
        role,
      };
    });
  });
}

/** The passages of each block, in order. */
export function byBlock(passages: Passage[]): Passage[][] {
  const groups: Passage[][] = [];
  for (const passage of passages) {
    if (groups.at(-1)?.[0]?.block === passage.block) groups.at(-1)!.push(passage);
    else groups.push([passage]);
  }
  return groups;
}

const SELLERS_ROLES: Role[] = ['main', 'seller', 'preview', 'header', 'footer'];

/** Whether the seller or shop says it, and not a customer, an advert or a menu. Print on a screenshot's photo counts. */
export const isSellers = ({ role, block }: Pick<Passage, 'role' | 'block'>): boolean =>
  (!block.isAlt || block.box !== undefined) && SELLERS_ROLES.includes(role);

/** The probability of any of the labels. */
export function chanceOf(scores: Scores, labels: readonly Label[]): number {
  let sum = 0;
  for (const label of labels) sum += scores[label];
  return Math.min(1, sum);
}

/** Whether it is more likely than not that one of the labels fits. */
export const says = ({ scores }: { scores: Scores }, ...labels: Label[]): boolean =>
  chanceOf(scores, labels) > 0.5;

/** The item that scores highest, if any passes the floor. */
export function best<T>(items: T[], score: (item: T) => number, floor = -Infinity): T | undefined {
  let winner: T | undefined;
  for (const item of items) {
    const value = score(item);
    if (value > floor) [winner, floor] = [item, value];
  }
  return winner;
}
