import { remnantsOf, type BrandIndex, type Spelling } from './brand-index.ts';
import type { Brand } from './brand-list.ts';
import { shapeOf, soundOf, undoubled } from './letters.ts';

/**
 * The ways to get a name wrong, each with the length that a famous, a sought-after and any other name needs
 * before that slip is likelier than a different name. Short names have many innocent neighbours.
 */
const LENGTH_NEEDED = {
  shape: [4, 6, 7],
  doubled: [4, 5, 5],
  undoubled: [5, 7, 8],
  swapped: [5, 6, 7],
  sound: [5, 7, 8],
  dropped: [7, 8, 9],
  added: [6, 8, 9],
  vowel: [5, 8, 9],
  misread: [5, 8, 9],
  cut: [7, 9, 10],
  replaced: [7, 9, 10],
  initial: [9, 12, 12],
} as const;

export type Slip = keyof typeof LENGTH_NEEDED;

/** Beside "outlet" or a country in an address, a slip is believed of a name one letter shorter. */
export const DOUBT_BESIDE_SELLING_WORDS = -1;

const MISREAD_PAIRS = /^(?:ce|co|eo|ao|il|ij|it|lt|ft|uv|vy|nu|hn|bh|mn|nr|gq|cg|do|oq)$/;
const VOWELS = /^[aeiouy]+$/;

/** What remains of each after their common beginning and end. */
function difference(written: string, key: string): { at: number; has: string; lacks: string } {
  const shortest = Math.min(written.length, key.length);
  let at = 0;
  while (at < shortest && written[at] === key[at]) at++;
  let tail = 0;
  while (tail < shortest - at && written.at(-1 - tail) === key.at(-1 - tail)) tail++;
  return { at, has: written.slice(at, written.length - tail), lacks: key.slice(at, key.length - tail) };
}

function singleEdit(written: string, key: string): Slip | null {
  const { at, has, lacks } = difference(written, key);
  const isLast = at + lacks.length === key.length;
  if (has.length === 2 && lacks === has.charAt(1) + has.charAt(0)) return at === 0 ? 'initial' : 'swapped';
  if (has.length > 1 || lacks.length > 1) return null;
  if (has === '') return at === 0 || isLast ? 'cut' : 'dropped';
  if (at === 0) return lacks === '' ? null : 'initial';
  // Endings are how languages inflect a name and how firms derive a new one.
  if (isLast && /[aeiouysnrmx]/.test(has) && ((lacks === '' && has !== 'e') || key.length < 9)) return null;
  if (lacks === '') return 'added';
  if (VOWELS.test(has + lacks)) return 'vowel';
  return isMisreadLetter(has, lacks) ? 'misread' : 'replaced';
}

function isMisreadLetter(has: string, lacks: string): boolean {
  return MISREAD_PAIRS.test(has + lacks) || MISREAD_PAIRS.test(lacks + has);
}

/** How `written` departs from `key`, or null if it is too far off to be meant for it. */
export function slipBetween(written: string, key: string): Slip | null {
  if (Math.abs(written.length - key.length) > 3) return null;
  if (written === key || written === `${key}es` || (written === `${key}s` && !key.endsWith('s'))) return null;
  if (key === `${written}s` && !written.endsWith('s')) return null;
  if (shapeOf(written) === shapeOf(key) && written.length !== key.length) return 'shape';
  if (undoubled(written) === undoubled(key)) return written.length < key.length ? 'undoubled' : 'doubled';
  if (shapeOf(written) === shapeOf(key)) return 'shape';
  const edit = singleEdit(written, key);
  // A short name that also starts differently is another name, however it sounds: Ziko is not Seiko.
  const isRecognisable = key.length > 5 || written[0] === key[0] || edit !== null;
  return edit !== 'swapped' && isRecognisable && soundOf(written) === soundOf(key) ? 'sound' : edit;
}

/** Whether OCR commonly makes this difference out of the right spelling. */
export function isOcrSlip(written: string, key: string): boolean {
  if (shapeOf(written) === shapeOf(key)) return true;
  const { at, has, lacks } = difference(written, key);
  if (has === '' && lacks.length === 1) {
    // Letters are lost at the edges of a box, and thin ones anywhere.
    return at === 0 || at === key.length - 1 || /[il]/.test(lacks);
  }
  return has.length === 1 && isMisreadLetter(has, lacks);
}

/** `doubt` raises the length needed, where the word is less likely to be meant as a name. */
export function isLikelySlip(slip: Slip, { brand, key }: Spelling, doubt = 0): boolean {
  if (brand.isRetailer && !brand.isFamous && slip !== 'shape' && slip !== 'doubled') return false;
  return key.length >= LENGTH_NEEDED[slip][renownOf(brand, slip)] + doubt;
}

/** A typo of a brand that is a word is as likely a typo of the word, so it ranks lower. */
function renownOf({ isFamous, isWord, tier }: Brand, slip: Slip): 0 | 1 | 2 {
  if (isFamous) return isWord && slip !== 'doubled' ? 1 : 0;
  return tier === 'everyday' || isWord ? 2 : 1;
}

/** The brand that a word, folded to its key, is likely a slip for. Says nothing of whether it is a real word. */
export function nearestSpelling(written: string, index: BrandIndex, doubt = 0): Spelling | null {
  if (written.length < 4 || written.length > 30) return null;
  const candidates = [index.byShape.get(shapeOf(written)), ...(index.bySound.get(soundOf(written)) ?? [])];
  for (const remnant of remnantsOf(written)) candidates.push(...(index.byRemnant.get(remnant) ?? []));
  const likely = candidates.filter((spelling) => {
    const slip = spelling && slipBetween(written, spelling.key);
    return slip && isLikelySlip(slip, spelling, doubt);
  });
  return likely.find((spelling) => spelling?.brand.isFamous) ?? likely[0] ?? null;
}
