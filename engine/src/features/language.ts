import { eld } from 'eld/extrasmall';
import type { Passage } from './passages.ts';

const WEIGHED = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl'];
/** Brand and model names are in Latin letters everywhere. */
const LEAST_LATIN = 0.65;
const SAMPLE_LENGTH = 900;

/** Whether the words are clearly in a language that the heads were not taught. */
export function isUnweighable(passages: Passage[]): boolean {
  const spoken = passages.filter(({ role }) => ['main', 'seller', 'preview', 'title'].includes(role));
  // The detector reads only a text's beginning, and sentences tell more than names and figures.
  const sample = spoken
    .map(({ text }) => text)
    .sort((a, b) => b.length - a.length)
    .join(' ')
    .slice(0, SAMPLE_LENGTH);
  const count = (letters: RegExp) => sample.match(letters)?.length ?? 0;
  if (count(/\p{sc=Latin}/gu) < LEAST_LATIN * count(/\p{L}/gu)) return true;

  const detected = eld.detect(sample);
  if (!detected.language || WEIGHED.includes(detected.language) || !detected.isReliable()) return false;
  const scores = detected.getScores();
  return Math.max(...WEIGHED.map((language) => scores[language] ?? 0)) < 0.93 * scores[detected.language]!;
}
