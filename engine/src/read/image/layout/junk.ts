import type { SeenWord } from '../ocr/words.ts';

const IDEOGRAPH = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const MEANINGFUL = /[\p{L}\d\p{Sc}%★☆]/u;

/** Leaves out what the recogniser made of icons, emoji and photos. Unsure text stays, with its confidence. */
export function withoutJunk(pieces: SeenWord[][]): SeenWord[][] {
  // Icons pass for ideographs (a menu button for 三, stars for 食), but only for a few different ones.
  const sure = pieces.flat().filter((word) => word.confidence > 0.6);
  const isLatin = new Set(textOf(sure).match(IDEOGRAPH)).size < 8;
  return pieces
    .map((words) => {
      const kept = words
        .map((word) => ({ ...word, text: clean(isLatin ? word.text.replace(IDEOGRAPH, '') : word.text) }))
        .filter((word) => word.text !== '');
      return withoutPins(kept).filter(
        (word, index, { length }) => !((index === 0 || index === length - 1) && isIcon(word)),
      );
    })
    .filter((words) => MEANINGFUL.test(textOf(words)) && !isNoise(words));
}

const textOf = (words: SeenWord[]) => words.map((word) => word.text).join('');

const clean = (text: string) =>
  text.replace(/[！-～￠-￦]/g, (wide) => wide.normalize('NFKC')).replace(/[\p{C}\s①-⓿■-◿←-⇿♡♥]/gu, '');

const isIcon = ({ text, confidence }: SeenWord) =>
  text.length === 1 && (/[<>]/.test(text) || (confidence < 0.7 && /\p{L}/u.test(text)));

/** A map pin is read as "©", but unsurely, and it is taller than it is wide, or than the text beside it. */
function withoutPins(words: SeenWord[]): SeenWord[] {
  const hasYear = /(?:19|20)\d\d/.test(textOf(words));
  return words.flatMap((word, index) => {
    const { text, confidence, region, size } = word;
    if (!text.startsWith('©') || confidence > 0.95) return word;
    if (text !== '©') return confidence < 0.7 && !hasYear ? { ...word, text: text.slice(1) } : word;
    const isTall = region.height > 1.15 * region.width;
    return isTall || (!hasYear && size > 1.2 * (words[index + 1]?.size ?? 0)) ? [] : word;
  });
}

function isNoise(words: SeenWord[]): boolean {
  const { length } = textOf(words);
  const surest = Math.max(...words.map((word) => word.confidence));
  return surest < (length === 1 ? 0.8 : length <= 3 ? 0.55 : 0.15);
}
