import { findPercents, findPrices } from '../lexicon/prices.ts';

const MARKED_AMOUNT = /«([^»]{1,40})»/;
const WORDS_EACH_SIDE = 7;

/** A passage as the encoder sees it, in training and in use. */
export function modelInput(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/[’‘`]/g, "'").replace(/\s+/g, ' ').trim();
}

const amountsIn = (text: string) => [...findPrices(text), ...findPercents(text)];

/** The words that belong to an amount marked in «guillemets», with every figure hidden. */
export function amountInput(marked: string): string {
  const { index, 0: whole, 1: amount } = MARKED_AMOUNT.exec(marked)!;
  const [before, after] = [marked.slice(0, index), marked.slice(index + whole.length)];
  const lead = before.slice(Math.max(0, ...amountsIn(before).map(({ end }) => end)));
  const next = Math.min(...amountsIn(after).map(({ start }) => start));
  // The last two words before the next amount introduce that one: "«$20» was $80".
  const tail = next === Infinity ? after : after.slice(0, next).replace(/(?: \S+){0,2} ?$/, '');
  const words = [
    lead.split(' ').slice(-WORDS_EACH_SIDE).join(' '),
    amount!.includes('%') ? '«%»' : '«$»',
    tail.split(' ').slice(0, WORDS_EACH_SIDE).join(' '),
  ];
  return words
    .join('')
    .replace(/\d[\d.,]*/g, '9')
    .trim();
}

export const ANSWER_MARK = ' → ';
const MAX_QUESTION_LENGTH = 100;

/** A seller's words in a chat, after the end of what the buyer last said. */
export const answerInput = (question: string, answer: string): string =>
  question.slice(-MAX_QUESTION_LENGTH) + ANSWER_MARK + answer;

/** Neighbouring passages as one text. Lines that end without a mark get a full stop, as their break is one. */
export const windowInput = (texts: string[]): string =>
  texts
    .map((text, index) => (index < texts.length - 1 && /[\p{L}\p{N}]$/u.test(text) ? `${text}.` : text))
    .join(' ');
