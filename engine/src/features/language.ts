import { eld } from 'eld/extrasmall';
import type { Passage } from './passages.ts';

const TAUGHT = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl'] as const;

/** `other` is clearly none that the heads were taught; `unsure` is too little text to tell. */
export type Language = (typeof TAUGHT)[number] | 'other' | 'unsure';

/** Brand and model names are in Latin letters everywhere. */
const LEAST_LATIN = 0.65;
/** A taught language that scores this share of the detected one's score may as well be the right one. */
const CLOSE_RIVAL = 0.93;
const SAMPLE_LENGTH = 900;

export function languageOf(passages: Passage[]): Language {
  const spoken = passages.filter(({ role }) => ['main', 'seller', 'preview', 'title'].includes(role));
  // The detector reads only a text's beginning, and sentences tell more than names and figures.
  const sample = spoken
    .map(({ text }) => text)
    .sort((a, b) => b.length - a.length)
    .join(' ')
    .slice(0, SAMPLE_LENGTH);
  const count = (letters: RegExp) => sample.match(letters)?.length ?? 0;
  if (count(/\p{sc=Latin}/gu) < LEAST_LATIN * count(/\p{L}/gu)) return 'other';

  const detected = eld.detect(sample);
  if (!detected.language || !detected.isReliable()) return 'unsure';
  const taught = TAUGHT.find((language) => language === detected.language);
  const scores = detected.getScores();
  const hasRival = TAUGHT.some(
    (language) => (scores[language] ?? 0) >= CLOSE_RIVAL * scores[detected.language]!,
  );
  return taught ?? (hasRival ? 'unsure' : 'other');
}
