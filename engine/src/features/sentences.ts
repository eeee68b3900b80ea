import { MAX_QUOTE_LENGTH } from '#contract';
import type { Span } from '../listing.ts';
import { clip } from './quotes.ts';

/** A full stop before a figure, or after a short word, is often an abbreviation's: "Rs. 499", "incl. tax". */
const SENTENCE_BREAK =
  /(?<=[\p{L}\p{N})"”]{5}\.(?!\s\d)|(?:\p{L}{3}|\s\p{Ll}{2}|[\d€%)])\.(?=\s[¿¡]?\p{Lu})|[!?…]|\.\.)\s+|\s[·•|]\s/gu;
const UP_TO_LAST_PAUSE = /^.{60,}(?:[,;.]| [-–—])(?= )/su;

/** Where a sentence that is too long to quote is cut: at a pause if it has one. */
function firstPartOf(sentence: string): string {
  if (sentence.length <= MAX_QUOTE_LENGTH) return sentence;
  return UP_TO_LAST_PAUSE.exec(sentence.slice(0, MAX_QUOTE_LENGTH))?.[0] ?? clip(sentence);
}

/** A text's sentences and short lines, each short enough to quote. */
export function splitSentences(text: string): Span[] {
  const spans: Span[] = [];
  let start = 0;
  const closeAt = (end: number) => {
    while (start < end) {
      const { length } = firstPartOf(text.slice(start, end));
      spans.push({ start, end: start + length });
      start += length + (text[start + length] === ' ' ? 1 : 0);
    }
  };
  for (const { index, 0: gap } of text.matchAll(SENTENCE_BREAK)) {
    closeAt(index);
    start = index + gap.length;
  }
  closeAt(text.length);
  return spans.filter((span) => /[\p{L}\p{N}]/u.test(text.slice(span.start, span.end)));
}

export const sentencesOf = (text: string): string[] =>
  splitSentences(text).map(({ start, end }) => text.slice(start, end));
